//! Adding, listing and removing blocks. `access` applies them to every read.

use std::time::Duration;

use actix_web::{
    HttpResponse, delete, get, put,
    web::{Json, Path, Query},
};
use chrono::{DateTime, Utc};
use diesel::{
    dsl::{exists, not},
    prelude::*,
};
use diesel_async::{AsyncConnection, RunQueryDsl};
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use crate::{
    features::{
        access::{UserStatus, UserSummary, Viewer},
        follows::{delete_follow, lock_user_pair},
    },
    infrastructure::{
        error::ApiResult,
        event_bus::AccountEvent,
        pagination::{Page, PageQuery, is_before_bound},
        rate_limit::RateLimit,
        schema::{blocks, users},
        state::State,
    },
};

// Each change makes the other user's devices reload their chats.
const BLOCK_LIMIT: RateLimit = RateLimit::new("block", 300, Duration::from_hours(1));

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct BlockedUser {
    /// The blocked user's id.
    id: Uuid,
    /// Null when the user is unavailable for a reason other than the viewer's block.
    #[schema(required)]
    user: Option<UserSummary>,
    created_at: DateTime<Utc>,
}

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(list_blocked_users)
        .service(block_user)
        .service(unblock_user);
}

/// The users whom the viewer blocks, newest first.
#[utoipa::path(params(PageQuery), responses((status = 200, body = Page<BlockedUser>)))]
#[get("/blocks")]
async fn list_blocked_users(
    state: State,
    viewer: Viewer,
    page_query: Query<PageQuery>,
) -> ApiResult<Json<Page<BlockedUser>>> {
    let bound = page_query.get_upper_bound::<Uuid>()?;
    // Blocking back must not reveal the current name and photo of the user who blocked first.
    let reverse_blocks = diesel::alias!(blocks as reverse_blocks);
    let earlier_reverse_block = reverse_blocks
        .filter(reverse_blocks.field(blocks::blocker_id).eq(users::id))
        .filter(reverse_blocks.field(blocks::blocked_id).eq(viewer.user_id))
        .filter(
            reverse_blocks
                .field(blocks::created_at)
                .lt(blocks::created_at),
        );
    let is_available = users::status
        .eq(UserStatus::Active)
        .and(not(exists(earlier_reverse_block)));

    let rows: Vec<(DateTime<Utc>, Uuid, UserSummary, bool)> = blocks::table
        .inner_join(users::table.on(users::id.eq(blocks::blocked_id)))
        .filter(blocks::blocker_id.eq(viewer.user_id))
        .filter(is_before_bound!(
            blocks::created_at,
            blocks::blocked_id,
            bound
        ))
        .order((blocks::created_at.desc(), blocks::blocked_id.desc()))
        .limit(page_query.get_row_limit())
        .select((
            blocks::created_at,
            users::id,
            UserSummary::as_select(),
            is_available,
        ))
        .load(&mut state.database.get_connection().await?)
        .await?;
    let page = page_query.build_page(rows, |(created_at, id, ..)| (*created_at, *id));
    Ok(Json(page.map_items(
        |(created_at, id, user, is_available)| BlockedUser {
            id,
            user: is_available.then_some(user),
            created_at,
        },
    )))
}

/// Blocks a user and removes the follows in both directions. It also succeeds for a user whom
/// the viewer cannot see, so that blocking first or deleting the account gives no immunity.
#[utoipa::path(responses((status = 204)))]
#[put("/blocks/{userId}")]
async fn block_user(state: State, viewer: Viewer, user_id: Path<Uuid>) -> ApiResult<HttpResponse> {
    let (blocker_id, blocked_id) = (viewer.user_id, *user_id);
    BLOCK_LIMIT.count_request(&state, blocker_id).await?;
    let mut connection = state.database.get_connection().await?;
    let row_count = connection
        .transaction(async |connection| {
            lock_user_pair(connection, blocker_id, blocked_id).await?;
            delete_follow(connection, blocker_id, blocked_id).await?;
            delete_follow(connection, blocked_id, blocker_id).await?;
            let insertion = diesel::insert_into(blocks::table)
                .values((
                    blocks::blocker_id.eq(blocker_id),
                    blocks::blocked_id.eq(blocked_id),
                ))
                .on_conflict_do_nothing();
            ApiResult::Ok(insertion.execute(connection).await?)
        })
        .await?;
    if row_count > 0 {
        state.event_bus.publish_event(AccountEvent::BlockChanged {
            blocker_id,
            blocked_id,
        });
    }
    Ok(HttpResponse::NoContent().finish())
}

/// Removes the viewer's own block. The other user's block, if there is one, stays.
#[utoipa::path(responses((status = 204)))]
#[delete("/blocks/{userId}")]
async fn unblock_user(
    state: State,
    viewer: Viewer,
    user_id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let (blocker_id, blocked_id) = (viewer.user_id, *user_id);
    let row_count = diesel::delete(blocks::table.find((blocker_id, blocked_id)))
        .execute(&mut state.database.get_connection().await?)
        .await?;
    if row_count > 0 {
        state.event_bus.publish_event(AccountEvent::BlockChanged {
            blocker_id,
            blocked_id,
        });
    }
    Ok(HttpResponse::NoContent().finish())
}
