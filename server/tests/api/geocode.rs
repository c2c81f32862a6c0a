use kotenou_server::{
    features::gazetteer::{GeocodeMode, GeocodeSuggestion, calculate_distance_km, get_gazetteer},
    infrastructure::{language::Language, text::fold_text},
};
use proptest::{prelude::*, test_runner::RngSeed};
use unicode_normalization::UnicodeNormalization;

use crate::support::*;

const GEOCODE_QUERIES: &str = include_str!("../data/geocode_queries.tsv");
const TYPED_ADDRESSES: &str = include_str!("../data/typed_addresses.tsv");
const METRO_PAIRS: &str = include_str!("../data/metro_pairs.tsv");
const SUPPLEMENT_NAMES: &str = include_str!("../../data/supplement/names.tsv");

fn parse_rows(tsv: &str) -> Vec<Vec<&str>> {
    tsv.lines()
        .skip(1)
        .map(|line| line.split('\t').collect())
        .collect()
}

fn suggest_localities(query: &str) -> Vec<GeocodeSuggestion> {
    get_gazetteer().suggest_localities(query, GeocodeMode::Address, Language::En)
}

fn suggest_first(query: &str) -> GeocodeSuggestion {
    suggest_localities(query).remove(0)
}

fn calculate_error_km(suggestion: &GeocodeSuggestion, lat: &str, lng: &str) -> f64 {
    calculate_distance_km(
        suggestion.lat,
        suggestion.lng,
        lat.parse().unwrap(),
        lng.parse().unwrap(),
    )
}

/// Returns each query whose first suggestion is wrong, with that suggestion's label.
fn list_geocoding_failures(tsv: &str) -> Vec<(&str, Option<String>)> {
    let mut failures = Vec::new();
    for row in parse_rows(tsv) {
        let [query, country, lat, lng, tolerance_km] = row.try_into().unwrap();
        let first = suggest_localities(query).into_iter().next();
        let is_correct = first.as_ref().is_some_and(|suggestion| {
            suggestion.country == country
                && calculate_error_km(suggestion, lat, lng) <= tolerance_km.parse().unwrap()
        });
        if !is_correct {
            failures.push((query, first.map(|suggestion| suggestion.label)));
        }
    }
    failures
}

fn has_expected_metro(row: &[&str]) -> bool {
    let [locality, region, country, lat, lng, metro, expected] = row.try_into().unwrap();
    let suggestions = suggest_localities(&format!("{locality}, {region}, {country}"));
    let suggestion = suggestions
        .iter()
        .find(|suggestion| calculate_error_km(suggestion, lat, lng) < 5.0);
    suggestion.is_some_and(|suggestion| {
        let is_in_metro = suggestion.metro.as_deref().map(fold_text) == Some(fold_text(metro));
        is_in_metro == (expected == "true")
    })
}

fn resolve_neighborhood(query: &str, lat: f64, lng: f64) -> Option<String> {
    get_gazetteer()
        .resolve_location(suggest_first(query).locality_id, lat, lng)
        .unwrap()
        .neighborhood
}

#[test]
fn sample_queries_resolve_within_tolerance() {
    assert_eq!(list_geocoding_failures(GEOCODE_QUERIES), []);
}

#[test]
fn typed_addresses_resolve_within_tolerance() {
    assert_eq!(list_geocoding_failures(TYPED_ADDRESSES), []);
}

#[test]
fn metros_agree_with_98_percent_of_the_labelled_pairs() {
    let rows = parse_rows(METRO_PAIRS);

    let failures: Vec<_> = rows.iter().filter(|row| !has_expected_metro(row)).collect();

    assert!(failures.len() * 50 <= rows.len(), "{failures:?}");
}

#[test]
fn every_creole_name_of_the_supplement_finds_its_locality() {
    let rows = parse_rows(SUPPLEMENT_NAMES);
    let creole_names = rows
        .iter()
        .filter_map(|row| row.get(5).copied())
        .filter(|name| !name.is_empty());

    let missing_names: Vec<&str> = creole_names
        .filter(|name| {
            let suggestions =
                get_gazetteer().suggest_localities(name, GeocodeMode::Address, Language::Ht);
            !suggestions
                .iter()
                .any(|suggestion| suggestion.title == *name)
        })
        .collect();

    assert!(missing_names.is_empty(), "{missing_names:?}");
}

#[test]
fn numbered_delmas_street_resolves_to_delmas() {
    assert_eq!(suggest_first("Delmas 33, #12").city, "Delmas");
}

#[test]
fn diaspora_town_outranks_its_larger_namesake() {
    assert_eq!(suggest_first("Spring Valley").region, "New York");
}

#[test]
fn unknown_village_suggests_a_town_of_its_region() {
    assert_eq!(
        suggest_first("Bwa Kayiman, Artibonite").region,
        "Artibonite"
    );
}

#[test]
fn country_name_suggests_its_largest_city() {
    assert_eq!(suggest_first("Ayiti").city, "Port-au-Prince");
}

#[test]
fn street_type_is_not_completed_as_a_locality() {
    assert_eq!(suggest_localities("1820 Nostrand Ave"), []);
}

#[test]
fn pin_refines_a_city_to_its_neighborhood() {
    assert_eq!(
        resolve_neighborhood("Brooklyn", 40.647, -73.957).unwrap(),
        "Flatbush"
    );
}

#[test]
fn pin_refines_new_york_to_a_neighborhood_of_a_borough() {
    assert_eq!(
        resolve_neighborhood("New York", 40.647, -73.957).unwrap(),
        "Flatbush"
    );
}

#[test]
fn unmoved_pin_adds_no_neighborhood() {
    let brooklyn = suggest_first("Brooklyn");

    assert_eq!(
        resolve_neighborhood("Brooklyn", brooklyn.lat, brooklyn.lng),
        None
    );
}

#[test]
fn unknown_locality_id_resolves_to_none() {
    assert_eq!(get_gazetteer().resolve_location(-1, 0.0, 0.0), None);
}

proptest! {
    #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(1804), ..Default::default() })]

    #[test]
    fn any_text_gives_at_most_8_suggestions(query in r"(\PC|[a-z ,]{3}|\x00|\u{301}|🍗){0,40}") {
        prop_assert!(suggest_localities(&query).len() <= 8);
    }

    #[test]
    fn case_accents_and_noise_do_not_change_the_suggestions(
        row in prop::sample::select(parse_rows(GEOCODE_QUERIES)),
        separator in r"[ \t.\x00🍗-]{1,3}",
    ) {
        let typed_query: String = row[0].to_uppercase().replace(' ', &separator).nfd().collect();

        prop_assert_eq!(suggest_localities(&typed_query), suggest_localities(row[0]));
    }
}

#[tokio::test]
async fn geocode_labels_follow_the_request_language() {
    let app = TestApp::start().await;
    let client = app.create_user().await.with_header("accept-language", "ht");

    let labels = client
        .get("/geocode?q=little+haiti")
        .await
        .collect_field("label");

    assert_eq!(labels[0], "Ti Ayiti, Miyami, Florid, Etazini");
}

#[tokio::test]
async fn geocode_in_city_mode_replaces_a_neighborhood_with_its_city() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    let titles = user
        .get("/geocode?q=flatbush&mode=city")
        .await
        .collect_field("title");

    assert_eq!(titles[0], "Brooklyn");
}

#[tokio::test]
async fn geocode_refuses_a_query_over_300_characters() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    user.get(&format!("/geocode?q={}", "a".repeat(301)))
        .await
        .assert_invalid_field("q");
}
