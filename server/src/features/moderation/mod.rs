//! The moderator queue, the decisions on it, and their log. Blocks filter nothing here.

mod action_log;
mod counts;
mod pending_listings;
mod verification_queue;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(counts::get_queue_counts)
        .service(pending_listings::list_pending_listings)
        .service(pending_listings::preview_listing)
        .service(pending_listings::approve_pending_listing)
        .service(pending_listings::reject_pending_listing)
        .service(verification_queue::list_pending_verifications)
        .service(verification_queue::approve_verification)
        .service(verification_queue::reject_verification)
        .service(action_log::list_moderation_actions);
}
