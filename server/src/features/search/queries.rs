//! The queries that load listing cards, on generic-plan connections.

use diesel::prelude::*;
use diesel_async::RunQueryDsl;

use super::filters::ListingFilters;
use crate::{
    features::{access::Viewer, listings::ListingCard},
    infrastructure::{database::DatabaseConnection, schema::listings},
};

/// Reads an index that is ordered by `sort_key`, from `before_key` down.
pub(super) async fn load_top_rated(
    connection: &mut DatabaseConnection,
    viewer: &Viewer,
    filters: &ListingFilters,
    before_key: i64,
    limit: i64,
) -> QueryResult<Vec<(ListingCard, i64)>> {
    filters
        .select_listings(viewer)
        .filter(listings::sort_key.lt(before_key))
        .order(listings::sort_key.desc())
        .limit(limit)
        .select((ListingCard::as_select(), listings::sort_key))
        .load(connection)
        .await
}

/// Loads the cards of `ids` in that order, without those that were unlisted since the search.
pub(super) async fn load_cards(
    connection: &mut DatabaseConnection,
    ids: &[u32],
) -> QueryResult<Vec<ListingCard>> {
    let ids: Vec<i32> = ids.iter().map(|id| id.cast_signed()).collect();
    // As a filter, `listed` would let the planner prefer a partial index to the primary key.
    let mut rows: Vec<(ListingCard, bool)> = listings::table
        .filter(listings::id.eq_any(&ids))
        .select((ListingCard::as_select(), listings::listed))
        .load(connection)
        .await?;
    rows.sort_by_cached_key(|(card, _)| ids.iter().position(|id| *id == card.id));
    Ok(rows
        .into_iter()
        .filter_map(|(card, is_listed)| is_listed.then_some(card))
        .collect())
}
