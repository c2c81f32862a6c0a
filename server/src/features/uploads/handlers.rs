use std::time::Duration;

use actix_multipart::{Field, Multipart};
use actix_web::{
    HttpResponse, get, post,
    web::{Json, Path},
};
use bytes::Bytes;
use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use futures_util::TryStreamExt;
use serde::{
    Deserialize,
    de::value::{Error as ValueError, StrDeserializer},
};
use uuid::Uuid;

use super::{
    FileVariant, Upload, UploadPurpose,
    buffer::{MEMORY_BUDGET, UploadBuffer},
    models::{UploadForm, UploadResponse},
    service::{respond_with_file, store_upload},
};
use crate::{
    features::access::{UserStatus, Viewer},
    infrastructure::{
        error::{ApiError, ApiResult, ErrorCode},
        rate_limit::RateLimit,
        schema::{uploads, users},
        state::{AppState, State},
        validation::read_with_timeout,
    },
};

const MAX_FILE_BYTES: usize = 10 * 1024 * 1024 - 1;
const MAX_PURPOSE_BYTES: usize = 64;
const UPLOAD_TIMEOUT: Duration = Duration::from_mins(10);
const UPLOAD_LIMIT: RateLimit = RateLimit::new("upload", 120, Duration::from_hours(1));

/// Stores a file. It expires after 24 hours unless it is attached to something.
#[utoipa::path(
    request_body(content = UploadForm, content_type = "multipart/form-data"),
    responses((status = 200, body = UploadResponse))
)]
#[post("/uploads")]
pub async fn create_upload(
    state: State,
    viewer: Viewer,
    multipart: Multipart,
) -> ApiResult<Json<UploadResponse>> {
    UPLOAD_LIMIT.count_request(&state, viewer.user_id).await?;
    let form = read_with_timeout(UPLOAD_TIMEOUT, read_form(multipart)).await??;
    let upload = store_upload(&state, viewer.user_id, form.purpose, form.file).await?;
    Ok(Json(upload.into()))
}

/// An avatar or a listing photo.
#[utoipa::path(
    security(()),
    params(("id" = Uuid, Path), ("variant" = inline(FileVariant), Path)),
    responses((status = 200, content_type = "image/jpeg"))
)]
#[get("/files/{id}/{variant}")]
pub async fn get_public_image(
    state: State,
    path: Path<(Uuid, FileVariant)>,
) -> ApiResult<HttpResponse> {
    let (id, variant) = path.into_inner();
    let upload = find_upload(&state, id, |upload| upload.purpose.is_public()).await?;
    // A shared cache would keep serving the photo of a deleted account.
    let cache_control = "private, max-age=604800, immutable";
    respond_with_file(&state, id, variant, &upload.content_type, cache_control).await
}

/// A file of the viewer's. Moderators can also read proof documents.
#[utoipa::path(
    params(("id" = Uuid, Path), ("variant" = inline(FileVariant), Path)),
    responses((status = 200, content(("image/jpeg"), ("application/pdf"))))
)]
#[get("/uploads/{id}/{variant}")]
pub async fn get_own_upload(
    state: State,
    viewer: Viewer,
    path: Path<(Uuid, FileVariant)>,
) -> ApiResult<HttpResponse> {
    let (id, variant) = path.into_inner();
    let is_readable = |upload: &Upload| {
        upload.owner_id == Some(viewer.user_id)
            || (upload.purpose == UploadPurpose::ProofDocument && viewer.is_moderator())
    };
    let upload = find_upload(&state, id, is_readable).await?;
    respond_with_file(&state, id, variant, &upload.content_type, "no-store").await
}

async fn find_upload(
    state: &AppState,
    upload_id: Uuid,
    is_readable: impl FnOnce(&Upload) -> bool,
) -> ApiResult<Upload> {
    uploads::table
        .find(upload_id)
        .inner_join(users::table)
        .filter(users::status.eq(UserStatus::Active))
        .select(Upload::as_select())
        .get_result(&mut state.database.get_generic_plan_connection().await?)
        .await
        .optional()?
        .filter(is_readable)
        .ok_or_else(|| ApiError::not_found("file"))
}

async fn read_form(mut multipart: Multipart) -> ApiResult<UploadForm> {
    let (mut purpose, mut file) = (None, None);
    while let Some(field) = multipart.try_next().await.map_err(create_form_error)? {
        match field.name() {
            Some("purpose") if purpose.is_none() => {
                purpose = Some(read_field(field, MAX_PURPOSE_BYTES).await?)
            }
            Some("file") if file.is_none() => file = Some(read_field(field, MAX_FILE_BYTES).await?),
            _ => return Err(create_form_error("unknown or repeated field")),
        }
    }
    let (purpose, file) = purpose
        .zip(file)
        .ok_or_else(|| create_form_error("missing field"))?;
    let purpose = UploadPurpose::deserialize(StrDeserializer::<ValueError>::new(
        &String::from_utf8_lossy(&purpose),
    ))
    .map_err(create_form_error)?;
    Ok(UploadForm { purpose, file })
}

// `Field::bytes` reads an oversized field to its end before it refuses.
async fn read_field(mut field: Field, max_bytes: usize) -> ApiResult<Bytes> {
    let mut buffer = UploadBuffer::new(&MEMORY_BUDGET, max_bytes)?;
    while let Some(chunk) = field.try_next().await.map_err(create_form_error)? {
        buffer.append_chunk(&chunk)?;
    }
    Ok(buffer.into_bytes())
}

fn create_form_error(cause: impl std::fmt::Display) -> ApiError {
    let detail = format!("form must have the fields purpose and file: {cause}");
    ApiError::new(ErrorCode::InvalidRequest, detail)
}
