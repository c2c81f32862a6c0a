use super::support::*;

/// Turns the user's chat visibility on, and waits until `peer` is told that they are online.
async fn show_presence(user: &TestUser, peer: &mut TestParticipant) {
    user.update_settings(json!({ "chatVisible": true })).await;
    while peer.socket.wait_for_frame("presence").await["presence"]["isOnline"] != true {}
}

#[actix_web::test]
async fn presence_is_absent_by_default() {
    let (_app, rose, mut jude) = start_direct_chat().await;

    let _second_socket = TestSocket::connect(&rose).await;
    jude.mark_read(0).await;

    assert_eq!(jude.get_conversation().await["presence"], Value::Null);
    assert!(jude.socket.collect_frames("presence").await.is_empty());
}

#[actix_web::test]
async fn visible_user_with_a_socket_is_online() {
    let (_app, rose, mut jude) = start_direct_chat().await;

    show_presence(&rose, &mut jude).await;

    assert_eq!(jude.get_conversation().await["presence"]["isOnline"], true);
}

#[actix_web::test]
async fn closing_the_last_socket_announces_the_last_active_time() {
    let (_app, rose, mut jude) = start_direct_chat().await;
    show_presence(&rose, &mut jude).await;

    drop(rose.socket);

    let presence = &jude.socket.wait_for_frame("presence").await["presence"];
    assert_eq!(presence["isOnline"], false);
    assert!(presence["lastActiveAt"].is_string());
}

#[actix_web::test]
async fn turning_visibility_off_withdraws_the_presence() {
    let (_app, rose, mut jude) = start_direct_chat().await;
    show_presence(&rose, &mut jude).await;

    rose.update_settings(json!({ "chatVisible": false })).await;

    assert_eq!(
        jude.socket.wait_for_frame("presence").await["presence"],
        Value::Null
    );
}

#[actix_web::test]
async fn blocked_user_receives_no_presence() {
    let (_app, rose, mut jude) = start_direct_chat().await;
    rose.block_user(&jude).await.expect_success();

    rose.update_settings(json!({ "chatVisible": true })).await;
    jude.mark_read(0).await;

    assert_eq!(jude.get_conversation().await["presence"], Value::Null);
    assert!(jude.socket.collect_frames("presence").await.is_empty());
}
