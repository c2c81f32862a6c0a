//! Turns search terms into conditions, using the counts in `search_vocabulary`.

use diesel::{dsl::sum, prelude::*};
use diesel_async::RunQueryDsl;

use super::{
    conditions::{Condition, TermConditions},
    sql::levenshtein_less_equal,
};
use crate::{
    features::search_index::{lexemes::build_name_lexeme, singularize_word},
    infrastructure::{database::DatabaseConnection, schema::search_vocabulary as vocabulary},
};

/// GIN skips through the listings of exact lexemes, but reads every listing of a prefix. A prefix
/// with up to this many completions is therefore replaced by them.
const MAX_COMPLETION_COUNT: usize = 12;

#[derive(Debug, Queryable)]
pub(super) struct VocabularyEntry {
    pub term: String,
    pub listing_count: i64,
    name_count: i64,
}

/// The query for `VocabularyEntry`, which sums the rows of each term.
macro_rules! select_entries {
    () => {
        vocabulary::table.group_by(vocabulary::term).select((
            vocabulary::term,
            sum(vocabulary::listing_count).assume_not_null(),
            sum(vocabulary::name_count).assume_not_null(),
        ))
    };
}

/// Builds the conditions that match the words that start with `word`, and its singular.
pub(super) async fn resolve_word(
    connection: &mut DatabaseConnection,
    word: &str,
) -> QueryResult<TermConditions> {
    let in_name = Condition::match_prefix(&build_name_lexeme(word));
    // Nearly every listing has a word with any given initial, so one letter completes names only.
    if word.len() == 1 {
        let letter = resolve_lexemes(connection, &[word.to_owned()]).await?;
        return Ok(combine_alternatives([
            letter,
            TermConditions {
                anywhere: in_name.clone(),
                in_name,
            },
        ]));
    }

    let completions = load_completions(connection, word).await?;
    let mut alternatives = if completions.len() > MAX_COMPLETION_COUNT {
        vec![TermConditions {
            anywhere: Condition::match_prefix(word),
            in_name,
        }]
    } else {
        completions.iter().map(build_conditions).collect()
    };
    let singular = singularize_word(word);
    if singular != word {
        alternatives.push(resolve_lexemes(connection, &[singular.to_owned()]).await?);
    }
    Ok(combine_alternatives(alternatives))
}

/// Builds the conditions that match any of `lexemes` exactly.
pub(super) async fn resolve_lexemes(
    connection: &mut DatabaseConnection,
    lexemes: &[String],
) -> QueryResult<TermConditions> {
    let entries: Vec<VocabularyEntry> = select_entries!()
        .filter(vocabulary::term.eq_any(lexemes))
        .load(connection)
        .await?;
    Ok(combine_alternatives(entries.iter().map(build_conditions)))
}

/// Loads the words with the first letter of `word`, within `max_distance` Levenshtein edits.
pub(super) async fn load_similar_words(
    connection: &mut DatabaseConnection,
    word: &str,
    max_distance: i32,
) -> QueryResult<Vec<VocabularyEntry>> {
    let first_letter: String = word.chars().take(1).collect();
    select_entries!()
        .filter(starts_with_prefix(&first_letter))
        .filter(levenshtein_less_equal(vocabulary::term, word, max_distance).le(max_distance))
        .load(connection)
        .await
}

async fn load_completions(
    connection: &mut DatabaseConnection,
    prefix: &str,
) -> QueryResult<Vec<VocabularyEntry>> {
    select_entries!()
        .filter(starts_with_prefix(prefix))
        .order(vocabulary::term)
        .limit(MAX_COMPLETION_COUNT as i64 + 1)
        .load(connection)
        .await
}

/// A range, because a generic plan cannot use an index for `LIKE` with a bound pattern.
fn starts_with_prefix(prefix: &str) -> diesel::dsl::Between<vocabulary::term, String, String> {
    vocabulary::term.between(prefix.to_owned(), format!("{prefix}{}", char::MAX))
}

fn build_conditions(entry: &VocabularyEntry) -> TermConditions {
    TermConditions {
        anywhere: Condition::match_lexeme(&entry.term, entry.listing_count),
        in_name: Condition::match_lexeme(&build_name_lexeme(&entry.term), entry.name_count),
    }
}

fn combine_alternatives(alternatives: impl IntoIterator<Item = TermConditions>) -> TermConditions {
    let (anywhere, in_name): (Vec<_>, Vec<_>) = alternatives
        .into_iter()
        .map(|term| (term.anywhere, term.in_name))
        .unzip();
    TermConditions {
        anywhere: Condition::match_any(anywhere),
        in_name: Condition::match_any(in_name),
    }
}
