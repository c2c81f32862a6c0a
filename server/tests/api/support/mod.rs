mod app;
mod builders;
mod client;
mod command;
mod database;
mod listing_fixture;
mod operations;
mod smtp_server;

use std::time::{Duration, Instant};

pub use app::{ServerInstance, TestApp};
pub use builders::{PASSWORD, TestUser, create_png, merge_json};
pub use client::{ApiClient, ApiResponse, sort_statuses};
pub use command::create_command;
pub use database::TestDatabase;
pub use listing_fixture::ListingFixture;
pub use operations::{Operation, list_operations};
pub use serde_json::{Value, json};

const WAIT_TIMEOUT: Duration = Duration::from_secs(30);
const POLL_INTERVAL: Duration = Duration::from_millis(20);

/// Polls until `get_value` returns a value.
pub async fn wait_for_value<T>(mut get_value: impl AsyncFnMut() -> Option<T>) -> T {
    let deadline = Instant::now() + WAIT_TIMEOUT;
    loop {
        if let Some(value) = get_value().await {
            return value;
        }
        assert!(
            Instant::now() < deadline,
            "condition not met within {WAIT_TIMEOUT:?}"
        );
        tokio::time::sleep(POLL_INTERVAL).await;
    }
}

/// Polls until `condition` is true, and fails the test if it does not become true.
pub async fn wait_until(mut condition: impl AsyncFnMut() -> bool) {
    wait_for_value(async || condition().await.then_some(())).await;
}
