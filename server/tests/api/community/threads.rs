use uuid::Uuid;

use super::support::{read_id, start_limited_instance};
use crate::support::*;

#[actix_web::test]
async fn threads_are_sorted_by_last_activity() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let first_id = user.create_thread().await;
    let second_id = user.create_thread().await;
    let third_id = user.create_thread().await;

    user.create_comment(&first_id).await;

    assert_eq!(
        user.list_ids("/threads").await,
        [first_id, third_id, second_id]
    );
}

#[actix_web::test]
async fn list_carries_an_excerpt_of_a_long_body() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    user.post_thread(json!({ "body": "è".repeat(5000) })).await;

    let excerpts = user.get("/threads").await.collect_field("excerpt");

    assert_eq!(excerpts, ["è".repeat(200)]);
}

#[actix_web::test]
async fn title_and_body_outside_their_limits_are_refused() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    for (field, length) in [("title", 4), ("title", 121), ("body", 5001)] {
        let response = user.post_thread(json!({ field: "a".repeat(length) })).await;

        response.assert_invalid_field(field);
    }
}

#[actix_web::test]
async fn concurrent_requests_with_one_id_create_one_thread() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let fields = json!({ "id": Uuid::new_v4() });

    let responses = tokio::join!(
        user.post_thread(fields.clone()),
        user.post_thread(fields.clone())
    );

    assert_eq!(responses.0.body, responses.1.body);
    assert_eq!(user.list_ids("/threads").await, [read_id(responses.0)]);
}

#[actix_web::test]
async fn id_of_another_users_thread_is_refused() {
    let app = TestApp::start().await;
    let (author, user) = app.create_user_pair().await;
    let thread_id = author.create_thread().await;

    let response = user.post_thread(json!({ "id": thread_id })).await;

    response.assert_error(400, "invalid_request");
}

#[actix_web::test]
async fn thread_rate_limit_says_when_to_try_again() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let (_instance, client) = start_limited_instance(&app, &user).await;
    user.create_thread().await;

    let response = client
        .post("/threads", json!({ "title": "Second thread" }))
        .await;

    response.assert_error(429, "rate_limited");
    assert_eq!(
        response.body["message"],
        "Too many attempts. Try again in 60 minutes."
    );
}

#[actix_web::test]
async fn retry_succeeds_past_the_rate_limit() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let (_instance, client) = start_limited_instance(&app, &user).await;
    let thread_id = user.create_thread().await;

    let response = client
        .post("/threads", json!({ "id": thread_id, "title": "Retry" }))
        .await;

    assert_eq!(read_id(response), thread_id);
}

#[actix_web::test]
async fn author_deletes_a_thread_with_its_comments() {
    let app = TestApp::start().await;
    let (author, user) = app.create_user_pair().await;
    let thread_id = author.create_thread().await;
    user.create_comment(&thread_id).await;

    author.delete(&format!("/threads/{thread_id}")).await;

    user.get_thread(&thread_id)
        .await
        .assert_error(404, "not_found");
    assert_eq!(app.query_value("SELECT count(*) FROM comments").await, 0);
}

#[actix_web::test]
async fn other_user_cannot_delete_a_thread() {
    let app = TestApp::start().await;
    let (author, user) = app.create_user_pair().await;
    let thread_id = author.create_thread().await;

    let response = user.delete(&format!("/threads/{thread_id}")).await;

    response.assert_error(404, "not_found");
    assert_eq!(user.list_ids("/threads").await, [thread_id]);
}

#[actix_web::test]
async fn thread_of_a_deleted_account_stays_without_its_author_through_the_purge() {
    let app = TestApp::start().await;
    let (author, user) = app.create_user_pair().await;
    let thread_id = author.create_thread().await;
    author.delete("/me").await;
    let thread = user.get_thread(&thread_id).await.expect_success();

    app.purge_user(&author).await;

    assert_eq!(thread["author"]["isDeleted"], true);
    assert_eq!(user.get_thread(&thread_id).await.body, thread);
}

#[actix_web::test]
async fn restored_account_is_the_author_again() {
    let app = TestApp::start().await;
    let (author, user) = app.create_user_pair().await;
    let thread_id = author.create_thread().await;
    author.delete("/me").await.expect_success();

    app.sign_in(&author.email, PASSWORD).await;

    assert_eq!(
        user.get_thread(&thread_id).await.body["author"]["id"],
        author.id
    );
}
