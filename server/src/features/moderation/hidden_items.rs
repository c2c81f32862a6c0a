use actix_web::{
    get,
    web::{Json, Query},
};
use chrono::{DateTime, Utc};
use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    features::{
        access::{Moderator, UserSummary},
        reports::{
            ReportGroupRow, ReportTargetType, Target, insert_mentioned_names, load_target_contents,
        },
    },
    infrastructure::{
        error::ApiResult,
        pagination::{Page, PageQuery, is_before_bound},
        schema::{report_groups as groups, users},
        state::State,
    },
};

/// A target that a moderator hid, with its current text.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct HiddenItem {
    /// The id of the report group whose decision hid the target.
    id: Uuid,
    target_type: ReportTargetType,
    target_id: String,
    author: UserSummary,
    #[schema(required)]
    title: Option<String>,
    text: String,
    hidden_at: DateTime<Utc>,
}

/// Hidden targets, last hidden first. Targets that their authors have deleted since are omitted,
/// so a page can be shorter than `limit`.
#[utoipa::path(params(PageQuery), responses((status = 200, body = Page<HiddenItem>)))]
#[get("/moderation/hidden-items")]
pub async fn list_hidden_items(
    state: State,
    _moderator: Moderator,
    page_query: Query<PageQuery>,
) -> ApiResult<Json<Page<HiddenItem>>> {
    let bound = page_query.get_upper_bound::<Uuid>()?;
    let decided_at = groups::decided_at.assume_not_null();
    let mut connection = state.database.get_connection().await?;
    let rows: Vec<(ReportGroupRow, DateTime<Utc>, Option<UserSummary>)> = groups::table
        .left_join(users::table)
        .filter(groups::target_hidden)
        .filter(is_before_bound!(decided_at, groups::id, bound))
        .order((decided_at.desc(), groups::id.desc()))
        .limit(page_query.get_row_limit())
        .select((
            ReportGroupRow::as_select(),
            decided_at,
            Option::<UserSummary>::as_select(),
        ))
        .load(&mut connection)
        .await?;
    let Page { items, next_cursor } =
        page_query.build_page(rows, |(group, hidden_at, _)| (*hidden_at, group.id));

    let targets: Vec<Target> = items.iter().map(|(group, ..)| group.target).collect();
    let mut contents = load_target_contents(&mut connection, &targets).await?;
    let snapshots = contents.values_mut().map(|content| &mut content.snapshot);
    insert_mentioned_names(&mut connection, snapshots).await?;
    let items = items.into_iter().filter_map(|(group, hidden_at, author)| {
        // Another user may have taken the id of a deleted target.
        let content = contents.get(&group.target);
        let snapshot = &content
            .filter(|content| content.author_id == group.author_id)?
            .snapshot;
        Some(HiddenItem {
            id: group.id,
            target_type: group.target.get_type(),
            target_id: group.target.format_id(),
            author: author.unwrap_or_else(UserSummary::new_deleted),
            title: snapshot.title.clone(),
            text: snapshot.text.clone(),
            hidden_at,
        })
    });
    Ok(Json(Page {
        items: items.collect(),
        next_cursor,
    }))
}
