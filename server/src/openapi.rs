use actix_web::App;
use utoipa::{
    OpenApi,
    openapi::{
        self, Content, Ref, ResponseBuilder,
        security::{Http, HttpAuthScheme, SecurityScheme},
    },
};
use utoipa_actix_web::AppExt;

use crate::{
    configure_routes,
    features::chat::{ClientFrame, ServerFrame},
    infrastructure::error::ErrorBody,
};

#[derive(OpenApi)]
#[openapi(
    info(title = "Kote Nou", description = "The API of the Kote Nou app."),
    components(schemas(ClientFrame, ServerFrame, ErrorBody)),
    security(("bearer" = []))
)]
struct BaseDocument;

/// The content of `openapi.json`, collected from the route table.
pub fn build_document() -> openapi::OpenApi {
    let (_, mut document) = App::new()
        .into_utoipa_app()
        .openapi(BaseDocument::openapi())
        .configure(configure_routes)
        .split_for_parts();
    document.info.license = None;

    let error_response = ResponseBuilder::new()
        .description("A refusal or a server error.")
        .content(
            "application/json",
            Content::new(Some(Ref::from_schema_name("ErrorBody"))),
        )
        .build();
    let components = document.components.get_or_insert_default();
    components.add_security_scheme(
        "bearer",
        SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer)),
    );
    components
        .responses
        .insert("Error".to_owned(), error_response.into());

    for path in document.paths.paths.values_mut() {
        let operations = [
            &mut path.get,
            &mut path.put,
            &mut path.post,
            &mut path.patch,
            &mut path.delete,
        ];
        for operation in operations.into_iter().flatten() {
            let responses = &mut operation.responses.responses;
            responses.insert(
                "default".to_owned(),
                Ref::from_response_name("Error").into(),
            );
        }
    }
    document
}
