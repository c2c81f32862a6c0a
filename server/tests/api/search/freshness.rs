//! The next search reflects each committed change.

use diesel_async::SimpleAsyncConnection;

use super::*;

#[tokio::test]
async fn search_follows_an_edit() {
    let directory = TestDirectory::start().await;
    let changes = json!({ "description": "Tassot" });

    directory
        .owner
        .patch("/listings/1", changes)
        .await
        .expect_success();

    directory.assert_searches_find(&["taso"], &[KITCHEN]).await;
    directory.assert_searches_find(&["griot"], &[]).await;
}

#[tokio::test]
async fn one_letter_search_follows_an_edit() {
    let directory = TestDirectory::start().await;
    let edit_description = |description| {
        directory
            .owner
            .patch("/listings/1", json!({ "description": description }))
    };
    edit_description("Xylophone").await.expect_success();
    directory.assert_searches_find(&["x"], &[KITCHEN]).await;

    edit_description("Tassot").await.expect_success();

    directory.assert_searches_find(&["x"], &[]).await;
}

#[tokio::test]
async fn reindex_job_rebuilds_stale_documents() {
    let directory = TestDirectory::start().await;
    directory
        .app
        .execute_sql(
            "UPDATE search_documents SET lexemes = '{}'; UPDATE listings SET search_version = 0",
        )
        .await;

    directory.app.run_jobs("reindex_listings").await;

    directory.assert_searches_find(&["griyo"], &[KITCHEN]).await;
}

#[tokio::test]
async fn search_follows_a_new_rating() {
    let directory = TestDirectory::start().await;
    directory
        .assert_searches_find(&["brooklyn"], &[STUDIO, KITCHEN])
        .await;
    let review = json!({ "stars": 5, "text": "Very good griot." });

    directory
        .member
        .put("/listings/1/review", review)
        .await
        .expect_success();

    directory
        .assert_searches_find(&["brooklyn"], &[KITCHEN, STUDIO])
        .await;
}

#[tokio::test]
async fn search_finds_a_listing_that_was_hidden_and_restored() {
    let directory = TestDirectory::start().await;
    directory
        .app
        .execute_sql("UPDATE listings SET status = 'hidden' WHERE id = 1")
        .await;
    directory.assert_searches_find(&["griot"], &[]).await;

    directory
        .app
        .execute_sql("UPDATE listings SET status = 'active' WHERE id = 1")
        .await;

    directory.assert_searches_find(&["griot"], &[KITCHEN]).await;
}

#[tokio::test]
async fn moved_listing_has_one_pin_at_its_new_position() {
    let directory = TestDirectory::start().await;
    let position = json!({ "lat": 40.65, "lng": -73.95 });

    directory
        .owner
        .patch("/listings/1", position)
        .await
        .expect_success();

    let pins = directory.member.get("/listings/pins?q=griot").await;
    assert_eq!(pins.collect_field("lat"), [40.65]);
}

#[tokio::test]
async fn second_instance_follows_an_edit_on_the_first() {
    let directory = TestDirectory::start().await;
    let instance = directory.app.start_second_instance().await;
    let client = instance.client.with_token(&directory.member.access_token);

    directory
        .owner
        .patch("/listings/1", json!({ "description": "Tassot" }))
        .await
        .expect_success();

    assert_eq!(
        client.get("/listings?q=tassot").await.collect_field("name"),
        [KITCHEN]
    );
}

#[tokio::test]
async fn change_that_commits_after_a_later_one_is_not_missed() {
    let directory = TestDirectory::start().await;
    let mut connection = directory.app.open_connection().await;
    connection
        .batch_execute("BEGIN; UPDATE listings SET owner_active = false WHERE id = 1")
        .await
        .unwrap();
    let later_change =
        "SET lock_timeout = '5s'; UPDATE listings SET owner_active = false WHERE id = 2";
    directory.app.execute_sql(later_change).await;
    directory
        .assert_searches_find(&["brooklyn"], &[KITCHEN])
        .await;

    connection.batch_execute("COMMIT").await.unwrap();

    assert_eq!(
        directory
            .member
            .get("/listings/facets")
            .await
            .expect_success()["total"],
        3
    );
}

#[tokio::test]
async fn pins_follow_a_restore_of_an_earlier_database() {
    let directory = TestDirectory::start().await;

    directory
        .app
        .execute_sql("TRUNCATE listings, listing_changes CASCADE")
        .await;

    let pins = directory.member.get("/listings/pins").await;
    assert!(pins.collect_field("id").is_empty());
}
