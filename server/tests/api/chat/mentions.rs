use super::support::*;

#[actix_web::test]
async fn mention_follows_a_rename() {
    let (_app, mut rose, jude) = start_direct_chat().await;
    rose.send_message(json!({ "text": "Mèsi @Jude!", "mentions": [jude.id] }))
        .await;

    jude.update_settings(json!({ "displayName": "Jude Baptiste" }))
        .await;

    let message = rose.get_last_message().await;
    assert_eq!(message["text"], "Mèsi @Jude Baptiste!");
    assert_eq!(message["mentions"][0]["user"]["id"], jude.id);
}

#[actix_web::test]
async fn mention_of_a_deleted_account_has_no_name() {
    let (_app, mut rose, jude) = start_direct_chat().await;
    rose.send_message(json!({ "text": "Mèsi @Jude!", "mentions": [jude.id] }))
        .await;

    jude.delete("/me").await.expect_success();

    let message = rose.get_last_message().await;
    assert_eq!(message["text"], "Mèsi @!");
    assert_eq!(message["mentions"][0]["user"]["isDeleted"], true);
}

#[actix_web::test]
async fn non_participant_is_not_mentioned() {
    let (app, mut rose, _jude) = start_direct_chat().await;
    let outsider = app.create_named_user("Sabine").await;

    rose.send_message(json!({ "text": "@Sabine", "mentions": [outsider.id] }))
        .await;

    assert_eq!(rose.get_last_message().await["mentions"], json!([]));
}

#[actix_web::test]
async fn blocked_participant_is_not_mentioned() {
    let (_app, mut rose, jude, wilner) = start_group_chat().await;
    jude.block_user(&rose).await.expect_success();

    rose.send_message(json!({ "text": "@Jude", "mentions": [jude.id] }))
        .await;

    assert_eq!(wilner.get_last_message().await["mentions"], json!([]));
}

#[actix_web::test]
async fn mention_has_no_name_for_a_reader_who_blocks_that_user() {
    let (_app, mut rose, jude, mut wilner) = start_group_chat().await;
    rose.block_user(&jude).await.expect_success();

    wilner
        .send_message(json!({ "text": "Mèsi @Jude", "mentions": [jude.id] }))
        .await;

    assert_eq!(rose.wait_for_message("message.new").await["text"], "Mèsi @");
    assert_eq!(
        wilner.wait_for_message("message.new").await["text"],
        "Mèsi @Jude"
    );
}

#[actix_web::test]
async fn edit_keeps_the_mention_of_a_user_who_has_left() {
    let (_app, mut rose, jude, _wilner) = start_group_chat().await;
    let sent = rose
        .send_message(json!({ "text": "@Jude", "mentions": [jude.id] }))
        .await;
    jude.leave_group().await;

    rose.send_edit(
        &sent,
        json!({ "text": "Mèsi @Jude", "mentions": [jude.id] }),
    )
    .await;

    let message = rose.wait_for_message("message.updated").await;
    assert_eq!(message["mentions"][0]["user"]["id"], jude.id);
}
