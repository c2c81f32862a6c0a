use std::collections::HashMap;

use actix_web::{
    HttpResponse, get,
    web::{Json, Path, Query},
};
use chrono::{DateTime, Utc};
use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{own_content::load_group_predicate, suspensions::is_user_suspendable};
use crate::{
    features::{
        access::{Moderator, UserSummary, Viewer},
        reports::{
            ContentSnapshot, ReportGroupRow, ReportReason, ReportStatus, ReportTargetType,
            insert_mentioned_names,
        },
        uploads::{FileVariant, respond_with_private_image},
    },
    infrastructure::{
        database::DatabaseConnection,
        error::{ApiError, ApiResult},
        pagination::{Page, PageQuery, is_after_bound},
        schema::{report_groups as groups, reports, users},
        state::State,
    },
};

const MAX_LISTED_REPORT_COUNT: i32 = 20;

/// The open reports on one target.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReportGroup {
    id: Uuid,
    target_type: ReportTargetType,
    target_id: String,
    /// The target's author or owner, or the user who is the target.
    author: UserSummary,
    can_suspend_author: bool,
    auto_hidden: bool,
    report_count: i32,
    /// The first 20 reports, oldest first.
    reports: Vec<QueuedReport>,
    created_at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema, Queryable, Selectable)]
#[serde(rename_all = "camelCase")]
#[diesel(table_name = reports)]
struct QueuedReport {
    id: Uuid,
    /// Null for a purged reporter, and in reports about the moderator who asks.
    #[diesel(embed)]
    #[schema(required)]
    reporter: Option<Reporter>,
    reason: ReportReason,
    #[schema(required)]
    note: Option<String>,
    #[diesel(select_expression = reports::snapshot.assume_not_null())]
    snapshot: ContentSnapshot,
    created_at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema, Queryable, Selectable)]
#[serde(rename_all = "camelCase")]
#[diesel(table_name = users)]
struct Reporter {
    #[serde(flatten)]
    #[diesel(embed)]
    summary: UserSummary,
    #[diesel(column_name = created_at)]
    account_created_at: DateTime<Utc>,
}

type GroupWithAuthor = (ReportGroupRow, Option<UserSummary>, Option<bool>);

/// Open reports grouped by target: auto-hidden targets first, then the others, each oldest first.
#[utoipa::path(params(PageQuery), responses((status = 200, body = Page<ReportGroup>)))]
#[get("/moderation/reports")]
pub async fn list_report_groups(
    state: State,
    Moderator(moderator): Moderator,
    page_query: Query<PageQuery>,
) -> ApiResult<Json<Page<ReportGroup>>> {
    let mut connection = state.database.get_connection().await?;
    let page = load_group_page(&mut connection, &moderator, &page_query).await?;
    let group_ids: Vec<Uuid> = page.items.iter().map(|(group, ..)| group.id).collect();
    let mut reports_by_group = load_reports(&mut connection, &moderator, &group_ids).await?;
    Ok(Json(page.map_items(|(group, author, is_suspendable)| {
        ReportGroup {
            id: group.id,
            target_type: group.target.get_type(),
            target_id: group.target.format_id(),
            author: author.unwrap_or_else(UserSummary::new_deleted),
            can_suspend_author: is_suspendable.unwrap_or(false),
            auto_hidden: group.target_hidden,
            report_count: group.report_count,
            reports: reports_by_group.remove(&group.id).unwrap_or_default(),
            created_at: group.created_at,
        }
    })))
}

/// An image of one of the group's snapshots. It is not found after the decision.
#[utoipa::path(
    params(("id" = Uuid, Path), ("imageId" = Uuid, Path), ("variant" = inline(FileVariant), Path)),
    responses((status = 200, content_type = "image/jpeg"))
)]
#[get("/moderation/reports/{id}/images/{imageId}/{variant}")]
pub async fn get_snapshot_image(
    state: State,
    _moderator: Moderator,
    path: Path<(Uuid, Uuid, FileVariant)>,
) -> ApiResult<HttpResponse> {
    let (group_id, image_id, variant) = path.into_inner();
    let snapshots: Vec<Option<ContentSnapshot>> = reports::table
        .filter(reports::group_id.eq(group_id))
        .filter(reports::ordinal.le(MAX_LISTED_REPORT_COUNT))
        .select(reports::snapshot)
        .load(&mut state.database.get_connection().await?)
        .await?;
    let mut upload_ids = snapshots
        .iter()
        .flatten()
        .flat_map(ContentSnapshot::list_upload_ids);
    if !upload_ids.any(|upload_id| upload_id == image_id) {
        return Err(ApiError::not_found("file"));
    }
    respond_with_private_image(&state, image_id, variant).await
}

async fn load_group_page(
    connection: &mut DatabaseConnection,
    moderator: &Viewer,
    page_query: &PageQuery,
) -> ApiResult<Page<GroupWithAuthor>> {
    let is_decidable = load_group_predicate(connection, moderator).await?;
    let build_query = |is_auto_hidden: bool, bound: (DateTime<Utc>, Uuid)| {
        groups::table
            .left_join(users::table)
            .filter(groups::status.eq(ReportStatus::Open))
            .filter(is_decidable)
            .filter(groups::target_hidden.eq(is_auto_hidden))
            .filter(is_after_bound!(groups::created_at, groups::id, bound))
            .order((groups::created_at, groups::id))
            .limit(page_query.get_row_limit())
            .select((
                ReportGroupRow::as_select(),
                Option::<UserSummary>::as_select(),
                is_user_suspendable().nullable(),
            ))
    };

    let (bound_time, (bound_id, is_past_hidden)) = page_query.get_lower_bound::<(Uuid, bool)>()?;
    let mut bound = (bound_time, bound_id);
    let mut rows: Vec<GroupWithAuthor> = Vec::new();
    if !is_past_hidden {
        rows = build_query(true, bound).load(connection).await?;
        bound = PageQuery::default().get_lower_bound()?;
    }
    let other_rows: Vec<GroupWithAuthor> = build_query(false, bound).load(connection).await?;
    rows.extend(other_rows);
    Ok(page_query.build_page(rows, |(group, ..)| {
        (group.created_at, (group.id, !group.target_hidden))
    }))
}

async fn load_reports(
    connection: &mut DatabaseConnection,
    moderator: &Viewer,
    group_ids: &[Uuid],
) -> QueryResult<HashMap<Uuid, Vec<QueuedReport>>> {
    // Nobody learns who reported them, moderators included.
    let is_known_reporter = reports::reporter_id
        .eq(users::id.nullable())
        .and(groups::author_id.is_distinct_from(moderator.user_id));
    let mut rows: Vec<(Uuid, QueuedReport)> = reports::table
        .inner_join(groups::table)
        .left_join(users::table.on(is_known_reporter))
        .filter(reports::group_id.eq_any(group_ids))
        .filter(reports::ordinal.le(MAX_LISTED_REPORT_COUNT))
        .filter(reports::snapshot.is_not_null())
        .order(reports::ordinal)
        .select((reports::group_id, QueuedReport::as_select()))
        .load(connection)
        .await?;
    let snapshots = rows.iter_mut().map(|(_, report)| &mut report.snapshot);
    insert_mentioned_names(connection, snapshots).await?;

    let mut reports_by_group: HashMap<Uuid, Vec<QueuedReport>> = HashMap::new();
    for (group_id, report) in rows {
        reports_by_group.entry(group_id).or_default().push(report);
    }
    Ok(reports_by_group)
}
