//! The signed-in user's own profile and settings.

mod administration;
mod email;
mod handlers;
mod invite_code;
mod models;
mod service;

pub use administration::{find_user_by_email, set_user_role};
pub use email::{Email, check_email};
pub use invite_code::normalize_invite_code;
pub use models::{CurrentUser, check_display_name};
pub use service::load_current_user;
use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(handlers::get_current_user)
        .service(handlers::update_current_user)
        .service(handlers::regenerate_invite_code);
}
