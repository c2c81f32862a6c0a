use reqwest::Method;
use serde_json::Value;

use super::{ApiClient, ApiResponse};

/// One method of one route of the OpenAPI document.
pub struct Operation {
    pub id: String,
    pub method: Method,
    pub path_template: String,
    pub is_public: bool,
    parameters: Vec<Value>,
}

pub fn list_operations() -> Vec<Operation> {
    let document: Value = serde_json::from_str(include_str!("../../../openapi.json")).unwrap();
    let mut operations = Vec::new();
    for (path_template, path_item) in document["paths"].as_object().unwrap() {
        for (method, operation) in path_item.as_object().unwrap() {
            operations.push(Operation {
                id: operation["operationId"].as_str().unwrap().to_owned(),
                method: method.to_uppercase().parse().unwrap(),
                path_template: path_template.clone(),
                is_public: operation["security"].is_array(),
                parameters: operation["parameters"]
                    .as_array()
                    .cloned()
                    .unwrap_or_default(),
            });
        }
    }
    operations
}

impl Operation {
    /// Sends an empty object, with a well-formed value for each required parameter.
    pub async fn send_sample_request(&self, client: &ApiClient) -> ApiResponse {
        let mut path = format!("{}?", self.path_template);
        for parameter in &self.parameters {
            let name = parameter["name"].as_str().unwrap();
            let value = create_sample_value(&parameter["schema"]);
            if parameter["in"] == "path" {
                path = path.replace(&format!("{{{name}}}"), &value);
            } else if parameter["required"] == true {
                path += &format!("{name}={value}&");
            }
        }
        client
            .send_json(self.method.clone(), &path, serde_json::json!({}))
            .await
    }
}

fn create_sample_value(schema: &Value) -> String {
    match schema["enum"][0].as_str() {
        Some(variant) => variant.to_owned(),
        None if schema["format"] == "uuid" => uuid::Uuid::new_v4().to_string(),
        None => "1".to_owned(),
    }
}
