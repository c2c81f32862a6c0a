use std::time::Duration;

use actix_web::{
    HttpResponse, delete, get, post,
    web::{Json, Path, Query},
};
use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use uuid::Uuid;

use super::{
    models::{Thread, ThreadCard, ThreadInput},
    queries::{create_id_conflict_error, is_post_visible},
};
use crate::{
    features::access::Viewer,
    infrastructure::{
        error::{ApiError, ApiResult},
        pagination::{Page, PageQuery, is_before_bound},
        rate_limit::RateLimit,
        schema::{threads, users},
        state::{AppState, State},
        validation::JsonBody,
    },
};

const THREAD_LIMIT: RateLimit = RateLimit::new("thread", 10, Duration::from_hours(1));

/// Threads by last activity, newest first.
#[utoipa::path(params(PageQuery), responses((status = 200, body = Page<ThreadCard>)))]
#[get("/threads")]
pub async fn list_threads(
    state: State,
    viewer: Viewer,
    page_query: Query<PageQuery>,
) -> ApiResult<Json<Page<ThreadCard>>> {
    let bound = page_query.get_upper_bound::<Uuid>()?;
    let rows: Vec<ThreadCard> = threads::table
        .left_join(users::table)
        .filter(is_post_visible!(threads, &viewer))
        .filter(is_before_bound!(
            threads::last_activity_at,
            threads::id,
            bound
        ))
        .order((threads::last_activity_at.desc(), threads::id.desc()))
        .limit(page_query.get_row_limit())
        .select(ThreadCard::as_select())
        .load(&mut state.database.get_connection().await?)
        .await?;
    let page = page_query.build_page(rows, |thread| (thread.last_activity_at, thread.id));
    Ok(Json(page))
}

#[utoipa::path(responses((status = 200, body = Thread)))]
#[get("/threads/{id}")]
pub async fn get_thread(state: State, viewer: Viewer, id: Path<Uuid>) -> ApiResult<Json<Thread>> {
    threads::table
        .find(*id)
        .left_join(users::table)
        .filter(is_post_visible!(threads, &viewer))
        .select(Thread::as_select())
        .get_result(&mut state.database.get_generic_plan_connection().await?)
        .await
        .optional()?
        .map(Json)
        .ok_or_else(|| ApiError::not_found("thread"))
}

#[utoipa::path(request_body = ThreadInput, responses((status = 200, body = Thread)))]
#[post("/threads")]
pub async fn create_thread(
    state: State,
    viewer: Viewer,
    body: JsonBody<ThreadInput>,
) -> ApiResult<Json<Thread>> {
    let input = body.validate()?;
    let thread_id = input.id.unwrap_or_else(Uuid::new_v4);
    // A retry of a stored thread succeeds even past the rate limit.
    if let Some(thread) = find_own_thread(&state, &viewer, thread_id).await? {
        return Ok(Json(thread));
    }
    THREAD_LIMIT.count_request(&state, viewer.user_id).await?;
    diesel::insert_into(threads::table)
        .values((
            threads::id.eq(thread_id),
            threads::author_id.eq(viewer.user_id),
            threads::title.eq(&*input.title),
            threads::body.eq(&*input.body),
        ))
        .on_conflict_do_nothing()
        .execute(&mut state.database.get_connection().await?)
        .await?;
    let thread = find_own_thread(&state, &viewer, thread_id).await?;
    thread.map(Json).ok_or_else(create_id_conflict_error)
}

/// Deletes one of the viewer's threads, with its comments.
#[utoipa::path(responses((status = 204)))]
#[delete("/threads/{id}")]
pub async fn delete_thread(
    state: State,
    viewer: Viewer,
    id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let row_count = diesel::delete(threads::table.find(*id))
        .filter(threads::author_id.eq(viewer.user_id))
        .execute(&mut state.database.get_connection().await?)
        .await?;
    if row_count == 0 {
        return Err(ApiError::not_found("thread"));
    }
    Ok(HttpResponse::NoContent().finish())
}

async fn find_own_thread(
    state: &AppState,
    viewer: &Viewer,
    thread_id: Uuid,
) -> ApiResult<Option<Thread>> {
    Ok(threads::table
        .find(thread_id)
        .left_join(users::table)
        .filter(threads::author_id.eq(viewer.user_id))
        .select(Thread::as_select())
        .get_result(&mut state.database.get_generic_plan_connection().await?)
        .await
        .optional()?)
}
