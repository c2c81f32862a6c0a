//! The rows that a batch of writes needs, loaded with a fixed number of queries. Writes change
//! them in memory, so each sees the effects of the earlier ones, and one statement saves them.

use std::collections::{HashMap, HashSet};

use diesel::QueryResult;
use uuid::Uuid;

use super::request::{AcceptedWrite, Write, WriteRequest};
use crate::{
    features::chat::{
        delivery::MessageChange,
        membership::{Audiences, ConversationType, LockedConversation, Reader, lock_conversations},
        messages::{
            MessageContext, MessageRow, StoredMention, extract_mentions, load_message_rows,
            save_message_rows,
        },
    },
    infrastructure::{
        database::DatabaseConnection,
        error::{ApiError, ApiResult, ErrorCode},
    },
};

pub struct Batch {
    pub audiences: Audiences,
    pub context: MessageContext,
    conversations: HashMap<Uuid, LockedConversation>,
    changed_message_ids: HashSet<Uuid>,
}

#[derive(Default)]
struct ReferencedIds {
    conversation_ids: Vec<Uuid>,
    /// Edits and deletes name a message but not its conversation.
    target_message_ids: Vec<Uuid>,
    message_ids: Vec<Uuid>,
    user_ids: Vec<Uuid>,
}

impl Batch {
    /// Locks the conversations of `requests`. Call this in a transaction.
    pub async fn load(
        connection: &mut DatabaseConnection,
        requests: &[WriteRequest],
    ) -> QueryResult<Self> {
        let mut ids = collect_referenced_ids(requests);
        let targets = load_message_rows(connection, &ids.target_message_ids).await?;
        ids.conversation_ids
            .extend(targets.iter().map(|row| row.conversation_id));
        let conversations = lock_conversations(connection, &ids.conversation_ids).await?;

        let locked_ids: Vec<Uuid> = conversations.iter().map(|locked| locked.id).collect();
        let (audiences, rows) = tokio::try_join!(
            Audiences::load(connection, &locked_ids),
            load_message_rows(connection, &ids.message_ids),
        )?;
        for &conversation_id in &locked_ids {
            let readers = audiences.get_readers(conversation_id);
            ids.user_ids
                .extend(readers.iter().filter_map(|reader| reader.peer_id));
        }
        let context = MessageContext::load(connection, rows, ids.user_ids).await?;
        Ok(Self {
            audiences,
            context,
            conversations: locked_ids.into_iter().zip(conversations).collect(),
            changed_message_ids: HashSet::new(),
        })
    }

    /// Returns None unless the user is an active participant.
    pub fn find_author(&self, conversation_id: Uuid, user_id: Uuid) -> Option<Reader> {
        self.audiences
            .find_reader(conversation_id, user_id)
            .filter(|_| self.context.is_user_active(user_id))
    }

    /// Refuses a direct conversation whose other user is blocked, suspended or deleted.
    pub fn require_available(&self, author: &Reader) -> ApiResult<()> {
        let conversation = &self.conversations[&author.conversation_id];
        let is_peer_reachable = author.peer_id.is_some_and(|peer_id| {
            self.context.is_user_active(peer_id) && !self.context.has_block(author.user_id, peer_id)
        });
        if conversation.conversation_type == ConversationType::Direct && !is_peer_reachable {
            let detail = "the conversation accepts no messages";
            return Err(ApiError::new(ErrorCode::ConversationUnavailable, detail));
        }
        Ok(())
    }

    /// Converts `text` to its stored form. The author may mention unblocked participants, and an
    /// edit may keep the mention of a user who has left since.
    pub fn resolve_mentions(
        &self,
        author: &Reader,
        row: &MessageRow,
        text: &str,
        user_ids: &[Uuid],
    ) -> (String, Vec<StoredMention>) {
        let is_participant = |id| {
            self.audiences
                .find_reader(row.conversation_id, id)
                .is_some()
        };
        let was_mentioned = |id| row.list_mentioned_user_ids().any(|other_id| other_id == id);
        let candidates = user_ids
            .iter()
            .filter(|&&id| is_participant(id) || was_mentioned(id))
            .filter(|&&id| !self.context.has_block(author.user_id, id))
            .map(|&id| self.context.get_user_summary(Some(id)))
            .collect();
        extract_mentions(text, candidates)
    }

    /// Gives `row` the conversation's next revision, and a new message its sequence.
    pub fn record_change(
        &mut self,
        author: Reader,
        mut row: MessageRow,
        change: MessageChange,
    ) -> AcceptedWrite {
        let conversation = self
            .conversations
            .get_mut(&author.conversation_id)
            .expect("a batch loads the readers of locked conversations only");
        conversation.revision += 1;
        row.revision = conversation.revision;
        if let MessageChange::Created = change {
            conversation.last_sequence += 1;
            row.sequence = conversation.last_sequence;
        }
        self.changed_message_ids.insert(row.id);
        self.context.insert_row(row.clone());
        AcceptedWrite {
            author,
            row,
            change: Some(change),
        }
    }

    pub async fn save(&self, connection: &mut DatabaseConnection) -> QueryResult<()> {
        let ids = self.changed_message_ids.iter();
        let rows: Vec<&MessageRow> = ids.filter_map(|&id| self.context.get_row(id)).collect();
        save_message_rows(connection, &rows).await
    }
}

fn collect_referenced_ids(requests: &[WriteRequest]) -> ReferencedIds {
    let mut ids = ReferencedIds::default();
    for request in requests {
        ids.user_ids.push(request.socket.user_id);
        match &request.write {
            Write::Send(frame) => {
                ids.conversation_ids.push(frame.conversation_id);
                ids.message_ids.push(frame.id);
                ids.message_ids.extend(frame.reply_to_id);
                ids.user_ids.extend(&frame.mentions);
            }
            Write::Edit(frame) => {
                ids.target_message_ids.push(frame.id);
                ids.user_ids.extend(&frame.mentions);
            }
            Write::Delete(frame) => ids.target_message_ids.push(frame.id),
        }
    }
    ids.message_ids.extend(&ids.target_message_ids);
    ids
}
