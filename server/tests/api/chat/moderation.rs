use kotenou_server::{
    features::{access::load_viewer, chat},
    infrastructure::{error::ApiResult, token_keys::TokenKeys},
};
use uuid::Uuid;

use super::support::*;

fn parse_message_id(message: &Value) -> Uuid {
    message["id"].as_str().unwrap().parse().unwrap()
}

async fn find_visible_text(app: &TestApp, user: &TestUser, message_id: Uuid) -> ApiResult<String> {
    let keys = TokenKeys::new(&app.config.jwt_secret).unwrap();
    let mut connection = app.open_connection().await;
    let viewer = load_viewer(
        &mut connection,
        keys.verify_access_token(&user.access_token)?,
    )
    .await?;
    Ok(
        chat::find_visible_message(&mut connection, &viewer, message_id)
            .await?
            .text,
    )
}

async fn set_hidden(app: &TestApp, message: &Value, is_hidden: bool) {
    let mut connection = app.open_connection().await;
    let result =
        chat::set_message_hidden(&mut connection, parse_message_id(message), is_hidden).await;
    if let Some(event) = result.unwrap() {
        publish_event(app, event).await;
    }
}

#[actix_web::test]
async fn message_of_a_foreign_conversation_equals_a_missing_one() {
    let (app, mut rose, _jude) = start_direct_chat().await;
    let sent = rose.send_text("Private").await;
    let outsider = app.create_user().await;

    let error = find_visible_text(&app, &outsider, parse_message_id(&sent))
        .await
        .unwrap_err();

    let expected_error = find_visible_text(&app, &outsider, Uuid::new_v4())
        .await
        .unwrap_err();
    assert_eq!(error.to_string(), expected_error.to_string());
}

#[actix_web::test]
async fn last_direct_messages_ignore_a_block() {
    let (app, rose, mut jude) = start_direct_chat().await;
    insert_messages(&app, &rose, 3).await;
    jude.send_text("Sispann").await;
    rose.block_user(&jude).await.expect_success();
    let (viewer_id, sender_id) = (jude.id.parse().unwrap(), rose.id.parse().unwrap());

    let result =
        chat::load_last_direct_messages(&mut app.open_connection().await, viewer_id, sender_id, 2)
            .await;

    let texts: Vec<String> = result
        .unwrap()
        .unwrap()
        .into_iter()
        .map(|message| message.text)
        .collect();
    assert_eq!(texts, ["2", "3"]);
}

#[actix_web::test]
async fn hidden_message_is_delivered_without_content() {
    let (app, mut rose, mut jude) = start_direct_chat().await;
    let sent = rose.send_text("Spam").await;

    set_hidden(&app, &sent, true).await;

    let message = jude.wait_for_message("message.updated").await;
    assert_eq!([&message["state"], &message["text"]], ["hidden", ""]);
}

#[actix_web::test]
async fn image_of_a_hidden_message_is_not_served() {
    let (app, mut rose, jude) = start_direct_chat().await;
    let message = rose.send_image().await;

    set_hidden(&app, &message, true).await;

    jude.get(message["images"][0]["url"].as_str().unwrap())
        .await
        .assert_error(404, "not_found");
}

#[actix_web::test]
async fn restored_message_appears_in_a_catch_up() {
    let (app, mut rose, jude) = start_direct_chat().await;
    let sent = rose.send_text("Bonjou").await;
    set_hidden(&app, &sent, true).await;

    set_hidden(&app, &sent, false).await;

    assert_eq!(
        jude.get_messages("after=2").await.collect_field("text"),
        ["Bonjou"]
    );
}

#[actix_web::test]
async fn message_deleted_while_hidden_is_not_restored() {
    let (app, mut rose, jude) = start_direct_chat().await;
    let sent = rose.send_text("Spam").await;
    set_hidden(&app, &sent, true).await;
    rose.delete_message(&sent).await;

    set_hidden(&app, &sent, false).await;

    assert_eq!(jude.get_last_message().await["state"], "deleted");
}
