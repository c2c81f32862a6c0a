use std::time::Duration;

use actix_web::{HttpResponse, post, web::Json};
use diesel::{
    prelude::*,
    result::{DatabaseErrorKind, Error as DieselError},
};
use diesel_async::{AsyncConnection, RunQueryDsl};

use super::{
    SessionResponse,
    models::{RefreshTokenRequest, SignInRequest, SignUpRequest},
    passwords::{hash_password, verify_password},
    sessions::{create_credentials_error, end_session, rotate_refresh_token, start_session},
};
use crate::{
    features::mail::{Mail, enqueue_mail},
    infrastructure::{
        client_address::ClientAddress,
        error::{ApiError, ApiResult, ErrorCode},
        language::Language,
        rate_limit::RateLimit,
        schema::users,
        state::State,
        validation::JsonBody,
    },
};

// Limits per network address are generous: a mobile carrier puts many users behind one.
pub const ADDRESS_LIMIT: RateLimit =
    RateLimit::new("credentials_per_address", 300, Duration::from_mins(15));
const SIGN_UP_LIMIT: RateLimit =
    RateLimit::new("sign_up_per_address", 100, Duration::from_hours(1));
const REFRESH_LIMIT: RateLimit =
    RateLimit::new("refresh_per_address", 6000, Duration::from_mins(15));
/// Failed attempts per email address. A password reset clears it.
pub const SIGN_IN_LIMIT: RateLimit = RateLimit::new("sign_in", 10, Duration::from_mins(15));

/// Creates an account in the request's language, and signs it in.
#[utoipa::path(security(()), request_body = SignUpRequest, responses((status = 200, body = SessionResponse)))]
#[post("/auth/signup")]
pub async fn sign_up(
    state: State,
    address: ClientAddress,
    language: Language,
    body: JsonBody<SignUpRequest>,
) -> ApiResult<Json<SessionResponse>> {
    let SignUpRequest {
        email, password, ..
    } = body.validate()?;
    SIGN_UP_LIMIT.count_request(&state, address).await?;
    let password_hash = hash_password(&state, password).await?;

    let mut connection = state.database.get_connection().await?;
    let session = connection
        .transaction(async |connection| {
            let user_id = diesel::insert_into(users::table)
                .values((
                    users::email.eq(email.as_str()),
                    users::password_hash.eq(password_hash),
                    users::language.eq(language),
                ))
                .returning(users::id)
                .get_result(connection)
                .await
                .map_err(convert_duplicate_email)?;
            enqueue_mail(connection, user_id, Mail::EmailConfirmation).await?;
            start_session(&state, connection, user_id).await
        })
        .await?;
    Ok(Json(session))
}

/// Signs in, and restores an account that was deleted less than 30 days ago.
#[utoipa::path(security(()), request_body = SignInRequest, responses((status = 200, body = SessionResponse)))]
#[post("/auth/login")]
pub async fn sign_in(
    state: State,
    address: ClientAddress,
    body: JsonBody<SignInRequest>,
) -> ApiResult<Json<SessionResponse>> {
    let SignInRequest { email, password } = body.validate()?;
    ADDRESS_LIMIT.count_request(&state, address).await?;
    SIGN_IN_LIMIT.count_request(&state, email.as_str()).await?;

    let user = users::table.filter(users::email.eq(email.as_str()));
    let password_hash: Option<String> = user
        .select(users::password_hash)
        .get_result(&mut state.database.get_connection().await?)
        .await
        .optional()?
        .flatten();
    if !verify_password(&state, password, password_hash.as_deref()).await? {
        return Err(create_credentials_error());
    }
    SIGN_IN_LIMIT.reset_counter(&state, email.as_str()).await?;

    let mut connection = state.database.get_connection().await?;
    let session = connection
        .transaction(async |connection| {
            // The password may have been reset while it was being verified.
            let user_id = user
                .filter(users::password_hash.eq(password_hash))
                .select(users::id)
                .for_no_key_update()
                .get_result(connection)
                .await
                .optional()?
                .ok_or_else(create_credentials_error)?;
            start_session(&state, connection, user_id).await
        })
        .await?;
    session.publish_restoration(&state);
    Ok(Json(session))
}

#[utoipa::path(security(()), request_body = RefreshTokenRequest, responses((status = 200, body = SessionResponse)))]
#[post("/auth/refresh")]
pub async fn refresh_session(
    state: State,
    address: ClientAddress,
    body: JsonBody<RefreshTokenRequest>,
) -> ApiResult<Json<SessionResponse>> {
    let RefreshTokenRequest { refresh_token } = body.validate()?;
    REFRESH_LIMIT.count_request(&state, address).await?;
    let mut connection = state.database.get_connection().await?;
    let session = connection
        .transaction(async |connection| {
            rotate_refresh_token(&state, connection, &refresh_token).await
        })
        .await?;
    Ok(Json(session))
}

/// Ends a session. It takes the refresh token, so it works after the access token has expired.
#[utoipa::path(security(()), request_body = RefreshTokenRequest, responses((status = 204)))]
#[post("/auth/logout")]
pub async fn sign_out(
    state: State,
    body: JsonBody<RefreshTokenRequest>,
) -> ApiResult<HttpResponse> {
    let RefreshTokenRequest { refresh_token } = body.validate()?;
    let mut connection = state.database.get_connection().await?;
    if let Some(event) = end_session(&mut connection, &refresh_token).await? {
        state.event_bus.publish_event(event);
    }
    Ok(HttpResponse::NoContent().finish())
}

/// For a statement that writes `users.email`.
pub fn convert_duplicate_email(error: DieselError) -> ApiError {
    match error {
        DieselError::DatabaseError(DatabaseErrorKind::UniqueViolation, _) => {
            ApiError::new(ErrorCode::EmailTaken, "email belongs to another account")
        }
        _ => error.into(),
    }
}
