use argon2::{
    Argon2,
    password_hash::{PasswordHasher, PasswordVerifier, phc::PasswordHash},
};

use crate::infrastructure::{
    error::{ApiError, ApiResult},
    language::Language,
    state::AppState,
    text::Text,
    validation::check_length,
};

pub fn check_password(password: &Text, language: &Language) -> garde::Result {
    check_length(8, 128)(password, language)
}

pub async fn hash_password(state: &AppState, password: Text) -> ApiResult<String> {
    let task = move || {
        let hash = Argon2::default().hash_password(password.as_bytes());
        Ok(hash.map_err(ApiError::internal)?.to_string())
    };
    state.password_pool.run_task(task).await
}

/// Without `stored_hash` this still computes a hash, so that the response time does not reveal
/// whether an account exists.
pub async fn verify_password(
    state: &AppState,
    password: Text,
    stored_hash: Option<&str>,
) -> ApiResult<bool> {
    let Some(stored_hash) = stored_hash else {
        return hash_password(state, password).await.map(|_| false);
    };
    let hash = PasswordHash::new(stored_hash).map_err(ApiError::internal)?;
    let task = move || {
        Ok(Argon2::default()
            .verify_password(password.as_bytes(), &hash)
            .is_ok())
    };
    state.password_pool.run_task(task).await
}
