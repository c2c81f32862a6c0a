//! Deleting an account hides it at once. A job erases it when the restoration period ends.

use std::time::Duration;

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
        chat::invalidate_cached_images,
        mail::{Mail, enqueue_mail},
        reports::purge_user_snapshots,
        uploads::release_user_uploads,
    },
    infrastructure::{
        database::DatabaseConnection,
        error::ApiResult,
        event_bus::AccountEvent,
        job_queue::Job,
        rate_limit::RateLimit,
        schema::users,
        state::{AppState, State},
    },
};

// Each deletion and restoration sends a mail, and makes other users' devices reload their chats.
const DELETION_LIMIT: RateLimit = RateLimit::new("account_deletion", 5, Duration::from_hours(1));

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
    DELETION_LIMIT.count_request(&state, user_id).await?;
    let mut connection = state.database.get_connection().await?;
    let sessions_event = delete_account(&mut connection, user_id).await?;
    state.event_bus.publish_event(sessions_event);
    state
        .event_bus
        .publish_event(AccountEvent::StatusChanged { user_id });
    Ok(HttpResponse::NoContent().finish())
}

/// Returns the event that closes the user's sockets. Repeating it does not postpone the purge.
pub async fn delete_account(
    connection: &mut DatabaseConnection,
    user_id: Uuid,
) -> ApiResult<AccountEvent> {
    connection
        .transaction(async |connection| {
            let row_count = diesel::update(users::table.find(user_id))
                .filter(users::deleted_at.is_null())
                .set(users::deleted_at.eq(Utc::now()))
                .execute(connection)
                .await?;
            if row_count > 0 {
                revoke_apple_authorization(connection, user_id).await?;
                enqueue_mail(connection, user_id, Mail::DeletionScheduled).await?;
            }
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
    purge_user_snapshots(connection, user_id).await?;
    invalidate_cached_images(connection, user_id).await?;
    release_user_uploads(connection, user_id).await?;
    // Foreign keys delete or anonymize the user's other rows.
    diesel::delete(users::table.find(user_id))
        .execute(connection)
        .await?;
    Ok(true)
}
