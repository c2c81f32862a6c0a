use std::time::Duration;

use actix_web::{HttpResponse, post, put, web::Json};
use diesel::prelude::*;
use diesel_async::{AsyncConnection, RunQueryDsl};
use garde::Validate;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    SessionResponse,
    email_confirmation::mark_email_confirmed,
    end_user_sessions,
    handlers::{ADDRESS_LIMIT, SIGN_IN_LIMIT},
    passwords::{check_password, hash_password, verify_password},
    start_session,
};
use crate::{
    features::{
        access::Viewer,
        account::{Email, check_email},
        mail::{CodePurpose, Mail, consume_code, enqueue_mail},
    },
    infrastructure::{
        client_address::ClientAddress,
        error::{ApiError, ApiResult},
        language::Language,
        rate_limit::RateLimit,
        schema::{apple_identities, users},
        state::{AppState, State},
        text::Text,
        validation::JsonBody,
    },
};

const RESET_LIMIT: RateLimit = RateLimit::new("password_reset", 5, Duration::from_hours(1));
const CHANGE_LIMIT: RateLimit = RateLimit::new("password_change", 10, Duration::from_mins(15));

#[derive(Deserialize, ToSchema, Validate)]
#[garde(context(Language))]
pub struct PasswordResetRequest {
    #[garde(custom(check_email))]
    email: Email,
}

#[derive(Deserialize, ToSchema, Validate)]
#[garde(context(Language))]
#[garde(allow_unvalidated)]
pub struct ConfirmPasswordResetRequest {
    email: Email,
    /// The 8 mailed digits. Other characters are ignored.
    code: Text,
    #[garde(custom(check_password))]
    password: Text,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
#[garde(context(Language))]
#[garde(allow_unvalidated)]
pub struct ChangePasswordRequest {
    current_password: Text,
    #[garde(custom(check_password))]
    new_password: Text,
}

/// Mails a reset code. The response is the same for an unknown address.
#[utoipa::path(security(()), request_body = PasswordResetRequest, responses((status = 204)))]
#[post("/auth/password-reset")]
pub async fn request_password_reset(
    state: State,
    address: ClientAddress,
    body: JsonBody<PasswordResetRequest>,
) -> ApiResult<HttpResponse> {
    let PasswordResetRequest { email } = body.validate()?;
    ADDRESS_LIMIT.count_request(&state, address).await?;
    RESET_LIMIT.count_request(&state, email.as_str()).await?;
    let mut connection = state.database.get_connection().await?;
    let user = users::table
        .filter(users::email.eq(email.as_str()))
        .select(users::id);
    if let Some(user_id) = user.get_result(&mut connection).await.optional()? {
        enqueue_mail(&mut connection, user_id, Mail::PasswordReset).await?;
    }
    Ok(HttpResponse::NoContent().finish())
}

/// Sets a new password, confirms the address, ends every session and starts a new one.
#[utoipa::path(security(()), request_body = ConfirmPasswordResetRequest, responses((status = 200, body = SessionResponse)))]
#[post("/auth/password-reset/confirm")]
pub async fn confirm_password_reset(
    state: State,
    address: ClientAddress,
    body: JsonBody<ConfirmPasswordResetRequest>,
) -> ApiResult<Json<SessionResponse>> {
    let ConfirmPasswordResetRequest {
        email,
        code,
        password,
    } = body.validate()?;
    ADDRESS_LIMIT.count_request(&state, address).await?;
    let user_id = consume_code(&state, email.as_str(), CodePurpose::PasswordReset, &code).await?;
    unlink_apple_from_unconfirmed_email(&state, user_id).await?;
    replace_password(&state, user_id, password, None).await?;
    mark_email_confirmed(&state, email.as_str()).await?;
    SIGN_IN_LIMIT.reset_counter(&state, email.as_str()).await?;

    let mut connection = state.database.get_connection().await?;
    let session = connection
        .transaction(async |connection| start_session(&state, connection, user_id).await)
        .await?;
    session.publish_restoration(&state);
    Ok(Json(session))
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
    let password_hash: Option<String> = users::table
        .find(viewer.user_id)
        .select(users::password_hash)
        .get_result(&mut state.database.get_connection().await?)
        .await?;
    if !verify_password(&state, request.current_password, password_hash.as_deref()).await? {
        let message = language.translate("validation.current_password");
        return Err(ApiError::invalid_field("currentPassword", message));
    }
    replace_password(
        &state,
        viewer.user_id,
        request.new_password,
        Some(viewer.session_id),
    )
    .await?;
    Ok(HttpResponse::NoContent().finish())
}

async fn replace_password(
    state: &AppState,
    user_id: Uuid,
    password: Text,
    kept_session_id: Option<Uuid>,
) -> ApiResult<()> {
    let password_hash = hash_password(state, password).await?;
    let mut connection = state.database.get_connection().await?;
    let event = connection
        .transaction(async |connection| {
            diesel::update(users::table.find(user_id))
                .set(users::password_hash.eq(password_hash))
                .execute(connection)
                .await?;
            enqueue_mail(connection, user_id, Mail::PasswordChanged).await?;
            ApiResult::Ok(end_user_sessions(connection, user_id, kept_session_id).await?)
        })
        .await?;
    state.event_bus.publish_event(event);
    Ok(())
}

// An Apple user can type any address. When its real owner claims the account by a reset, that
// Apple user must lose access.
async fn unlink_apple_from_unconfirmed_email(state: &AppState, user_id: Uuid) -> ApiResult<()> {
    let unconfirmed_user = users::table
        .find(user_id)
        .filter(users::email_confirmed.eq(false))
        .select(users::id);
    diesel::delete(
        apple_identities::table.filter(apple_identities::user_id.eq_any(unconfirmed_user)),
    )
    .execute(&mut state.database.get_connection().await?)
    .await?;
    Ok(())
}
