//! The worldwide gazetteer that ships inside the binary, and the geocoder built on it.

mod address;
mod distance;
mod geocoder;
mod handlers;
mod locality;
mod matching;
mod records;
mod store;
mod suggestions;
mod table;

pub use distance::calculate_distance_km;
pub use locality::Locality;
pub use store::{Gazetteer, get_gazetteer};
pub use suggestions::{GeocodeMode, GeocodeSuggestion};
use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(handlers::geocode_address);
}
