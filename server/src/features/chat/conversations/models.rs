use chrono::{DateTime, Utc};
use diesel::Queryable;
use diesel_derive_enum::DbEnum;
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    features::{
        access::UserSummary,
        chat::{
            membership::{ConversationType, ParticipantRole},
            messages::MessageSummary,
            presence::Presence,
            unread::UnreadState,
        },
    },
    infrastructure::{
        language::Language,
        text::Text,
        validation::{check_item_count, check_length},
    },
};

pub const MAX_GROUP_SIZE: usize = 256;

#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema, DbEnum)]
#[serde(rename_all = "snake_case")]
#[ExistingTypePath = "crate::infrastructure::schema::sql_types::GroupTopic"]
pub enum GroupTopic {
    Neighborhood,
    Industry,
    Interest,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Conversation {
    pub id: Uuid,
    #[serde(rename = "type")]
    pub conversation_type: ConversationType,
    #[schema(required)]
    pub name: Option<String>,
    #[schema(required)]
    pub topic: Option<GroupTopic>,
    /// The other user of a direct conversation, who can be reported or blocked even when `peer`
    /// is null. Null for a deleted account.
    #[schema(required)]
    pub peer_id: Option<Uuid>,
    /// Null for a group, and for a user whom the viewer may not see.
    #[schema(required)]
    pub peer: Option<UserSummary>,
    /// Null unless the peer has chat visibility on.
    #[schema(required)]
    pub presence: Option<Presence>,
    /// Whether the conversation accepts messages.
    pub is_available: bool,
    pub hidden: bool,
    pub revision: i64,
    /// Messages that were cached under a lower version must be discarded.
    pub history_version: i64,
    #[schema(required)]
    pub last_message: Option<MessageSummary>,
    /// The time of `lastMessage`, or else the time at which the viewer joined.
    pub last_message_at: DateTime<Utc>,
    pub unread: UnreadState,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ConversationDetail {
    #[serde(flatten)]
    pub conversation: Conversation,
    /// The viewer's role.
    pub role: ParticipantRole,
    /// The number of participants whom the viewer may see.
    pub participant_count: usize,
    /// Who added the viewer to the group.
    #[schema(required)]
    pub added_by: Option<UserSummary>,
    pub joined_at: DateTime<Utc>,
    pub created_at: DateTime<Utc>,
}

#[derive(Queryable, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Participant {
    pub user: UserSummary,
    pub role: ParticipantRole,
    pub joined_at: DateTime<Utc>,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(context(Language))]
#[garde(allow_unvalidated)]
pub struct DirectConversationRequest {
    pub user_id: Uuid,
    /// Case, spaces and hyphens are ignored.
    #[garde(inner(custom(check_length(0, 40))))]
    pub invite_code: Option<Text>,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(context(Language))]
#[garde(allow_unvalidated)]
pub struct CreateGroupRequest {
    #[garde(custom(check_group_name))]
    pub name: Text,
    pub topic: GroupTopic,
    #[garde(custom(check_item_count(MAX_GROUP_SIZE)))]
    pub user_ids: Vec<Uuid>,
    /// Repeating a request with the same value returns the group that it created.
    pub request_id: Option<Uuid>,
}

#[derive(Deserialize, Validate, ToSchema)]
#[garde(context(Language))]
#[garde(allow_unvalidated)]
pub struct UpdateConversationRequest {
    /// Applies to the viewer only.
    pub hidden: Option<bool>,
    /// For admins of a group.
    #[garde(inner(custom(check_group_name)))]
    pub name: Option<Text>,
    /// For admins of a group.
    pub topic: Option<GroupTopic>,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(context(Language))]
pub struct InviteRequest {
    #[garde(custom(check_item_count(MAX_GROUP_SIZE)))]
    pub user_ids: Vec<Uuid>,
}

fn check_group_name(name: &Text, language: &Language) -> garde::Result {
    check_length(2, 80)(name, language)
}
