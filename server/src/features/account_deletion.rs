//! Deleting an account hides it at once. A job erases it when the restoration period ends.

use actix_web::{HttpResponse, delete};
use chrono::Utc;
use diesel::prelude::*;
use diesel_async::{AsyncConnection, RunQueryDsl};
use serde::{Deserialize, Serialize};
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use crate::{
    features::{
        access::AnyStatusViewer,
        apple::revoke_apple_authorization,
        auth::{RESTORATION_PERIOD, end_user_sessions},
        mail::{Mail, enqueue_mail},
        reports::release_author_snapshots,
        uploads::release_user_uploads,
    },
    infrastructure::{
        database::DatabaseConnection,
        error::ApiResult,
        event_bus::AccountEvent,
        job_queue::Job,
        schema::users,
        state::{AppState, State},
    },
};

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(delete_current_user);
}

/// Deletes the viewer's account. Signing in within 30 days restores it.
#[utoipa::path(responses((status = 204)))]
#[delete("/me")]
async fn delete_current_user(
    state: State,
    AnyStatusViewer(viewer): AnyStatusViewer,
) -> ApiResult<HttpResponse> {
    let user_id = viewer.user_id;
    let mut connection = state.database.get_connection().await?;
    let sessions_event = delete_account(&mut connection, user_id).await?;
    state.event_bus.publish_event(sessions_event);
    state
        .event_bus
        .publish_event(AccountEvent::StatusChanged { user_id });
    Ok(HttpResponse::NoContent().finish())
}

/// Returns the event that closes the user's sockets.
pub async fn delete_account(
    connection: &mut DatabaseConnection,
    user_id: Uuid,
) -> ApiResult<AccountEvent> {
    connection
        .transaction(async |connection| {
            diesel::update(users::table.find(user_id))
                .set(users::deleted_at.eq(Utc::now()))
                .execute(connection)
                .await?;
            revoke_apple_authorization(connection, user_id).await?;
            enqueue_mail(connection, user_id, Mail::DeletionScheduled).await?;
            ApiResult::Ok(end_user_sessions(connection, user_id, None).await?)
        })
        .await
}

#[derive(Serialize, Deserialize)]
pub struct PurgeDeletedUsers;

impl Job for PurgeDeletedUsers {
    const KIND: &str = "purge_deleted_users";

    async fn run(self, state: &AppState) -> anyhow::Result<()> {
        let mut connection = state.database.get_connection().await?;
        while connection
            .transaction(async |connection| purge_next_user(connection).await)
            .await?
        {}
        Ok(())
    }
}

/// Returns false when no account is due.
async fn purge_next_user(connection: &mut DatabaseConnection) -> ApiResult<bool> {
    let due_user_id: Option<Uuid> = users::table
        .filter(users::deleted_at.le(Utc::now() - RESTORATION_PERIOD))
        .select(users::id)
        .for_update()
        .first(connection)
        .await
        .optional()?;
    let Some(user_id) = due_user_id else {
        return Ok(false);
    };
    release_author_snapshots(connection, user_id).await?;
    release_user_uploads(connection, user_id).await?;
    // Foreign keys delete or anonymize the user's other rows.
    diesel::delete(users::table.find(user_id))
        .execute(connection)
        .await?;
    Ok(true)
}
