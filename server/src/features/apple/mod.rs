//! Sign in with Apple.

mod accounts;
mod handlers;
mod identity_tokens;
mod token_jobs;

use std::time::Duration;

pub use identity_tokens::AppleKeyCache;
pub use token_jobs::{
    ExchangeAppleCode, RevokeAppleToken, revoke_apple_authorization, sign_client_secret,
};
use utoipa_actix_web::service_config::ServiceConfig;

const APPLE_ISSUER: &str = "https://appleid.apple.com";
const REQUEST_TIMEOUT: Duration = Duration::from_secs(10);

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(handlers::sign_in_with_apple)
        .service(handlers::complete_profile_update);
}

fn create_http_client() -> reqwest::Result<reqwest::Client> {
    reqwest::Client::builder().timeout(REQUEST_TIMEOUT).build()
}
