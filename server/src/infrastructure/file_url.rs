//! Addresses of public images. They are paths, which a client resolves against the API's origin.

use serde::{Serialize, Serializer};
use uuid::Uuid;

pub fn format_file_url(upload_id: Uuid) -> String {
    format!("/files/{upload_id}/full")
}

pub fn format_thumbnail_url(upload_id: Uuid) -> String {
    format!("/files/{upload_id}/thumbnail")
}

pub fn serialize_thumbnail_url<S: Serializer>(
    upload_id: &Option<Uuid>,
    serializer: S,
) -> Result<S::Ok, S::Error> {
    upload_id.map(format_thumbnail_url).serialize(serializer)
}
