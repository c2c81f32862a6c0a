//! The life cycle of a report group. Call each function in a transaction.

use chrono::{DateTime, Utc};
use diesel::{
    dsl::{And, Eq},
    prelude::*,
};
use diesel_async::RunQueryDsl;
use uuid::Uuid;

use super::{
    ContentSnapshot, ReportStatus, ReportTargetType, Target,
    target_content::{TargetContent, load_target_content},
};
use crate::{
    features::{
        mail::{Mail, enqueue_mail},
        uploads::release_uploads,
    },
    infrastructure::{
        database::DatabaseConnection,
        error::{ApiError, ApiResult},
        schema::{report_groups as groups, reports},
    },
};

#[derive(Queryable, Selectable)]
#[diesel(table_name = groups)]
pub struct ReportGroupRow {
    pub id: Uuid,
    #[diesel(select_expression = (groups::target_type, groups::target_id))]
    pub target: Target,
    pub author_id: Option<Uuid>,
    pub status: ReportStatus,
    pub target_hidden: bool,
    pub report_count: i32,
    pub created_at: DateTime<Utc>,
}

impl ReportGroupRow {
    pub async fn mail_author(
        &self,
        connection: &mut DatabaseConnection,
        mail: Mail,
    ) -> ApiResult<()> {
        match self.author_id {
            Some(author_id) => enqueue_mail(connection, author_id, mail).await,
            None => Ok(()),
        }
    }
}

type HasTarget = And<Eq<groups::target_type, ReportTargetType>, Eq<groups::target_id, String>>;

pub fn has_target(target: Target) -> HasTarget {
    groups::target_type
        .eq(target.get_type())
        .and(groups::target_id.eq(target.format_id()))
}

/// Locks the target's open group, which it creates if there is none.
pub async fn lock_open_group(
    connection: &mut DatabaseConnection,
    content: &TargetContent,
) -> QueryResult<ReportGroupRow> {
    diesel::insert_into(groups::table)
        .values((
            groups::target_type.eq(content.target.get_type()),
            groups::target_id.eq(content.target.format_id()),
            groups::author_id.eq(content.author_id),
        ))
        .on_conflict((groups::target_type, groups::target_id))
        .filter_target(groups::decided_at.is_null())
        // Unlike DO NOTHING, an update that changes nothing locks and returns the existing row.
        .do_update()
        .set(groups::report_count.eq(groups::report_count))
        .returning(ReportGroupRow::as_returning())
        .get_result(connection)
        .await
}

pub async fn lock_group(
    connection: &mut DatabaseConnection,
    group_id: Uuid,
) -> ApiResult<ReportGroupRow> {
    groups::table
        .find(group_id)
        .select(ReportGroupRow::as_select())
        .for_no_key_update()
        .get_result(connection)
        .await
        .optional()?
        .ok_or_else(|| ApiError::not_found("report group"))
}

/// Records the decision on a locked group and removes its snapshots.
pub async fn close_group(
    connection: &mut DatabaseConnection,
    group: &ReportGroupRow,
    status: ReportStatus,
    target_hidden: bool,
) -> ApiResult<()> {
    let dismissed_content = match status {
        ReportStatus::Dismissed => load_target_content(connection, group.target).await?,
        _ => None,
    };
    let content_hash = dismissed_content.map(|content| content.calculate_hash());
    diesel::update(groups::table.find(group.id))
        .set((
            groups::status.eq(status),
            groups::target_hidden.eq(target_hidden),
            groups::decided_at.eq(Utc::now()),
            groups::dismissed_content_hash.eq(content_hash),
        ))
        .execute(connection)
        .await?;
    remove_snapshots(connection, &[group.id]).await
}

/// Call this before purging a user. Their groups go with them, and the snapshots may refer to
/// other users' uploads, such as a forwarded image.
pub async fn release_author_snapshots(
    connection: &mut DatabaseConnection,
    author_id: Uuid,
) -> ApiResult<()> {
    let group_ids: Vec<Uuid> = groups::table
        .filter(groups::author_id.eq(author_id))
        .select(groups::id)
        .for_no_key_update()
        .load(connection)
        .await?;
    remove_snapshots(connection, &group_ids).await
}

async fn remove_snapshots(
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
