//! Businesses in the directory: their fields, their life cycle, and who sees what.

mod card;
mod contact;
mod detail;
mod handlers;
mod hours;
mod input;
mod models;
mod queries;
mod rows;
mod service;
mod status;

pub use card::{ListingCard, Rating};
pub use detail::Listing;
pub use models::{Affiliation, Category, ListingStatus};
pub use queries::{
    find_visible_listing_owner, is_listing_visible, load_listing, load_listings, lock_own_listing,
};
pub use status::{approve_listing, hide_listing, reject_listing, restore_listing};
use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(handlers::get_listing)
        .service(handlers::create_listing)
        .service(handlers::update_listing)
        .service(handlers::delete_listing)
        .service(handlers::list_own_listings);
}
