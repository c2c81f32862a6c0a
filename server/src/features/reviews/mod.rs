//! Reviews and owners' replies. Database triggers keep each listing's rating.

mod models;
mod read_handlers;
mod write_handlers;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(read_handlers::list_reviews)
        .service(read_handlers::get_review_summary)
        .service(read_handlers::list_own_reviews)
        .service(write_handlers::save_review)
        .service(write_handlers::delete_review)
        .service(write_handlers::save_reply)
        .service(write_handlers::delete_reply);
}
