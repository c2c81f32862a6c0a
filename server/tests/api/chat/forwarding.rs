use super::support::*;

/// Makes a new group the participant's current conversation.
async fn switch_to_new_group(participant: &mut TestParticipant) {
    participant.conversation_id = get_id(post_group(participant, json!({})).await);
}

#[actix_web::test]
async fn forward_is_a_copy_without_the_original_sender() {
    let (_app, mut rose, mut jude) = start_direct_chat().await;
    let original = jude.send_text("Fèt la se samdi").await;
    switch_to_new_group(&mut rose).await;

    rose.send_message(json!({ "forwardedFromId": original["id"], "text": "Forged" }))
        .await;

    let message = rose.get_last_message().await;
    assert_eq!(message["text"], "Fèt la se samdi");
    assert_eq!(message["forwardedFromId"], original["id"]);
    assert!(!message.to_string().contains(&jude.id));
}

#[actix_web::test]
async fn forward_cannot_be_edited() {
    let (_app, mut rose, mut jude) = start_direct_chat().await;
    let original = jude.send_text("Bonjou").await;
    let forward = rose
        .send_message(json!({ "forwardedFromId": original["id"] }))
        .await;

    assert_refused(&rose.edit_message(&forward, "Forged").await, "forbidden");
}

#[actix_web::test]
async fn message_of_a_foreign_conversation_cannot_be_forwarded() {
    let (app, mut rose, _jude) = start_direct_chat().await;
    let original = rose.send_text("Private").await;
    let mut outsider = TestParticipant::connect(app.create_user().await, "").await;
    switch_to_new_group(&mut outsider).await;

    let answer = outsider
        .try_send_message(json!({ "forwardedFromId": original["id"] }))
        .await;

    assert_refused(&answer, "not_found");
}

#[actix_web::test]
async fn forward_into_a_group_with_a_blocked_user_is_refused() {
    let (_app, mut rose, jude, mut wilner) = start_group_chat().await;
    let original = wilner.send_text("Bonjou").await;
    jude.block_user(&rose).await.expect_success();

    let answer = rose
        .try_send_message(json!({ "forwardedFromId": original["id"] }))
        .await;

    assert_refused(&answer, "forward_refused");
}

#[actix_web::test]
async fn forwarded_image_outlives_the_original() {
    let (app, mut rose, mut jude) = start_direct_chat().await;
    let original = jude.send_image().await;
    switch_to_new_group(&mut rose).await;
    rose.send_message(json!({ "forwardedFromId": original["id"] }))
        .await;

    jude.delete_message(&original).await;
    app.run_jobs("delete_unused_upload").await;

    let forward = rose.get_last_message().await;
    assert_eq!(
        rose.get(forward["images"][0]["url"].as_str().unwrap())
            .await
            .status,
        200
    );
}
