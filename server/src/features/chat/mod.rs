//! Direct and group conversations. `docs/chat-protocol.md` describes the protocol and the design.

mod conversations;
mod delivery;
mod dispatcher;
mod frames;
mod membership;
mod messages;
mod presence;
mod registry;
mod socket;
mod unread;
mod writes;

pub use conversations::DeleteEmptyConversations;
pub use frames::{ClientFrame, ServerFrame};
pub use messages::{
    StoredMention, find_visible_message, invalidate_cached_images, load_last_direct_messages,
    load_message_snapshots, render_mentions, set_message_hidden,
};
pub use socket::ChatServer;
use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .configure(messages::configure_routes)
        .configure(conversations::configure_routes)
        .service(socket::open_socket);
}
