use actix_web::{
    get, post,
    web::{Json, Path, Query},
};
use chrono::{DateTime, Utc};
use diesel::{
    dsl::{And, Eq, exists},
    prelude::*,
};
use diesel_async::{AsyncConnection, RunQueryDsl};
use garde::Validate;
use serde::Deserialize;
use utoipa::ToSchema;

use super::action_log::{ModerationActionKind, NewAction, check_reason, record_action};
use crate::{
    features::{
        access::{Moderator, Viewer},
        listings::{Listing, ListingStatus, approve_listing, load_listings, reject_listing},
        reports::Target,
        verification::VerificationStatus,
    },
    infrastructure::{
        database::DatabaseConnection,
        error::{ApiError, ApiResult},
        language::Language,
        pagination::{Page, PageQuery, is_after_bound},
        schema::{listings, verification_requests as requests},
        state::{AppState, State},
        text::Text,
        validation::JsonBody,
    },
};

#[derive(Deserialize, ToSchema, Validate)]
#[garde(context(Language))]
pub struct ListingApproval {
    /// The `version` that the moderator saw. Any other is refused with `listing_changed`.
    #[garde(skip)]
    version: i32,
}

#[derive(Deserialize, ToSchema, Validate)]
#[garde(context(Language))]
pub struct ListingRejection {
    /// The `version` that the moderator saw. Any other is refused with `listing_changed`.
    #[garde(skip)]
    version: i32,
    /// Shown to the owner; 1 to 500 characters.
    #[garde(custom(check_reason))]
    reason: Text,
}

pub fn is_listing_pending() -> And<Eq<listings::status, ListingStatus>, listings::owner_active> {
    listings::status
        .eq(ListingStatus::Pending)
        .and(listings::owner_active)
}

/// Listings that wait for approval, longest wait first.
#[utoipa::path(params(PageQuery), responses((status = 200, body = Page<Listing>)))]
#[get("/moderation/listings")]
pub async fn list_pending_listings(
    state: State,
    _moderator: Moderator,
    page_query: Query<PageQuery>,
) -> ApiResult<Json<Page<Listing>>> {
    let bound = page_query.get_lower_bound::<i32>()?;
    let mut connection = state.database.get_connection().await?;
    let sort_keys: Vec<(DateTime<Utc>, i32)> = listings::table
        .filter(is_listing_pending())
        .filter(is_after_bound!(listings::updated_at, listings::id, bound))
        .order((listings::updated_at, listings::id))
        .limit(page_query.get_row_limit())
        .select((listings::updated_at, listings::id))
        .load(&mut connection)
        .await?;
    let id_page = page_query
        .build_page(sort_keys, |key| *key)
        .map_items(|(_, id)| id);
    let page = Page {
        items: load_listings(&mut connection, &id_page.items).await?,
        next_cursor: id_page.next_cursor,
    };
    Ok(Json(page.map_items(Listing::reveal_exact_position)))
}

/// A listing in any status. A hidden address is included only while the listing waits for
/// approval or verification.
#[utoipa::path(responses((status = 200, body = Listing)))]
#[get("/moderation/listings/{id}")]
pub async fn preview_listing(
    state: State,
    Moderator(moderator): Moderator,
    id: Path<i32>,
) -> ApiResult<Json<Listing>> {
    let mut connection = state.database.get_connection().await?;
    let listing = load_any_listing(&mut connection, *id).await?;
    let pending_request = requests::table
        .filter(requests::listing_id.eq(*id))
        .filter(requests::status.eq(VerificationStatus::Pending));
    let is_in_queue = listing.status == ListingStatus::Pending
        || diesel::select(exists(pending_request))
            .get_result(&mut connection)
            .await?;
    Ok(Json(if is_in_queue {
        listing.reveal_exact_position()
    } else {
        listing.restrict_to_viewer(&moderator)
    }))
}

/// Publishes a pending listing and mails its owner.
#[utoipa::path(request_body = ListingApproval, responses((status = 200, body = Listing)))]
#[post("/moderation/listings/{id}/approve")]
pub async fn approve_pending_listing(
    state: State,
    Moderator(moderator): Moderator,
    id: Path<i32>,
    body: JsonBody<ListingApproval>,
) -> ApiResult<Json<Listing>> {
    let ListingApproval { version } = body.validate()?;
    let listing = decide_listing(&state, &moderator, *id, version, None).await?;
    Ok(Json(listing))
}

/// Rejects a pending listing and mails the reason to its owner.
#[utoipa::path(request_body = ListingRejection, responses((status = 200, body = Listing)))]
#[post("/moderation/listings/{id}/reject")]
pub async fn reject_pending_listing(
    state: State,
    Moderator(moderator): Moderator,
    id: Path<i32>,
    body: JsonBody<ListingRejection>,
) -> ApiResult<Json<Listing>> {
    let ListingRejection { version, reason } = body.validate()?;
    let listing = decide_listing(&state, &moderator, *id, version, Some(&reason)).await?;
    Ok(Json(listing))
}

async fn decide_listing(
    state: &AppState,
    moderator: &Viewer,
    listing_id: i32,
    version: i32,
    rejection_reason: Option<&str>,
) -> ApiResult<Listing> {
    let mut connection = state.database.get_connection().await?;
    connection
        .transaction(async |connection| {
            let kind = if let Some(reason) = rejection_reason {
                reject_listing(connection, listing_id, version, reason).await?;
                ModerationActionKind::RejectListing
            } else {
                approve_listing(connection, listing_id, version).await?;
                ModerationActionKind::ApproveListing
            };
            let listing = load_any_listing(connection, listing_id).await?;
            let action = NewAction {
                kind,
                target: Target::Listing(listing_id),
                author_id: Some(listing.owner_id),
                reason: rejection_reason,
            };
            record_action(connection, moderator, action).await?;
            Ok(listing.restrict_to_viewer(moderator))
        })
        .await
}

/// Loads a listing with its private fields, unless its owner's account is deleted.
pub async fn load_any_listing(
    connection: &mut DatabaseConnection,
    listing_id: i32,
) -> ApiResult<Listing> {
    load_listings(connection, &[listing_id])
        .await?
        .pop()
        .filter(|listing| !listing.owner.is_deleted)
        .ok_or_else(|| ApiError::not_found("listing"))
}
