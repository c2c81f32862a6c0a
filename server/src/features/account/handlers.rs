use std::time::Duration;

use actix_web::{get, patch, post, web::Json};
use diesel::prelude::*;
use diesel_async::{AsyncConnection, RunQueryDsl};

use super::{
    CurrentUser, invite_code::generate_invite_code, load_current_user, models::UpdateUserRequest,
    service::update_user,
};
use crate::{
    features::access::{AnyStatusViewer, Viewer},
    infrastructure::{
        error::ApiResult, event_bus::AccountEvent, language::Language, rate_limit::RateLimit,
        schema::users, state::State, validation::JsonBody,
    },
};

// Each change is announced to everyone who has a direct conversation with the user.
const VISIBILITY_LIMIT: RateLimit = RateLimit::new("chat_visibility", 60, Duration::from_hours(1));

#[utoipa::path(responses((status = 200, body = CurrentUser)))]
#[get("/me")]
pub async fn get_current_user(
    state: State,
    AnyStatusViewer(viewer): AnyStatusViewer,
) -> ApiResult<Json<CurrentUser>> {
    let mut connection = state.database.get_generic_plan_connection().await?;
    Ok(Json(
        load_current_user(&mut connection, viewer.user_id).await?,
    ))
}

#[utoipa::path(request_body = UpdateUserRequest, responses((status = 200, body = CurrentUser)))]
#[patch("/me")]
pub async fn update_current_user(
    state: State,
    viewer: Viewer,
    language: Language,
    body: JsonBody<UpdateUserRequest>,
) -> ApiResult<Json<CurrentUser>> {
    let request = body.validate()?;
    // Turning visibility off is never refused.
    if request.chat_visible == Some(true) && !viewer.chat_visible {
        VISIBILITY_LIMIT
            .count_request(&state, viewer.user_id)
            .await?;
    }
    let mut connection = state.database.get_connection().await?;
    let user = connection
        .transaction(async |connection| {
            update_user(connection, viewer.user_id, request, language).await
        })
        .await?;
    if user.chat_visible != viewer.chat_visible {
        state
            .event_bus
            .publish_event(AccountEvent::VisibilityChanged { user_id: user.id });
    }
    Ok(Json(user))
}

/// Replaces the invite code. Existing chats are not affected.
#[utoipa::path(responses((status = 200, body = CurrentUser)))]
#[post("/me/invite-code")]
pub async fn regenerate_invite_code(state: State, viewer: Viewer) -> ApiResult<Json<CurrentUser>> {
    let user = diesel::update(users::table.find(viewer.user_id))
        .set(users::invite_code.eq(generate_invite_code()))
        .returning(CurrentUser::as_returning())
        .get_result(&mut state.database.get_connection().await?)
        .await?;
    Ok(Json(user))
}
