use actix_web::{
    get,
    web::{Json, Query},
};
use garde::Validate;
use serde::Deserialize;
use serde_with::serde_as;
use utoipa::{IntoParams, ToSchema};

use super::{
    facets::{ListingFacets, build_facets, load_facet_rows},
    filters::{CommaSeparated, ListingFilters},
    pins::{ListingPins, PinSearch},
    plan::plan_search,
    service::{
        ListingPage, browse_listings, search_by_distance, search_by_relevance, search_within_ids,
    },
    viewport::{Bounds, Cell},
};
use crate::{
    features::access::Viewer,
    infrastructure::{
        error::ApiResult,
        language::Language,
        pagination::PageQuery,
        state::State,
        text::Text,
        validation::{check_item_count, check_length, validate_fields},
    },
};

const MAX_SEARCH_TEXT_LENGTH: usize = 200;

#[derive(Clone, Copy, Debug, Default, Deserialize, PartialEq, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ListingSort {
    #[default]
    Relevance,
    Distance,
}

#[serde_as]
#[derive(Debug, Default, Deserialize, IntoParams, Validate)]
#[serde(default)]
#[into_params(parameter_in = Query)]
#[garde(context(Language))]
pub struct ListingsQuery {
    /// Search text of up to 200 characters.
    #[param(value_type = String)]
    #[garde(custom(check_length(0, MAX_SEARCH_TEXT_LENGTH)))]
    q: Text,
    /// Up to 100 listing ids, separated by commas. They come back on one page, in id order.
    #[serde_as(as = "Option<CommaSeparated<i32>>")]
    #[param(value_type = String, example = "3,14")]
    #[garde(inner(custom(check_item_count(100))))]
    ids: Option<Vec<i32>>,
    /// `relevance` puts name matches first, then the best rated. `distance` is measured from the
    /// viewer's home city.
    #[param(inline)]
    #[garde(skip)]
    sort: ListingSort,
}

#[serde_as]
#[derive(Debug, Default, Deserialize, IntoParams, Validate)]
#[serde(default)]
#[into_params(parameter_in = Query)]
#[garde(context(Language))]
pub struct PinsQuery {
    /// Search text of up to 200 characters.
    #[param(value_type = String)]
    #[garde(custom(check_length(0, MAX_SEARCH_TEXT_LENGTH)))]
    q: Text,
    /// Up to 12 cells `floor(lat):floor(lng)`, separated by commas. Their pins are never clustered.
    #[serde_as(as = "CommaSeparated<Cell>")]
    #[param(value_type = String, example = "40:-74,40:-75")]
    #[garde(custom(check_item_count(12)))]
    cells: Vec<Cell>,
    /// The viewport `west,south,east,north`, used without `cells`. The default is the whole world.
    #[param(value_type = String, example = "-74.1,40.5,-73.7,40.9")]
    #[garde(skip)]
    bounds: Bounds,
}

/// Browses or searches the active listings.
#[utoipa::path(
    params(ListingsQuery, ListingFilters, PageQuery),
    responses((status = 200, body = ListingPage))
)]
#[get("/listings")]
pub async fn list_listings(
    state: State,
    viewer: Viewer,
    language: Language,
    query: Query<ListingsQuery>,
    filters: Query<ListingFilters>,
    page: Query<PageQuery>,
) -> ApiResult<Json<ListingPage>> {
    validate_fields(&*query, language)?;
    validate_fields(&*filters, language)?;
    let connection = &mut state.database.get_generic_plan_connection().await?;
    if query.q.is_empty() && query.ids.is_none() && query.sort == ListingSort::Relevance {
        let cards = browse_listings(connection, &viewer, &filters, &page).await?;
        return Ok(Json(ListingPage::new(cards, None)));
    }

    let plan = plan_search(connection, &query.q, &filters).await?;
    let cards = match (&query.ids, query.sort) {
        (Some(ids), _) => search_within_ids(connection, &viewer, &plan, ids).await?,
        (None, ListingSort::Relevance) => {
            search_by_relevance(connection, &viewer, &plan, &page).await?
        }
        (None, ListingSort::Distance) => {
            search_by_distance(connection, &viewer, &plan, &page).await?
        }
    };
    Ok(Json(ListingPage::new(cards, plan.corrected_query)))
}

/// The categories, countries, regions and cities that have active listings, with their counts.
#[utoipa::path(params(ListingFilters), responses((status = 200, body = ListingFacets)))]
#[get("/listings/facets")]
pub async fn get_listing_facets(
    state: State,
    viewer: Viewer,
    language: Language,
    filters: Query<ListingFilters>,
) -> ApiResult<Json<ListingFacets>> {
    validate_fields(&*filters, language)?;
    let connection = &mut state.database.get_connection().await?;
    let rows = load_facet_rows(connection, &viewer).await?;
    Ok(Json(build_facets(&rows, &filters, language)))
}

/// The positions of active listings. A hidden address gives its locality's center.
#[utoipa::path(params(PinsQuery, ListingFilters), responses((status = 200, body = ListingPins)))]
#[get("/listings/pins")]
pub async fn list_listing_pins(
    state: State,
    viewer: Viewer,
    language: Language,
    query: Query<PinsQuery>,
    filters: Query<ListingFilters>,
) -> ApiResult<Json<ListingPins>> {
    validate_fields(&*query, language)?;
    validate_fields(&*filters, language)?;
    let connection = &mut state.database.get_connection().await?;
    let condition = if query.q.is_empty() {
        None
    } else {
        plan_search(connection, &query.q, &filters)
            .await?
            .build_condition()
    };
    let search = PinSearch {
        viewer: &viewer,
        filters: &filters,
        condition,
    };
    let pins = search
        .load_in_area(connection, &query.cells, query.bounds)
        .await?;
    Ok(Json(pins))
}
