use std::time::Duration;

use chrono::{DateTime, Utc};
use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use uuid::Uuid;

use super::{UserRole, UserStatus, visibility::select_blocked_user_ids};
use crate::infrastructure::{
    database::DatabaseConnection,
    error::{ApiError, ApiResult, ErrorCode},
    schema::{blocks, sessions, users},
};

const ACTIVITY_WRITE_INTERVAL: Duration = Duration::from_mins(5);

/// The signed-in user. As an extractor, it refuses a suspended user.
#[derive(Clone, Debug, Queryable)]
pub struct Viewer {
    pub session_id: Uuid,
    pub user_id: Uuid,
    pub role: UserRole,
    pub status: UserStatus,
    pub chat_visible: bool,
    pub last_active_at: Option<DateTime<Utc>>,
    /// The users that the viewer blocks or is blocked by.
    pub blocked_user_ids: Vec<Uuid>,
}

impl Viewer {
    pub fn is_moderator(&self) -> bool {
        self.role == UserRole::Moderator
    }

    pub fn has_block_with(&self, user_id: Uuid) -> bool {
        self.blocked_user_ids.contains(&user_id)
    }

    /// A visible user's activity is written at most once per `ACTIVITY_WRITE_INTERVAL`.
    pub(super) fn has_unrecorded_activity(&self) -> bool {
        self.chat_visible
            && self
                .last_active_at
                .is_none_or(|time| time + ACTIVITY_WRITE_INTERVAL < Utc::now())
    }

    pub fn require_active(self) -> ApiResult<Self> {
        match self.status {
            UserStatus::Active => Ok(self),
            _ => Err(ApiError::new(
                ErrorCode::AccountSuspended,
                "account is suspended",
            )),
        }
    }
}

/// Loads the session's user in one query. The user is active or suspended.
pub async fn load_viewer(
    connection: &mut DatabaseConnection,
    session_id: Uuid,
) -> ApiResult<Viewer> {
    find_viewer(&load_viewers(connection, &[session_id]).await?, session_id)
}

pub(super) async fn load_viewers(
    connection: &mut DatabaseConnection,
    session_ids: &[Uuid],
) -> QueryResult<Vec<Viewer>> {
    sessions::table
        .filter(sessions::id.eq_any(session_ids))
        .inner_join(users::table)
        .select((
            sessions::id,
            users::id,
            users::role,
            users::status,
            users::chat_visible,
            users::last_active_at,
            select_blocked_user_ids!(),
        ))
        .load(connection)
        .await
}

pub(super) fn find_viewer(viewers: &[Viewer], session_id: Uuid) -> ApiResult<Viewer> {
    viewers
        .iter()
        .find(|viewer| viewer.session_id == session_id && viewer.status != UserStatus::Deleted)
        .cloned()
        .ok_or_else(|| ApiError::new(ErrorCode::Unauthenticated, "session has ended"))
}

/// Updates `last_active_at`, if the viewer has unrecorded activity.
pub async fn record_activity(
    connection: &mut DatabaseConnection,
    viewer: &Viewer,
) -> ApiResult<()> {
    if viewer.has_unrecorded_activity() {
        diesel::update(
            users::table
                .find(viewer.user_id)
                .filter(users::chat_visible),
        )
        .set(users::last_active_at.eq(Utc::now()))
        .execute(connection)
        .await?;
    }
    Ok(())
}
