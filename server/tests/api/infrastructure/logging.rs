use std::{
    io::{BufRead, BufReader},
    process::{Command, Stdio},
};

use crate::chat::support::*;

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

#[track_caller]
fn assert_log_omits(log: &str, values: &[&str]) {
    for value in values {
        assert!(!log.contains(value), "log contains {value}: {log}");
    }
}

#[actix_web::test]
async fn log_omits_credentials() {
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
        TestSocket::try_connect(client.address, "", &user.access_token)
            .await
            .unwrap();
    })
    .await;

    assert!(log.contains("/auth/refresh"), "{log}");
    assert_log_omits(
        &log,
        &[
            &user.email,
            &user.access_token,
            &user.refresh_token,
            PASSWORD,
            "18041804",
        ],
    );
}

#[actix_web::test]
async fn log_omits_search_text_and_location_cells() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    let log = capture_server_log(&app, async |client| {
        for path in [
            "/listings?q=avoka",
            "/listings?sort=avoka",
            "/users?q=avoka",
            "/geocode?q=avoka",
            "/conversations?q=avoka",
            "/avoka",
            "/listings/pins?cells=40:-74",
        ] {
            client.with_token(&user.access_token).get(path).await;
        }
    })
    .await;

    assert!(log.contains("/listings/pins"), "{log}");
    assert_log_omits(&log, &["avoka", "-74"]);
}

#[actix_web::test]
async fn log_omits_the_text_of_sent_refused_and_failed_messages() {
    let (app, rose, _jude) = start_direct_chat().await;
    app.execute_sql("ALTER TABLE messages ADD CHECK (sequence = 1)")
        .await;

    let log = capture_server_log(&app, async |client| {
        let result = TestSocket::try_connect(client.address, "", &rose.access_token).await;
        let mut socket = result.unwrap();
        for field in ["text", "images", "text"] {
            socket
                .send_request(&rose.build_send_frame(json!({ field: "Sekrè" })))
                .await;
        }
    })
    .await;

    assert!(log.contains("cannot process a socket frame"), "{log}");
    assert_log_omits(&log, &["Sekr"]);
}
