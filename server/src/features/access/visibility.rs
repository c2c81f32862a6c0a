use diesel::{
    dsl::{And, Eq, NeAny},
    prelude::*,
    sql_types::{self, Bool},
};
use diesel_async::RunQueryDsl;
use uuid::Uuid;

use super::{UserStatus, Viewer};
use crate::infrastructure::{
    database::DatabaseConnection,
    schema::{blocks, users},
};

type IsVisible<UserId, IsActive> = And<IsActive, NeAny<UserId, Vec<Uuid>>>;

/// The predicate of every read: the user is active, and no block stands between them and
/// `viewer`. `is_active` may be a column that copies the user's status, which saves a join.
pub fn is_visible_to_viewer<UserId, IsActive>(
    user_id: UserId,
    is_active: IsActive,
    viewer: &Viewer,
) -> IsVisible<UserId, IsActive>
where
    UserId: Expression<SqlType = sql_types::Uuid>,
    IsActive: Expression<SqlType = Bool>,
{
    is_active.and(user_id.ne_all(viewer.blocked_user_ids.clone()))
}

/// `is_visible_to_viewer` for a query on the `users` table.
pub fn is_user_visible(viewer: &Viewer) -> IsVisible<users::id, Eq<users::status, UserStatus>> {
    is_visible_to_viewer(users::id, users::status.eq(UserStatus::Active), viewer)
}

/// For the outer query's `users` row, the ids blocked in either direction.
macro_rules! select_blocked_user_ids {
    () => {
        diesel::dsl::array(
            blocks::table
                .filter(blocks::blocker_id.eq(users::id))
                .select(blocks::blocked_id),
        )
        .concat(diesel::dsl::array(
            blocks::table
                .filter(blocks::blocked_id.eq(users::id))
                .select(blocks::blocker_id),
        ))
    };
}
pub(crate) use select_blocked_user_ids;

/// The users that `user_id` blocks or is blocked by.
pub async fn load_blocked_user_ids(
    connection: &mut DatabaseConnection,
    user_id: Uuid,
) -> QueryResult<Vec<Uuid>> {
    users::table
        .find(user_id)
        .select(select_blocked_user_ids!())
        .get_result(connection)
        .await
}
