const OPENAPI_JSON: &str = include_str!("../../../openapi.json");

#[test]
fn openapi_file_is_current() {
    let current_json = kotenou_server::openapi::build_document()
        .to_pretty_json()
        .unwrap();

    assert!(
        OPENAPI_JSON.trim_end() == current_json,
        "openapi.json is stale; run npm run generate:api"
    );
}
