use crate::support::*;

impl TestApp {
    pub async fn create_user_pair(&self) -> (TestUser, TestUser) {
        (self.create_user().await, self.create_user().await)
    }
}

impl TestUser {
    pub async fn get_profile(&self, user: &TestUser) -> ApiResponse {
        self.get(&format!("/users/{}", user.id)).await
    }

    /// Sets the home city and turns chat visibility on.
    pub async fn become_visible_in(&self, city: &str) {
        let locality = self.geocode_address(city).await;
        let settings = json!({ "homeLocalityId": locality["localityId"], "chatVisible": true });
        self.update_settings(settings).await;
    }

    /// Posts a thread, with `fields` replacing the defaults.
    pub async fn post_thread(&self, fields: Value) -> ApiResponse {
        let defaults = json!({ "title": "Ki kote pou jwenn djon djon?", "body": "Mèsi davans." });
        self.post("/threads", merge_json(defaults, fields)).await
    }

    /// Returns the new thread's id.
    pub async fn create_thread(&self) -> String {
        read_id(self.post_thread(json!({})).await)
    }

    pub async fn get_thread(&self, thread_id: &str) -> ApiResponse {
        self.get(&format!("/threads/{thread_id}")).await
    }

    /// Posts a comment, with `fields` replacing the defaults.
    pub async fn post_comment(&self, thread_id: &str, fields: Value) -> ApiResponse {
        let body = merge_json(json!({ "text": "Nan mache a." }), fields);
        self.post(&format!("/threads/{thread_id}/comments"), body)
            .await
    }

    /// Returns the new comment's id.
    pub async fn create_comment(&self, thread_id: &str) -> String {
        read_id(self.post_comment(thread_id, json!({})).await)
    }

    /// The ids of a whole list, read one item per page so that every cursor is exercised.
    pub async fn list_ids(&self, path: &str) -> Vec<String> {
        let separator = if path.contains('?') { '&' } else { '?' };
        let items = self
            .get_all_items(&format!("{path}{separator}limit=1"))
            .await;
        items.iter().map(|item| format_id(&item["id"])).collect()
    }
}

#[track_caller]
pub fn read_id(response: ApiResponse) -> String {
    format_id(&response.expect_success()["id"])
}

pub fn format_id(id: &Value) -> String {
    id.as_str().map_or_else(|| id.to_string(), str::to_owned)
}

/// A second instance on which every rate limit allows one request, and a client of `user` for it.
pub async fn start_limited_instance(app: &TestApp, user: &TestUser) -> (ServerInstance, ApiClient) {
    let mut config = app.config.clone();
    config.rate_limit_multiplier = 0.001;
    let instance = ServerInstance::start(config).await;
    let client = instance.client.with_token(&user.access_token);
    (instance, client)
}
