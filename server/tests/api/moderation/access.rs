use reqwest::Method;

use crate::support::*;

fn list_moderator_routes() -> Vec<(Method, String)> {
    let document = serde_json::to_value(kotenou_server::openapi::build_document()).unwrap();
    let uuid = uuid::Uuid::nil().to_string();
    let mut routes = Vec::new();
    for (template, operations) in document["paths"].as_object().unwrap() {
        let id = if template.contains("/listings/") {
            "1"
        } else {
            &uuid
        };
        let path = template
            .replace("{id}", id)
            .replace("{imageId}", &uuid)
            .replace("{variant}", "full");
        for method in operations.as_object().unwrap().keys() {
            routes.push((method.to_uppercase().parse().unwrap(), path.clone()));
        }
    }
    routes.retain(|(_, path)| path.starts_with("/moderation/"));
    routes
}

#[actix_web::test]
async fn every_moderator_route_refuses_a_member() {
    let app = TestApp::start().await;
    let member = app.create_user().await;
    let routes = list_moderator_routes();
    assert!(!routes.is_empty());

    for (method, path) in routes {
        let response = member.send_json(method, &path, json!({})).await;

        assert_eq!(response.body["code"], "moderator_required", "{path}");
    }
}
