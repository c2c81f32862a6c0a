//! A client chooses the id of a post, so it can take the id of one that was reported and deleted.

use super::support::ReportFixture;
use crate::support::*;

/// Deletes the fixture's thread, and returns the user who posts another with its id.
async fn reuse_thread_id(fixture: &ReportFixture) -> &TestUser {
    let (thread_id, user) = (&fixture.target_id, &fixture.reporters[2]);
    fixture
        .author
        .delete(&format!("/threads/{thread_id}"))
        .await
        .expect_success();
    user.post_thread(json!({ "id": thread_id }))
        .await
        .expect_success();
    user
}

#[actix_web::test]
async fn report_of_a_reused_id_is_not_attributed_to_the_earlier_author() {
    let fixture = ReportFixture::create("thread").await;
    fixture.submit_reports(1).await;
    let new_author = reuse_thread_id(&fixture).await;

    fixture
        .submit_report(&fixture.reporters[1])
        .await
        .expect_success();

    let authors = fixture
        .moderator
        .get("/moderation/reports")
        .await
        .collect_field("author");
    let author_ids: Vec<&Value> = authors.iter().map(|author| &author["id"]).collect();
    assert_eq!(author_ids, [&fixture.author.id, &new_author.id]);
}

#[actix_web::test]
async fn hidden_items_omit_a_post_with_a_reused_id() {
    let fixture = ReportFixture::create("thread").await;
    let group_id = fixture.submit_reports(1).await;
    fixture.decide_group(&group_id, "hide").await;

    reuse_thread_id(&fixture).await;

    assert!(
        fixture
            .moderator
            .list_ids("/moderation/hidden-items")
            .await
            .is_empty()
    );
}
