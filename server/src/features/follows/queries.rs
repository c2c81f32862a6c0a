use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use uuid::Uuid;

use crate::infrastructure::{
    database::DatabaseConnection,
    error::{ApiError, ApiResult, ErrorCode},
    schema::{follows, users},
};

/// Locks two users until the transaction ends. Every change to a follow or a block takes this
/// lock, so that a follow cannot outlive a concurrent block or miss a change of status.
pub async fn lock_user_pair(
    connection: &mut DatabaseConnection,
    viewer_id: Uuid,
    user_id: Uuid,
) -> ApiResult<()> {
    if user_id == viewer_id {
        let detail = "userId must differ from the viewer's id";
        return Err(ApiError::new(ErrorCode::SelfActionRefused, detail));
    }
    let locked_ids: Vec<Uuid> = users::table
        .filter(users::id.eq_any([viewer_id, user_id]))
        .order(users::id)
        .select(users::id)
        .for_no_key_update()
        .load(connection)
        .await?;
    if !locked_ids.contains(&user_id) {
        return Err(ApiError::not_found("user"));
    }
    Ok(())
}

/// Call this after `lock_user_pair`.
pub async fn delete_follow(
    connection: &mut DatabaseConnection,
    follower_id: Uuid,
    followee_id: Uuid,
) -> ApiResult<()> {
    diesel::delete(follows::table.find((follower_id, followee_id)))
        .execute(connection)
        .await?;
    Ok(())
}
