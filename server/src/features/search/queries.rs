//! The queries that load listing cards. Each has one sensible plan whatever its bound values,
//! so all of them run on generic-plan connections.

use diesel::{
    prelude::*,
    sql_types::{BigInt, Nullable},
};
use diesel_async::RunQueryDsl;
use diesel_full_text_search::{TsVectorExtensions, strip};

use super::{
    conditions::Condition,
    filters::is_listed_for_viewer,
    sql::{CubeDistance, ListingPredicate, abs, bind_tsquery, to_earth_point, ts_match_vq},
};
use crate::{
    features::{access::Viewer, gazetteer::Locality, listings::ListingCard},
    infrastructure::{database::DatabaseConnection, schema::listings},
};

/// The GIN index finds every match before they are sorted, which is slow for a common condition.
/// One that may match more listings than this is tried on an ordered index first.
const MAX_RARE_MATCH_COUNT: i64 = 1_000;
/// The small window is a sample: without a match there, the large one would not fill a page.
const RATING_WINDOW_SIZES: [i64; 2] = [200, 1_500];
const DISTANCE_SAMPLE_SIZE: i64 = 300;

diesel::alias!(listings as window_listings: WindowListings);
define_sql_function!(fn coalesce(value: Nullable<BigInt>, fallback: BigInt) -> BigInt);

/// A card with its `sort_key`.
pub(super) type RatedCard = (ListingCard, i64);
/// A card with its straight-line distance in meters.
pub(super) type NearbyCard = (ListingCard, f64);

/// The listings that a search by distance must consider.
enum Candidates {
    /// Few enough to sort.
    Few(ListingPredicate),
    /// Enough that the distance index soon fills a page.
    Many(ListingPredicate),
}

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
        for window_size in RATING_WINDOW_SIZES {
            let predicate = is_match_without_index(viewer, condition)
                .and(is_in_rating_window(before_key, window_size));
            let cards = load_top_rated(connection, Box::new(predicate), before_key, limit).await?;
            if cards.len() as i64 == limit {
                return Ok(cards);
            }
            if cards.is_empty() {
                break;
            }
        }
    }
    // An expression has no index, which keeps the planner from reading the whole table in order.
    let unindexed_key = listings::sort_key + 0;
    listings::table
        .filter(is_match(viewer, condition))
        .filter(unindexed_key.lt(before_key))
        .order(unindexed_key.desc())
        .limit(limit)
        .select((ListingCard::as_select(), listings::sort_key))
        .load(connection)
        .await
}

/// Loads the listings nearest to `origin` that are further than `after_distance`.
pub(super) async fn load_nearest(
    connection: &mut DatabaseConnection,
    viewer: &Viewer,
    condition: Option<&Condition>,
    origin: &Locality,
    after_distance: f64,
    limit: i64,
) -> QueryResult<Vec<NearbyCard>> {
    let origin = to_earth_point(origin.lat, origin.lng, 0);
    let distance = CubeDistance::new(
        to_earth_point(listings::lat, listings::lng, listings::id),
        origin,
    );
    let select_cards = |predicate: ListingPredicate| {
        listings::table
            .filter(predicate.and(distance.gt(after_distance)))
            .limit(limit)
            .select((ListingCard::as_select(), distance))
    };
    let candidates = match condition {
        Some(condition) => find_candidates(connection, viewer, condition).await?,
        None => Candidates::Many(is_listed_for_viewer(viewer)),
    };
    match candidates {
        Candidates::Many(predicate) => {
            select_cards(predicate)
                .order(distance)
                .load(connection)
                .await
        }
        // As with `sort_key`, an expression keeps the planner off the distance index.
        Candidates::Few(predicate) => {
            select_cards(predicate)
                .order(abs(distance))
                .load(connection)
                .await
        }
    }
}

async fn find_candidates(
    connection: &mut DatabaseConnection,
    viewer: &Viewer,
    condition: &Condition,
) -> QueryResult<Candidates> {
    // The distance index holds hashes of whole lexemes, so it cannot look up a prefix.
    if condition.max_match_count <= MAX_RARE_MATCH_COUNT || condition.has_prefix() {
        return Ok(Candidates::Few(is_match(viewer, condition)));
    }
    // Common words may still be rare together.
    if condition.is_conjunction() {
        let ids: Vec<i32> = listings::table
            .filter(is_match(viewer, condition))
            .limit(DISTANCE_SAMPLE_SIZE)
            .select(listings::id)
            .load(connection)
            .await?;
        if (ids.len() as i64) < DISTANCE_SAMPLE_SIZE {
            return Ok(Candidates::Few(Box::new(listings::id.eq_any(ids))));
        }
    }
    let is_match = strip(listings::search_terms).matches(bind_tsquery(&condition.tsquery));
    Ok(Candidates::Many(Box::new(
        is_listed_for_viewer(viewer).and(is_match),
    )))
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
