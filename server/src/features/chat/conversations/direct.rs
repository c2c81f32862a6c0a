//! Starting a direct conversation, and the invite gate.

use std::time::Duration;

use actix_web::{post, web::Json};
use diesel::{
    dsl::exists,
    prelude::*,
    result::{DatabaseErrorKind::UniqueViolation, Error as DieselError},
};
use diesel_async::{AsyncConnection, RunQueryDsl};
use uuid::Uuid;

use super::{
    handlers::set_conversation_hidden,
    models::{ConversationDetail, DirectConversationRequest},
    queries::find_conversation_detail,
};
use crate::{
    features::{
        access::{Viewer, is_user_visible},
        account::normalize_invite_code,
        chat::membership::{ConversationType, find_direct_conversation_id},
    },
    infrastructure::{
        database::DatabaseConnection,
        error::{ApiError, ApiResult, ErrorCode},
        rate_limit::RateLimit,
        schema::{conversations, follows, participants, users},
        state::{AppState, State},
        validation::JsonBody,
    },
};

const CODE_GUESS_LIMIT: RateLimit = RateLimit::new("invite_code", 10, Duration::from_hours(1));
const NEW_CONVERSATION_LIMIT: RateLimit =
    RateLimit::new("direct_conversation", 60, Duration::from_hours(1));

/// Returns the direct conversation with a user, after creating or restoring it if needed.
#[utoipa::path(
    request_body = DirectConversationRequest,
    responses((status = 200, body = ConversationDetail))
)]
#[post("/conversations/direct")]
pub async fn start_direct_conversation(
    state: State,
    viewer: Viewer,
    body: JsonBody<DirectConversationRequest>,
) -> ApiResult<Json<ConversationDetail>> {
    let request = body.validate()?;
    let (user_id, peer_id) = (viewer.user_id, request.user_id);
    if peer_id == user_id {
        return Err(ApiError::new(
            ErrorCode::SelfActionRefused,
            "userId must name another user",
        ));
    }
    let mut connection = state.database.get_connection().await?;
    let required_code = find_required_code(&mut connection, &viewer, peer_id).await?;
    let existing_id = find_direct_conversation_id(&mut connection, user_id, peer_id).await?;
    drop(connection);

    let conversation_id = match existing_id {
        Some(conversation_id) => conversation_id,
        None => {
            if let Some(required_code) = required_code {
                check_invite_code(&state, user_id, &request, &required_code).await?;
            }
            NEW_CONVERSATION_LIMIT
                .count_request(&state, user_id)
                .await?;
            create_conversation(&state, user_id, peer_id).await?
        }
    };
    let mut connection = state.database.get_connection().await?;
    set_conversation_hidden(&state, &mut connection, conversation_id, user_id, false).await?;
    Ok(Json(
        find_conversation_detail(&mut connection, &viewer, conversation_id).await?,
    ))
}

/// The code that the viewer needs to start a conversation with the peer, if any.
///
/// A follow exempts the viewer only if it predates the gate or is mutual. Otherwise following
/// the peer would be enough to pass the gate.
async fn find_required_code(
    connection: &mut DatabaseConnection,
    viewer: &Viewer,
    peer_id: Uuid,
) -> ApiResult<Option<String>> {
    let follow = follows::table.find((viewer.user_id, peer_id));
    let reverse_follow = follows::table.find((peer_id, viewer.user_id));
    let predates_gate = follows::created_at
        .nullable()
        .lt(users::invite_gate_enabled_at);
    let is_exempt = users::invite_gate_enabled_at
        .is_null()
        .or(exists(follow.filter(predates_gate)))
        .or(exists(follow).and(exists(reverse_follow)));
    let (is_exempt, invite_code): (bool, Option<String>) = users::table
        .find(peer_id)
        .filter(is_user_visible(viewer))
        .select((is_exempt, users::invite_code))
        .get_result(connection)
        .await
        .optional()?
        .ok_or_else(|| ApiError::not_found("user"))?;
    Ok(invite_code.filter(|_| !is_exempt))
}

async fn check_invite_code(
    state: &AppState,
    user_id: Uuid,
    request: &DirectConversationRequest,
    required_code: &str,
) -> ApiResult<()> {
    let code = normalize_invite_code(request.invite_code.as_deref().unwrap_or_default());
    if code.is_empty() {
        return Err(ApiError::new(
            ErrorCode::InviteCodeRequired,
            "inviteCode is required",
        ));
    }
    CODE_GUESS_LIMIT.count_request(state, user_id).await?;
    if code != required_code {
        let detail = "inviteCode is not the user's current code";
        return Err(ApiError::new(ErrorCode::InvalidInviteCode, detail));
    }
    Ok(())
}

async fn create_conversation(state: &AppState, user_id: Uuid, peer_id: Uuid) -> ApiResult<Uuid> {
    let mut connection = state.database.get_connection().await?;
    let result = connection
        .transaction(async |connection| insert_conversation(connection, user_id, peer_id).await)
        .await;
    match result {
        // A concurrent request created the pair's conversation.
        Err(DieselError::DatabaseError(UniqueViolation, _)) => {
            find_direct_conversation_id(&mut connection, user_id, peer_id)
                .await?
                .ok_or_else(|| ApiError::not_found("conversation"))
        }
        result => Ok(result?),
    }
}

async fn insert_conversation(
    connection: &mut DatabaseConnection,
    creator_id: Uuid,
    recipient_id: Uuid,
) -> QueryResult<Uuid> {
    let conversation_id = Uuid::new_v4();
    diesel::insert_into(conversations::table)
        .values((
            conversations::id.eq(conversation_id),
            conversations::conversation_type.eq(ConversationType::Direct),
            conversations::created_by.eq(creator_id),
        ))
        .execute(connection)
        .await?;

    // Concurrent requests of the two users insert in the same order, so they cannot deadlock.
    let mut pairs = [(creator_id, recipient_id), (recipient_id, creator_id)];
    pairs.sort();
    let rows = pairs.map(|(user_id, peer_id)| {
        (
            participants::conversation_id.eq(conversation_id),
            participants::user_id.eq(user_id),
            participants::peer_id.eq(peer_id),
        )
    });
    diesel::insert_into(participants::table)
        .values(rows.to_vec())
        .execute(connection)
        .await?;
    Ok(conversation_id)
}
