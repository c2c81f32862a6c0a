use std::collections::HashMap;

use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use uuid::Uuid;

use super::{MessageRow, load_message_rows};
use crate::{
    features::{
        access::{UserStatus, UserSummary, select_blocked_user_ids},
        chat::membership::Reader,
    },
    infrastructure::{
        database::DatabaseConnection,
        schema::{blocks, users},
    },
};

/// Messages, with the messages that they quote and the users that they name. It can render them
/// for any reader: a block works in both directions, so the readers' own lists are not needed.
pub struct MessageContext {
    rows: HashMap<Uuid, MessageRow>,
    users: HashMap<Uuid, ReferencedUser>,
}

#[derive(Queryable)]
struct ReferencedUser {
    summary: UserSummary,
    status: UserStatus,
    blocked_user_ids: Vec<Uuid>,
}

/// The parts of a message that one reader may not see.
#[derive(PartialEq, Eq, Hash)]
pub struct Redactions {
    pub hides_quote: bool,
    pub hidden_user_ids: Vec<Uuid>,
}

impl MessageContext {
    /// Also loads the users of `user_ids`.
    pub async fn load(
        connection: &DatabaseConnection,
        mut rows: Vec<MessageRow>,
        mut user_ids: Vec<Uuid>,
    ) -> QueryResult<Self> {
        let quoted_ids: Vec<Uuid> = rows.iter().filter_map(|row| row.reply_to_id).collect();
        rows.extend(load_message_rows(connection, &quoted_ids).await?);
        for row in &rows {
            user_ids.extend(row.list_mentioned_user_ids().chain(row.sender_id));
        }
        let mut context = Self {
            rows: rows.into_iter().map(|row| (row.id, row)).collect(),
            users: HashMap::new(),
        };
        context.load_users(connection, user_ids).await?;
        Ok(context)
    }

    pub async fn load_users(
        &mut self,
        mut connection: &DatabaseConnection,
        user_ids: Vec<Uuid>,
    ) -> QueryResult<()> {
        if user_ids.is_empty() {
            return Ok(());
        }
        let users: Vec<(Uuid, ReferencedUser)> = users::table
            .filter(users::id.eq_any(user_ids))
            .select((
                users::id,
                (
                    UserSummary::as_select(),
                    users::status,
                    select_blocked_user_ids!(),
                ),
            ))
            .load(&mut connection)
            .await?;
        self.users.extend(users);
        Ok(())
    }

    pub fn get_row(&self, message_id: Uuid) -> Option<&MessageRow> {
        self.rows.get(&message_id)
    }

    pub fn insert_row(&mut self, row: MessageRow) {
        self.rows.insert(row.id, row);
    }

    /// A purged user has the summary of a deleted one.
    pub fn get_user_summary(&self, user_id: Option<Uuid>) -> UserSummary {
        let user = user_id.and_then(|id| self.users.get(&id));
        user.map_or_else(UserSummary::new_deleted, |user| user.summary.clone())
    }

    pub fn is_user_active(&self, user_id: Uuid) -> bool {
        let user = self.users.get(&user_id);
        user.is_some_and(|user| user.status == UserStatus::Active)
    }

    /// `loaded_user_id` must be one of the context's users.
    pub fn has_block(&self, loaded_user_id: Uuid, other_user_id: Uuid) -> bool {
        let user = self.users.get(&loaded_user_id);
        user.is_some_and(|user| user.blocked_user_ids.contains(&other_user_id))
    }

    /// The rule of `select_readable_messages`, for a row that is already loaded.
    pub fn can_read(&self, reader: &Reader, row: &MessageRow) -> bool {
        row.conversation_id == reader.conversation_id
            && row.sequence > reader.join_sequence
            && !row
                .sender_id
                .is_some_and(|id| self.has_block(id, reader.user_id))
    }

    pub fn find_readable_quote(&self, reader: &Reader, row: &MessageRow) -> Option<&MessageRow> {
        self.get_row(row.reply_to_id?)
            .filter(|quote| self.can_read(reader, quote))
    }

    pub fn find_redactions(&self, reader: &Reader, row: &MessageRow) -> Redactions {
        let quote = self.find_readable_quote(reader, row);
        let hidden_user_ids = quote
            .into_iter()
            .chain([row])
            .flat_map(MessageRow::list_mentioned_user_ids)
            .filter(|&user_id| self.has_block(user_id, reader.user_id))
            .collect();
        Redactions {
            hides_quote: quote.is_none(),
            hidden_user_ids,
        }
    }
}
