use actix_web::{
    get,
    web::{Data, Json, Query},
};
use garde::Validate;
use serde::Deserialize;
use serde_with::serde_as;
use utoipa::{IntoParams, ToSchema};

use super::{
    IndexReplica,
    facets::{ListingFacets, build_facets},
    filters::{CommaSeparated, ListingFilters},
    matching::match_text,
    pins::{ListingPins, find_pins_in_bounds, find_pins_in_cells},
    service::{ListingPage, ListingSearch, ResultOrder, load_home_position},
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
    replica: Data<IndexReplica>,
    viewer: Viewer,
    language: Language,
    query: Query<ListingsQuery>,
    filters: Query<ListingFilters>,
    page: Query<PageQuery>,
) -> ApiResult<Json<ListingPage>> {
    validate_fields(&*query, language)?;
    validate_fields(&*filters, language)?;
    let connection = &mut state.database.get_generic_plan_connection().await?;
    let order = match (&query.ids, query.sort) {
        (Some(ids), _) => ResultOrder::Ids(ids),
        (None, ListingSort::Relevance) => ResultOrder::Relevance,
        (None, ListingSort::Distance) => {
            ResultOrder::DistanceFrom(load_home_position(connection, &viewer).await?)
        }
    };
    let search = ListingSearch {
        viewer: &viewer,
        filters: &filters,
        text: &query.q,
        order,
        page: &page,
    };
    Ok(Json(search.load_page(connection, &replica).await?))
}

/// The categories, countries, regions and cities that have active listings, with their counts.
#[utoipa::path(params(ListingFilters), responses((status = 200, body = ListingFacets)))]
#[get("/listings/facets")]
pub async fn get_listing_facets(
    state: State,
    replica: Data<IndexReplica>,
    viewer: Viewer,
    language: Language,
    filters: Query<ListingFilters>,
) -> ApiResult<Json<ListingFacets>> {
    validate_fields(&*filters, language)?;
    let connection = &mut state.database.get_generic_plan_connection().await?;
    let facets = replica.read_index(connection, |index| {
        build_facets(index, &viewer, &filters, language)
    });
    Ok(Json(facets.await?))
}

/// The positions of active listings. A hidden address gives its locality's center.
#[utoipa::path(params(PinsQuery, ListingFilters), responses((status = 200, body = ListingPins)))]
#[get("/listings/pins")]
pub async fn list_listing_pins(
    state: State,
    replica: Data<IndexReplica>,
    viewer: Viewer,
    language: Language,
    query: Query<PinsQuery>,
    filters: Query<ListingFilters>,
) -> ApiResult<Json<ListingPins>> {
    validate_fields(&*query, language)?;
    validate_fields(&*filters, language)?;
    let connection = &mut state.database.get_generic_plan_connection().await?;
    let pins = replica.read_index(connection, |index| {
        let ids = match_text(index, index.match_filters(&viewer, &filters), &query.q).ids;
        if query.cells.is_empty() {
            find_pins_in_bounds(index, &ids, query.bounds)
        } else {
            find_pins_in_cells(index, &ids, &query.cells)
        }
    });
    Ok(Json(pins.await?))
}
