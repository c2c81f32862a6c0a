use super::*;

/// More than two pages.
const COMMON_COPY_COUNT: usize = 250;

async fn list_ids(directory: &TestDirectory, query_string: &str) -> Vec<i64> {
    let items = directory
        .member
        .get_all_items(&format!("/listings?limit=100&{query_string}"))
        .await;
    items
        .iter()
        .map(|item| item["id"].as_i64().unwrap())
        .collect()
}

#[tokio::test]
async fn browse_lists_the_best_rated_first() {
    let directory = TestDirectory::start().await;
    directory
        .member
        .put(
            "/listings/1/review",
            json!({ "stars": 5, "text": "Very good griot." }),
        )
        .await
        .expect_success();

    assert_eq!(
        directory.list_names("city=Brooklyn").await,
        [KITCHEN, STUDIO]
    );
}

#[tokio::test]
async fn search_pages_from_full_to_partial_to_no_name_match() {
    let directory = TestDirectory::start_empty().await;
    let names = ["Chez Marie", "Marie Market", "Lakay"];
    for name in names {
        directory
            .add_listing(json!({ "name": name, "description": "Chez Marie" }))
            .await;
    }

    assert_eq!(directory.list_names("q=chez+marie&limit=1").await, names);
}

#[tokio::test]
async fn long_search_ranks_name_matches_first() {
    let directory = TestDirectory::start_empty().await;
    let expected_names = ["Lakou Mapou Zanmi", "Kay Mapou", "Chez Rose"];
    for name in expected_names {
        let fields = json!({ "name": name, "description": "lakou mapou zanmi" });
        directory.add_listing(fields).await;
    }

    let names = directory.list_names("q=lakou+mapou+zanmi&limit=1").await;

    assert_eq!(names, expected_names);
}

#[tokio::test]
async fn search_for_a_common_word_returns_each_match_once() {
    let directory = TestDirectory::start().await;
    directory.copy_listing(1, COMMON_COPY_COUNT).await;
    directory.copy_listing(5, COMMON_COPY_COUNT).await;

    let ids = list_ids(&directory, "q=griot").await;

    let copy_ids = (6..6 + COMMON_COPY_COUNT as i64).rev();
    assert_eq!(ids, copy_ids.chain([1]).collect::<Vec<_>>());
}

#[tokio::test]
async fn distance_sort_starts_at_the_home_city_without_a_cutoff() {
    let directory = TestDirectory::start().await;
    directory.set_home_city("Jacmel").await;

    let names = directory.list_names("sort=distance&limit=2").await;

    assert_eq!(names, [CABINET, HOTEL, MARKET, KITCHEN, STUDIO]);
}

#[tokio::test]
async fn distance_sort_pages_through_filtered_listings_at_one_position() {
    let directory = TestDirectory::start().await;
    directory.set_home_city("Paris").await;
    directory.copy_listing(1, COMMON_COPY_COUNT).await;

    let ids = list_ids(&directory, "sort=distance&category=restaurant").await;

    let copy_ids = 6..6 + COMMON_COPY_COUNT as i64;
    assert_eq!(ids, [1].into_iter().chain(copy_ids).collect::<Vec<_>>());
}

#[tokio::test]
async fn distance_sort_finds_common_words_that_are_rare_together() {
    let directory = TestDirectory::start_empty().await;
    directory.set_home_city("Paris").await;
    for name in ["Lakou Mapou", "Kafe Zanmi"] {
        let listing_id = directory.add_listing(json!({ "name": name })).await;
        directory.copy_listing(listing_id, COMMON_COPY_COUNT).await;
    }
    directory
        .add_listing(json!({ "name": "Mapou Zanmi" }))
        .await;

    let names = directory.list_names("sort=distance&q=mapou+zanmi").await;

    assert_eq!(names, ["Mapou Zanmi"]);
}

#[tokio::test]
async fn distance_sort_requires_a_home_city() {
    let directory = TestDirectory::start_empty().await;

    let response = directory.member.get("/listings?sort=distance").await;

    response.assert_error(400, "invalid_request");
}
