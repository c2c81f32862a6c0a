use std::time::Duration;

use actix_web::{post, web::Json};
use diesel::{dsl::exists, prelude::*};
use diesel_async::{AsyncConnection, RunQueryDsl};

use super::{
    ReportGroupRow, Target,
    evidence::collect_evidence,
    groups::{has_target, lock_open_group},
    models::{Report, ReportInput},
    set_target_hidden,
    target_content::TargetContent,
};
use crate::{
    features::{access::Viewer, mail::Mail, uploads::retain_uploads},
    infrastructure::{
        database::DatabaseConnection,
        error::{ApiError, ApiResult},
        event_bus::Event,
        rate_limit::RateLimit,
        schema::{report_groups as groups, reports},
        state::State,
        validation::JsonBody,
    },
};

const AUTO_HIDE_REPORT_COUNT: i32 = 3;
const REPORT_LIMIT: RateLimit = RateLimit::new("report", 20, Duration::from_hours(1));

/// Reports something that the viewer can see. Open reports from three users hide it until a
/// moderator decides. While the viewer's report is open, repeating the request returns it.
#[utoipa::path(request_body = ReportInput, responses((status = 200, body = Report)))]
#[post("/reports")]
pub async fn create_report(
    state: State,
    viewer: Viewer,
    body: JsonBody<ReportInput>,
) -> ApiResult<Json<Report>> {
    let input = body.validate()?;
    REPORT_LIMIT.count_request(&state, viewer.user_id).await?;
    let target = Target::parse(input.target_type, &input.target_id)
        .ok_or_else(|| ApiError::not_found("target"))?;

    let mut connection = state.database.get_connection().await?;
    // A retry must succeed even though its first attempt hid the target.
    if let Some(report) = find_open_report(&mut connection, &viewer, target)
        .await
        .optional()?
    {
        return Ok(Json(report));
    }
    let content = collect_evidence(&mut connection, &viewer, target).await?;

    let mut events = Vec::new();
    let report = connection
        .transaction(async |connection| {
            let group = lock_open_group(connection, &content).await?;
            let report_count = insert_report(connection, &viewer, &group, &input, &content).await?;
            if report_count >= AUTO_HIDE_REPORT_COUNT {
                auto_hide_target(connection, &group, &content, &mut events).await?;
            }
            ApiResult::Ok(find_open_report(connection, &viewer, target).await?)
        })
        .await?;
    for event in events {
        state.event_bus.publish_event(event);
    }
    Ok(Json(report))
}

async fn find_open_report(
    connection: &mut DatabaseConnection,
    viewer: &Viewer,
    target: Target,
) -> QueryResult<Report> {
    reports::table
        .inner_join(groups::table)
        .filter(has_target(target).and(groups::decided_at.is_null()))
        .filter(reports::reporter_id.eq(viewer.user_id))
        .select(Report::as_select())
        .get_result(connection)
        .await
}

/// Returns the group's report count, which a concurrent duplicate leaves unchanged.
async fn insert_report(
    connection: &mut DatabaseConnection,
    viewer: &Viewer,
    group: &ReportGroupRow,
    input: &ReportInput,
    content: &TargetContent,
) -> ApiResult<i32> {
    let ordinal = group.report_count + 1;
    let snapshot = serde_json::to_value(&content.snapshot).map_err(ApiError::internal)?;
    let row_count = diesel::insert_into(reports::table)
        .values((
            reports::group_id.eq(group.id),
            reports::ordinal.eq(ordinal),
            reports::reporter_id.eq(viewer.user_id),
            reports::reason.eq(input.reason),
            reports::note.eq(input.note.as_deref().filter(|note| !note.is_empty())),
            reports::snapshot.eq(snapshot),
        ))
        .on_conflict((reports::reporter_id, reports::group_id))
        .do_nothing()
        .execute(connection)
        .await?;
    if row_count == 0 {
        return Ok(group.report_count);
    }
    retain_uploads(connection, &content.snapshot.list_upload_ids()).await?;
    diesel::update(groups::table.find(group.id))
        .set(groups::report_count.eq(ordinal))
        .execute(connection)
        .await?;
    Ok(ordinal)
}

async fn auto_hide_target(
    connection: &mut DatabaseConnection,
    group: &ReportGroupRow,
    content: &TargetContent,
    events: &mut Vec<Event>,
) -> ApiResult<()> {
    let dismissal = groups::table
        .filter(has_target(group.target))
        .filter(groups::dismissed_content_hash.eq(content.calculate_hash()));
    let was_dismissed: bool = diesel::select(exists(dismissal))
        .get_result(connection)
        .await?;
    if was_dismissed || !set_target_hidden(connection, group.target, true, events).await? {
        return Ok(());
    }
    diesel::update(groups::table.find(group.id))
        .set(groups::target_hidden.eq(true))
        .execute(connection)
        .await?;
    group.mail_author(connection, Mail::ContentHidden).await
}
