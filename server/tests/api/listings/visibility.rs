use crate::support::*;

#[actix_web::test]
async fn inactive_listing_is_visible_to_its_owner_only() {
    let fixture = ListingFixture::create().await;

    for status in ["pending", "rejected", "hidden"] {
        fixture
            .app
            .execute_sql(&format!("UPDATE listings SET status = '{status}'"))
            .await;

        assert_eq!(
            fixture.owner.get(&fixture.path).await.body["status"],
            status
        );
        fixture
            .member
            .get(&fixture.path)
            .await
            .assert_error(404, "not_found");
    }
}

#[actix_web::test]
async fn user_is_an_owner_only_while_a_listing_is_active() {
    let fixture = ListingFixture::create().await;
    assert_eq!(
        fixture.member.get(&fixture.path).await.body["owner"]["isOwner"],
        true
    );

    let pending_listing = fixture.edit_listing(json!({ "name": "Gwo Chodyè" })).await;

    assert_eq!(pending_listing["owner"]["isOwner"], false);
}

#[actix_web::test]
async fn block_hides_listings_in_both_directions() {
    let ListingFixture {
        app,
        owner,
        member,
        listing_id,
        ..
    } = ListingFixture::create().await;
    let member_listing_id = app.create_active_listing(&member, json!({})).await;

    app.create_block(&owner, &member).await;

    member
        .get_listing(listing_id)
        .await
        .assert_error(404, "not_found");
    owner
        .get_listing(member_listing_id)
        .await
        .assert_error(404, "not_found");
}

#[actix_web::test]
async fn suspending_the_owner_hides_the_listing() {
    let ListingFixture {
        app,
        owner,
        member,
        path,
        ..
    } = ListingFixture::create().await;

    app.execute_sql(&format!(
        "UPDATE users SET suspended_at = now() WHERE id = '{}'",
        owner.id
    ))
    .await;

    member.get(&path).await.assert_error(404, "not_found");
}

#[actix_web::test]
async fn hidden_address_is_returned_to_the_owner() {
    let fixture = ListingFixture::create().await;

    let listing = fixture
        .edit_listing(json!({ "addressHidden": true, "lat": 40.641_234 }))
        .await;

    assert_eq!(listing["address"], "1820 Nostrand Ave, Brooklyn, NY 11226");
    assert_eq!(listing["lat"], 40.641_234);
}

#[actix_web::test]
async fn hidden_address_and_exact_position_reach_no_other_member() {
    let fixture = ListingFixture::create().await;
    fixture
        .edit_listing(json!({ "addressHidden": true, "lat": 40.641_234 }))
        .await;
    fixture
        .member
        .put(&format!("/favorites/{}", fixture.listing_id), json!({}))
        .await;

    for path in [&fixture.path, "/favorites", "/listings"] {
        let body = fixture.member.get(path).await.expect_success().to_string();

        assert!(body.contains("Ti Chodyè Kitchen"), "{path}");
        assert!(
            !body.to_lowercase().contains("nostrand") && !body.contains("40.6412"),
            "{body}"
        );
    }
}
