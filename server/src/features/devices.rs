//! Push tokens. A token belongs to a session, so it is removed when the session ends.

use actix_web::{HttpResponse, put};
use chrono::Utc;
use diesel::prelude::*;
use diesel_async::{AsyncConnection, RunQueryDsl};
use diesel_derive_enum::DbEnum;
use garde::Validate;
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use crate::{
    features::access::Viewer,
    infrastructure::{
        database::DatabaseConnection,
        error::ApiResult,
        language::Language,
        schema::{devices, sessions},
        state::State,
        text::Text,
        validation::{JsonBody, check_length},
    },
};

#[derive(Clone, Copy, Debug, Deserialize, ToSchema, DbEnum)]
#[serde(rename_all = "snake_case")]
#[ExistingTypePath = "crate::infrastructure::schema::sql_types::DevicePlatform"]
enum DevicePlatform {
    Ios,
    Android,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(context(Language))]
struct DeviceRequest {
    #[garde(custom(check_length(1, 512)))]
    push_token: Text,
    #[garde(skip)]
    platform: DevicePlatform,
}

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(register_device);
}

/// Stores the push token of the viewer's session. Any other session loses that token.
#[utoipa::path(request_body = DeviceRequest, responses((status = 204)))]
#[put("/devices")]
async fn register_device(
    state: State,
    viewer: Viewer,
    body: JsonBody<DeviceRequest>,
) -> ApiResult<HttpResponse> {
    let request = body.validate()?;
    let mut connection = state.database.get_connection().await?;
    connection
        .transaction(async |connection| save_device(connection, viewer.session_id, &request).await)
        .await?;
    Ok(HttpResponse::NoContent().finish())
}

async fn save_device(
    connection: &mut DatabaseConnection,
    session_id: Uuid,
    request: &DeviceRequest,
) -> QueryResult<()> {
    // The lock orders concurrent registrations of one session.
    sessions::table
        .find(session_id)
        .select(sessions::id)
        .for_no_key_update()
        .execute(connection)
        .await?;
    diesel::delete(devices::table.filter(devices::session_id.eq(session_id)))
        .execute(connection)
        .await?;
    let values = (
        devices::session_id.eq(session_id),
        devices::platform.eq(request.platform),
        devices::updated_at.eq(Utc::now()),
    );
    diesel::insert_into(devices::table)
        .values((devices::push_token.eq(&*request.push_token), values.clone()))
        .on_conflict(devices::push_token)
        .do_update()
        .set(values)
        .execute(connection)
        .await?;
    Ok(())
}
