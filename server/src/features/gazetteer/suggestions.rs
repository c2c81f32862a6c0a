//! The localized suggestions that `GET /geocode` returns.

use std::collections::HashSet;

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::geocoder::Candidate;
use super::store::Gazetteer;
use crate::infrastructure::language::Language;

const MAX_SUGGESTION_COUNT: usize = 8;

#[derive(Clone, Copy, Debug, Default, Deserialize, PartialEq, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum GeocodeMode {
    /// Neighborhoods, towns and cities, at the postal code's center when the query has one.
    #[default]
    Address,
    /// Towns and cities at their centers. A neighborhood is replaced by its city.
    City,
}

#[derive(Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct GeocodeSuggestion {
    pub locality_id: i32,
    /// `title` and `subtitle` on one line.
    pub label: String,
    /// The locality's name in the request's language.
    pub title: String,
    /// The city, region and country that contain it, in the request's language.
    pub subtitle: String,
    #[schema(required)]
    pub neighborhood: Option<String>,
    pub city: String,
    pub region: String,
    /// ISO 3166-1 alpha-2 code.
    pub country: String,
    #[schema(required)]
    pub metro: Option<String>,
    pub time_zone: String,
    pub lat: f64,
    pub lng: f64,
}

impl Gazetteer {
    /// Returns the localities that `query` most likely means, best first.
    pub fn suggest_localities(
        &self,
        query: &str,
        mode: GeocodeMode,
        language: Language,
    ) -> Vec<GeocodeSuggestion> {
        let mut seen_ids = HashSet::new();
        self.rank_candidates(query)
            .into_iter()
            .filter_map(|Candidate { locality, pin, .. }| match mode {
                GeocodeMode::Address => {
                    self.describe_locality(locality.id, language)
                        .map(|suggestion| GeocodeSuggestion {
                            lat: pin.lat,
                            lng: pin.lng,
                            ..suggestion
                        })
                }
                GeocodeMode::City => {
                    self.describe_locality(locality.city_id.unwrap_or(locality.id), language)
                }
            })
            .filter(|suggestion| seen_ids.insert(suggestion.locality_id))
            .take(MAX_SUGGESTION_COUNT)
            .collect()
    }

    /// Describes the locality `id` in `language`, at its center.
    pub fn describe_locality(&self, id: i32, language: Language) -> Option<GeocodeSuggestion> {
        let record = self.find_record(id)?;
        let locality = self.find_locality(id)?;
        let title = record.names.localize(language);
        let mut parent_names = vec![
            self.find_parent_city(&record)
                .map_or("", |city| city.names.localize(language)),
            self.get_area_names(record.region_code).localize(language),
            self.localize_country(record.country_code, language),
        ];
        parent_names.retain(|name| !name.is_empty());
        parent_names.dedup();
        let subtitle = parent_names.join(", ");
        Some(GeocodeSuggestion {
            locality_id: id,
            label: format!("{title}, {subtitle}"),
            title: title.to_owned(),
            subtitle,
            neighborhood: locality.neighborhood,
            city: locality.city,
            region: locality.region,
            country: locality.country,
            metro: locality.metro,
            time_zone: locality.time_zone,
            lat: locality.lat,
            lng: locality.lng,
        })
    }
}
