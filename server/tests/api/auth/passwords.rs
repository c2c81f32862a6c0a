use crate::support::*;

const NEW_PASSWORD: &str = "nouvo-modpas-2027";

/// A user who has received a reset code.
struct ResetFixture {
    app: TestApp,
    user: TestUser,
    code: String,
}

impl ResetFixture {
    async fn create() -> Self {
        let app = TestApp::start().await;
        let user = app.create_user().await;
        app.post("/auth/password-reset", json!({ "email": user.email }))
            .await
            .expect_success();
        let mail = app
            .smtp_server
            .wait_for_mail(&user.email, "Reset your password")
            .await;
        Self {
            code: mail.extract_code().to_owned(),
            app,
            user,
        }
    }

    async fn confirm_reset(&self, code: &str) -> ApiResponse {
        let body = json!({ "email": self.user.email, "code": code, "password": NEW_PASSWORD });
        self.app.post("/auth/password-reset/confirm", body).await
    }
}

async fn change_password(user: &TestUser, current_password: &str) -> ApiResponse {
    user.put(
        "/me/password",
        json!({ "currentPassword": current_password, "newPassword": NEW_PASSWORD }),
    )
    .await
}

#[actix_web::test]
async fn reset_replaces_the_password() {
    let fixture = ResetFixture::create().await;

    fixture.confirm_reset(&fixture.code).await.expect_success();

    assert_eq!(
        fixture
            .app
            .sign_in(&fixture.user.email, PASSWORD)
            .await
            .status,
        401
    );
    assert_eq!(
        fixture
            .app
            .sign_in(&fixture.user.email, NEW_PASSWORD)
            .await
            .status,
        200
    );
}

#[actix_web::test]
async fn reset_ends_existing_sessions() {
    let fixture = ResetFixture::create().await;

    fixture.confirm_reset(&fixture.code).await;

    fixture
        .user
        .get("/me")
        .await
        .assert_error(401, "unauthenticated");
}

#[actix_web::test]
async fn reset_confirms_the_address() {
    let fixture = ResetFixture::create().await;

    assert_eq!(
        fixture.confirm_reset(&fixture.code).await.body["user"]["emailConfirmed"],
        true
    );
}

#[actix_web::test]
async fn reset_code_works_once() {
    let fixture = ResetFixture::create().await;
    fixture.confirm_reset(&fixture.code).await.expect_success();

    fixture
        .confirm_reset(&fixture.code)
        .await
        .assert_error(422, "invalid_code");
}

#[actix_web::test]
async fn expired_reset_code_is_refused() {
    let fixture = ResetFixture::create().await;
    fixture
        .app
        .execute_sql("UPDATE mailed_codes SET expires_at = now()")
        .await;

    fixture
        .confirm_reset(&fixture.code)
        .await
        .assert_error(422, "invalid_code");
}

#[actix_web::test]
async fn five_wrong_guesses_void_the_reset_code() {
    let fixture = ResetFixture::create().await;
    for _ in 0..5 {
        fixture.confirm_reset("0").await;
    }

    fixture
        .confirm_reset(&fixture.code)
        .await
        .assert_error(422, "invalid_code");
}

#[actix_web::test]
async fn reset_request_succeeds_for_an_unknown_address() {
    let app = TestApp::start().await;

    let response = app
        .post(
            "/auth/password-reset",
            json!({ "email": "nobody@kotenou.example" }),
        )
        .await;

    assert_eq!(response.status, 204);
}

#[actix_web::test]
async fn password_change_ends_only_the_other_sessions() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let other_device = app.parse_session(app.sign_in(&user.email, PASSWORD).await);

    change_password(&user, PASSWORD).await.expect_success();

    assert_eq!(user.get("/me").await.status, 200);
    assert_eq!(other_device.get("/me").await.status, 401);
}

#[actix_web::test]
async fn password_change_requires_the_current_password() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    change_password(&user, "wrong-password")
        .await
        .assert_invalid_field("currentPassword");
}

#[actix_web::test]
async fn password_change_does_not_overwrite_a_concurrent_reset() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let reset = "UPDATE users SET password_hash = 'reset'";

    let response = app
        .commit_during_request(reset, change_password(&user, PASSWORD))
        .await;

    response.assert_invalid_field("currentPassword");
}

#[actix_web::test]
async fn fifth_guess_can_use_the_reset_code() {
    let fixture = ResetFixture::create().await;
    for _ in 0..4 {
        fixture.confirm_reset("0").await;
    }

    let response = fixture.confirm_reset(&fixture.code).await;

    assert_eq!(response.status, 200);
}

#[actix_web::test]
async fn concurrent_resets_use_the_code_once() {
    let fixture = ResetFixture::create().await;

    let responses = tokio::join!(
        fixture.confirm_reset(&fixture.code),
        fixture.confirm_reset(&fixture.code)
    );

    assert_eq!(sort_statuses(responses), [200, 422]);
}

#[actix_web::test]
async fn reset_that_fails_keeps_its_code() {
    let fixture = ResetFixture::create().await;
    let ResetFixture { app, code, .. } = &fixture;
    app.execute_sql("ALTER TABLE sessions ADD CONSTRAINT fault CHECK (false) NOT VALID")
        .await;
    fixture
        .confirm_reset(code)
        .await
        .assert_error(500, "internal");
    app.execute_sql("ALTER TABLE sessions DROP CONSTRAINT fault")
        .await;

    let response = fixture.confirm_reset(code).await;

    assert_eq!(response.status, 200);
}
