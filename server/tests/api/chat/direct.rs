use futures_util::future::join_all;

use super::support::*;

#[actix_web::test]
async fn concurrent_starts_create_one_conversation() {
    let (app, rose, jude) = start_with_two_users().await;
    let pairs = [(&rose, &jude), (&jude, &rose)].repeat(3);

    let responses = join_all(
        pairs
            .iter()
            .map(|(user, peer)| post_direct_conversation(user, peer, None)),
    )
    .await;

    let conversation_ids = app
        .query_value("SELECT array_agg(id) FROM conversations")
        .await;
    for response in responses {
        assert_eq!(json!([get_id(response)]), conversation_ids);
    }
}

#[actix_web::test]
async fn conversation_with_oneself_is_refused() {
    let (_app, rose, _jude) = start_with_two_users().await;

    post_direct_conversation(&rose, &rose, None)
        .await
        .assert_error(422, "self_action_refused");
}

#[actix_web::test]
async fn gate_refuses_a_non_follower_without_a_code() {
    let (_app, rose, jude) = start_with_two_users().await;
    enable_invite_gate(&jude).await;

    post_direct_conversation(&rose, &jude, None)
        .await
        .assert_error(403, "invite_code_required");
}

#[actix_web::test]
async fn gate_accepts_the_code_in_any_case_and_spacing() {
    let (_app, rose, jude) = start_with_two_users().await;
    let code = enable_invite_gate(&jude).await.to_lowercase();
    let typed_code = format!(" {} - {} ", &code[..4], &code[4..]);

    let response = post_direct_conversation(&rose, &jude, Some(&typed_code)).await;

    assert_eq!(response.expect_success()["peerId"], jude.id);
}

#[actix_web::test]
async fn regenerating_the_code_voids_the_old_one() {
    let (_app, rose, jude) = start_with_two_users().await;
    let old_code = enable_invite_gate(&jude).await;

    jude.post("/me/invite-code", json!({}))
        .await
        .expect_success();

    post_direct_conversation(&rose, &jude, Some(&old_code))
        .await
        .assert_error(403, "invalid_invite_code");
}

#[actix_web::test]
async fn gate_leaves_an_existing_conversation_open() {
    let (_app, rose, jude) = start_direct_chat().await;

    enable_invite_gate(&jude).await;

    assert_eq!(
        get_id(post_direct_conversation(&rose, &jude, None).await),
        rose.conversation_id
    );
}

#[actix_web::test]
async fn follow_that_predates_the_gate_needs_no_code() {
    let (_app, rose, jude) = start_with_two_users().await;
    rose.follow_user(&jude).await.expect_success();
    enable_invite_gate(&jude).await;

    assert_eq!(
        post_direct_conversation(&rose, &jude, None).await.status,
        200
    );
}

#[actix_web::test]
async fn follow_after_the_gate_needs_a_code() {
    let (_app, rose, jude) = start_with_two_users().await;
    enable_invite_gate(&jude).await;
    rose.follow_user(&jude).await.expect_success();

    post_direct_conversation(&rose, &jude, None)
        .await
        .assert_error(403, "invite_code_required");
}

#[actix_web::test]
async fn mutual_follow_needs_no_code() {
    let (_app, rose, jude) = start_with_two_users().await;
    enable_invite_gate(&jude).await;
    rose.follow_user(&jude).await.expect_success();
    jude.follow_user(&rose).await.expect_success();

    assert_eq!(
        post_direct_conversation(&rose, &jude, None).await.status,
        200
    );
}

#[actix_web::test]
async fn eleventh_guess_is_refused_even_if_correct() {
    let (_app, rose, jude) = start_with_two_users().await;
    let code = enable_invite_gate(&jude).await;

    for _ in 0..10 {
        post_direct_conversation(&rose, &jude, Some("WRONG")).await;
    }

    post_direct_conversation(&rose, &jude, Some(&code))
        .await
        .assert_error(429, "rate_limited");
}

#[actix_web::test]
async fn participants_of_a_direct_conversation_are_fixed() {
    let (app, rose, _jude) = start_direct_chat().await;

    rose.invite_user(&insert_users(&app, 1).await[0])
        .await
        .assert_error(403, "forbidden");
    rose.remove_user(&rose.id)
        .await
        .assert_error(403, "forbidden");
}
