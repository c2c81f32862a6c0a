//! Previews of web pages, fetched by the server so that no reader's device contacts the site.

mod addresses;
mod fetcher;
mod handlers;
mod metadata;
mod models;
mod service;
mod token;

pub use addresses::is_public_address;
pub use fetcher::PageFetcher;
pub use models::{LinkPreview, StoredLinkPreview};
pub use service::create_link_preview;
pub use token::verify_preview_token;
use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(handlers::request_link_preview);
}
