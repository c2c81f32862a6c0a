use chrono::{DateTime, Utc};
use diesel::prelude::*;
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    features::{
        access::{ContentStatus, UserSummary},
        listings::{ListingCard, Rating},
    },
    infrastructure::{
        language::Language,
        schema::reviews,
        text::Text,
        validation::{check_condition, check_length},
    },
};

#[derive(Queryable, Selectable)]
#[diesel(table_name = reviews)]
pub struct ReviewRow {
    pub id: Uuid,
    listing_id: i32,
    pub author_id: Uuid,
    #[diesel(embed)]
    author: UserSummary,
    stars: i32,
    text: String,
    status: ContentStatus,
    reply_text: Option<String>,
    replied_at: Option<DateTime<Utc>>,
    pub created_at: DateTime<Utc>,
    edited_at: Option<DateTime<Utc>>,
}

/// `author` and `text` are null in the placeholder that an owner gets for a review across a block.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Review {
    pub id: Uuid,
    pub listing_id: i32,
    #[schema(required)]
    pub author: Option<UserSummary>,
    pub stars: i32,
    #[schema(required)]
    pub text: Option<String>,
    /// Only its author receives a hidden review.
    pub status: ContentStatus,
    #[schema(required)]
    pub reply: Option<ReviewReply>,
    pub created_at: DateTime<Utc>,
    #[schema(required)]
    pub edited_at: Option<DateTime<Utc>>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReviewReply {
    text: String,
    created_at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
pub struct OwnReview {
    #[serde(flatten)]
    pub review: Review,
    /// Null when the viewer can no longer see the listing.
    #[schema(required)]
    pub listing: Option<ListingCard>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReviewSummary {
    #[serde(flatten)]
    pub rating: Rating,
    /// The number of reviews with 1, 2, 3, 4 and 5 stars.
    pub star_counts: [i32; 5],
    #[schema(required)]
    pub own_review: Option<Review>,
}

#[derive(Deserialize, ToSchema, Validate)]
#[garde(context(Language))]
pub struct ReviewInput {
    /// 1 to 5.
    #[garde(custom(check_stars))]
    pub stars: i32,
    /// 10 to 1,000 characters.
    #[garde(custom(check_length(10, 1000)))]
    pub text: Text,
}

#[derive(Deserialize, ToSchema, Validate)]
#[garde(context(Language))]
pub struct ReplyInput {
    /// 1 to 1,000 characters.
    #[garde(custom(check_length(1, 1000)))]
    pub text: Text,
}

impl From<ReviewRow> for Review {
    fn from(row: ReviewRow) -> Self {
        let reply = row.reply_text.zip(row.replied_at);
        Self {
            id: row.id,
            listing_id: row.listing_id,
            author: Some(row.author),
            stars: row.stars,
            text: Some(row.text),
            status: row.status,
            reply: reply.map(|(text, created_at)| ReviewReply { text, created_at }),
            created_at: row.created_at,
            edited_at: row.edited_at,
        }
    }
}

fn check_stars(stars: &i32, language: &Language) -> garde::Result {
    check_condition((1..=5).contains(stars), "validation.stars", *language)
}
