use diesel::prelude::*;
use diesel_derive_enum::DbEnum;
use serde::{Deserialize, Serialize};
use strum::{Display, EnumIter};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::infrastructure::{
    file_url::{format_file_url, format_thumbnail_url},
    schema::uploads,
};

pub const JPEG_CONTENT_TYPE: &str = "image/jpeg";
pub const PDF_CONTENT_TYPE: &str = "application/pdf";

#[derive(Clone, Copy, Debug, PartialEq, Eq, Deserialize, ToSchema, DbEnum)]
#[serde(rename_all = "snake_case")]
#[ExistingTypePath = "crate::infrastructure::schema::sql_types::UploadPurpose"]
pub enum UploadPurpose {
    Avatar,
    ListingPhoto,
    ChatImage,
    ProofDocument,
    /// Stored by the server only.
    #[serde(skip)]
    LinkPreview,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Deserialize, ToSchema, Display, EnumIter)]
#[serde(rename_all = "snake_case")]
#[strum(serialize_all = "snake_case")]
pub enum FileVariant {
    Full,
    Thumbnail,
}

#[derive(Clone, Debug, Queryable, Selectable, Insertable)]
pub struct Upload {
    pub id: Uuid,
    pub owner_id: Option<Uuid>,
    pub purpose: UploadPurpose,
    pub content_type: String,
    pub width: Option<i32>,
    pub height: Option<i32>,
}

#[derive(ToSchema)]
pub struct UploadForm {
    pub purpose: UploadPurpose,
    /// A JPEG, PNG or WebP image, or a PDF for a proof document; under 10 MiB.
    #[schema(value_type = String, format = Binary)]
    pub file: bytes::Bytes,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UploadResponse {
    pub id: Uuid,
    pub url: String,
    /// Null for a PDF document.
    #[schema(required)]
    pub thumbnail_url: Option<String>,
    pub content_type: String,
    #[schema(required)]
    pub width: Option<i32>,
    #[schema(required)]
    pub height: Option<i32>,
}

impl UploadPurpose {
    pub fn is_public(self) -> bool {
        matches!(self, Self::Avatar | Self::ListingPhoto)
    }
}

impl FileVariant {
    pub fn format_object_key(self, upload_id: Uuid) -> String {
        // The prefix keeps the directories of a file system store small.
        format!("{:02x}/{upload_id}-{self}", upload_id.as_bytes()[0])
    }
}

impl Upload {
    pub fn format_url(&self, variant: FileVariant) -> String {
        match (self.purpose.is_public(), variant) {
            (true, FileVariant::Full) => format_file_url(self.id),
            (true, FileVariant::Thumbnail) => format_thumbnail_url(self.id),
            (false, _) => format!("/uploads/{}/{variant}", self.id),
        }
    }
}

impl From<Upload> for UploadResponse {
    fn from(upload: Upload) -> Self {
        let is_image = upload.content_type == JPEG_CONTENT_TYPE;
        Self {
            id: upload.id,
            url: upload.format_url(FileVariant::Full),
            thumbnail_url: is_image.then(|| upload.format_url(FileVariant::Thumbnail)),
            content_type: upload.content_type,
            width: upload.width,
            height: upload.height,
        }
    }
}
