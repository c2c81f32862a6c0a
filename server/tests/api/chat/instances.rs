use super::support::*;

/// Moves the participant's socket to a new instance on the same database.
async fn move_to_second_instance(
    app: &TestApp,
    participant: &mut TestParticipant,
) -> ServerInstance {
    let instance = app.start_second_instance().await;
    let socket =
        TestSocket::try_connect(instance.client.address, "", &participant.access_token).await;
    participant.socket = socket.unwrap();
    instance
}

/// Terminates the server's database connections whose last statement matches `query_pattern`.
async fn terminate_connections(app: &TestApp, query_pattern: &str) {
    app.execute_sql(&format!(
"SELECT pg_terminate_backend(pid) FROM pg_stat_activity
         WHERE datname = current_database() AND pid <> pg_backend_pid() AND query LIKE '{query_pattern}'"
)).await;
}

#[actix_web::test]
async fn message_changes_reach_a_socket_on_another_instance() {
    let (app, mut rose, mut jude) = start_direct_chat().await;
    let _instance = move_to_second_instance(&app, &mut jude).await;

    let sent = rose.send_text("Bonjou").await;
    assert_eq!(jude.wait_for_message("message.new").await["text"], "Bonjou");

    rose.edit_message(&sent, "Bonswa").await;
    assert_eq!(
        jude.wait_for_message("message.updated").await["text"],
        "Bonswa"
    );

    rose.delete_message(&sent).await;
    assert_eq!(
        jude.wait_for_message("message.deleted").await["id"],
        sent["id"]
    );
}

#[actix_web::test]
async fn typing_reaches_a_socket_on_another_instance() {
    let (app, mut rose, mut jude) = start_direct_chat().await;
    let _instance = move_to_second_instance(&app, &mut jude).await;

    rose.send_typing().await;

    assert_eq!(
        jude.socket.wait_for_frame("typing").await["user"]["id"],
        rose.id
    );
}

#[actix_web::test]
async fn block_applies_on_another_instance() {
    let (app, mut rose, mut jude, mut wilner) = start_group_chat().await;
    let _instance = move_to_second_instance(&app, &mut jude).await;
    rose.block_user(&jude).await.expect_success();

    rose.send_text("From Rose").await;
    wilner.send_text("From Wilner").await;

    assert_eq!(
        jude.wait_for_message("message.new").await["text"],
        "From Wilner"
    );
}

#[actix_web::test]
async fn sign_out_closes_a_socket_on_another_instance() {
    let (app, _rose, mut jude) = start_direct_chat().await;
    let _instance = move_to_second_instance(&app, &mut jude).await;

    app.post(
        "/auth/logout",
        json!({ "refreshToken": jude.refresh_token }),
    )
    .await
    .expect_success();

    assert_eq!(jude.socket.wait_for_close_code().await, 4401);
}

#[actix_web::test]
async fn messages_sent_through_two_instances_at_once_are_stored_once() {
    let (app, mut rose, jude) = start_direct_chat().await;
    let _instance = move_to_second_instance(&app, &mut rose).await;
    let mut first_socket = TestSocket::connect(&rose).await;

    for expected_sequence in 1..=10 {
        let frame = rose.build_send_frame(json!({ "text": "Bonjou" }));
        let acks = tokio::join!(
            first_socket.send_request(&frame),
            rose.socket.send_request(&frame)
        );
        assert_eq!(
            [&acks.0["sequence"], &acks.1["sequence"]],
            [expected_sequence; 2]
        );
    }

    assert_eq!(jude.list_texts().await.len(), 10);
}

#[actix_web::test]
async fn starting_instance_resynchronizes_the_sockets_of_the_others() {
    let (app, rose, mut jude) = start_direct_chat().await;
    insert_messages(&app, &rose, 3).await;

    let _instance = app.start_second_instance().await;

    assert_eq!(
        jude.socket.wait_for_frame("ready").await["unread"][0]["count"],
        3
    );
}

#[actix_web::test]
async fn reconnected_listener_resynchronizes_the_sockets() {
    let (app, rose, mut jude) = start_direct_chat().await;
    insert_messages(&app, &rose, 3).await;

    terminate_connections(&app, "LISTEN %").await;

    assert_eq!(
        jude.socket.wait_for_frame("ready").await["unread"][0]["count"],
        3
    );
}

#[actix_web::test]
async fn reconnected_listener_closes_the_sockets_of_ended_sessions() {
    let (app, mut rose, _jude) = start_direct_chat().await;
    app.execute_sql("DELETE FROM sessions").await;

    terminate_connections(&app, "LISTEN %").await;

    assert_eq!(rose.socket.wait_for_close_code().await, 4401);
}

#[actix_web::test]
async fn committer_replaces_a_lost_connection() {
    let (app, mut rose, _jude) = start_direct_chat().await;
    rose.send_text("Youn").await;

    terminate_connections(&app, "COMMIT").await;

    assert_eq!(rose.send_text("De").await["sequence"], 2);
}
