//! Resolves search text and filters into conditions, correcting typos on the way.

use diesel::QueryResult;

use super::{
    conditions::{Condition, TermConditions},
    filters::ListingFilters,
    spelling::correct_word,
    terms::parse_terms,
    vocabulary::{resolve_lexemes, resolve_word},
};
use crate::infrastructure::database::DatabaseConnection;

/// Bounds the vocabulary scans of one search.
const MAX_CORRECTION_COUNT: usize = 3;

#[derive(Debug)]
pub(super) struct SearchPlan {
    /// Requires every term and filter. `None` when there are neither.
    pub condition: Option<Condition>,
    pub terms: Vec<TermConditions>,
    pub corrected_query: Option<String>,
}

pub(super) async fn plan_search(
    connection: &mut DatabaseConnection,
    text: &str,
    filters: &ListingFilters,
) -> QueryResult<SearchPlan> {
    let parsed = parse_terms(text);
    let mut words = parsed.words.clone();
    let mut terms = Vec::new();
    let mut attempt_count = 0;
    for word in &mut words {
        let mut term = resolve_word(connection, word).await?;
        if !term.anywhere.is_satisfiable() && attempt_count < MAX_CORRECTION_COUNT {
            attempt_count += 1;
            if let Some(correction) = correct_word(connection, word).await? {
                term = resolve_word(connection, &correction).await?;
                *word = correction;
            }
        }
        terms.push(term);
    }
    for symbol in parsed.symbols {
        terms.push(resolve_lexemes(connection, &[symbol]).await?);
    }

    let mut requirements: Vec<Condition> = terms.iter().map(|term| term.anywhere.clone()).collect();
    for lexemes in filters.build_lexeme_groups() {
        requirements.push(resolve_lexemes(connection, &lexemes).await?.anywhere);
    }
    Ok(SearchPlan {
        condition: Condition::match_all(requirements),
        terms,
        corrected_query: (words != parsed.words).then(|| words.join(" ")),
    })
}
