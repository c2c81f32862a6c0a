use std::collections::HashMap;

use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::UserStatus;
use crate::infrastructure::{
    database::DatabaseConnection, file_url::format_thumbnail_url, schema::users,
};

/// A user as others see them. For a deleted account, `displayName` is empty and there is no photo.
#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UserSummary {
    pub id: Uuid,
    pub display_name: String,
    #[schema(required)]
    pub photo_url: Option<String>,
    /// Whether the user owns an active listing.
    pub is_owner: bool,
    pub is_deleted: bool,
}

type Columns = (
    users::id,
    users::display_name,
    users::photo_id,
    users::active_listing_count,
    users::status,
);

impl UserSummary {
    /// The summary of a deleted account, which does not reveal which account it was.
    pub fn new_deleted() -> Self {
        Self {
            id: Uuid::nil(),
            display_name: String::new(),
            photo_url: None,
            is_owner: false,
            is_deleted: true,
        }
    }
}

impl Selectable<diesel::pg::Pg> for UserSummary {
    type SelectExpression = Columns;

    fn construct_selection() -> Columns {
        Columns::default()
    }
}

impl Queryable<diesel::dsl::SqlTypeOf<Columns>, diesel::pg::Pg> for UserSummary {
    type Row = (Uuid, String, Option<Uuid>, i32, UserStatus);

    fn build(row: Self::Row) -> diesel::deserialize::Result<Self> {
        let (id, display_name, photo_id, active_listing_count, status) = row;
        if status == UserStatus::Deleted {
            return Ok(Self::new_deleted());
        }
        Ok(Self {
            id,
            display_name,
            // A suspended user's files are not served.
            photo_url: photo_id
                .filter(|_| status == UserStatus::Active)
                .map(format_thumbnail_url),
            is_owner: status == UserStatus::Active && active_listing_count > 0,
            is_deleted: false,
        })
    }
}

/// Loads summaries by user id, without filtering blocks. A purged user has no entry.
pub async fn load_user_summaries(
    connection: &mut DatabaseConnection,
    user_ids: &[Uuid],
) -> QueryResult<HashMap<Uuid, UserSummary>> {
    let rows: Vec<(Uuid, UserSummary)> = users::table
        .filter(users::id.eq_any(user_ids))
        .select((users::id, UserSummary::as_select()))
        .load(connection)
        .await?;
    Ok(rows.into_iter().collect())
}
