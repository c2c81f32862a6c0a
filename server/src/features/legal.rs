//! The public legal pages. Their text is in `templates/legal/`.

use actix_web::{
    HttpResponse, get,
    http::header::{CONTENT_SECURITY_POLICY, ContentType},
    web::{Path, Query},
};
use askama::Template;
use serde::Deserialize;
use strum::{Display, EnumIter, IntoEnumIterator};
use utoipa::{IntoParams, ToSchema};
use utoipa_actix_web::service_config::ServiceConfig;

use crate::infrastructure::{
    error::{ApiError, ApiResult},
    language::Language,
    state::State,
};

#[derive(Clone, Copy, PartialEq, Deserialize, ToSchema, Display, EnumIter)]
#[serde(rename_all = "kebab-case")]
#[strum(serialize_all = "kebab-case")]
enum LegalPage {
    Terms,
    Privacy,
    CommunityStandards,
    AccountDeletion,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct LegalPageQuery {
    /// Overrides the Accept-Language header.
    language: Option<Language>,
}

#[derive(Template)]
#[template(path = "legal/layout.html")]
struct LegalTemplate<'a> {
    page: LegalPage,
    language: Language,
    operator_name: &'a str,
    operator_email: &'a lettre::Address,
}

impl LegalTemplate<'_> {
    fn translate_title(&self, page: &LegalPage) -> String {
        self.language.translate(&format!("legal.{page}"))
    }
}

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(get_legal_page);
}

#[utoipa::path(
    security(()),
    params(("page" = inline(LegalPage), Path), LegalPageQuery),
    responses((status = 200, content_type = "text/html"))
)]
#[get("/legal/{page}")]
async fn get_legal_page(
    state: State,
    page: Path<LegalPage>,
    query: Query<LegalPageQuery>,
    header_language: Language,
) -> ApiResult<HttpResponse> {
    let config = &state.config;
    let template = LegalTemplate {
        page: *page,
        language: query.language.unwrap_or(header_language),
        operator_name: &config.operator_name,
        operator_email: config
            .operator_email
            .as_ref()
            .unwrap_or(&config.mail_from.email),
    };
    Ok(HttpResponse::Ok()
        .content_type(ContentType::html())
        .insert_header((
            CONTENT_SECURITY_POLICY,
            "default-src 'none'; style-src 'unsafe-inline'",
        ))
        .body(template.render().map_err(ApiError::internal)?))
}
