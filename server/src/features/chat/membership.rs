//! Who takes part in a conversation. Every read and write is authorized from these rows.

use std::collections::HashMap;

use diesel::{pg::Pg, prelude::*};
use diesel_async::RunQueryDsl;
use diesel_derive_enum::DbEnum;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    features::access::{UserStatus, select_blocked_user_ids},
    infrastructure::{
        database::DatabaseConnection,
        error::{ApiError, ApiResult},
        schema::{blocks, conversations, participants, users},
    },
};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, DbEnum)]
#[serde(rename_all = "snake_case")]
#[ExistingTypePath = "crate::infrastructure::schema::sql_types::ConversationType"]
pub enum ConversationType {
    Direct,
    Group,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, DbEnum)]
#[serde(rename_all = "snake_case")]
#[ExistingTypePath = "crate::infrastructure::schema::sql_types::ParticipantRole"]
pub enum ParticipantRole {
    Admin,
    Member,
}

/// One active user's position in one conversation.
#[derive(Queryable)]
pub struct Membership {
    pub reader: Reader,
    pub role: ParticipantRole,
    pub read_sequence: i64,
    pub history_version: i64,
    pub conversation_type: ConversationType,
    pub last_sequence: i64,
    pub revision: i64,
    /// Read in the same statement as `history_version`, so that the two agree.
    pub blocked_user_ids: Vec<Uuid>,
}

/// A participant, with what decides which messages reach them.
#[derive(Clone, Copy, Queryable, Selectable)]
#[diesel(table_name = participants)]
pub struct Reader {
    pub conversation_id: Uuid,
    pub user_id: Uuid,
    pub peer_id: Option<Uuid>,
    pub join_sequence: i64,
    pub hidden: bool,
}

/// The participants of several conversations.
pub struct Audiences(HashMap<Uuid, Vec<Reader>>);

#[derive(Queryable, Selectable)]
#[diesel(table_name = conversations)]
pub struct LockedConversation {
    pub id: Uuid,
    pub conversation_type: ConversationType,
    pub last_sequence: i64,
    pub revision: i64,
}

impl Membership {
    /// The conversation's other participants, without blocked users.
    pub fn select_other_participants(&self) -> participants::BoxedQuery<'_, Pg> {
        participants::table
            .filter(participants::conversation_id.eq(self.reader.conversation_id))
            .filter(participants::user_id.ne(self.reader.user_id))
            .filter(participants::user_id.ne_all(&self.blocked_user_ids))
            .into_boxed()
    }
}

pub async fn find_membership(
    connection: &mut DatabaseConnection,
    conversation_id: Uuid,
    user_id: Uuid,
) -> ApiResult<Membership> {
    participants::table
        .find((conversation_id, user_id))
        .inner_join(conversations::table)
        .inner_join(users::table.on(users::id.eq(participants::user_id)))
        .filter(users::status.eq(UserStatus::Active))
        .select((
            Reader::as_select(),
            participants::role,
            participants::read_sequence,
            participants::history_version,
            conversations::conversation_type,
            conversations::last_sequence,
            conversations::revision,
            select_blocked_user_ids!(),
        ))
        .get_result(connection)
        .await
        .optional()?
        .ok_or_else(|| ApiError::not_found("conversation"))
}

pub async fn find_direct_conversation_id(
    connection: &mut DatabaseConnection,
    user_id: Uuid,
    peer_id: Uuid,
) -> QueryResult<Option<Uuid>> {
    participants::table
        .filter(participants::user_id.eq(user_id))
        .filter(participants::peer_id.eq(peer_id))
        .select(participants::conversation_id)
        .get_result(connection)
        .await
        .optional()
}

/// Every change to a conversation's messages or participants holds this lock, so revision order
/// equals commit order. Rows are locked in id order, which prevents deadlocks.
pub async fn lock_conversations(
    connection: &mut DatabaseConnection,
    conversation_ids: &[Uuid],
) -> QueryResult<Vec<LockedConversation>> {
    conversations::table
        .filter(conversations::id.eq_any(conversation_ids))
        .order(conversations::id)
        .select(LockedConversation::as_select())
        .for_no_key_update()
        .load(connection)
        .await
}

impl Audiences {
    pub async fn load(
        mut connection: &DatabaseConnection,
        conversation_ids: &[Uuid],
    ) -> QueryResult<Self> {
        let readers: Vec<Reader> = participants::table
            .filter(participants::conversation_id.eq_any(conversation_ids))
            .select(Reader::as_select())
            .load(&mut connection)
            .await?;
        let mut audiences: HashMap<Uuid, Vec<Reader>> = HashMap::new();
        for reader in readers {
            audiences
                .entry(reader.conversation_id)
                .or_default()
                .push(reader);
        }
        Ok(Self(audiences))
    }

    pub fn get_readers(&self, conversation_id: Uuid) -> &[Reader] {
        self.0.get(&conversation_id).map_or(&[], Vec::as_slice)
    }

    pub fn find_reader(&self, conversation_id: Uuid, user_id: Uuid) -> Option<Reader> {
        let readers = self.get_readers(conversation_id);
        readers
            .iter()
            .find(|reader| reader.user_id == user_id)
            .copied()
    }
}
