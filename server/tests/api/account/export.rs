use crate::{chat::support::*, moderation::support::ReportFixture};

fn export_user(app: &TestApp, user: &TestUser) -> Value {
    let output = create_command(app, &["export-user", &user.email])
        .output()
        .unwrap();
    assert!(output.status.success(), "{output:?}");
    serde_json::from_slice(&output.stdout).unwrap()
}

#[track_caller]
fn assert_export_omits(export: &Value, values: &[&str]) {
    for value in values {
        assert!(
            !export.to_string().contains(value),
            "{value} is in {export}"
        );
    }
}

#[actix_web::test]
async fn export_holds_what_the_user_wrote() {
    let (app, mut rose, jude) = start_direct_chat().await;
    rose.send_text("Bonjou").await;
    rose.create_listing(json!({ "address": "Delmas 33", "addressHidden": true }))
        .await;
    rose.create_comment(&rose.create_thread().await).await;
    let listing_id = app.create_active_listing(&jude, json!({})).await;
    let review = json!({ "stars": 4, "text": "Manje a te bon." });
    rose.put(&format!("/listings/{listing_id}/review"), review)
        .await;
    rose.follow_user(&jude).await;
    rose.report_target("user", &jude.id).await;

    let export = export_user(&app, &rose);

    for (pointer, expected_value) in [
        ("/account/email", &*rose.email),
        ("/messages/0/text", "Bonjou"),
        ("/conversations/0/id", &rose.conversation_id),
        ("/listings/0/address", "Delmas 33"),
        ("/threads/0/body", "Mèsi davans."),
        ("/comments/0/text", "Nan mache a."),
        ("/reviews/0/text", "Manje a te bon."),
        ("/follows/0/followee_id", &jude.id),
        ("/reports/0/target_id", &jude.id),
    ] {
        assert_eq!(export.pointer(pointer), Some(&json!(expected_value)));
    }
}

#[actix_web::test]
async fn export_names_each_file_by_its_path_in_the_store() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    user.upload_file("proof_document", "%PDF-1.7".into()).await;

    let export = export_user(&app, &user);

    let storage_directory = app.config.storage_url.to_file_path().unwrap();
    let path = storage_directory.join(export["files"][0]["object_key"].as_str().unwrap());
    assert_eq!(std::fs::read_to_string(path).unwrap(), "%PDF-1.7");
}

#[actix_web::test]
async fn export_omits_secrets() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let invite_code = enable_invite_gate(&user).await;
    let device = json!({ "pushToken": "push-token", "platform": "ios" });
    user.put("/devices", device).await.expect_success();
    app.execute_sql("INSERT INTO apple_identities SELECT 'subject', id, 'apple-token' FROM users")
        .await;

    let export = export_user(&app, &user);

    assert_export_omits(
        &export,
        &["argon2", &invite_code, "push-token", "apple-token"],
    );
}

#[actix_web::test]
async fn export_omits_the_name_messages_and_block_of_another_user() {
    let (app, mut rose, mut jude) = start_direct_chat().await;
    let message = jude.send_text("Sekrè").await;
    rose.send_message(json!({ "forwardedFromId": message["id"] }))
        .await;
    jude.block_user(&rose).await.expect_success();

    let export = export_user(&app, &rose);

    assert_export_omits(&export, &["Jude", "Sekrè", &jude.id, &jude.email]);
}

#[actix_web::test]
async fn export_does_not_reveal_a_dismissed_report_about_the_user() {
    let fixture = ReportFixture::create("thread").await;
    let expected_export = export_user(&fixture.app, &fixture.author);

    let group_id = fixture.submit_reports(1).await;
    fixture.decide_group(&group_id, "dismiss").await;

    assert_eq!(export_user(&fixture.app, &fixture.author), expected_export);
}
