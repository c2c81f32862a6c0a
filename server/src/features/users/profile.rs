use actix_web::{
    get,
    web::{Json, Path},
};
use diesel::{
    dsl::{case_when, exists},
    prelude::*,
};
use diesel_async::RunQueryDsl;
use uuid::Uuid;

use super::{models::UserProfile, select_user_card};
use crate::{
    features::{
        access::{Viewer, is_user_visible},
        listings::{ListingCard, is_listing_visible},
    },
    infrastructure::{
        database::DatabaseConnection,
        error::{ApiError, ApiResult},
        schema::{follow_counts, follows, listings, users},
        state::State,
    },
};

const MAX_LISTING_COUNT: i64 = 50;

/// A blocked, suspended or deleted user is not found.
#[utoipa::path(responses((status = 200, body = UserProfile)))]
#[get("/users/{id}")]
pub async fn get_user_profile(
    state: State,
    viewer: Viewer,
    id: Path<Uuid>,
) -> ApiResult<Json<UserProfile>> {
    let mut connection = state.database.get_generic_plan_connection().await?;
    let (card, is_follower, follower_count, following_count, last_active_at) = users::table
        .find(*id)
        .inner_join(follow_counts::table)
        .filter(is_user_visible(&viewer))
        .select((
            select_user_card!(viewer),
            exists(follows::table.find((*id, viewer.user_id))),
            follow_counts::follower_count,
            follow_counts::following_count,
            case_when(users::chat_visible, users::last_active_at),
        ))
        .get_result(&mut connection)
        .await
        .optional()?
        .ok_or_else(|| ApiError::not_found("user"))?;
    let listings = listings::table
        .filter(listings::owner_id.eq(*id).and(is_listing_visible(&viewer)))
        .order(listings::id)
        .limit(MAX_LISTING_COUNT)
        .select(ListingCard::as_select())
        .load(&mut connection)
        .await?;
    Ok(Json(UserProfile {
        card,
        is_follower,
        follower_count,
        following_count,
        last_active_at,
        listings,
    }))
}

pub async fn require_visible_user(
    connection: &mut DatabaseConnection,
    viewer: &Viewer,
    user_id: Uuid,
) -> ApiResult<()> {
    let user = users::table.find(user_id).filter(is_user_visible(viewer));
    if diesel::select(exists(user)).get_result(connection).await? {
        Ok(())
    } else {
        Err(ApiError::not_found("user"))
    }
}
