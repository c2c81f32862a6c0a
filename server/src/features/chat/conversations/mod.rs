//! Listing, starting and administering conversations.

mod cleanup;
mod direct;
mod group_handlers;
mod groups;
mod handlers;
mod invites;
mod list;
mod models;
mod queries;

pub use cleanup::DeleteEmptyConversations;
use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(list::list_conversations)
        .service(direct::start_direct_conversation)
        .service(group_handlers::create_group)
        .service(handlers::get_conversation)
        .service(handlers::update_conversation)
        .service(handlers::list_participants)
        .service(group_handlers::invite_participants)
        .service(group_handlers::remove_participant);
}
