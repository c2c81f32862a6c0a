//! Reference counting of uploads. Call these in the transaction that changes the referring row.

use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use serde::{Deserialize, Serialize};
use strum::IntoEnumIterator;
use uuid::Uuid;

use super::{FileVariant, Upload, UploadPurpose};
use crate::infrastructure::{
    database::DatabaseConnection,
    error::{ApiError, ApiResult, ErrorCode},
    job_queue::{Job, enqueue_job},
    schema::uploads,
    state::AppState,
};

/// Adds a reference to uploads that a client named, and returns them in the given order.
pub async fn attach_uploads(
    connection: &mut DatabaseConnection,
    owner_id: Uuid,
    purpose: UploadPurpose,
    upload_ids: &[Uuid],
) -> ApiResult<Vec<Upload>> {
    if upload_ids.is_empty() {
        return Ok(Vec::new());
    }
    let mut owned_uploads: Vec<Upload> = uploads::table
        .filter(uploads::id.eq_any(upload_ids))
        .filter(
            uploads::owner_id
                .eq(owner_id)
                .and(uploads::purpose.eq(purpose)),
        )
        .select(Upload::as_select())
        .for_update()
        .load(connection)
        .await?;
    if owned_uploads.len() != upload_ids.len() {
        let detail = format!("ids must name distinct uploads of the user with purpose {purpose:?}");
        return Err(ApiError::new(ErrorCode::UploadNotFound, detail));
    }
    retain_uploads(connection, upload_ids).await?;
    owned_uploads.sort_by_key(|upload| upload_ids.iter().position(|id| *id == upload.id));
    Ok(owned_uploads)
}

/// Adds a reference for a copy that the server makes, such as a forward or a report.
pub async fn retain_uploads(
    connection: &mut DatabaseConnection,
    upload_ids: &[Uuid],
) -> ApiResult<()> {
    if !upload_ids.is_empty() {
        diesel::update(uploads::table.filter(uploads::id.eq_any(upload_ids)))
            .set(uploads::reference_count.eq(uploads::reference_count + 1))
            .execute(connection)
            .await?;
    }
    Ok(())
}

/// Removes one reference per entry of `upload_ids`, and deletes the uploads that have none left.
pub async fn release_uploads(
    connection: &mut DatabaseConnection,
    upload_ids: &[Uuid],
) -> ApiResult<()> {
    for &upload_id in upload_ids {
        diesel::update(
            uploads::table
                .find(upload_id)
                .filter(uploads::reference_count.gt(0)),
        )
        .set(uploads::reference_count.eq(uploads::reference_count - 1))
        .execute(connection)
        .await?;
        enqueue_job(connection, &DeleteUnusedUpload { upload_id }).await?;
    }
    Ok(())
}

/// Moves a row's references from `old_ids` to `new_ids`.
pub async fn replace_uploads(
    connection: &mut DatabaseConnection,
    owner_id: Uuid,
    purpose: UploadPurpose,
    old_ids: &[Uuid],
    new_ids: &[Uuid],
) -> ApiResult<()> {
    if old_ids != new_ids {
        attach_uploads(connection, owner_id, purpose, new_ids).await?;
        release_uploads(connection, old_ids).await?;
    }
    Ok(())
}

/// Deletes every upload of a user, whatever still refers to it.
pub async fn release_user_uploads(
    connection: &mut DatabaseConnection,
    owner_id: Uuid,
) -> ApiResult<()> {
    let upload_ids: Vec<Uuid> =
        diesel::delete(uploads::table.filter(uploads::owner_id.eq(owner_id)))
            .returning(uploads::id)
            .get_results(connection)
            .await?;
    for upload_id in upload_ids {
        enqueue_job(connection, &DeleteUnusedUpload { upload_id }).await?;
    }
    Ok(())
}

/// Deletes an upload's row and objects, unless a row refers to it.
#[derive(Serialize, Deserialize)]
pub struct DeleteUnusedUpload {
    pub upload_id: Uuid,
}

impl Job for DeleteUnusedUpload {
    const KIND: &str = "delete_unused_upload";

    async fn run(self, state: &AppState) -> anyhow::Result<()> {
        let upload = uploads::table.find(self.upload_id);
        let mut connection = state.database.get_connection().await?;
        diesel::delete(upload.filter(uploads::reference_count.eq(0)))
            .execute(&mut connection)
            .await?;
        let is_referenced: bool = diesel::select(diesel::dsl::exists(upload))
            .get_result(&mut connection)
            .await?;
        drop(connection);

        if !is_referenced {
            for variant in FileVariant::iter() {
                state
                    .storage
                    .delete_object(&variant.format_object_key(self.upload_id))
                    .await?;
            }
        }
        Ok(())
    }
}
