//! The queries that load listing cards. Each has one sensible plan whatever its bound values,
//! so all of them run on generic-plan connections.

use diesel::{
    prelude::*,
    sql_types::{BigInt, Nullable},
};
use diesel_async::RunQueryDsl;
use diesel_full_text_search::TsVectorExtensions;

use super::{
    conditions::Condition,
    filters::is_listed_for_viewer,
    sql::{ListingPredicate, bind_tsquery, ts_match_vq},
};
use crate::{
    features::{access::Viewer, listings::ListingCard},
    infrastructure::{database::DatabaseConnection, schema::listings},
};

/// The GIN index finds every match before they are sorted, which is slow for a common condition.
/// One that may match more listings than this is tried on an ordered index first.
pub(super) const MAX_RARE_MATCH_COUNT: i64 = 1_000;
const SAMPLE_SIZE: i64 = 200;
const COMMON_SAMPLE_MATCH_COUNT: i64 = 2;
/// Each window's size, and the share of the page that it must fill for the next to be worth a scan.
const RATING_WINDOWS: [(i64, f64); 3] = [(SAMPLE_SIZE, 0.0), (1_500, 0.4), (5_000, 1.0)];

diesel::alias!(listings as window_listings: WindowListings);
define_sql_function!(fn coalesce(value: Nullable<BigInt>, fallback: BigInt) -> BigInt);

/// A card with its `sort_key`.
pub(super) type RatedCard = (ListingCard, i64);

pub(super) async fn load_cards_by_id(
    connection: &mut DatabaseConnection,
    predicate: ListingPredicate,
    listing_ids: &[i32],
) -> QueryResult<Vec<ListingCard>> {
    listings::table
        .filter(listings::id.eq_any(listing_ids))
        .filter(predicate)
        .order(listings::id)
        .select(ListingCard::as_select())
        .load(connection)
        .await
}

/// Reads an index that is ordered by `sort_key`, from `before_key` down.
pub(super) async fn load_top_rated(
    connection: &mut DatabaseConnection,
    predicate: ListingPredicate,
    before_key: i64,
    limit: i64,
) -> QueryResult<Vec<RatedCard>> {
    listings::table
        .filter(predicate)
        .filter(listings::sort_key.lt(before_key))
        .order(listings::sort_key.desc())
        .limit(limit)
        .select((ListingCard::as_select(), listings::sort_key))
        .load(connection)
        .await
}

pub(super) async fn load_top_rated_matches(
    connection: &mut DatabaseConnection,
    viewer: &Viewer,
    condition: &Condition,
    before_key: i64,
    limit: i64,
) -> QueryResult<Vec<RatedCard>> {
    if condition.max_match_count > MAX_RARE_MATCH_COUNT {
        let mut cards: Vec<RatedCard> = Vec::new();
        for (window_size, min_page_share) in RATING_WINDOWS {
            let predicate = is_match_without_index(viewer, condition)
                .and(is_in_rating_window(before_key, window_size));
            let start_key = cards.last().map_or(before_key, |(_, sort_key)| *sort_key);
            let missing_count = limit - cards.len() as i64;
            cards.extend(
                load_top_rated(connection, Box::new(predicate), start_key, missing_count).await?,
            );
            if cards.len() as i64 == limit {
                return Ok(cards);
            }
            if cards.len() as f64 <= min_page_share * limit as f64 {
                break;
            }
        }
    }
    sort_by_rating(connection, is_match(viewer, condition), before_key, limit).await
}

/// Finds every listing that passes `predicate`, then sorts them.
pub(super) async fn sort_by_rating(
    connection: &mut DatabaseConnection,
    predicate: ListingPredicate,
    before_key: i64,
    limit: i64,
) -> QueryResult<Vec<RatedCard>> {
    // An expression has no index, which keeps the planner from reading the whole table in order.
    let unindexed_key = listings::sort_key + 0;
    listings::table
        .filter(predicate)
        .filter(unindexed_key.lt(before_key))
        .order(unindexed_key.desc())
        .limit(limit)
        .select((ListingCard::as_select(), listings::sort_key))
        .load(connection)
        .await
}

/// Estimates from the best rated listings whether a condition matches about 1% of all, or more.
pub(super) async fn is_common_in_sample(
    connection: &mut DatabaseConnection,
    viewer: &Viewer,
    condition: &Condition,
) -> QueryResult<bool> {
    let predicate =
        is_match_without_index(viewer, condition).and(is_in_rating_window(i64::MAX, SAMPLE_SIZE));
    let cards = load_top_rated(
        connection,
        Box::new(predicate),
        i64::MAX,
        COMMON_SAMPLE_MATCH_COUNT,
    )
    .await?;
    Ok(cards.len() as i64 == COMMON_SAMPLE_MATCH_COUNT)
}

/// Returns the ids of all matches, or `None` when they are many.
pub(super) async fn find_rare_match_ids(
    connection: &mut DatabaseConnection,
    viewer: &Viewer,
    condition: &Condition,
) -> QueryResult<Option<Vec<i32>>> {
    if is_common_in_sample(connection, viewer, condition).await? {
        return Ok(None);
    }
    let ids: Vec<i32> = listings::table
        .filter(is_match(viewer, condition))
        .limit(MAX_RARE_MATCH_COUNT + 1)
        .select(listings::id)
        .load(connection)
        .await?;
    Ok((ids.len() as i64 <= MAX_RARE_MATCH_COUNT).then_some(ids))
}

/// The listing is among the next `window_size` below `before_key`.
fn is_in_rating_window(before_key: i64, window_size: i64) -> ListingPredicate {
    let (listed, sort_key) = window_listings.fields((listings::listed, listings::sort_key));
    let window_end = window_listings
        .filter(listed.and(sort_key.lt(before_key)))
        .order(sort_key.desc())
        .offset(window_size)
        .select(sort_key)
        .single_value();
    Box::new(listings::sort_key.gt(coalesce(window_end, 0)))
}

pub(super) fn is_match(viewer: &Viewer, condition: &Condition) -> ListingPredicate {
    let is_candidate = listings::search_terms.matches(bind_tsquery(&condition.index_tsquery));
    Box::new(is_candidate.and(is_match_without_index(viewer, condition)))
}

pub(super) fn is_match_without_index(viewer: &Viewer, condition: &Condition) -> ListingPredicate {
    let is_match = ts_match_vq(listings::search_terms, bind_tsquery(&condition.tsquery));
    Box::new(is_listed_for_viewer(viewer).and(is_match))
}
