use diesel_async::{AsyncPgConnection, async_connection_wrapper::AsyncConnectionWrapper};
use diesel_migrations::MigrationHarness;
use kotenou_server::infrastructure::database::{MIGRATIONS, open_connection};

use crate::support::*;

#[actix_web::test]
async fn every_migration_can_be_reverted_and_applied_again() {
    let database = TestDatabase::create();
    let connection = open_connection(&database.url).await.unwrap();

    let task = tokio::task::spawn_blocking(|| {
        let mut connection = AsyncConnectionWrapper::<AsyncPgConnection>::from(connection);
        let reverted_count = connection.revert_all_migrations(MIGRATIONS).unwrap().len();
        (
            reverted_count,
            connection.run_pending_migrations(MIGRATIONS).unwrap().len(),
        )
    });

    let (reverted_count, applied_count) = task.await.unwrap();
    assert!(reverted_count > 0);
    assert_eq!(applied_count, reverted_count);
}
