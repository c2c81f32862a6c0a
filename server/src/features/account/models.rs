use chrono::{DateTime, Utc};
use diesel::prelude::*;
use garde::Validate;
use serde::{Deserialize, Serialize};
use serde_with::rust::double_option;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    features::access::{UserRole, UserStatus},
    infrastructure::{
        file_url::serialize_thumbnail_url,
        language::Language,
        schema::users,
        text::Text,
        validation::{check_item_count, check_length},
    },
};

/// A user as they see themselves.
#[derive(Serialize, ToSchema, Queryable, Selectable)]
#[serde(rename_all = "camelCase")]
#[diesel(table_name = users)]
pub struct CurrentUser {
    pub id: Uuid,
    pub email: String,
    pub email_confirmed: bool,
    #[diesel(select_expression = users::password_hash.is_not_null())]
    pub has_password: bool,
    /// Empty until onboarding is complete.
    pub display_name: String,
    #[serde(rename = "photoUrl", serialize_with = "serialize_thumbnail_url")]
    #[schema(required, value_type = Option<String>)]
    pub photo_id: Option<Uuid>,
    #[schema(required)]
    pub home_locality_id: Option<i32>,
    #[schema(required)]
    pub home_city: Option<String>,
    #[schema(required)]
    pub home_country: Option<String>,
    pub language: Language,
    pub chat_visible: bool,
    #[diesel(select_expression = users::invite_gate_enabled_at.is_not_null())]
    pub invite_gate_on: bool,
    #[schema(required)]
    pub invite_code: Option<String>,
    pub sound_on: bool,
    pub role: UserRole,
    pub status: UserStatus,
    /// Whether reports or a moderator removed the user from search and Active nearby.
    pub hidden: bool,
    #[diesel(select_expression = users::active_listing_count.gt(0_i32))]
    pub is_owner: bool,
    #[schema(required)]
    pub last_seen_version: Option<String>,
    #[schema(value_type = Vec<String>)]
    pub tutorials_seen: Vec<Option<String>>,
    pub profile_update_done: bool,
    pub created_at: DateTime<Utc>,
}

/// An omitted field keeps its value, and null clears `photoId` or `homeLocalityId`.
#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
#[garde(context(Language))]
#[garde(allow_unvalidated)]
pub struct UpdateUserRequest {
    /// 2 to 40 characters.
    #[garde(inner(custom(check_display_name)))]
    pub display_name: Option<Text>,
    /// An upload with the purpose `avatar`.
    #[serde(default, with = "double_option")]
    pub photo_id: Option<Option<Uuid>>,
    #[serde(default, with = "double_option")]
    pub home_locality_id: Option<Option<i32>>,
    pub language: Option<Language>,
    pub chat_visible: Option<bool>,
    pub invite_gate_on: Option<bool>,
    pub sound_on: Option<bool>,
    #[garde(inner(custom(check_length(1, 32))))]
    pub last_seen_version: Option<Text>,
    #[garde(inner(custom(check_item_count(32)), inner(custom(check_length(1, 32)))))]
    pub tutorials_seen: Option<Vec<Text>>,
}

pub fn check_display_name(display_name: &Text, language: &Language) -> garde::Result {
    check_length(2, 40)(display_name, language)
}
