use crate::support::*;

/// Allows one request per network address.
async fn start_limited_app(trusted_proxies: &[&str]) -> TestApp {
    TestApp::start_with_config(|config| {
        config.rate_limit_multiplier = 0.0001;
        config.trusted_proxies = trusted_proxies
            .iter()
            .map(|network| network.parse().unwrap())
            .collect();
    })
    .await
}

async fn send_forwarded_request(app: &TestApp, forwarded_for: &str) -> ApiResponse {
    let client = app.with_header("x-forwarded-for", forwarded_for);
    client
        .post("/auth/refresh", json!({ "refreshToken": "unknown" }))
        .await
}

#[actix_web::test]
async fn unknown_route_has_an_error_body() {
    TestApp::start()
        .await
        .get("/unknown")
        .await
        .assert_error(404, "not_found");
}

#[actix_web::test]
async fn text_with_nul_is_refused() {
    let response = TestApp::start()
        .await
        .sign_in("rose\0@kotenou.example", PASSWORD)
        .await;

    response.assert_error(400, "invalid_request");
}

#[actix_web::test]
async fn oversized_body_is_refused() {
    let response = TestApp::start()
        .await
        .sign_in(&"x".repeat(70_000), PASSWORD)
        .await;

    response.assert_error(413, "payload_too_large");
}

#[actix_web::test]
async fn forwarded_address_from_an_untrusted_peer_is_ignored() {
    let app = start_limited_app(&[]).await;
    send_forwarded_request(&app, "192.0.2.1").await;

    send_forwarded_request(&app, "192.0.2.2")
        .await
        .assert_error(429, "rate_limited");
}

#[actix_web::test]
async fn trusted_proxy_identifies_the_client_by_the_last_forwarded_address() {
    let app = start_limited_app(&["127.0.0.0/8"]).await;
    send_forwarded_request(&app, "192.0.2.1").await;

    assert_eq!(send_forwarded_request(&app, "192.0.2.2").await.status, 401);
    assert_eq!(
        send_forwarded_request(&app, "192.0.2.3, 192.0.2.1")
            .await
            .status,
        429
    );
}

#[actix_web::test]
async fn rate_limit_resets_after_its_window() {
    let app = start_limited_app(&[]).await;
    send_forwarded_request(&app, "192.0.2.1").await;

    app.execute_sql("UPDATE rate_limit_counters SET expires_at = now()")
        .await;

    assert_eq!(send_forwarded_request(&app, "192.0.2.1").await.status, 401);
}
