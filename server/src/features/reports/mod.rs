//! Members' reports, the evidence that they keep, and hiding their targets.

mod target;

pub use target::{ReportTargetType, Target};
use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(_config: &mut ServiceConfig) {}
