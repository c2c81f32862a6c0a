use super::support::*;

async fn register_device(user: &TestUser, push_token: &str) {
    user.put(
        "/devices",
        json!({ "pushToken": push_token, "platform": "android" }),
    )
    .await
    .expect_success();
}

/// Returns an object that maps each push token to its user's name, or null.
async fn query_devices(app: &TestApp) -> Value {
    app.query_value(
        "SELECT json_object_agg(push_token, display_name) FROM devices
         JOIN sessions ON sessions.id = session_id JOIN users ON users.id = user_id",
    )
    .await
}

#[actix_web::test]
async fn new_token_replaces_the_token_of_the_session() {
    let (app, rose, _jude) = start_with_two_users().await;
    register_device(&rose, "old").await;

    register_device(&rose, "new").await;

    assert_eq!(query_devices(&app).await, json!({ "new": "Rose" }));
}

#[actix_web::test]
async fn token_moves_to_the_last_user_who_registers_it() {
    let (app, rose, jude) = start_with_two_users().await;
    register_device(&rose, "phone").await;

    register_device(&jude, "phone").await;

    assert_eq!(query_devices(&app).await, json!({ "phone": "Jude" }));
}

#[actix_web::test]
async fn sign_out_removes_the_token() {
    let (app, rose, _jude) = start_with_two_users().await;
    register_device(&rose, "phone").await;

    app.post(
        "/auth/logout",
        json!({ "refreshToken": rose.refresh_token }),
    )
    .await
    .expect_success();

    assert_eq!(query_devices(&app).await, Value::Null);
}

#[actix_web::test]
async fn account_deletion_removes_the_token() {
    let (app, rose, _jude) = start_with_two_users().await;
    register_device(&rose, "phone").await;

    rose.delete("/me").await.expect_success();

    assert_eq!(query_devices(&app).await, Value::Null);
}
