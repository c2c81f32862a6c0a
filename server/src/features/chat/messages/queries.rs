use diesel::{
    dsl::{IsNull, NeAny, Or},
    pg::Pg,
    prelude::*,
    sql_types::{Bool, Nullable, Text},
};
use diesel_async::RunQueryDsl;
use uuid::Uuid;

use super::{MessageRow, MessageState};
use crate::{
    features::chat::membership::{Membership, find_membership},
    infrastructure::{
        database::DatabaseConnection,
        error::{ApiError, ApiResult, ErrorCode},
        schema::messages,
    },
};

#[diesel::declare_sql_function]
extern "SQL" {
    fn save_messages(rows_json: Text) -> Bool;
}

type IsSenderUnblocked<'a> =
    Or<IsNull<messages::sender_id>, NeAny<messages::sender_id, &'a [Uuid]>, Nullable<Bool>>;

pub fn is_sender_unblocked(blocked_user_ids: &[Uuid]) -> IsSenderUnblocked<'_> {
    messages::sender_id
        .is_null()
        .or(messages::sender_id.ne_all(blocked_user_ids))
}

/// The messages after the participant's join sequence, without those of blocked users.
pub fn select_readable_messages(membership: &Membership) -> messages::BoxedQuery<'_, Pg> {
    messages::table
        .filter(messages::conversation_id.eq(membership.reader.conversation_id))
        .filter(messages::sequence.gt(membership.reader.join_sequence))
        .filter(is_sender_unblocked(&membership.blocked_user_ids))
        .into_boxed()
}

/// Finds a message whose content `user_id` may read. The error is the same for a missing message.
pub async fn find_readable_message(
    connection: &mut DatabaseConnection,
    user_id: Uuid,
    message_id: Uuid,
) -> ApiResult<MessageRow> {
    let lookup = async {
        let conversation_id = find_conversation_id(connection, message_id).await?;
        let membership = find_membership(connection, conversation_id, user_id).await?;
        let query = select_readable_messages(&membership)
            .filter(messages::id.eq(message_id))
            .filter(messages::state.eq(MessageState::Sent));
        ApiResult::Ok(query.get_result(connection).await?)
    };
    lookup.await.map_err(|error| match error.code {
        ErrorCode::NotFound => ApiError::not_found("message"),
        _ => error,
    })
}

pub async fn find_conversation_id(
    connection: &mut DatabaseConnection,
    message_id: Uuid,
) -> QueryResult<Uuid> {
    messages::table
        .find(message_id)
        .select(messages::conversation_id)
        .get_result(connection)
        .await
}

/// Loads rows without authorization.
pub async fn load_message_rows(
    mut connection: &DatabaseConnection,
    message_ids: &[Uuid],
) -> QueryResult<Vec<MessageRow>> {
    if message_ids.is_empty() {
        return Ok(Vec::new());
    }
    messages::table
        .filter(messages::id.eq_any(message_ids))
        .load(&mut connection)
        .await
}

/// Inserts or updates `rows` with one cached statement. Their conversations must be locked.
pub async fn save_message_rows(
    connection: &mut DatabaseConnection,
    rows: &[&MessageRow],
) -> QueryResult<()> {
    let rows_json = serde_json::to_string(rows).expect("a message row is serializable");
    diesel::select(save_messages(rows_json))
        .execute(connection)
        .await?;
    Ok(())
}
