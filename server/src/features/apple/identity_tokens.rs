use std::time::{Duration, Instant};

use jsonwebtoken::{Algorithm, DecodingKey, Validation, jwk::JwkSet};
use parking_lot::Mutex;
use serde::Deserialize;
use serde_with::{DisplayFromStr, PickFirst, serde_as};

use super::{APPLE_ISSUER, create_http_client};
use crate::{
    features::account::Email,
    infrastructure::{
        error::{ApiError, ApiResult, ErrorCode},
        state::AppState,
    },
};

const KEY_CACHE_LIFETIME: Duration = Duration::from_hours(6);

#[serde_as]
#[derive(Deserialize)]
pub struct IdentityClaims {
    pub sub: String,
    pub email: Option<Email>,
    /// Apple sends a boolean or a string.
    #[serde_as(as = "PickFirst<(_, DisplayFromStr)>")]
    #[serde(default)]
    pub email_verified: bool,
    nonce: String,
}

/// Apple's published keys and the time they were fetched.
#[derive(Default)]
pub struct AppleKeyCache(Mutex<Option<(JwkSet, Instant)>>);

impl AppleKeyCache {
    pub async fn verify_identity_token(
        &self,
        state: &AppState,
        identity_token: &str,
        nonce: &str,
    ) -> ApiResult<IdentityClaims> {
        let Some(apple_config) = &state.config.apple else {
            return Err(ApiError::new(
                ErrorCode::AppleSignInDisabled,
                "APPLE_* variables are not set",
            ));
        };
        let header = jsonwebtoken::decode_header(identity_token).map_err(create_token_error)?;
        let key = self
            .find_key(state, &header.kid.unwrap_or_default())
            .await?;

        let mut validation = Validation::new(Algorithm::RS256);
        validation.set_issuer(&[APPLE_ISSUER]);
        validation.set_audience(&[&apple_config.apple_client_id]);
        validation.set_required_spec_claims(&["iss", "aud", "exp", "sub"]);
        let claims: IdentityClaims = jsonwebtoken::decode(identity_token, &key, &validation)
            .map_err(create_token_error)?
            .claims;
        if claims.nonce != nonce {
            return Err(create_token_error("nonce differs"));
        }
        Ok(claims)
    }

    /// Fetches the keys again for an unknown `key_id`, since Apple rotates them.
    async fn find_key(&self, state: &AppState, key_id: &str) -> ApiResult<DecodingKey> {
        let cached_key = self.0.lock().as_ref().and_then(|(keys, fetch_time)| {
            keys.find(key_id)
                .filter(|_| fetch_time.elapsed() < KEY_CACHE_LIFETIME)
                .cloned()
        });
        let key = match cached_key {
            Some(key) => key,
            None => {
                let keys = fetch_keys(state).await.map_err(ApiError::unavailable)?;
                let key = keys.find(key_id).cloned();
                *self.0.lock() = Some((keys, Instant::now()));
                key.ok_or_else(|| create_token_error("kid is unknown"))?
            }
        };
        DecodingKey::from_jwk(&key).map_err(ApiError::unavailable)
    }
}

async fn fetch_keys(state: &AppState) -> anyhow::Result<JwkSet> {
    let url = state.config.apple_base_url.join("/auth/keys")?;
    Ok(create_http_client()?
        .get(url)
        .send()
        .await?
        .error_for_status()?
        .json()
        .await?)
}

pub fn create_token_error(cause: impl std::fmt::Display) -> ApiError {
    ApiError::new(
        ErrorCode::InvalidAppleToken,
        format!("identityToken is invalid: {cause}"),
    )
}
