use super::support::*;

async fn add_new_participant(app: &TestApp, inviter: &TestParticipant) -> TestParticipant {
    let participant =
        TestParticipant::connect(app.create_user().await, &inviter.conversation_id).await;
    inviter.invite_user(&participant.id).await.expect_success();
    participant
}

#[actix_web::test]
async fn invitee_is_told_who_added_them() {
    let (app, _rose, jude, _wilner) = start_group_chat().await;

    let mut invitee = add_new_participant(&app, &jude).await;

    invitee.socket.wait_for_frame("conversation.changed").await;
    assert_eq!(
        invitee.get_conversation().await["addedBy"]["displayName"],
        "Jude"
    );
}

#[actix_web::test]
async fn invitee_sees_only_later_messages() {
    let (app, mut rose, _jude, _wilner) = start_group_chat().await;
    rose.send_text("Before").await;
    let invitee = add_new_participant(&app, &rose).await;

    rose.send_text("After").await;

    assert_eq!(invitee.list_texts().await, ["After"]);
}

#[actix_web::test]
async fn invitee_sees_no_quote_of_an_earlier_message() {
    let (app, mut rose, _jude, _wilner) = start_group_chat().await;
    let earlier = rose.send_text("Before").await;
    let mut invitee = add_new_participant(&app, &rose).await;

    rose.send_message(json!({ "text": "After", "replyToId": earlier["id"] }))
        .await;

    let message = invitee.wait_for_message("message.new").await;
    assert_eq!(message["replyTo"], Value::Null);
    assert_eq!(invitee.get_last_message().await, message);
}

#[actix_web::test]
async fn invitee_sees_no_edit_of_an_earlier_message() {
    let (app, mut rose, _jude, _wilner) = start_group_chat().await;
    let earlier = rose.send_text("Before").await;
    let mut invitee = add_new_participant(&app, &rose).await;

    rose.edit_message(&earlier, "Edited").await;

    assert!(
        invitee
            .socket
            .collect_frames("message.updated")
            .await
            .is_empty()
    );
    assert!(
        invitee
            .get_messages("after=0")
            .await
            .collect_field("id")
            .is_empty()
    );
    assert_eq!(invitee.get_conversation().await["lastMessage"], Value::Null);
}

#[actix_web::test]
async fn inviting_a_participant_again_keeps_their_history() {
    let (_app, mut rose, jude, _wilner) = start_group_chat().await;
    rose.send_text("Bonjou").await;

    rose.invite_user(&jude.id).await.expect_success();

    assert_eq!(jude.list_texts().await, ["Bonjou"]);
}

#[actix_web::test]
async fn block_in_either_direction_refuses_an_invite() {
    let (_app, rose, jude) = start_with_two_users().await;

    rose.block_user(&jude).await.expect_success();

    post_group(&rose, json!({ "userIds": [jude.id] }))
        .await
        .assert_error(403, "invite_refused");
    post_group(&jude, json!({ "userIds": [rose.id] }))
        .await
        .assert_error(403, "invite_refused");
}

#[actix_web::test]
async fn refused_invitee_is_named_and_no_group_is_created() {
    let (app, rose, jude) = start_with_two_users().await;

    let response = post_group(&rose, json!({ "userIds": [jude.id, uuid::Uuid::new_v4()] })).await;

    assert_eq!(response.body["fieldErrors"][0]["field"], "userIds[1]");
    assert_eq!(
        app.query_value("SELECT count(*) FROM conversations").await,
        0
    );
}

#[actix_web::test]
async fn gated_user_is_added_only_by_someone_they_follow() {
    let (app, rose, jude, _wilner) = start_group_chat().await;
    let invitee = app.create_user().await;
    enable_invite_gate(&invitee).await;
    invitee.follow_user(&jude).await.expect_success();

    rose.invite_user(&invitee.id)
        .await
        .assert_error(403, "invite_refused");
    assert_eq!(jude.invite_user(&invitee.id).await.status, 200);
}

#[actix_web::test]
async fn user_who_left_is_added_only_by_someone_they_follow() {
    let (_app, rose, jude, wilner) = start_group_chat().await;
    wilner.follow_user(&jude).await.expect_success();

    wilner.leave_group().await;

    rose.invite_user(&wilner.id)
        .await
        .assert_error(403, "invite_refused");
    assert_eq!(jude.invite_user(&wilner.id).await.status, 200);
}

#[actix_web::test]
async fn removed_user_is_added_only_by_an_admin() {
    let (_app, rose, jude, wilner) = start_group_chat().await;
    wilner.follow_user(&jude).await.expect_success();

    rose.remove_user(&wilner.id).await.expect_success();

    wilner
        .invite_user(&wilner.id)
        .await
        .assert_error(404, "not_found");
    jude.invite_user(&wilner.id)
        .await
        .assert_error(403, "invite_refused");
    assert_eq!(rose.invite_user(&wilner.id).await.status, 200);
}

#[actix_web::test]
async fn group_cannot_be_created_with_257_participants() {
    let (app, rose, _jude) = start_with_two_users().await;
    let user_ids = insert_users(&app, 256).await;

    post_group(&rose, json!({ "userIds": user_ids }))
        .await
        .assert_error(409, "group_full");
}

#[actix_web::test]
async fn concurrent_invites_stop_at_256_participants() {
    let (app, rose, jude, _wilner) = start_group_chat().await;
    let user_ids = insert_users(&app, 254).await;
    rose.post(
        &rose.format_path("/participants"),
        json!({ "userIds": user_ids[2..] }),
    )
    .await
    .expect_success();

    let (first, second) = tokio::join!(
        rose.invite_user(&user_ids[0]),
        jude.invite_user(&user_ids[1])
    );

    let mut statuses = [first.status, second.status];
    statuses.sort();
    assert_eq!(statuses, [200, 409]);
    assert_eq!(rose.get_conversation().await["participantCount"], 256);
}
