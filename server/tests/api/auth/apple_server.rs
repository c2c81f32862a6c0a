use std::{collections::HashMap, sync::LazyLock};

use actix_web::{
    App, HttpResponse, HttpServer,
    web::{self, Data, Form, Json},
};
use aws_lc_rs::{
    rand::SystemRandom,
    rsa::{self, KeySize},
    signature::{ECDSA_P256_SHA256_FIXED_SIGNING, EcdsaKeyPair, KeyPair, RSA_PKCS1_SHA256},
};
use base64::{Engine, prelude::*};
use kotenou_server::infrastructure::config::{AppleConfig, Config};
use parking_lot::Mutex;

use crate::support::*;

pub const CLIENT_ID: &str = "example.kotenou";

pub static APPLE_KEY: LazyLock<rsa::KeyPair> = LazyLock::new(generate_rsa_key);

type FormFields = Form<HashMap<String, String>>;

/// A loopback server with Apple's key, token and revocation routes.
pub struct FakeAppleServer {
    pub key_id: Mutex<&'static str>,
    pub revoked_tokens: Mutex<Vec<String>>,
}

impl FakeAppleServer {
    pub fn new() -> Data<Self> {
        Data::new(Self {
            key_id: Mutex::new("first"),
            revoked_tokens: Mutex::default(),
        })
    }

    /// Starts listening, and points `config` at this server.
    pub fn start(server: Data<Self>, config: &mut Config) {
        let http_server = HttpServer::new(move || {
            App::new()
                .app_data(server.clone())
                .route("/auth/keys", web::get().to(list_keys))
                .route("/auth/token", web::post().to(exchange_code))
                .route("/auth/revoke", web::post().to(revoke_token))
        });
        let http_server = http_server
            .workers(1)
            .disable_signals()
            .bind("127.0.0.1:0")
            .unwrap();
        config.apple_base_url = format!("http://{}", http_server.addrs()[0])
            .parse()
            .unwrap();
        config.apple = Some(AppleConfig {
            apple_client_id: CLIENT_ID.to_owned(),
            apple_team_id: "TEAM".to_owned(),
            apple_key_id: "KEY".to_owned(),
            apple_private_key: generate_private_key_pem(),
        });
        tokio::spawn(http_server.run());
    }

    pub fn sign_identity_token(&self, key: &rsa::KeyPair, claims: Value) -> String {
        let header = json!({ "alg": "RS256", "kid": *self.key_id.lock() });
        let message = [header, claims]
            .map(|part| BASE64_URL_SAFE_NO_PAD.encode(part.to_string()))
            .join(".");
        let mut signature = vec![0; key.public_modulus_len()];
        key.sign(
            &RSA_PKCS1_SHA256,
            &SystemRandom::new(),
            message.as_bytes(),
            &mut signature,
        )
        .unwrap();
        format!("{message}.{}", BASE64_URL_SAFE_NO_PAD.encode(signature))
    }
}

pub fn generate_rsa_key() -> rsa::KeyPair {
    rsa::KeyPair::generate(KeySize::Rsa2048).unwrap()
}

fn generate_private_key_pem() -> String {
    let key = EcdsaKeyPair::generate_pkcs8(&ECDSA_P256_SHA256_FIXED_SIGNING, &SystemRandom::new())
        .unwrap();
    format!(
        "-----BEGIN PRIVATE KEY-----\n{}\n-----END PRIVATE KEY-----",
        BASE64_STANDARD.encode(key)
    )
}

async fn list_keys(server: Data<FakeAppleServer>) -> Json<Value> {
    let modulus = BASE64_URL_SAFE_NO_PAD.encode(
        APPLE_KEY
            .public_key()
            .modulus()
            .big_endian_without_leading_zero(),
    );
    let key = json!({ "kty": "RSA", "alg": "RS256", "kid": *server.key_id.lock(), "n": modulus, "e": "AQAB" });
    Json(json!({ "keys": [key] }))
}

async fn exchange_code(fields: FormFields) -> Json<Value> {
    Json(json!({ "refresh_token": format!("token-for-{}", fields["code"]) }))
}

async fn revoke_token(server: Data<FakeAppleServer>, fields: FormFields) -> HttpResponse {
    server.revoked_tokens.lock().push(fields["token"].clone());
    HttpResponse::Ok().finish()
}
