use actix_web::{get, web::Json};
use diesel_async::SimpleAsyncConnection;
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;

use crate::infrastructure::{error::ApiResult, state::State};

#[derive(Serialize, ToSchema)]
struct Health {
    version: &'static str,
}

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(get_health);
}

/// Succeeds while the server can reach its database.
#[utoipa::path(security(()), responses((status = 200, body = Health)))]
#[get("/health")]
async fn get_health(state: State) -> ApiResult<Json<Health>> {
    state
        .database
        .get_connection()
        .await?
        .batch_execute("SELECT 1")
        .await?;
    Ok(Json(Health {
        version: env!("CARGO_PKG_VERSION"),
    }))
}
