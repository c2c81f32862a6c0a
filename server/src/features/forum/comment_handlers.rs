use std::time::Duration;

use actix_web::{
    HttpResponse, delete, get, post,
    web::{Json, Path, Query},
};
use diesel::prelude::*;
use diesel_async::{AsyncConnection, RunQueryDsl};
use uuid::Uuid;

use super::{
    models::{Comment, CommentInput},
    queries::{create_id_conflict_error, is_post_visible, lock_parent_thread},
    require_visible_thread,
};
use crate::{
    features::access::{ContentStatus, Viewer},
    infrastructure::{
        error::{ApiError, ApiResult},
        pagination::{Page, PageQuery, is_after_bound},
        rate_limit::RateLimit,
        schema::{comments, users},
        state::{AppState, State},
        validation::JsonBody,
    },
};

const COMMENT_LIMIT: RateLimit = RateLimit::new("comment", 30, Duration::from_mins(10));

/// A thread's comments, oldest first.
#[utoipa::path(params(PageQuery), responses((status = 200, body = Page<Comment>)))]
#[get("/threads/{id}/comments")]
pub async fn list_comments(
    state: State,
    viewer: Viewer,
    id: Path<Uuid>,
    page_query: Query<PageQuery>,
) -> ApiResult<Json<Page<Comment>>> {
    let bound = page_query.get_lower_bound::<Uuid>()?;
    let mut connection = state.database.get_generic_plan_connection().await?;
    require_visible_thread(&mut connection, &viewer, *id).await?;
    let rows: Vec<Comment> = comments::table
        .left_join(users::table)
        .filter(comments::thread_id.eq(*id))
        .filter(is_post_visible!(comments, &viewer))
        .filter(is_after_bound!(comments::created_at, comments::id, bound))
        .order((comments::created_at, comments::id))
        .limit(page_query.get_row_limit())
        .select(Comment::as_select())
        .load(&mut connection)
        .await?;
    let page = page_query.build_page(rows, |comment| (comment.created_at, comment.id));
    Ok(Json(page))
}

#[utoipa::path(request_body = CommentInput, responses((status = 200, body = Comment)))]
#[post("/threads/{id}/comments")]
pub async fn create_comment(
    state: State,
    viewer: Viewer,
    id: Path<Uuid>,
    body: JsonBody<CommentInput>,
) -> ApiResult<Json<Comment>> {
    let input = body.validate()?;
    let comment_id = input.id.unwrap_or_else(Uuid::new_v4);
    // A retry of a stored comment succeeds even past the rate limit.
    if let Some(comment) = find_own_comment(&state, &viewer, *id, comment_id).await? {
        return Ok(Json(comment));
    }
    COMMENT_LIMIT.count_request(&state, viewer.user_id).await?;

    let mut connection = state.database.get_generic_plan_connection().await?;
    if require_visible_thread(&mut connection, &viewer, *id).await? == ContentStatus::Hidden {
        return Err(ApiError::not_found("thread"));
    }
    diesel::insert_into(comments::table)
        .values((
            comments::id.eq(comment_id),
            comments::thread_id.eq(*id),
            comments::author_id.eq(viewer.user_id),
            comments::text.eq(&*input.text),
        ))
        .on_conflict_do_nothing()
        .execute(&mut connection)
        .await?;
    drop(connection);

    let comment = find_own_comment(&state, &viewer, *id, comment_id).await?;
    comment.map(Json).ok_or_else(create_id_conflict_error)
}

/// Deletes one of the viewer's comments, even in a thread that the viewer can no longer see.
#[utoipa::path(responses((status = 204)))]
#[delete("/comments/{id}")]
pub async fn delete_comment(
    state: State,
    viewer: Viewer,
    id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let mut connection = state.database.get_connection().await?;
    let row_count = connection
        .transaction(async |connection| {
            lock_parent_thread(connection, *id).await?;
            diesel::delete(comments::table.find(*id))
                .filter(comments::author_id.eq(viewer.user_id))
                .execute(connection)
                .await
        })
        .await?;
    if row_count == 0 {
        return Err(ApiError::not_found("comment"));
    }
    Ok(HttpResponse::NoContent().finish())
}

async fn find_own_comment(
    state: &AppState,
    viewer: &Viewer,
    thread_id: Uuid,
    comment_id: Uuid,
) -> ApiResult<Option<Comment>> {
    Ok(comments::table
        .find(comment_id)
        .left_join(users::table)
        .filter(comments::thread_id.eq(thread_id))
        .filter(comments::author_id.eq(viewer.user_id))
        .select(Comment::as_select())
        .get_result(&mut state.database.get_generic_plan_connection().await?)
        .await
        .optional()?)
}
