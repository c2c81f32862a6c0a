//! A moderator leaves reports about their own content, and their own verification, to another
//! moderator. The only moderator of a deployment decides them, since nobody else could.

use diesel::{
    dsl::{IsDistinctFrom, Or},
    prelude::*,
    sql_types::Bool,
};
use diesel_async::RunQueryDsl;
use uuid::Uuid;

use crate::{
    features::access::{UserRole, UserStatus, Viewer},
    infrastructure::{
        database::DatabaseConnection,
        error::{ApiError, ApiResult, ErrorCode},
        schema::{report_groups as groups, users},
    },
};

type IsGroupDecidable = Or<IsDistinctFrom<groups::author_id, Uuid>, bool>;

/// The predicate for the report groups that `moderator` may decide.
pub async fn load_group_predicate(
    connection: &mut DatabaseConnection,
    moderator: &Viewer,
) -> QueryResult<IsGroupDecidable> {
    let includes_own_groups = is_only_moderator(connection, moderator).await?;
    Ok(groups::author_id
        .is_distinct_from(moderator.user_id)
        .or::<_, Bool>(includes_own_groups))
}

pub async fn require_impartial_moderator(
    connection: &mut DatabaseConnection,
    moderator: &Viewer,
    author_id: Option<Uuid>,
) -> ApiResult<()> {
    if author_id == Some(moderator.user_id) && !is_only_moderator(connection, moderator).await? {
        let detail = "moderator must not be the target's author while another moderator exists";
        return Err(ApiError::new(ErrorCode::SelfActionRefused, detail));
    }
    Ok(())
}

async fn is_only_moderator(
    connection: &mut DatabaseConnection,
    moderator: &Viewer,
) -> QueryResult<bool> {
    let other_moderators = users::table
        .filter(users::role.eq(UserRole::Moderator))
        .filter(users::status.eq(UserStatus::Active))
        .filter(users::id.ne(moderator.user_id));
    // A generic plan for EXISTS would scan the table instead of the index on the role.
    let other_count: i64 = other_moderators.count().get_result(connection).await?;
    Ok(other_count == 0)
}
