use futures_util::future::join_all;
use jsonwebtoken::{EncodingKey, Header};

use crate::support::*;

async fn refresh_session(app: &TestApp, user: &TestUser) -> ApiResponse {
    app.post(
        "/auth/refresh",
        json!({ "refreshToken": user.refresh_token }),
    )
    .await
}

async fn sign_token(app: &TestApp, secret: &str, lifetime_seconds: i64) -> String {
    let session_id = app.query_value("SELECT id FROM sessions").await;
    let claims =
        json!({ "sid": session_id, "exp": chrono::Utc::now().timestamp() + lifetime_seconds });
    let key = EncodingKey::from_secret(secret.as_bytes()).unwrap();
    jsonwebtoken::encode(&Header::default(), &claims, &key).unwrap()
}

#[actix_web::test]
async fn refresh_token_stays_valid_when_the_response_is_lost() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    refresh_session(&app, &user).await.expect_success();

    let refreshed_user = app.parse_session(refresh_session(&app, &user).await);

    assert_eq!(refreshed_user.get("/me").await.status, 200);
}

#[actix_web::test]
async fn refresh_token_ends_when_its_successor_is_used() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let refreshed_user = app.parse_session(refresh_session(&app, &user).await);
    refresh_session(&app, &refreshed_user)
        .await
        .expect_success();

    refresh_session(&app, &user)
        .await
        .assert_error(401, "unauthenticated");
}

#[actix_web::test]
async fn every_concurrent_refresh_returns_a_usable_token() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    let responses = join_all((0..4).map(|_| refresh_session(&app, &user))).await;

    for response in responses {
        assert_eq!(
            refresh_session(&app, &app.parse_session(response))
                .await
                .status,
            200
        );
    }
}

#[actix_web::test]
async fn expired_session_cannot_be_refreshed() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    app.execute_sql("UPDATE sessions SET expires_at = now()")
        .await;

    refresh_session(&app, &user)
        .await
        .assert_error(401, "unauthenticated");
}

#[actix_web::test]
async fn job_deletes_expired_sessions() {
    let app = TestApp::start().await;
    app.create_user().await;
    app.execute_sql("UPDATE sessions SET expires_at = now()")
        .await;

    app.run_jobs("delete_expired_sessions").await;

    assert_eq!(
        app.query_value("SELECT count(*) FROM refresh_tokens").await,
        0
    );
}

#[actix_web::test]
async fn sign_out_ends_only_its_own_session() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let other_device = app.parse_session(app.sign_in(&user.email, PASSWORD).await);

    app.post(
        "/auth/logout",
        json!({ "refreshToken": user.refresh_token }),
    )
    .await
    .expect_success();

    user.get("/me").await.assert_error(401, "unauthenticated");
    assert_eq!(other_device.get("/me").await.status, 200);
}

#[actix_web::test]
async fn access_token_is_refused_after_its_expiry() {
    let app = TestApp::start().await;
    app.create_user().await;

    let current_token = sign_token(&app, &app.config.jwt_secret, 60).await;
    let expired_token = sign_token(&app, &app.config.jwt_secret, -2).await;

    assert_eq!(app.with_token(&current_token).get("/me").await.status, 200);
    assert_eq!(app.with_token(&expired_token).get("/me").await.status, 401);
}

#[actix_web::test]
async fn access_token_signed_with_another_secret_is_refused() {
    let app = TestApp::start().await;
    app.create_user().await;

    let token = sign_token(&app, &"x".repeat(32), 60).await;

    app.with_token(&token)
        .get("/me")
        .await
        .assert_error(401, "unauthenticated");
}
