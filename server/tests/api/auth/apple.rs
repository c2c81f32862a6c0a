use actix_web::web::Data;
use aws_lc_rs::rsa::KeyPair;
use chrono::Utc;

use super::apple_server::{APPLE_KEY, CLIENT_ID, FakeAppleServer, generate_rsa_key};
use crate::support::*;

struct AppleFixture {
    app: TestApp,
    apple_server: Data<FakeAppleServer>,
}

impl AppleFixture {
    async fn create() -> Self {
        let apple_server = FakeAppleServer::new();
        let app = TestApp::start_with_config(|config| {
            FakeAppleServer::start(apple_server.clone(), config)
        })
        .await;
        Self { app, apple_server }
    }

    async fn sign_in(&self, claims: Value) -> ApiResponse {
        self.sign_in_with_key(&APPLE_KEY, claims).await
    }

    async fn sign_in_with_key(&self, key: &KeyPair, claims: Value) -> ApiResponse {
        let defaults = json!({
            "iss": "https://appleid.apple.com",
            "aud": CLIENT_ID,
            "exp": Utc::now().timestamp() + 600,
            "sub": "001804.apple-user",
            "email": "rose@kotenou.example",
            "email_verified": "true",
            "nonce": "expected-nonce",
        });
        let body = json!({
            "identityToken": self.apple_server.sign_identity_token(key, merge_json(defaults, claims)),
            "nonce": "expected-nonce",
            "authorizationCode": "code",
            "acceptedTerms": true,
        });
        self.app.post("/auth/apple", body).await
    }

    async fn create_confirmed_user(&self) -> TestUser {
        let user = self.app.create_user().await;
        self.app
            .execute_sql("UPDATE users SET email_confirmed = true")
            .await;
        user
    }

    async fn update_legacy_account(&self, email: &str) -> Value {
        let user = self.app.parse_session(self.sign_in(json!({})).await);
        self.app
            .execute_sql("UPDATE users SET profile_update_done = false")
            .await;
        let body = json!({ "email": email, "displayName": "Rose" });
        user.post("/me/profile-update", body).await.expect_success()
    }
}

async fn assert_claims_refused(claims: Value) {
    AppleFixture::create()
        .await
        .sign_in(claims)
        .await
        .assert_error(401, "invalid_apple_token");
}

#[actix_web::test]
async fn wrong_audience_is_refused() {
    assert_claims_refused(json!({ "aud": "example.other-app" })).await;
}

#[actix_web::test]
async fn wrong_issuer_is_refused() {
    assert_claims_refused(json!({ "iss": "https://issuer.example" })).await;
}

#[actix_web::test]
async fn wrong_nonce_is_refused() {
    assert_claims_refused(json!({ "nonce": "other-nonce" })).await;
}

#[actix_web::test]
async fn expired_token_is_refused() {
    assert_claims_refused(json!({ "exp": Utc::now().timestamp() - 120 })).await;
}

#[actix_web::test]
async fn wrong_signature_is_refused() {
    let fixture = AppleFixture::create().await;

    let response = fixture
        .sign_in_with_key(&generate_rsa_key(), json!({}))
        .await;

    response.assert_error(401, "invalid_apple_token");
}

#[actix_web::test]
async fn account_is_identified_by_subject_not_email() {
    let fixture = AppleFixture::create().await;
    let user = fixture.app.parse_session(fixture.sign_in(json!({})).await);

    let response = fixture
        .sign_in(json!({ "email": "changed@kotenou.example" }))
        .await;

    assert_eq!(response.body["user"]["id"], user.id);
}

#[actix_web::test]
async fn unknown_key_id_fetches_the_keys_again() {
    let fixture = AppleFixture::create().await;
    fixture.sign_in(json!({})).await.expect_success();

    *fixture.apple_server.key_id.lock() = "second";

    assert_eq!(fixture.sign_in(json!({})).await.status, 200);
}

#[actix_web::test]
async fn identity_links_to_an_account_when_both_verified_the_address() {
    let fixture = AppleFixture::create().await;
    let user = fixture.create_confirmed_user().await;

    let response = fixture
        .sign_in(json!({ "email": user.email, "email_verified": true }))
        .await;

    assert_eq!(response.body["user"]["id"], user.id);
}

#[actix_web::test]
async fn identity_does_not_link_to_an_unconfirmed_account() {
    let fixture = AppleFixture::create().await;
    let user = fixture.app.create_user().await;

    fixture
        .sign_in(json!({ "email": user.email }))
        .await
        .assert_error(409, "apple_link_refused");
}

#[actix_web::test]
async fn identity_with_an_unverified_address_does_not_link() {
    let fixture = AppleFixture::create().await;
    let user = fixture.create_confirmed_user().await;

    let response = fixture
        .sign_in(json!({ "email": user.email, "email_verified": "false" }))
        .await;

    response.assert_error(409, "apple_link_refused");
}

#[actix_web::test]
async fn deleting_the_account_revokes_the_apple_token() {
    let fixture = AppleFixture::create().await;
    let user = fixture.app.parse_session(fixture.sign_in(json!({})).await);
    fixture.app.run_jobs("exchange_apple_code").await;

    user.delete("/me").await.expect_success();

    fixture.app.run_jobs("revoke_apple_token").await;
    assert_eq!(
        *fixture.apple_server.revoked_tokens.lock(),
        ["token-for-code"]
    );
}

#[actix_web::test]
async fn profile_update_keeps_an_unchanged_address_confirmed() {
    let user = AppleFixture::create()
        .await
        .update_legacy_account("Rose@kotenou.example")
        .await;

    assert_eq!(
        [&user["profileUpdateDone"], &user["emailConfirmed"]],
        [true, true]
    );
}

#[actix_web::test]
async fn profile_update_leaves_a_changed_address_unconfirmed() {
    let user = AppleFixture::create()
        .await
        .update_legacy_account("new@kotenou.example")
        .await;

    assert_eq!(user["emailConfirmed"], false);
}

#[actix_web::test]
async fn sign_in_is_refused_without_apple_configuration() {
    let app = TestApp::start().await;

    let response = app
        .post(
            "/auth/apple",
            json!({ "identityToken": "token", "nonce": "nonce" }),
        )
        .await;

    response.assert_error(403, "apple_sign_in_disabled");
}

#[actix_web::test]
async fn reset_of_an_unconfirmed_address_unlinks_the_identity() {
    let fixture = AppleFixture::create().await;
    let (app, email) = (&fixture.app, "other@kotenou.example");
    let user = fixture.update_legacy_account(email).await;
    app.post("/auth/password-reset", json!({ "email": email }))
        .await;
    let mail = app
        .smtp_server
        .wait_for_mail(email, "Reset your password")
        .await;
    let body = json!({ "email": email, "code": mail.extract_code(), "password": PASSWORD });
    app.post("/auth/password-reset/confirm", body)
        .await
        .expect_success();

    let session = fixture.sign_in(json!({})).await.expect_success();

    assert_ne!(session["user"]["id"], user["id"]);
}

#[actix_web::test]
async fn sign_in_during_the_unlinking_gets_no_session_of_that_account() {
    let fixture = AppleFixture::create().await;
    let user = fixture.update_legacy_account("other@kotenou.example").await;
    fixture.app.run_jobs("exchange_apple_code").await;
    let reset = "DELETE FROM apple_identities; UPDATE users SET email_confirmed = true";

    let response = fixture
        .app
        .commit_during_request(reset, fixture.sign_in(json!({})))
        .await;

    assert_ne!(response.expect_success()["user"]["id"], user["id"]);
}
