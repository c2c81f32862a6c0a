use std::time::Duration;

use actix_web::{HttpResponse, post, web::Json};
use diesel::prelude::*;
use diesel_async::{AsyncConnection, RunQueryDsl};
use garde::Validate;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    features::{
        access::Viewer,
        account::{CurrentUser, load_current_user},
        mail::{CodePurpose, Mail, consume_code, enqueue_mail, verify_code},
    },
    infrastructure::{
        database::DatabaseConnection, error::ApiResult, language::Language, rate_limit::RateLimit,
        schema::users, state::State, text::Text, validation::JsonBody,
    },
};

const MAIL_LIMIT: RateLimit = RateLimit::new("email_confirmation", 5, Duration::from_hours(1));

#[derive(Deserialize, ToSchema, Validate)]
#[garde(context(Language))]
#[garde(allow_unvalidated)]
pub struct ConfirmEmailRequest {
    /// The 8 mailed digits. Other characters are ignored.
    code: Text,
}

/// Mails a new confirmation code.
#[utoipa::path(responses((status = 204)))]
#[post("/me/email-confirmation")]
pub async fn request_email_confirmation(state: State, viewer: Viewer) -> ApiResult<HttpResponse> {
    MAIL_LIMIT.count_request(&state, viewer.user_id).await?;
    let mut connection = state.database.get_connection().await?;
    enqueue_mail(&mut connection, viewer.user_id, Mail::EmailConfirmation).await?;
    Ok(HttpResponse::NoContent().finish())
}

#[utoipa::path(request_body = ConfirmEmailRequest, responses((status = 200, body = CurrentUser)))]
#[post("/me/email-confirmation/confirm")]
pub async fn confirm_email(
    state: State,
    viewer: Viewer,
    body: JsonBody<ConfirmEmailRequest>,
) -> ApiResult<Json<CurrentUser>> {
    let ConfirmEmailRequest { code } = body.validate()?;
    let user =
        load_current_user(&mut *state.database.get_connection().await?, viewer.user_id).await?;
    let code = verify_code(&state, &user.email, CodePurpose::EmailConfirmation, &code).await?;

    let mut connection = state.database.get_connection().await?;
    let user = connection
        .transaction(async |connection| {
            consume_code(connection, &code).await?;
            mark_email_confirmed(connection, user.id, &user.email).await
        })
        .await?;
    Ok(Json(user))
}

/// Fails if the user's address is no longer `email`.
pub async fn mark_email_confirmed(
    connection: &mut DatabaseConnection,
    user_id: Uuid,
    email: &str,
) -> ApiResult<CurrentUser> {
    Ok(diesel::update(users::table.find(user_id))
        .filter(users::email.eq(email))
        .set(users::email_confirmed.eq(true))
        .returning(CurrentUser::as_returning())
        .get_result(connection)
        .await?)
}
