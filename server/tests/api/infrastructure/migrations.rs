use diesel_async::{AsyncPgConnection, async_connection_wrapper::AsyncConnectionWrapper};
use diesel_migrations::MigrationHarness;
use kotenou_server::infrastructure::database::{MIGRATIONS, open_connection};

use crate::chat::support::*;

/// The migrations of version 1.0.0.
const FIRST_RELEASE_MIGRATION_COUNT: usize = 6;

/// Reverts all but the first `kept_count` migrations and applies them again. Returns both counts.
async fn repeat_migrations(database_url: &str, kept_count: usize) -> (usize, usize) {
    let connection = open_connection(database_url).await.unwrap();
    let task = tokio::task::spawn_blocking(move || {
        let mut connection = AsyncConnectionWrapper::<AsyncPgConnection>::from(connection);
        let reverted_count = connection.applied_migrations().unwrap().len() - kept_count;
        for _ in 0..reverted_count {
            connection.revert_last_migration(MIGRATIONS).unwrap();
        }
        let applied_count = connection.run_pending_migrations(MIGRATIONS).unwrap().len();
        (reverted_count, applied_count)
    });
    task.await.unwrap()
}

/// Migrates the rows of `app` from the first release's schema, and starts an instance on them.
async fn upgrade_from_first_release(app: &TestApp) -> ServerInstance {
    // These start with the server, and would hold locks that a migration needs.
    app.run_jobs("reindex_listings").await;
    app.run_jobs("delete_empty_conversations").await;
    repeat_migrations(&app.config.database_url, FIRST_RELEASE_MIGRATION_COUNT).await;
    app.start_second_instance().await
}

#[actix_web::test]
async fn every_migration_can_be_reverted_and_applied_again() {
    let database = TestDatabase::create();

    let (reverted_count, applied_count) = repeat_migrations(&database.url, 0).await;

    assert!(reverted_count > 0);
    assert_eq!(applied_count, reverted_count);
}

#[actix_web::test]
async fn listing_is_searchable_after_an_upgrade() {
    let fixture = ListingFixture::create().await;

    let instance = upgrade_from_first_release(&fixture.app).await;

    let client = instance.client.with_token(&fixture.member.access_token);
    let ids = client.get("/listings?q=chodye").await.collect_field("id");
    assert_eq!(ids, [fixture.listing_id]);
}

#[actix_web::test]
async fn old_conversations_are_paged_after_an_upgrade() {
    let (app, rose, _jude) = start_direct_chat().await;
    post_group(&rose, json!({})).await.expect_success();
    app.execute_sql(
        "UPDATE participants SET joined_at = joined_at - interval '9 days';
         UPDATE conversations SET last_message_at = last_message_at - interval '9 days'",
    )
    .await;

    let instance = upgrade_from_first_release(&app).await;

    let client = instance.client.with_token(&rose.access_token);
    let items = client.get_all_items("/conversations?limit=1").await;
    let types: Vec<&Value> = items.iter().map(|item| &item["type"]).collect();
    assert_eq!(types, ["group", "direct"]);
}
