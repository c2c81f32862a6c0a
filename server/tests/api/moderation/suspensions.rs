use super::support::ReportFixture;
use crate::support::*;

async fn create_suspended_author(target_type: &'static str) -> ReportFixture {
    let fixture = ReportFixture::create(target_type).await;
    decide_author(&fixture, "suspend").await.expect_success();
    fixture
}

async fn decide_author(fixture: &ReportFixture, decision: &str) -> ApiResponse {
    fixture
        .moderator
        .post_decision("users", &fixture.author.id, decision)
        .await
}

#[actix_web::test]
async fn suspension_ends_the_users_sessions() {
    let fixture = create_suspended_author("user").await;

    fixture
        .author
        .get("/threads")
        .await
        .assert_error(401, "unauthenticated");
}

#[actix_web::test]
async fn suspended_user_who_signs_in_again_cannot_post() {
    let ReportFixture { app, author, .. } = create_suspended_author("user").await;
    let author = app.parse_session(app.sign_in(&author.email, PASSWORD).await);

    author
        .post_thread(json!({}))
        .await
        .assert_error(403, "account_suspended");
}

#[actix_web::test]
async fn suspension_is_mailed() {
    let fixture = create_suspended_author("user").await;

    let text = fixture
        .wait_for_author_mail("Your account is suspended")
        .await;

    assert!(text.contains("sign in to delete your account"));
}

#[actix_web::test]
async fn unsuspension_is_mailed() {
    let fixture = create_suspended_author("user").await;

    decide_author(&fixture, "unsuspend").await;

    let text = fixture
        .wait_for_author_mail("Your suspension has ended")
        .await;
    assert!(text.contains("use Kote Nou again"));
}

#[actix_web::test]
async fn suspended_user_is_listed_for_moderators_and_not_found_by_members() {
    let fixture = create_suspended_author("user").await;

    let suspended_ids = fixture.moderator.list_ids("/moderation/users").await;

    assert_eq!(suspended_ids, [&*fixture.author.id]);
    assert_eq!(
        fixture.reporters[0]
            .get_profile(&fixture.author)
            .await
            .status,
        404
    );
}

#[actix_web::test]
async fn unsuspension_brings_the_users_listing_back() {
    let fixture = create_suspended_author("listing").await;
    assert!(!fixture.is_target_listed().await);

    decide_author(&fixture, "unsuspend").await;

    assert!(fixture.is_target_listed().await);
}

#[actix_web::test]
async fn suspending_from_a_report_also_hides_its_target() {
    let fixture = ReportFixture::create("comment").await;
    let group_id = fixture.submit_reports(1).await;

    fixture.decide_group(&group_id, "suspend").await;

    assert!(!fixture.is_target_listed().await);
    assert_eq!(
        fixture.moderator.list_action_kinds().await,
        ["hide", "suspend"]
    );
}

#[actix_web::test]
async fn unsuspension_returns_a_formerly_auto_hidden_user_to_search() {
    let fixture = ReportFixture::create("user").await;
    let group_id = fixture.submit_reports(3).await;
    fixture.decide_group(&group_id, "suspend").await;

    decide_author(&fixture, "unsuspend").await;

    assert!(fixture.is_target_listed().await);
}

#[actix_web::test]
async fn concurrent_suspensions_are_logged_once() {
    let fixture = ReportFixture::create("user").await;

    let responses = tokio::join!(
        decide_author(&fixture, "suspend"),
        decide_author(&fixture, "suspend")
    );

    assert_eq!(sort_statuses(responses), [204, 409]);
    assert_eq!(fixture.moderator.list_action_kinds().await, ["suspend"]);
}

#[actix_web::test]
async fn moderator_cannot_be_suspended() {
    let app = TestApp::start().await;
    let (moderator, target) = (app.create_moderator().await, app.create_moderator().await);

    let response = moderator
        .post_decision("users", &target.id, "suspend")
        .await;

    response.assert_error(403, "forbidden");
}

#[actix_web::test]
async fn post_of_a_suspended_user_has_no_photo() {
    let fixture = ReportFixture::create("thread").await;
    let photo = fixture.author.upload_image("avatar").await;
    fixture
        .author
        .update_settings(json!({ "photoId": photo["id"] }))
        .await;

    decide_author(&fixture, "suspend").await.expect_success();

    let thread = fixture.moderator.get_thread(&fixture.target_id).await;
    assert_eq!(thread.body["author"].get("photoUrl"), Some(&Value::Null));
}
