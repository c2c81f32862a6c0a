use chrono::{DateTime, Utc};
use diesel_derive_enum::DbEnum;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::features::{access::UserSummary, link_previews::LinkPreview};

/// A message that its sender deleted, or that moderation hid, is shown without content.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, DbEnum)]
#[serde(rename_all = "snake_case")]
#[ExistingTypePath = "crate::infrastructure::schema::sql_types::MessageState"]
pub enum MessageState {
    Sent,
    Deleted,
    Hidden,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Message {
    pub id: Uuid,
    pub conversation_id: Uuid,
    /// The position in the conversation, which never changes.
    pub sequence: i64,
    /// The conversation's revision at the last change to this message.
    pub revision: i64,
    /// Null for a deleted account.
    #[schema(required)]
    pub sender_id: Option<Uuid>,
    pub sender: UserSummary,
    pub text: String,
    pub mentions: Vec<Mention>,
    pub images: Vec<MessageImage>,
    #[schema(required)]
    pub reply_to_id: Option<Uuid>,
    /// Null if the viewer may not read the quoted message.
    #[schema(required)]
    pub reply_to: Option<MessageSummary>,
    #[schema(required)]
    pub forwarded_from_id: Option<Uuid>,
    #[schema(required)]
    pub link_preview: Option<LinkPreview>,
    pub state: MessageState,
    #[schema(required)]
    pub edited_at: Option<DateTime<Utc>>,
    pub created_at: DateTime<Utc>,
}

/// A message in a reply quote or in the conversation list.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MessageSummary {
    pub id: Uuid,
    pub sequence: i64,
    pub sender: UserSummary,
    /// The first 200 characters, where a mention counts as one.
    pub text: String,
    pub mentions: Vec<Mention>,
    pub image_count: usize,
    pub state: MessageState,
    pub created_at: DateTime<Utc>,
}

/// The range of `text` that holds "@" and the user's current name, in UTF-16 code units.
#[derive(Debug, Serialize, ToSchema)]
pub struct Mention {
    pub start: usize,
    pub end: usize,
    /// Null for a blocked user. For a blocked or deleted user, the range holds only "@".
    #[schema(required)]
    pub user: Option<UserSummary>,
}

/// Both paths require the bearer token.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MessageImage {
    pub id: Uuid,
    pub url: String,
    pub thumbnail_url: String,
    pub width: i32,
    pub height: i32,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct MessageQuery {
    /// A revision. Returns the messages sent or changed since, in revision order.
    pub after: Option<i64>,
    /// A sequence. Returns the messages that precede it, in sequence order.
    pub before: Option<i64>,
    /// Items per page: 50 by default, and clamped to 1..=100.
    pub limit: Option<u32>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MessagePage {
    pub items: Vec<Message>,
    /// The `after` or `before` of the next page.
    #[schema(required)]
    pub next_cursor: Option<String>,
    /// The device's `syncedRevision` once it has stored the latest page or an `after` page.
    pub through_revision: i64,
    /// Messages that were cached under a lower version must be discarded.
    pub history_version: i64,
    /// The last message that another participant has read.
    pub peer_read_sequence: i64,
}
