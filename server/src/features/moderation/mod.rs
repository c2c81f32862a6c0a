//! The moderator queue, the decisions on it, and their log. Blocks filter nothing here.

mod action_log;
mod counts;
mod hidden_items;
mod own_content;
mod pending_listings;
mod report_decisions;
mod report_handlers;
mod report_queue;
mod suspensions;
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
        .service(report_queue::list_report_groups)
        .service(report_queue::get_snapshot_image)
        .service(report_handlers::dismiss_report_groups)
        .service(report_handlers::dismiss_report_group)
        .service(report_handlers::hide_reported_target)
        .service(report_handlers::suspend_reported_author)
        .service(report_handlers::restore_hidden_target)
        .service(hidden_items::list_hidden_items)
        .service(suspensions::list_suspended_users)
        .service(suspensions::suspend_user)
        .service(suspensions::unsuspend_user)
        .service(action_log::list_moderation_actions);
}
