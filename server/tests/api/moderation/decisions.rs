use super::support::ReportFixture;
use crate::support::*;

async fn create_hidden_target(target_type: &'static str) -> (ReportFixture, String) {
    let fixture = ReportFixture::create(target_type).await;
    let group_id = fixture.submit_reports(1).await;
    fixture.decide_group(&group_id, "hide").await;
    (fixture, group_id)
}

#[actix_web::test]
async fn hide_moves_the_target_from_its_list_to_the_hidden_items() {
    let (fixture, _) = create_hidden_target("message").await;

    let response = fixture.moderator.get("/moderation/hidden-items").await;

    assert_eq!(response.collect_field("text"), ["Bonjou"]);
    assert!(!fixture.is_target_listed().await);
}

#[actix_web::test]
async fn hide_mails_the_author() {
    let (fixture, _) = create_hidden_target("thread").await;

    let mail_text = fixture
        .wait_for_author_mail("A moderator hid something you shared")
        .await;

    assert!(mail_text.contains("community standards"));
}

#[actix_web::test]
async fn restore_reverses_hiding() {
    let (fixture, group_id) = create_hidden_target("review").await;

    fixture.decide_group(&group_id, "restore").await;

    assert!(fixture.is_target_listed().await);
    assert!(
        fixture
            .moderator
            .list_ids("/moderation/hidden-items")
            .await
            .is_empty()
    );
}

#[actix_web::test]
async fn restore_mails_the_author_in_their_language() {
    let (fixture, group_id) = create_hidden_target("thread").await;
    fixture
        .author
        .update_settings(json!({ "language": "ht" }))
        .await;

    fixture.decide_group(&group_id, "restore").await;

    let mail_text = fixture
        .wait_for_author_mail("Sa ou te pibliye a parèt ankò")
        .await;
    assert!(mail_text.contains("li remete l"));
}

#[actix_web::test]
async fn dismissing_a_later_report_does_not_undo_an_earlier_hiding() {
    let (fixture, _) = create_hidden_target("user").await;
    let later_group_id = fixture.submit_reports(3).await;

    fixture.decide_group(&later_group_id, "dismiss").await;

    assert!(!fixture.is_target_listed().await);
}

#[actix_web::test]
async fn hidden_target_that_its_author_deletes_leaves_the_hidden_items() {
    let (fixture, _) = create_hidden_target("thread").await;

    fixture
        .author
        .delete(&format!("/threads/{}", fixture.target_id))
        .await;

    assert!(
        fixture
            .moderator
            .list_ids("/moderation/hidden-items")
            .await
            .is_empty()
    );
}

#[actix_web::test]
async fn group_of_a_deleted_listing_can_be_decided() {
    let fixture = ReportFixture::create("listing").await;
    let group_id = fixture.submit_reports(1).await;
    fixture
        .author
        .delete(&format!("/listings/{}", fixture.target_id))
        .await
        .expect_success();

    fixture.decide_group(&group_id, "hide").await;

    assert!(fixture.get_first_group().await.is_null());
}

#[actix_web::test]
async fn two_moderators_acting_on_one_group_get_one_outcome() {
    let fixture = ReportFixture::create("thread").await;
    let second_moderator = fixture.app.create_moderator().await;
    let group_id = fixture.submit_reports(3).await;

    let responses = tokio::join!(
        fixture
            .moderator
            .post_decision("reports", &group_id, "hide"),
        second_moderator.post_decision("reports", &group_id, "dismiss"),
    );

    let expected_kind = if fixture.is_target_listed().await {
        "dismiss"
    } else {
        "hide"
    };
    assert_eq!(sort_statuses(responses), [204, 409]);
    assert_eq!(second_moderator.list_action_kinds().await, [expected_kind]);
}

#[actix_web::test]
async fn bulk_dismissal_skips_decided_groups() {
    let (fixture, decided_id) = create_hidden_target("thread").await;
    let ReportFixture {
        author, moderator, ..
    } = &fixture;
    moderator.report_target("user", &author.id).await;
    moderator
        .report_target("thread", &author.create_thread().await)
        .await;
    let open_ids = moderator.list_ids("/moderation/reports").await;

    let body = json!({ "ids": [open_ids[0], decided_id, open_ids[1]] });
    let response = moderator.post("/moderation/reports/dismiss", body).await;

    assert_eq!(response.body, json!({ "dismissedIds": open_ids }));
    assert!(!fixture.is_target_listed().await);
}

#[actix_web::test]
async fn bulk_dismissal_refuses_more_than_100_ids() {
    let app = TestApp::start().await;
    let moderator = app.create_moderator().await;

    let body = json!({ "ids": vec![uuid::Uuid::nil(); 101] });

    moderator
        .post("/moderation/reports/dismiss", body)
        .await
        .assert_invalid_field("ids");
}

#[actix_web::test]
async fn log_names_the_moderator_the_target_and_its_author() {
    let (fixture, _) = create_hidden_target("listing").await;

    let page = fixture
        .moderator
        .get("/moderation/actions")
        .await
        .expect_success();

    let action = &page["items"][0];
    assert_eq!(action["moderator"]["id"], fixture.moderator.id);
    assert_eq!(action["author"]["id"], fixture.author.id);
    assert_eq!(action["listingName"], "Ti Chodyè Kitchen");
}
