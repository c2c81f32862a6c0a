use crate::support::*;

#[actix_web::test]
async fn home_city_comes_from_the_locality() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let suggestion = user.geocode_address("Santiago, Chile").await;

    let profile = user
        .update_settings(json!({ "homeLocalityId": suggestion["localityId"] }))
        .await;

    assert_eq!(
        [&profile["homeCity"], &profile["homeCountry"]],
        ["Santiago", "CL"]
    );
}

#[actix_web::test]
async fn null_removes_the_photo_and_its_files() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    user.update_settings(json!({ "photoId": user.upload_image("avatar").await["id"] }))
        .await;

    let profile = user.update_settings(json!({ "photoId": null })).await;

    assert!(profile["photoUrl"].is_null());
    wait_until(async || app.count_stored_files() == 0).await;
}

#[actix_web::test]
async fn role_cannot_be_changed_through_the_api() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    assert_eq!(
        user.update_settings(json!({ "role": "moderator" })).await["role"],
        "member"
    );
}

#[actix_web::test]
async fn display_name_has_2_to_40_characters() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    for (length, expected_status) in [(1, 422), (2, 200), (40, 200), (41, 422)] {
        let response = user
            .patch("/me", json!({ "displayName": "e\u{300}".repeat(length) }))
            .await;

        assert_eq!(response.status, expected_status, "length {length}");
    }
}

#[actix_web::test]
async fn regenerating_replaces_the_invite_code() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let first_code =
        user.update_settings(json!({ "inviteGateOn": true })).await["inviteCode"].take();

    let second_code = user.post("/me/invite-code", json!({})).await.body["inviteCode"].take();

    assert_ne!(first_code.as_str().unwrap(), second_code.as_str().unwrap());
}

#[actix_web::test]
async fn only_turning_visibility_on_is_rate_limited() {
    let app = TestApp::start_with_config(|config| config.rate_limit_multiplier = 0.001).await;
    let user = app.create_user().await;

    for (is_visible, expected_status) in [(true, 200), (false, 200), (true, 429)] {
        let response = user
            .patch("/me", json!({ "chatVisible": is_visible }))
            .await;

        assert_eq!(response.status, expected_status);
    }
}
