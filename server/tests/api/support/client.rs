use std::{net::SocketAddr, sync::LazyLock};

use bytes::Bytes;
use reqwest::{
    Method, RequestBuilder,
    header::HeaderMap,
    multipart::{Form, Part},
};
use serde_json::Value;

// Building a client loads the root certificates, so tests share one. It keeps no idle
// connections, because each belongs to the runtime of the test that opened it.
static HTTP_CLIENT: LazyLock<reqwest::Client> = LazyLock::new(|| {
    reqwest::Client::builder()
        .no_proxy()
        .pool_max_idle_per_host(0)
        .build()
        .unwrap()
});

#[derive(Clone)]
pub struct ApiClient {
    pub address: SocketAddr,
    headers: HeaderMap,
}

#[derive(Debug)]
pub struct ApiResponse {
    pub status: u16,
    pub headers: HeaderMap,
    pub bytes: Bytes,
    /// Null unless the body is JSON.
    pub body: Value,
}

impl ApiClient {
    pub fn new(address: SocketAddr) -> Self {
        Self {
            address,
            headers: HeaderMap::new(),
        }
    }

    pub fn with_header(&self, name: &'static str, value: &str) -> Self {
        let mut client = self.clone();
        client.headers.insert(name, value.parse().unwrap());
        client
    }

    pub fn with_token(&self, access_token: &str) -> Self {
        self.with_header("authorization", &format!("Bearer {access_token}"))
    }

    pub async fn get(&self, path: &str) -> ApiResponse {
        send_request(self.build_request(Method::GET, path)).await
    }

    pub async fn delete(&self, path: &str) -> ApiResponse {
        send_request(self.build_request(Method::DELETE, path)).await
    }

    pub async fn post(&self, path: &str, body: Value) -> ApiResponse {
        self.send_json(Method::POST, path, body).await
    }

    pub async fn put(&self, path: &str, body: Value) -> ApiResponse {
        self.send_json(Method::PUT, path, body).await
    }

    pub async fn patch(&self, path: &str, body: Value) -> ApiResponse {
        self.send_json(Method::PATCH, path, body).await
    }

    pub async fn send_json(&self, method: Method, path: &str, body: Value) -> ApiResponse {
        send_request(self.build_request(method, path).json(&body)).await
    }

    pub async fn upload_file(&self, purpose: &str, content: Vec<u8>) -> ApiResponse {
        let file = Part::bytes(content).file_name("photo.jpg");
        let form = Form::new()
            .text("purpose", purpose.to_owned())
            .part("file", file);
        send_request(self.build_request(Method::POST, "/uploads").multipart(form)).await
    }

    /// Follows `nextCursor` to the end. `path` must have a query string.
    pub async fn get_all_items(&self, path: &str) -> Vec<Value> {
        let mut page = self.get(path).await.expect_success();
        let mut items = page["items"].as_array().unwrap().clone();
        while let Some(cursor) = page["nextCursor"].as_str() {
            page = self
                .get(&format!("{path}&cursor={cursor}"))
                .await
                .expect_success();
            items.extend_from_slice(page["items"].as_array().unwrap());
        }
        items
    }

    fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        HTTP_CLIENT
            .request(method, format!("http://{}{path}", self.address))
            .headers(self.headers.clone())
    }
}

async fn send_request(request: RequestBuilder) -> ApiResponse {
    let response = request.send().await.unwrap();
    let (status, headers) = (response.status().as_u16(), response.headers().clone());
    let bytes = response.bytes().await.unwrap();
    ApiResponse {
        status,
        headers,
        body: serde_json::from_slice(&bytes).unwrap_or_default(),
        bytes,
    }
}

impl ApiResponse {
    /// Returns the body of a 2xx response.
    #[track_caller]
    pub fn expect_success(self) -> Value {
        assert!(
            (200..300).contains(&self.status),
            "status {}: {}",
            self.status,
            self.body
        );
        self.body
    }

    /// Returns `field` of each item of a page.
    #[track_caller]
    pub fn collect_field(self, field: &str) -> Vec<Value> {
        let page = self.expect_success();
        page["items"]
            .as_array()
            .unwrap()
            .iter()
            .map(|item| item[field].clone())
            .collect()
    }

    #[track_caller]
    pub fn assert_error(&self, expected_status: u16, expected_code: &str) {
        let actual = (self.status, self.body["code"].as_str());
        assert_eq!(
            actual,
            (expected_status, Some(expected_code)),
            "{}",
            self.body
        );
    }

    #[track_caller]
    pub fn assert_invalid_field(&self, expected_field: &str) {
        self.assert_error(422, "validation_failed");
        assert_eq!(self.body["fieldErrors"][0]["field"], expected_field);
    }
}

/// The statuses of two concurrent responses, in ascending order.
pub fn sort_statuses((first, second): (ApiResponse, ApiResponse)) -> [u16; 2] {
    [
        first.status.min(second.status),
        first.status.max(second.status),
    ]
}
