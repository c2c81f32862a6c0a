use super::support::{ReportFixture, send_message};
use crate::{
    community::support::{read_id, start_limited_instance},
    support::*,
};

async fn create_direct_chat(user: &TestUser, peer: &TestUser) -> String {
    read_id(
        user.post("/conversations/direct", json!({ "userId": peer.id }))
            .await,
    )
}

#[actix_web::test]
async fn report_of_a_message_from_someone_elses_chat_reveals_nothing() {
    let fixture = ReportFixture::create("message").await;
    let non_participant = fixture.app.create_user().await;
    let unknown_id = uuid::Uuid::new_v4().to_string();

    let response = fixture.submit_report(&non_participant).await;

    response.assert_error(404, "not_found");
    assert_eq!(
        response.body,
        non_participant
            .report_target("message", &unknown_id)
            .await
            .body
    );
    assert!(fixture.get_first_group().await.is_null());
}

#[actix_web::test]
async fn pending_listing_cannot_be_reported() {
    let app = TestApp::start().await;
    let (owner, user) = app.create_user_pair().await;
    let listing_id = owner.create_listing(json!({})).await;

    let response = user.report_target("listing", &listing_id.to_string()).await;

    response.assert_error(404, "not_found");
}

#[actix_web::test]
async fn malformed_target_id_returns_404() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    user.report_target("thread", "12")
        .await
        .assert_error(404, "not_found");
}

#[actix_web::test]
async fn note_over_500_characters_is_refused() {
    let app = TestApp::start().await;
    let (user, target) = app.create_user_pair().await;
    let note = "a".repeat(501);
    let body =
        json!({ "targetType": "user", "targetId": target.id, "reason": "other", "note": note });

    user.post("/reports", body)
        .await
        .assert_invalid_field("note");
}

#[actix_web::test]
async fn own_content_cannot_be_reported() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let thread_id = user.create_thread().await;

    user.report_target("thread", &thread_id)
        .await
        .assert_error(422, "self_action_refused");
}

#[actix_web::test]
async fn two_spellings_of_one_id_join_one_group() {
    let fixture = ReportFixture::create("thread").await;
    fixture.submit_reports(1).await;

    fixture.reporters[1]
        .report_target("thread", &fixture.target_id.to_uppercase())
        .await;

    assert_eq!(fixture.get_first_group().await["reportCount"], 2);
}

#[actix_web::test]
async fn owner_can_report_a_review_across_a_block() {
    let fixture = ListingFixture::create().await;
    let review_id = read_id(fixture.post_review(&fixture.member, 1).await);
    fixture
        .member
        .block_user(&fixture.owner)
        .await
        .expect_success();

    let response = fixture.owner.report_target("review", &review_id).await;

    assert_eq!(response.body["targetId"], review_id);
}

#[actix_web::test]
async fn report_of_a_blocker_carries_only_their_last_direct_messages() {
    let fixture = ReportFixture::create("user").await;
    let (author, reporter) = (&fixture.author, &fixture.reporters[0]);
    let chat_id = create_direct_chat(author, reporter).await;
    send_message(author, &chat_id, "M konnen kote ou rete").await;
    send_message(reporter, &chat_id, "Kite m an repo").await;
    author.block_user(reporter).await;

    fixture.submit_reports(1).await;

    let group = fixture.get_first_group().await;
    let messages = group["reports"][0]["snapshot"]["messages"]
        .as_array()
        .unwrap();
    assert_eq!(messages.len(), 1);
    assert_eq!(messages[0]["text"], "M konnen kote ou rete");
}

#[actix_web::test]
async fn report_of_a_user_without_a_block_carries_no_messages() {
    let fixture = ReportFixture::create("user").await;
    let chat_id = create_direct_chat(&fixture.author, &fixture.reporters[0]).await;
    send_message(&fixture.author, &chat_id, "Bonjou").await;

    fixture.submit_reports(1).await;

    let group = fixture.get_first_group().await;
    assert_eq!(group["reports"][0]["snapshot"]["messages"], json!([]));
}

#[actix_web::test]
async fn without_a_direct_chat_only_the_blocker_can_report_across_a_block() {
    let app = TestApp::start().await;
    let (blocker, blocked_user) = app.create_user_pair().await;

    blocker.block_user(&blocked_user).await;

    assert_eq!(
        blocker.report_target("user", &blocked_user.id).await.status,
        200
    );
    assert_eq!(
        blocked_user.report_target("user", &blocker.id).await.status,
        404
    );
}

#[actix_web::test]
async fn reports_are_rate_limited_across_instances() {
    let app = TestApp::start().await;
    let (user, author) = app.create_user_pair().await;
    let (_instance, client) = start_limited_instance(&app, &user).await;
    let thread_id = author.create_thread().await;
    user.report_target("user", &author.id).await;

    let body = json!({ "targetType": "thread", "targetId": thread_id, "reason": "spam" });

    client
        .post("/reports", body)
        .await
        .assert_error(429, "rate_limited");
}

#[actix_web::test]
async fn report_of_a_listing_carries_the_owner_replies() {
    let fixture = ListingFixture::create().await;
    let review = fixture
        .post_review(&fixture.member, 1)
        .await
        .expect_success();
    let reply_path = format!("/reviews/{}/reply", review["id"].as_str().unwrap());
    fixture
        .owner
        .put(&reply_path, json!({ "text": "M konnen kote ou rete" }))
        .await;

    fixture
        .member
        .report_target("listing", &fixture.listing_id.to_string())
        .await;

    let queue = fixture
        .app
        .create_moderator()
        .await
        .get("/moderation/reports")
        .await
        .body;
    let snapshot = &queue["items"][0]["reports"][0]["snapshot"];
    assert_eq!(snapshot["messages"][0]["text"], "M konnen kote ou rete");
}
