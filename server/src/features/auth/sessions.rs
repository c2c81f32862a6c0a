use std::time::Duration;

use aws_lc_rs::digest::{SHA256, digest};
use base64::{Engine, prelude::BASE64_URL_SAFE_NO_PAD};
use chrono::{DateTime, Utc};
use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::SessionResponse;
use crate::{
    features::{
        account::load_current_user,
        mail::{Mail, enqueue_mail},
    },
    infrastructure::{
        database::DatabaseConnection,
        error::{ApiError, ApiResult, ErrorCode},
        event_bus::AccountEvent,
        job_queue::Job,
        schema::{refresh_tokens, sessions, users},
        state::AppState,
    },
};

/// How long after a deletion a sign-in restores the account.
pub const RESTORATION_PERIOD: Duration = Duration::from_hours(30 * 24);
/// A session ends when it is not refreshed for this long.
const SESSION_IDLE_TIMEOUT: Duration = Duration::from_hours(90 * 24);

pub fn create_credentials_error() -> ApiError {
    ApiError::new(
        ErrorCode::InvalidCredentials,
        "credentials match no account",
    )
}

/// Signs in a user whose credentials are verified, and restores a deleted account. Call this
/// in a transaction, then `SessionResponse::publish_restoration`.
pub async fn start_session(
    state: &AppState,
    connection: &mut DatabaseConnection,
    user_id: Uuid,
) -> ApiResult<SessionResponse> {
    // The row lock orders this sign-in with a concurrent deletion or purge.
    let deleted_at: Option<DateTime<Utc>> = users::table
        .find(user_id)
        .select(users::deleted_at)
        .for_no_key_update()
        .get_result(connection)
        .await
        .optional()?
        .ok_or_else(create_credentials_error)?;
    if let Some(deleted_at) = deleted_at {
        if deleted_at + RESTORATION_PERIOD <= Utc::now() {
            return Err(create_credentials_error());
        }
        diesel::update(users::table.find(user_id))
            .set(users::deleted_at.eq(None::<DateTime<Utc>>))
            .execute(connection)
            .await?;
        enqueue_mail(connection, user_id, Mail::DeletionCancelled).await?;
    }

    let session_id = diesel::insert_into(sessions::table)
        .values((
            sessions::user_id.eq(user_id),
            sessions::expires_at.eq(Utc::now() + SESSION_IDLE_TIMEOUT),
        ))
        .returning(sessions::id)
        .get_result(connection)
        .await?;
    let response = issue_tokens(state, connection, user_id, session_id, 0).await?;
    Ok(SessionResponse {
        restored: deleted_at.is_some(),
        ..response
    })
}

impl SessionResponse {
    pub fn publish_restoration(&self, state: &AppState) {
        if self.restored {
            state.event_bus.publish_event(AccountEvent::StatusChanged {
                user_id: self.user.id,
            });
        }
    }
}

/// Issues a successor of `refresh_token`. The token stays valid until a successor is used, so
/// a lost response or a concurrent refresh signs nobody out. Call this in a transaction.
pub async fn rotate_refresh_token(
    state: &AppState,
    connection: &mut DatabaseConnection,
    refresh_token: &str,
) -> ApiResult<SessionResponse> {
    let create_error = || {
        ApiError::new(
            ErrorCode::Unauthenticated,
            "refreshToken is invalid or expired",
        )
    };
    let (session_id, generation): (Uuid, i32) = refresh_tokens::table
        .find(hash_refresh_token(refresh_token))
        .select((refresh_tokens::session_id, refresh_tokens::generation))
        .get_result(connection)
        .await
        .optional()?
        .ok_or_else(create_error)?;
    let user_id = diesel::update(
        sessions::table
            .find(session_id)
            .filter(sessions::expires_at.gt(Utc::now())),
    )
    .set(sessions::expires_at.eq(Utc::now() + SESSION_IDLE_TIMEOUT))
    .returning(sessions::user_id)
    .get_result(connection)
    .await
    .optional()?
    .ok_or_else(create_error)?;
    diesel::delete(refresh_tokens::table)
        .filter(
            refresh_tokens::session_id
                .eq(session_id)
                .and(refresh_tokens::generation.lt(generation)),
        )
        .execute(connection)
        .await?;
    issue_tokens(state, connection, user_id, session_id, generation + 1).await
}

async fn issue_tokens(
    state: &AppState,
    connection: &mut DatabaseConnection,
    user_id: Uuid,
    session_id: Uuid,
    generation: i32,
) -> ApiResult<SessionResponse> {
    let refresh_token = BASE64_URL_SAFE_NO_PAD.encode(rand::random::<[u8; 32]>());
    diesel::insert_into(refresh_tokens::table)
        .values((
            refresh_tokens::token_hash.eq(hash_refresh_token(&refresh_token)),
            refresh_tokens::session_id.eq(session_id),
            refresh_tokens::generation.eq(generation),
        ))
        .execute(connection)
        .await?;
    Ok(SessionResponse {
        access_token: state.token_keys.sign_access_token(session_id)?,
        refresh_token,
        user: load_current_user(connection, user_id).await?,
        restored: false,
    })
}

/// Ends the session of `refresh_token`. Publish the returned event after the commit.
pub async fn end_session(
    connection: &mut DatabaseConnection,
    refresh_token: &str,
) -> QueryResult<Option<AccountEvent>> {
    let session_ids = refresh_tokens::table
        .find(hash_refresh_token(refresh_token))
        .select(refresh_tokens::session_id);
    let session: Option<(Uuid, Uuid)> =
        diesel::delete(sessions::table.filter(sessions::id.eq_any(session_ids)))
            .returning((sessions::id, sessions::user_id))
            .get_result(connection)
            .await
            .optional()?;
    Ok(session.map(|(id, user_id)| AccountEvent::SessionsEnded {
        user_id,
        session_ids: vec![id],
    }))
}

/// Ends a user's sessions, except `kept_session_id`. Publish the returned event after the commit.
pub async fn end_user_sessions(
    connection: &mut DatabaseConnection,
    user_id: Uuid,
    kept_session_id: Option<Uuid>,
) -> QueryResult<AccountEvent> {
    let session_ids = diesel::delete(sessions::table.filter(sessions::user_id.eq(user_id)))
        .filter(sessions::id.nullable().is_distinct_from(kept_session_id))
        .returning(sessions::id)
        .get_results(connection)
        .await?;
    Ok(AccountEvent::SessionsEnded {
        user_id,
        session_ids,
    })
}

fn hash_refresh_token(refresh_token: &str) -> Vec<u8> {
    digest(&SHA256, refresh_token.as_bytes()).as_ref().to_vec()
}

#[derive(Serialize, Deserialize)]
pub struct DeleteExpiredSessions;

impl Job for DeleteExpiredSessions {
    const KIND: &str = "delete_expired_sessions";

    async fn run(self, state: &AppState) -> anyhow::Result<()> {
        diesel::delete(sessions::table.filter(sessions::expires_at.lt(Utc::now())))
            .execute(&mut state.database.get_connection().await?)
            .await?;
        Ok(())
    }
}
