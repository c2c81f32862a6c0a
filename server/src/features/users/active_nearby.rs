use std::time::Duration;

use actix_web::{
    get,
    web::{Json, Query},
};
use chrono::{DateTime, Utc};
use diesel::{
    dsl::{exists, not},
    prelude::*,
};
use diesel_async::RunQueryDsl;
use uuid::Uuid;

use super::{models::ActiveUser, select_user_card};
use crate::{
    features::access::{Viewer, is_user_visible},
    infrastructure::{
        error::ApiResult,
        pagination::{Page, PageQuery, is_before_bound},
        schema::{follows, users},
        state::State,
    },
};

const ACTIVITY_WINDOW: Duration = Duration::from_hours(24);

/// Members of the viewer's home city or metro area who have chat visibility on and were active
/// within 24 hours: followed members first, then the others, each by last activity. The list is
/// empty for a viewer without a home city.
#[utoipa::path(params(PageQuery), responses((status = 200, body = Page<ActiveUser>)))]
#[get("/users/active-nearby")]
pub async fn list_active_nearby(
    state: State,
    viewer: Viewer,
    page_query: Query<PageQuery>,
) -> ApiResult<Json<Page<ActiveUser>>> {
    let (bound_time, (bound_id, is_past_followed)) =
        page_query.get_upper_bound::<(Uuid, bool)>()?;
    let mut connection = state.database.get_generic_plan_connection().await?;
    let home_area_id: Option<i32> = users::table
        .find(viewer.user_id)
        .select(users::home_area_id)
        .get_result(&mut connection)
        .await?;

    let last_active_at = users::last_active_at.assume_not_null();
    let build_query = |bound: (DateTime<Utc>, Uuid)| {
        users::table
            .filter(users::chat_visible.and(last_active_at.gt(Utc::now() - ACTIVITY_WINDOW)))
            .filter(is_user_visible(&viewer))
            .filter(users::hidden.eq(false).and(users::id.ne(viewer.user_id)))
            .filter(is_before_bound!(last_active_at, users::id, bound))
            .order((last_active_at.desc(), users::id.desc()))
            .limit(page_query.get_row_limit())
            .select((select_user_card!(viewer), last_active_at))
    };
    let is_followed = exists(
        follows::table
            .filter(follows::follower_id.eq(viewer.user_id))
            .filter(follows::followee_id.eq(users::id)),
    );

    // One query that sorted by the follow would read every active member of the area.
    let mut rows: Vec<ActiveUser> = Vec::new();
    let mut bound = (bound_time, bound_id);
    if !is_past_followed && home_area_id.is_some() {
        // Unlike `=`, this operator uses no index, so the plan starts from the viewer's follows.
        let is_in_area = users::home_area_id.is_not_distinct_from(home_area_id);
        let followed_users = build_query(bound).filter(is_in_area).filter(is_followed);
        rows = followed_users.load(&mut connection).await?;
        bound = PageQuery::default().get_upper_bound()?;
    }
    let other_users = build_query(bound)
        .filter(users::home_area_id.eq(home_area_id))
        .filter(not(is_followed));
    rows.extend(other_users.load::<ActiveUser>(&mut connection).await?);

    Ok(Json(page_query.build_page(rows, |user| {
        let ActiveUser {
            card,
            last_active_at,
        } = user;
        (*last_active_at, (card.summary.id, !card.is_followed))
    })))
}
