use std::time::Duration;

use actix_web::{HttpResponse, post, web::Json};
use diesel::prelude::*;
use diesel_async::{AsyncConnection, RunQueryDsl};
use garde::Validate;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    SessionResponse,
    email_confirmation::mark_email_confirmed,
    handlers::{ADDRESS_LIMIT, SIGN_IN_LIMIT},
    password_change::replace_password,
    passwords::{check_password, hash_password},
    start_session,
};
use crate::{
    features::{
        account::{Email, check_email},
        mail::{CodePurpose, Mail, consume_code, enqueue_mail, verify_code},
    },
    infrastructure::{
        client_address::ClientAddress,
        database::DatabaseConnection,
        error::ApiResult,
        language::Language,
        rate_limit::RateLimit,
        schema::{apple_identities, users},
        state::State,
        text::Text,
        validation::JsonBody,
    },
};

const RESET_LIMIT: RateLimit = RateLimit::new("password_reset", 5, Duration::from_hours(1));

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
    let code = verify_code(&state, email.as_str(), CodePurpose::PasswordReset, &code).await?;
    let password_hash = hash_password(&state, password).await?;
    SIGN_IN_LIMIT.reset_counter(&state, email.as_str()).await?;

    let user_id = code.user_id;
    let mut connection = state.database.get_connection().await?;
    let (event, session) = connection
        .transaction(async |connection| {
            consume_code(connection, &code).await?;
            unlink_apple_from_unconfirmed_email(connection, user_id).await?;
            mark_email_confirmed(connection, user_id, email.as_str()).await?;
            let event = replace_password(connection, user_id, &password_hash, None).await?;
            ApiResult::Ok((event, start_session(&state, connection, user_id).await?))
        })
        .await?;
    state.event_bus.publish_event(event);
    session.publish_restoration(&state);
    Ok(Json(session))
}

// An Apple user can type any address. When its real owner claims the account by a reset, that
// Apple user must lose access.
async fn unlink_apple_from_unconfirmed_email(
    connection: &mut DatabaseConnection,
    user_id: Uuid,
) -> QueryResult<usize> {
    let unconfirmed_user = users::table
        .find(user_id)
        .filter(users::email_confirmed.eq(false))
        .select(users::id);
    diesel::delete(apple_identities::table)
        .filter(apple_identities::user_id.eq_any(unconfirmed_user))
        .execute(connection)
        .await
}
