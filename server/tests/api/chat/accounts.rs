use super::support::*;

#[actix_web::test]
async fn sign_out_closes_only_the_sockets_of_that_session() {
    let (app, mut rose, _jude) = start_direct_chat().await;
    let second_session = app.parse_session(app.sign_in(&rose.email, PASSWORD).await);
    let mut second_socket = TestSocket::connect(&second_session).await;

    app.post(
        "/auth/logout",
        json!({ "refreshToken": second_session.refresh_token }),
    )
    .await
    .expect_success();

    assert_eq!(second_socket.wait_for_close_code().await, 4401);
    assert_eq!(rose.send_text("Bonjou").await["sequence"], 1);
}

#[actix_web::test]
async fn password_reset_closes_the_socket() {
    let (app, mut rose, _jude) = start_direct_chat().await;
    app.post("/auth/password-reset", json!({ "email": rose.email }))
        .await;
    let mail = app
        .smtp_server
        .wait_for_mail(&rose.email, "Reset your password")
        .await;

    let body = json!({ "email": rose.email, "code": mail.extract_code(), "password": PASSWORD });
    app.post("/auth/password-reset/confirm", body)
        .await
        .expect_success();

    assert_eq!(rose.socket.wait_for_close_code().await, 4401);
}

#[actix_web::test]
async fn suspension_closes_the_socket() {
    let (app, mut rose, _jude) = start_direct_chat().await;

    suspend_user(&app, &rose).await;

    assert_eq!(rose.socket.wait_for_close_code().await, 4403);
}

#[actix_web::test]
async fn suspended_user_cannot_send_before_the_socket_closes() {
    let (app, mut rose, _jude) = start_direct_chat().await;

    set_suspended(&app, &rose).await;

    assert_refused(
        &rose.try_send_message(json!({ "text": "Alo" })).await,
        "not_found",
    );
}

#[actix_web::test]
async fn suspended_user_cannot_be_messaged() {
    let (app, rose, mut jude) = start_direct_chat().await;

    suspend_user(&app, &rose).await;

    assert_refused(
        &jude.try_send_message(json!({ "text": "Alo" })).await,
        "conversation_unavailable",
    );
}

#[actix_web::test]
async fn account_deletion_closes_the_socket() {
    let (_app, mut rose, _jude) = start_direct_chat().await;

    rose.delete("/me").await.expect_success();

    assert_eq!(rose.socket.wait_for_close_code().await, 4401);
}

#[actix_web::test]
async fn account_deletion_anonymizes_the_conversation_and_its_messages() {
    let (_app, mut rose, jude) = start_direct_chat().await;
    rose.send_text("Bonjou").await;

    rose.delete("/me").await.expect_success();

    let (conversation, message) = (jude.get_conversation().await, jude.get_last_message().await);
    assert_eq!(message["text"], "Bonjou");
    assert_eq!(conversation["peer"]["isDeleted"], true);
    let json = format!("{conversation}{message}");
    assert!(!json.contains("Rose") && !json.contains(&rose.id), "{json}");
}

#[actix_web::test]
async fn deletion_of_a_former_participant_invalidates_cached_history() {
    let (_app, rose, jude, _wilner) = start_group_chat().await;
    jude.leave_group().await;
    let old_version = rose.get_history_version().await;
    let mut socket = TestSocket::connect(&rose).await;

    jude.delete("/me").await.expect_success();

    socket.wait_for_frame("conversation.changed").await;
    assert!(rose.get_history_version().await > old_version);
}

#[actix_web::test]
async fn restoring_the_account_restores_the_sender() {
    let (app, mut rose, jude) = start_direct_chat().await;
    rose.send_text("Bonjou").await;
    rose.delete("/me").await.expect_success();

    app.sign_in(&rose.email, PASSWORD).await.expect_success();

    assert_eq!(
        jude.get_last_message().await["sender"]["displayName"],
        "Rose"
    );
}

#[actix_web::test]
async fn group_gets_a_new_admin_when_its_admin_deletes_the_account() {
    let (_app, rose, jude, _wilner) = start_group_chat().await;

    rose.delete("/me").await.expect_success();

    assert_eq!(jude.get_conversation().await["role"], "admin");
}

#[actix_web::test]
async fn purge_keeps_the_text_of_messages_and_removes_their_images() {
    let (app, mut rose, jude) = start_direct_chat().await;
    rose.send_text("Bonjou").await;
    rose.send_image().await;

    app.purge_user(&rose).await;

    assert_eq!(jude.list_texts().await, ["Bonjou", ""]);
    assert_eq!(jude.get_last_message().await["state"], "deleted");
}

#[actix_web::test]
async fn purged_user_cannot_be_messaged() {
    let (app, rose, mut jude) = start_direct_chat().await;

    app.purge_user(&rose).await;

    assert_refused(
        &jude.try_send_message(json!({ "text": "Alo" })).await,
        "conversation_unavailable",
    );
}

#[actix_web::test]
async fn purge_invalidates_cached_history_that_has_the_users_images() {
    let (app, mut rose, jude) = start_direct_chat().await;
    rose.send_image().await;
    rose.delete("/me").await.expect_success();
    let old_version = jude.get_history_version().await;

    app.purge_user(&rose).await;

    assert!(jude.get_history_version().await > old_version);
}
