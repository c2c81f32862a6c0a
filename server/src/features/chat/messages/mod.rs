//! Stored messages, and what each reader sees of them.

mod context;
mod handlers;
mod mentions;
mod models;
mod moderation;
mod purge;
mod queries;
mod rendering;
mod row;

pub use context::{MessageContext, Redactions};
pub use mentions::{StoredMention, extract_mentions, render_mentions};
pub use models::{Message, MessageState, MessageSummary};
pub use moderation::{
    find_visible_message, load_last_direct_messages, load_message_snapshots, set_message_hidden,
};
pub use purge::invalidate_cached_images;
pub use queries::{
    find_readable_message, is_sender_unblocked, load_message_rows, save_message_rows,
};
pub use row::{MessageDetails, MessageRow, StoredImage, get_message_time};
use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(handlers::list_messages)
        .service(handlers::get_message_image);
}
