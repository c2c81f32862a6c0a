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
/// with more listings than this is therefore replaced by its most frequent completions.
const MAX_PREFIX_MATCH_COUNT: i64 = 2_000;
const MAX_COMPLETION_COUNT: usize = 8;

#[derive(Clone, Copy, Debug)]
enum Scope {
    Anywhere,
    Name,
}

impl Scope {
    fn build_lexeme(self, term: &str) -> String {
        match self {
            Self::Anywhere => term.to_owned(),
            Self::Name => build_name_lexeme(term),
        }
    }

    fn match_entries(self, entries: &[VocabularyEntry]) -> Condition {
        Condition::match_any(entries.iter().map(|entry| {
            let match_count = match self {
                Self::Anywhere => entry.listing_count,
                Self::Name => entry.name_count,
            };
            Condition::match_lexeme(&self.build_lexeme(&entry.term), match_count)
        }))
    }

    fn match_completions(self, prefix: &str, completions: &[VocabularyEntry]) -> Condition {
        let condition = self.match_entries(completions);
        let may_have_more = completions.len() == MAX_COMPLETION_COUNT;
        if may_have_more && condition.max_match_count <= MAX_PREFIX_MATCH_COUNT {
            Condition::match_prefix(&self.build_lexeme(prefix))
        } else if may_have_more {
            self.match_entries(&remove_synonyms(completions))
        } else {
            condition
        }
    }
}

#[derive(Clone, Debug, Queryable)]
pub(super) struct VocabularyEntry {
    pub term: String,
    pub listing_count: i64,
    name_count: i64,
}

/// Synonyms are indexed together, so common words with equal counts name the same listings.
fn remove_synonyms(sorted_entries: &[VocabularyEntry]) -> Vec<VocabularyEntry> {
    let mut entries = sorted_entries.to_vec();
    entries.dedup_by(|entry, previous| {
        entry.listing_count > MAX_PREFIX_MATCH_COUNT
            && entry.listing_count == previous.listing_count
            && entry.name_count == previous.name_count
    });
    entries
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
    let mut completions = load_completions(connection, word, Scope::Anywhere).await?;
    let anywhere = Scope::Anywhere.match_completions(word, &completions);
    if completions.len() == MAX_COMPLETION_COUNT {
        completions = load_completions(connection, word, Scope::Name).await?;
    }
    let in_name = Scope::Name.match_completions(word, &completions);

    let singular = singularize_word(word);
    if singular == word {
        return Ok(TermConditions { anywhere, in_name });
    }
    let singular = resolve_lexemes(connection, &[singular.to_owned()]).await?;
    Ok(TermConditions {
        anywhere: Condition::match_any([anywhere, singular.anywhere]),
        in_name: Condition::match_any([in_name, singular.in_name]),
    })
}

/// Builds the conditions that match any of `lexemes` exactly.
pub(super) async fn resolve_lexemes(
    connection: &mut DatabaseConnection,
    lexemes: &[String],
) -> QueryResult<TermConditions> {
    let entries = select_entries!()
        .filter(vocabulary::term.eq_any(lexemes))
        .load(connection)
        .await?;
    Ok(TermConditions {
        anywhere: Scope::Anywhere.match_entries(&entries),
        in_name: Scope::Name.match_entries(&entries),
    })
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

/// Loads `prefix` itself, if it is a word, and then its most frequent completions in `scope`.
async fn load_completions(
    connection: &mut DatabaseConnection,
    prefix: &str,
    scope: Scope,
) -> QueryResult<Vec<VocabularyEntry>> {
    let query = select_entries!()
        .filter(starts_with_prefix(prefix))
        .order(vocabulary::term.ne(prefix))
        .limit(MAX_COMPLETION_COUNT as i64);
    match scope {
        Scope::Anywhere => {
            query
                .then_order_by(sum(vocabulary::listing_count).desc())
                .load(connection)
                .await
        }
        Scope::Name => {
            query
                .then_order_by(sum(vocabulary::name_count).desc())
                .load(connection)
                .await
        }
    }
}

/// A range, because a generic plan cannot use an index for `LIKE` with a bound pattern.
fn starts_with_prefix(prefix: &str) -> diesel::dsl::Between<vocabulary::term, String, String> {
    vocabulary::term.between(prefix.to_owned(), format!("{prefix}{}", char::MAX))
}
