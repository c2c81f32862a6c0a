use std::time::Duration;

use actix_web::{
    get,
    web::{Json, Query},
};
use diesel::{
    prelude::*,
    sql_types::{self, Array},
};
use diesel_async::RunQueryDsl;
use garde::Validate;
use serde::Deserialize;
use utoipa::IntoParams;
use uuid::Uuid;

use super::{UserCard, select_user_card};
use crate::{
    features::access::{Viewer, is_user_visible},
    infrastructure::{
        error::ApiResult,
        language::Language,
        pagination::{Page, PageQuery, is_after_bound},
        rate_limit::RateLimit,
        schema::{user_name_words as words, users},
        state::State,
        text::{Text, fold_text},
        validation::{check_length, validate_fields},
    },
};

// Together these two keep a client from listing the whole membership.
const MIN_PREFIX_LENGTH: usize = 2;
const SEARCH_LIMIT: RateLimit = RateLimit::new("user_search", 600, Duration::from_hours(1));

define_sql_function! {
    /// The quantifier in `text LIKE ALL(patterns)`.
    #[sql_name = "ALL"]
    fn match_all(patterns: Array<sql_types::Text>) -> sql_types::Text;
}

#[derive(Deserialize, IntoParams, Validate)]
#[into_params(parameter_in = Query)]
#[garde(context(Language))]
pub struct UserSearchQuery {
    /// At most 100 characters. Without a word of two characters or more, nothing matches.
    #[garde(inner(custom(check_length(0, 100))))]
    #[param(value_type = Option<String>)]
    q: Option<Text>,
}

/// Finds other members whose name has a word that starts with each word of `q`, ignoring
/// accents, case and word order.
#[utoipa::path(params(UserSearchQuery, PageQuery), responses((status = 200, body = Page<UserCard>)))]
#[get("/users")]
pub async fn search_users(
    state: State,
    viewer: Viewer,
    language: Language,
    search_query: Query<UserSearchQuery>,
    page_query: Query<PageQuery>,
) -> ApiResult<Json<Page<UserCard>>> {
    validate_fields(&*search_query, language)?;
    let (bound_word, bound_id): (Text, Uuid) = page_query.decode_cursor()?.unwrap_or_default();
    let folded_query = fold_text(search_query.q.as_deref().unwrap_or_default());
    let Some(index_prefix) = find_longest_prefix(&folded_query) else {
        return Ok(Json(Page {
            items: Vec::new(),
            next_cursor: None,
        }));
    };
    SEARCH_LIMIT.count_request(&state, viewer.user_id).await?;

    // Folded words are alphanumeric, so they hold no LIKE wildcard.
    let patterns: Vec<String> = folded_query
        .split(' ')
        .map(|prefix| format!("% {prefix}%"))
        .collect();
    let prefix_end = format!("{index_prefix}{}", char::MAX);
    let bound = (&*bound_word, bound_id);
    let rows: Vec<(String, UserCard)> = words::table
        .inner_join(users::table)
        .filter(words::word.between(index_prefix, prefix_end))
        .filter(words::previous_word.lt(index_prefix))
        .filter(words::all_words.like(match_all(patterns)))
        .filter(is_after_bound!(words::word, words::user_id, bound))
        .filter(is_user_visible(&viewer))
        .filter(users::hidden.eq(false).and(users::id.ne(viewer.user_id)))
        .order((words::word, words::user_id))
        .limit(page_query.get_row_limit())
        .select((words::word, select_user_card!(viewer)))
        .load(&mut state.database.get_connection().await?)
        .await?;
    let page = page_query.build_page(rows, |(word, card)| (word.clone(), card.summary.id));
    Ok(Json(page.map_items(|(_, card)| card)))
}

/// The longest prefix usually has the shortest index range.
fn find_longest_prefix(folded_query: &str) -> Option<&str> {
    folded_query
        .split(' ')
        .filter(|prefix| prefix.chars().count() >= MIN_PREFIX_LENGTH)
        .max_by_key(|prefix| prefix.len())
}
