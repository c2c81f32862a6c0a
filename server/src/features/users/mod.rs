//! Users as other members see them: profiles, search and Active nearby.

mod active_nearby;
mod models;
mod profile;
mod search;

pub use models::UserCard;
pub(crate) use models::select_user_card;
pub use profile::require_visible_user;
use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(search::search_users)
        .service(active_nearby::list_active_nearby)
        .service(profile::get_user_profile);
}
