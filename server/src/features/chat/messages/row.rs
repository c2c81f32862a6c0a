use chrono::{DateTime, SubsecRound, Utc};
use diesel::{
    deserialize::{self, FromSql, FromSqlRow},
    pg::{Pg, PgValue},
    prelude::*,
    sql_types::Jsonb,
};
use serde::{Deserialize, Serialize};
use serde_json::Value;
use uuid::Uuid;

use super::{MessageState, StoredMention};
use crate::{
    features::{chat::membership::Reader, link_previews::StoredLinkPreview, uploads::Upload},
    infrastructure::schema::messages,
};

/// Serializes with the column names, as the input of the SQL function `save_messages`.
#[derive(Clone, Queryable, Selectable, Serialize)]
#[diesel(table_name = messages)]
pub struct MessageRow {
    pub id: Uuid,
    pub conversation_id: Uuid,
    pub sequence: i64,
    pub revision: i64,
    /// None once the account is purged.
    pub sender_id: Option<Uuid>,
    pub state: MessageState,
    /// Holds the "@" of each mention, but not the name.
    pub text: String,
    pub details: MessageDetails,
    pub reply_to_id: Option<Uuid>,
    pub forwarded_from_id: Option<Uuid>,
    pub edited_at: Option<DateTime<Utc>>,
    pub created_at: DateTime<Utc>,
}

#[derive(Clone, Debug, Default, PartialEq, Serialize, Deserialize, FromSqlRow)]
#[serde(default)]
pub struct MessageDetails {
    #[serde(skip_serializing_if = "Vec::is_empty")]
    pub mentions: Vec<StoredMention>,
    #[serde(skip_serializing_if = "Vec::is_empty")]
    pub images: Vec<StoredImage>,
    #[serde(skip_serializing_if = "Option::is_none")]
    pub link_preview: Option<StoredLinkPreview>,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize)]
pub struct StoredImage {
    pub id: Uuid,
    pub width: i32,
    pub height: i32,
}

/// The current time in whole milliseconds, so that a live event equals the stored message.
pub fn get_message_time() -> DateTime<Utc> {
    Utc::now().trunc_subsecs(3)
}

impl MessageRow {
    /// An empty message that has no sequence or revision yet.
    pub fn new(id: Uuid, author: &Reader) -> Self {
        Self {
            id,
            conversation_id: author.conversation_id,
            sequence: 0,
            revision: 0,
            sender_id: Some(author.user_id),
            state: MessageState::Sent,
            text: String::new(),
            details: MessageDetails::default(),
            reply_to_id: None,
            forwarded_from_id: None,
            edited_at: None,
            created_at: get_message_time(),
        }
    }

    pub fn copy_without_content(&self) -> Self {
        Self {
            text: String::new(),
            details: MessageDetails::default(),
            reply_to_id: None,
            forwarded_from_id: None,
            edited_at: None,
            ..*self
        }
    }

    pub fn list_mentioned_user_ids(&self) -> impl Iterator<Item = Uuid> {
        self.details.mentions.iter().map(|mention| mention.user_id)
    }
}

impl MessageDetails {
    pub fn get_preview_image_id(&self) -> Option<Uuid> {
        self.link_preview.as_ref()?.image_id
    }

    pub fn list_upload_ids(&self) -> Vec<Uuid> {
        let image_ids = self.images.iter().map(|image| image.id);
        image_ids.chain(self.get_preview_image_id()).collect()
    }
}

impl FromSql<Jsonb, Pg> for MessageDetails {
    fn from_sql(value: PgValue<'_>) -> deserialize::Result<Self> {
        let json = <Value as FromSql<Jsonb, Pg>>::from_sql(value)?;
        Ok(serde_json::from_value(json)?)
    }
}

impl From<Upload> for StoredImage {
    fn from(upload: Upload) -> Self {
        Self {
            id: upload.id,
            width: upload.width.unwrap_or_default(),
            height: upload.height.unwrap_or_default(),
        }
    }
}
