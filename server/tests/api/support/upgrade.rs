use diesel_async::{AsyncPgConnection, async_connection_wrapper::AsyncConnectionWrapper};
use diesel_migrations::MigrationHarness;
use kotenou_server::infrastructure::database::MIGRATIONS;

use super::{TestApp, app::ServerInstance};

const FIRST_RELEASE_MIGRATION_COUNT: usize = 6;

impl TestApp {
    /// Converts the stored data to the first release's schema, then starts an instance on it.
    pub async fn upgrade_from_first_release(&self) -> ServerInstance {
        let connection = self.open_connection().await;
        let downgrade = tokio::task::spawn_blocking(|| {
            let mut connection = AsyncConnectionWrapper::<AsyncPgConnection>::from(connection);
            while connection.applied_migrations().unwrap().len() > FIRST_RELEASE_MIGRATION_COUNT {
                connection.revert_last_migration(MIGRATIONS).unwrap();
            }
        });
        downgrade.await.unwrap();
        self.start_second_instance().await
    }
}
