use actix_web::{
    get,
    web::{Json, Query},
};
use garde::Validate;
use serde::Deserialize;
use utoipa::IntoParams;

use super::{GeocodeMode, GeocodeSuggestion, get_gazetteer};
use crate::{
    features::access::Viewer,
    infrastructure::{
        error::ApiResult,
        language::Language,
        pagination::Page,
        text::Text,
        validation::{check_length, validate_fields},
    },
};

#[derive(Debug, Deserialize, IntoParams, Validate)]
#[into_params(parameter_in = Query)]
#[garde(context(Language))]
pub struct GeocodeQuery {
    /// An address or the start of a locality's name, of up to 300 characters.
    #[garde(custom(check_length(0, 300)))]
    #[param(value_type = String)]
    q: Text,
    #[garde(skip)]
    #[param(inline)]
    mode: Option<GeocodeMode>,
}

/// Up to 8 localities that an address could mean, best first.
#[utoipa::path(params(GeocodeQuery), responses((status = 200, body = Page<GeocodeSuggestion>)))]
#[get("/geocode")]
pub async fn geocode_address(
    _viewer: Viewer,
    language: Language,
    query: Query<GeocodeQuery>,
) -> ApiResult<Json<Page<GeocodeSuggestion>>> {
    validate_fields(&*query, language)?;
    let items =
        get_gazetteer().suggest_localities(&query.q, query.mode.unwrap_or_default(), language);
    Ok(Json(Page {
        items,
        next_cursor: None,
    }))
}
