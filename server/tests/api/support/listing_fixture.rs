use serde_json::{Value, json};

use super::{ApiResponse, TestApp, TestUser};

/// An active listing, its owner and another member.
pub struct ListingFixture {
    pub app: TestApp,
    pub owner: TestUser,
    pub member: TestUser,
    pub listing_id: i64,
    /// `/listings/{id}`
    pub path: String,
}

impl ListingFixture {
    pub async fn create() -> Self {
        let app = TestApp::start().await;
        let (owner, member) = (app.create_user().await, app.create_user().await);
        let listing_id = app.create_active_listing(&owner, json!({})).await;
        Self {
            app,
            owner,
            member,
            listing_id,
            path: format!("/listings/{listing_id}"),
        }
    }

    pub async fn edit_listing(&self, fields: Value) -> Value {
        self.owner.patch(&self.path, fields).await.expect_success()
    }

    pub async fn post_review(&self, author: &TestUser, stars: i32) -> ApiResponse {
        let body = json!({ "stars": stars, "text": "Manje a te bon anpil." });
        author.put(&format!("{}/review", self.path), body).await
    }

    /// Returns `[ratingAvg, ratingCount]`.
    pub async fn get_rating(&self) -> Value {
        let listing = self.owner.get(&self.path).await.expect_success();
        json!([listing["ratingAvg"], listing["ratingCount"]])
    }
}
