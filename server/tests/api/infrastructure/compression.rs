use flate2::read::GzDecoder;

use crate::support::*;

const LARGE_PAGE_PATH: &str = "/legal/terms";

async fn get_with_encoding(app: &TestApp, path: &str, accept_encoding: &str) -> ApiResponse {
    let client = app.with_header("accept-encoding", accept_encoding);
    client.get(path).await
}

fn decompress_body(response: &ApiResponse) -> String {
    std::io::read_to_string(GzDecoder::new(&*response.bytes)).unwrap()
}

#[tokio::test]
async fn gzip_response_decompresses_to_the_plain_response() {
    let app = TestApp::start().await;
    let expected_bytes = app.get(LARGE_PAGE_PATH).await.bytes;

    let response = get_with_encoding(&app, LARGE_PAGE_PATH, "br, gzip").await;

    assert_eq!(decompress_body(&response).as_bytes(), expected_bytes);
    assert_eq!(response.headers["content-encoding"], "gzip");
}

#[tokio::test]
async fn repeated_responses_each_keep_their_own_content() {
    let app = TestApp::start().await;

    for path in [LARGE_PAGE_PATH, "/legal/privacy", LARGE_PAGE_PATH] {
        let response = get_with_encoding(&app, path, "gzip").await;

        assert_eq!(
            decompress_body(&response).as_bytes(),
            app.get(path).await.bytes
        );
    }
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
