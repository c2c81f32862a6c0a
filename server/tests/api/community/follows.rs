use super::support::start_limited_instance;
use crate::support::*;

/// Returns `[followerCount, followingCount]`.
async fn get_counts(user: &TestUser) -> Value {
    let profile = user.get_profile(user).await.expect_success();
    json!([profile["followerCount"], profile["followingCount"]])
}

async fn create_mutual_followers(app: &TestApp) -> (TestUser, TestUser) {
    let (user, other_user) = app.create_user_pair().await;
    let responses = tokio::join!(user.follow_user(&other_user), other_user.follow_user(&user));
    assert_eq!((responses.0.status, responses.1.status), (204, 204));
    (user, other_user)
}

#[actix_web::test]
async fn followers_are_listed_newest_first() {
    let app = TestApp::start().await;
    let (first_follower, second_follower) = app.create_user_pair().await;
    let user = app.create_user().await;

    first_follower.follow_user(&user).await;
    second_follower.follow_user(&user).await;

    let ids = user
        .list_ids(&format!("/users/{}/followers", user.id))
        .await;
    assert_eq!(ids, [second_follower.id, first_follower.id]);
}

#[actix_web::test]
async fn following_list_marks_whom_the_viewer_follows() {
    let app = TestApp::start().await;
    let (user, followee) = app.create_user_pair().await;
    let viewer = app.create_user().await;
    user.follow_user(&followee).await;
    let path = format!("/users/{}/following", user.id);

    assert_eq!(user.get(&path).await.collect_field("isFollowed"), [true]);
    assert_eq!(viewer.get(&path).await.collect_field("isFollowed"), [false]);
}

#[actix_web::test]
async fn repeated_follow_counts_once() {
    let app = TestApp::start().await;
    let (user, other_user) = create_mutual_followers(&app).await;

    user.follow_user(&other_user).await.expect_success();

    assert_eq!(get_counts(&user).await, json!([1, 1]));
}

#[actix_web::test]
async fn unfollow_removes_one_direction() {
    let app = TestApp::start().await;
    let (user, other_user) = create_mutual_followers(&app).await;

    user.delete(&format!("/follows/{}", other_user.id)).await;

    assert_eq!(get_counts(&user).await, json!([1, 0]));
    assert_eq!(get_counts(&other_user).await, json!([0, 1]));
}

#[actix_web::test]
async fn following_oneself_is_refused() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    user.follow_user(&user)
        .await
        .assert_error(422, "self_action_refused");
}

#[actix_web::test]
async fn block_removes_follows_both_ways() {
    let app = TestApp::start().await;
    let (user, other_user) = create_mutual_followers(&app).await;

    user.block_user(&other_user).await;

    assert_eq!(get_counts(&user).await, json!([0, 0]));
}

#[actix_web::test]
async fn follow_does_not_outlive_a_concurrent_block() {
    let app = TestApp::start().await;
    let (blocker, follower) = app.create_user_pair().await;

    for _ in 0..10 {
        tokio::join!(
            blocker.block_user(&follower),
            follower.follow_user(&blocker)
        );

        assert_eq!(get_counts(&blocker).await, json!([0, 0]));
        blocker.delete(&format!("/blocks/{}", follower.id)).await;
    }
}

#[actix_web::test]
async fn deleted_account_leaves_counts_and_lists() {
    let app = TestApp::start().await;
    let (user, other_user) = create_mutual_followers(&app).await;

    other_user.delete("/me").await;

    assert_eq!(get_counts(&user).await, json!([0, 0]));
    assert!(
        user.list_ids(&format!("/users/{}/followers", user.id))
            .await
            .is_empty()
    );
}

#[actix_web::test]
async fn restored_account_gets_its_follows_back() {
    let app = TestApp::start().await;
    let (user, other_user) = create_mutual_followers(&app).await;
    other_user.delete("/me").await.expect_success();

    app.sign_in(&other_user.email, PASSWORD).await;

    assert_eq!(get_counts(&user).await, json!([1, 1]));
}

#[actix_web::test]
async fn purge_does_not_lower_the_counts_again() {
    let app = TestApp::start().await;
    let (user, other_user) = create_mutual_followers(&app).await;
    app.create_user().await.follow_user(&user).await;

    app.purge_user(&other_user).await;

    assert_eq!(get_counts(&user).await, json!([1, 0]));
}

#[actix_web::test]
async fn follows_are_rate_limited() {
    let app = TestApp::start().await;
    let (user, other_user) = create_mutual_followers(&app).await;
    let (_instance, client) = start_limited_instance(&app, &user).await;

    let response = client
        .put(&format!("/follows/{}", other_user.id), json!({}))
        .await;

    response.assert_error(429, "rate_limited");
}
