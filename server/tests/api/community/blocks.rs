use crate::{moderation::support::ReportFixture, support::*};

/// Checks the target's list and its id, first with the reader as blocker and then the author.
async fn assert_block_hides_target_both_ways(target_type: &'static str) {
    let fixture = ReportFixture::create(target_type).await;
    let (author, reader) = (&fixture.author, &fixture.reporters[0]);

    for (blocker, blocked_user) in [(reader, author), (author, reader)] {
        assert!(fixture.is_target_listed().await);
        blocker.block_user(blocked_user).await.expect_success();

        assert!(!fixture.is_target_listed().await);
        request_target_by_id(&fixture)
            .await
            .assert_error(404, "not_found");
        blocker
            .delete(&format!("/blocks/{}", blocked_user.id))
            .await;
    }
}

async fn request_target_by_id(fixture: &ReportFixture) -> ApiResponse {
    let ReportFixture {
        reporters: [reader, ..],
        target_type,
        target_id,
        ..
    } = fixture;
    match *target_type {
        "user" | "listing" | "thread" => reader.get(&format!("/{target_type}s/{target_id}")).await,
        // A report is the only request that names another user's item of these types.
        _ => reader.report_target(target_type, target_id).await,
    }
}

crate::test_each_target_type!(block_hides_both_ways, assert_block_hides_target_both_ways);

#[actix_web::test]
async fn block_hides_users_in_a_third_users_follower_list_both_ways() {
    let app = TestApp::start().await;
    let (blocker, blocked_user) = app.create_user_pair().await;
    let followee = app.create_user().await;
    blocker.follow_user(&followee).await;
    blocked_user.follow_user(&followee).await;
    let path = format!("/users/{}/followers", followee.id);

    blocker.block_user(&blocked_user).await;

    assert_eq!(blocker.list_ids(&path).await, [&*blocker.id]);
    assert_eq!(blocked_user.list_ids(&path).await, [&*blocked_user.id]);
}

#[actix_web::test]
async fn blocked_user_gets_not_found_from_every_route_under_the_blockers_content() {
    let app = TestApp::start().await;
    let (blocker, user) = app.create_user_pair().await;
    let thread_id = blocker.create_thread().await;

    blocker.block_user(&user).await;

    for response in [
        user.follow_user(&blocker).await,
        user.get(&format!("/users/{}/followers", blocker.id)).await,
        user.get(&format!("/users/{}/following", blocker.id)).await,
        user.get(&format!("/threads/{thread_id}/comments")).await,
        user.post_comment(&thread_id, json!({})).await,
    ] {
        response.assert_error(404, "not_found");
    }
}

#[actix_web::test]
async fn block_list_shows_only_the_viewers_own_blocks() {
    let app = TestApp::start().await;
    let (blocker, blocked_user) = app.create_user_pair().await;

    blocker.block_user(&blocked_user).await;

    assert_eq!(blocker.list_ids("/blocks").await, [&*blocked_user.id]);
    assert!(blocked_user.list_ids("/blocks").await.is_empty());
}

#[actix_web::test]
async fn blocking_back_does_not_reveal_the_first_blockers_name() {
    let app = TestApp::start().await;
    let (first_blocker, second_blocker) = app.create_user_pair().await;
    first_blocker.block_user(&second_blocker).await;

    second_blocker.block_user(&first_blocker).await;

    let first_list = first_blocker.get("/blocks").await.collect_field("user");
    assert_eq!(first_list[0]["displayName"], "Test Member");
    assert_eq!(
        second_blocker.get("/blocks").await.collect_field("user"),
        [Value::Null]
    );
}

#[actix_web::test]
async fn unblock_leaves_the_other_users_block() {
    let app = TestApp::start().await;
    let (user, other_user) = app.create_user_pair().await;
    user.block_user(&other_user).await;
    other_user.block_user(&user).await;

    user.delete(&format!("/blocks/{}", other_user.id)).await;

    user.get_profile(&other_user)
        .await
        .assert_error(404, "not_found");
}

#[actix_web::test]
async fn blocking_an_unknown_user_returns_404() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    let response = user
        .put(&format!("/blocks/{}", uuid::Uuid::new_v4()), json!({}))
        .await;

    response.assert_error(404, "not_found");
}
