use actix_web::{
    get,
    web::{Json, Query},
};
use chrono::{DateTime, Utc};
use diesel::{dsl::exists, prelude::*, sql_types::Timestamptz};
use diesel_async::RunQueryDsl;
use serde::Deserialize;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::{models::Conversation, queries::load_conversations};
use crate::{
    features::{
        access::{Viewer, is_user_visible},
        chat::{membership::ConversationType, unread::has_unread_messages},
    },
    infrastructure::{
        database::DatabaseConnection,
        error::ApiResult,
        pagination::{Page, PageQuery, is_before_bound},
        schema::{conversations, participants, users},
        state::State,
        text::{Text, fold_text},
    },
};

const MAX_SEARCH_WORD_COUNT: usize = 8;

#[diesel::declare_sql_function]
extern "SQL" {
    fn greatest(first: Timestamptz, second: Timestamptz) -> Timestamptz;
}

#[derive(Clone, Copy, Default, PartialEq, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
enum ConversationFilter {
    #[default]
    All,
    Unread,
    Groups,
    Hidden,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct ConversationQuery {
    /// Only `hidden` returns hidden conversations.
    #[param(inline)]
    filter: Option<ConversationFilter>,
    /// Words of the group's or the other user's name. Case and accents are ignored.
    q: Option<Text>,
}

/// The viewer's conversations, most recently active first.
///
/// A direct conversation without messages is listed only for the user who started it.
#[utoipa::path(
    params(ConversationQuery, PageQuery),
    responses((status = 200, body = Page<Conversation>))
)]
#[get("/conversations")]
pub async fn list_conversations(
    state: State,
    viewer: Viewer,
    query: Query<ConversationQuery>,
    page_query: Query<PageQuery>,
) -> ApiResult<Json<Page<Conversation>>> {
    let mut connection = state.database.get_generic_plan_connection().await?;
    let page = load_conversation_ids(&mut connection, &viewer, &query, &page_query).await?;
    Ok(Json(Page {
        items: load_conversations(&mut connection, &viewer, &page.items).await?,
        next_cursor: page.next_cursor,
    }))
}

async fn load_conversation_ids(
    connection: &mut DatabaseConnection,
    viewer: &Viewer,
    query: &ConversationQuery,
    page_query: &PageQuery,
) -> ApiResult<Page<Uuid>> {
    let filter = query.filter.unwrap_or_default();
    let bound = page_query.get_upper_bound::<Uuid>()?;
    let activity_time = greatest(conversations::last_message_at, participants::joined_at);
    let is_group = conversations::conversation_type.eq(ConversationType::Group);
    let is_listed = is_group
        .clone()
        .or(conversations::last_sequence.gt(0))
        .or(conversations::created_by.eq(viewer.user_id));
    let mut statement = participants::table
        .inner_join(conversations::table)
        .filter(participants::user_id.eq(viewer.user_id))
        .filter(participants::hidden.eq(filter == ConversationFilter::Hidden))
        .filter(is_listed)
        .filter(participants::activity_date.le(bound.0.date_naive()))
        .filter(is_before_bound!(activity_time, conversations::id, bound))
        // The date has an index, so only the days that the page reaches are read and sorted.
        .order((
            participants::activity_date.desc(),
            activity_time.desc(),
            conversations::id.desc(),
        ))
        .limit(page_query.get_row_limit())
        .select((activity_time, conversations::id))
        .into_boxed();
    statement = match filter {
        ConversationFilter::Unread => statement.filter(has_unread_messages(viewer)),
        ConversationFilter::Groups => statement.filter(is_group),
        ConversationFilter::All | ConversationFilter::Hidden => statement,
    };

    // Folded text holds only letters and digits, so a word cannot act as a LIKE wildcard.
    let search_text = fold_text(query.q.as_deref().unwrap_or_default());
    for word in search_text.split_whitespace().take(MAX_SEARCH_WORD_COUNT) {
        let pattern = format!("%{word}%");
        let matching_peer = users::table
            .filter(users::id.nullable().eq(participants::peer_id))
            .filter(users::search_name.like(pattern.clone()))
            .filter(is_user_visible(viewer));
        statement = statement.filter(
            conversations::search_name
                .like(pattern)
                .or(exists(matching_peer)),
        );
    }

    let sort_keys: Vec<(DateTime<Utc>, Uuid)> = statement.load(connection).await?;
    let page = page_query.build_page(sort_keys, |sort_key| *sort_key);
    Ok(page.map_items(|(_, id)| id))
}
