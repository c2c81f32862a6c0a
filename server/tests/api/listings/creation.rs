use crate::support::*;

async fn post_listing(fields: Value) -> ApiResponse {
    let app = TestApp::start().await;
    app.create_user().await.post_listing(fields).await
}

#[actix_web::test]
async fn new_listing_is_pending_and_unverified_whatever_the_request_says() {
    let listing = post_listing(json!({ "status": "active", "verified": true }))
        .await
        .expect_success();

    assert_eq!(listing["status"], "pending");
    assert_eq!(listing["verified"], false);
}

#[actix_web::test]
async fn numbered_street_is_kept_as_typed_and_located_in_delmas() {
    let listing = post_listing(json!({ "address": "Delmas 33, #12" }))
        .await
        .expect_success();

    assert_eq!(listing["address"], "Delmas 33, #12");
    assert_eq!(listing["city"], "Delmas");
}

#[actix_web::test]
async fn server_derives_the_location_fields() {
    let listing = post_listing(json!({})).await.expect_success();

    let location = ["city", "region", "country", "timeZone"].map(|field| &listing[field]);
    assert_eq!(location, ["Brooklyn", "New York", "US", "America/New_York"]);
}

#[actix_web::test]
async fn phone_number_is_read_in_the_listing_country() {
    let fields = json!({ "address": "Cap-Haïtien", "whatsapp": "34 12-3456" });

    assert_eq!(
        post_listing(fields).await.expect_success()["whatsapp"],
        "+50934123456"
    );
}

#[actix_web::test]
async fn empty_optional_fields_are_stored_as_null() {
    let hours = json!({ "byAppointment": false, "intervals": [] });

    let listing = post_listing(json!({ "phone": " ", "orderUrl": "", "hours": hours }))
        .await
        .expect_success();

    assert_eq!(
        ["phone", "orderUrl", "hours"].map(|field| listing.get(field)),
        [Some(&Value::Null); 3]
    );
}

#[actix_web::test]
async fn creation_names_the_invalid_field() {
    let app = TestApp::start().await;
    let owner = app.create_user().await;
    let interval = json!({ "day": 8, "opens": "09:00", "closes": "17:00" });

    for (field, value) in [
        ("name", json!(" é ")),
        ("description", json!("x".repeat(2001))),
        ("localityId", json!(-1)),
        ("lat", json!(18.5)),
        ("bookingUrl", json!("javascript:alert(1)")),
        ("phone", json!("12")),
        (
            "hours",
            json!({ "byAppointment": false, "intervals": [interval] }),
        ),
        ("photoIds", json!(vec![uuid::Uuid::nil(); 9])),
    ] {
        owner
            .post_listing(json!({ field: value }))
            .await
            .assert_invalid_field(field);
    }
}

#[actix_web::test]
async fn affiliation_is_required() {
    post_listing(json!({ "affiliation": null }))
        .await
        .assert_error(400, "invalid_request");
}

#[actix_web::test]
async fn repeated_request_id_creates_one_listing() {
    let app = TestApp::start().await;
    let owner = app.create_user().await;
    let fields = json!({ "requestId": uuid::Uuid::new_v4() });

    let (first_id, second_id) = tokio::join!(
        owner.create_listing(fields.clone()),
        owner.create_listing(fields.clone())
    );

    assert_eq!(first_id, second_id);
}

#[actix_web::test]
async fn own_listings_are_paged_newest_first() {
    let ListingFixture {
        app: _app,
        owner,
        listing_id: active_id,
        ..
    } = ListingFixture::create().await;
    let pending_id = owner.create_listing(json!({})).await;

    let listings = owner.get_all_items("/me/listings?limit=1").await;

    assert_eq!(
        listings
            .iter()
            .map(|listing| listing["id"].clone())
            .collect::<Vec<_>>(),
        [pending_id, active_id]
    );
}
