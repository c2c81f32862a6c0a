use crate::support::*;

#[actix_web::test]
async fn sign_in_ignores_email_case_and_spaces() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    let response = app
        .sign_in(&format!(" {} ", user.email.to_uppercase()), PASSWORD)
        .await;

    assert_eq!(response.expect_success()["user"]["id"], user.id);
}

#[actix_web::test]
async fn wrong_password_and_unknown_email_get_the_same_response() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    let wrong_password_response = app.sign_in(&user.email, "wrong-password").await;
    let unknown_email_response = app.sign_in("nobody@kotenou.example", PASSWORD).await;

    wrong_password_response.assert_error(401, "invalid_credentials");
    assert_eq!(wrong_password_response.body, unknown_email_response.body);
}

#[actix_web::test]
async fn failed_attempts_on_one_instance_limit_sign_in_on_another() {
    let app = TestApp::start_with_config(|config| config.rate_limit_multiplier = 0.1).await;
    let second_instance = app.start_second_instance().await;
    let user = app.create_user().await;
    let wrong_credentials = json!({ "email": user.email, "password": "wrong-password" });
    second_instance
        .client
        .post("/auth/login", wrong_credentials)
        .await;

    let response = app.sign_in(&user.email, PASSWORD).await;

    response.assert_error(429, "rate_limited");
}

#[actix_web::test]
async fn successful_sign_ins_do_not_count_toward_the_limit() {
    let app = TestApp::start_with_config(|config| config.rate_limit_multiplier = 0.1).await;
    let user = app.create_user().await;
    app.sign_in(&user.email, PASSWORD).await.expect_success();

    let response = app.sign_in(&user.email, PASSWORD).await;

    assert_eq!(response.status, 200);
}
