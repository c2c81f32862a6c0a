use std::time::Duration;

use actix_web::{post, web::Json};
use tokio::sync::OnceCell;

use super::{
    PageFetcher, create_link_preview,
    fetcher::SystemResolver,
    is_public_address,
    models::{LinkPreviewRequest, LinkPreviewResponse},
};
use crate::{
    features::access::Viewer,
    infrastructure::{
        error::{ApiError, ApiResult},
        rate_limit::RateLimit,
        state::State,
        validation::JsonBody,
    },
};

const PREVIEW_LIMIT: RateLimit = RateLimit::new("link_preview", 40, Duration::from_mins(10));

/// Built on first use, because building it loads the root certificates.
static PAGE_FETCHER: OnceCell<PageFetcher> = OnceCell::const_new();

/// Fetches the title and image of a public http or https page.
#[utoipa::path(request_body = LinkPreviewRequest, responses((status = 200, body = LinkPreviewResponse)))]
#[post("/link-preview")]
pub async fn request_link_preview(
    state: State,
    viewer: Viewer,
    body: JsonBody<LinkPreviewRequest>,
) -> ApiResult<Json<LinkPreviewResponse>> {
    let request = body.validate()?;
    PREVIEW_LIMIT.count_request(&state, viewer.user_id).await?;
    let fetcher = PAGE_FETCHER
        .get_or_try_init(async || PageFetcher::new(SystemResolver, is_public_address))
        .await
        .map_err(ApiError::internal)?;
    let response = create_link_preview(&state, fetcher, viewer.user_id, &request.url).await;
    Ok(Json(response.unwrap_or_default()))
}
