//! What reports and moderation need from chat.

use chrono::{DateTime, Utc};
use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use uuid::Uuid;

use super::{
    MessageRow, MessageState, StoredMention, find_readable_message, load_message_rows,
    queries::find_conversation_id, save_message_rows,
};
use crate::{
    features::{
        access::Viewer,
        chat::membership::{find_direct_conversation_id, lock_conversations},
    },
    infrastructure::{
        database::DatabaseConnection, error::ApiResult, event_bus::Event, schema::messages,
    },
};

/// A message's content at one moment.
pub struct MessageSnapshot {
    pub id: Uuid,
    /// None once the account is purged.
    pub sender_id: Option<Uuid>,
    /// Holds the "@" of each mention, but not the name.
    pub text: String,
    pub mentions: Vec<StoredMention>,
    /// The message's images, then the image of its link preview.
    pub image_ids: Vec<Uuid>,
    pub created_at: DateTime<Utc>,
}

/// Fails with `not_found` unless the viewer can read the message's content.
pub async fn find_visible_message(
    connection: &mut DatabaseConnection,
    viewer: &Viewer,
    message_id: Uuid,
) -> ApiResult<MessageSnapshot> {
    let row = find_readable_message(connection, viewer.user_id, message_id).await?;
    Ok(row.into())
}

/// The last messages of `sender_id` to `viewer_id`, oldest first, whatever blocks exist. Returns
/// None if the two have no direct conversation.
pub async fn load_last_direct_messages(
    connection: &mut DatabaseConnection,
    viewer_id: Uuid,
    sender_id: Uuid,
    limit: i64,
) -> ApiResult<Option<Vec<MessageSnapshot>>> {
    let Some(conversation_id) =
        find_direct_conversation_id(connection, viewer_id, sender_id).await?
    else {
        return Ok(None);
    };
    let rows: Vec<MessageRow> = messages::table
        .filter(messages::conversation_id.eq(conversation_id))
        .filter(messages::sender_id.eq(sender_id))
        .filter(messages::state.ne(MessageState::Deleted))
        .order(messages::sequence.desc())
        .limit(limit)
        .load(connection)
        .await?;
    Ok(Some(rows.into_iter().rev().map(Into::into).collect()))
}

/// For moderators: applies no visibility rule, and omits only deleted messages.
pub async fn load_message_snapshots(
    connection: &mut DatabaseConnection,
    message_ids: &[Uuid],
) -> ApiResult<Vec<MessageSnapshot>> {
    let mut rows = load_message_rows(connection, message_ids).await?;
    rows.retain(|row| row.state != MessageState::Deleted);
    Ok(rows.into_iter().map(Into::into).collect())
}

/// Hides or restores a message. Call this in a transaction, and publish the event after the
/// commit. Returns None if the message is deleted or already has that state.
pub async fn set_message_hidden(
    connection: &mut DatabaseConnection,
    message_id: Uuid,
    is_hidden: bool,
) -> ApiResult<Option<Event>> {
    let conversation_id = find_conversation_id(connection, message_id)
        .await
        .optional()?;
    let Some(conversation) = lock_conversations(connection, conversation_id.as_slice())
        .await?
        .pop()
    else {
        return Ok(None);
    };
    let mut row: MessageRow = messages::table
        .find(message_id)
        .get_result(connection)
        .await?;
    row.state = match (row.state, is_hidden) {
        (MessageState::Sent, true) => MessageState::Hidden,
        (MessageState::Hidden, false) => MessageState::Sent,
        _ => return Ok(None),
    };
    row.revision = conversation.revision + 1;
    save_message_rows(connection, &[&row]).await?;
    Ok(Some(Event::MessageChanged(message_id)))
}

impl From<MessageRow> for MessageSnapshot {
    fn from(row: MessageRow) -> Self {
        Self {
            id: row.id,
            sender_id: row.sender_id,
            image_ids: row.details.list_upload_ids(),
            text: row.text,
            mentions: row.details.mentions,
            created_at: row.created_at,
        }
    }
}
