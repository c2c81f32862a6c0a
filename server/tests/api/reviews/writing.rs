use super::list_reviews;
use crate::support::*;

#[actix_web::test]
async fn owner_cannot_review_their_listing() {
    let fixture = ListingFixture::create().await;

    fixture
        .post_review(&fixture.owner, 5)
        .await
        .assert_error(403, "own_listing_review");
}

#[actix_web::test]
async fn stars_outside_1_to_5_are_refused() {
    let fixture = ListingFixture::create().await;

    for stars in [0, 6] {
        fixture
            .post_review(&fixture.member, stars)
            .await
            .assert_invalid_field("stars");
    }
}

#[actix_web::test]
async fn padding_does_not_count_toward_the_minimum_length() {
    let fixture = ListingFixture::create().await;
    let body = json!({ "stars": 5, "text": "   Bon anpil   " });

    fixture
        .member
        .put(&format!("{}/review", fixture.path), body)
        .await
        .assert_invalid_field("text");
}

#[actix_web::test]
async fn only_changed_content_marks_a_review_as_edited() {
    let fixture = ListingFixture::create().await;
    fixture.post_review(&fixture.member, 4).await;

    let repeated_review = fixture
        .post_review(&fixture.member, 4)
        .await
        .expect_success();
    let changed_review = fixture
        .post_review(&fixture.member, 5)
        .await
        .expect_success();

    assert!(repeated_review["editedAt"].is_null());
    assert!(changed_review["editedAt"].is_string());
}

#[actix_web::test]
async fn edit_does_not_unhide_a_review() {
    let fixture = ListingFixture::create().await;
    fixture.post_review(&fixture.member, 1).await;
    fixture
        .app
        .execute_sql("UPDATE reviews SET status = 'hidden'")
        .await;

    fixture
        .post_review(&fixture.member, 2)
        .await
        .expect_success();

    assert!(list_reviews(&fixture, &fixture.owner).await.is_empty());
}

#[actix_web::test]
async fn reviews_are_paged_newest_first() {
    let fixture = ListingFixture::create().await;
    for stars in 1..=3 {
        fixture
            .post_review(&fixture.app.create_user().await, stars)
            .await;
    }

    let reviews = list_reviews(&fixture, &fixture.member).await;

    assert_eq!(
        reviews
            .iter()
            .map(|review| review["stars"].clone())
            .collect::<Vec<_>>(),
        [3, 2, 1]
    );
}
