//! The copy of a user's own data that the privacy policy offers.

use diesel::{
    prelude::*,
    sql_types::{self, Json},
};
use diesel_async::RunQueryDsl;
use serde::Serialize;
use serde_json::Value;
use uuid::Uuid;

use crate::{
    features::uploads::{FileVariant, Upload},
    infrastructure::{database::DatabaseConnection, schema::uploads},
};

const RECORDS_QUERY: &str = include_str!("records.sql");

#[derive(Serialize)]
pub struct UserExport {
    #[serde(flatten)]
    records: Value,
    files: Vec<ExportedFile>,
}

#[derive(Serialize)]
struct ExportedFile {
    id: Uuid,
    content_type: String,
    /// The file's path under `STORAGE_URL`.
    object_key: String,
}

#[derive(QueryableByName)]
struct RecordsRow {
    #[diesel(sql_type = Json)]
    records: Value,
}

pub async fn load_user_export(
    connection: &mut DatabaseConnection,
    user_id: Uuid,
) -> QueryResult<UserExport> {
    let RecordsRow { records } = diesel::sql_query(RECORDS_QUERY)
        .bind::<sql_types::Uuid, _>(user_id)
        .get_result(connection)
        .await?;
    let uploads = uploads::table
        .filter(uploads::owner_id.eq(user_id))
        .order(uploads::created_at)
        .select(Upload::as_select())
        .load(connection)
        .await?;
    let files = uploads.into_iter().map(|upload| ExportedFile {
        id: upload.id,
        content_type: upload.content_type,
        object_key: FileVariant::Full.format_object_key(upload.id),
    });
    Ok(UserExport {
        records,
        files: files.collect(),
    })
}
