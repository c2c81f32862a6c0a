use super::*;

async fn get_facets(client: &ApiClient, query_string: &str) -> Value {
    client
        .get(&format!("/listings/facets?{query_string}"))
        .await
        .expect_success()
}

fn list_counts(facet: &Value) -> Value {
    let values = facet.as_array().unwrap().iter();
    values
        .map(|value| json!([value["value"], value["count"]]))
        .collect()
}

#[tokio::test]
async fn chosen_country_leaves_the_other_countries_selectable() {
    let directory = TestDirectory::start().await;

    let facets = get_facets(&directory.member, "country=HT").await;

    assert_eq!(
        list_counts(&facets["countries"]),
        json!([["US", 3], ["HT", 2]])
    );
}

#[tokio::test]
async fn country_narrows_regions() {
    let directory = TestDirectory::start().await;

    let facets = get_facets(&directory.member, "country=US").await;

    assert_eq!(
        list_counts(&facets["regions"]),
        json!([["New York", 2], ["Florida", 1]])
    );
}

#[tokio::test]
async fn region_narrows_cities() {
    let directory = TestDirectory::start().await;

    let facets = get_facets(&directory.member, "country=US&region=Florida").await;

    assert_eq!(list_counts(&facets["cities"]), json!([["Miami", 1]]));
}

#[tokio::test]
async fn city_narrows_categories() {
    let directory = TestDirectory::start().await;

    let facets = get_facets(&directory.member, "city=Brooklyn").await;

    assert_eq!(
        list_counts(&facets["categories"]),
        json!([["restaurant", 1], ["salon", 1]])
    );
}

#[tokio::test]
async fn total_applies_every_filter() {
    let directory = TestDirectory::start().await;

    let facets = get_facets(&directory.member, "city=Brooklyn&category=salon,shop").await;

    assert_eq!(facets["total"], 1);
}

#[tokio::test]
async fn labels_follow_the_request_language() {
    let directory = TestDirectory::start().await;
    let client = directory.member.with_header("accept-language", "ht");

    let facets = get_facets(&client, "category=other").await;

    let labels = ["countries", "regions", "cities"].map(|level| facets[level][0]["label"].clone());
    assert_eq!(labels, ["Ayiti", "Nò", "Okap"]);
}

#[tokio::test]
async fn deleted_listing_leaves_the_facets() {
    let directory = TestDirectory::start().await;
    directory.owner.delete("/listings/3").await.expect_success();

    let facets = get_facets(&directory.member, "country=US").await;

    assert_eq!(list_counts(&facets["cities"]), json!([["Brooklyn", 2]]));
}
