use actix_web::{
    post,
    web::{Data, Json},
};
use diesel::prelude::*;
use diesel_async::{AsyncConnection, RunQueryDsl};
use garde::Validate;
use serde::Deserialize;
use utoipa::ToSchema;

use super::{AppleKeyCache, ExchangeAppleCode, accounts::resolve_apple_user};
use crate::{
    features::{
        access::Viewer,
        account::{CurrentUser, Email, check_display_name, check_email, load_current_user},
        auth::{ADDRESS_LIMIT, SessionResponse, convert_duplicate_email, start_session},
        mail::{Mail, enqueue_mail},
    },
    infrastructure::{
        client_address::ClientAddress,
        error::ApiResult,
        job_queue::enqueue_job,
        language::Language,
        schema::users,
        state::State,
        text::{Text, fold_text},
        validation::JsonBody,
    },
};

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
#[garde(context(Language))]
#[garde(allow_unvalidated)]
pub struct AppleSignInRequest {
    identity_token: String,
    /// The value that the app passed to Apple.
    nonce: String,
    authorization_code: Option<Text>,
    /// Must be true when the sign-in creates an account.
    #[serde(default)]
    accepted_terms: bool,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
#[garde(context(Language))]
pub struct ProfileUpdateRequest {
    #[garde(custom(check_email))]
    email: Email,
    #[garde(custom(check_display_name))]
    display_name: Text,
}

#[utoipa::path(security(()), request_body = AppleSignInRequest, responses((status = 200, body = SessionResponse)))]
#[post("/auth/apple")]
pub async fn sign_in_with_apple(
    state: State,
    key_cache: Data<AppleKeyCache>,
    address: ClientAddress,
    language: Language,
    body: JsonBody<AppleSignInRequest>,
) -> ApiResult<Json<SessionResponse>> {
    let request = body.validate()?;
    ADDRESS_LIMIT.count_request(&state, address).await?;
    let claims = key_cache
        .verify_identity_token(&state, &request.identity_token, &request.nonce)
        .await?;

    let mut connection = state.database.get_connection().await?;
    let session = connection
        .transaction(async |connection| {
            let user_id =
                resolve_apple_user(connection, &claims, request.accepted_terms, language).await?;
            if let Some(authorization_code) = request.authorization_code.map(String::from) {
                enqueue_job(
                    connection,
                    &ExchangeAppleCode {
                        user_id,
                        authorization_code,
                    },
                )
                .await?;
            }
            start_session(&state, connection, user_id).await
        })
        .await?;
    session.publish_restoration(&state);
    Ok(Json(session))
}

/// The one-time update of an account whose `profileUpdateDone` is false; it changes nothing
/// for any other account. A changed address is unconfirmed.
#[utoipa::path(request_body = ProfileUpdateRequest, responses((status = 200, body = CurrentUser)))]
#[post("/me/profile-update")]
pub async fn complete_profile_update(
    state: State,
    viewer: Viewer,
    body: JsonBody<ProfileUpdateRequest>,
) -> ApiResult<Json<CurrentUser>> {
    let ProfileUpdateRequest {
        email,
        display_name,
    } = body.validate()?;
    let mut connection = state.database.get_connection().await?;
    let user = connection
        .transaction(async |connection| {
            let row_count = diesel::update(
                users::table
                    .find(viewer.user_id)
                    .filter(users::profile_update_done.eq(false)),
            )
            .set((
                users::email_confirmed
                    .eq(users::email_confirmed.and(users::email.eq(email.as_str()))),
                users::email.eq(email.as_str()),
                users::display_name.eq(&*display_name),
                users::search_name.eq(fold_text(&display_name)),
                users::profile_update_done.eq(true),
            ))
            .execute(connection)
            .await
            .map_err(convert_duplicate_email)?;
            let user = load_current_user(connection, viewer.user_id).await?;
            if row_count == 1 && !user.email_confirmed {
                enqueue_mail(connection, user.id, Mail::EmailConfirmation).await?;
            }
            ApiResult::Ok(user)
        })
        .await?;
    Ok(Json(user))
}
