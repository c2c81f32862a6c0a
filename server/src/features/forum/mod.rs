//! Threads and comments. A database trigger keeps each thread's count and last activity.

mod comment_handlers;
mod models;
mod queries;
mod thread_handlers;

pub use queries::{
    require_visible_comment, require_visible_thread, set_comment_status, set_thread_status,
};
use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(thread_handlers::list_threads)
        .service(thread_handlers::get_thread)
        .service(thread_handlers::create_thread)
        .service(thread_handlers::delete_thread)
        .service(comment_handlers::list_comments)
        .service(comment_handlers::create_comment)
        .service(comment_handlers::delete_comment);
}
