use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use uuid::Uuid;

use super::identity_tokens::{IdentityClaims, create_token_error};
use crate::{
    features::auth::convert_duplicate_email,
    infrastructure::{
        database::DatabaseConnection,
        error::{ApiError, ApiResult, ErrorCode},
        language::Language,
        schema::{apple_identities, users},
    },
};

/// Returns the user of an Apple identity, after linking or creating one for a new identity.
/// Call this in a transaction.
pub async fn resolve_apple_user(
    connection: &mut DatabaseConnection,
    claims: &IdentityClaims,
    accepted_terms: bool,
    language: Language,
) -> ApiResult<Uuid> {
    // The lock keeps a password reset from unlinking the identity before the session exists.
    let identity = apple_identities::table
        .find(&claims.sub)
        .select(apple_identities::user_id)
        .for_key_share();
    if let Some(user_id) = identity.get_result(connection).await.optional()? {
        return Ok(user_id);
    }

    let email = claims
        .email
        .as_ref()
        .ok_or_else(|| create_token_error("email is missing"))?
        .as_str();
    let existing_user: Option<(Uuid, bool)> = users::table
        .filter(users::email.eq(email))
        .select((users::id, users::email_confirmed))
        .get_result(connection)
        .await
        .optional()?;
    let user_id = match existing_user {
        Some((user_id, true)) if claims.email_verified => user_id,
        Some(_) => {
            let detail = "email must be verified by both Apple and the existing account";
            return Err(ApiError::new(ErrorCode::AppleLinkRefused, detail));
        }
        None if !accepted_terms => {
            return Err(ApiError::invalid_field(
                "acceptedTerms",
                language.translate("validation.terms"),
            ));
        }
        None => diesel::insert_into(users::table)
            .values((
                users::email.eq(email),
                users::email_confirmed.eq(claims.email_verified),
                users::language.eq(language),
            ))
            .returning(users::id)
            .get_result(connection)
            .await
            .map_err(convert_duplicate_email)?,
    };
    diesel::insert_into(apple_identities::table)
        .values((
            apple_identities::subject.eq(&claims.sub),
            apple_identities::user_id.eq(user_id),
        ))
        .on_conflict(apple_identities::user_id)
        .do_update()
        .set(apple_identities::subject.eq(&claims.sub))
        .execute(connection)
        .await?;
    Ok(user_id)
}
