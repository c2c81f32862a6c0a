//! Erasing stored snapshots. Call each function in a transaction.

use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use serde_json::json;
use uuid::Uuid;

use super::{ContentSnapshot, ReportTargetType};
use crate::{
    features::uploads::release_uploads,
    infrastructure::{
        database::DatabaseConnection,
        error::ApiResult,
        schema::{listings, report_groups as groups, reports, reviews},
    },
};

/// Call this before purging a user. Their groups go with them, and the snapshots may refer to
/// other users' uploads, such as a forwarded image.
pub async fn purge_user_snapshots(
    connection: &mut DatabaseConnection,
    user_id: Uuid,
) -> ApiResult<()> {
    let group_ids: Vec<Uuid> = groups::table
        .filter(groups::author_id.eq(user_id))
        .select(groups::id)
        .for_no_key_update()
        .load(connection)
        .await?;
    remove_snapshots(connection, &group_ids).await?;
    remove_listing_names(connection, user_id).await
}

pub async fn remove_snapshots(
    connection: &mut DatabaseConnection,
    group_ids: &[Uuid],
) -> ApiResult<()> {
    let group_reports = reports::table
        .filter(reports::group_id.eq_any(group_ids))
        .filter(reports::snapshot.is_not_null());
    let snapshots: Vec<ContentSnapshot> = group_reports
        .clone()
        .select(reports::snapshot.assume_not_null())
        .load(connection)
        .await?;
    diesel::update(group_reports)
        .set(reports::snapshot.eq(None::<serde_json::Value>))
        .execute(connection)
        .await?;
    let upload_ids: Vec<Uuid> = snapshots
        .iter()
        .flat_map(ContentSnapshot::list_upload_ids)
        .collect();
    release_uploads(connection, &upload_ids).await
}

/// The snapshot of a review names its listing, which is often named after the owner.
async fn remove_listing_names(
    connection: &mut DatabaseConnection,
    owner_id: Uuid,
) -> ApiResult<()> {
    let review_ids: Vec<Uuid> = reviews::table
        .inner_join(listings::table)
        .filter(listings::owner_id.eq(owner_id))
        .select(reviews::id)
        .load(connection)
        .await?;
    let group_ids = groups::table
        .filter(groups::target_type.eq(ReportTargetType::Review))
        .filter(groups::target_id.eq_any(review_ids.iter().map(Uuid::to_string)))
        .select(groups::id);
    diesel::update(reports::table.filter(reports::group_id.eq_any(group_ids)))
        .set(reports::snapshot.eq(reports::snapshot.concat(json!({ "parentTitle": null }))))
        .execute(connection)
        .await?;
    Ok(())
}
