use crate::support::*;

#[actix_web::test]
async fn grant_and_revoke_change_the_role() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    for (subcommand, expected_role) in [
        ("grant-moderator", "moderator"),
        ("revoke-moderator", "member"),
    ] {
        create_command(&app, &[subcommand, &user.email.to_uppercase()])
            .output()
            .unwrap();

        assert_eq!(user.get("/me").await.body["role"], expected_role);
    }
}

#[actix_web::test]
async fn grant_moderator_fails_for_an_unknown_email() {
    let app = TestApp::start().await;

    let output = create_command(&app, &["grant-moderator", "nobody@kotenou.example"])
        .output()
        .unwrap();

    assert_eq!(output.status.code(), Some(1));
}

#[actix_web::test]
async fn short_secret_stops_the_server_without_being_printed() {
    let app = TestApp::start().await;

    let output = create_command(&app, &["serve"])
        .env("JWT_SECRET", "short")
        .output()
        .unwrap();

    assert_eq!(
        output.stderr,
        b"error: JWT_SECRET must have at least 32 bytes, got 5\n"
    );
}

#[actix_web::test]
async fn delete_account_starts_the_restoration_period() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    create_command(&app, &["delete-account", &user.email])
        .output()
        .unwrap();

    assert_eq!(app.query_value("SELECT status FROM users").await, "deleted");
}

#[actix_web::test]
async fn delete_account_does_not_postpone_the_purge_of_a_deleted_account() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    user.delete("/me").await.expect_success();
    let expected_time = app.query_value("SELECT deleted_at FROM users").await;

    let output = create_command(&app, &["delete-account", &user.email])
        .output()
        .unwrap();

    assert!(output.status.success());
    assert_eq!(
        app.query_value("SELECT deleted_at FROM users").await,
        expected_time
    );
}

#[actix_web::test]
async fn grant_moderator_warns_of_an_unconfirmed_email() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    let output = create_command(&app, &["grant-moderator", &user.email])
        .output()
        .unwrap();

    assert!(
        output
            .stderr
            .starts_with(b"warning: the email is unconfirmed")
    );
}
