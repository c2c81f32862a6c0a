use std::time::Duration;

use actix_web::{
    HttpResponse, delete, get, patch, post,
    web::{Json, Path, Query},
};
use diesel::prelude::*;
use diesel_async::{AsyncConnection, RunQueryDsl};

use super::{
    Listing,
    input::{ListingInput, ListingPatch},
    load_listing, load_listings, lock_own_listing,
    service::{insert_listing, remove_listing, replace_listing},
};
use crate::{
    features::access::Viewer,
    infrastructure::{
        error::ApiResult,
        language::Language,
        pagination::{Page, PageQuery},
        rate_limit::RateLimit,
        schema::listings,
        state::State,
        validation::JsonBody,
    },
};

const CREATE_LIMIT: RateLimit = RateLimit::new("create_listing", 30, Duration::from_hours(1));
const UPDATE_LIMIT: RateLimit = RateLimit::new("update_listing", 120, Duration::from_hours(1));

/// An active listing, or one of the viewer's own.
#[utoipa::path(responses((status = 200, body = Listing)))]
#[get("/listings/{id}")]
pub async fn get_listing(state: State, viewer: Viewer, id: Path<i32>) -> ApiResult<Json<Listing>> {
    let mut connection = state.database.get_generic_plan_connection().await?;
    Ok(Json(load_listing(&mut connection, &viewer, *id).await?))
}

/// Creates a pending listing.
#[utoipa::path(request_body = ListingInput, responses((status = 200, body = Listing)))]
#[post("/listings")]
pub async fn create_listing(
    state: State,
    viewer: Viewer,
    language: Language,
    body: JsonBody<ListingInput>,
) -> ApiResult<Json<Listing>> {
    let input = body.validate()?;
    CREATE_LIMIT.count_request(&state, viewer.user_id).await?;
    let mut connection = state.database.get_connection().await?;
    let listing = connection
        .transaction(async |connection| insert_listing(connection, &viewer, input, language).await)
        .await?;
    Ok(Json(listing))
}

/// A new name or affiliation returns the listing to `pending`. A new name also clears `verified`.
#[utoipa::path(request_body = ListingPatch, responses((status = 200, body = Listing)))]
#[patch("/listings/{id}")]
pub async fn update_listing(
    state: State,
    viewer: Viewer,
    language: Language,
    id: Path<i32>,
    body: JsonBody<ListingPatch>,
) -> ApiResult<Json<Listing>> {
    let patch = body.validate()?;
    UPDATE_LIMIT.count_request(&state, viewer.user_id).await?;
    let mut connection = state.database.get_connection().await?;
    let listing = connection
        .transaction(async |connection| {
            let listing = lock_own_listing(connection, &viewer, *id).await?;
            let input = patch.merge_with_listing(&listing, language)?;
            replace_listing(connection, &viewer, &listing, input, language).await
        })
        .await?;
    Ok(Json(listing))
}

/// Deletes a listing with its photos and reviews.
#[utoipa::path(responses((status = 204)))]
#[delete("/listings/{id}")]
pub async fn delete_listing(
    state: State,
    viewer: Viewer,
    id: Path<i32>,
) -> ApiResult<HttpResponse> {
    let mut connection = state.database.get_connection().await?;
    connection
        .transaction(async |connection| remove_listing(connection, &viewer, *id).await)
        .await?;
    Ok(HttpResponse::NoContent().finish())
}

/// The viewer's listings in every status, newest first.
#[utoipa::path(params(PageQuery), responses((status = 200, body = Page<Listing>)))]
#[get("/me/listings")]
pub async fn list_own_listings(
    state: State,
    viewer: Viewer,
    page_query: Query<PageQuery>,
) -> ApiResult<Json<Page<Listing>>> {
    let upper_bound: i32 = page_query.decode_cursor()?.unwrap_or(i32::MAX);
    let mut connection = state.database.get_connection().await?;
    let listing_ids: Vec<i32> = listings::table
        .filter(
            listings::owner_id
                .eq(viewer.user_id)
                .and(listings::id.lt(upper_bound)),
        )
        .order(listings::id.desc())
        .limit(page_query.get_row_limit())
        .select(listings::id)
        .load(&mut connection)
        .await?;
    let Page { items, next_cursor } = page_query.build_page(listing_ids, |id| *id);
    let items = load_listings(&mut connection, &items).await?;
    Ok(Json(
        Page { items, next_cursor }.map_items(Listing::reveal_exact_position),
    ))
}
