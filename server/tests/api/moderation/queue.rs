use super::support::{AUTHOR_NAME, ReportFixture};
use crate::{community::support::format_id, support::*};

/// Reports the author with a photo that they then remove. Returns the group's id and the path of
/// the snapshot's image.
async fn report_removed_photo(fixture: &ReportFixture) -> (String, String) {
    let photo_id = format_id(&fixture.author.upload_image("avatar").await["id"]);
    fixture
        .author
        .update_settings(json!({ "photoId": photo_id }))
        .await;
    let group_id = fixture.submit_reports(2).await;
    fixture
        .author
        .update_settings(json!({ "photoId": null }))
        .await;
    let image_path = format!("/moderation/reports/{group_id}/images/{photo_id}/full");
    (group_id, image_path)
}

#[actix_web::test]
async fn auto_hidden_target_precedes_older_groups_across_pages() {
    let fixture = ReportFixture::create("comment").await;
    let ReportFixture {
        author, moderator, ..
    } = &fixture;
    moderator.report_target("user", &author.id).await;
    moderator
        .report_target("thread", &author.create_thread().await)
        .await;

    fixture.submit_reports(3).await;

    let groups = moderator.get_all_items("/moderation/reports?limit=1").await;
    let target_types: Vec<&Value> = groups.iter().map(|group| &group["targetType"]).collect();
    assert_eq!(target_types, ["comment", "user", "thread"]);
}

#[actix_web::test]
async fn each_report_shows_the_content_as_it_was_then() {
    let fixture = ReportFixture::create("user").await;
    fixture.submit_reports(1).await;

    fixture
        .author
        .update_settings(json!({ "displayName": "New Name" }))
        .await;
    fixture.submit_report(&fixture.reporters[1]).await;

    let reports = &fixture.get_first_group().await["reports"];
    assert_eq!(reports[0]["snapshot"]["title"], AUTHOR_NAME);
    assert_eq!(reports[1]["snapshot"]["title"], "New Name");
}

#[actix_web::test]
async fn snapshot_survives_the_deletion_of_its_target() {
    let fixture = ReportFixture::create("comment").await;
    fixture.submit_reports(1).await;

    fixture
        .author
        .delete(&format!("/comments/{}", fixture.target_id))
        .await
        .expect_success();

    let group = fixture.get_first_group().await;
    assert_eq!(group["reports"][0]["snapshot"]["text"], "Nan mache a.");
}

#[actix_web::test]
async fn report_does_not_reveal_a_hidden_address_to_moderators() {
    let fixture = ReportFixture::create("listing").await;
    let path = format!("/listings/{}", fixture.target_id);
    fixture
        .author
        .patch(&path, json!({ "addressHidden": true }))
        .await;

    fixture.submit_reports(1).await;

    let preview = fixture
        .moderator
        .get(&format!("/moderation{path}"))
        .await
        .expect_success();
    assert!(preview["address"].is_null());
    assert_eq!(
        fixture.get_first_group().await["reports"][0]["snapshot"]["text"],
        ""
    );
}

#[actix_web::test]
async fn report_shows_the_reporters_account_age() {
    let fixture = ReportFixture::create("thread").await;
    let account = fixture.reporters[0].get("/me").await.expect_success();

    fixture.submit_reports(1).await;

    let group = fixture.get_first_group().await;
    assert_eq!(
        group["reports"][0]["reporter"]["accountCreatedAt"],
        account["createdAt"]
    );
}

#[actix_web::test]
async fn moderator_does_not_learn_who_reported_them() {
    let app = TestApp::start().await;
    let (reporter, moderator) = (app.create_user().await, app.create_moderator().await);

    reporter.report_target("user", &moderator.id).await;

    let reports = moderator
        .get("/moderation/reports")
        .await
        .collect_field("reports");
    assert_eq!(reports[0][0]["reason"], "spam");
    assert!(reports[0][0]["reporter"].is_null());
}

#[actix_web::test]
async fn blocks_do_not_filter_the_queue() {
    let fixture = ReportFixture::create("thread").await;
    fixture.submit_reports(1).await;

    fixture
        .author
        .block_user(&fixture.moderator)
        .await
        .expect_success();

    assert_eq!(
        fixture.get_first_group().await["author"]["displayName"],
        AUTHOR_NAME
    );
}

#[actix_web::test]
async fn counts_cover_each_reported_target_once() {
    let fixture = ReportFixture::create("thread").await;
    fixture.submit_reports(2).await;
    fixture.author.create_listing(json!({})).await;

    let counts = fixture.moderator.get("/moderation/counts").await.body;

    assert_eq!(
        counts,
        json!({ "reports": 1, "listings": 1, "verificationRequests": 0 })
    );
}

#[actix_web::test]
async fn snapshot_keeps_an_image_that_its_author_removed() {
    let fixture = ReportFixture::create("user").await;
    let (_, image_path) = report_removed_photo(&fixture).await;

    fixture.app.run_jobs("delete_unused_upload").await;

    assert_eq!(fixture.moderator.get(&image_path).await.status, 200);
}

#[actix_web::test]
async fn decision_removes_the_snapshots_and_their_images() {
    let fixture = ReportFixture::create("user").await;
    let (group_id, image_path) = report_removed_photo(&fixture).await;

    fixture.decide_group(&group_id, "dismiss").await;
    fixture.app.run_jobs("delete_unused_upload").await;

    assert_eq!(fixture.moderator.get(&image_path).await.status, 404);
    assert_eq!(
        fixture
            .app
            .query_value("SELECT count(snapshot) FROM reports")
            .await,
        0
    );
    assert_eq!(fixture.app.count_stored_files(), 0);
}

#[actix_web::test]
async fn image_outside_the_snapshots_is_not_served() {
    let fixture = ReportFixture::create("user").await;
    let image_id = format_id(&fixture.author.upload_image("chat_image").await["id"]);
    let group_id = fixture.submit_reports(1).await;

    let path = format!("/moderation/reports/{group_id}/images/{image_id}/full");

    fixture
        .moderator
        .get(&path)
        .await
        .assert_error(404, "not_found");
}
