//! Builds one page of the directory.

use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use serde::Serialize;
use utoipa::ToSchema;

use super::{
    distance::load_nearest,
    filters::{ListingFilters, is_listed_for_viewer},
    plan::SearchPlan,
    queries::{
        find_rare_match_ids, is_match_without_index, load_cards_by_id, load_top_rated,
        load_top_rated_matches, sort_by_rating,
    },
};
use crate::{
    features::{
        access::Viewer,
        gazetteer::{Locality, get_gazetteer},
        listings::ListingCard,
    },
    infrastructure::{
        database::DatabaseConnection,
        error::{ApiError, ApiResult, ErrorCode},
        pagination::{Page, PageQuery},
        schema::{listings, users},
    },
};

/// From this many terms a GIN scan is slow, so the relevance tiers of a rare search share one.
const LONG_SEARCH_TERM_COUNT: usize = 3;

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ListingPage {
    pub items: Vec<ListingCard>,
    #[schema(required)]
    pub next_cursor: Option<String>,
    /// The words that were searched for instead of `q`, when it had a typo.
    #[schema(required)]
    pub corrected_query: Option<String>,
}

impl ListingPage {
    pub(super) fn new(page: Page<ListingCard>, corrected_query: Option<String>) -> Self {
        Self {
            // Without a result, the correction could reveal a word of a blocked owner's listing.
            corrected_query: corrected_query.filter(|_| !page.items.is_empty()),
            items: page.items,
            next_cursor: page.next_cursor,
        }
    }
}

pub(super) async fn browse_listings(
    connection: &mut DatabaseConnection,
    viewer: &Viewer,
    filters: &ListingFilters,
    page: &PageQuery,
) -> ApiResult<Page<ListingCard>> {
    let before_key = page.decode_cursor()?.unwrap_or(i64::MAX);
    let rows = load_top_rated(
        connection,
        filters.build_predicate(viewer),
        before_key,
        page.get_row_limit(),
    )
    .await?;
    Ok(page
        .build_page(rows, |(_, sort_key)| *sort_key)
        .map_items(|(card, _)| card))
}

/// Fills the page from each relevance tier in turn, best rated first within a tier.
pub(super) async fn search_by_relevance(
    connection: &mut DatabaseConnection,
    viewer: &Viewer,
    plan: &SearchPlan,
    page: &PageQuery,
) -> ApiResult<Page<ListingCard>> {
    let (first_tier_index, cursor_key) = page.decode_cursor()?.unwrap_or((0_usize, i64::MAX));
    let match_ids = match plan.build_condition() {
        Some(condition)
            if plan.count_terms() >= LONG_SEARCH_TERM_COUNT && condition.is_satisfiable() =>
        {
            find_rare_match_ids(connection, viewer, &condition).await?
        }
        _ => None,
    };
    let mut rows = Vec::new();
    for (tier_index, tier) in plan
        .build_relevance_tiers()
        .iter()
        .enumerate()
        .skip(first_tier_index)
    {
        let missing_count = page.get_row_limit() - rows.len() as i64;
        if missing_count > 0 && tier.is_satisfiable() {
            let before_key = if tier_index == first_tier_index {
                cursor_key
            } else {
                i64::MAX
            };
            let cards = match &match_ids {
                Some(ids) => {
                    let predicate = listings::id
                        .eq_any(ids.clone())
                        .and(is_match_without_index(viewer, tier));
                    sort_by_rating(connection, Box::new(predicate), before_key, missing_count)
                        .await?
                }
                None => {
                    load_top_rated_matches(connection, viewer, tier, before_key, missing_count)
                        .await?
                }
            };
            rows.extend(
                cards
                    .into_iter()
                    .map(|(card, sort_key)| (card, (tier_index, sort_key))),
            );
        }
    }
    Ok(page
        .build_page(rows, |(_, position)| *position)
        .map_items(|(card, _)| card))
}

pub(super) async fn search_by_distance(
    connection: &mut DatabaseConnection,
    viewer: &Viewer,
    plan: &SearchPlan,
    page: &PageQuery,
) -> ApiResult<Page<ListingCard>> {
    // The cursor holds the distance's bits, since a JSON number may not round-trip exactly.
    let after_distance = page.decode_cursor()?.map_or(0.0, f64::from_bits);
    let home = load_home_locality(connection, viewer).await?;
    let condition = plan.build_condition();
    let rows = load_nearest(
        connection,
        viewer,
        condition.as_ref(),
        &home,
        after_distance,
        page.get_row_limit(),
    )
    .await?;
    Ok(page
        .build_page(rows, |(_, distance)| distance.to_bits())
        .map_items(|(card, _)| card))
}

/// Returns all of `listing_ids` that match, on one page.
pub(super) async fn search_within_ids(
    connection: &mut DatabaseConnection,
    viewer: &Viewer,
    plan: &SearchPlan,
    listing_ids: &[i32],
) -> ApiResult<Page<ListingCard>> {
    let predicate = match &plan.build_condition() {
        Some(condition) => is_match_without_index(viewer, condition),
        None => is_listed_for_viewer(viewer),
    };
    Ok(Page {
        items: load_cards_by_id(connection, predicate, listing_ids).await?,
        next_cursor: None,
    })
}

async fn load_home_locality(
    connection: &mut DatabaseConnection,
    viewer: &Viewer,
) -> ApiResult<Locality> {
    let locality_id: Option<i32> = users::table
        .find(viewer.user_id)
        .select(users::home_locality_id)
        .get_result(connection)
        .await?;
    locality_id
        .and_then(|id| get_gazetteer().find_locality(id))
        .ok_or_else(|| {
            ApiError::new(
                ErrorCode::InvalidRequest,
                "sort=distance requires the viewer's homeLocalityId",
            )
        })
}
