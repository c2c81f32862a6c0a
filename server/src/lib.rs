//! The Kote Nou server: directory, community, chat and moderation.

pub mod features;
pub mod infrastructure;
pub mod openapi;
mod server;

use std::time::Duration;

use features::*;
use infrastructure::{job_worker::JobWorker, rate_limit::DeleteExpiredCounters};
pub use server::{RunningServer, start_server};
use utoipa_actix_web::service_config::ServiceConfig;

rust_i18n::i18n!("locales");

/// Routes match in this order, so `/listings/pins` precedes `/listings/{id}`.
fn configure_routes(config: &mut ServiceConfig) {
    config
        .configure(search::configure_routes)
        .configure(listings::configure_routes)
        .configure(uploads::configure_routes)
        .configure(chat::configure_routes)
        .configure(reviews::configure_routes)
        .configure(favorites::configure_routes)
        .configure(gazetteer::configure_routes)
        .configure(forum::configure_routes)
        .configure(users::configure_routes)
        .configure(follows::configure_routes)
        .configure(blocks::configure_routes)
        .configure(auth::configure_routes)
        .configure(account::configure_routes)
        .configure(account_deletion::configure_routes)
        .configure(apple::configure_routes)
        .configure(legal::configure_routes)
        .configure(devices::configure_routes)
        .configure(link_previews::configure_routes)
        .configure(verification::configure_routes)
        .configure(reports::configure_routes)
        .configure(moderation::configure_routes)
        .configure(health::configure_routes);
}

fn create_job_worker() -> JobWorker {
    let mut worker = JobWorker::default();
    worker.register_job::<uploads::DeleteUnusedUpload>();
    worker.register_job::<mail::SendMail>();
    worker.register_job::<apple::ExchangeAppleCode>();
    worker.register_job::<apple::RevokeAppleToken>();
    worker.register_recurring_job::<account_deletion::PurgeDeletedUsers>(Duration::from_mins(10));
    worker.register_recurring_job::<auth::DeleteExpiredSessions>(Duration::from_hours(1));
    worker.register_recurring_job::<mail::DeleteExpiredCodes>(Duration::from_hours(1));
    worker.register_recurring_job::<chat::DeleteEmptyConversations>(Duration::from_hours(24));
    worker.register_recurring_job::<DeleteExpiredCounters>(Duration::from_hours(1));
    worker.register_recurring_job::<search_index::ReindexListings>(Duration::from_mins(10));
    worker
}
