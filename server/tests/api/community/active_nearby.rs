use crate::support::*;

const PATH: &str = "/users/active-nearby";

async fn create_visible_user(app: &TestApp, city: &str) -> TestUser {
    let user = app.create_user().await;
    user.become_visible_in(city).await;
    user
}

#[actix_web::test]
async fn user_appears_only_after_turning_visibility_on() {
    let app = TestApp::start().await;
    let viewer = create_visible_user(&app, "Brooklyn, NY").await;
    let user = app.create_user().await;
    let locality = user.geocode_address("Brooklyn, NY").await;
    user.update_settings(json!({ "homeLocalityId": locality["localityId"] }))
        .await;
    assert!(viewer.list_ids(PATH).await.is_empty());

    user.update_settings(json!({ "chatVisible": true })).await;

    assert_eq!(viewer.list_ids(PATH).await, [user.id]);
}

#[actix_web::test]
async fn list_covers_the_metro_area_and_no_other() {
    let app = TestApp::start().await;
    let viewer = create_visible_user(&app, "Brooklyn, NY").await;
    let metro_user = create_visible_user(&app, "Newark, NJ").await;
    create_visible_user(&app, "Miami, FL").await;

    assert_eq!(viewer.list_ids(PATH).await, [metro_user.id]);
}

#[actix_web::test]
async fn followed_users_come_first_across_pages() {
    let app = TestApp::start().await;
    let viewer = create_visible_user(&app, "Miami, FL").await;
    let oldest_user = create_visible_user(&app, "Miami, FL").await;
    let followee = create_visible_user(&app, "Miami, FL").await;
    let newest_user = create_visible_user(&app, "Miami, FL").await;

    viewer.follow_user(&followee).await;

    assert_eq!(
        viewer.list_ids(PATH).await,
        [followee.id, newest_user.id, oldest_user.id]
    );
}

#[actix_web::test]
async fn user_inactive_for_over_24_hours_is_absent_until_their_next_request() {
    let app = TestApp::start().await;
    let viewer = create_visible_user(&app, "Miami, FL").await;
    let user = create_visible_user(&app, "Miami, FL").await;
    app.execute_sql("UPDATE users SET last_active_at = now() - interval '25 hours'")
        .await;
    assert!(viewer.list_ids(PATH).await.is_empty());

    user.get("/threads").await;

    assert_eq!(viewer.list_ids(PATH).await, [user.id]);
}

#[actix_web::test]
async fn users_without_a_home_city_are_not_near_each_other() {
    let app = TestApp::start().await;
    let (user, viewer) = app.create_user_pair().await;

    user.update_settings(json!({ "chatVisible": true })).await;

    assert!(viewer.list_ids(PATH).await.is_empty());
}

#[actix_web::test]
async fn block_hides_active_users_both_ways() {
    let app = TestApp::start().await;
    let blocker = create_visible_user(&app, "Miami, FL").await;
    let blocked_user = create_visible_user(&app, "Miami, FL").await;

    blocker.block_user(&blocked_user).await;

    assert!(blocker.list_ids(PATH).await.is_empty());
    assert!(blocked_user.list_ids(PATH).await.is_empty());
}
