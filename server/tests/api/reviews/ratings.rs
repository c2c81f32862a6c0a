use futures_util::future::join_all;

use crate::support::*;

/// The member gives 4 stars, and another user gives 2.
async fn create_fixture_with_two_reviews() -> ListingFixture {
    let fixture = ListingFixture::create().await;
    fixture.post_review(&fixture.member, 4).await;
    fixture
        .post_review(&fixture.app.create_user().await, 2)
        .await;
    fixture
}

#[actix_web::test]
async fn rating_is_the_mean_of_the_stars() {
    let fixture = create_fixture_with_two_reviews().await;

    assert_eq!(fixture.get_rating().await, json!([3.0, 2]));
}

#[actix_web::test]
async fn edit_replaces_the_stars_in_the_distribution() {
    let fixture = create_fixture_with_two_reviews().await;

    fixture.post_review(&fixture.member, 5).await;

    let summary = fixture
        .member
        .get(&format!("{}/review-summary", fixture.path))
        .await
        .body;
    assert_eq!(summary["starCounts"], json!([0, 1, 0, 0, 1]));
    assert_eq!(summary["ratingAvg"], 3.5);
}

#[actix_web::test]
async fn deleted_review_leaves_the_rating() {
    let fixture = create_fixture_with_two_reviews().await;

    fixture
        .member
        .delete(&format!("{}/review", fixture.path))
        .await;

    assert_eq!(fixture.get_rating().await, json!([2.0, 1]));
}

#[actix_web::test]
async fn review_that_is_hidden_then_deleted_leaves_the_rating_once() {
    let fixture = create_fixture_with_two_reviews().await;

    fixture
        .app
        .execute_sql("UPDATE reviews SET status = 'hidden' WHERE stars = 4")
        .await;
    fixture
        .member
        .delete(&format!("{}/review", fixture.path))
        .await
        .expect_success();

    assert_eq!(fixture.get_rating().await, json!([2.0, 1]));
}

#[actix_web::test]
async fn rating_is_exact_after_concurrent_reviews() {
    let fixture = ListingFixture::create().await;
    let authors = join_all((0..5).map(|_| fixture.app.create_user())).await;

    join_all(
        authors
            .iter()
            .zip([5, 5, 4, 2, 1])
            .map(|(author, stars)| fixture.post_review(author, stars)),
    )
    .await;

    assert_eq!(fixture.get_rating().await, json!([3.4, 5]));
}

#[actix_web::test]
async fn concurrent_reviews_by_one_user_count_once() {
    let fixture = ListingFixture::create().await;

    let responses = join_all((0..4).map(|_| fixture.post_review(&fixture.member, 4))).await;

    assert!(responses.iter().all(|response| response.status == 200));
    assert_eq!(fixture.get_rating().await, json!([4.0, 1]));
}
