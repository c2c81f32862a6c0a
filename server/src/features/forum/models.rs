use chrono::{DateTime, Utc};
use diesel::{prelude::*, sql_types};
use garde::Validate;
use serde::{Deserialize, Serialize, Serializer};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    features::access::{ContentStatus, UserSummary},
    infrastructure::{
        language::Language,
        schema::{comments, threads},
        text::Text,
        validation::check_length,
    },
};

define_sql_function!(fn left(text: sql_types::Text, length: sql_types::Integer) -> sql_types::Text);

/// A thread as the forum's list shows it.
#[derive(Serialize, ToSchema, Queryable, Selectable)]
#[serde(rename_all = "camelCase")]
#[diesel(table_name = threads)]
pub struct ThreadCard {
    pub id: Uuid,
    #[diesel(embed)]
    #[serde(serialize_with = "serialize_author")]
    #[schema(value_type = UserSummary, required)]
    author: Option<UserSummary>,
    title: String,
    /// The first 200 characters of the body.
    #[diesel(select_expression = left(threads::body, 200))]
    #[diesel(select_expression_type = left<threads::body, i32>)]
    excerpt: String,
    /// Only its author receives a hidden thread.
    status: ContentStatus,
    /// The comments that are not hidden. It is the same for every viewer.
    comment_count: i32,
    pub last_activity_at: DateTime<Utc>,
    created_at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema, Queryable, Selectable)]
pub struct Thread {
    #[serde(flatten)]
    #[diesel(embed)]
    card: ThreadCard,
    body: String,
}

#[derive(Serialize, ToSchema, Queryable, Selectable)]
#[serde(rename_all = "camelCase")]
pub struct Comment {
    pub id: Uuid,
    thread_id: Uuid,
    #[diesel(embed)]
    #[serde(serialize_with = "serialize_author")]
    #[schema(value_type = UserSummary, required)]
    author: Option<UserSummary>,
    text: String,
    /// Only its author receives a hidden comment.
    status: ContentStatus,
    pub created_at: DateTime<Utc>,
}

#[derive(Deserialize, ToSchema, Validate)]
#[garde(context(Language))]
pub struct ThreadInput {
    /// Chosen by the client. Repeating an id returns the thread that it first created.
    #[garde(skip)]
    pub id: Option<Uuid>,
    /// 5 to 120 characters.
    #[garde(custom(check_length(5, 120)))]
    pub title: Text,
    /// At most 5,000 characters.
    #[serde(default)]
    #[garde(custom(check_length(0, 5000)))]
    pub body: Text,
}

#[derive(Deserialize, ToSchema, Validate)]
#[garde(context(Language))]
pub struct CommentInput {
    /// Chosen by the client. Repeating an id returns the comment that it first created.
    #[garde(skip)]
    pub id: Option<Uuid>,
    /// 1 to 2,000 characters.
    #[garde(custom(check_length(1, 2000)))]
    pub text: Text,
}

/// A purged author has no row, and looks the same as a deleted one.
fn serialize_author<S: Serializer>(
    author: &Option<UserSummary>,
    serializer: S,
) -> Result<S::Ok, S::Error> {
    match author {
        Some(author) => author.serialize(serializer),
        None => UserSummary::new_deleted().serialize(serializer),
    }
}
