use crate::support::*;

#[actix_web::test]
async fn profile_lists_only_active_listings() {
    let ListingFixture {
        app: _app,
        owner,
        member,
        listing_id,
        ..
    } = ListingFixture::create().await;
    owner.create_listing(json!({ "name": "Pending" })).await;

    let profile = member.get_profile(&owner).await.expect_success();

    assert_eq!(profile["listings"].as_array().unwrap().len(), 1);
    assert_eq!(profile["listings"][0]["id"], listing_id);
}

#[actix_web::test]
async fn profile_tells_the_direction_of_a_follow() {
    let app = TestApp::start().await;
    let (follower, followee) = app.create_user_pair().await;
    follower.follow_user(&followee).await;

    let followee_profile = follower.get_profile(&followee).await.expect_success();
    let follower_profile = followee.get_profile(&follower).await.expect_success();

    let read_flags = |profile: Value| json!([profile["isFollowed"], profile["isFollower"]]);
    assert_eq!(read_flags(followee_profile), json!([true, false]));
    assert_eq!(read_flags(follower_profile), json!([false, true]));
}

#[actix_web::test]
async fn profile_has_the_last_active_time_only_while_visibility_is_on() {
    let app = TestApp::start().await;
    let (user, viewer) = app.create_user_pair().await;
    user.update_settings(json!({ "chatVisible": true })).await;
    let visible_profile = viewer.get_profile(&user).await.expect_success();

    user.update_settings(json!({ "chatVisible": false })).await;

    let invisible_profile = viewer.get_profile(&user).await.expect_success();
    assert!(visible_profile["lastActiveAt"].is_string());
    assert!(invisible_profile["lastActiveAt"].is_null());
}

#[actix_web::test]
async fn blocker_and_deleted_user_get_the_same_not_found_response() {
    let app = TestApp::start().await;
    let (blocker, deleted_user) = app.create_user_pair().await;
    let viewer = app.create_user().await;
    blocker.block_user(&viewer).await;
    deleted_user.delete("/me").await;

    let blocker_response = viewer.get_profile(&blocker).await;
    let deleted_user_response = viewer.get_profile(&deleted_user).await;

    blocker_response.assert_error(404, "not_found");
    assert_eq!(blocker_response.body, deleted_user_response.body);
}
