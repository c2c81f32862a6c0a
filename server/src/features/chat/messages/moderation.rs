//! What reports and moderation need from chat.

use chrono::{DateTime, Utc};
use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use uuid::Uuid;

use super::{
    MessageContext, MessageRow, MessageState, find_readable_message, load_message_rows,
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
    pub conversation_id: Uuid,
    /// None once the account is purged.
    pub sender_id: Option<Uuid>,
    /// With the names of mentioned users.
    pub text: String,
    /// The message's images, then the image of its link preview.
    pub image_ids: Vec<Uuid>,
    pub edited_at: Option<DateTime<Utc>>,
    pub created_at: DateTime<Utc>,
}

/// Fails with `not_found` unless the viewer can read the message's content.
pub async fn find_visible_message(
    connection: &mut DatabaseConnection,
    viewer: &Viewer,
    message_id: Uuid,
) -> ApiResult<MessageSnapshot> {
    let row = find_readable_message(connection, viewer.user_id, message_id).await?;
    let context = MessageContext::load(connection, vec![row.clone()], Vec::new()).await?;
    Ok(create_snapshot(&context, &row))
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
    let mut rows: Vec<MessageRow> = messages::table
        .filter(messages::conversation_id.eq(conversation_id))
        .filter(messages::sender_id.eq(sender_id))
        .filter(messages::state.ne(MessageState::Deleted))
        .order(messages::sequence.desc())
        .limit(limit)
        .load(connection)
        .await?;
    rows.reverse();
    Ok(Some(create_snapshots(connection, &rows).await?))
}

/// For moderators: applies no visibility rule, and omits only deleted messages.
pub async fn load_message_snapshots(
    connection: &mut DatabaseConnection,
    message_ids: &[Uuid],
) -> ApiResult<Vec<MessageSnapshot>> {
    let mut rows = load_message_rows(connection, message_ids).await?;
    rows.retain(|row| row.state != MessageState::Deleted);
    Ok(create_snapshots(connection, &rows).await?)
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

async fn create_snapshots(
    connection: &mut DatabaseConnection,
    rows: &[MessageRow],
) -> QueryResult<Vec<MessageSnapshot>> {
    let context = MessageContext::load(connection, rows.to_vec(), Vec::new()).await?;
    Ok(rows
        .iter()
        .map(|row| create_snapshot(&context, row))
        .collect())
}

fn create_snapshot(context: &MessageContext, row: &MessageRow) -> MessageSnapshot {
    let (text, _) = context.render_text(row, usize::MAX, &[]);
    MessageSnapshot {
        id: row.id,
        conversation_id: row.conversation_id,
        sender_id: row.sender_id,
        text,
        image_ids: row.details.list_upload_ids(),
        edited_at: row.edited_at,
        created_at: row.created_at,
    }
}
