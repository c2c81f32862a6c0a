use std::ops::Deref;

use uuid::Uuid;

use super::TestSocket;
use crate::support::*;

/// A user with an open socket, acting in one conversation. It dereferences to the user.
pub struct TestParticipant {
    pub user: TestUser,
    pub socket: TestSocket,
    pub conversation_id: String,
}

impl TestParticipant {
    pub async fn connect(user: TestUser, conversation_id: &str) -> Self {
        Self {
            socket: TestSocket::connect(&user).await,
            user,
            conversation_id: conversation_id.to_owned(),
        }
    }

    pub fn build_send_frame(&self, fields: Value) -> Value {
        let id = Uuid::new_v4();
        let frame =
            json!({ "type": "message.send", "id": id, "conversationId": self.conversation_id });
        merge_json(frame, fields)
    }

    /// Returns the `ack` or `error`.
    pub async fn try_send_message(&mut self, fields: Value) -> Value {
        self.socket
            .send_request(&self.build_send_frame(fields))
            .await
    }

    /// Returns the `ack`, which has the message's `id`, `sequence` and `revision`.
    pub async fn send_message(&mut self, fields: Value) -> Value {
        let answer = self.try_send_message(fields).await;
        assert_eq!(answer["type"], "ack", "{answer}");
        answer
    }

    pub async fn send_text(&mut self, text: &str) -> Value {
        self.send_message(json!({ "text": text })).await
    }

    /// Sends one image, and returns the message.
    pub async fn send_image(&mut self) -> Value {
        let upload = self.upload_image("chat_image").await;
        self.send_message(json!({ "images": [upload["id"]] })).await;
        self.get_last_message().await
    }

    /// `message` is a message or an `ack`. Returns the `ack` or `error`.
    pub async fn edit_message(&mut self, message: &Value, text: &str) -> Value {
        self.send_edit(message, json!({ "text": text })).await
    }

    pub async fn send_edit(&mut self, message: &Value, fields: Value) -> Value {
        let frame = json!({
            "type": "message.edit",
            "id": message["id"],
            "requestId": Uuid::new_v4(),
            "baseRevision": message["revision"],
        });
        self.socket.send_request(&merge_json(frame, fields)).await
    }

    pub async fn delete_message(&mut self, message: &Value) -> Value {
        let frame =
            json!({ "type": "message.delete", "id": message["id"], "requestId": Uuid::new_v4() });
        self.socket.send_request(&frame).await
    }

    /// Returns the `unread` frame. The events that were published before it have been dispatched.
    pub async fn mark_read(&mut self, sequence: i64) -> Value {
        let frame =
            json!({ "type": "read", "conversationId": self.conversation_id, "sequence": sequence });
        self.socket.send_frame(&frame).await;
        self.socket.wait_for_frame("unread").await
    }

    /// Returns once the event has been dispatched.
    pub async fn send_typing(&mut self) {
        let frame = json!({ "type": "typing", "conversationId": self.conversation_id });
        self.socket.send_frame(&frame).await;
        self.mark_read(0).await;
    }

    /// Returns the message of the next event of `frame_type`.
    pub async fn wait_for_message(&mut self, frame_type: &str) -> Value {
        self.socket.wait_for_frame(frame_type).await["message"].take()
    }

    pub fn format_path(&self, suffix: &str) -> String {
        format!("/conversations/{}{suffix}", self.conversation_id)
    }

    pub async fn get_conversation(&self) -> Value {
        self.get(&self.format_path("")).await.expect_success()
    }

    pub async fn get_history_version(&self) -> i64 {
        self.get_conversation().await["historyVersion"]
            .as_i64()
            .unwrap()
    }

    pub async fn update_conversation(&self, fields: Value) -> ApiResponse {
        self.patch(&self.format_path(""), fields).await
    }

    pub async fn get_messages(&self, query: &str) -> ApiResponse {
        self.get(&self.format_path(&format!("/messages?{query}")))
            .await
    }

    pub async fn get_last_message(&self) -> Value {
        self.get_messages("limit=1").await.expect_success()["items"][0].take()
    }

    pub async fn list_texts(&self) -> Vec<Value> {
        self.get_messages("").await.collect_field("text")
    }

    pub async fn get_participants(&self) -> ApiResponse {
        self.get(&self.format_path("/participants")).await
    }

    pub async fn invite_user(&self, user_id: &str) -> ApiResponse {
        self.post(
            &self.format_path("/participants"),
            json!({ "userIds": [user_id] }),
        )
        .await
    }

    pub async fn remove_user(&self, user_id: &str) -> ApiResponse {
        self.delete(&self.format_path(&format!("/participants/{user_id}")))
            .await
    }

    pub async fn leave_group(&self) {
        self.remove_user(&self.id).await.expect_success();
    }
}

impl Deref for TestParticipant {
    type Target = TestUser;

    fn deref(&self) -> &TestUser {
        &self.user
    }
}
