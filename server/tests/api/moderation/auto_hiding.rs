use futures_util::future::join_all;

use super::support::ReportFixture;
use crate::support::*;

async fn assert_third_report_hides_until_dismissal(target_type: &'static str) {
    let fixture = ReportFixture::create(target_type).await;
    let group_id = fixture.submit_reports(2).await;
    assert!(fixture.is_target_listed().await);

    fixture.submit_report(&fixture.reporters[2]).await;
    assert!(!fixture.is_target_listed().await);

    fixture.decide_group(&group_id, "dismiss").await;
    assert!(fixture.is_target_listed().await);
}

crate::test_each_target_type!(
    third_report_hides_until_dismissal,
    assert_third_report_hides_until_dismissal
);

#[actix_web::test]
async fn three_concurrent_reports_form_one_auto_hidden_group() {
    let fixture = ReportFixture::create("thread").await;

    join_all(
        fixture
            .reporters
            .iter()
            .map(|user| fixture.submit_report(user)),
    )
    .await;

    let group = fixture.get_first_group().await;
    assert_eq!(group["reportCount"], 3);
    assert_eq!(group["autoHidden"], true);
}

#[actix_web::test]
async fn three_concurrent_reports_of_one_user_count_once() {
    let fixture = ReportFixture::create("thread").await;

    let responses = join_all((0..3).map(|_| fixture.submit_report(&fixture.reporters[0]))).await;

    assert!(responses.iter().all(|response| response.status == 200));
    assert_eq!(fixture.get_first_group().await["reportCount"], 1);
}

#[actix_web::test]
async fn retry_of_the_report_that_hid_the_target_succeeds() {
    let fixture = ReportFixture::create("thread").await;
    fixture.submit_reports(3).await;

    let response = fixture.submit_report(&fixture.reporters[2]).await;

    assert_eq!(response.body["status"], "open");
}

#[actix_web::test]
async fn author_of_an_auto_hidden_target_gets_a_mail() {
    let fixture = ReportFixture::create("thread").await;

    fixture.submit_reports(3).await;

    let mail_text = fixture
        .wait_for_author_mail("Something you shared is in review")
        .await;
    assert!(mail_text.contains("hidden until a moderator reviews it"));
}

#[actix_web::test]
async fn author_sees_their_hidden_thread_but_cannot_comment_on_it() {
    let fixture = ReportFixture::create("thread").await;
    let ReportFixture {
        author, target_id, ..
    } = &fixture;

    fixture.submit_reports(3).await;

    assert_eq!(author.get_thread(target_id).await.body["status"], "hidden");
    assert_eq!(author.post_comment(target_id, json!({})).await.status, 404);
}

#[actix_web::test]
async fn auto_hidden_user_leaves_active_nearby_but_keeps_their_account() {
    let fixture = ReportFixture::create("user").await;
    let (author, viewer) = (&fixture.author, &fixture.reporters[0]);
    author.become_visible_in("Miami, FL").await;
    viewer.become_visible_in("Miami, FL").await;

    fixture.submit_reports(3).await;

    assert!(viewer.list_ids("/users/active-nearby").await.is_empty());
    assert_eq!(author.list_ids("/users/active-nearby").await, [&*viewer.id]);
}

#[actix_web::test]
async fn dismissed_target_is_not_auto_hidden_again() {
    let fixture = ReportFixture::create("listing").await;
    let group_id = fixture.submit_reports(3).await;
    fixture.decide_group(&group_id, "dismiss").await;

    fixture.submit_reports(3).await;

    assert!(fixture.is_target_listed().await);
}

#[actix_web::test]
async fn dismissed_target_can_be_auto_hidden_after_an_edit() {
    let fixture = ReportFixture::create("listing").await;
    let group_id = fixture.submit_reports(3).await;
    fixture.decide_group(&group_id, "dismiss").await;
    let path = format!("/listings/{}", fixture.target_id);
    fixture
        .author
        .patch(&path, json!({ "category": "shop" }))
        .await
        .expect_success();

    fixture.submit_reports(3).await;

    assert!(!fixture.is_target_listed().await);
}
