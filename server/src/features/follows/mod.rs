//! Following members, and the lists of who follows whom. Database triggers keep the counts.

mod handlers;
mod queries;

pub use queries::{delete_follow, lock_user_pair};
use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(handlers::list_followers)
        .service(handlers::list_following)
        .service(handlers::follow_user)
        .service(handlers::unfollow_user);
}
