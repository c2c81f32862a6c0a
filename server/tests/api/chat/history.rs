use super::support::*;

#[actix_web::test]
async fn latest_page_holds_the_newest_messages_in_sequence_order() {
    let (app, rose, jude) = start_direct_chat().await;
    insert_messages(&app, &rose, 5).await;

    assert_eq!(
        jude.get_messages("limit=2").await.collect_field("text"),
        ["4", "5"]
    );
}

#[actix_web::test]
async fn next_cursor_leads_to_older_messages() {
    let (app, rose, jude) = start_direct_chat().await;
    insert_messages(&app, &rose, 5).await;
    let latest_page = jude.get_messages("limit=2").await.expect_success();

    let query = format!(
        "limit=2&before={}",
        latest_page["nextCursor"].as_str().unwrap()
    );

    assert_eq!(
        jude.get_messages(&query).await.collect_field("text"),
        ["2", "3"]
    );
}

#[actix_web::test]
async fn catch_up_returns_edits_and_deletes_of_older_messages() {
    let (_app, mut rose, jude) = start_direct_chat().await;
    let (first, second) = (rose.send_text("Youn").await, rose.send_text("De").await);
    rose.send_text("Twa").await;

    rose.delete_message(&second).await;
    rose.edit_message(&first, "En").await;

    assert_eq!(
        jude.get_messages("after=3").await.collect_field("text"),
        ["", "En"]
    );
}

#[actix_web::test]
async fn catch_up_over_several_pages_returns_every_message_in_order() {
    let (app, rose, jude) = start_direct_chat().await;
    insert_messages(&app, &rose, 120).await;

    let (mut sequences, mut synced_revision) = (Vec::new(), json!(0));
    for _ in 0..3 {
        let response = jude.get_messages(&format!("after={synced_revision}")).await;
        synced_revision = response.body["throughRevision"].clone();
        sequences.extend(response.collect_field("sequence"));
    }

    assert_eq!(sequences, (1..=120).collect::<Vec<i64>>());
}

#[actix_web::test]
async fn through_revision_covers_messages_that_the_viewer_may_not_read() {
    let (_app, rose, mut jude, _wilner) = start_group_chat().await;
    rose.block_user(&jude).await.expect_success();
    jude.send_text("Bonjou").await;

    let page = rose.get_messages("after=0").await.expect_success();

    assert_eq!(
        (&page["items"], &page["throughRevision"]),
        (&json!([]), &json!(1))
    );
}

#[actix_web::test]
async fn after_and_before_cannot_be_combined() {
    let (_app, rose, _jude) = start_direct_chat().await;

    rose.get_messages("after=1&before=5")
        .await
        .assert_error(400, "invalid_request");
}

#[actix_web::test]
async fn non_participant_cannot_read_a_conversation() {
    let (app, rose, _jude) = start_direct_chat().await;
    let moderator = app.create_moderator().await;

    for suffix in ["", "/messages", "/participants"] {
        moderator
            .get(&rose.format_path(suffix))
            .await
            .assert_error(404, "not_found");
    }
}
