use super::support::{AUTHOR_NAME, ReportFixture};
use crate::support::*;

#[actix_web::test]
async fn purge_leaves_the_authors_name_in_no_snapshot_or_log_entry() {
    let fixture = ReportFixture::create("user").await;
    let ReportFixture {
        app,
        author,
        moderator,
        ..
    } = &fixture;
    fixture.submit_reports(1).await;
    let listing_id = author.create_listing(json!({})).await;
    let rejection = json!({ "version": 1, "reason": format!("{AUTHOR_NAME}, add a phone.") });
    moderator
        .post(
            &format!("/moderation/listings/{listing_id}/reject"),
            rejection,
        )
        .await;

    app.purge_user(author).await;

    for table in ["reports", "moderation_actions", "user_name_words"] {
        let query = format!("SELECT count(*) FROM {table} WHERE {table}::text ILIKE '%wilner%'");
        assert_eq!(app.query_value(&query).await, 0, "{table}");
    }
    assert_eq!(moderator.list_action_kinds().await, ["reject_listing"]);
}

#[actix_web::test]
async fn report_stays_open_after_its_reporter_is_purged() {
    let fixture = ReportFixture::create("thread").await;
    fixture.submit_reports(1).await;

    fixture.app.purge_user(&fixture.reporters[0]).await;

    let report = &fixture.get_first_group().await["reports"][0];
    assert_eq!(report["reason"], "spam");
    assert!(report["reporter"].is_null());
}

#[actix_web::test]
async fn post_of_a_purged_author_can_be_reported_and_hidden() {
    let fixture = ReportFixture::create("thread").await;
    fixture.app.purge_user(&fixture.author).await;

    let group_id = fixture.submit_reports(1).await;
    fixture.decide_group(&group_id, "hide").await;

    assert!(!fixture.is_target_listed().await);
}

#[actix_web::test]
async fn deleting_the_account_does_not_escape_a_suspension() {
    let fixture = ReportFixture::create("thread").await;
    let group_id = fixture.submit_reports(1).await;
    fixture.author.delete("/me").await.expect_success();

    fixture.decide_group(&group_id, "suspend").await;

    let session = fixture
        .app
        .sign_in(&fixture.author.email, PASSWORD)
        .await
        .body;
    assert_eq!(session["user"]["status"], "suspended");
}

#[actix_web::test]
async fn purge_removes_the_listing_name_from_the_snapshot_of_a_review() {
    let fixture = ReportFixture::create("review").await;
    fixture.submit_reports(1).await;
    let (app, listing_owner) = (&fixture.app, &fixture.moderator);

    app.purge_user(listing_owner).await;

    let snapshot = app.query_value("SELECT snapshot FROM reports").await;
    assert_eq!(snapshot["text"], "Pa janm ale la.");
    assert_eq!(snapshot["parentTitle"], Value::Null);
}
