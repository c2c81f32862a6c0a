use std::sync::Arc;

use actix_web::{HttpRequest, web};
use tokio_util::{sync::CancellationToken, task::TaskTracker};

use super::{
    blocking_pool::BlockingPool,
    config::Config,
    database::Database,
    event_bus::EventBus,
    mailer::{Mailer, create_mailer},
    storage::Storage,
    token_keys::TokenKeys,
};

const BACKGROUND_CONNECTION_COUNT: usize = 8;

/// The extractor through which a handler receives the `AppState`.
pub type State = web::Data<AppState>;

/// What handlers and jobs depend on. Each worker has its own `database` and shares the rest.
#[derive(Clone)]
pub struct AppState {
    pub config: Arc<Config>,
    pub database: Database,
    pub storage: Storage,
    pub mailer: Mailer,
    pub token_keys: Arc<TokenKeys>,
    pub event_bus: EventBus,
    pub password_pool: BlockingPool,
    pub image_pool: BlockingPool,
    /// Cancelled when the server starts to shut down.
    pub shutdown: CancellationToken,
    /// Background tasks that the shutdown waits for.
    pub tasks: TaskTracker,
}

impl AppState {
    /// The state of background tasks.
    pub fn new(config: Config) -> anyhow::Result<Self> {
        // Sign-ins and uploads together leave half of the cores to browsing and chat.
        let blocking_thread_count = config.worker_count.get().div_ceil(4);
        Ok(Self {
            database: Database::new(&config.database_url, BACKGROUND_CONNECTION_COUNT),
            storage: Storage::open(&config.storage_url)?,
            mailer: create_mailer(&config.smtp_url)?,
            token_keys: Arc::new(TokenKeys::new(&config.jwt_secret)?),
            event_bus: EventBus::default(),
            password_pool: BlockingPool::new(blocking_thread_count),
            image_pool: BlockingPool::new(blocking_thread_count),
            shutdown: CancellationToken::new(),
            tasks: TaskTracker::new(),
            config: Arc::new(config),
        })
    }

    /// A connection is driven by the thread that opened it, so a pool per worker saves a
    /// thread switch on every query.
    pub fn clone_for_worker(&self) -> Self {
        let config = &self.config;
        let connection_count = config.database_pool_size.get() / config.worker_count;
        Self {
            database: Database::new(&config.database_url, connection_count),
            ..self.clone()
        }
    }

    pub fn from_request(request: &HttpRequest) -> &State {
        request
            .app_data()
            .expect("the application registers its AppState")
    }
}
