use std::collections::HashMap;

use actix_web::{
    get,
    web::{Json, Query},
};
use chrono::{DateTime, Utc};
use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use diesel_derive_enum::DbEnum;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    features::{
        access::{Moderator, UserSummary, Viewer, load_user_summaries},
        reports::{ReportTargetType, Target},
    },
    infrastructure::{
        database::DatabaseConnection,
        error::ApiResult,
        language::Language,
        pagination::{Page, PageQuery, is_before_bound},
        schema::{listings, moderation_actions as actions},
        state::State,
        text::Text,
        validation::check_length,
    },
};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, DbEnum)]
#[serde(rename_all = "snake_case")]
#[ExistingTypePath = "crate::infrastructure::schema::sql_types::ModerationActionKind"]
pub enum ModerationActionKind {
    ApproveListing,
    RejectListing,
    ApproveVerification,
    RejectVerification,
    Dismiss,
    Hide,
    Restore,
    Suspend,
    Unsuspend,
}

pub struct NewAction<'a> {
    pub kind: ModerationActionKind,
    pub target: Target,
    pub author_id: Option<Uuid>,
    pub reason: Option<&'a str>,
}

#[derive(Queryable, Selectable)]
#[diesel(table_name = actions)]
struct ActionRow {
    id: Uuid,
    moderator_id: Option<Uuid>,
    kind: ModerationActionKind,
    #[diesel(select_expression = (actions::target_type, actions::target_id))]
    target: Target,
    author_id: Option<Uuid>,
    reason: Option<String>,
    created_at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ModerationAction {
    id: Uuid,
    moderator: UserSummary,
    kind: ModerationActionKind,
    target_type: ReportTargetType,
    target_id: String,
    /// The target's author or owner, or the user who is the target.
    author: UserSummary,
    /// The current name, when the target is a listing that still exists.
    #[schema(required)]
    listing_name: Option<String>,
    /// The reason for a rejection.
    #[schema(required)]
    reason: Option<String>,
    created_at: DateTime<Utc>,
}

/// A garde rule for the reason of a rejection.
pub fn check_reason(reason: &Text, language: &Language) -> garde::Result {
    check_length(1, 500)(reason, language)
}

/// Call this in the transaction that performs the action.
pub async fn record_action(
    connection: &mut DatabaseConnection,
    moderator: &Viewer,
    action: NewAction<'_>,
) -> ApiResult<()> {
    diesel::insert_into(actions::table)
        .values((
            actions::moderator_id.eq(moderator.user_id),
            actions::kind.eq(action.kind),
            actions::target_type.eq(action.target.get_type()),
            actions::target_id.eq(action.target.format_id()),
            actions::author_id.eq(action.author_id),
            actions::reason.eq(action.reason),
        ))
        .execute(connection)
        .await?;
    Ok(())
}

/// Every moderator's actions, newest first.
#[utoipa::path(params(PageQuery), responses((status = 200, body = Page<ModerationAction>)))]
#[get("/moderation/actions")]
pub async fn list_moderation_actions(
    state: State,
    _moderator: Moderator,
    page_query: Query<PageQuery>,
) -> ApiResult<Json<Page<ModerationAction>>> {
    let bound = page_query.get_upper_bound::<Uuid>()?;
    let mut connection = state.database.get_connection().await?;
    let rows: Vec<ActionRow> = actions::table
        .filter(is_before_bound!(actions::created_at, actions::id, bound))
        .order((actions::created_at.desc(), actions::id.desc()))
        .limit(page_query.get_row_limit())
        .select(ActionRow::as_select())
        .load(&mut connection)
        .await?;

    let user_ids: Vec<Uuid> = rows
        .iter()
        .flat_map(|row| [row.moderator_id, row.author_id])
        .flatten()
        .collect();
    let users_by_id = load_user_summaries(&mut connection, &user_ids).await?;
    let get_user = |user_id: Option<Uuid>| {
        let user = user_id.and_then(|id| users_by_id.get(&id).cloned());
        user.unwrap_or_else(UserSummary::new_deleted)
    };
    let listing_names = load_listing_names(&mut connection, &rows).await?;

    let page = page_query.build_page(rows, |row| (row.created_at, row.id));
    Ok(Json(page.map_items(|row| ModerationAction {
        id: row.id,
        moderator: get_user(row.moderator_id),
        kind: row.kind,
        target_type: row.target.get_type(),
        target_id: row.target.format_id(),
        author: get_user(row.author_id),
        listing_name: listing_names.get(&row.target).cloned(),
        reason: row.reason,
        created_at: row.created_at,
    })))
}

async fn load_listing_names(
    connection: &mut DatabaseConnection,
    rows: &[ActionRow],
) -> QueryResult<HashMap<Target, String>> {
    let listing_ids = rows.iter().filter_map(|row| row.target.get_listing_id());
    let names: Vec<(i32, String)> = listings::table
        .filter(listings::id.eq_any(listing_ids))
        .select((listings::id, listings::name))
        .load(connection)
        .await?;
    Ok(names
        .into_iter()
        .map(|(id, name)| (Target::Listing(id), name))
        .collect())
}
