use std::time::Duration;

use actix_web::{HttpResponse, http::header::CACHE_CONTROL};
use bytes::Bytes;
use chrono::Utc;
use diesel_async::{AsyncConnection, RunQueryDsl};
use futures_util::future::try_join_all;
use uuid::Uuid;

use super::{
    DeleteUnusedUpload, FileVariant, Upload, UploadPurpose,
    images::reencode_image,
    models::{JPEG_CONTENT_TYPE, PDF_CONTENT_TYPE},
};
use crate::infrastructure::{
    error::ApiResult, job_queue::schedule_job, schema::uploads, state::AppState,
};

const UNATTACHED_UPLOAD_LIFETIME: Duration = Duration::from_hours(24);

/// Stores a file, which expires unless a row references it in time. The caller must hold no
/// database connection.
pub async fn store_upload(
    state: &AppState,
    owner_id: Uuid,
    purpose: UploadPurpose,
    content: Bytes,
) -> ApiResult<Upload> {
    let is_pdf = purpose == UploadPurpose::ProofDocument && content.starts_with(b"%PDF-");
    let (content_type, size, objects) = if is_pdf {
        (PDF_CONTENT_TYPE, None, vec![(FileVariant::Full, content)])
    } else {
        let image = state
            .image_pool
            .run_task(move || reencode_image(&content, purpose))
            .await?;
        let objects = vec![
            (FileVariant::Full, image.full.into()),
            (FileVariant::Thumbnail, image.thumbnail.into()),
        ];
        (
            JPEG_CONTENT_TYPE,
            Some((image.width as i32, image.height as i32)),
            objects,
        )
    };
    let (width, height) = size.unzip();
    let id = Uuid::new_v4();
    let content_type = content_type.to_owned();
    let upload = Upload {
        id,
        owner_id: Some(owner_id),
        purpose,
        content_type,
        width,
        height,
    };

    // The row and its expiry come first, so that a failed write leaves no orphaned object.
    insert_expiring_upload(state, &upload).await?;
    try_join_all(objects.into_iter().map(|(variant, content)| async move {
        state
            .storage
            .write_object(&variant.format_object_key(id), content)
            .await
    }))
    .await?;
    Ok(upload)
}

async fn insert_expiring_upload(state: &AppState, upload: &Upload) -> ApiResult<()> {
    let mut connection = state.database.get_connection().await?;
    connection
        .transaction(async |connection| {
            diesel::insert_into(uploads::table)
                .values(upload)
                .execute(connection)
                .await?;
            let job = DeleteUnusedUpload {
                upload_id: upload.id,
            };
            schedule_job(connection, &job, Utc::now() + UNATTACHED_UPLOAD_LIFETIME).await
        })
        .await
}

/// Serves an image after the caller has authorized the viewer.
pub async fn respond_with_private_image(
    state: &AppState,
    upload_id: Uuid,
    variant: FileVariant,
) -> ApiResult<HttpResponse> {
    respond_with_file(state, upload_id, variant, JPEG_CONTENT_TYPE, "no-store").await
}

pub(super) async fn respond_with_file(
    state: &AppState,
    upload_id: Uuid,
    variant: FileVariant,
    content_type: &str,
    cache_control: &str,
) -> ApiResult<HttpResponse> {
    let content = state
        .storage
        .read_object(&variant.format_object_key(upload_id))
        .await?;
    Ok(HttpResponse::Ok()
        .content_type(content_type)
        .insert_header((CACHE_CONTROL, cache_control))
        .body(content))
}
