use super::support::*;

#[actix_web::test]
async fn edit_is_delivered_with_the_next_revision() {
    let (_app, mut rose, mut jude) = start_direct_chat().await;
    let sent = rose.send_text("Bonjou").await;

    rose.edit_message(&sent, "Bonswa").await;

    let message = jude.wait_for_message("message.updated").await;
    assert_eq!(
        (&message["text"], &message["revision"]),
        (&json!("Bonswa"), &json!(2))
    );
    assert!(message["editedAt"].is_string());
}

#[actix_web::test]
async fn ack_echoes_the_request_id() {
    let (_app, mut rose, _jude) = start_direct_chat().await;
    let sent = rose.send_text("Bonjou").await;
    let frame =
        json!({ "type": "message.delete", "id": sent["id"], "requestId": uuid::Uuid::new_v4() });

    let ack = rose.socket.send_request(&frame).await;

    assert_eq!(ack["requestId"], frame["requestId"]);
}

#[actix_web::test]
async fn repeated_edit_is_acknowledged_without_a_new_revision() {
    let (_app, mut rose, _jude) = start_direct_chat().await;
    let sent = rose.send_text("Bonjou").await;
    rose.edit_message(&sent, "Bonswa").await;

    let ack = rose.edit_message(&sent, "Bonswa").await;

    assert_eq!(ack["revision"], 2);
}

#[actix_web::test]
async fn delayed_edit_does_not_overwrite_a_newer_edit() {
    let (_app, mut rose, _jude) = start_direct_chat().await;
    let sent = rose.send_text("Youn").await;
    let edited = rose.edit_message(&sent, "De").await;
    rose.edit_message(&edited, "Twa").await;

    let answer = rose.edit_message(&sent, "De").await;

    assert_refused(&answer, "message_changed");
    assert_eq!(rose.list_texts().await, ["Twa"]);
}

#[actix_web::test]
async fn delayed_send_does_not_overwrite_an_edit() {
    let (_app, mut rose, _jude) = start_direct_chat().await;
    let sent = rose.send_text("Bonjou").await;
    rose.edit_message(&sent, "Bonswa").await;

    rose.send_message(json!({ "id": sent["id"], "text": "Bonjou" }))
        .await;

    assert_eq!(rose.list_texts().await, ["Bonswa"]);
}

#[actix_web::test]
async fn only_the_sender_can_change_a_message() {
    let (_app, mut rose, mut jude) = start_direct_chat().await;
    let sent = rose.send_text("Bonjou").await;

    assert_refused(&jude.edit_message(&sent, "Replaced").await, "forbidden");
    assert_refused(&jude.delete_message(&sent).await, "forbidden");
}

#[actix_web::test]
async fn delete_is_delivered_without_the_text() {
    let (_app, mut rose, mut jude) = start_direct_chat().await;
    let sent = rose.send_text("Bonjou").await;

    rose.delete_message(&sent).await;

    let message = jude.wait_for_message("message.deleted").await;
    assert_eq!([&message["state"], &message["text"]], ["deleted", ""]);
}

#[actix_web::test]
async fn delete_erases_the_text_in_quotes() {
    let (_app, mut rose, mut jude) = start_direct_chat().await;
    let sent = rose.send_text("Bonjou").await;
    jude.send_message(json!({ "text": "Wi", "replyToId": sent["id"] }))
        .await;

    rose.delete_message(&sent).await;

    let quote = &jude.get_last_message().await["replyTo"];
    assert_eq!([&quote["state"], &quote["text"]], ["deleted", ""]);
}

#[actix_web::test]
async fn repeated_delete_is_acknowledged_without_a_new_revision() {
    let (_app, mut rose, _jude) = start_direct_chat().await;
    let sent = rose.send_text("Bonjou").await;
    rose.delete_message(&sent).await;

    assert_eq!(rose.delete_message(&sent).await["revision"], 2);
}

#[actix_web::test]
async fn deleted_message_cannot_be_edited() {
    let (_app, mut rose, _jude) = start_direct_chat().await;
    let sent = rose.send_text("Bonjou").await;
    let deleted = rose.delete_message(&sent).await;

    assert_refused(
        &rose.edit_message(&deleted, "Bonswa").await,
        "message_changed",
    );
}
