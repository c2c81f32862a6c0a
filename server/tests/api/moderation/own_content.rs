use super::support::ReportFixture;
use crate::{community::support::read_id, support::*};

/// Returns the fixture, whose author is now a second moderator, and the id of their group.
async fn create_reported_moderator() -> (ReportFixture, String) {
    let fixture = ReportFixture::create("thread").await;
    let group_id = fixture.submit_reports(1).await;
    fixture.app.grant_moderator(&fixture.author).await;
    (fixture, group_id)
}

#[actix_web::test]
async fn reports_about_a_moderator_are_listed_for_the_others_only() {
    let (fixture, group_id) = create_reported_moderator().await;

    assert!(
        fixture
            .author
            .list_ids("/moderation/reports")
            .await
            .is_empty()
    );
    assert_eq!(
        fixture.moderator.list_ids("/moderation/reports").await,
        [group_id]
    );
}

#[actix_web::test]
async fn count_omits_reports_about_the_moderator() {
    let (fixture, _) = create_reported_moderator().await;

    let counts = fixture
        .author
        .get("/moderation/counts")
        .await
        .expect_success();

    assert_eq!(counts["reports"], 0);
}

#[actix_web::test]
async fn moderator_cannot_decide_reports_about_their_content() {
    let (fixture, group_id) = create_reported_moderator().await;

    for decision in ["dismiss", "hide", "suspend"] {
        let response = fixture
            .author
            .post_decision("reports", &group_id, decision)
            .await;

        response.assert_error(422, "self_action_refused");
    }
}

#[actix_web::test]
async fn moderator_cannot_restore_their_content() {
    let (fixture, group_id) = create_reported_moderator().await;
    fixture.decide_group(&group_id, "hide").await;

    let response = fixture
        .author
        .post_decision("reports", &group_id, "restore")
        .await;

    response.assert_error(422, "self_action_refused");
}

#[actix_web::test]
async fn only_active_moderator_decides_reports_about_their_content() {
    let (fixture, group_id) = create_reported_moderator().await;
    fixture.moderator.delete("/me").await.expect_success();

    let response = fixture
        .author
        .post_decision("reports", &group_id, "dismiss")
        .await;

    assert_eq!(response.status, 204);
}

#[actix_web::test]
async fn moderator_cannot_verify_their_listing() {
    let ListingFixture {
        app,
        owner,
        member,
        path,
        ..
    } = ListingFixture::create().await;
    app.grant_moderator(&owner).await;
    app.grant_moderator(&member).await;
    let body = json!({ "documentId": owner.upload_image("proof_document").await["id"] });
    let request_id = read_id(
        owner
            .post(&format!("{path}/verification-requests"), body)
            .await,
    );

    let response = owner
        .post_decision("verification-requests", &request_id, "approve")
        .await;

    response.assert_error(422, "self_action_refused");
    assert_eq!(owner.get(&path).await.body["verified"], false);
}
