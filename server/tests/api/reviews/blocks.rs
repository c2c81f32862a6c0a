use super::list_reviews;
use crate::support::*;

async fn create_fixture_with_blocked_reviewer() -> ListingFixture {
    let fixture = ListingFixture::create().await;
    fixture.post_review(&fixture.member, 1).await;
    fixture
        .app
        .create_block(&fixture.owner, &fixture.member)
        .await;
    fixture
}

#[actix_web::test]
async fn block_hides_reviews_in_both_directions() {
    let fixture = ListingFixture::create().await;
    let blocker = fixture.app.create_user().await;
    fixture.post_review(&blocker, 5).await;
    fixture.post_review(&fixture.member, 1).await;

    fixture.app.create_block(&blocker, &fixture.member).await;

    for viewer in [&blocker, &fixture.member] {
        let reviews = list_reviews(&fixture, viewer).await;
        assert_eq!(reviews.len(), 1);
        assert_eq!(reviews[0]["author"]["id"], viewer.id);
    }
}

#[actix_web::test]
async fn blocked_review_still_counts_in_the_rating() {
    let fixture = create_fixture_with_blocked_reviewer().await;

    assert_eq!(fixture.get_rating().await, json!([1.0, 1]));
}

#[actix_web::test]
async fn owner_gets_a_placeholder_for_a_blocked_review() {
    let fixture = create_fixture_with_blocked_reviewer().await;

    let review = &list_reviews(&fixture, &fixture.owner).await[0];

    assert_eq!(
        json!([review["stars"], review["author"], review["text"]]),
        json!([1, null, null])
    );
}

#[actix_web::test]
async fn blocked_author_can_delete_the_review() {
    let fixture = create_fixture_with_blocked_reviewer().await;

    fixture
        .member
        .delete(&format!("{}/review", fixture.path))
        .await;

    assert_eq!(fixture.get_rating().await, json!([0.0, 0]));
}

#[actix_web::test]
async fn blocked_author_cannot_edit_the_review() {
    let fixture = create_fixture_with_blocked_reviewer().await;

    fixture
        .post_review(&fixture.member, 2)
        .await
        .assert_error(404, "not_found");
}
