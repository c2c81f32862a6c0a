//! Apple requires that deleting an account revokes its authorization, which takes a refresh token.

use anyhow::Context;
use chrono::Utc;
use diesel::prelude::*;
use diesel_async::{AsyncConnection, RunQueryDsl};
use jsonwebtoken::{Algorithm, EncodingKey, Header};
use reqwest::{Response, StatusCode};
use serde::{Deserialize, Serialize};
use serde_json::json;
use uuid::Uuid;

use super::{APPLE_ISSUER, create_http_client};
use crate::{
    features::access::UserStatus,
    infrastructure::{
        config::AppleConfig,
        database::DatabaseConnection,
        error::ApiResult,
        job_queue::{Job, enqueue_job},
        schema::{apple_identities, users},
        state::AppState,
    },
};

const CLIENT_SECRET_LIFETIME_SECONDS: i64 = 300;

#[derive(Serialize, Deserialize)]
pub struct ExchangeAppleCode {
    pub user_id: Uuid,
    pub authorization_code: String,
}

#[derive(Serialize, Deserialize)]
pub struct RevokeAppleToken {
    refresh_token: String,
}

#[derive(Deserialize)]
struct TokenResponse {
    refresh_token: String,
}

impl Job for ExchangeAppleCode {
    const KIND: &str = "exchange_apple_code";

    async fn run(self, state: &AppState) -> anyhow::Result<()> {
        let fields = [
            ("grant_type", "authorization_code"),
            ("code", &self.authorization_code),
        ];
        let response = post_to_apple(state, "/auth/token", fields).await?;
        if response.status() == StatusCode::BAD_REQUEST {
            // A code lasts five minutes and works once, so a retry cannot succeed.
            tracing::warn!("Apple refused an authorization code; check the APPLE_* variables");
            return Ok(());
        }
        let TokenResponse { refresh_token } = response.error_for_status()?.json().await?;
        let mut connection = state.database.get_connection().await?;
        connection
            .transaction(async |connection| {
                store_refresh_token(connection, self.user_id, refresh_token).await
            })
            .await?;
        Ok(())
    }
}

impl Job for RevokeAppleToken {
    const KIND: &str = "revoke_apple_token";

    async fn run(self, state: &AppState) -> anyhow::Result<()> {
        let fields = [
            ("token_type_hint", "refresh_token"),
            ("token", &self.refresh_token),
        ];
        post_to_apple(state, "/auth/revoke", fields)
            .await?
            .error_for_status()?;
        Ok(())
    }
}

async fn store_refresh_token(
    connection: &mut DatabaseConnection,
    user_id: Uuid,
    refresh_token: String,
) -> ApiResult<()> {
    let status: Option<UserStatus> = users::table
        .find(user_id)
        .select(users::status)
        .for_share()
        .get_result(connection)
        .await
        .optional()?;
    if status.is_none_or(|status| status == UserStatus::Deleted) {
        return enqueue_job(connection, &RevokeAppleToken { refresh_token }).await;
    }
    diesel::update(apple_identities::table.filter(apple_identities::user_id.eq(user_id)))
        .set(apple_identities::refresh_token.eq(refresh_token))
        .execute(connection)
        .await?;
    Ok(())
}

/// Schedules the revocation, if the user has an Apple token. Call this in a transaction.
pub async fn revoke_apple_authorization(
    connection: &mut DatabaseConnection,
    user_id: Uuid,
) -> ApiResult<()> {
    let identity = apple_identities::table.filter(apple_identities::user_id.eq(user_id));
    let token: Option<Option<String>> = identity
        .select(apple_identities::refresh_token)
        .get_result(connection)
        .await
        .optional()?;
    let Some(refresh_token) = token.flatten() else {
        return Ok(());
    };
    diesel::update(identity)
        .set(apple_identities::refresh_token.eq(None::<String>))
        .execute(connection)
        .await?;
    enqueue_job(connection, &RevokeAppleToken { refresh_token }).await
}

async fn post_to_apple(
    state: &AppState,
    path: &str,
    fields: [(&str, &str); 2],
) -> anyhow::Result<Response> {
    let config = state
        .config
        .apple
        .as_ref()
        .context("APPLE_* variables are not set")?;
    let client_secret = sign_client_secret(config)?;
    let credentials = [
        ("client_id", config.apple_client_id.as_str()),
        ("client_secret", &client_secret),
    ];
    let url = state.config.apple_base_url.join(path)?;
    Ok(create_http_client()?
        .post(url)
        .form(&[credentials, fields].concat())
        .send()
        .await?)
}

pub fn sign_client_secret(config: &AppleConfig) -> anyhow::Result<String> {
    let key = EncodingKey::from_ec_pem(config.apple_private_key.as_bytes())
        .context("APPLE_PRIVATE_KEY is not the content of a .p8 file")?;
    let header = Header {
        kid: Some(config.apple_key_id.clone()),
        ..Header::new(Algorithm::ES256)
    };
    let now = Utc::now().timestamp();
    let claims = json!({
        "iss": config.apple_team_id,
        "sub": config.apple_client_id,
        "aud": APPLE_ISSUER,
        "iat": now,
        "exp": now + CLIENT_SECRET_LIFETIME_SECONDS,
    });
    Ok(jsonwebtoken::encode(&header, &claims, &key)?)
}
