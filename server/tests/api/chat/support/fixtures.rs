use kotenou_server::infrastructure::event_bus::{AccountEvent, Event};
use uuid::Uuid;

use super::TestParticipant;
use crate::support::*;

pub async fn start_with_two_users() -> (TestApp, TestUser, TestUser) {
    let app = TestApp::start().await;
    let (rose, jude) = (
        app.create_named_user("Rose").await,
        app.create_named_user("Jude").await,
    );
    (app, rose, jude)
}

/// Returns the app, Rose and Jude.
pub async fn start_direct_chat() -> (TestApp, TestParticipant, TestParticipant) {
    let (app, rose, jude) = start_with_two_users().await;
    let id = get_id(post_direct_conversation(&rose, &jude, None).await);
    let rose = TestParticipant::connect(rose, &id).await;
    (app, rose, TestParticipant::connect(jude, &id).await)
}

/// Returns the app, the admin Rose, and the members Jude and Wilner.
pub async fn start_group_chat() -> (TestApp, TestParticipant, TestParticipant, TestParticipant) {
    let (app, rose, jude) = start_with_two_users().await;
    let wilner = app.create_named_user("Wilner").await;
    let id = get_id(post_group(&rose, json!({ "userIds": [jude.id, wilner.id] })).await);
    let rose = TestParticipant::connect(rose, &id).await;
    let jude = TestParticipant::connect(jude, &id).await;
    (app, rose, jude, TestParticipant::connect(wilner, &id).await)
}

pub async fn post_direct_conversation(
    user: &TestUser,
    peer: &TestUser,
    code: Option<&str>,
) -> ApiResponse {
    user.post(
        "/conversations/direct",
        json!({ "userId": peer.id, "inviteCode": code }),
    )
    .await
}

pub async fn post_group(creator: &TestUser, fields: Value) -> ApiResponse {
    let defaults = json!({ "name": "Konpa Montréal", "topic": "interest", "userIds": [] });
    creator
        .post("/conversations/group", merge_json(defaults, fields))
        .await
}

#[track_caller]
pub fn get_id(response: ApiResponse) -> String {
    response.expect_success()["id"].as_str().unwrap().to_owned()
}

/// Returns the user's invite code.
pub async fn enable_invite_gate(user: &TestUser) -> String {
    let settings = user.update_settings(json!({ "inviteGateOn": true })).await;
    settings["inviteCode"].as_str().unwrap().to_owned()
}

/// Inserts users who never sign in, and returns their ids.
pub async fn insert_users(app: &TestApp, count: usize) -> Vec<String> {
    let ids: Vec<String> = (0..count).map(|_| Uuid::new_v4().to_string()).collect();
    app.execute_sql(&format!(
        "INSERT INTO users (id, email) SELECT id, id FROM unnest('{{{}}}'::uuid[]) AS id",
        ids.join(",")
    ))
    .await;
    ids
}

/// Fills the sender's empty conversation with messages whose text is their sequence.
pub async fn insert_messages(app: &TestApp, sender: &TestParticipant, count: usize) {
    let (sender_id, id) = (&sender.id, &sender.conversation_id);
    app.execute_sql(&format!(
        "INSERT INTO messages
             (id, conversation_id, sequence, revision, sender_id, state, text, details, created_at)
         SELECT gen_random_uuid(), '{id}', number, number, '{sender_id}', 'sent', number, '{{}}', now()
         FROM generate_series(1, {count}) AS number;
         UPDATE conversations SET last_sequence = {count}, revision = {count} WHERE id = '{id}'"
    ))
    .await;
}

/// Changes the row only, as if the event had not arrived yet.
pub async fn set_suspended(app: &TestApp, user: &TestUser) {
    app.execute_sql(&format!(
        "UPDATE users SET suspended_at = now() WHERE id = '{}'",
        user.id
    ))
    .await;
}

pub async fn suspend_user(app: &TestApp, user: &TestUser) {
    set_suspended(app, user).await;
    let user_id = user.id.parse().unwrap();
    publish_event(app, AccountEvent::StatusChanged { user_id }.into()).await;
}

/// Publishes an event as another instance would.
pub async fn publish_event(app: &TestApp, event: Event) {
    app.execute_sql(&format!("NOTIFY kotenou_events, 'test\n{}'", json!(event)))
        .await;
}
