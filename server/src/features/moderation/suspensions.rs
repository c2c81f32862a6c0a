use actix_web::{
    HttpResponse, get, post,
    web::{Json, Path, Query},
};
use chrono::{DateTime, Utc};
use diesel::{
    dsl::{And, Eq, IsNull},
    prelude::*,
};
use diesel_async::{AsyncConnection, RunQueryDsl};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::action_log::{ModerationActionKind, NewAction, record_action};
use crate::{
    features::{
        access::{Moderator, UserRole, UserSummary, Viewer},
        auth::end_user_sessions,
        mail::{Mail, enqueue_mail},
        reports::Target,
    },
    infrastructure::{
        database::DatabaseConnection,
        error::{ApiError, ApiResult, ErrorCode},
        event_bus::{AccountEvent, Event},
        pagination::{Page, PageQuery, is_before_bound},
        schema::users,
        state::State,
    },
};

#[derive(Serialize, ToSchema, Queryable, Selectable)]
#[serde(rename_all = "camelCase")]
#[diesel(table_name = users)]
pub struct SuspendedUser {
    #[serde(flatten)]
    #[diesel(embed)]
    summary: UserSummary,
    #[diesel(select_expression = users::suspended_at.assume_not_null())]
    suspended_at: DateTime<Utc>,
}

/// A moderator cannot be suspended: one stolen account could otherwise lock out all the others.
pub fn is_user_suspendable() -> And<Eq<users::role, UserRole>, IsNull<users::suspended_at>> {
    users::role
        .eq(UserRole::Member)
        .and(users::suspended_at.is_null())
}

/// Suspended users, last suspended first.
#[utoipa::path(params(PageQuery), responses((status = 200, body = Page<SuspendedUser>)))]
#[get("/moderation/users")]
pub async fn list_suspended_users(
    state: State,
    _moderator: Moderator,
    page_query: Query<PageQuery>,
) -> ApiResult<Json<Page<SuspendedUser>>> {
    let bound = page_query.get_upper_bound::<Uuid>()?;
    let rows: Vec<SuspendedUser> = users::table
        .filter(users::deleted_at.is_null())
        .filter(is_before_bound!(users::suspended_at, users::id, bound))
        .order((users::suspended_at.desc(), users::id.desc()))
        .limit(page_query.get_row_limit())
        .select(SuspendedUser::as_select())
        .load(&mut state.database.get_generic_plan_connection().await?)
        .await?;
    let page = page_query.build_page(rows, |user| (user.suspended_at, user.summary.id));
    Ok(Json(page))
}

/// Ends a member's sessions, hides their profile, listings and reviews, and mails them.
#[utoipa::path(responses((status = 204)))]
#[post("/moderation/users/{id}/suspend")]
pub async fn suspend_user(
    state: State,
    Moderator(moderator): Moderator,
    id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let mut events = Vec::new();
    let mut connection = state.database.get_connection().await?;
    let is_changed = connection
        .transaction(async |connection| {
            start_suspension(connection, &moderator, *id, &mut events).await
        })
        .await?;
    if !is_changed {
        return Err(ApiError::new(
            ErrorCode::AlreadyDecided,
            "user is suspended",
        ));
    }
    for event in events {
        state.event_bus.publish_event(event);
    }
    Ok(HttpResponse::NoContent().finish())
}

#[utoipa::path(responses((status = 204)))]
#[post("/moderation/users/{id}/unsuspend")]
pub async fn unsuspend_user(
    state: State,
    Moderator(moderator): Moderator,
    id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let mut connection = state.database.get_connection().await?;
    connection
        .transaction(async |connection| end_suspension(connection, &moderator, *id).await)
        .await?;
    let event = AccountEvent::StatusChanged { user_id: *id };
    state.event_bus.publish_event(event);
    Ok(HttpResponse::NoContent().finish())
}

/// Returns false if the user was suspended already. Call it in a transaction, and publish what
/// it adds to `events` after the commit.
pub async fn start_suspension(
    connection: &mut DatabaseConnection,
    moderator: &Viewer,
    user_id: Uuid,
    events: &mut Vec<Event>,
) -> ApiResult<bool> {
    let (is_suspended, is_suspendable) = lock_user(connection, user_id).await?;
    if is_suspended {
        return Ok(false);
    }
    if !is_suspendable {
        let detail = "role must be member; run revoke-moderator first";
        return Err(ApiError::new(ErrorCode::Forbidden, detail));
    }
    diesel::update(users::table.find(user_id))
        .set(users::suspended_at.eq(Utc::now()))
        .execute(connection)
        .await?;
    events.push(AccountEvent::StatusChanged { user_id }.into());
    events.push(end_user_sessions(connection, user_id, None).await?.into());
    enqueue_mail(connection, user_id, Mail::AccountSuspended).await?;
    let action = create_user_action(ModerationActionKind::Suspend, user_id);
    record_action(connection, moderator, action).await?;
    Ok(true)
}

async fn end_suspension(
    connection: &mut DatabaseConnection,
    moderator: &Viewer,
    user_id: Uuid,
) -> ApiResult<()> {
    let (is_suspended, _) = lock_user(connection, user_id).await?;
    if !is_suspended {
        let detail = "user is not suspended";
        return Err(ApiError::new(ErrorCode::AlreadyDecided, detail));
    }
    diesel::update(users::table.find(user_id))
        .set(users::suspended_at.eq(None::<DateTime<Utc>>))
        .execute(connection)
        .await?;
    enqueue_mail(connection, user_id, Mail::AccountUnsuspended).await?;
    let action = create_user_action(ModerationActionKind::Unsuspend, user_id);
    record_action(connection, moderator, action).await
}

/// Returns `(is_suspended, is_suspendable)`.
async fn lock_user(connection: &mut DatabaseConnection, user_id: Uuid) -> ApiResult<(bool, bool)> {
    users::table
        .find(user_id)
        .select((users::suspended_at.is_not_null(), is_user_suspendable()))
        .for_no_key_update()
        .get_result(connection)
        .await
        .optional()?
        .ok_or_else(|| ApiError::not_found("user"))
}

fn create_user_action(kind: ModerationActionKind, user_id: Uuid) -> NewAction<'static> {
    NewAction {
        kind,
        target: Target::User(user_id),
        author_id: Some(user_id),
        reason: None,
    }
}
