use chrono::{DateTime, Utc};
use diesel::prelude::*;
use diesel_derive_enum::DbEnum;
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::infrastructure::{
    language::Language, schema::verification_requests, text::Text, validation::check_length,
};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, DbEnum)]
#[serde(rename_all = "snake_case")]
#[ExistingTypePath = "crate::infrastructure::schema::sql_types::VerificationStatus"]
pub enum VerificationStatus {
    Pending,
    Approved,
    Rejected,
}

#[derive(Serialize, ToSchema, Queryable, Selectable)]
#[serde(rename_all = "camelCase")]
pub struct VerificationRequest {
    pub id: Uuid,
    pub listing_id: i32,
    #[serde(skip)]
    pub document_id: Option<Uuid>,
    pub status: VerificationStatus,
    /// The owner's note to the moderator.
    #[schema(required)]
    pub note: Option<String>,
    #[schema(required)]
    pub rejection_reason: Option<String>,
    pub created_at: DateTime<Utc>,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
#[garde(context(Language))]
#[garde(allow_unvalidated)]
pub struct VerificationInput {
    /// An upload with the purpose `proof_document`.
    pub document_id: Uuid,
    /// At most 500 characters.
    #[garde(inner(custom(check_length(0, 500))))]
    pub note: Option<Text>,
}
