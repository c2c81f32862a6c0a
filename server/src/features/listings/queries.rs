use diesel::{
    dsl::{And, Eq, NeAny},
    prelude::*,
};
use diesel_async::RunQueryDsl;
use uuid::Uuid;

use super::{Listing, ListingStatus, status::lock_listing_owner};
use crate::{
    features::access::{Viewer, is_visible_to_viewer},
    infrastructure::{
        database::DatabaseConnection,
        error::{ApiError, ApiResult},
        schema::{listing_details, listings, users},
    },
};

type IsListingVisible = And<
    Eq<listings::status, ListingStatus>,
    And<listings::owner_active, NeAny<listings::owner_id, Vec<Uuid>>>,
>;

/// The listing is active, and `viewer` may see its owner.
pub fn is_listing_visible(viewer: &Viewer) -> IsListingVisible {
    let is_owner_visible = is_visible_to_viewer(listings::owner_id, listings::owner_active, viewer);
    listings::status
        .eq(ListingStatus::Active)
        .and(is_owner_visible)
}

/// Loads a listing that is visible to `viewer`, or that `viewer` owns.
pub async fn load_listing(
    connection: &mut DatabaseConnection,
    viewer: &Viewer,
    listing_id: i32,
) -> ApiResult<Listing> {
    listings::table
        .find(listing_id)
        .inner_join(listing_details::table)
        .inner_join(users::table)
        .filter(is_listing_visible(viewer).or(listings::owner_id.eq(viewer.user_id)))
        .select(Listing::as_select())
        .get_result(connection)
        .await
        .optional()?
        .map(|listing| listing.restrict_to_viewer(viewer))
        .ok_or_else(|| ApiError::not_found("listing"))
}

/// Loads listings in the order of `listing_ids`, with private fields and no visibility check.
pub async fn load_listings(
    connection: &mut DatabaseConnection,
    listing_ids: &[i32],
) -> QueryResult<Vec<Listing>> {
    let mut listings: Vec<Listing> = listings::table
        .inner_join(listing_details::table)
        .inner_join(users::table)
        .filter(listings::id.eq_any(listing_ids))
        .select(Listing::as_select())
        .load(connection)
        .await?;
    listings.sort_by_cached_key(|listing| listing_ids.iter().position(|id| *id == listing.card.id));
    Ok(listings)
}

/// Locks a listing of `viewer` until the transaction ends, and loads it.
pub async fn lock_own_listing(
    connection: &mut DatabaseConnection,
    viewer: &Viewer,
    listing_id: i32,
) -> ApiResult<Listing> {
    lock_listing_owner(connection, listing_id).await?;
    listings::table
        .find(listing_id)
        .filter(listings::owner_id.eq(viewer.user_id))
        .select(listings::id)
        .for_no_key_update()
        .get_result::<i32>(connection)
        .await
        .optional()?
        .ok_or_else(|| ApiError::not_found("listing"))?;
    load_listing(connection, viewer, listing_id).await
}

/// Returns the owner's id of a listing that is visible to `viewer`, or that `viewer` owns.
pub async fn find_visible_listing_owner(
    connection: &mut DatabaseConnection,
    viewer: &Viewer,
    listing_id: i32,
) -> ApiResult<Uuid> {
    listings::table
        .find(listing_id)
        .filter(is_listing_visible(viewer).or(listings::owner_id.eq(viewer.user_id)))
        .select(listings::owner_id)
        .get_result(connection)
        .await
        .optional()?
        .ok_or_else(|| ApiError::not_found("listing"))
}
