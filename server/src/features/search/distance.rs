//! Loads listing cards in order of distance, on a generic-plan connection.

use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use diesel_full_text_search::{TsVectorExtensions, strip};

use super::{
    conditions::Condition,
    filters::is_listed_for_viewer,
    queries::{MAX_RARE_MATCH_COUNT, is_common_in_sample, is_match},
    sql::{CubeDistance, ListingPredicate, abs, bind_tsquery, to_earth_point},
};
use crate::{
    features::{access::Viewer, gazetteer::Locality, listings::ListingCard},
    infrastructure::{database::DatabaseConnection, schema::listings},
};

/// A card with its straight-line distance in meters.
pub(super) type NearbyCard = (ListingCard, f64);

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
    let mut predicate = is_listed_for_viewer(viewer);
    if let Some(condition) = condition {
        if !suits_distance_index(connection, viewer, condition).await? {
            // An expression has no index, which keeps the planner off the distance index.
            let query = select_cards(is_match(viewer, condition)).order(abs(distance));
            return query.load(connection).await;
        }
        let has_terms = strip(listings::search_terms).matches(bind_tsquery(&condition.tsquery));
        predicate = Box::new(predicate.and(has_terms));
    }
    select_cards(predicate)
        .order(distance)
        .load(connection)
        .await
}

/// Whether the matches are so many that a nearest-first scan soon fills a page.
async fn suits_distance_index(
    connection: &mut DatabaseConnection,
    viewer: &Viewer,
    condition: &Condition,
) -> QueryResult<bool> {
    // The index holds hashes of whole lexemes, so it cannot look up a prefix.
    if condition.max_match_count <= MAX_RARE_MATCH_COUNT || condition.has_prefix() {
        return Ok(false);
    }
    // Common words may still be rare together.
    Ok(!condition.is_conjunction() || is_common_in_sample(connection, viewer, condition).await?)
}
