use std::collections::BTreeSet;

use chrono::{DateTime, Utc};
use diesel::{
    deserialize::{self, FromSql, FromSqlRow},
    pg::{Pg, PgValue},
    prelude::*,
    sql_types::Jsonb,
};
use diesel_derive_enum::DbEnum;
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::ReportTargetType;
use crate::{
    features::chat::StoredMention,
    infrastructure::{
        language::Language,
        schema::{report_groups, reports},
        text::Text,
        validation::check_length,
    },
};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, DbEnum)]
#[serde(rename_all = "snake_case")]
#[ExistingTypePath = "crate::infrastructure::schema::sql_types::ReportReason"]
pub enum ReportReason {
    Spam,
    Harassment,
    FalseInfo,
    Other,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, DbEnum)]
#[serde(rename_all = "snake_case")]
#[ExistingTypePath = "crate::infrastructure::schema::sql_types::ReportStatus"]
pub enum ReportStatus {
    Open,
    Actioned,
    Dismissed,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
#[garde(context(Language))]
#[garde(allow_unvalidated)]
pub struct ReportInput {
    pub target_type: ReportTargetType,
    /// A UUID, or a listing's id in decimal.
    pub target_id: Text,
    pub reason: ReportReason,
    /// At most 500 characters.
    #[garde(inner(custom(check_length(0, 500))))]
    pub note: Option<Text>,
}

/// A report as its reporter sees it. It reveals nothing about other reports.
#[derive(Serialize, ToSchema, Queryable, Selectable)]
#[serde(rename_all = "camelCase")]
pub struct Report {
    id: Uuid,
    #[diesel(select_expression = report_groups::target_type)]
    target_type: ReportTargetType,
    #[diesel(select_expression = report_groups::target_id)]
    target_id: String,
    reason: ReportReason,
    #[schema(required)]
    note: Option<String>,
    #[diesel(select_expression = report_groups::status)]
    status: ReportStatus,
    created_at: DateTime<Utc>,
}

/// A target's content at one moment.
#[derive(Default, Serialize, Deserialize, ToSchema, FromSqlRow)]
#[serde(rename_all = "camelCase")]
pub struct ContentSnapshot {
    /// The name of a user or a listing, or the title of a thread.
    #[schema(required)]
    pub title: Option<String>,
    /// For a listing: its description, address, numbers and links, one per line.
    pub text: String,
    /// Stored only: `insert_mentioned_names` moves them into `text`.
    #[serde(default, skip_serializing_if = "Vec::is_empty")]
    #[schema(ignore, value_type = Object)]
    pub mentions: Vec<StoredMention>,
    /// The stars of a review.
    #[schema(required)]
    pub stars: Option<i32>,
    /// The name of a review's listing, or the title of a comment's thread.
    #[schema(required)]
    pub parent_title: Option<String>,
    /// Served by `GET /moderation/reports/{id}/images/{imageId}/{variant}`.
    pub image_ids: Vec<Uuid>,
    /// A reported user's last messages to the reporter, when a block keeps the reporter from
    /// reporting them one by one. For a listing: the owner's last replies to reviews.
    pub messages: Vec<SnapshotMessage>,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SnapshotMessage {
    pub id: Uuid,
    pub text: String,
    /// Stored only: `insert_mentioned_names` moves them into `text`.
    #[serde(default, skip_serializing_if = "Vec::is_empty")]
    #[schema(ignore, value_type = Object)]
    pub mentions: Vec<StoredMention>,
    pub image_ids: Vec<Uuid>,
    pub created_at: DateTime<Utc>,
}

impl ContentSnapshot {
    /// Each upload once, since a snapshot holds one reference to it.
    pub fn list_upload_ids(&self) -> Vec<Uuid> {
        let message_image_ids = self.messages.iter().flat_map(|message| &message.image_ids);
        let upload_ids: BTreeSet<&Uuid> = message_image_ids.chain(&self.image_ids).collect();
        upload_ids.into_iter().copied().collect()
    }
}

impl FromSql<Jsonb, Pg> for ContentSnapshot {
    fn from_sql(value: PgValue<'_>) -> deserialize::Result<Self> {
        let json = FromSql::<Jsonb, Pg>::from_sql(value)?;
        Ok(serde_json::from_value(json)?)
    }
}
