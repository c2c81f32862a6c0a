//! Moderators' changes to a listing's status. Call each function in a transaction.

use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use uuid::Uuid;

use super::ListingStatus;
use crate::{
    features::mail::{Mail, enqueue_mail},
    infrastructure::{
        database::DatabaseConnection,
        error::{ApiError, ApiResult, ErrorCode},
        schema::{listing_details, listings, users},
    },
};

#[derive(Queryable, Selectable)]
#[diesel(table_name = listings)]
struct LockedListing {
    owner_id: Uuid,
    name: String,
    status: ListingStatus,
    version: i32,
}

/// Activates a pending listing, if `version` is still the current one, and mails the owner.
pub async fn approve_listing(
    connection: &mut DatabaseConnection,
    listing_id: i32,
    version: i32,
) -> ApiResult<()> {
    let listing = lock_pending_listing(connection, listing_id, version).await?;
    set_status(connection, listing_id, ListingStatus::Active).await?;
    diesel::update(listing_details::table.find(listing_id))
        .set(listing_details::approved.eq(true))
        .execute(connection)
        .await?;
    enqueue_mail(
        connection,
        listing.owner_id,
        Mail::ListingApproved {
            listing_name: listing.name,
        },
    )
    .await
}

/// Rejects a pending listing, if `version` is still the current one, and mails the owner.
pub async fn reject_listing(
    connection: &mut DatabaseConnection,
    listing_id: i32,
    version: i32,
    reason: &str,
) -> ApiResult<()> {
    let listing = lock_pending_listing(connection, listing_id, version).await?;
    set_status(connection, listing_id, ListingStatus::Rejected).await?;
    diesel::update(listing_details::table.find(listing_id))
        .set(listing_details::rejection_reason.eq(reason))
        .execute(connection)
        .await?;
    let mail = Mail::ListingRejected {
        listing_name: listing.name,
        reason: reason.to_owned(),
    };
    enqueue_mail(connection, listing.owner_id, mail).await
}

/// Returns false if the listing was hidden already.
pub async fn hide_listing(connection: &mut DatabaseConnection, listing_id: i32) -> ApiResult<bool> {
    let was_hidden = lock_listing(connection, listing_id).await?.status == ListingStatus::Hidden;
    set_status(connection, listing_id, ListingStatus::Hidden).await?;
    Ok(!was_hidden)
}

/// Returns false if the listing was not hidden. A listing that was renamed while hidden
/// becomes pending.
pub async fn restore_listing(
    connection: &mut DatabaseConnection,
    listing_id: i32,
) -> ApiResult<bool> {
    if lock_listing(connection, listing_id).await?.status != ListingStatus::Hidden {
        return Ok(false);
    }
    let is_approved: bool = listing_details::table
        .find(listing_id)
        .select(listing_details::approved)
        .get_result(connection)
        .await?;
    let status = if is_approved {
        ListingStatus::Active
    } else {
        ListingStatus::Pending
    };
    set_status(connection, listing_id, status).await?;
    Ok(true)
}

/// Call this before locking a listing whose status may change. That change updates the owner, and
/// a suspension or deletion locks the owner before the listing, so the reverse order deadlocks.
pub async fn lock_listing_owner(
    connection: &mut DatabaseConnection,
    listing_id: i32,
) -> QueryResult<usize> {
    let owner_id = listings::table.find(listing_id).select(listings::owner_id);
    users::table
        .filter(users::id.eq_any(owner_id))
        .select(users::id)
        .for_no_key_update()
        .execute(connection)
        .await
}

async fn lock_listing(
    connection: &mut DatabaseConnection,
    listing_id: i32,
) -> ApiResult<LockedListing> {
    lock_listing_owner(connection, listing_id).await?;
    listings::table
        .find(listing_id)
        .select(LockedListing::as_select())
        .for_no_key_update()
        .get_result(connection)
        .await
        .optional()?
        .ok_or_else(|| ApiError::not_found("listing"))
}

async fn lock_pending_listing(
    connection: &mut DatabaseConnection,
    listing_id: i32,
    version: i32,
) -> ApiResult<LockedListing> {
    let listing = lock_listing(connection, listing_id).await?;
    if listing.status != ListingStatus::Pending {
        let detail = format!("listing status must be Pending, got {:?}", listing.status);
        return Err(ApiError::new(ErrorCode::AlreadyDecided, detail));
    }
    if listing.version != version {
        let detail = format!("version must be {}, got {version}", listing.version);
        return Err(ApiError::new(ErrorCode::ListingChanged, detail));
    }
    Ok(listing)
}

async fn set_status(
    connection: &mut DatabaseConnection,
    listing_id: i32,
    status: ListingStatus,
) -> QueryResult<usize> {
    diesel::update(listings::table.find(listing_id))
        .set(listings::status.eq(status))
        .execute(connection)
        .await
}
