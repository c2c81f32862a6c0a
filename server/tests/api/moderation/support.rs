use crate::{
    chat::support::TestSocket,
    community::support::{format_id, read_id},
    support::*,
};

pub const AUTHOR_NAME: &str = "Wilner Pierre";

/// Declares the module `$name` with one test per report target type, each calling `$check`.
#[macro_export]
macro_rules! test_each_target_type {
    ($name:ident, $check:ident) => {
        $crate::test_each_target_type!($name, $check, user listing review message thread comment);
    };
    ($name:ident, $check:ident, $($target_type:ident)+) => {
        mod $name {
            $(
                #[actix_web::test]
                async fn $target_type() {
                    super::$check(stringify!($target_type)).await;
                }
            )+
        }
    };
}

/// One target of `author` that all three `reporters` can see.
pub struct ReportFixture {
    pub app: TestApp,
    pub author: TestUser,
    pub reporters: [TestUser; 3],
    pub moderator: TestUser,
    pub target_type: &'static str,
    pub target_id: String,
    list_path: String,
}

impl ReportFixture {
    pub async fn create(target_type: &'static str) -> Self {
        let app = TestApp::start().await;
        let mut fixture = Self {
            author: app.create_named_user(AUTHOR_NAME).await,
            reporters: tokio::join!(app.create_user(), app.create_user(), app.create_user()).into(),
            moderator: app.create_moderator().await,
            app,
            target_type,
            target_id: String::new(),
            list_path: String::new(),
        };
        (fixture.list_path, fixture.target_id) = fixture.create_target().await;
        fixture
    }

    /// Returns the path of a list that shows the target, and the target's id.
    async fn create_target(&self) -> (String, String) {
        let Self {
            app,
            author,
            moderator,
            ..
        } = self;
        match self.target_type {
            "user" => ("/users?q=wilner".into(), author.id.clone()),
            "listing" => {
                let listing_id = app.create_active_listing(author, json!({})).await;
                ("/listings".into(), listing_id.to_string())
            }
            "review" => {
                let listing_id = app.create_active_listing(moderator, json!({})).await;
                let body = json!({ "stars": 1, "text": "Pa janm ale la." });
                let response = author
                    .put(&format!("/listings/{listing_id}/review"), body)
                    .await;
                (format!("/listings/{listing_id}/reviews"), read_id(response))
            }
            "message" => {
                let user_ids = self.reporters.each_ref().map(|user| &user.id);
                let body =
                    json!({ "name": "Vwazen", "topic": "neighborhood", "userIds": user_ids });
                let group_id = read_id(author.post("/conversations/group", body).await);
                let message_id = send_message(author, &group_id, "Bonjou").await;
                (format!("/conversations/{group_id}/messages"), message_id)
            }
            "thread" => ("/threads".into(), author.create_thread().await),
            "comment" => {
                let thread_id = moderator.create_thread().await;
                let comment_id = author.create_comment(&thread_id).await;
                (format!("/threads/{thread_id}/comments"), comment_id)
            }
            target_type => panic!("unknown target_type {target_type}"),
        }
    }

    /// Whether the first reporter sees the target's content in its list.
    pub async fn is_target_listed(&self) -> bool {
        let page = self.reporters[0]
            .get(&self.list_path)
            .await
            .expect_success();
        let mut items = page["items"].as_array().unwrap().iter();
        items.any(|item| format_id(&item["id"]) == self.target_id && item["state"] != "hidden")
    }

    pub async fn submit_report(&self, reporter: &TestUser) -> ApiResponse {
        reporter
            .report_target(self.target_type, &self.target_id)
            .await
    }

    /// Reports the target as `report_count` users, and returns the id of the queue's first group.
    pub async fn submit_reports(&self, report_count: usize) -> String {
        for reporter in &self.reporters[..report_count] {
            self.submit_report(reporter).await.expect_success();
        }
        format_id(&self.get_first_group().await["id"])
    }

    pub async fn get_first_group(&self) -> Value {
        self.moderator
            .get("/moderation/reports")
            .await
            .expect_success()["items"][0]
            .clone()
    }

    /// Returns the mail's text.
    pub async fn wait_for_author_mail(&self, subject: &str) -> String {
        self.app
            .smtp_server
            .wait_for_mail(&self.author.email, subject)
            .await
            .text
    }

    pub async fn decide_group(&self, group_id: &str, decision: &str) {
        self.moderator
            .post_decision("reports", group_id, decision)
            .await
            .expect_success();
    }
}

impl TestUser {
    pub async fn report_target(&self, target_type: &str, target_id: &str) -> ApiResponse {
        let body = json!({ "targetType": target_type, "targetId": target_id, "reason": "spam" });
        self.post("/reports", body).await
    }

    pub async fn post_decision(&self, queue_name: &str, id: &str, decision: &str) -> ApiResponse {
        self.post(
            &format!("/moderation/{queue_name}/{id}/{decision}"),
            json!({}),
        )
        .await
    }

    /// The kinds of the logged actions, newest first.
    pub async fn list_action_kinds(&self) -> Vec<Value> {
        self.get("/moderation/actions").await.collect_field("kind")
    }
}

/// Returns the id of the acknowledged message.
pub async fn send_message(sender: &TestUser, conversation_id: &str, text: &str) -> String {
    let id = uuid::Uuid::new_v4().to_string();
    let frame = json!({ "type": "message.send", "id": id, "conversationId": conversation_id, "text": text });
    let answer = TestSocket::connect(sender).await.send_request(&frame).await;
    assert_eq!(answer["type"], "ack", "{answer}");
    id
}
