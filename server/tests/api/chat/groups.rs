use super::support::*;

#[actix_web::test]
async fn creator_is_the_only_admin() {
    let (_app, _rose, jude, _wilner) = start_group_chat().await;

    assert_eq!(
        jude.get_participants().await.collect_field("role"),
        ["admin", "member", "member"]
    );
}

#[actix_web::test]
async fn repeated_creation_returns_the_same_group() {
    let (_app, rose, jude) = start_with_two_users().await;
    let fields = json!({ "requestId": uuid::Uuid::new_v4(), "userIds": [jude.id] });

    let first_id = get_id(post_group(&rose, fields.clone()).await);

    assert_eq!(get_id(post_group(&rose, fields).await), first_id);
}

#[actix_web::test]
async fn request_id_gives_no_access_to_a_foreign_group() {
    let (_app, rose, jude) = start_with_two_users().await;
    let group_id = get_id(post_group(&rose, json!({})).await);

    post_group(&jude, json!({ "requestId": group_id }))
        .await
        .assert_error(404, "not_found");
}

#[actix_web::test]
async fn blank_name_is_refused() {
    let (_app, rose, _jude) = start_with_two_users().await;

    post_group(&rose, json!({ "name": "  " }))
        .await
        .assert_invalid_field("name");
}

#[actix_web::test]
async fn rename_is_announced_to_the_participants() {
    let (_app, rose, mut jude, _wilner) = start_group_chat().await;

    rose.update_conversation(json!({ "name": "Rara Lakay" }))
        .await
        .expect_success();

    jude.socket.wait_for_frame("conversation.changed").await;
    assert_eq!(jude.get_conversation().await["name"], "Rara Lakay");
}

#[actix_web::test]
async fn member_cannot_administer_the_group() {
    let (_app, _rose, jude, wilner) = start_group_chat().await;

    jude.update_conversation(json!({ "name": "Rara" }))
        .await
        .assert_error(403, "admin_required");
    jude.remove_user(&wilner.id)
        .await
        .assert_error(403, "admin_required");
}

#[actix_web::test]
async fn longest_standing_member_succeeds_the_last_admin() {
    let (_app, rose, jude, wilner) = start_group_chat().await;

    rose.leave_group().await;

    assert_eq!(jude.get_conversation().await["role"], "admin");
    assert_eq!(wilner.get_conversation().await["role"], "member");
}

#[actix_web::test]
async fn removed_participant_cannot_read() {
    let (_app, rose, jude, _wilner) = start_group_chat().await;

    rose.remove_user(&jude.id).await.expect_success();

    for suffix in ["", "/messages", "/participants"] {
        jude.get(&jude.format_path(suffix))
            .await
            .assert_error(404, "not_found");
    }
}

#[actix_web::test]
async fn removed_participant_cannot_write() {
    let (_app, rose, mut jude, _wilner) = start_group_chat().await;
    let sent = jude.send_text("Bonjou").await;

    rose.remove_user(&jude.id).await.expect_success();

    assert_refused(
        &jude.try_send_message(json!({ "text": "Alo" })).await,
        "not_found",
    );
    assert_refused(&jude.edit_message(&sent, "Bonswa").await, "not_found");
    assert_refused(&jude.delete_message(&sent).await, "not_found");
}

#[actix_web::test]
async fn removed_participant_cannot_signal() {
    let (_app, rose, mut jude, _wilner) = start_group_chat().await;

    rose.remove_user(&jude.id).await.expect_success();

    for frame_type in ["read", "typing"] {
        let frame =
            json!({ "type": frame_type, "conversationId": jude.conversation_id, "sequence": 1 });
        assert_refused(&jude.socket.send_request(&frame).await, "not_found");
    }
}

#[actix_web::test]
async fn removed_participant_receives_no_messages() {
    let (_app, mut rose, mut jude, _wilner) = start_group_chat().await;
    rose.remove_user(&jude.id).await.expect_success();

    rose.send_text("Bonjou").await;

    assert!(jude.socket.collect_frames("message.new").await.is_empty());
}

#[actix_web::test]
async fn group_that_everyone_left_is_deleted_with_its_files() {
    let (app, mut rose, jude, wilner) = start_group_chat().await;
    rose.send_image().await;

    for participant in [rose, jude, wilner] {
        participant.leave_group().await;
    }
    app.run_jobs("delete_empty_conversations").await;
    app.run_jobs("delete_unused_upload").await;

    assert_eq!(app.query_value("SELECT count(*) FROM messages").await, 0);
    assert_eq!(app.count_stored_files(), 0);
}

#[actix_web::test]
async fn renames_are_rate_limited() {
    let app = TestApp::start_with_config(|config| config.rate_limit_multiplier = 0.001).await;
    let user = app.create_user().await;
    let path = format!(
        "/conversations/{}",
        get_id(post_group(&user, json!({})).await)
    );
    user.patch(&path, json!({ "name": "Rara" }))
        .await
        .expect_success();

    let response = user.patch(&path, json!({ "name": "Konpa" })).await;

    response.assert_error(429, "rate_limited");
}
