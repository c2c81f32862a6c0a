use super::support::*;

#[actix_web::test]
async fn message_is_delivered_to_the_other_participant() {
    let (_app, mut rose, mut jude) = start_direct_chat().await;

    let ack = rose.send_text("Bonjou").await;

    let message = jude.wait_for_message("message.new").await;
    assert_eq!(
        (&message["id"], &message["text"]),
        (&ack["id"], &json!("Bonjou"))
    );
    assert_eq!(message["sender"]["displayName"], "Rose");
}

#[actix_web::test]
async fn live_event_equals_the_stored_message() {
    let (_app, mut rose, mut jude) = start_direct_chat().await;

    rose.send_message(json!({ "text": "@Jude \"<b>\\u0000 100% 👩‍🍳'); --", "mentions": [jude.id] }))
        .await;

    let stored_message = jude.get_last_message().await;
    assert_eq!(stored_message["text"], "@Jude \"<b>\\u0000 100% 👩‍🍳'); --");
    assert_eq!(jude.wait_for_message("message.new").await, stored_message);
}

#[actix_web::test]
async fn message_is_delivered_to_the_other_devices_of_the_sender() {
    let (_app, mut rose, _jude) = start_direct_chat().await;
    let mut second_socket = TestSocket::connect(&rose).await;

    let ack = rose.send_text("Bonjou").await;

    assert_eq!(
        second_socket.wait_for_frame("message.new").await["message"]["id"],
        ack["id"]
    );
}

#[actix_web::test]
async fn resent_message_is_acknowledged_and_stored_once() {
    let (_app, mut rose, mut jude) = start_direct_chat().await;
    let frame = rose.build_send_frame(json!({ "text": "Bonjou" }));
    rose.socket.send_request(&frame).await;

    let ack = TestSocket::connect(&rose).await.send_request(&frame).await;

    assert_eq!(ack["message"]["state"], "sent");
    assert_eq!(jude.list_texts().await, ["Bonjou"]);
    assert_eq!(jude.socket.collect_frames("message.new").await.len(), 1);
}

#[actix_web::test]
async fn id_of_another_message_is_refused() {
    let (_app, mut rose, mut jude) = start_direct_chat().await;
    let ack = rose.send_text("Bonjou").await;

    let answer = jude
        .try_send_message(json!({ "id": ack["id"], "text": "Replaced" }))
        .await;

    assert_refused(&answer, "invalid_request");
}

#[actix_web::test]
async fn concurrent_sends_are_delivered_with_consecutive_revisions() {
    let (_app, mut rose, mut jude, mut wilner) = start_group_chat().await;

    for _ in 0..20 {
        for sender in [&mut rose, &mut jude] {
            let frame = sender.build_send_frame(json!({ "text": "Bonjou" }));
            sender.socket.send_frame(&frame).await;
        }
    }

    for expected_revision in 1..=40 {
        assert_eq!(
            wilner.wait_for_message("message.new").await["revision"],
            expected_revision
        );
    }
}

#[actix_web::test]
async fn failing_messages_do_not_affect_the_rest_of_their_batch() {
    let (app, mut rose, jude) = start_direct_chat().await;
    app.execute_sql("ALTER TABLE messages ADD CHECK (text <> 'database error')")
        .await;
    let texts = ["Youn", "De", "", "database error", "Twa"];

    for text in texts {
        let frame = rose.build_send_frame(json!({ "text": text }));
        rose.socket.send_frame(&frame).await;
    }

    for expected_type in ["ack", "ack", "error", "error", "ack"] {
        assert_eq!(rose.socket.wait_for_answer().await["type"], expected_type);
    }
    assert_eq!(jude.list_texts().await, ["Youn", "De", "Twa"]);
}

#[actix_web::test]
async fn message_that_is_not_committed_is_retryable_and_not_delivered() {
    let (app, mut rose, mut jude) = start_direct_chat().await;
    app.execute_sql("ALTER TABLE messages ADD CHECK (false)")
        .await;

    let answer = rose.try_send_message(json!({ "text": "Bonjou" })).await;

    assert_eq!(answer["retryable"], true);
    assert!(jude.socket.collect_frames("message.new").await.is_empty());
}

#[actix_web::test]
async fn non_participant_cannot_send() {
    let (app, rose, _jude) = start_direct_chat().await;
    let mut outsider =
        TestParticipant::connect(app.create_user().await, &rose.conversation_id).await;

    let answer = outsider.try_send_message(json!({ "text": "Bonjou" })).await;

    assert_refused(&answer, "not_found");
}

#[actix_web::test]
async fn blank_message_is_refused() {
    let (_app, mut rose, _jude) = start_direct_chat().await;

    let answer = rose.try_send_message(json!({ "text": " \n " })).await;

    assert_refused(&answer, "validation_failed");
}

#[actix_web::test]
async fn reply_quotes_the_start_of_the_original() {
    let (_app, mut rose, mut jude) = start_direct_chat().await;
    let original = rose.send_text(&"è".repeat(300)).await;

    jude.send_message(json!({ "text": "Wi", "replyToId": original["id"] }))
        .await;

    assert_eq!(
        rose.get_last_message().await["replyTo"]["text"],
        "è".repeat(200)
    );
}

#[actix_web::test]
async fn reply_to_a_message_of_another_conversation_is_refused() {
    let (_app, mut rose, _jude) = start_direct_chat().await;
    let original = rose.send_text("Private").await;
    rose.conversation_id = get_id(post_group(&rose, json!({})).await);

    let answer = rose
        .try_send_message(json!({ "text": "Wi", "replyToId": original["id"] }))
        .await;

    assert_refused(&answer, "not_found");
}
