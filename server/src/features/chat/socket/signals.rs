//! The frames that change no message: read state and typing.

use diesel::{dsl::not, pg::Pg, prelude::*, sql_types};
use diesel_async::RunQueryDsl;
use uuid::Uuid;

use crate::{
    features::{
        access::UserSummary,
        chat::{
            frames::{ServerFrame, publish_frame},
            membership::{Membership, find_membership},
            unread::load_unread_state,
        },
    },
    infrastructure::{
        database::DatabaseConnection,
        error::ApiResult,
        schema::{messages, participants, users},
        state::AppState,
    },
};

/// The senders of older messages learn that they were read when they next load a page.
const MAX_RECEIPT_MESSAGE_COUNT: i64 = 200;

pub async fn mark_conversation_read(
    state: &AppState,
    conversation_id: Uuid,
    user_id: Uuid,
    sequence: i64,
) -> ApiResult<()> {
    let mut connection = state.database.get_generic_plan_connection().await?;
    let membership = find_membership(&mut connection, conversation_id, user_id).await?;
    let sequence = sequence.min(membership.last_sequence);
    if sequence > membership.read_sequence {
        diesel::update(participants::table.find((conversation_id, user_id)))
            .filter(participants::read_sequence.lt(sequence))
            .set(participants::read_sequence.eq(sequence))
            .execute(&mut connection)
            .await?;
        let sender_ids = load_receipt_recipients(&mut connection, &membership, sequence).await?;
        let receipt = ServerFrame::Read {
            conversation_id,
            sequence,
        };
        publish_frame(&state.event_bus, &sender_ids, &receipt);
    }
    let unread = load_unread_state(&mut connection, &membership).await?;
    publish_frame(&state.event_bus, &[user_id], &ServerFrame::Unread(unread));
    Ok(())
}

pub async fn announce_typing(
    state: &AppState,
    conversation_id: Uuid,
    user_id: Uuid,
) -> ApiResult<()> {
    let mut connection = state.database.get_generic_plan_connection().await?;
    let membership = find_membership(&mut connection, conversation_id, user_id).await?;
    let recipient_ids: Vec<Uuid> = select_recipients(&membership).load(&mut connection).await?;
    let user = users::table
        .find(user_id)
        .select(UserSummary::as_select())
        .get_result(&mut connection)
        .await?;
    let frame = ServerFrame::Typing {
        conversation_id,
        user,
    };
    publish_frame(&state.event_bus, &recipient_ids, &frame);
    Ok(())
}

/// Only the senders of the newly read messages get a receipt: telling every participant would
/// make the traffic quadratic in the size of the group.
async fn load_receipt_recipients(
    connection: &mut DatabaseConnection,
    membership: &Membership,
    sequence: i64,
) -> QueryResult<Vec<Uuid>> {
    let first_sequence = 1 + membership
        .read_sequence
        .max(sequence - MAX_RECEIPT_MESSAGE_COUNT);
    let sender_ids = messages::table
        .filter(messages::conversation_id.eq(membership.reader.conversation_id))
        .filter(messages::sequence.between(first_sequence, sequence))
        .select(messages::sender_id);
    select_recipients(membership)
        .filter(participants::user_id.nullable().eq_any(sender_ids))
        .load(connection)
        .await
}

/// The ids of the other participants, without blocked users and those who hid the conversation.
fn select_recipients(membership: &Membership) -> participants::BoxedQuery<'_, Pg, sql_types::Uuid> {
    membership
        .select_other_participants()
        .filter(not(participants::hidden))
        .select(participants::user_id)
}
