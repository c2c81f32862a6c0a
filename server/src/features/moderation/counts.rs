use actix_web::{get, web::Json};
use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use serde::Serialize;
use utoipa::ToSchema;

use super::{
    own_content::load_group_predicate, pending_listings::is_listing_pending,
    verification_queue::is_request_pending,
};
use crate::{
    features::access::Moderator,
    infrastructure::{
        error::ApiResult,
        schema::{listings, report_groups, verification_requests},
        state::State,
    },
};

/// The number of items that wait for a decision.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct QueueCounts {
    /// Reported targets, however many reports each has.
    reports: i64,
    listings: i64,
    verification_requests: i64,
}

#[utoipa::path(responses((status = 200, body = QueueCounts)))]
#[get("/moderation/counts")]
pub async fn get_queue_counts(
    state: State,
    Moderator(moderator): Moderator,
) -> ApiResult<Json<QueueCounts>> {
    let mut connection = state.database.get_connection().await?;
    let open_groups = report_groups::table
        .filter(report_groups::decided_at.is_null())
        .filter(load_group_predicate(&mut connection, &moderator).await?);
    let pending_listings = listings::table.filter(is_listing_pending());
    let pending_requests = verification_requests::table
        .inner_join(listings::table)
        .filter(is_request_pending());
    Ok(Json(QueueCounts {
        reports: open_groups.count().get_result(&mut connection).await?,
        listings: pending_listings.count().get_result(&mut connection).await?,
        verification_requests: pending_requests.count().get_result(&mut connection).await?,
    }))
}
