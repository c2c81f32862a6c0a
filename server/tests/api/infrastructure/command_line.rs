use std::{
    io::{BufRead, BufReader},
    process::{Command, Stdio},
};

use crate::support::*;

/// The server binary, configured for the database of `app`.
fn create_command(app: &TestApp, arguments: &[&str]) -> Command {
    let mut command = Command::new(env!("CARGO_BIN_EXE_kotenou-server"));
    command.args(arguments).envs([
        ("DATABASE_URL", app.config.database_url.as_str()),
        ("JWT_SECRET", &app.config.jwt_secret),
        ("STORAGE_URL", app.config.storage_url.as_str()),
        ("SMTP_URL", "smtp://127.0.0.1:0"),
        ("MAIL_FROM", "no-reply@kotenou.example"),
        ("BIND_ADDRESS", "127.0.0.1:0"),
        ("RUST_LOG", "kotenou_server=trace,info"),
    ]);
    command
}

/// Runs `serve`, calls `send_requests`, stops the process with SIGTERM and returns its log.
async fn capture_server_log(app: &TestApp, send_requests: impl AsyncFnOnce(ApiClient)) -> String {
    let mut process = create_command(app, &["serve"])
        .stderr(Stdio::piped())
        .spawn()
        .unwrap();
    let mut lines = BufReader::new(process.stderr.take().unwrap())
        .lines()
        .map(Result::unwrap);
    let address = lines.find_map(|line| line.split_once("listening address=")?.1.parse().ok());

    send_requests(ApiClient::new(address.unwrap())).await;

    Command::new("sh")
        .args(["-c", &format!("kill {}", process.id())])
        .status()
        .unwrap();
    let log = lines.collect();
    assert!(
        process.wait().unwrap().success(),
        "the server did not shut down cleanly"
    );
    log
}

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
async fn log_has_route_patterns_and_no_request_values() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    let log = capture_server_log(&app, async |client| {
        let client = client.with_token(&user.access_token);
        let secrets = json!({ "email": user.email, "password": PASSWORD, "code": "18041804" });
        client.post("/auth/login", secrets.clone()).await;
        client.post("/auth/password-reset/confirm", secrets).await;
        client
            .post(
                "/auth/refresh",
                json!({ "refreshToken": user.refresh_token }),
            )
            .await;
        client.get("/listings?q=avoka").await;
        client.get("/listings?limit=avoka").await;
        client.get("/listings/pins?cells=40:-74").await;
    })
    .await;

    assert!(log.contains("/listings/pins"), "{log}");
    for value in [
        &user.email,
        &user.access_token,
        &user.refresh_token,
        PASSWORD,
        "18041804",
        "avoka",
        "-74",
    ] {
        assert!(!log.contains(value), "log contains {value}");
    }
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
