use super::support::*;

async fn list_types(user: &TestUser, query: &str) -> Vec<Value> {
    user.get(&format!("/conversations?{query}"))
        .await
        .collect_field("type")
}

/// Rose and Jude are in their direct conversation, and Rose also has a newer group.
async fn start_with_two_conversations() -> (TestApp, TestParticipant, TestParticipant) {
    let (app, rose, jude) = start_direct_chat().await;
    post_group(&rose, json!({})).await.expect_success();
    (app, rose, jude)
}

#[actix_web::test]
async fn new_message_moves_its_conversation_to_the_top() {
    let (_app, rose, mut jude) = start_with_two_conversations().await;

    jude.send_text("Bonjou").await;

    assert_eq!(list_types(&rose, "").await, ["direct", "group"]);
}

#[actix_web::test]
async fn first_message_of_a_day_moves_its_conversation_to_the_top() {
    let (app, rose, mut jude) = start_with_two_conversations().await;
    app.execute_sql(
        "UPDATE participants SET joined_at = '2020-01-01';
         UPDATE conversations SET last_message_at = '2020-01-02' WHERE name IS NULL",
    )
    .await;

    jude.send_text("Bonjou").await;

    assert_eq!(list_types(&rose, "").await, ["direct", "group"]);
}

#[actix_web::test]
async fn pages_continue_across_days() {
    let (app, rose, _jude) = start_with_two_users().await;
    let times = [
        "2020-01-03 00:00Z",
        "2020-01-02 23:59Z",
        "2020-01-02 00:00Z",
    ];
    for time in times {
        post_group(&rose, json!({ "name": time }))
            .await
            .expect_success();
    }
    app.execute_sql(
        "UPDATE participants SET joined_at = '2020-01-01';
         UPDATE conversations SET last_message_at = name::timestamptz",
    )
    .await;

    let items = rose.get_all_items("/conversations?limit=1").await;

    let names: Vec<&Value> = items.iter().map(|item| &item["name"]).collect();
    assert_eq!(names, times);
}

#[actix_web::test]
async fn pages_hold_every_conversation_once() {
    let (_app, rose, _jude) = start_with_two_users().await;
    for name in ["Youn", "De", "Twa"] {
        post_group(&rose, json!({ "name": name }))
            .await
            .expect_success();
    }

    let items = rose.get_all_items("/conversations?limit=2").await;

    let names: Vec<&Value> = items.iter().map(|item| &item["name"]).collect();
    assert_eq!(names, ["Twa", "De", "Youn"]);
}

#[actix_web::test]
async fn empty_direct_conversation_is_listed_only_for_its_creator() {
    let (_app, rose, jude) = start_direct_chat().await;

    assert_eq!(list_types(&rose, "").await, ["direct"]);
    assert!(list_types(&jude, "").await.is_empty());
}

#[actix_web::test]
async fn filter_selects_unread_conversations_or_groups() {
    let (_app, rose, mut jude) = start_with_two_conversations().await;

    jude.send_text("Bonjou").await;

    assert_eq!(list_types(&rose, "filter=unread").await, ["direct"]);
    assert_eq!(list_types(&rose, "filter=groups").await, ["group"]);
}

#[actix_web::test]
async fn search_matches_names_without_case_accents_or_word_order() {
    let (_app, rose, _jude) = start_with_two_conversations().await;

    assert_eq!(list_types(&rose, "q=MONTREAL+kon").await, ["group"]);
    assert_eq!(list_types(&rose, "q=jùd").await, ["direct"]);
}

#[actix_web::test]
async fn search_does_not_match_the_name_of_a_blocker() {
    let (_app, rose, jude) = start_direct_chat().await;

    jude.block_user(&rose).await.expect_success();

    assert!(list_types(&rose, "q=jude").await.is_empty());
}

#[actix_web::test]
async fn hidden_conversation_stays_hidden_after_a_new_message() {
    let (_app, rose, mut jude) = start_with_two_conversations().await;
    rose.update_conversation(json!({ "hidden": true }))
        .await
        .expect_success();

    jude.send_text("Bonjou").await;

    assert_eq!(list_types(&rose, "").await, ["group"]);
    assert_eq!(list_types(&rose, "filter=hidden").await, ["direct"]);
}

#[actix_web::test]
async fn hidden_conversation_is_silent() {
    let (_app, mut rose, mut jude) = start_direct_chat().await;
    rose.update_conversation(json!({ "hidden": true }))
        .await
        .expect_success();

    jude.send_typing().await;
    jude.send_text("Bonjou").await;

    assert!(rose.socket.collect_frames("typing").await.is_empty());
    assert!(rose.socket.collect_frames("message.new").await.is_empty());
    assert_eq!(
        TestSocket::connect(&rose).await.ready_frame["unread"],
        json!([])
    );
}

#[actix_web::test]
async fn own_message_is_delivered_in_a_hidden_conversation() {
    let (_app, mut rose, _jude) = start_direct_chat().await;
    rose.update_conversation(json!({ "hidden": true }))
        .await
        .expect_success();

    rose.send_text("Bonjou").await;

    assert_eq!(rose.wait_for_message("message.new").await["text"], "Bonjou");
}

#[actix_web::test]
async fn new_chat_restores_a_hidden_conversation() {
    let (_app, rose, jude) = start_direct_chat().await;
    rose.update_conversation(json!({ "hidden": true }))
        .await
        .expect_success();

    post_direct_conversation(&rose, &jude, None)
        .await
        .expect_success();

    assert_eq!(list_types(&rose, "").await, ["direct"]);
}
