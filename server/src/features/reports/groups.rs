//! The life cycle of a report group. Call each function in a transaction.

use chrono::{DateTime, Utc};
use diesel::{
    dsl::{And, Eq},
    prelude::*,
};
use diesel_async::RunQueryDsl;
use uuid::Uuid;

use super::{
    ReportStatus, ReportTargetType, Target,
    snapshots::remove_snapshots,
    target_content::{TargetContent, load_target_content},
};
use crate::{
    features::mail::{Mail, enqueue_mail},
    infrastructure::{
        database::DatabaseConnection,
        error::{ApiError, ApiResult},
        schema::report_groups as groups,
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
    loop {
        let group = upsert_open_group(connection, content).await?;
        if group.author_id == content.author_id {
            return Ok(group);
        }
        // Clients choose the ids of posts and messages, so another user can take the id of a
        // deleted one. The earlier group gives it up, or its author would be blamed for `content`.
        diesel::update(groups::table.find(group.id))
            .set(groups::target_id.eq(Uuid::new_v4().to_string()))
            .execute(connection)
            .await?;
    }
}

async fn upsert_open_group(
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
    let content_hash = dismissed_content
        .filter(|content| content.author_id == group.author_id)
        .map(|content| content.calculate_hash());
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
