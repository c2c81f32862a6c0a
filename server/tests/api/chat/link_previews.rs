use super::support::*;

/// Sends a link with its preview, and returns the message.
async fn send_link(app: &TestApp, sender: &mut TestParticipant) -> Value {
    let url = start_site("public.example")
        .await
        .format_url("public.example", "/menu");
    let token = fetch_preview(app, sender, &url).await["token"].take();
    sender
        .send_message(json!({ "text": url, "linkPreviewToken": token }))
        .await;
    sender.get_last_message().await
}

#[actix_web::test]
async fn reader_loads_the_preview_image_from_the_server() {
    let (app, mut rose, jude) = start_direct_chat().await;

    let preview = &send_link(&app, &mut rose).await["linkPreview"];

    assert_eq!(preview["title"], "Catering menu");
    let response = jude.get(preview["image"].as_str().unwrap()).await;
    assert_eq!(response.headers["content-type"], "image/jpeg");
}

#[actix_web::test]
async fn edit_keeps_the_preview_only_while_the_link_remains() {
    let (app, mut rose, _jude) = start_direct_chat().await;
    let message = send_link(&app, &mut rose).await;

    let edited = rose
        .edit_message(&message, &format!("Gade {}", message["text"]))
        .await;
    assert_eq!(
        rose.get_last_message().await["linkPreview"],
        message["linkPreview"]
    );

    rose.edit_message(&edited, "No link").await;
    assert_eq!(rose.get_last_message().await["linkPreview"], Value::Null);
}

#[actix_web::test]
async fn deleting_the_message_removes_the_preview_image() {
    let (app, mut rose, _jude) = start_direct_chat().await;
    let message = send_link(&app, &mut rose).await;

    rose.delete_message(&message).await;
    app.run_jobs("delete_unused_upload").await;

    assert_eq!(app.count_stored_files(), 0);
}

#[actix_web::test]
async fn client_cannot_supply_a_preview() {
    let (_app, mut rose, jude) = start_direct_chat().await;
    let preview = json!({ "url": "https://shop.example", "title": "Your bank" });

    rose.send_message(
        json!({ "text": preview["url"], "linkPreview": preview, "linkPreviewToken": "a.b" }),
    )
    .await;

    assert_eq!(jude.get_last_message().await["linkPreview"], Value::Null);
}

#[actix_web::test]
async fn token_is_ignored_unless_the_text_holds_its_link() {
    let (app, mut rose, jude) = start_direct_chat().await;
    let site = start_site("public.example").await;
    let response = fetch_preview(&app, &rose, &site.format_url("public.example", "/menu")).await;
    let token = response["token"].as_str().unwrap();

    rose.send_message(json!({ "text": "https://other.example", "linkPreviewToken": token }))
        .await;

    assert_eq!(jude.get_last_message().await["linkPreview"], Value::Null);
}
