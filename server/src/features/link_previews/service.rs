use std::{sync::LazyLock, time::Duration};

use chrono::Utc;
use tokio::time::timeout;
use url::Url;
use uuid::Uuid;

use super::{
    PageFetcher, StoredLinkPreview, metadata::parse_page_metadata, models::LinkPreviewResponse,
    token::sign_preview_token,
};
use crate::{
    features::uploads::{FileVariant, Upload, UploadPurpose, store_upload},
    infrastructure::{blocking_pool::BlockingPool, state::AppState},
};

const FETCH_TIMEOUT: Duration = Duration::from_secs(4);
const MAX_PAGE_BYTES: usize = 256 * 1024;
const MAX_IMAGE_BYTES: usize = 3 * 1024 * 1024;

/// Separate from the image pool, so that a page that is slow to parse delays no upload.
static PARSER_POOL: LazyLock<BlockingPool> = LazyLock::new(|| BlockingPool::new(1));

/// Returns None for any failure. The cause is not logged, because it would name the link.
pub async fn create_link_preview(
    state: &AppState,
    fetcher: &PageFetcher,
    user_id: Uuid,
    link_text: &str,
) -> Option<LinkPreviewResponse> {
    let url = Url::parse(link_text).ok()?;
    let (title, image_url) = timeout(FETCH_TIMEOUT, fetch_metadata(fetcher, url.clone()))
        .await
        .ok()??;
    let image = match image_url {
        Some(image_url) => copy_image(state, fetcher, user_id, image_url).await,
        None => None,
    };

    let stored_preview = StoredLinkPreview {
        link_text: link_text.to_owned(),
        url: url.into(),
        title,
        image_id: image.as_ref().map(|upload| upload.id),
    };
    let image_path = image.map(|upload| upload.format_url(FileVariant::Thumbnail));
    let token = sign_preview_token(&state.token_keys, user_id, &stored_preview, Utc::now());
    Some(LinkPreviewResponse {
        preview: Some(stored_preview.to_preview(image_path)),
        token: Some(token),
    })
}

/// Returns the page's title and the URL of its image.
async fn fetch_metadata(fetcher: &PageFetcher, url: Url) -> Option<(String, Option<Url>)> {
    let page = fetcher.fetch_body(url, "html", MAX_PAGE_BYTES).await.ok()?;
    let metadata = PARSER_POOL
        .run_task(move || Ok(parse_page_metadata(&page.content)))
        .await
        .ok()??;
    let image_url = metadata
        .image_reference
        .and_then(|reference| page.url.join(&reference).ok());
    Some((metadata.title, image_url))
}

async fn copy_image(
    state: &AppState,
    fetcher: &PageFetcher,
    user_id: Uuid,
    url: Url,
) -> Option<Upload> {
    let request = fetcher.fetch_body(url, "image/", MAX_IMAGE_BYTES);
    let image = timeout(FETCH_TIMEOUT, request).await.ok()?.ok()?;
    if image.is_truncated {
        return None;
    }
    let content = image.content.into();
    store_upload(state, user_id, UploadPurpose::LinkPreview, content)
        .await
        .ok()
}
