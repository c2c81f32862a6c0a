//! Checks that apply to every route in `openapi.json`.

use reqwest::Method;

use crate::support::*;

const OPENAPI_JSON: &str = include_str!("../../../openapi.json");
const PUBLIC_PATH_PREFIXES: [&str; 4] = ["/auth/", "/health", "/legal/", "/files/"];

/// Every non-public operation, with valid values for its path and required query parameters.
fn list_private_operations() -> Vec<(Method, String)> {
    let document: Value = serde_json::from_str(OPENAPI_JSON).unwrap();
    let mut operations = Vec::new();
    for (template, path_item) in document["paths"].as_object().unwrap() {
        if PUBLIC_PATH_PREFIXES
            .iter()
            .any(|prefix| template.starts_with(prefix))
        {
            continue;
        }
        for (method, operation) in path_item.as_object().unwrap() {
            let mut path = format!("{template}?");
            for parameter in operation["parameters"].as_array().into_iter().flatten() {
                let name = parameter["name"].as_str().unwrap();
                let value = create_sample_value(&document, &parameter["schema"]);
                if parameter["in"] == "path" {
                    path = path.replace(&format!("{{{name}}}"), &value);
                } else if parameter["required"] == true {
                    path += &format!("{name}={value}&");
                }
            }
            operations.push((method.to_uppercase().parse().unwrap(), path));
        }
    }
    assert!(operations.len() > 20);
    operations
}

fn create_sample_value(document: &Value, schema: &Value) -> String {
    if let Some(reference) = schema["$ref"].as_str() {
        return create_sample_value(document, document.pointer(&reference[1..]).unwrap());
    }
    match schema["enum"][0].as_str() {
        Some(variant) => variant.to_owned(),
        None if schema["format"] == "uuid" => uuid::Uuid::new_v4().to_string(),
        None => "1".to_owned(),
    }
}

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

#[actix_web::test]
async fn every_private_route_refuses_a_request_without_a_token() {
    let app = TestApp::start().await;

    for (method, path) in list_private_operations() {
        let response = app.send_json(method.clone(), &path, json!({})).await;

        assert_eq!(response.status, 401, "{method} {path}");
    }
}

#[actix_web::test]
async fn suspended_user_can_only_read_or_delete_the_account() {
    let app = TestApp::start().await;
    let user = app.create_moderator().await;
    app.execute_sql("UPDATE users SET suspended_at = now()")
        .await;
    let client = user.with_header(
        "sec-websocket-protocol",
        &format!("bearer, {}", user.access_token),
    );

    for (method, path) in list_private_operations() {
        if path == "/me?" && [Method::GET, Method::DELETE].contains(&method) {
            continue;
        }
        let response = client.send_json(method.clone(), &path, json!({})).await;

        assert_eq!(
            response.body["code"], "account_suspended",
            "{method} {path}"
        );
    }
}
