use diesel::{
    dsl::{Gt, not},
    prelude::*,
    sql_types::{self, Array, BigInt, Integer},
};
use diesel_async::RunQueryDsl;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::membership::Membership;
use crate::{
    features::access::Viewer,
    infrastructure::{
        database::DatabaseConnection,
        schema::{conversations, participants},
    },
};

/// Enough for a badge that stops at "99+".
const MAX_UNREAD_COUNT: i32 = 100;

#[derive(Queryable, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UnreadState {
    pub conversation_id: Uuid,
    /// At most 100.
    pub count: i32,
    /// The last message that the viewer has read.
    pub read_sequence: i64,
    /// The last message that `count` takes into account.
    pub through_sequence: i64,
}

#[diesel::declare_sql_function]
extern "SQL" {
    fn count_unread_messages(
        conversation_id: sql_types::Uuid,
        read_sequence: BigInt,
        last_sequence: BigInt,
        excluded_sender_ids: Array<sql_types::Uuid>,
        max_count: Integer,
    ) -> Integer;
}

type UnreadCount = count_unread_messages<
    participants::conversation_id,
    participants::read_sequence,
    conversations::last_sequence,
    Vec<Uuid>,
    i32,
>;

type UnreadColumns = (
    participants::conversation_id,
    UnreadCount,
    participants::read_sequence,
    conversations::last_sequence,
);

/// The unread count of a `participants` row of `user_id`, joined with its conversation.
fn select_unread_count(user_id: Uuid, blocked_user_ids: &[Uuid], max_count: i32) -> UnreadCount {
    count_unread_messages(
        participants::conversation_id,
        participants::read_sequence,
        conversations::last_sequence,
        [blocked_user_ids, &[user_id]].concat(),
        max_count,
    )
}

/// A predicate that reads one unread message instead of counting them all.
pub fn has_unread_messages(viewer: &Viewer) -> Gt<UnreadCount, i32> {
    select_unread_count(viewer.user_id, &viewer.blocked_user_ids, 1).gt(0)
}

/// The columns of an `UnreadState`.
pub fn select_unread_state(user_id: Uuid, blocked_user_ids: &[Uuid]) -> UnreadColumns {
    (
        participants::conversation_id,
        select_unread_count(user_id, blocked_user_ids, MAX_UNREAD_COUNT),
        participants::read_sequence,
        conversations::last_sequence,
    )
}

pub async fn load_unread_state(
    connection: &mut DatabaseConnection,
    membership: &Membership,
) -> QueryResult<UnreadState> {
    participants::table
        .find((membership.reader.conversation_id, membership.reader.user_id))
        .inner_join(conversations::table)
        .select(select_unread_state(
            membership.reader.user_id,
            &membership.blocked_user_ids,
        ))
        .get_result(connection)
        .await
}

/// The most recent conversations that have unread messages and are not hidden.
pub async fn load_unread_states(
    connection: &mut DatabaseConnection,
    viewer: &Viewer,
) -> QueryResult<Vec<UnreadState>> {
    participants::table
        .inner_join(conversations::table)
        .filter(participants::user_id.eq(viewer.user_id))
        .filter(not(participants::hidden))
        .filter(conversations::last_sequence.gt(participants::read_sequence))
        .filter(has_unread_messages(viewer))
        .order(conversations::last_message_at.desc())
        .limit(MAX_UNREAD_COUNT.into())
        .select(select_unread_state(
            viewer.user_id,
            &viewer.blocked_user_ids,
        ))
        .load(connection)
        .await
}
