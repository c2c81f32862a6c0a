use crate::{chat::support::*, community::support::format_id};

/// Jude reports a message in which Rose mentions him. Returns the app, Jude and a moderator.
async fn report_mention() -> (TestApp, TestParticipant, TestUser) {
    let (app, mut rose, jude) = start_direct_chat().await;
    let sent = rose
        .send_message(json!({ "text": "Alo @Jude!", "mentions": [jude.id] }))
        .await;
    jude.report_target("message", &format_id(&sent["id"]))
        .await
        .expect_success();
    let moderator = app.create_moderator().await;
    (app, jude, moderator)
}

async fn get_first_snapshot(moderator: &TestUser) -> Value {
    let mut page = moderator.get("/moderation/reports").await.expect_success();
    page["items"][0]["reports"][0]["snapshot"].take()
}

#[actix_web::test]
async fn snapshot_spells_out_a_mention() {
    let (_app, _jude, moderator) = report_mention().await;

    let snapshot = get_first_snapshot(&moderator).await;

    assert_eq!(snapshot["text"], "Alo @Jude!");
    assert_eq!(snapshot.get("mentions"), None);
}

#[actix_web::test]
async fn hidden_item_spells_out_a_mention() {
    let (_app, _jude, moderator) = report_mention().await;
    let group_ids = moderator.list_ids("/moderation/reports").await;
    moderator
        .post_decision("reports", &group_ids[0], "hide")
        .await;

    let response = moderator.get("/moderation/hidden-items").await;

    assert_eq!(response.collect_field("text"), ["Alo @Jude!"]);
}

#[actix_web::test]
async fn attached_message_spells_out_a_mention() {
    let (app, mut rose, jude) = start_direct_chat().await;
    rose.send_message(json!({ "text": "Alo @Jude!", "mentions": [jude.id] }))
        .await;
    rose.block_user(&jude).await.expect_success();
    jude.report_target("user", &rose.id).await.expect_success();

    let snapshot = get_first_snapshot(&app.create_moderator().await).await;

    assert_eq!(snapshot["messages"][0]["text"], "Alo @Jude!");
}

#[actix_web::test]
async fn snapshot_keeps_no_name_of_a_purged_user() {
    let (app, jude, moderator) = report_mention().await;

    app.purge_user(&jude).await;

    assert_eq!(get_first_snapshot(&moderator).await["text"], "Alo @!");
    let stored_snapshot = app.query_value("SELECT snapshot FROM reports").await;
    assert!(!stored_snapshot.to_string().contains("Jude"));
}
