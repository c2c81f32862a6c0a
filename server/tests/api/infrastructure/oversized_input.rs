//! Each input declares a gibibyte and never ends, so an answer shows that the server stopped
//! reading at its limit instead of buffering the whole input.

use std::time::Duration;

use tokio::{
    io::{AsyncReadExt, AsyncWriteExt},
    net::{TcpListener, TcpStream},
    time::timeout,
};

use crate::chat::support::*;

const MEBIBYTE: usize = 1024 * 1024;
const DECLARED_BYTES: usize = 1024 * MEBIBYTE;
/// Shorter than the server's timeouts for a body and for a frame.
const ANSWER_TIMEOUT: Duration = Duration::from_secs(25);

async fn send_head(client: &ApiClient, request_line: &str, headers: &str) -> TcpStream {
    let mut stream = TcpStream::connect(client.address).await.unwrap();
    let head = format!("{request_line} HTTP/1.1\r\nHost: localhost\r\n{headers}\r\n\r\n");
    stream.write_all(head.as_bytes()).await.unwrap();
    stream
}

async fn start_upload(user: &TestUser) -> TcpStream {
    let headers = format!(
        "Authorization: Bearer {}\r\nContent-Length: {DECLARED_BYTES}\r\n\
         Content-Type: multipart/form-data; boundary=part",
        user.access_token
    );
    send_head(user, "POST /uploads", &headers).await
}

/// Writes `input` and leaves the stream open. The server must then send `expected_bytes`.
async fn assert_answer(stream: &mut TcpStream, input: impl AsRef<[u8]>, expected_bytes: &[u8]) {
    // The write fails if the server has already answered and closed the connection.
    let _ = stream.write_all(input.as_ref()).await;
    let mut answer = Vec::new();
    while !answer.ends_with(expected_bytes) {
        match timeout(ANSWER_TIMEOUT, stream.read_u8()).await {
            Ok(Ok(byte)) => answer.push(byte),
            _ => panic!("unexpected answer {:?}", String::from_utf8_lossy(&answer)),
        }
    }
}

#[actix_web::test]
async fn chunked_json_body_is_refused_at_its_limit() {
    let app = TestApp::start().await;
    let headers = "Content-Type: application/json\r\nTransfer-Encoding: chunked";
    let mut stream = send_head(&app, "POST /auth/login", headers).await;

    let input = format!("{DECLARED_BYTES:x}\r\n{}", " ".repeat(65 * 1024));

    assert_answer(&mut stream, input, b"payload_too_large").await;
}

#[actix_web::test]
async fn file_is_refused_at_its_limit() {
    let app = TestApp::start().await;
    let mut stream = start_upload(&app.create_user().await).await;

    let part_head = "--part\r\nContent-Disposition: form-data; name=\"file\"\r\n\r\n";
    let input = format!("{part_head}{}", "x".repeat(11 * MEBIBYTE));

    assert_answer(&mut stream, input, b"file_too_large").await;
}

#[actix_web::test]
async fn endless_multipart_header_is_refused() {
    let app = TestApp::start().await;
    let mut stream = start_upload(&app.create_user().await).await;

    let input = format!("--part\r\nX-Padding: {}", "x".repeat(MEBIBYTE));

    assert_answer(&mut stream, input, b"invalid_request").await;
}

#[actix_web::test]
async fn frame_is_refused_by_its_declared_length() {
    let app = TestApp::start().await;
    let headers = format!(
        "Connection: Upgrade\r\nUpgrade: websocket\r\nSec-WebSocket-Version: 13\r\n\
         Sec-WebSocket-Key: AAAAAAAAAAAAAAAAAAAAAA==\r\nSec-WebSocket-Protocol: bearer, {}",
        app.create_user().await.access_token
    );
    let mut stream = send_head(&app, "GET /ws", &headers).await;
    assert_answer(&mut stream, [], b"ready").await;

    // A masked text frame with a 64-bit length, then its mask.
    let frame_head = [
        &[0x81, 0xFF][..],
        &(DECLARED_BYTES as u64).to_be_bytes(),
        &[0; 4],
    ]
    .concat();

    let expected_close_frame = [[0x88, 2], 1009_u16.to_be_bytes()].concat();
    assert_answer(&mut stream, frame_head, &expected_close_frame).await;
}

#[actix_web::test]
async fn endless_page_is_previewed_from_its_start() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
    let url = format!("http://{}", listener.local_addr().unwrap());
    let serve_page = async {
        let (mut stream, _) = listener.accept().await.unwrap();
        stream.read_u8().await.unwrap();
        let response = format!(
            "HTTP/1.1 200 OK\r\nContent-Type: text/html\r\nContent-Length: {DECLARED_BYTES}\r\n\r\n\
             <title>Menu</title>{}",
            " ".repeat(MEBIBYTE)
        );
        let _ = stream.write_all(response.as_bytes()).await;
        stream
    };

    let (response, _open_stream) = tokio::join!(fetch_preview(&app, &user, &url), serve_page);

    assert_eq!(response["preview"]["title"], "Menu");
}
