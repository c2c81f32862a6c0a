//! Members' reports, the snapshots that they keep, and hiding their targets.

mod evidence;
mod groups;
mod handlers;
mod hiding;
mod mentions;
mod models;
mod snapshots;
mod target;
mod target_content;

pub use groups::{ReportGroupRow, close_group, lock_group};
pub use hiding::set_target_hidden;
pub use mentions::insert_mentioned_names;
pub use models::{ContentSnapshot, ReportReason, ReportStatus};
pub use snapshots::purge_user_snapshots;
pub use target::{ReportTargetType, Target};
pub use target_content::load_target_contents;
use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(handlers::create_report);
}
