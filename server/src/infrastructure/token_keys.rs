use std::time::Duration;

use aws_lc_rs::hmac;
use chrono::Utc;
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::error::{ApiError, ApiResult, ErrorCode};

const ACCESS_TOKEN_LIFETIME: Duration = Duration::from_mins(15);

#[derive(Serialize, Deserialize)]
struct AccessClaims {
    /// The session id.
    sid: Uuid,
    exp: i64,
}

/// The keys derived from `JWT_SECRET`.
pub struct TokenKeys {
    encoding_key: EncodingKey,
    decoding_key: DecodingKey,
    validation: Validation,
    hash_key: hmac::Key,
}

impl TokenKeys {
    pub fn new(jwt_secret: &str) -> anyhow::Result<Self> {
        let mut validation = Validation::new(Algorithm::HS256);
        validation.leeway = 0;
        Ok(Self {
            encoding_key: EncodingKey::from_secret(jwt_secret.as_bytes())?,
            decoding_key: DecodingKey::from_secret(jwt_secret.as_bytes())?,
            validation,
            hash_key: hmac::Key::new(hmac::HMAC_SHA256, jwt_secret.as_bytes()),
        })
    }

    /// A hash that cannot be reversed by guessing, even by someone who can read the database.
    pub fn hash_with_secret(&self, text: &str) -> Vec<u8> {
        hmac::sign(&self.hash_key, text.as_bytes())
            .as_ref()
            .to_vec()
    }

    pub fn sign_access_token(&self, session_id: Uuid) -> ApiResult<String> {
        let claims = AccessClaims {
            sid: session_id,
            exp: (Utc::now() + ACCESS_TOKEN_LIFETIME).timestamp(),
        };
        jsonwebtoken::encode(&Header::new(Algorithm::HS256), &claims, &self.encoding_key)
            .map_err(ApiError::internal)
    }

    /// Returns the token's session id. The session may have ended since.
    pub fn verify_access_token(&self, access_token: &str) -> ApiResult<Uuid> {
        jsonwebtoken::decode::<AccessClaims>(access_token, &self.decoding_key, &self.validation)
            .map(|token| token.claims.sid)
            .map_err(|_| {
                ApiError::new(
                    ErrorCode::Unauthenticated,
                    "access token is invalid or expired",
                )
            })
    }
}
