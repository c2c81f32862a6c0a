use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::infrastructure::{language::Language, text::Text, validation::check_length};

#[derive(Deserialize, Validate, ToSchema)]
#[garde(context(Language))]
pub struct LinkPreviewRequest {
    /// The link exactly as it appears in the message text.
    #[garde(custom(check_length(1, 2000)))]
    pub url: Text,
}

/// Both fields are null when the page has no preview.
#[derive(Default, Serialize, ToSchema)]
pub struct LinkPreviewResponse {
    #[schema(required)]
    pub preview: Option<LinkPreview>,
    /// The `linkPreviewToken` that attaches this preview to a message.
    #[schema(required)]
    pub token: Option<String>,
}

#[derive(Serialize, ToSchema)]
pub struct LinkPreview {
    pub url: String,
    pub title: String,
    /// The path of the server's copy, which requires the bearer token.
    #[schema(required)]
    pub image: Option<String>,
}

/// A preview as a message row stores it.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize)]
pub struct StoredLinkPreview {
    /// The link as it appears in the message text.
    pub link_text: String,
    /// The normalized form of `link_text`.
    pub url: String,
    pub title: String,
    pub image_id: Option<Uuid>,
}

impl StoredLinkPreview {
    pub fn to_preview(&self, image_path: Option<String>) -> LinkPreview {
        LinkPreview {
            url: self.url.clone(),
            title: self.title.clone(),
            image: image_path,
        }
    }
}
