use super::*;

async fn get_pins(directory: &TestDirectory, query_string: &str) -> ApiResponse {
    directory
        .member
        .get(&format!("/listings/pins?{query_string}"))
        .await
}

async fn list_pin_ids(directory: &TestDirectory, query_string: &str) -> Vec<Value> {
    let mut ids = get_pins(directory, query_string).await.collect_field("id");
    ids.sort_by_key(Value::as_i64);
    ids
}

async fn list_cluster_counts(directory: &TestDirectory, query_string: &str) -> Vec<Value> {
    let pins = get_pins(directory, query_string).await.expect_success();
    let clusters = pins["clusters"].as_array().unwrap();
    let mut counts: Vec<Value> = clusters
        .iter()
        .map(|cluster| cluster["count"].clone())
        .collect();
    counts.sort_by_key(Value::as_i64);
    counts
}

#[tokio::test]
async fn pins_are_limited_to_the_requested_cells() {
    let directory = TestDirectory::start().await;

    assert_eq!(
        list_pin_ids(&directory, "cells=40:-74,18:-73,40:-74").await,
        [1, 2, 4]
    );
}

#[tokio::test]
async fn pins_are_limited_to_the_bounds() {
    let directory = TestDirectory::start().await;

    assert_eq!(
        list_pin_ids(&directory, "bounds=-75,17,-71,21").await,
        [4, 5]
    );
}

#[tokio::test]
async fn pins_apply_filters() {
    let directory = TestDirectory::start().await;

    assert_eq!(
        list_pin_ids(&directory, "category=shop,other&country=US").await,
        [3]
    );
}

#[tokio::test]
async fn pins_apply_the_search_text() {
    let directory = TestDirectory::start().await;

    assert_eq!(list_pin_ids(&directory, "cells=40:-74&q=kwafe").await, [2]);
}

#[tokio::test]
async fn hidden_address_gives_the_locality_center() {
    let directory = TestDirectory::start_empty().await;
    let center = directory.member.geocode_address("Flatbush").await;
    directory
        .add_listing(json!({
            "address": "Flatbush",
            "lat": 40.6412,
            "lng": -73.9634,
            "addressHidden": true,
        }))
        .await;

    let pins = get_pins(&directory, "cells=40:-74").await.expect_success();

    let pin = &pins["items"][0];
    assert_eq!([&pin["lat"], &pin["lng"]], [&center["lat"], &center["lng"]]);
}

#[tokio::test]
async fn wide_bounds_cluster_more_than_500_pins() {
    let directory = TestDirectory::start().await;
    directory.copy_listing(1, 500).await;

    assert_eq!(
        list_cluster_counts(&directory, "bounds=-100,22,-60,50").await,
        [1, 502]
    );
}

#[tokio::test]
async fn narrow_bounds_cluster_more_than_500_pins() {
    let directory = TestDirectory::start().await;
    directory.copy_listing(1, 500).await;

    assert_eq!(
        list_cluster_counts(&directory, "bounds=-73.97,40.64,-73.95,40.66").await,
        [1, 501]
    );
}

#[tokio::test]
async fn clusters_apply_the_search_text() {
    let directory = TestDirectory::start().await;
    directory.copy_listing(1, 500).await;

    assert_eq!(list_cluster_counts(&directory, "q=griot").await, [501]);
}

#[tokio::test]
async fn cells_are_never_clustered() {
    let directory = TestDirectory::start().await;
    directory.copy_listing(1, 500).await;

    assert_eq!(list_pin_ids(&directory, "cells=40:-74").await.len(), 502);
}

#[tokio::test]
async fn pins_refuse_a_malformed_area() {
    let directory = TestDirectory::start_empty().await;

    for parameter in [
        "cells=40.6:-73.9",
        "cells=91:0",
        "bounds=1,2,3",
        "bounds=0,5,1,4",
    ] {
        get_pins(&directory, parameter)
            .await
            .assert_error(400, "invalid_request");
    }
}
