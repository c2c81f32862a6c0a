use std::sync::LazyLock;

use diesel_async::SimpleAsyncConnection;
use kotenou_server::infrastructure::database::{open_connection, run_migrations};
use url::Url;
use uuid::Uuid;

static TEMPLATE_NAME: LazyLock<String> = LazyLock::new(create_template);

/// A migrated, empty database that is dropped with this value.
pub struct TestDatabase {
    name: String,
    pub url: String,
}

impl TestDatabase {
    pub fn create() -> Self {
        let name = generate_name();
        execute_admin_sql(format!(
            "CREATE DATABASE {name} TEMPLATE {}",
            *TEMPLATE_NAME
        ));
        Self {
            url: format_url(&name),
            name,
        }
    }
}

impl Drop for TestDatabase {
    fn drop(&mut self) {
        execute_admin_sql(format!("DROP DATABASE {} WITH (FORCE)", self.name));
    }
}

#[allow(unsafe_code)]
fn create_template() -> String {
    extern "C" fn drop_template() {
        execute_admin_sql(format!("DROP DATABASE {}", *TEMPLATE_NAME));
    }

    let name = generate_name();
    execute_admin_sql(format!("CREATE DATABASE {name}"));
    let url = format_url(&name);
    run_on_new_thread(async move { run_migrations(&url).await.unwrap() });
    // SAFETY: atexit only stores the pointer. The test harness has no hook after the last test.
    unsafe { libc::atexit(drop_template) };
    name
}

fn generate_name() -> String {
    format!("kotenou_test_{}", Uuid::new_v4().simple())
}

/// DATABASE_URL selects the server; the database that it names is not touched.
fn format_url(database_name: &str) -> String {
    let server_url = std::env::var("DATABASE_URL").unwrap_or("postgres://localhost".to_owned());
    let mut url = Url::parse(&server_url).unwrap();
    url.set_path(database_name);
    url.into()
}

fn execute_admin_sql(statement: String) {
    run_on_new_thread(async move {
        let mut connection = open_connection(&format_url("postgres")).await.unwrap();
        connection.batch_execute(&statement).await.unwrap();
    });
}

// `Drop` cannot await, and a runtime cannot start inside another.
fn run_on_new_thread(future: impl Future<Output = ()> + Send + 'static) {
    std::thread::spawn(|| actix_web::rt::System::new().block_on(future))
        .join()
        .unwrap();
}
