use crate::support::*;

async fn sign_up(client: &ApiClient, fields: Value) -> ApiResponse {
    let defaults =
        json!({ "email": "rose@kotenou.example", "password": PASSWORD, "acceptedTerms": true });
    client
        .post("/auth/signup", merge_json(defaults, fields))
        .await
}

#[actix_web::test]
async fn sign_up_returns_a_working_access_token() {
    let app = TestApp::start().await;

    let user = app.parse_session(sign_up(&app, json!({})).await);

    assert_eq!(user.get("/me").await.body["email"], "rose@kotenou.example");
}

#[actix_web::test]
async fn new_account_has_chat_visibility_off() {
    let app = TestApp::start().await;

    let session = sign_up(&app, json!({})).await.expect_success();

    assert_eq!(session["user"]["chatVisible"], false);
}

#[actix_web::test]
async fn sign_up_refuses_a_taken_email_in_another_case() {
    let app = TestApp::start().await;
    sign_up(&app, json!({})).await.expect_success();

    let response = sign_up(&app, json!({ "email": " Rose@KoteNou.example " })).await;

    response.assert_error(409, "email_taken");
}

#[actix_web::test]
async fn sign_up_names_the_invalid_field() {
    let app = TestApp::start().await;

    for (field, value) in [
        ("email", json!("rose@kotenou")),
        ("password", json!("sevench")),
        ("password", json!("x".repeat(129))),
        ("acceptedTerms", json!(false)),
    ] {
        sign_up(&app, json!({ field: value }))
            .await
            .assert_invalid_field(field);
    }
}

#[actix_web::test]
async fn field_error_uses_the_request_language() {
    let app = TestApp::start().await;
    let client = app.with_header("accept-language", "es, ht-HT;q=0.9, en;q=0.5");

    let response = sign_up(&client, json!({ "password": "kout" })).await;

    assert_eq!(
        response.body["fieldErrors"][0]["message"],
        "Mete omwen 8 karaktè."
    );
}

#[actix_web::test]
async fn password_is_stored_as_an_argon2_hash() {
    let app = TestApp::start().await;

    sign_up(&app, json!({})).await.expect_success();

    let stored_hash = app.query_value("SELECT password_hash FROM users").await;
    assert!(stored_hash.as_str().unwrap().starts_with("$argon2id$"));
}
