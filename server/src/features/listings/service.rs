//! An owner's changes to a listing. Call each function in a transaction.

use diesel::{prelude::*, sql_types::Bool};
use diesel_async::RunQueryDsl;
use uuid::Uuid;

use super::{
    Listing, ListingStatus, input::ListingInput, load_listing, lock_own_listing, rows::build_rows,
    status::lock_listing_owner,
};
use crate::{
    features::{
        access::Viewer,
        search_index::index_listings,
        uploads::{UploadPurpose, attach_uploads, release_uploads, replace_uploads},
    },
    infrastructure::{
        database::DatabaseConnection,
        error::ApiResult,
        language::Language,
        schema::{listing_details, listings, reviews, users, verification_requests},
    },
};

pub async fn insert_listing(
    connection: &mut DatabaseConnection,
    viewer: &Viewer,
    input: ListingInput,
    language: Language,
) -> ApiResult<Listing> {
    let request_id = input.request_id;
    if let Some(request_id) = request_id
        && let Some(listing_id) = find_created_listing(connection, viewer, request_id).await?
    {
        let listing = lock_own_listing(connection, viewer, listing_id).await?;
        return replace_listing(connection, viewer, &listing, input, language).await;
    }

    let (card_row, details_row) = build_rows(input, language)?;
    attach_uploads(
        connection,
        viewer.user_id,
        UploadPurpose::ListingPhoto,
        &card_row.photo_ids,
    )
    .await?;
    let listing_id = diesel::insert_into(listings::table)
        .values((card_row, listings::owner_id.eq(viewer.user_id)))
        .returning(listings::id)
        .get_result(connection)
        .await?;
    diesel::insert_into(listing_details::table)
        .values((
            details_row,
            listing_details::listing_id.eq(listing_id),
            listing_details::request_id.eq(request_id),
        ))
        .execute(connection)
        .await?;
    index_listings(connection, &[listing_id]).await?;
    load_listing(connection, viewer, listing_id).await
}

async fn find_created_listing(
    connection: &mut DatabaseConnection,
    viewer: &Viewer,
    request_id: Uuid,
) -> QueryResult<Option<i32>> {
    // Locking the owner makes a retry wait for an original request that is still running.
    users::table
        .find(viewer.user_id)
        .select(users::id)
        .for_no_key_update()
        .execute(connection)
        .await?;
    listings::table
        .inner_join(listing_details::table)
        .filter(
            listings::owner_id
                .eq(viewer.user_id)
                .and(listing_details::request_id.eq(request_id)),
        )
        .select(listings::id)
        .get_result(connection)
        .await
        .optional()
}

/// `listing` comes from `lock_own_listing`.
pub async fn replace_listing(
    connection: &mut DatabaseConnection,
    viewer: &Viewer,
    listing: &Listing,
    input: ListingInput,
    language: Language,
) -> ApiResult<Listing> {
    let listing_id = listing.card.id;
    let (card_row, details_row) = build_rows(input, language)?;
    let (old_ids, new_ids) = (listing.get_photo_ids(), &card_row.photo_ids);
    replace_uploads(
        connection,
        viewer.user_id,
        UploadPurpose::ListingPhoto,
        &old_ids,
        new_ids,
    )
    .await?;

    let is_renamed = card_row.name != listing.card.name;
    let needs_approval = is_renamed || card_row.affiliation != listing.card.affiliation;
    let status = match listing.status {
        ListingStatus::Hidden => ListingStatus::Hidden,
        ListingStatus::Active if !needs_approval => ListingStatus::Active,
        _ => ListingStatus::Pending,
    };
    if is_renamed {
        withdraw_verification_requests(connection, listing_id).await?;
    }
    diesel::update(listings::table.find(listing_id))
        .set((
            card_row,
            listings::status.eq(status),
            listings::verified.eq(listing.card.verified && !is_renamed),
            listings::version.eq(listings::version + 1),
        ))
        .execute(connection)
        .await?;
    diesel::update(listing_details::table.find(listing_id))
        .set((
            details_row,
            listing_details::approved.eq(listing_details::approved.and::<_, Bool>(!needs_approval)),
            listing_details::rejection_reason.eq(None::<String>),
        ))
        .execute(connection)
        .await?;
    index_listings(connection, &[listing_id]).await?;
    load_listing(connection, viewer, listing_id).await
}

pub async fn remove_listing(
    connection: &mut DatabaseConnection,
    viewer: &Viewer,
    listing_id: i32,
) -> ApiResult<()> {
    lock_listing_owner(connection, listing_id).await?;
    lock_reviews(connection, viewer, listing_id).await?;
    let listing = lock_own_listing(connection, viewer, listing_id).await?;
    release_uploads(connection, &listing.get_photo_ids()).await?;
    withdraw_verification_requests(connection, listing_id).await?;
    diesel::delete(listings::table.find(listing_id))
        .execute(connection)
        .await?;
    Ok(())
}

// A change to a review locks it before its listing, so a deletion must use the same order.
async fn lock_reviews(
    connection: &mut DatabaseConnection,
    viewer: &Viewer,
    listing_id: i32,
) -> QueryResult<usize> {
    let own_listing_id = listings::table
        .find(listing_id)
        .filter(listings::owner_id.eq(viewer.user_id))
        .select(listings::id);
    reviews::table
        .filter(reviews::listing_id.eq_any(own_listing_id))
        .select(reviews::id)
        .for_update()
        .execute(connection)
        .await
}

// A proof document supports the name that the listing had when it was sent.
async fn withdraw_verification_requests(
    connection: &mut DatabaseConnection,
    listing_id: i32,
) -> ApiResult<()> {
    let document_ids: Vec<Option<Uuid>> = diesel::delete(verification_requests::table)
        .filter(verification_requests::listing_id.eq(listing_id))
        .returning(verification_requests::document_id)
        .get_results(connection)
        .await?;
    let document_ids: Vec<Uuid> = document_ids.into_iter().flatten().collect();
    release_uploads(connection, &document_ids).await
}
