//! The listings that a user saved.

use actix_web::{
    HttpResponse, delete, get, put,
    web::{Json, Path, Query},
};
use chrono::{DateTime, Utc};
use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use utoipa_actix_web::service_config::ServiceConfig;

use crate::{
    features::{
        access::Viewer,
        listings::{Listing, find_visible_listing_owner, is_listing_visible, load_listings},
    },
    infrastructure::{
        error::{ApiError, ApiResult, ErrorCode},
        pagination::{Page, PageQuery, is_before_bound},
        schema::{favorites, listings},
        state::State,
    },
};

/// A device keeps every favorite for offline use, in one storage entry.
const MAX_FAVORITE_COUNT: i64 = 300;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(list_favorites)
        .service(add_favorite)
        .service(remove_favorite);
}

/// Whole listings, so that a device can open them offline; the last saved comes first.
#[utoipa::path(params(PageQuery), responses((status = 200, body = Page<Listing>)))]
#[get("/favorites")]
async fn list_favorites(
    state: State,
    viewer: Viewer,
    page_query: Query<PageQuery>,
) -> ApiResult<Json<Page<Listing>>> {
    let bound = page_query.get_upper_bound::<i32>()?;
    let mut connection = state.database.get_generic_plan_connection().await?;
    let sort_keys: Vec<(DateTime<Utc>, i32)> = favorites::table
        .inner_join(listings::table)
        .filter(
            favorites::user_id
                .eq(viewer.user_id)
                .and(is_listing_visible(&viewer)),
        )
        .filter(is_before_bound!(
            favorites::created_at,
            favorites::listing_id,
            bound
        ))
        .order((favorites::created_at.desc(), favorites::listing_id.desc()))
        .limit(page_query.get_row_limit())
        .select((favorites::created_at, favorites::listing_id))
        .load(&mut connection)
        .await?;
    let Page { items, next_cursor } = page_query
        .build_page(sort_keys, |key| *key)
        .map_items(|(_, listing_id)| listing_id);
    let items = load_listings(&mut connection, &items).await?;
    Ok(Json(
        Page { items, next_cursor }.map_items(|listing| listing.restrict_to_viewer(&viewer)),
    ))
}

#[utoipa::path(responses((status = 204)))]
#[put("/favorites/{listingId}")]
async fn add_favorite(
    state: State,
    viewer: Viewer,
    listing_id: Path<i32>,
) -> ApiResult<HttpResponse> {
    let mut connection = state.database.get_connection().await?;
    find_visible_listing_owner(&mut connection, &viewer, *listing_id).await?;
    let other_favorite_count: i64 = favorites::table
        .inner_join(listings::table)
        .filter(
            favorites::user_id
                .eq(viewer.user_id)
                .and(favorites::listing_id.ne(*listing_id)),
        )
        .filter(is_listing_visible(&viewer))
        .count()
        .get_result(&mut connection)
        .await?;
    if other_favorite_count >= MAX_FAVORITE_COUNT {
        let detail = format!("a user can have at most {MAX_FAVORITE_COUNT} favorites");
        return Err(ApiError::new(ErrorCode::FavoriteLimitReached, detail));
    }
    diesel::insert_into(favorites::table)
        .values((
            favorites::user_id.eq(viewer.user_id),
            favorites::listing_id.eq(*listing_id),
        ))
        .on_conflict_do_nothing()
        .execute(&mut connection)
        .await?;
    Ok(HttpResponse::NoContent().finish())
}

#[utoipa::path(responses((status = 204)))]
#[delete("/favorites/{listingId}")]
async fn remove_favorite(
    state: State,
    viewer: Viewer,
    listing_id: Path<i32>,
) -> ApiResult<HttpResponse> {
    diesel::delete(favorites::table.find((viewer.user_id, *listing_id)))
        .execute(&mut state.database.get_connection().await?)
        .await?;
    Ok(HttpResponse::NoContent().finish())
}
