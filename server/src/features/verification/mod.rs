//! An owner's proof of ownership, and the decision on it.

mod handlers;
mod models;
mod service;

pub use models::{VerificationRequest, VerificationStatus};
pub use service::decide_verification;
use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(handlers::create_verification_request)
        .service(handlers::list_verification_requests);
}
