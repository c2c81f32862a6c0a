use super::support::start_limited_instance;
use crate::support::*;

/// Returns a viewer, after storing one more user per name.
async fn create_members(app: &TestApp, names: &[&str]) -> TestUser {
    for name in names {
        app.create_named_user(name).await;
    }
    app.create_user().await
}

async fn search_names(viewer: &TestUser, query: &str) -> Vec<Value> {
    let users = viewer
        .get_all_items(&format!("/users?limit=1&q={query}"))
        .await;
    users
        .iter()
        .map(|user| user["displayName"].clone())
        .collect()
}

#[actix_web::test]
async fn search_ignores_accents_case_hyphens_and_word_order() {
    let app = TestApp::start().await;
    let viewer = create_members(&app, &["Nadège Jean-Louis", "Jean Pierre"]).await;

    for query in ["nadege", " NADÈ ", "louis nad", "jean-l", "nade\u{300}ge j"] {
        assert_eq!(
            search_names(&viewer, query).await,
            ["Nadège Jean-Louis"],
            "{query}"
        );
    }
}

#[actix_web::test]
async fn name_with_two_matching_words_is_listed_once() {
    let app = TestApp::start().await;
    let viewer = create_members(&app, &["Martine Marcelin", "Mario Désir"]).await;

    let names = search_names(&viewer, "mar").await;

    assert_eq!(names, ["Martine Marcelin", "Mario Désir"]);
}

#[actix_web::test]
async fn search_never_lists_the_whole_membership() {
    let app = TestApp::start().await;
    let viewer = create_members(&app, &["Nadège Louis"]).await;

    for query in ["", "n", "%25%25", "__", "🙂🙂", "'"] {
        assert!(search_names(&viewer, query).await.is_empty(), "{query}");
    }
}

#[actix_web::test]
async fn search_follows_a_rename() {
    let app = TestApp::start().await;
    let (user, viewer) = app.create_user_pair().await;

    user.update_settings(json!({ "displayName": "Rose Noël" }))
        .await;

    assert_eq!(search_names(&viewer, "noel").await, ["Rose Noël"]);
    assert!(search_names(&viewer, "test").await.is_empty());
}

#[actix_web::test]
async fn query_over_100_characters_is_refused() {
    let app = TestApp::start().await;
    let viewer = app.create_user().await;

    let response = viewer.get(&format!("/users?q={}", "a".repeat(101))).await;

    response.assert_invalid_field("q");
}

#[actix_web::test]
async fn search_is_rate_limited() {
    let app = TestApp::start().await;
    let (_instance, client) = start_limited_instance(&app, &app.create_user().await).await;
    client.get("/users?q=aa").await.expect_success();

    client
        .get("/users?q=ab")
        .await
        .assert_error(429, "rate_limited");
}
