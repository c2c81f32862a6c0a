use std::time::Duration;

use actix_web::{
    get, patch,
    web::{Json, Path},
};
use diesel::prelude::*;
use diesel_async::{AsyncConnection, RunQueryDsl};
use uuid::Uuid;

use super::{
    groups::{announce_group_change, update_group},
    models::{ConversationDetail, Participant, UpdateConversationRequest},
    queries::{find_conversation_detail, load_participants},
};
use crate::{
    features::{
        access::Viewer,
        chat::{
            frames::{ServerFrame, publish_frame},
            membership::find_membership,
        },
    },
    infrastructure::{
        database::DatabaseConnection,
        error::ApiResult,
        pagination::Page,
        rate_limit::RateLimit,
        schema::participants,
        state::{AppState, State},
        validation::JsonBody,
    },
};

// Each change makes every participant's devices load the group again.
const GROUP_UPDATE_LIMIT: RateLimit = RateLimit::new("group_update", 60, Duration::from_hours(1));

/// A conversation that the viewer takes part in.
#[utoipa::path(responses((status = 200, body = ConversationDetail)))]
#[get("/conversations/{id}")]
pub async fn get_conversation(
    state: State,
    viewer: Viewer,
    id: Path<Uuid>,
) -> ApiResult<Json<ConversationDetail>> {
    let mut connection = state.database.get_generic_plan_connection().await?;
    Ok(Json(
        find_conversation_detail(&mut connection, &viewer, *id).await?,
    ))
}

/// Hides or restores a conversation for the viewer, or changes a group's name or topic.
#[utoipa::path(
    request_body = UpdateConversationRequest,
    responses((status = 200, body = ConversationDetail))
)]
#[patch("/conversations/{id}")]
pub async fn update_conversation(
    state: State,
    viewer: Viewer,
    id: Path<Uuid>,
    body: JsonBody<UpdateConversationRequest>,
) -> ApiResult<Json<ConversationDetail>> {
    let request = body.validate()?;
    let changes_group = request.name.is_some() || request.topic.is_some();
    if changes_group {
        GROUP_UPDATE_LIMIT
            .count_request(&state, viewer.user_id)
            .await?;
    }
    let mut connection = state.database.get_connection().await?;
    if changes_group {
        connection
            .transaction(async |connection| {
                update_group(connection, *id, viewer.user_id, &request).await
            })
            .await?;
        announce_group_change(&state, &mut connection, *id, None).await?;
    }
    if let Some(is_hidden) = request.hidden {
        set_conversation_hidden(&state, &mut connection, *id, viewer.user_id, is_hidden).await?;
    }
    Ok(Json(
        find_conversation_detail(&mut connection, &viewer, *id).await?,
    ))
}

/// Every participant whom the viewer may see, in one page, longest-standing first.
#[utoipa::path(responses((status = 200, body = Page<Participant>)))]
#[get("/conversations/{id}/participants")]
pub async fn list_participants(
    state: State,
    viewer: Viewer,
    id: Path<Uuid>,
) -> ApiResult<Json<Page<Participant>>> {
    let mut connection = state.database.get_generic_plan_connection().await?;
    find_membership(&mut connection, *id, viewer.user_id).await?;
    Ok(Json(Page {
        items: load_participants(&mut connection, &viewer, *id).await?,
        next_cursor: None,
    }))
}

/// Tells the user's devices if the value changes.
pub async fn set_conversation_hidden(
    state: &AppState,
    connection: &mut DatabaseConnection,
    conversation_id: Uuid,
    user_id: Uuid,
    is_hidden: bool,
) -> QueryResult<()> {
    let row_count = diesel::update(participants::table.find((conversation_id, user_id)))
        .filter(participants::hidden.ne(is_hidden))
        .set(participants::hidden.eq(is_hidden))
        .execute(connection)
        .await?;
    if row_count > 0 {
        let frame = ServerFrame::ConversationChanged { conversation_id };
        publish_frame(&state.event_bus, &[user_id], &frame);
    }
    Ok(())
}
