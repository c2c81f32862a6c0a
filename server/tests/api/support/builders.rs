use std::{io::Cursor, ops::Deref, sync::LazyLock};

use argon2::{Argon2, Params, password_hash::PasswordHasher};
use image::{DynamicImage, ImageFormat};
use serde_json::{Value, json};
use uuid::Uuid;

use super::{ApiClient, ApiResponse, TestApp};

pub const PASSWORD: &str = "test-password-1804";

/// A hash carries its cost, so this one makes a sign-in take almost no CPU time.
static CHEAP_PASSWORD_HASH: LazyLock<String> = LazyLock::new(|| {
    let hasher = Argon2::from(Params::new(8, 1, 1, None).unwrap());
    hasher
        .hash_password(PASSWORD.as_bytes())
        .unwrap()
        .to_string()
});

/// A signed-in user. It dereferences to a client with their token.
pub struct TestUser {
    pub id: String,
    pub email: String,
    pub access_token: String,
    pub refresh_token: String,
    client: ApiClient,
}

impl TestApp {
    pub async fn create_user(&self) -> TestUser {
        self.create_named_user("Test Member").await
    }

    pub async fn create_named_user(&self, display_name: &str) -> TestUser {
        let email = generate_email();
        self.execute_sql(&format!(
            "INSERT INTO users (email, password_hash) VALUES ('{email}', '{}')",
            *CHEAP_PASSWORD_HASH
        ))
        .await;
        let user = self.parse_session(self.sign_in(&email, PASSWORD).await);
        user.update_settings(json!({ "displayName": display_name }))
            .await;
        user
    }

    /// Slower than `create_user`, and sends the confirmation mail.
    pub async fn sign_up_user(&self) -> TestUser {
        let body =
            json!({ "email": generate_email(), "password": PASSWORD, "acceptedTerms": true });
        self.parse_session(self.post("/auth/signup", body).await)
    }

    pub async fn create_moderator(&self) -> TestUser {
        let user = self.create_named_user("Test Moderator").await;
        self.grant_moderator(&user).await;
        user
    }

    pub async fn grant_moderator(&self, user: &TestUser) {
        self.execute_sql(&format!(
            "UPDATE users SET role = 'moderator' WHERE id = '{}'",
            user.id
        ))
        .await;
    }

    pub async fn sign_in(&self, email: &str, password: &str) -> ApiResponse {
        self.post(
            "/auth/login",
            json!({ "email": email, "password": password }),
        )
        .await
    }

    #[track_caller]
    pub fn parse_session(&self, response: ApiResponse) -> TestUser {
        let session = response.expect_success();
        let read_text = |pointer| {
            session
                .pointer(pointer)
                .unwrap()
                .as_str()
                .unwrap()
                .to_owned()
        };
        TestUser {
            id: read_text("/user/id"),
            email: read_text("/user/email"),
            access_token: read_text("/accessToken"),
            refresh_token: read_text("/refreshToken"),
            client: self.with_token(&read_text("/accessToken")),
        }
    }

    /// Like `TestUser::create_listing`, but the listing is approved.
    pub async fn create_active_listing(&self, owner: &TestUser, fields: Value) -> i64 {
        let listing_id = owner.create_listing(fields).await;
        self.execute_sql(&format!(
            "UPDATE listings SET status = 'active' WHERE id = {listing_id};
             UPDATE listing_details SET approved = true WHERE listing_id = {listing_id}"
        ))
        .await;
        listing_id
    }

    pub async fn create_block(&self, blocker: &TestUser, blocked: &TestUser) {
        self.execute_sql(&format!(
            "INSERT INTO blocks VALUES ('{}', '{}')",
            blocker.id, blocked.id
        ))
        .await;
    }

    pub async fn purge_user(&self, user: &TestUser) {
        let id = &user.id;
        self.execute_sql(&format!(
            "UPDATE users SET deleted_at = now() - interval '31 days' WHERE id = '{id}'"
        ))
        .await;
        self.run_jobs("purge_deleted_users").await;
    }
}

impl TestUser {
    pub async fn follow_user(&self, user: &TestUser) -> ApiResponse {
        self.put(&format!("/follows/{}", user.id), json!({})).await
    }

    pub async fn block_user(&self, user: &TestUser) -> ApiResponse {
        self.put(&format!("/blocks/{}", user.id), json!({})).await
    }

    pub async fn update_settings(&self, fields: Value) -> Value {
        self.patch("/me", fields).await.expect_success()
    }

    /// Returns the geocoder's first suggestion.
    pub async fn geocode_address(&self, address: &str) -> Value {
        let query: String = url::form_urlencoded::byte_serialize(address.as_bytes()).collect();
        self.get(&format!("/geocode?q={query}"))
            .await
            .expect_success()["items"][0]
            .take()
    }

    /// Posts a restaurant in Brooklyn, with `fields` replacing the defaults. The locality and
    /// the pin follow `address`.
    pub async fn post_listing(&self, fields: Value) -> ApiResponse {
        let address = fields["address"]
            .as_str()
            .unwrap_or("1820 Nostrand Ave, Brooklyn, NY 11226");
        let suggestion = self.geocode_address(address).await;
        let defaults = json!({
            "name": "Ti Chodyè Kitchen",
            "category": "restaurant",
            "affiliation": "haitian_owned",
            "address": address,
            "localityId": suggestion["localityId"],
            "lat": suggestion["lat"],
            "lng": suggestion["lng"],
        });
        self.post("/listings", merge_json(defaults, fields)).await
    }

    /// Returns the id of a new pending listing.
    pub async fn create_listing(&self, fields: Value) -> i64 {
        self.post_listing(fields).await.expect_success()["id"]
            .as_i64()
            .unwrap()
    }

    pub async fn get_listing(&self, listing_id: i64) -> ApiResponse {
        self.get(&format!("/listings/{listing_id}")).await
    }

    /// Uploads a small image and returns the response body.
    pub async fn upload_image(&self, purpose: &str) -> Value {
        self.upload_file(purpose, create_png(16, 12))
            .await
            .expect_success()
    }
}

impl Deref for TestUser {
    type Target = ApiClient;

    fn deref(&self) -> &ApiClient {
        &self.client
    }
}

fn generate_email() -> String {
    format!("{}@kotenou.example", Uuid::new_v4().simple())
}

pub fn create_png(width: u32, height: u32) -> Vec<u8> {
    let mut png = Cursor::new(Vec::new());
    DynamicImage::new_rgb8(width, height)
        .write_to(&mut png, ImageFormat::Png)
        .unwrap();
    png.into_inner()
}

pub fn merge_json(mut defaults: Value, overrides: Value) -> Value {
    for (name, value) in overrides.as_object().unwrap() {
        defaults[name] = value.clone();
    }
    defaults
}
