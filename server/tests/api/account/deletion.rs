use crate::support::*;

async fn delete_account(app: &TestApp, user: &TestUser, elapsed_days: u32) {
    user.delete("/me").await.expect_success();
    app.execute_sql(&format!(
        "UPDATE users SET deleted_at = deleted_at - interval '{} hours'",
        elapsed_days * 24
    ))
    .await;
}

/// The names of the tables that have `text` in any column.
async fn find_tables_containing(app: &TestApp, text: &str) -> Value {
    app.query_value(&format!(
        "SELECT array_agg(tablename) FROM pg_tables WHERE schemaname = 'public' AND
         query_to_xml(format('TABLE %I.%I', schemaname, tablename), false, false, '')::text ILIKE '%{text}%'"
    ))
    .await
}

#[actix_web::test]
async fn deletion_hides_listings_at_once() {
    let fixture = ListingFixture::create().await;

    delete_account(&fixture.app, &fixture.owner, 0).await;

    fixture
        .member
        .get(&fixture.path)
        .await
        .assert_error(404, "not_found");
}

#[actix_web::test]
async fn deletion_removes_reviews_from_ratings_at_once() {
    let fixture = ListingFixture::create().await;
    fixture
        .post_review(&fixture.member, 4)
        .await
        .expect_success();

    delete_account(&fixture.app, &fixture.member, 0).await;

    assert_eq!(fixture.get_rating().await, json!([0.0, 0]));
}

#[actix_web::test]
async fn refresh_does_not_restore_a_deleted_account() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    delete_account(&app, &user, 0).await;

    let response = app
        .post(
            "/auth/refresh",
            json!({ "refreshToken": user.refresh_token }),
        )
        .await;

    response.assert_error(401, "unauthenticated");
}

#[actix_web::test]
async fn sign_in_on_day_29_restores_the_account_and_its_reviews() {
    let fixture = ListingFixture::create().await;
    fixture.post_review(&fixture.member, 4).await;
    delete_account(&fixture.app, &fixture.member, 29).await;

    let session = fixture
        .app
        .sign_in(&fixture.member.email, PASSWORD)
        .await
        .expect_success();

    assert_eq!(session["restored"], true);
    assert_eq!(fixture.get_rating().await, json!([4.0, 1]));
}

#[actix_web::test]
async fn deletion_is_mailed() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    delete_account(&app, &user, 0).await;

    let subject = "Your account is deleted";
    let mail = app.smtp_server.wait_for_mail(&user.email, subject).await;
    assert!(mail.text.contains("30 days"));
}

#[actix_web::test]
async fn restoration_is_mailed() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    delete_account(&app, &user, 0).await;

    app.sign_in(&user.email, PASSWORD).await;

    let subject = "Your account is restored";
    let mail = app.smtp_server.wait_for_mail(&user.email, subject).await;
    assert!(mail.text.contains("canceled"));
}

#[actix_web::test]
async fn restoration_does_not_lift_a_suspension() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    app.execute_sql("UPDATE users SET suspended_at = now()")
        .await;
    delete_account(&app, &user, 1).await;

    let response = app.sign_in(&user.email, PASSWORD).await;

    assert_eq!(response.body["user"]["status"], "suspended");
}

#[actix_web::test]
async fn sign_in_fails_after_30_days_even_before_the_purge() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    delete_account(&app, &user, 30).await;

    app.sign_in(&user.email, PASSWORD)
        .await
        .assert_error(401, "invalid_credentials");
}

#[actix_web::test]
async fn sign_in_during_the_purge_is_refused() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    delete_account(&app, &user, 29).await;

    let response = app
        .commit_during_request("DELETE FROM users", app.sign_in(&user.email, PASSWORD))
        .await;

    response.assert_error(401, "invalid_credentials");
}

#[actix_web::test]
async fn purge_spares_an_account_deleted_29_days_ago() {
    let app = TestApp::start().await;
    delete_account(&app, &app.create_user().await, 29).await;

    app.run_jobs("purge_deleted_users").await;

    assert_eq!(app.query_value("SELECT count(*) FROM users").await, 1);
}

#[actix_web::test]
async fn purge_leaves_no_address_name_or_file() {
    let fixture = ListingFixture::create().await;
    let app = &fixture.app;
    let user = app.create_named_user("Widelene Purgee").await;
    user.update_settings(json!({ "photoId": user.upload_image("avatar").await["id"] }))
        .await;
    let photo = user.upload_image("listing_photo").await;
    let listing_id = app
        .create_active_listing(
            &user,
            json!({ "name": "Chez Widelene", "photoIds": [photo["id"]] }),
        )
        .await;
    let proof = json!({ "documentId": user.upload_image("proof_document").await["id"] });
    user.post(
        &format!("/listings/{listing_id}/verification-requests"),
        proof,
    )
    .await
    .expect_success();
    fixture.post_review(&user, 4).await.expect_success();
    let report = json!({ "targetType": "user", "targetId": user.id, "reason": "spam" });
    fixture
        .member
        .post("/reports", report)
        .await
        .expect_success();
    assert!(find_tables_containing(app, "Widelene").await.is_array());

    delete_account(app, &user, 30).await;
    app.run_jobs("purge_deleted_users").await;
    app.run_jobs("delete_unused_upload").await;

    assert_eq!(find_tables_containing(app, &user.email).await, Value::Null);
    assert_eq!(find_tables_containing(app, "Widelene").await, Value::Null);
    assert_eq!(app.count_stored_files(), 0);
}

#[actix_web::test]
async fn purge_frees_the_address() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    app.purge_user(&user).await;

    let body = json!({ "email": user.email, "password": PASSWORD, "acceptedTerms": true });
    let new_user = app.parse_session(app.post("/auth/signup", body).await);

    assert_ne!(new_user.id, user.id);
}

#[actix_web::test]
async fn deleting_a_restored_account_is_rate_limited() {
    let app = TestApp::start_with_config(|config| config.rate_limit_multiplier = 0.1).await;
    let user = app.create_user().await;
    delete_account(&app, &user, 0).await;
    let restored_user = app.parse_session(app.sign_in(&user.email, PASSWORD).await);

    let response = restored_user.delete("/me").await;

    response.assert_error(429, "rate_limited");
}
