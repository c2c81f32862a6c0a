use proptest::{prelude::*, strategy::ValueTree, test_runner::TestRunner};

use super::*;

#[tokio::test]
async fn search_knows_category_and_metro_in_three_languages() {
    let directory = TestDirectory::start().await;

    directory
        .assert_searches_find(
            &["kwafè nouyok", "coiffeur new york", "hair flatbush"],
            &[STUDIO],
        )
        .await;
}

#[tokio::test]
async fn search_finds_a_dish_by_its_creole_name() {
    let directory = TestDirectory::start().await;

    directory.assert_searches_find(&["griyo"], &[KITCHEN]).await;
}

#[tokio::test]
async fn search_finds_a_trade_in_another_language() {
    let directory = TestDirectory::start().await;

    directory
        .assert_searches_find(&["lawyer", "avoka"], &[CABINET])
        .await;
}

#[tokio::test]
async fn search_for_a_metro_finds_its_other_cities() {
    let directory = TestDirectory::start().await;

    directory
        .assert_searches_find(&["Pòtoprens", "port-au-prince"], &[CABINET])
        .await;
}

#[tokio::test]
async fn search_knows_locality_aliases() {
    let directory = TestDirectory::start().await;

    directory
        .assert_searches_find(&["Okap", "cap haitien"], &[HOTEL])
        .await;
}

#[tokio::test]
async fn search_knows_countries_in_three_languages() {
    let directory = TestDirectory::start().await;

    directory
        .assert_searches_find(
            &["etazini", "États-Unis", "united states", "USA"],
            &[MARKET, STUDIO, KITCHEN],
        )
        .await;
}

#[tokio::test]
async fn search_ignores_accents_case_hyphens_and_word_order() {
    let directory = TestDirectory::start().await;

    directory
        .assert_searches_find(
            &["DESIR cabinet", "petionville", "ville pétion"],
            &[CABINET],
        )
        .await;
}

#[tokio::test]
async fn search_matches_prefixes() {
    let directory = TestDirectory::start().await;

    directory
        .assert_searches_find(&["chod kit", "chodye k"], &[KITCHEN])
        .await;
}

#[tokio::test]
async fn search_matches_the_singular_of_a_plural() {
    let directory = TestDirectory::start().await;

    directory
        .assert_searches_find(&["restaurants in brooklyn"], &[KITCHEN])
        .await;
}

#[tokio::test]
async fn search_requires_every_word() {
    let directory = TestDirectory::start().await;

    directory
        .assert_searches_find(&["miami brooklyn"], &[])
        .await;
}

#[tokio::test]
async fn search_treats_symbols_as_text() {
    let directory = TestDirectory::start().await;

    directory
        .assert_searches_find(&["%", "&", "🌴", "\"100%\" & !natirel:*"], &[MARKET])
        .await;
}

#[tokio::test]
async fn search_does_not_treat_underscore_as_a_wildcard() {
    let directory = TestDirectory::start().await;

    directory.assert_searches_find(&["_"], &[]).await;
}

#[tokio::test]
async fn search_corrects_a_typo() {
    let directory = TestDirectory::start().await;

    directory
        .assert_searches_find(&["maimi", "boutik natirell"], &[MARKET])
        .await;
}

#[tokio::test]
async fn search_does_not_correct_a_city_without_listings() {
    let directory = TestDirectory::start().await;

    directory.assert_searches_find(&["paris"], &[]).await;
}

#[tokio::test]
async fn search_reports_the_corrected_text() {
    let directory = TestDirectory::start().await;

    let page = directory
        .search_listings("Shop Maimi")
        .await
        .expect_success();

    assert_eq!(page["correctedQuery"], "shop miami");
}

#[tokio::test]
async fn search_matches_a_prefix_with_many_completions() {
    let directory = TestDirectory::start_empty().await;
    let description: String = (1..=20).map(|number| format!("menu{number} ")).collect();
    directory
        .add_listing(json!({ "name": KITCHEN, "description": description }))
        .await;
    directory
        .add_listing(json!({ "name": STUDIO, "description": "menuz" }))
        .await;

    directory
        .assert_searches_find(&["menu"], &[STUDIO, KITCHEN])
        .await;
}

#[tokio::test]
async fn common_prefix_matches_its_rarest_completion() {
    let directory = TestDirectory::start_empty().await;
    let description: String = (1..=20).map(|number| format!("menu{number} ")).collect();
    let common_id = directory
        .add_listing(json!({ "description": description }))
        .await;
    directory.copy_listing(common_id, 400).await;
    directory
        .add_listing(json!({ "name": STUDIO, "description": "menuz" }))
        .await;

    directory
        .assert_searches_find(&["studio menu"], &[STUDIO])
        .await;
}

#[tokio::test]
async fn card_carries_its_aliases() {
    let directory = TestDirectory::start().await;

    let aliases = directory
        .search_listings("chodye")
        .await
        .collect_field("aliases");

    let words: Vec<&str> = aliases[0].as_str().unwrap().split(' ').collect();
    for expected_word in ["nouyok", "etazini", "restoran", "griyo"] {
        assert!(words.contains(&expected_word), "{words:?}");
    }
}

#[tokio::test]
async fn search_refuses_nul() {
    let directory = TestDirectory::start_empty().await;

    directory
        .search_listings("a\0b")
        .await
        .assert_error(400, "invalid_request");
}

#[tokio::test]
async fn search_refuses_text_over_200_characters() {
    let directory = TestDirectory::start_empty().await;

    directory
        .search_listings(&"è".repeat(201))
        .await
        .assert_invalid_field("q");
}

#[tokio::test]
async fn search_accepts_any_text_without_nul() {
    let directory = TestDirectory::start().await;
    let mut runner = TestRunner::deterministic();
    let strategy = r#"(\PC|[a-z]{4}|[ '"\\&|!():*<>^#=%_]|\u{301}|🍗){0,12}"#;

    for _ in 0..100 {
        let text = strategy.new_tree(&mut runner).unwrap().current();

        assert_eq!(
            directory.search_listings(&text).await.status,
            200,
            "q={text:?}"
        );
    }
}
