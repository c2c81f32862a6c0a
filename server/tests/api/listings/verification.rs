use crate::support::*;

fn format_requests_path(fixture: &ListingFixture) -> String {
    format!("{}/verification-requests", fixture.path)
}

async fn request_verification(fixture: &ListingFixture, user: &TestUser) -> ApiResponse {
    let document = user.upload_image("proof_document").await;
    user.post(
        &format_requests_path(fixture),
        json!({ "documentId": document["id"] }),
    )
    .await
}

#[actix_web::test]
async fn owner_sees_the_request_as_pending() {
    let fixture = ListingFixture::create().await;

    request_verification(&fixture, &fixture.owner).await;

    let response = fixture.owner.get(&format_requests_path(&fixture)).await;
    assert_eq!(response.collect_field("status"), ["pending"]);
}

#[actix_web::test]
async fn second_pending_request_is_refused() {
    let fixture = ListingFixture::create().await;
    request_verification(&fixture, &fixture.owner).await;

    request_verification(&fixture, &fixture.owner)
        .await
        .assert_error(409, "verification_pending");
}

#[actix_web::test]
async fn another_member_cannot_request_verification() {
    let fixture = ListingFixture::create().await;

    request_verification(&fixture, &fixture.member)
        .await
        .assert_error(404, "not_found");
}

#[actix_web::test]
async fn another_member_cannot_list_requests() {
    let fixture = ListingFixture::create().await;

    fixture
        .member
        .get(&format_requests_path(&fixture))
        .await
        .assert_error(404, "not_found");
}

#[actix_web::test]
async fn rename_withdraws_the_pending_request() {
    let fixture = ListingFixture::create().await;
    request_verification(&fixture, &fixture.owner)
        .await
        .expect_success();

    fixture.edit_listing(json!({ "name": "Gwo Chodyè" })).await;

    assert_eq!(
        fixture
            .owner
            .get(&format_requests_path(&fixture))
            .await
            .body["items"],
        json!([])
    );
}
