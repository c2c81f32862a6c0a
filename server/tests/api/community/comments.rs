use futures_util::future::join_all;
use uuid::Uuid;

use super::support::{read_id, start_limited_instance};
use crate::{moderation::support::ReportFixture, support::*};

async fn start_with_thread() -> (TestApp, TestUser, String) {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let thread_id = user.create_thread().await;
    (app, user, thread_id)
}

async fn get_comment_count(user: &TestUser, thread_id: &str) -> Value {
    user.get_thread(thread_id).await.expect_success()["commentCount"].take()
}

#[actix_web::test]
async fn comments_are_listed_oldest_first() {
    let (_app, user, thread_id) = start_with_thread().await;
    let first_id = user.create_comment(&thread_id).await;
    let second_id = user.create_comment(&thread_id).await;

    let ids = user
        .list_ids(&format!("/threads/{thread_id}/comments"))
        .await;

    assert_eq!(ids, [first_id, second_id]);
}

#[actix_web::test]
async fn blank_or_oversized_comment_is_refused() {
    let (_app, user, thread_id) = start_with_thread().await;

    for text in [" \n", &"a".repeat(2001)] {
        let response = user.post_comment(&thread_id, json!({ "text": text })).await;

        response.assert_invalid_field("text");
    }
}

#[actix_web::test]
async fn retried_comment_is_stored_once() {
    let (_app, user, thread_id) = start_with_thread().await;
    let fields = json!({ "id": Uuid::new_v4() });
    let comment_id = read_id(user.post_comment(&thread_id, fields.clone()).await);

    let retry_response = user.post_comment(&thread_id, fields).await;

    assert_eq!(read_id(retry_response), comment_id);
    assert_eq!(get_comment_count(&user, &thread_id).await, 1);
}

#[actix_web::test]
async fn concurrent_comments_are_all_counted() {
    let (_app, user, thread_id) = start_with_thread().await;

    join_all((0..8).map(|_| user.create_comment(&thread_id))).await;

    assert_eq!(get_comment_count(&user, &thread_id).await, 8);
}

#[actix_web::test]
async fn deleting_a_comment_lowers_the_count() {
    let (_app, user, thread_id) = start_with_thread().await;
    let comment_id = user.create_comment(&thread_id).await;

    user.delete(&format!("/comments/{comment_id}")).await;

    assert_eq!(get_comment_count(&user, &thread_id).await, 0);
}

#[actix_web::test]
async fn comment_that_is_hidden_then_deleted_lowers_the_count_once() {
    let fixture = ReportFixture::create("comment").await;
    let author = &fixture.author;
    let thread_id = &author.list_ids("/threads").await[0];
    author.create_comment(thread_id).await;
    fixture.submit_reports(3).await;
    assert_eq!(get_comment_count(author, thread_id).await, 1);

    author
        .delete(&format!("/comments/{}", fixture.target_id))
        .await
        .expect_success();

    assert_eq!(get_comment_count(author, thread_id).await, 1);
}

#[actix_web::test]
async fn thread_author_cannot_delete_another_users_comment() {
    let (app, thread_author, thread_id) = start_with_thread().await;
    let comment_id = app.create_user().await.create_comment(&thread_id).await;

    let response = thread_author
        .delete(&format!("/comments/{comment_id}"))
        .await;

    response.assert_error(404, "not_found");
}

#[actix_web::test]
async fn comment_of_a_purged_account_stays_for_a_viewer_who_has_blocks() {
    let (app, viewer, thread_id) = start_with_thread().await;
    let (author, blocked_user) = app.create_user_pair().await;
    author.create_comment(&thread_id).await;
    viewer.block_user(&blocked_user).await;

    app.purge_user(&author).await;

    let response = viewer.get(&format!("/threads/{thread_id}/comments")).await;
    assert_eq!(response.collect_field("author")[0]["isDeleted"], true);
}

#[actix_web::test]
async fn comments_are_rate_limited() {
    let (app, user, thread_id) = start_with_thread().await;
    let (_instance, client) = start_limited_instance(&app, &user).await;
    user.create_comment(&thread_id).await;

    let path = format!("/threads/{thread_id}/comments");
    let response = client.post(&path, json!({ "text": "Ankò" })).await;

    response.assert_error(429, "rate_limited");
}
