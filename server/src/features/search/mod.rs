//! Finding listings: browsing, text search, filter counts and map pins.

mod facets;
mod filters;
mod handlers;
mod id_map;
mod index;
mod index_replica;
mod matching;
mod pins;
mod positions;
mod queries;
mod ranking;
mod service;
mod spelling;
mod terms;
mod viewport;

pub use index_replica::IndexReplica;
use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(handlers::list_listings)
        .service(handlers::get_listing_facets)
        .service(handlers::list_listing_pins);
}
