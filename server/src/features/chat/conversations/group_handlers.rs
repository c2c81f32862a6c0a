use std::time::Duration;

use actix_web::{
    HttpResponse, delete, post,
    web::{Json, Path},
};
use diesel_async::AsyncConnection;
use uuid::Uuid;

use super::{
    groups::{announce_group_change, delete_participant, insert_group},
    invites::add_participants,
    models::{ConversationDetail, CreateGroupRequest, InviteRequest},
    queries::find_conversation_detail,
};
use crate::{
    features::access::Viewer,
    infrastructure::{
        error::ApiResult, language::Language, rate_limit::RateLimit, state::State,
        validation::JsonBody,
    },
};

const NEW_GROUP_LIMIT: RateLimit = RateLimit::new("group", 20, Duration::from_hours(1));
const INVITE_LIMIT: RateLimit = RateLimit::new("group_invite", 300, Duration::from_hours(1));

/// Creates a group with the viewer as its admin. The invite rules apply to `userIds`.
#[utoipa::path(request_body = CreateGroupRequest, responses((status = 200, body = ConversationDetail)))]
#[post("/conversations/group")]
pub async fn create_group(
    state: State,
    viewer: Viewer,
    language: Language,
    body: JsonBody<CreateGroupRequest>,
) -> ApiResult<Json<ConversationDetail>> {
    let request = body.validate()?;
    NEW_GROUP_LIMIT
        .count_request(&state, viewer.user_id)
        .await?;
    let group_id = request.request_id.unwrap_or_else(Uuid::new_v4);
    let mut connection = state.database.get_connection().await?;
    connection
        .transaction(async |connection| {
            if insert_group(connection, group_id, viewer.user_id, &request).await? {
                add_participants(connection, group_id, &viewer, &request.user_ids, language)
                    .await?;
            }
            ApiResult::Ok(())
        })
        .await?;
    let detail = find_conversation_detail(&mut connection, &viewer, group_id).await?;
    announce_group_change(&state, &mut connection, group_id, None).await?;
    Ok(Json(detail))
}

/// Adds users to a group, all or none. `invite_refused` has a field error per refused user.
#[utoipa::path(request_body = InviteRequest, responses((status = 200, body = ConversationDetail)))]
#[post("/conversations/{id}/participants")]
pub async fn invite_participants(
    state: State,
    viewer: Viewer,
    language: Language,
    id: Path<Uuid>,
    body: JsonBody<InviteRequest>,
) -> ApiResult<Json<ConversationDetail>> {
    let request = body.validate()?;
    INVITE_LIMIT.count_request(&state, viewer.user_id).await?;
    let mut connection = state.database.get_connection().await?;
    connection
        .transaction(async |connection| {
            add_participants(connection, *id, &viewer, &request.user_ids, language).await
        })
        .await?;
    announce_group_change(&state, &mut connection, *id, None).await?;
    Ok(Json(
        find_conversation_detail(&mut connection, &viewer, *id).await?,
    ))
}

/// Leaves a group if `userId` is the viewer. Otherwise an admin removes that participant.
#[utoipa::path(params(("id" = Uuid, Path), ("userId" = Uuid, Path)), responses((status = 204)))]
#[delete("/conversations/{id}/participants/{userId}")]
pub async fn remove_participant(
    state: State,
    viewer: Viewer,
    path: Path<(Uuid, Uuid)>,
) -> ApiResult<HttpResponse> {
    let (group_id, user_id) = path.into_inner();
    let mut connection = state.database.get_connection().await?;
    connection
        .transaction(async |connection| {
            delete_participant(connection, group_id, viewer.user_id, user_id).await
        })
        .await?;
    announce_group_change(&state, &mut connection, group_id, Some(user_id)).await?;
    Ok(HttpResponse::NoContent().finish())
}
