use futures_util::future::join_all;

use super::*;

async fn assert_member_sees_no_listing(directory: &TestDirectory) {
    directory.set_home_city("Miami").await;
    for path in [
        "/listings",
        "/listings?q=miami",
        "/listings?ids=1,2,3",
        "/listings?sort=distance",
        "/listings?sort=distance&q=miami",
        "/listings/pins",
        "/listings/pins?cells=25:-81&q=miami",
    ] {
        assert_eq!(
            directory.member.get(path).await.expect_success()["items"],
            json!([]),
            "{path}"
        );
    }
    let facets = directory
        .member
        .get("/listings/facets")
        .await
        .expect_success();
    assert_eq!(facets["cities"], json!([]));
}

#[tokio::test]
async fn pending_listing_is_not_listed() {
    let directory = TestDirectory::start_empty().await;
    directory
        .owner
        .create_listing(json!({ "address": "Miami" }))
        .await;

    assert_member_sees_no_listing(&directory).await;
}

#[tokio::test]
async fn listings_of_a_blocked_owner_are_not_listed() {
    let directory = TestDirectory::start().await;
    directory
        .app
        .create_block(&directory.member, &directory.owner)
        .await;

    assert_member_sees_no_listing(&directory).await;
}

#[tokio::test]
async fn listings_of_an_owner_who_blocks_the_viewer_are_not_listed() {
    let directory = TestDirectory::start().await;
    directory
        .app
        .create_block(&directory.owner, &directory.member)
        .await;

    assert_member_sees_no_listing(&directory).await;
}

#[tokio::test]
async fn listings_of_a_suspended_owner_are_not_listed() {
    let directory = TestDirectory::start().await;
    let statement = format!(
        "UPDATE users SET suspended_at = now() WHERE id = '{}'",
        directory.owner.id
    );
    directory.app.execute_sql(&statement).await;

    assert_member_sees_no_listing(&directory).await;
}

#[tokio::test]
async fn correction_does_not_reveal_a_word_of_a_blocked_owner() {
    let directory = TestDirectory::start().await;
    directory
        .app
        .create_block(&directory.owner, &directory.member)
        .await;

    let page = directory.search_listings("natirell").await.expect_success();

    assert_eq!(page["correctedQuery"], Value::Null);
}

#[tokio::test]
async fn concurrent_requests_each_get_their_own_viewer() {
    let directory = TestDirectory::start().await;
    let signed_out_user = directory.app.create_user().await;
    let refresh_token = json!({ "refreshToken": signed_out_user.refresh_token });
    signed_out_user
        .post("/auth/logout", refresh_token)
        .await
        .expect_success();
    directory
        .member
        .block_user(&directory.owner)
        .await
        .expect_success();
    let users = [&directory.owner, &directory.member, &signed_out_user].repeat(10);

    let responses = join_all(users.iter().map(|user| user.get("/listings/1"))).await;

    let statuses: Vec<u16> = responses.iter().map(|response| response.status).collect();
    assert_eq!(statuses, [200, 404, 401].repeat(10));
}
