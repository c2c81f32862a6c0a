//! Sends committed message changes to this instance's sockets.

use std::collections::HashMap;

use bytestring::ByteString;
use uuid::Uuid;

use super::{
    frames::ServerFrame,
    membership::Audiences,
    messages::{Message, MessageContext, MessageRow, MessageState, Redactions, load_message_rows},
    registry::{Outbound, SocketRegistry},
};
use crate::infrastructure::{error::ApiResult, state::AppState};

#[derive(Clone, Copy)]
pub enum MessageChange {
    Created,
    Updated,
}

/// Serializes the frame once for all the readers who may see the same parts of the message.
pub fn deliver_message(
    registry: &SocketRegistry,
    audiences: &Audiences,
    context: &MessageContext,
    row: &MessageRow,
    change: MessageChange,
) {
    let mut frames: HashMap<Redactions, ByteString> = HashMap::new();
    for reader in audiences.get_readers(row.conversation_id) {
        let is_silenced = reader.hidden && row.sender_id != Some(reader.user_id);
        if is_silenced || !context.can_read(reader, row) {
            continue;
        }
        registry.visit_user_sockets(reader.user_id, |socket| {
            let json = frames
                .entry(context.find_redactions(reader, row))
                .or_insert_with_key(|redactions| {
                    create_frame(context.render_message(row, redactions), change)
                        .to_json()
                        .into()
                });
            socket.enqueue(Outbound::Text(json.clone()));
        });
    }
}

/// Delivers the current state of messages that another instance or a moderator changed.
pub async fn deliver_stored_messages(
    state: &AppState,
    registry: &SocketRegistry,
    changes: &[(Uuid, MessageChange)],
) -> ApiResult<()> {
    if changes.is_empty() {
        return Ok(());
    }
    let connection = state.database.get_connection().await?;
    let message_ids: Vec<Uuid> = changes.iter().map(|(id, _)| *id).collect();
    let rows = load_message_rows(&connection, &message_ids).await?;
    let conversation_ids: Vec<Uuid> = rows.iter().map(|row| row.conversation_id).collect();
    let (audiences, context) = tokio::try_join!(
        Audiences::load(&connection, &conversation_ids),
        MessageContext::load(&connection, rows, Vec::new()),
    )?;
    for &(message_id, change) in changes {
        if let Some(row) = context.get_row(message_id) {
            deliver_message(registry, &audiences, &context, row, change);
        }
    }
    Ok(())
}

fn create_frame(message: Message, change: MessageChange) -> ServerFrame {
    match (change, message.state) {
        (MessageChange::Created, _) => ServerFrame::MessageNew { message },
        (MessageChange::Updated, MessageState::Deleted) => ServerFrame::MessageDeleted { message },
        (MessageChange::Updated, _) => ServerFrame::MessageUpdated { message },
    }
}
