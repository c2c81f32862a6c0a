use flate2::read::GzDecoder;

use crate::support::*;

const LARGE_PAGE_PATH: &str = "/legal/terms";

async fn get_with_encoding(app: &TestApp, path: &str, accept_encoding: &str) -> ApiResponse {
    let client = app.with_header("accept-encoding", accept_encoding);
    client.get(path).await
}

#[tokio::test]
async fn gzip_response_decompresses_to_the_plain_response() {
    let app = TestApp::start().await;
    let expected_bytes = app.get(LARGE_PAGE_PATH).await.bytes;

    let response = get_with_encoding(&app, LARGE_PAGE_PATH, "br, gzip").await;

    let text = std::io::read_to_string(GzDecoder::new(&*response.bytes)).unwrap();
    assert_eq!(text.as_bytes(), expected_bytes);
    assert_eq!(response.headers["content-encoding"], "gzip");
}

#[tokio::test]
async fn response_is_plain_when_the_client_refuses_gzip() {
    let app = TestApp::start().await;

    let response = get_with_encoding(&app, LARGE_PAGE_PATH, "gzip;q=0").await;

    assert_eq!(response.status, 200);
    assert_eq!(response.headers.get("content-encoding"), None);
}

#[tokio::test]
async fn small_response_is_not_compressed() {
    let app = TestApp::start().await;

    let response = get_with_encoding(&app, "/health", "gzip").await;

    assert_eq!(response.headers.get("content-encoding"), None);
}
