use std::time::Duration;

use actix_web::{HttpResponse, put};
use diesel::prelude::*;
use diesel_async::{AsyncConnection, RunQueryDsl};
use garde::Validate;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    end_user_sessions,
    passwords::{check_password, hash_password, verify_password},
};
use crate::{
    features::{
        access::Viewer,
        mail::{Mail, enqueue_mail},
    },
    infrastructure::{
        database::DatabaseConnection,
        error::{ApiError, ApiResult},
        event_bus::AccountEvent,
        language::Language,
        rate_limit::RateLimit,
        schema::users,
        state::State,
        text::Text,
        validation::JsonBody,
    },
};

const CHANGE_LIMIT: RateLimit = RateLimit::new("password_change", 10, Duration::from_mins(15));

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
#[garde(context(Language))]
#[garde(allow_unvalidated)]
pub struct ChangePasswordRequest {
    current_password: Text,
    #[garde(custom(check_password))]
    new_password: Text,
}

/// Sets a new password and ends the user's other sessions.
#[utoipa::path(request_body = ChangePasswordRequest, responses((status = 204)))]
#[put("/me/password")]
pub async fn change_password(
    state: State,
    viewer: Viewer,
    language: Language,
    body: JsonBody<ChangePasswordRequest>,
) -> ApiResult<HttpResponse> {
    let request = body.validate()?;
    CHANGE_LIMIT.count_request(&state, viewer.user_id).await?;
    let create_password_error = || {
        let message = language.translate("validation.current_password");
        ApiError::invalid_field("currentPassword", message)
    };
    let user = users::table.find(viewer.user_id);
    let old_hash: Option<String> = user
        .select(users::password_hash)
        .get_result(&mut state.database.get_connection().await?)
        .await?;
    if !verify_password(&state, request.current_password, old_hash.as_deref()).await? {
        return Err(create_password_error());
    }
    let new_hash = hash_password(&state, request.new_password).await?;

    let mut connection = state.database.get_connection().await?;
    let event = connection
        .transaction(async |connection| {
            // The password may have been reset while it was being verified.
            let user_id = user
                .filter(users::password_hash.eq(old_hash))
                .select(users::id)
                .for_no_key_update()
                .get_result(connection)
                .await
                .optional()?
                .ok_or_else(create_password_error)?;
            replace_password(connection, user_id, &new_hash, Some(viewer.session_id)).await
        })
        .await?;
    state.event_bus.publish_event(event);
    Ok(HttpResponse::NoContent().finish())
}

/// Ends every session but `kept_session_id`. Call this in a transaction, and publish the returned
/// event after the commit.
pub async fn replace_password(
    connection: &mut DatabaseConnection,
    user_id: Uuid,
    password_hash: &str,
    kept_session_id: Option<Uuid>,
) -> ApiResult<AccountEvent> {
    diesel::update(users::table.find(user_id))
        .set(users::password_hash.eq(password_hash))
        .execute(connection)
        .await?;
    enqueue_mail(connection, user_id, Mail::PasswordChanged).await?;
    Ok(end_user_sessions(connection, user_id, kept_session_id).await?)
}
