//! Who makes a request, and which users they may see.

mod extractors;
mod models;
mod user_summary;
mod viewer;
mod viewer_loader;
mod visibility;

pub use extractors::{AnyStatusViewer, Moderator, authenticate_token};
pub use models::{ContentStatus, UserRole, UserStatus};
pub use user_summary::{UserSummary, load_user_summaries};
pub use viewer::{Viewer, load_viewer, record_activity};
pub use viewer_loader::ViewerLoader;
pub(crate) use visibility::select_blocked_user_ids;
pub use visibility::{is_user_visible, is_visible_to_viewer, load_blocked_user_ids};
