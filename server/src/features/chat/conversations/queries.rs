use chrono::{DateTime, Utc};
use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use uuid::Uuid;

use super::models::{Conversation, ConversationDetail, GroupTopic, Participant};
use crate::{
    features::{
        access::{UserSummary, Viewer, is_user_visible},
        chat::{
            membership::ConversationType,
            messages::{MessageContext, is_sender_unblocked, load_message_rows},
            presence::{Presence, load_presences},
            unread::{UnreadState, select_unread_state},
        },
    },
    infrastructure::{
        database::DatabaseConnection,
        error::{ApiError, ApiResult},
        schema::{conversations, messages, participants, users},
    },
};

#[derive(Queryable)]
struct ConversationRow {
    id: Uuid,
    conversation_type: ConversationType,
    name: Option<String>,
    topic: Option<GroupTopic>,
    revision: i64,
    peer_id: Option<Uuid>,
    hidden: bool,
    history_version: i64,
    joined_at: DateTime<Utc>,
    last_message_id: Option<Uuid>,
    unread: UnreadState,
}

/// Loads those of `conversation_ids` that the viewer takes part in, in the given order.
pub async fn load_conversations(
    connection: &mut DatabaseConnection,
    viewer: &Viewer,
    conversation_ids: &[Uuid],
) -> QueryResult<Vec<Conversation>> {
    let mut rows = load_conversation_rows(connection, viewer, conversation_ids).await?;
    rows.sort_by_cached_key(|row| conversation_ids.iter().position(|id| *id == row.id));
    let peer_ids: Vec<Uuid> = rows.iter().filter_map(|row| row.peer_id).collect();
    let message_ids: Vec<Uuid> = rows.iter().filter_map(|row| row.last_message_id).collect();
    let (last_messages, mut presences) = tokio::try_join!(
        load_message_rows(connection, &message_ids),
        load_presences(connection, &peer_ids),
    )?;
    let context = MessageContext::load(connection, last_messages, peer_ids).await?;

    let conversations = rows.into_iter().map(|row| {
        let presence = row.peer_id.and_then(|peer_id| presences.remove(&peer_id));
        render_conversation(viewer, &context, row, presence)
    });
    Ok(conversations.collect())
}

pub async fn find_conversation_detail(
    connection: &mut DatabaseConnection,
    viewer: &Viewer,
    conversation_id: Uuid,
) -> ApiResult<ConversationDetail> {
    let conversation = load_conversations(connection, viewer, &[conversation_id])
        .await?
        .pop()
        .ok_or_else(|| ApiError::not_found("conversation"))?;
    let is_inviter = users::id.nullable().eq(participants::added_by);
    let is_unblocked = users::id.ne_all(&viewer.blocked_user_ids);
    let (role, added_by, joined_at, created_at) = participants::table
        .find((conversation_id, viewer.user_id))
        .inner_join(conversations::table)
        .left_join(users::table.on(is_inviter.and(is_unblocked)))
        .select((
            participants::role,
            Option::<UserSummary>::as_select(),
            participants::joined_at,
            conversations::created_at,
        ))
        .get_result(connection)
        .await?;
    let participants = load_participants(connection, viewer, conversation_id).await?;
    Ok(ConversationDetail {
        conversation,
        role,
        participant_count: participants.len(),
        added_by,
        joined_at,
        created_at,
    })
}

/// The participants whom the viewer may see, longest-standing first.
pub async fn load_participants(
    connection: &mut DatabaseConnection,
    viewer: &Viewer,
    conversation_id: Uuid,
) -> QueryResult<Vec<Participant>> {
    participants::table
        .inner_join(users::table.on(users::id.eq(participants::user_id)))
        .filter(participants::conversation_id.eq(conversation_id))
        .filter(is_user_visible(viewer))
        .order(participants::joined_at)
        .select((
            UserSummary::as_select(),
            participants::role,
            participants::joined_at,
        ))
        .load(connection)
        .await
}

async fn load_conversation_rows(
    connection: &mut DatabaseConnection,
    viewer: &Viewer,
    conversation_ids: &[Uuid],
) -> QueryResult<Vec<ConversationRow>> {
    let last_message_id = messages::table
        .filter(messages::conversation_id.eq(participants::conversation_id))
        .filter(messages::sequence.gt(participants::join_sequence))
        .filter(is_sender_unblocked(&viewer.blocked_user_ids))
        .order(messages::sequence.desc())
        .select(messages::id)
        .single_value();
    participants::table
        .inner_join(conversations::table)
        .filter(participants::user_id.eq(viewer.user_id))
        .filter(participants::conversation_id.eq_any(conversation_ids))
        .select((
            conversations::id,
            conversations::conversation_type,
            conversations::name,
            conversations::topic,
            conversations::revision,
            participants::peer_id,
            participants::hidden,
            participants::history_version,
            participants::joined_at,
            last_message_id,
            select_unread_state(viewer.user_id, &viewer.blocked_user_ids),
        ))
        .load(connection)
        .await
}

fn render_conversation(
    viewer: &Viewer,
    context: &MessageContext,
    row: ConversationRow,
    presence: Option<Presence>,
) -> Conversation {
    let is_direct = row.conversation_type == ConversationType::Direct;
    let is_peer_visible = row
        .peer_id
        .is_some_and(|id| context.is_user_active(id) && !viewer.has_block_with(id));
    let peer = context.get_user_summary(row.peer_id);
    let last_message = row.last_message_id.and_then(|id| context.get_row(id));
    Conversation {
        id: row.id,
        conversation_type: row.conversation_type,
        name: row.name,
        topic: row.topic,
        peer_id: row.peer_id.filter(|_| !peer.is_deleted),
        peer: (is_direct && (is_peer_visible || peer.is_deleted)).then_some(peer),
        presence: presence.filter(|_| is_peer_visible),
        is_available: !is_direct || is_peer_visible,
        hidden: row.hidden,
        revision: row.revision,
        history_version: row.history_version,
        last_message_at: last_message.map_or(row.joined_at, |message| message.created_at),
        last_message: last_message
            .map(|message| context.render_summary(message, &viewer.blocked_user_ids)),
        unread: row.unread,
    }
}
