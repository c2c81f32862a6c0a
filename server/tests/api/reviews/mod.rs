mod blocks;
mod ratings;
mod replies;
mod writing;

use crate::support::*;

async fn list_reviews(fixture: &ListingFixture, viewer: &TestUser) -> Vec<Value> {
    viewer
        .get_all_items(&format!("{}/reviews?limit=2", fixture.path))
        .await
}
