use crate::support::*;

/// Asserts `expected_code` from each selected operation, with `user`'s token in both of its headers.
async fn assert_operations_refuse_user(
    user: &TestUser,
    is_selected: impl Fn(&Operation) -> bool,
    expected_code: &str,
) {
    let protocols = format!("bearer, {}", user.access_token);
    let client = user.with_header("sec-websocket-protocol", &protocols);
    assert_operations_refuse_client(&client, is_selected, expected_code).await;
}

async fn assert_operations_refuse_client(
    client: &ApiClient,
    is_selected: impl Fn(&Operation) -> bool,
    expected_code: &str,
) {
    let mut operations = list_operations();
    operations.retain(is_selected);
    assert!(!operations.is_empty());
    for operation in operations {
        let response = operation.send_sample_request(client).await;
        assert_eq!(response.body["code"], expected_code, "{}", operation.id);
    }
}

fn is_private(operation: &Operation) -> bool {
    !operation.is_public
}

#[test]
fn only_the_expected_routes_are_public() {
    let public_paths: Vec<String> = list_operations()
        .into_iter()
        .filter(|operation| operation.is_public)
        .map(|operation| operation.path_template)
        .collect();

    let expected_paths = [
        "/auth/apple",
        "/auth/login",
        "/auth/logout",
        "/auth/password-reset",
        "/auth/password-reset/confirm",
        "/auth/refresh",
        "/auth/signup",
        "/files/{id}/{variant}",
        "/health",
        "/legal/{page}",
    ];
    assert_eq!(public_paths, expected_paths);
}

#[actix_web::test]
async fn every_private_route_refuses_a_request_without_a_token() {
    let app = TestApp::start().await;

    assert_operations_refuse_client(&app, is_private, "unauthenticated").await;
}

#[actix_web::test]
async fn every_private_route_refuses_the_token_of_a_deleted_account() {
    let app = TestApp::start().await;
    let user = app.create_moderator().await;

    user.delete("/me").await.expect_success();

    assert_operations_refuse_user(&user, is_private, "unauthenticated").await;
}

#[actix_web::test]
async fn suspended_user_can_only_read_or_delete_the_account() {
    let app = TestApp::start().await;
    let user = app.create_moderator().await;

    app.execute_sql("UPDATE users SET suspended_at = now()")
        .await;

    let allowed_ids = ["get_current_user", "delete_current_user"];
    let is_refused =
        |operation: &Operation| is_private(operation) && !allowed_ids.contains(&&*operation.id);
    assert_operations_refuse_user(&user, is_refused, "account_suspended").await;
}

#[actix_web::test]
async fn every_moderator_route_refuses_a_member() {
    let app = TestApp::start().await;
    let member = app.create_user().await;

    let is_for_moderators =
        |operation: &Operation| operation.path_template.starts_with("/moderation/");
    assert_operations_refuse_user(&member, is_for_moderators, "moderator_required").await;
}
