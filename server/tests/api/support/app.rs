use std::{ops::Deref, path::Path, sync::Arc, thread::JoinHandle};

use clap::Parser;
use diesel::{dsl::sql, sql_types::Json};
use diesel_async::{RunQueryDsl, SimpleAsyncConnection};
use kotenou_server::{
    infrastructure::{
        config::Config,
        database::{DatabaseConnection, open_connection},
    },
    start_server,
};
use serde_json::Value;
use tempfile::TempDir;
use tokio::sync::{Mutex, oneshot};
use tokio_util::sync::CancellationToken;

use super::{ApiClient, ApiResponse, TestDatabase, smtp_server::SmtpServer, wait_until};

/// A server on a thread of its own, stopped abruptly when this value is dropped.
pub struct ServerInstance {
    /// A client without credentials.
    pub client: ApiClient,
    stop_signal: CancellationToken,
    thread: Option<JoinHandle<()>>,
}

/// A server with its own database, storage directory and mail server. It dereferences to a
/// client without credentials.
pub struct TestApp {
    pub instance: ServerInstance,
    pub config: Config,
    pub smtp_server: Arc<SmtpServer>,
    /// For `execute_sql` and `query_value`, which would otherwise connect on every poll.
    connection: Mutex<DatabaseConnection>,
    database: TestDatabase,
    storage_directory: TempDir,
}

impl ServerInstance {
    pub async fn start(config: Config) -> Self {
        let stop_signal = CancellationToken::new();
        let stopped = stop_signal.clone().cancelled_owned();
        let (address_sender, address_receiver) = oneshot::channel();
        let thread = std::thread::spawn(|| {
            actix_web::rt::System::new().block_on(async {
                let server = start_server(config).await.unwrap();
                address_sender.send(server.address).unwrap();
                stopped.await;
                server.handle.stop(false).await;
            });
        });
        Self {
            client: ApiClient::new(address_receiver.await.unwrap()),
            stop_signal,
            thread: Some(thread),
        }
    }
}

impl Drop for ServerInstance {
    fn drop(&mut self) {
        self.stop_signal.cancel();
        self.thread.take().map(JoinHandle::join);
    }
}

impl TestApp {
    pub async fn start() -> Self {
        Self::start_with_config(|_| {}).await
    }

    pub async fn start_with_config(change_config: impl FnOnce(&mut Config)) -> Self {
        let database = TestDatabase::create();
        let storage_directory = TempDir::new().unwrap();
        let smtp_server = SmtpServer::start().await;
        let mut config = Config::parse_from([
            "serve",
            &format!("--database-url={}", database.url),
            &format!(
                "--storage-url=file://{}",
                storage_directory.path().display()
            ),
            &format!("--smtp-url=smtp://{}", smtp_server.address),
            &format!("--jwt-secret={}", uuid::Uuid::new_v4()),
            "--mail-from=Kote Nou <no-reply@kotenou.example>",
            "--bind-address=127.0.0.1:0",
            "--worker-count=1",
            "--database-pool-size=8",
            "--rate-limit-multiplier=1",
        ]);
        change_config(&mut config);
        let instance = ServerInstance::start(config.clone()).await;
        Self {
            instance,
            config,
            smtp_server,
            connection: Mutex::new(open_connection(&database.url).await.unwrap()),
            database,
            storage_directory,
        }
    }

    /// Starts another instance on the same database and storage.
    pub async fn start_second_instance(&self) -> ServerInstance {
        ServerInstance::start(self.config.clone()).await
    }

    pub async fn open_connection(&self) -> DatabaseConnection {
        open_connection(&self.database.url).await.unwrap()
    }

    pub async fn execute_sql(&self, statements: &str) {
        self.connection
            .lock()
            .await
            .batch_execute(statements)
            .await
            .unwrap();
    }

    /// Returns the single value that `query` selects, or null.
    pub async fn query_value(&self, query: &str) -> Value {
        diesel::select(sql::<Json>(&format!(
            "coalesce(to_json(({query})), 'null')"
        )))
        .get_result(&mut *self.connection.lock().await)
        .await
        .unwrap()
    }

    /// Runs `statements` in a transaction, which commits once `request` waits for its locks.
    pub async fn commit_during_request(
        &self,
        statements: &str,
        request: impl Future<Output = ApiResponse>,
    ) -> ApiResponse {
        self.interleave_transaction(statements, request, "").await
    }

    /// Like `commit_during_request`, and runs `last_statements` while `request` waits.
    pub async fn interleave_transaction(
        &self,
        first_statements: &str,
        request: impl Future<Output = ApiResponse>,
        last_statements: &str,
    ) -> ApiResponse {
        // A mail job could otherwise be the one that waits.
        self.run_jobs("send_mail").await;
        let mut connection = self.open_connection().await;
        connection
            .batch_execute(&format!("BEGIN; {first_statements}"))
            .await
            .unwrap();
        let commit = async {
            let waiting_count_query = "SELECT count(*) FROM pg_stat_activity
                WHERE datname = current_database() AND wait_event_type = 'Lock'";
            wait_until(async || self.query_value(waiting_count_query).await == 1).await;
            connection
                .batch_execute(&format!("{last_statements}; COMMIT"))
                .await
                .unwrap();
        };
        tokio::join!(request, commit).0
    }

    /// Makes the jobs of `kind` due, and waits until they have run.
    pub async fn run_jobs(&self, kind: &str) {
        // A running job is leased for 90 seconds; a finished recurring one is due much later.
        let count_query = format!(
            "SELECT count(*) FROM jobs WHERE kind = '{kind}' AND run_at < now() + '5 minutes'"
        );
        wait_until(async || self.query_value(&count_query).await == 0).await;
        self.execute_sql(&format!(
            "UPDATE jobs SET run_at = now() WHERE kind = '{kind}'"
        ))
        .await;
        wait_until(async || self.query_value(&count_query).await == 0).await;
    }

    pub fn count_stored_files(&self) -> usize {
        count_files(self.storage_directory.path())
    }
}

impl Deref for TestApp {
    type Target = ApiClient;

    fn deref(&self) -> &ApiClient {
        &self.instance.client
    }
}

fn count_files(path: &Path) -> usize {
    match path.read_dir() {
        Ok(entries) => entries
            .map(|entry| count_files(&entry.unwrap().path()))
            .sum(),
        Err(_) => 1,
    }
}
