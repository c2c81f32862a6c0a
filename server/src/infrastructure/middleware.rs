use std::time::Instant;

use actix_web::{
    Error, HttpResponse,
    body::BoxBody,
    dev::{ServiceRequest, ServiceResponse},
    http::header,
    middleware::Next,
};

use super::{error::ApiError, language::Language};

/// Renders any error as an `ErrorBody` in the request's language, and logs the request.
///
/// The log names the route pattern only: paths and query strings hold ids, search text and
/// location cells.
pub async fn finalize_response(
    request: ServiceRequest,
    next: Next<BoxBody>,
) -> Result<ServiceResponse, Error> {
    let start_time = Instant::now();
    let response = next.call(request).await?;
    let request = response.request();
    let method = request.method().as_str();
    let elapsed_ms = start_time.elapsed().as_millis();

    let Some(error) = response.response().error().map(ApiError::from) else {
        let status = response.status().as_u16();
        tracing::debug!(method, route = request.match_pattern(), status, elapsed_ms);
        return Ok(response);
    };
    let route = request.match_pattern();
    let status = error.code.get_status();
    if error.is_server_error() {
        tracing::error!(
            method,
            route,
            status = status.as_u16(),
            elapsed_ms,
            cause = error.detail
        );
    } else {
        tracing::info!(method, route, status = status.as_u16(), elapsed_ms, code = ?error.code);
    }

    let mut builder = HttpResponse::build(status);
    if let Some(retry_after) = error.retry_after {
        builder.insert_header((header::RETRY_AFTER, retry_after.as_secs().max(1)));
    }
    let error_response = builder.json(error.to_body(Language::from_headers(request)));
    Ok(response.into_response(error_response))
}
