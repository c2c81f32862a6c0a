use crate::support::*;

#[actix_web::test]
async fn description_edit_keeps_the_listing_active() {
    let fixture = ListingFixture::create().await;

    fixture
        .edit_listing(json!({ "description": "Soup joumou on Sundays." }))
        .await;

    assert_eq!(
        fixture.member.get(&fixture.path).await.body["description"],
        "Soup joumou on Sundays."
    );
}

#[actix_web::test]
async fn omitted_field_keeps_its_value_and_null_clears_it() {
    let fixture = ListingFixture::create().await;
    let hours = json!({ "byAppointment": true, "intervals": [{ "day": 5, "opens": "18:00", "closes": "02:00" }] });
    fixture
        .edit_listing(json!({ "hours": hours, "orderUrl": "example.com/menu" }))
        .await;

    let listing = fixture.edit_listing(json!({ "orderUrl": null })).await;

    assert_eq!(listing["hours"], hours);
    assert_eq!(listing["orderUrl"], Value::Null);
}

#[actix_web::test]
async fn new_name_returns_the_listing_to_pending_and_clears_verified() {
    let fixture = ListingFixture::create().await;
    fixture
        .app
        .execute_sql("UPDATE listings SET verified = true")
        .await;

    let listing = fixture.edit_listing(json!({ "name": "Gwo Chodyè" })).await;

    assert_eq!(listing["status"], "pending");
    assert_eq!(listing["verified"], false);
}

#[actix_web::test]
async fn new_affiliation_returns_the_listing_to_pending() {
    let fixture = ListingFixture::create().await;

    let listing = fixture
        .edit_listing(json!({ "affiliation": "haitian_serving" }))
        .await;

    assert_eq!(listing["status"], "pending");
}

#[actix_web::test]
async fn decomposed_spelling_of_the_name_is_not_a_rename() {
    let fixture = ListingFixture::create().await;

    let listing = fixture
        .edit_listing(json!({ "name": " Ti Chodye\u{300} Kitchen " }))
        .await;

    assert_eq!(listing["status"], "active");
}

#[actix_web::test]
async fn edit_resubmits_a_rejected_listing() {
    let fixture = ListingFixture::create().await;
    fixture
        .app
        .execute_sql("UPDATE listings SET status = 'rejected'")
        .await;

    assert_eq!(
        fixture
            .edit_listing(json!({ "description": "Corrected." }))
            .await["status"],
        "pending"
    );
}

#[actix_web::test]
async fn edit_does_not_unhide_a_listing() {
    let fixture = ListingFixture::create().await;
    fixture
        .app
        .execute_sql("UPDATE listings SET status = 'hidden'")
        .await;

    assert_eq!(
        fixture.edit_listing(json!({ "name": "Gwo Chodyè" })).await["status"],
        "hidden"
    );
}

#[actix_web::test]
async fn first_photo_is_the_cover() {
    let fixture = ListingFixture::create().await;
    let first_photo = fixture.owner.upload_image("listing_photo").await;
    let second_photo = fixture.owner.upload_image("listing_photo").await;
    fixture
        .edit_listing(json!({ "photoIds": [first_photo["id"], second_photo["id"]] }))
        .await;

    let listing = fixture
        .edit_listing(json!({ "photoIds": [second_photo["id"], first_photo["id"]] }))
        .await;

    assert_eq!(listing["coverUrl"], second_photo["thumbnailUrl"]);
}

#[actix_web::test]
async fn deleting_a_listing_deletes_its_photos() {
    let fixture = ListingFixture::create().await;
    let photo = fixture.owner.upload_image("listing_photo").await;
    fixture
        .edit_listing(json!({ "photoIds": [photo["id"]] }))
        .await;
    fixture
        .post_review(&fixture.member, 4)
        .await
        .expect_success();

    fixture.owner.delete(&fixture.path).await.expect_success();

    fixture.app.run_jobs("delete_unused_upload").await;
    assert_eq!(fixture.app.count_stored_files(), 0);
}

#[actix_web::test]
async fn another_member_cannot_edit_a_listing() {
    let fixture = ListingFixture::create().await;

    let response = fixture
        .member
        .patch(&fixture.path, json!({ "name": "Taken over" }))
        .await;

    response.assert_error(404, "not_found");
}

#[actix_web::test]
async fn another_member_cannot_delete_a_listing() {
    let fixture = ListingFixture::create().await;

    fixture
        .member
        .delete(&fixture.path)
        .await
        .assert_error(404, "not_found");
}
