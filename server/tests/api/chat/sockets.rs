use tokio_tungstenite::tungstenite::{
    Message,
    protocol::frame::{
        Frame,
        coding::{Data, OpCode},
    },
};

use super::support::*;

async fn start_with_socket() -> (TestApp, TestUser, TestSocket) {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let socket = TestSocket::connect(&user).await;
    (app, user, socket)
}

#[actix_web::test]
async fn handshake_with_an_invalid_token_is_refused() {
    let app = TestApp::start().await;

    let result = TestSocket::try_connect(app.address, "", "invalid").await;

    assert_eq!(result.err(), Some(401));
}

#[actix_web::test]
async fn handshake_of_a_suspended_user_is_refused() {
    let (app, user, _socket) = start_with_socket().await;
    set_suspended(&app, &user).await;

    let result = TestSocket::try_connect(app.address, "", &user.access_token).await;

    assert_eq!(result.err(), Some(403));
}

#[actix_web::test]
async fn invalid_frame_is_refused_with_its_id() {
    let (_app, _user, mut socket) = start_with_socket().await;
    let frame = json!({ "type": "message.send", "id": uuid::Uuid::new_v4() });

    let answer = socket.send_request(&frame).await;

    assert_refused(&answer, "invalid_request");
    assert_eq!(answer["id"], frame["id"]);
}

#[actix_web::test]
async fn refusal_is_in_the_language_of_the_socket() {
    let (app, mut rose, _jude) = start_direct_chat().await;
    rose.socket = TestSocket::try_connect(app.address, "?language=ht", &rose.access_token)
        .await
        .unwrap();

    let answer = rose
        .try_send_message(json!({ "text": "a".repeat(4001) }))
        .await;

    assert_eq!(answer["message"], "Pa depase 4000 karaktè.");
}

#[actix_web::test]
async fn fragmented_frame_is_reassembled() {
    let (_app, _user, mut socket) = start_with_socket().await;

    for (text, data_type, is_final) in [
        (r#"{"type":"#, Data::Text, false),
        (r#""ping"}"#, Data::Continue, true),
    ] {
        let fragment = Frame::message(text, OpCode::Data(data_type), is_final);
        socket.send_raw_message(Message::Frame(fragment)).await;
    }

    assert_eq!(
        socket.wait_for_frame("pong").await,
        json!({ "type": "pong" })
    );
}

#[actix_web::test]
async fn oversized_frame_closes_the_socket() {
    let (_app, _user, mut socket) = start_with_socket().await;

    socket
        .send_raw_message(Message::text("a".repeat(32 * 1024 + 1)))
        .await;

    assert_eq!(socket.wait_for_close_code().await, 1009);
}

#[actix_web::test]
async fn binary_frame_closes_the_socket() {
    let (_app, _user, mut socket) = start_with_socket().await;

    socket.send_raw_message(Message::binary(vec![1])).await;

    assert_eq!(socket.wait_for_close_code().await, 1003);
}

#[actix_web::test]
async fn frame_over_the_rate_limit_gets_a_retryable_error() {
    let app = TestApp::start_with_config(|config| config.rate_limit_multiplier = 0.001).await;
    let mut socket = TestSocket::connect(&app.create_user().await).await;

    let answer = socket.send_request(&json!({ "type": "ping" })).await;

    assert_eq!(
        (&answer["code"], &answer["retryable"]),
        (&json!("rate_limited"), &json!(true))
    );
    assert!(answer["retryAfterMs"].as_u64() > Some(0));
}

#[actix_web::test]
async fn seventeenth_socket_of_a_user_closes_the_oldest() {
    let (_app, user, mut oldest_socket) = start_with_socket().await;

    let _sockets =
        futures_util::future::join_all((0..16).map(|_| TestSocket::connect(&user))).await;

    assert_eq!(oldest_socket.wait_for_close_code().await, 1008);
}

#[actix_web::test]
async fn stalled_reader_is_closed_without_delaying_the_sender() {
    let app = TestApp::start_with_config(|config| config.rate_limit_multiplier = 100.0).await;
    let (sender, reader) = (app.create_user().await, app.create_user().await);
    let conversation_id = get_id(post_direct_conversation(&sender, &reader, None).await);
    let mut sender = TestParticipant::connect(sender, &conversation_id).await;
    let mut stalled_socket = TestSocket::connect(&reader).await;
    let text = "@Test Member ".repeat(100);
    let mut fields = json!({ "text": text, "mentions": [reader.id] });
    fields["replyToId"] = sender.send_message(fields.clone()).await["id"].take();

    // Each event has about 35 kB, so together they exceed the kernel's buffers and the queue.
    for _ in 0..300 {
        sender.send_message(fields.clone()).await;
    }

    // The code is 1006 if the server also timed out writing the close frame.
    assert!([1013, 1006].contains(&stalled_socket.wait_for_close_code().await));
}
