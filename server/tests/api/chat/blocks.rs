use super::support::*;

#[actix_web::test]
async fn neither_user_can_send_in_their_direct_conversation() {
    let (_app, mut rose, mut jude) = start_direct_chat().await;

    rose.block_user(&jude).await.expect_success();

    for sender in [&mut rose, &mut jude] {
        let answer = sender.try_send_message(json!({ "text": "Alo" })).await;
        assert_refused(&answer, "conversation_unavailable");
    }
}

#[actix_web::test]
async fn blocked_user_cannot_start_a_conversation() {
    let (_app, rose, jude) = start_with_two_users().await;

    rose.block_user(&jude).await.expect_success();

    post_direct_conversation(&jude, &rose, None)
        .await
        .assert_error(404, "not_found");
}

#[actix_web::test]
async fn direct_conversation_is_hidden_for_the_blocker_only() {
    let (_app, rose, jude) = start_direct_chat().await;

    rose.block_user(&jude).await.expect_success();

    assert_eq!(rose.get_conversation().await["hidden"], true);
    assert_eq!(jude.get_conversation().await["hidden"], false);
}

#[actix_web::test]
async fn blocked_user_sees_an_unavailable_conversation_with_only_the_peer_id() {
    let (_app, mut rose, jude) = start_direct_chat().await;
    rose.send_text("Bonjou").await;

    rose.block_user(&jude).await.expect_success();

    let conversation = jude.get_conversation().await;
    assert_eq!(conversation["isAvailable"], false);
    assert_eq!(conversation["peerId"], rose.id);
    assert!(!conversation.to_string().contains("Rose"));
}

#[actix_web::test]
async fn group_message_reaches_everyone_but_the_blocked_user() {
    let (_app, mut rose, mut jude, mut wilner) = start_group_chat().await;
    rose.block_user(&jude).await.expect_success();

    rose.send_text("Bonjou").await;

    assert_eq!(
        wilner.wait_for_message("message.new").await["text"],
        "Bonjou"
    );
    assert!(jude.socket.collect_frames("message.new").await.is_empty());
}

#[actix_web::test]
async fn history_omits_the_other_user_in_both_directions() {
    let (_app, mut rose, mut jude, _wilner) = start_group_chat().await;
    rose.send_text("From Rose").await;
    jude.send_text("From Jude").await;

    rose.block_user(&jude).await.expect_success();

    assert_eq!(rose.list_texts().await, ["From Rose"]);
    assert_eq!(jude.list_texts().await, ["From Jude"]);
}

#[actix_web::test]
async fn quote_of_a_blocked_user_has_no_content() {
    let (_app, mut rose, mut jude, mut wilner) = start_group_chat().await;
    rose.block_user(&jude).await.expect_success();
    let original = jude.send_text("Bonjou").await;

    wilner
        .send_message(json!({ "text": "Wi", "replyToId": original["id"] }))
        .await;

    let message = rose.wait_for_message("message.new").await;
    assert_eq!(
        (&message["replyToId"], &message["replyTo"]),
        (&original["id"], &Value::Null)
    );
    assert_eq!(rose.get_last_message().await, message);
}

#[actix_web::test]
async fn message_of_a_blocked_user_changes_neither_unread_count_nor_preview() {
    let (_app, rose, mut jude, mut wilner) = start_group_chat().await;
    rose.block_user(&jude).await.expect_success();
    wilner.send_text("From Wilner").await;

    jude.send_text("From Jude").await;

    let conversation = rose.get_conversation().await;
    assert_eq!(conversation["unread"]["count"], 1);
    assert_eq!(conversation["lastMessage"]["text"], "From Wilner");
}

#[actix_web::test]
async fn typing_and_read_receipts_do_not_cross_a_block() {
    let (_app, mut rose, mut jude, _wilner) = start_group_chat().await;
    rose.send_text("Bonjou").await;
    rose.block_user(&jude).await.expect_success();

    jude.send_typing().await;
    jude.mark_read(1).await;

    assert!(rose.socket.collect_frames("typing").await.is_empty());
    assert!(rose.socket.collect_frames("read").await.is_empty());
    assert_eq!(rose.get_messages("").await.body["peerReadSequence"], 0);
}

#[actix_web::test]
async fn participant_list_omits_a_blocked_user() {
    let (_app, rose, jude, _wilner) = start_group_chat().await;

    rose.block_user(&jude).await.expect_success();

    let users = jude.get_participants().await.collect_field("user");
    let names: Vec<&Value> = users.iter().map(|user| &user["displayName"]).collect();
    assert_eq!(names, ["Jude", "Wilner"]);
}

#[actix_web::test]
async fn block_invalidates_the_cached_history_of_the_two_users_only() {
    let (_app, mut rose, mut jude, wilner) = start_group_chat().await;
    let newest_version = wilner.get_history_version().await;

    rose.block_user(&jude).await.expect_success();

    for participant in [&mut rose, &mut jude] {
        participant
            .socket
            .wait_for_frame("conversation.changed")
            .await;
        assert!(participant.get_history_version().await > newest_version);
    }
    assert_eq!(wilner.get_history_version().await, newest_version);
}

#[actix_web::test]
async fn unblock_restores_the_messages_under_a_new_history_version() {
    let (_app, rose, mut jude, _wilner) = start_group_chat().await;
    rose.block_user(&jude).await.expect_success();
    jude.send_text("Bonjou").await;
    let old_version = rose.get_history_version().await;

    rose.delete(&format!("/blocks/{}", jude.id))
        .await
        .expect_success();

    assert!(rose.get_history_version().await > old_version);
    assert_eq!(rose.list_texts().await, ["Bonjou"]);
}
