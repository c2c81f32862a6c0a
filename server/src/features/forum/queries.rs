use diesel::{dsl::exists, prelude::*};
use diesel_async::RunQueryDsl;
use uuid::Uuid;

use crate::{
    features::access::{ContentStatus, Viewer},
    infrastructure::{
        database::DatabaseConnection,
        error::{ApiError, ApiResult, ErrorCode},
        schema::{comments, threads},
    },
};

/// Whether `$viewer` may read a row of `threads` or `comments`. Posts outlive their author's
/// account, so the post's status takes the place of the account's in the shared predicate.
macro_rules! is_post_visible {
    ($table:ident, $viewer:expr) => {{
        use $crate::features::access::{ContentStatus::Visible, is_visible_to_viewer};
        let author_id = $table::author_id.assume_not_null();
        is_visible_to_viewer(author_id, $table::status.eq(Visible), $viewer)
            .or($table::author_id.is_null().and($table::status.eq(Visible)))
            .or(author_id.eq($viewer.user_id))
    }};
}
pub(super) use is_post_visible;

/// Returns the thread's status, which is hidden only for its author.
pub async fn require_visible_thread(
    connection: &mut DatabaseConnection,
    viewer: &Viewer,
    thread_id: Uuid,
) -> ApiResult<ContentStatus> {
    threads::table
        .find(thread_id)
        .filter(is_post_visible!(threads, viewer))
        .select(threads::status)
        .get_result(connection)
        .await
        .optional()?
        .ok_or_else(|| ApiError::not_found("thread"))
}

pub async fn require_visible_comment(
    connection: &mut DatabaseConnection,
    viewer: &Viewer,
    comment_id: Uuid,
) -> ApiResult<()> {
    let comment = comments::table
        .find(comment_id)
        .inner_join(threads::table)
        .filter(is_post_visible!(comments, viewer))
        .filter(is_post_visible!(threads, viewer));
    if diesel::select(exists(comment))
        .get_result(connection)
        .await?
    {
        Ok(())
    } else {
        Err(ApiError::not_found("comment"))
    }
}

/// Returns false if the thread is gone or has that status already.
pub async fn set_thread_status(
    connection: &mut DatabaseConnection,
    thread_id: Uuid,
    status: ContentStatus,
) -> ApiResult<bool> {
    let row_count = diesel::update(threads::table.find(thread_id))
        .filter(threads::status.ne(status))
        .set(threads::status.eq(status))
        .execute(connection)
        .await?;
    Ok(row_count > 0)
}

/// Returns false if the comment is gone or has that status already. Call it in a transaction.
pub async fn set_comment_status(
    connection: &mut DatabaseConnection,
    comment_id: Uuid,
    status: ContentStatus,
) -> ApiResult<bool> {
    lock_parent_thread(connection, comment_id).await?;
    let row_count = diesel::update(comments::table.find(comment_id))
        .filter(comments::status.ne(status))
        .set(comments::status.eq(status))
        .execute(connection)
        .await?;
    Ok(row_count > 0)
}

/// Deleting a thread locks it before its comments. A change to a comment updates the thread
/// too, so it must lock them in the same order.
pub(super) async fn lock_parent_thread(
    connection: &mut DatabaseConnection,
    comment_id: Uuid,
) -> QueryResult<()> {
    let thread_id = comments::table.find(comment_id).select(comments::thread_id);
    threads::table
        .filter(threads::id.eq_any(thread_id))
        .select(threads::id)
        .for_no_key_update()
        .execute(connection)
        .await?;
    Ok(())
}

pub(super) fn create_id_conflict_error() -> ApiError {
    ApiError::new(ErrorCode::InvalidRequest, "id belongs to another post")
}
