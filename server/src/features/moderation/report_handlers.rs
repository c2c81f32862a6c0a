use actix_web::{
    HttpResponse, post,
    web::{Json, Path},
};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::report_decisions::{Decision, decide_group};
use crate::{
    features::access::Moderator,
    infrastructure::{
        error::{ApiResult, ErrorCode},
        language::Language,
        state::State,
        validation::{JsonBody, check_item_count},
    },
};

#[derive(Deserialize, ToSchema, Validate)]
#[garde(context(Language))]
pub struct BulkDismissal {
    /// At most 100 report group ids.
    #[garde(custom(check_item_count(100)))]
    ids: Vec<Uuid>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BulkDismissalResult {
    dismissed_ids: Vec<Uuid>,
}

/// Dismisses several groups, each in its own transaction. It skips groups that are no longer
/// open, so a retry after a failure completes the rest.
#[utoipa::path(request_body = BulkDismissal, responses((status = 200, body = BulkDismissalResult)))]
#[post("/moderation/reports/dismiss")]
pub async fn dismiss_report_groups(
    state: State,
    Moderator(moderator): Moderator,
    body: JsonBody<BulkDismissal>,
) -> ApiResult<Json<BulkDismissalResult>> {
    let mut dismissed_ids = Vec::new();
    for id in body.validate()?.ids {
        match decide_group(&state, &moderator, id, Decision::Dismiss).await {
            Ok(()) => dismissed_ids.push(id),
            Err(error) if matches!(error.code, ErrorCode::AlreadyDecided | ErrorCode::NotFound) => {
            }
            Err(error) => return Err(error),
        }
    }
    Ok(Json(BulkDismissalResult { dismissed_ids }))
}

/// Closes the reports and restores an auto-hidden target. Reports cannot hide that target again
/// until it is edited.
#[utoipa::path(responses((status = 204)))]
#[post("/moderation/reports/{id}/dismiss")]
pub async fn dismiss_report_group(
    state: State,
    Moderator(moderator): Moderator,
    id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    decide_group(&state, &moderator, *id, Decision::Dismiss).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Closes the reports, hides the target and mails its author.
#[utoipa::path(responses((status = 204)))]
#[post("/moderation/reports/{id}/hide")]
pub async fn hide_reported_target(
    state: State,
    Moderator(moderator): Moderator,
    id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    decide_group(&state, &moderator, *id, Decision::Hide).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Closes the reports, hides the target and suspends its author.
#[utoipa::path(responses((status = 204)))]
#[post("/moderation/reports/{id}/suspend")]
pub async fn suspend_reported_author(
    state: State,
    Moderator(moderator): Moderator,
    id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    decide_group(&state, &moderator, *id, Decision::Suspend).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Restores a target that a moderator hid, and turns the decision into a dismissal.
#[utoipa::path(responses((status = 204)))]
#[post("/moderation/reports/{id}/restore")]
pub async fn restore_hidden_target(
    state: State,
    Moderator(moderator): Moderator,
    id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    decide_group(&state, &moderator, *id, Decision::Restore).await?;
    Ok(HttpResponse::NoContent().finish())
}
