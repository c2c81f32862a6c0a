use crate::support::*;

async fn fetch_page(app: &TestApp, path: &str) -> String {
    String::from_utf8(app.get(path).await.bytes.into()).unwrap()
}

#[actix_web::test]
async fn every_page_has_the_same_sections_in_each_language() {
    let app = TestApp::start().await;

    for (page, expected_count) in [
        ("terms", 6),
        ("privacy", 7),
        ("community-standards", 5),
        ("account-deletion", 4),
    ] {
        for language in ["en", "fr", "ht"] {
            let html = fetch_page(&app, &format!("/legal/{page}?language={language}")).await;

            assert!(html.contains(&format!("<html lang=\"{language}\">")));
            assert_eq!(
                html.matches("<h2>").count(),
                expected_count,
                "{page} in {language}"
            );
        }
    }
}

#[actix_web::test]
async fn operator_name_from_configuration_is_escaped() {
    let app = TestApp::start_with_config(|config| config.operator_name = "Lakou <SA>".into()).await;

    let html = fetch_page(&app, "/legal/privacy").await;

    assert!(html.contains("Lakou &#60;SA&#62;"));
}
