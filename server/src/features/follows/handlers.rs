use std::time::Duration;

use actix_web::{
    HttpResponse, delete, get, put,
    web::{Json, Path, Query},
};
use chrono::{DateTime, Utc};
use diesel::prelude::*;
use diesel_async::{AsyncConnection, RunQueryDsl};
use uuid::Uuid;

use super::{delete_follow, lock_user_pair};
use crate::{
    features::{
        access::{Viewer, is_user_visible, load_blocked_user_ids},
        users::{UserCard, require_visible_user, select_user_card},
    },
    infrastructure::{
        error::ApiResult,
        pagination::{Page, PageQuery, is_before_bound},
        rate_limit::RateLimit,
        schema::{
            follows::{self, followee_id, follower_id},
            users,
        },
        state::State,
    },
};

const FOLLOW_LIMIT: RateLimit = RateLimit::new("follow", 100, Duration::from_hours(1));

/// Loads a page of the users in `$listed_column` of the follows that match `$condition`.
macro_rules! load_follow_page {
    ($connection:expr, $viewer:expr, $page_query:expr, $listed_column:expr, $condition:expr) => {{
        let bound = $page_query.get_upper_bound::<Uuid>()?;
        let rows: Vec<(DateTime<Utc>, UserCard)> = follows::table
            .inner_join(users::table.on(users::id.eq($listed_column)))
            .filter($condition.and(is_user_visible(&$viewer)))
            .filter(is_before_bound!(follows::created_at, $listed_column, bound))
            .order((follows::created_at.desc(), $listed_column.desc()))
            .limit($page_query.get_row_limit())
            .select((follows::created_at, select_user_card!($viewer)))
            .load(&mut $connection)
            .await?;
        $page_query
            .build_page(rows, |(created_at, card)| (*created_at, card.summary.id))
            .map_items(|(_, card)| card)
    }};
}

/// The members who follow a user, newest first.
#[utoipa::path(params(PageQuery), responses((status = 200, body = Page<UserCard>)))]
#[get("/users/{id}/followers")]
pub async fn list_followers(
    state: State,
    viewer: Viewer,
    id: Path<Uuid>,
    page_query: Query<PageQuery>,
) -> ApiResult<Json<Page<UserCard>>> {
    let mut connection = state.database.get_connection().await?;
    require_visible_user(&mut connection, &viewer, *id).await?;
    let condition = followee_id.eq(*id);
    let page = load_follow_page!(connection, viewer, page_query, follower_id, condition);
    Ok(Json(page))
}

/// The members whom a user follows, newest first.
#[utoipa::path(params(PageQuery), responses((status = 200, body = Page<UserCard>)))]
#[get("/users/{id}/following")]
pub async fn list_following(
    state: State,
    viewer: Viewer,
    id: Path<Uuid>,
    page_query: Query<PageQuery>,
) -> ApiResult<Json<Page<UserCard>>> {
    let mut connection = state.database.get_connection().await?;
    require_visible_user(&mut connection, &viewer, *id).await?;
    let condition = follower_id.eq(*id);
    let page = load_follow_page!(connection, viewer, page_query, followee_id, condition);
    Ok(Json(page))
}

/// Repeating the request keeps the time of the first, which the invite gate compares.
#[utoipa::path(responses((status = 204)))]
#[put("/follows/{userId}")]
pub async fn follow_user(
    state: State,
    mut viewer: Viewer,
    user_id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    FOLLOW_LIMIT.count_request(&state, viewer.user_id).await?;
    let mut connection = state.database.get_connection().await?;
    connection
        .transaction(async |connection| {
            lock_user_pair(connection, viewer.user_id, *user_id).await?;
            // A block may have been committed between authentication and the lock.
            viewer.blocked_user_ids = load_blocked_user_ids(connection, viewer.user_id).await?;
            require_visible_user(connection, &viewer, *user_id).await?;
            diesel::insert_into(follows::table)
                .values((follower_id.eq(viewer.user_id), followee_id.eq(*user_id)))
                .on_conflict_do_nothing()
                .execute(connection)
                .await?;
            ApiResult::Ok(())
        })
        .await?;
    Ok(HttpResponse::NoContent().finish())
}

#[utoipa::path(responses((status = 204)))]
#[delete("/follows/{userId}")]
pub async fn unfollow_user(
    state: State,
    viewer: Viewer,
    user_id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let mut connection = state.database.get_connection().await?;
    connection
        .transaction(async |connection| {
            lock_user_pair(connection, viewer.user_id, *user_id).await?;
            delete_follow(connection, viewer.user_id, *user_id).await
        })
        .await?;
    Ok(HttpResponse::NoContent().finish())
}
