//! A locality with the city, region and metro that contain it.

use super::distance::Coordinates;
use super::records::{CenterRecord, LocalityRecord, Names};
use super::store::Gazetteer;

/// A pin this close to the chosen locality's center was never moved, so it says nothing new.
const UNMOVED_PIN_RADIUS_KM: f64 = 0.1;
/// The gazetteer has centers, not boundaries: a neighborhood is taken to reach this far.
const NEIGHBORHOOD_RADIUS_KM: f64 = 2.0;

#[derive(Clone, Debug, PartialEq)]
pub struct Locality {
    pub id: i32,
    /// This locality's own name, when it is a neighborhood of `city`.
    pub neighborhood: Option<String>,
    pub city: String,
    /// Empty in a territory that has no regions.
    pub region: String,
    /// ISO 3166-1 alpha-2 code.
    pub country: String,
    pub metro: Option<String>,
    pub metro_id: Option<i32>,
    /// Equal to `id` unless this locality is a neighborhood.
    pub city_id: i32,
    pub time_zone: String,
    pub lat: f64,
    pub lng: f64,
}

impl Gazetteer {
    pub fn find_locality(&self, id: i32) -> Option<Locality> {
        let record = self.find_record(id)?;
        let parent_city = self.find_parent_city(&record);
        let city = parent_city.as_ref().unwrap_or(&record);
        Some(Locality {
            id,
            neighborhood: parent_city
                .is_some()
                .then(|| record.names.default.to_owned()),
            city: city.names.default.to_owned(),
            region: self.get_area_names(record.region_code).default.to_owned(),
            country: record.country_code.to_owned(),
            metro: self
                .find_metro(&record)
                .map(|metro| metro.names.default.to_owned()),
            metro_id: record.metro_id,
            city_id: city.id,
            time_zone: record.time_zone.to_owned(),
            lat: record.center.lat,
            lng: record.center.lng,
        })
    }

    /// Returns `(lat, lng)` with one lookup, where `find_locality` needs four.
    pub fn find_center(&self, id: i32) -> Option<(f64, f64)> {
        self.find_record(id)
            .map(|record| (record.center.lat, record.center.lng))
    }

    /// Refines the chosen locality to the neighborhood of the pin at `lat` and `lng`, if it has
    /// one. The result carries the locality's center, never the pin.
    pub fn resolve_location(&self, locality_id: i32, lat: f64, lng: f64) -> Option<Locality> {
        let chosen = self.find_record(locality_id)?;
        let neighborhood_id = self.find_neighborhood_id(&chosen, Coordinates { lat, lng });
        self.find_locality(neighborhood_id.unwrap_or(locality_id))
    }

    /// Lists every spelling, in all languages, of a locality and its city, metro, region and
    /// country.
    pub fn list_location_names(&self, locality_id: i32) -> Vec<&'static str> {
        let Some(record) = self.find_record(locality_id) else {
            return Vec::new();
        };
        let areas = [record.region_code, record.country_code].map(|code| self.get_area_names(code));
        [
            self.find_metro(&record),
            self.find_parent_city(&record),
            Some(record),
        ]
        .into_iter()
        .flatten()
        .map(|locality| locality.names)
        .chain(areas)
        .flat_map(Names::into_spellings)
        .collect()
    }

    pub(super) fn find_parent_city(&self, record: &LocalityRecord) -> Option<LocalityRecord> {
        self.find_record(record.city_id?)
    }

    fn find_metro(&self, record: &LocalityRecord) -> Option<LocalityRecord> {
        self.find_record(record.metro_id?)
    }

    fn find_neighborhood_id(&self, chosen: &LocalityRecord, pin: Coordinates) -> Option<i32> {
        // An owner who chose a neighborhood knows its boundary better than the nearest center does.
        let kept_radius_km = match chosen.city_id {
            Some(_) => NEIGHBORHOOD_RADIUS_KM,
            None => UNMOVED_PIN_RADIUS_KM,
        };
        if pin.calculate_distance_km(chosen.center) <= kept_radius_km {
            return None;
        }
        self.neighborhoods
            .find_all(&chosen.city_id.unwrap_or(chosen.id).to_string())
            .filter_map(CenterRecord::parse)
            .map(|record| (record.locality_id, pin.calculate_distance_km(record.center)))
            .filter(|(_, distance_km)| *distance_km <= NEIGHBORHOOD_RADIUS_KM)
            .min_by(|(_, left), (_, right)| left.total_cmp(right))
            .map(|(locality_id, _)| locality_id)
    }
}
