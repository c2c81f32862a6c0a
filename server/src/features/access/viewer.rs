use std::time::Duration;

use actix_web::{FromRequest, HttpRequest, dev::Payload, http::header::AUTHORIZATION};
use chrono::{DateTime, Utc};
use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use futures_util::future::LocalBoxFuture;
use uuid::Uuid;

use super::{UserRole, UserStatus, visibility::select_blocked_user_ids};
use crate::infrastructure::{
    database::DatabaseConnection,
    error::{ApiError, ApiResult, ErrorCode},
    schema::{blocks, sessions, users},
    state::AppState,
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

/// The extractor for the few routes that a suspended user may call.
pub struct AnyStatusViewer(pub Viewer);

/// The extractor for moderator routes.
pub struct Moderator(pub Viewer);

impl Viewer {
    pub fn is_moderator(&self) -> bool {
        self.role == UserRole::Moderator
    }

    pub fn has_block_with(&self, user_id: Uuid) -> bool {
        self.blocked_user_ids.contains(&user_id)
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
    sessions::table
        .find(session_id)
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
        .get_result::<Viewer>(connection)
        .await
        .optional()?
        .filter(|viewer| viewer.status != UserStatus::Deleted)
        .ok_or_else(|| ApiError::new(ErrorCode::Unauthenticated, "session has ended"))
}

/// Updates `last_active_at` of a visible user, at most once per `ACTIVITY_WRITE_INTERVAL`.
pub async fn record_activity(
    connection: &mut DatabaseConnection,
    viewer: &Viewer,
) -> ApiResult<()> {
    let now = Utc::now();
    let is_stale = viewer
        .last_active_at
        .is_none_or(|time| time + ACTIVITY_WRITE_INTERVAL < now);
    if viewer.chat_visible && is_stale {
        diesel::update(
            users::table
                .find(viewer.user_id)
                .filter(users::chat_visible),
        )
        .set(users::last_active_at.eq(now))
        .execute(connection)
        .await?;
    }
    Ok(())
}

async fn authenticate_request(request: HttpRequest) -> ApiResult<Viewer> {
    let state = AppState::from_request(&request);
    let (_, access_token) = request
        .headers()
        .get(AUTHORIZATION)
        .and_then(|value| value.to_str().ok()?.split_once(' '))
        .filter(|(scheme, _)| scheme.eq_ignore_ascii_case("bearer"))
        .ok_or_else(|| ApiError::new(ErrorCode::Unauthenticated, "bearer token is missing"))?;
    let session_id = state.token_keys.verify_access_token(access_token)?;

    let mut connection = state.database.get_generic_plan_connection().await?;
    let viewer = load_viewer(&mut connection, session_id).await?;
    record_activity(&mut connection, &viewer).await?;
    Ok(viewer)
}

impl FromRequest for AnyStatusViewer {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let viewer = authenticate_request(request.clone());
        Box::pin(async { viewer.await.map(Self) })
    }
}

impl FromRequest for Viewer {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let viewer = authenticate_request(request.clone());
        Box::pin(async { viewer.await?.require_active() })
    }
}

impl FromRequest for Moderator {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, ApiResult<Self>>;

    fn from_request(request: &HttpRequest, payload: &mut Payload) -> Self::Future {
        let viewer = Viewer::from_request(request, payload);
        Box::pin(async {
            let viewer = viewer.await?;
            if !viewer.is_moderator() {
                return Err(ApiError::new(
                    ErrorCode::ModeratorRequired,
                    "role must be moderator",
                ));
            }
            Ok(Self(viewer))
        })
    }
}
