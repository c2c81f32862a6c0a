use std::{
    net::{SocketAddr, TcpListener},
    time::Duration,
};

use actix_web::{
    App, HttpResponse, HttpServer,
    dev::ServerHandle,
    http::header,
    middleware::{DefaultHeaders, from_fn},
    web,
};
use anyhow::Context;
use utoipa_actix_web::service_config::ServiceConfig;

use crate::{
    configure_routes, create_job_worker,
    features::{
        access::ViewerLoader,
        apple::{AppleKeyCache, sign_client_secret},
        chat::ChatServer,
        gazetteer::get_gazetteer,
        search::IndexReplica,
    },
    infrastructure::{
        compression::compress_response,
        config::Config,
        database::run_migrations,
        error::{ApiError, ApiResult},
        event_bus::start_event_relay,
        middleware::finalize_response,
        state::{AppState, State},
        validation::MAX_JSON_BYTES,
    },
};

const SHUTDOWN_TIMEOUT: Duration = Duration::from_secs(20);
/// Long enough that a phone reuses its connection between screens.
const KEEP_ALIVE_TIMEOUT: Duration = Duration::from_secs(75);

pub struct RunningServer {
    pub address: SocketAddr,
    pub state: AppState,
    pub handle: ServerHandle,
}

/// Validates `config`, applies migrations, and starts the HTTP workers and background tasks.
pub async fn start_server(config: Config) -> anyhow::Result<RunningServer> {
    config.validate()?;
    config.apple.as_ref().map(sign_client_secret).transpose()?;
    let state = AppState::new(config)?;
    let bind_address = state.config.bind_address;
    let listener = TcpListener::bind(bind_address)
        .with_context(|| format!("cannot listen on BIND_ADDRESS {bind_address}"))?;
    let address = listener.local_addr()?;

    let gazetteer_task = tokio::task::spawn_blocking(get_gazetteer);
    run_migrations(&state.config.database_url).await?;
    let mut connection = state.database.get_generic_plan_connection().await?;
    let index_replica = web::Data::new(IndexReplica::load(&mut connection).await?);
    drop(connection);
    gazetteer_task.await?;
    let chat_server = web::Data::from(ChatServer::start(&state));
    start_event_relay(&state).await?;
    create_job_worker().start(&state).await?;

    let shared_state = state.clone();
    let apple_key_cache = web::Data::new(AppleKeyCache::default());
    let server = HttpServer::new(move || {
        let worker_state = shared_state.clone_for_worker();
        App::new()
            .app_data(ViewerLoader::start(worker_state.database.clone()))
            .app_data(State::new(worker_state))
            .app_data(apple_key_cache.clone())
            .app_data(chat_server.clone())
            .app_data(index_replica.clone())
            .app_data(web::JsonConfig::default().limit(MAX_JSON_BYTES))
            .configure(|config| configure_routes(&mut ServiceConfig::new(config)))
            .default_service(web::to(refuse_unknown_route))
            .wrap(from_fn(finalize_response))
            .wrap(create_default_headers())
            // Every connection, even an idle socket, reserves room for the outermost future.
            .wrap(from_fn(|request, next| {
                Box::pin(compress_response(request, next))
            }))
    })
    .workers(state.config.worker_count.get())
    .keep_alive(KEEP_ALIVE_TIMEOUT)
    .tcp_nodelay(true)
    .shutdown_timeout(SHUTDOWN_TIMEOUT.as_secs())
    .disable_signals()
    .listen(listener)?
    .run();

    let handle = server.handle();
    tokio::spawn(server);
    Ok(RunningServer {
        address,
        state,
        handle,
    })
}

impl RunningServer {
    /// Stops accepting connections, then waits for running requests and background tasks.
    pub async fn shut_down(&self) {
        self.state.shutdown.cancel();
        self.handle.stop(true).await;
        self.state.tasks.close();
        if tokio::time::timeout(SHUTDOWN_TIMEOUT, self.state.tasks.wait())
            .await
            .is_err()
        {
            tracing::warn!(task_count = self.state.tasks.len(), "tasks did not finish");
        }
    }
}

// Without no-store, a phone's HTTP cache would keep one user's responses after sign-out.
fn create_default_headers() -> DefaultHeaders {
    DefaultHeaders::new()
        .add((header::CACHE_CONTROL, "no-store"))
        .add((header::X_CONTENT_TYPE_OPTIONS, "nosniff"))
}

async fn refuse_unknown_route() -> ApiResult<HttpResponse> {
    Err(ApiError::not_found("route"))
}
