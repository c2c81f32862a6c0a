//! Changes to a group. Make each in a transaction, and announce it after the commit.

use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use uuid::Uuid;

use super::models::{CreateGroupRequest, UpdateConversationRequest};
use crate::{
    features::chat::{
        frames::{ServerFrame, publish_frame},
        membership::{
            ConversationType, Membership, ParticipantRole, find_membership, lock_conversations,
        },
    },
    infrastructure::{
        database::DatabaseConnection,
        error::{ApiError, ApiResult, ErrorCode},
        schema::{conversations, former_participants, participants},
        state::AppState,
        text::fold_text,
    },
};

/// Returns false if a conversation with `group_id` exists already.
pub async fn insert_group(
    connection: &mut DatabaseConnection,
    group_id: Uuid,
    creator_id: Uuid,
    request: &CreateGroupRequest,
) -> QueryResult<bool> {
    let row_count = diesel::insert_into(conversations::table)
        .values((
            conversations::id.eq(group_id),
            conversations::conversation_type.eq(ConversationType::Group),
            conversations::name.eq(&*request.name),
            conversations::search_name.eq(fold_text(&request.name)),
            conversations::topic.eq(request.topic),
            conversations::created_by.eq(creator_id),
        ))
        .on_conflict_do_nothing()
        .execute(connection)
        .await?;
    if row_count == 0 {
        return Ok(false);
    }
    diesel::insert_into(participants::table)
        .values((
            participants::conversation_id.eq(group_id),
            participants::user_id.eq(creator_id),
            participants::role.eq(ParticipantRole::Admin),
        ))
        .execute(connection)
        .await?;
    Ok(true)
}

pub async fn update_group(
    connection: &mut DatabaseConnection,
    group_id: Uuid,
    actor_id: Uuid,
    request: &UpdateConversationRequest,
) -> ApiResult<()> {
    require_admin(&lock_group(connection, group_id, actor_id).await?)?;
    let name = request.name.as_deref();
    diesel::update(conversations::table.find(group_id))
        .set((
            name.map(|name| conversations::name.eq(name)),
            name.map(|name| conversations::search_name.eq(fold_text(name))),
            request.topic.map(|topic| conversations::topic.eq(topic)),
        ))
        .execute(connection)
        .await?;
    Ok(())
}

/// If the last admin leaves, the trigger `replace_departed_admin` promotes a participant.
pub async fn delete_participant(
    connection: &mut DatabaseConnection,
    group_id: Uuid,
    actor_id: Uuid,
    user_id: Uuid,
) -> ApiResult<()> {
    let membership = lock_group(connection, group_id, actor_id).await?;
    let was_removed = user_id != actor_id;
    if was_removed {
        require_admin(&membership)?;
    }
    let row_count = diesel::delete(participants::table.find((group_id, user_id)))
        .execute(connection)
        .await?;
    if row_count == 0 {
        return Err(ApiError::not_found("participant"));
    }
    diesel::insert_into(former_participants::table)
        .values((
            former_participants::conversation_id.eq(group_id),
            former_participants::user_id.eq(user_id),
            former_participants::was_removed.eq(was_removed),
        ))
        .execute(connection)
        .await?;
    Ok(())
}

/// Locks a group, and returns the membership that the actor has under the lock.
pub async fn lock_group(
    connection: &mut DatabaseConnection,
    group_id: Uuid,
    actor_id: Uuid,
) -> ApiResult<Membership> {
    lock_conversations(connection, &[group_id]).await?;
    let membership = find_membership(connection, group_id, actor_id).await?;
    if membership.conversation_type != ConversationType::Group {
        return Err(ApiError::new(
            ErrorCode::Forbidden,
            "conversation type must be group",
        ));
    }
    Ok(membership)
}

/// Sends `conversation.changed` to the participants, and to the user who has just departed.
pub async fn announce_group_change(
    state: &AppState,
    connection: &mut DatabaseConnection,
    conversation_id: Uuid,
    departed_user_id: Option<Uuid>,
) -> QueryResult<()> {
    let mut user_ids = load_participant_ids(connection, conversation_id).await?;
    user_ids.extend(departed_user_id);
    let frame = ServerFrame::ConversationChanged { conversation_id };
    publish_frame(&state.event_bus, &user_ids, &frame);
    Ok(())
}

pub async fn load_participant_ids(
    connection: &mut DatabaseConnection,
    conversation_id: Uuid,
) -> QueryResult<Vec<Uuid>> {
    participants::table
        .filter(participants::conversation_id.eq(conversation_id))
        .select(participants::user_id)
        .load(connection)
        .await
}

fn require_admin(membership: &Membership) -> ApiResult<()> {
    if membership.role != ParticipantRole::Admin {
        return Err(ApiError::new(
            ErrorCode::AdminRequired,
            "participant role must be admin",
        ));
    }
    Ok(())
}
