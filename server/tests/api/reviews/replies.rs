use super::list_reviews;
use crate::support::*;

/// Returns the fixture and the path of the reply to the member's review.
async fn create_fixture_with_reply() -> (ListingFixture, String) {
    let fixture = ListingFixture::create().await;
    let review = fixture
        .post_review(&fixture.member, 4)
        .await
        .expect_success();
    let reply_path = format!("/reviews/{}/reply", review["id"].as_str().unwrap());
    fixture
        .owner
        .put(&reply_path, json!({ "text": "Mèsi!" }))
        .await
        .expect_success();
    (fixture, reply_path)
}

#[actix_web::test]
async fn second_reply_replaces_the_first() {
    let (fixture, reply_path) = create_fixture_with_reply().await;

    fixture
        .owner
        .put(&reply_path, json!({ "text": "Mèsi anpil!" }))
        .await;

    assert_eq!(
        list_reviews(&fixture, &fixture.member).await[0]["reply"]["text"],
        "Mèsi anpil!"
    );
}

#[actix_web::test]
async fn owner_deletes_the_reply() {
    let (fixture, reply_path) = create_fixture_with_reply().await;

    fixture.owner.delete(&reply_path).await;

    assert!(list_reviews(&fixture, &fixture.member).await[0]["reply"].is_null());
}

#[actix_web::test]
async fn another_member_cannot_change_the_reply() {
    let (fixture, reply_path) = create_fixture_with_reply().await;

    fixture
        .member
        .put(&reply_path, json!({ "text": "Non" }))
        .await
        .assert_error(404, "not_found");
    fixture
        .member
        .delete(&reply_path)
        .await
        .assert_error(404, "not_found");
}

#[actix_web::test]
async fn block_hides_the_listing_and_the_reply_in_own_reviews() {
    let (fixture, _) = create_fixture_with_reply().await;
    assert_eq!(
        fixture.member.get("/me/reviews").await.body["items"][0]["listing"]["id"],
        fixture.listing_id
    );

    fixture
        .app
        .create_block(&fixture.owner, &fixture.member)
        .await;

    let review = &fixture.member.get_all_items("/me/reviews?").await[0];
    assert!(review["listing"].is_null() && review["reply"].is_null());
}
