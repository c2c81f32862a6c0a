//! A request that took its locks in another order than the concurrent transaction would deadlock.

use crate::support::*;

async fn send_during_suspension(
    fixture: &ListingFixture,
    request: impl Future<Output = ApiResponse>,
) -> ApiResponse {
    let condition = format!("WHERE id = '{}'", fixture.owner.id);
    let lock = format!("SELECT FROM users {condition} FOR NO KEY UPDATE");
    let suspension = format!("UPDATE users SET suspended_at = now() {condition}");
    fixture
        .app
        .interleave_transaction(&lock, request, &suspension)
        .await
}

#[actix_web::test]
async fn approval_succeeds_during_the_owners_suspension() {
    let fixture = ListingFixture::create().await;
    let moderator = fixture.app.create_moderator().await;
    let pending_id = fixture.owner.create_listing(json!({})).await;
    let path = format!("/moderation/listings/{pending_id}/approve");

    let request = moderator.post(&path, json!({ "version": 1 }));

    assert_eq!(send_during_suspension(&fixture, request).await.status, 200);
}

#[actix_web::test]
async fn deletion_succeeds_during_the_owners_suspension() {
    let fixture = ListingFixture::create().await;

    let request = fixture.owner.delete(&fixture.path);

    assert_eq!(send_during_suspension(&fixture, request).await.status, 204);
}

#[actix_web::test]
async fn deletion_succeeds_during_the_edit_of_a_review() {
    let fixture = ListingFixture::create().await;
    fixture
        .post_review(&fixture.member, 4)
        .await
        .expect_success();
    let (lock, edit) = (
        "SELECT FROM reviews FOR NO KEY UPDATE",
        "UPDATE reviews SET stars = 5",
    );

    let request = fixture.owner.delete(&fixture.path);
    let response = fixture
        .app
        .interleave_transaction(lock, request, edit)
        .await;

    assert_eq!(response.status, 204);
}

#[actix_web::test]
async fn rename_succeeds_during_the_owners_suspension() {
    let fixture = ListingFixture::create().await;

    let request = fixture
        .owner
        .patch(&fixture.path, json!({ "name": "Lakou" }));

    assert_eq!(send_during_suspension(&fixture, request).await.status, 200);
}
