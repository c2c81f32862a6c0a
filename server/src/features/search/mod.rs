//! Finding listings: browsing, text search, filter counts and map pins.

mod conditions;
mod distance;
mod facets;
mod filters;
mod handlers;
mod pins;
mod plan;
mod queries;
mod service;
mod spelling;
mod sql;
mod terms;
mod viewport;
mod vocabulary;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(handlers::list_listings)
        .service(handlers::get_listing_facets)
        .service(handlers::list_listing_pins);
}
