use std::time::Duration;

use chrono::Utc;
use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use diesel_derive_enum::DbEnum;
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use crate::infrastructure::{
    database::DatabaseConnection,
    error::{ApiError, ApiResult, ErrorCode},
    job_queue::Job,
    schema::{mailed_codes, users},
    state::AppState,
};

const CODE_LIFETIME: Duration = Duration::from_mins(30);
const MAX_ATTEMPT_COUNT: i32 = 5;

#[derive(Clone, Copy, Debug, DbEnum)]
#[ExistingTypePath = "crate::infrastructure::schema::sql_types::CodePurpose"]
pub enum CodePurpose {
    EmailConfirmation,
    PasswordReset,
}

/// A code that was typed correctly and is not used up yet.
#[derive(Queryable, Selectable)]
#[diesel(table_name = mailed_codes)]
pub struct VerifiedCode {
    pub user_id: Uuid,
    purpose: CodePurpose,
    code_hash: Vec<u8>,
}

/// Creates an 8-digit code, which replaces the user's previous code for `purpose`.
pub async fn issue_code(
    state: &AppState,
    user_id: Uuid,
    email: &str,
    purpose: CodePurpose,
) -> ApiResult<String> {
    let code = format!(
        "{:04} {:04}",
        rand::random_range(0..10_000),
        rand::random_range(0..10_000)
    );
    let values = (
        mailed_codes::code_hash.eq(hash_code(state, email, &code)),
        mailed_codes::attempt_count.eq(0),
        mailed_codes::expires_at.eq(Utc::now() + CODE_LIFETIME),
    );
    diesel::insert_into(mailed_codes::table)
        .values((
            mailed_codes::user_id.eq(user_id),
            mailed_codes::purpose.eq(purpose),
            values.clone(),
        ))
        .on_conflict((mailed_codes::user_id, mailed_codes::purpose))
        .do_update()
        .set(values)
        .execute(&mut state.database.get_connection().await?)
        .await?;
    Ok(code)
}

/// Counts a guess of the code that was mailed to `email`. The caller must hold no connection.
pub async fn verify_code(
    state: &AppState,
    email: &str,
    purpose: CodePurpose,
    typed_code: &str,
) -> ApiResult<VerifiedCode> {
    let user_ids = users::table
        .filter(users::email.eq(email))
        .select(users::id);
    // The attempt is committed before the comparison, so that parallel guesses all count.
    diesel::update(mailed_codes::table)
        .filter(mailed_codes::user_id.eq_any(user_ids))
        .filter(mailed_codes::purpose.eq(purpose))
        .filter(mailed_codes::expires_at.gt(Utc::now()))
        .filter(mailed_codes::attempt_count.lt(MAX_ATTEMPT_COUNT))
        .set(mailed_codes::attempt_count.eq(mailed_codes::attempt_count + 1))
        .returning(VerifiedCode::as_returning())
        .get_result(&mut state.database.get_connection().await?)
        .await
        .optional()?
        .filter(|code| code.code_hash == hash_code(state, email, typed_code))
        .ok_or_else(create_code_error)
}

/// Uses up `code`. Call this in the transaction that it authorizes, so that a failure keeps it.
pub async fn consume_code(
    connection: &mut DatabaseConnection,
    code: &VerifiedCode,
) -> ApiResult<()> {
    let row_count = diesel::delete(mailed_codes::table.find((code.user_id, code.purpose)))
        .filter(mailed_codes::code_hash.eq(&code.code_hash))
        .execute(connection)
        .await?;
    if row_count == 0 {
        return Err(create_code_error());
    }
    Ok(())
}

fn create_code_error() -> ApiError {
    ApiError::new(ErrorCode::InvalidCode, "code is wrong, expired or used")
}

// The address is part of the hash, so that changing it voids the code.
fn hash_code(state: &AppState, email: &str, code: &str) -> Vec<u8> {
    let digits: String = code.chars().filter(char::is_ascii_digit).collect();
    state
        .token_keys
        .hash_with_secret(&format!("mailed code\n{email}\n{digits}"))
}

#[derive(Serialize, Deserialize)]
pub struct DeleteExpiredCodes;

impl Job for DeleteExpiredCodes {
    const KIND: &str = "delete_expired_codes";

    async fn run(self, state: &AppState) -> anyhow::Result<()> {
        diesel::delete(mailed_codes::table.filter(mailed_codes::expires_at.lt(Utc::now())))
            .execute(&mut state.database.get_connection().await?)
            .await?;
        Ok(())
    }
}
