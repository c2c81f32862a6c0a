use crate::support::*;

#[actix_web::test]
async fn no_response_about_a_user_carries_their_email_invite_code_or_hidden_activity() {
    let ListingFixture {
        app,
        owner: user,
        listing_id,
        ..
    } = ListingFixture::create().await;
    let viewer = app.create_moderator().await;
    let settings = user.update_settings(json!({ "inviteGateOn": true })).await;
    let id = &user.id;
    app.execute_sql(&format!(
        "UPDATE users SET last_active_at = '2020-02-20 12:00Z' WHERE id = '{id}'"
    ))
    .await;
    user.follow_user(&viewer).await;
    viewer.follow_user(&user).await;
    user.create_listing(json!({})).await;
    let thread_id = user.create_thread().await;
    user.create_comment(&thread_id).await;
    viewer.report_target("user", id).await;
    let secrets = [
        &*user.email,
        settings["inviteCode"].as_str().unwrap(),
        "2020-02-20",
    ];

    for path in [
        "/users?q=test",
        &format!("/users/{id}"),
        &format!("/users/{}/followers", viewer.id),
        &format!("/users/{}/following", viewer.id),
        "/threads",
        &format!("/threads/{thread_id}"),
        &format!("/threads/{thread_id}/comments"),
        "/moderation/reports",
        "/moderation/listings",
        &format!("/moderation/listings/{listing_id}"),
    ] {
        let body = viewer.get(path).await.expect_success().to_string();

        assert!(body.contains(id), "{path} omits the user");
        for secret in secrets {
            assert!(!body.contains(secret), "{path} contains {secret}");
        }
    }
}

#[test]
fn only_the_current_user_schema_has_an_email_or_invite_code_beside_an_id() {
    let document = serde_json::to_value(kotenou_server::openapi::build_document()).unwrap();
    let schemas = document["components"]["schemas"].as_object().unwrap();

    let names: Vec<&String> = schemas
        .iter()
        .map(|(name, schema)| (name, schema.to_string()))
        .filter(|(_, schema)| schema.contains(r#""email":"#) || schema.contains(r#""inviteCode":"#))
        .filter(|(_, schema)| schema.contains(r#""id":"#) || schema.contains("schemas/User"))
        .map(|(name, _)| name)
        .collect();

    assert_eq!(names, ["CurrentUser"]);
}
