use chrono::{DateTime, Utc};
use diesel::prelude::*;
use serde::Serialize;
use utoipa::ToSchema;

use crate::features::{access::UserSummary, listings::ListingCard};

/// A user as lists show them.
#[derive(Serialize, ToSchema, Queryable)]
#[serde(rename_all = "camelCase")]
pub struct UserCard {
    #[serde(flatten)]
    pub summary: UserSummary,
    #[schema(required)]
    home_city: Option<String>,
    /// ISO 3166-1 alpha-2.
    #[schema(required)]
    home_country: Option<String>,
    /// Whether the viewer follows this user.
    pub is_followed: bool,
}

/// The selection of a `UserCard` from the outer query's `users` row.
macro_rules! select_user_card {
    ($viewer:expr) => {{
        use $crate::{
            features::access::UserSummary,
            infrastructure::schema::{follows, users},
        };
        // The alias allows an outer query on `follows`.
        let viewer_follows =
            diesel::alias!($crate::infrastructure::schema::follows as viewer_follows);
        let follow = viewer_follows
            .filter(
                viewer_follows
                    .field(follows::follower_id)
                    .eq($viewer.user_id),
            )
            .filter(viewer_follows.field(follows::followee_id).eq(users::id));
        (
            UserSummary::construct_selection(),
            users::home_city,
            users::home_country,
            diesel::dsl::exists(follow),
        )
    }};
}
pub(crate) use select_user_card;

#[derive(Serialize, ToSchema, Queryable)]
#[serde(rename_all = "camelCase")]
pub struct ActiveUser {
    #[serde(flatten)]
    pub card: UserCard,
    /// Accurate to five minutes.
    pub last_active_at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UserProfile {
    #[serde(flatten)]
    pub card: UserCard,
    /// Whether this user follows the viewer.
    pub is_follower: bool,
    pub follower_count: i32,
    pub following_count: i32,
    /// Null unless the user's chat visibility is on.
    #[schema(required)]
    pub last_active_at: Option<DateTime<Utc>>,
    /// The user's active listings, oldest first; at most 50.
    pub listings: Vec<ListingCard>,
}
