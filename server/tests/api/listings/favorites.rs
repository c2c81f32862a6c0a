use crate::support::*;

async fn add_favorite(user: &TestUser, listing_id: i64) -> ApiResponse {
    user.put(&format!("/favorites/{listing_id}"), json!({}))
        .await
}

async fn list_favorite_ids(user: &TestUser) -> Vec<Value> {
    let listings = user.get_all_items("/favorites?limit=1").await;
    listings
        .iter()
        .map(|listing| listing["id"].clone())
        .collect()
}

async fn create_fixture_with_favorite() -> ListingFixture {
    let fixture = ListingFixture::create().await;
    add_favorite(&fixture.member, fixture.listing_id)
        .await
        .expect_success();
    fixture
}

#[actix_web::test]
async fn last_saved_listing_comes_first() {
    let fixture = create_fixture_with_favorite().await;
    let second_id = fixture
        .app
        .create_active_listing(&fixture.owner, json!({}))
        .await;

    add_favorite(&fixture.member, second_id).await;

    assert_eq!(
        list_favorite_ids(&fixture.member).await,
        [second_id, fixture.listing_id]
    );
}

#[actix_web::test]
async fn saving_twice_keeps_one_favorite() {
    let fixture = create_fixture_with_favorite().await;

    add_favorite(&fixture.member, fixture.listing_id)
        .await
        .expect_success();

    assert_eq!(
        list_favorite_ids(&fixture.member).await,
        [fixture.listing_id]
    );
}

#[actix_web::test]
async fn removed_favorite_leaves_the_list() {
    let fixture = create_fixture_with_favorite().await;

    fixture
        .member
        .delete(&format!("/favorites/{}", fixture.listing_id))
        .await;

    assert!(list_favorite_ids(&fixture.member).await.is_empty());
}

#[actix_web::test]
async fn favorites_belong_to_one_user() {
    let fixture = create_fixture_with_favorite().await;

    assert!(list_favorite_ids(&fixture.owner).await.is_empty());
}

#[actix_web::test]
async fn block_removes_a_listing_from_favorites() {
    let fixture = create_fixture_with_favorite().await;

    fixture
        .app
        .create_block(&fixture.owner, &fixture.member)
        .await;

    assert!(list_favorite_ids(&fixture.member).await.is_empty());
}

#[actix_web::test]
async fn pending_listing_cannot_be_saved() {
    let fixture = ListingFixture::create().await;
    let pending_id = fixture.owner.create_listing(json!({})).await;

    add_favorite(&fixture.member, pending_id)
        .await
        .assert_error(404, "not_found");
}

#[actix_web::test]
async fn favorite_301_is_refused() {
    let ListingFixture {
        app,
        member,
        listing_id,
        ..
    } = ListingFixture::create().await;
    let columns =
        "owner_id, name, category, affiliation, city, region, country, time_zone, lat, lng, status";
    app.execute_sql(&format!(
        "WITH copies AS (
             INSERT INTO listings ({columns})
             SELECT {columns} FROM listings, generate_series(1, 300) RETURNING id
         )
         INSERT INTO favorites SELECT '{}', id FROM copies",
        member.id
    ))
    .await;

    let response = add_favorite(&member, listing_id).await;

    response.assert_error(409, "favorite_limit_reached");
}
