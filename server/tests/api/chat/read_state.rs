use super::support::*;

#[actix_web::test]
async fn unread_count_omits_own_and_deleted_messages() {
    let (_app, mut rose, mut jude) = start_direct_chat().await;
    rose.send_text("Youn").await;
    jude.send_text("De").await;
    let sent = rose.send_text("Twa").await;
    rose.delete_message(&sent).await;

    assert_eq!(jude.get_conversation().await["unread"]["count"], 1);
}

#[actix_web::test]
async fn unread_count_stops_at_100() {
    let (app, rose, jude) = start_direct_chat().await;
    insert_messages(&app, &rose, 150).await;

    assert_eq!(jude.get_conversation().await["unread"]["count"], 100);
}

#[actix_web::test]
async fn ready_frame_lists_the_unread_conversations() {
    let (_app, mut rose, jude) = start_direct_chat().await;
    rose.send_text("Bonjou").await;

    let socket = TestSocket::connect(&jude).await;

    let id = &jude.conversation_id;
    let expected_state =
        json!({ "conversationId": id, "count": 1, "readSequence": 0, "throughSequence": 1 });
    assert_eq!(socket.ready_frame["unread"], json!([expected_state]));
}

#[actix_web::test]
async fn read_updates_the_count_on_every_device() {
    let (app, rose, mut jude) = start_direct_chat().await;
    insert_messages(&app, &rose, 5).await;
    let mut second_socket = TestSocket::connect(&jude).await;

    jude.mark_read(3).await;

    assert_eq!(second_socket.wait_for_frame("unread").await["count"], 2);
}

#[actix_web::test]
async fn read_sequence_never_decreases() {
    let (app, rose, mut jude) = start_direct_chat().await;
    insert_messages(&app, &rose, 5).await;
    jude.mark_read(4).await;

    assert_eq!(jude.mark_read(i64::MIN).await["readSequence"], 4);
}

#[actix_web::test]
async fn read_sequence_stops_at_the_last_message() {
    let (_app, mut rose, mut jude) = start_direct_chat().await;
    rose.send_text("Bonjou").await;

    assert_eq!(jude.mark_read(i64::MAX).await["readSequence"], 1);
}

#[actix_web::test]
async fn read_receipt_reaches_only_the_sender() {
    let (_app, mut rose, mut jude, mut wilner) = start_group_chat().await;
    rose.send_text("Bonjou").await;

    jude.mark_read(1).await;

    assert_eq!(rose.socket.wait_for_frame("read").await["sequence"], 1);
    assert!(wilner.socket.collect_frames("read").await.is_empty());
}

#[actix_web::test]
async fn peer_read_sequence_ignores_a_participant_who_has_just_joined() {
    let (app, rose, mut jude, _wilner) = start_group_chat().await;
    insert_messages(&app, &rose, 5).await;
    jude.mark_read(2).await;

    rose.invite_user(&insert_users(&app, 1).await[0])
        .await
        .expect_success();

    assert_eq!(rose.get_messages("").await.body["peerReadSequence"], 2);
}

#[actix_web::test]
async fn typing_reaches_only_the_other_participants() {
    let (_app, mut rose, mut jude) = start_direct_chat().await;

    rose.send_typing().await;

    assert_eq!(
        jude.socket.wait_for_frame("typing").await["user"]["id"],
        rose.id
    );
    assert!(rose.socket.collect_frames("typing").await.is_empty());
}
