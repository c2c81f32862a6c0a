use super::support::*;

fn get_image_path(message: &Value) -> &str {
    message["images"][0]["thumbnailUrl"].as_str().unwrap()
}

#[actix_web::test]
async fn participant_can_load_an_image() {
    let (_app, mut rose, jude) = start_direct_chat().await;
    let message = rose.send_image().await;

    let response = jude.get(get_image_path(&message)).await;

    assert_eq!(
        message["images"][0]["width"],
        image::load_from_memory(&response.bytes).unwrap().width()
    );
}

#[actix_web::test]
async fn non_participant_cannot_load_an_image() {
    let (app, mut rose, _jude) = start_direct_chat().await;
    let message = rose.send_image().await;

    let response = app
        .create_moderator()
        .await
        .get(get_image_path(&message))
        .await;

    response.assert_error(404, "not_found");
}

#[actix_web::test]
async fn former_participant_cannot_load_an_image() {
    let (_app, mut rose, jude, _wilner) = start_group_chat().await;
    let message = rose.send_image().await;

    jude.leave_group().await;

    jude.get(get_image_path(&message))
        .await
        .assert_error(404, "not_found");
}

#[actix_web::test]
async fn message_gives_no_access_to_an_unrelated_upload() {
    let (_app, mut rose, jude) = start_direct_chat().await;
    let upload = jude.upload_image("proof_document").await;
    let sent = rose.send_text("Bonjou").await;
    let [message_id, upload_id] = [&sent, &upload].map(|value| value["id"].as_str().unwrap());

    let response = rose
        .get(&format!("/messages/{message_id}/images/{upload_id}/full"))
        .await;

    response.assert_error(404, "not_found");
}

#[actix_web::test]
async fn upload_of_another_user_cannot_be_attached() {
    let (_app, mut rose, jude) = start_direct_chat().await;
    let upload = jude.upload_image("chat_image").await;

    let answer = rose
        .try_send_message(json!({ "images": [upload["id"]] }))
        .await;

    assert_refused(&answer, "upload_not_found");
}

#[actix_web::test]
async fn fifth_image_is_refused() {
    let (_app, mut rose, _jude) = start_direct_chat().await;
    let upload_ids = [(); 5].map(|()| uuid::Uuid::new_v4());

    let answer = rose.try_send_message(json!({ "images": upload_ids })).await;

    assert_refused(&answer, "validation_failed");
}

#[actix_web::test]
async fn deleting_a_message_removes_its_files() {
    let (app, mut rose, _jude) = start_direct_chat().await;
    let message = rose.send_image().await;

    rose.delete_message(&message).await;
    app.run_jobs("delete_unused_upload").await;

    assert_eq!(app.count_stored_files(), 0);
}
