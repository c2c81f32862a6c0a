use super::*;

#[tokio::test]
async fn browse_pages_through_every_listing() {
    let directory = TestDirectory::start().await;

    let names = directory.list_names("limit=2").await;

    assert_eq!(names, [HOTEL, CABINET, MARKET, STUDIO, KITCHEN]);
}

#[tokio::test]
async fn browse_filters_by_several_categories() {
    let directory = TestDirectory::start().await;

    let names = directory.list_names("category=shop,salon").await;

    assert_eq!(names, [MARKET, STUDIO]);
}

#[tokio::test]
async fn browse_filters_by_country_and_category() {
    let directory = TestDirectory::start().await;

    let names = directory.list_names("country=ht&category=other").await;

    assert_eq!(names, [HOTEL]);
}

#[tokio::test]
async fn browse_filters_by_region() {
    let directory = TestDirectory::start().await;

    let names = directory.list_names("region=Florida").await;

    assert_eq!(names, [MARKET]);
}

#[tokio::test]
async fn browse_ignores_empty_filters() {
    let directory = TestDirectory::start().await;

    let names = directory
        .list_names("q=&category=&country=&region=&city=Brooklyn")
        .await;

    assert_eq!(names, [STUDIO, KITCHEN]);
}

#[tokio::test]
async fn search_applies_filters() {
    let directory = TestDirectory::start().await;

    let names = directory
        .list_names("q=usa&category=shop,salon&country=us&region=New+York&city=Brooklyn")
        .await;

    assert_eq!(names, [STUDIO]);
}

#[tokio::test]
async fn ids_return_cards_in_id_order() {
    let directory = TestDirectory::start().await;

    let names = directory.list_names("ids=4,1,99").await;

    assert_eq!(names, [KITCHEN, CABINET]);
}

#[tokio::test]
async fn ids_apply_the_search_text() {
    let directory = TestDirectory::start().await;

    let names = directory.list_names("ids=4,1&q=griot").await;

    assert_eq!(names, [KITCHEN]);
}

#[tokio::test]
async fn empty_ids_return_no_cards() {
    let directory = TestDirectory::start().await;

    let names = directory.list_names("ids=").await;

    assert_eq!(names, NO_NAMES);
}

#[tokio::test]
async fn browse_refuses_malformed_parameters() {
    let directory = TestDirectory::start_empty().await;

    for parameter in ["category=bakery", "ids=1,x", "cursor=x", "sort=name"] {
        let response = directory
            .member
            .get(&format!("/listings?{parameter}"))
            .await;

        response.assert_error(400, "invalid_request");
    }
}

#[tokio::test]
async fn browse_refuses_more_than_100_ids() {
    let directory = TestDirectory::start_empty().await;
    let path = format!("/listings?ids={}", ["1"; 101].join(","));

    directory
        .member
        .get(&path)
        .await
        .assert_invalid_field("ids");
}
