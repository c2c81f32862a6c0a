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
    terms: Vec<TermConditions>,
    filters: Vec<Condition>,
    pub corrected_query: Option<String>,
}

impl SearchPlan {
    /// Requires every term and filter. Returns `None` when there are neither.
    pub fn build_condition(&self) -> Option<Condition> {
        let terms = self.terms.iter().map(|term| &term.anywhere);
        Condition::match_all(terms.chain(&self.filters).cloned())
    }

    pub fn count_terms(&self) -> usize {
        self.terms.len()
    }

    /// Partitions the matches, best first: every term is in the name, some are, none is.
    pub fn build_relevance_tiers(&self) -> Vec<Condition> {
        let Some(condition) = self.build_condition() else {
            return Vec::new();
        };
        let name_conditions = self.terms.iter().map(|term| term.in_name.clone());
        let Some(all_in_name) = Condition::match_all(name_conditions.clone()) else {
            return vec![condition];
        };
        let any_in_name = Condition::match_any(name_conditions);
        vec![
            self.filters
                .iter()
                .fold(all_in_name.clone(), |tier, filter| tier.and(filter)),
            condition.and(&any_in_name.and_not(&all_in_name)),
            condition.and_not(&any_in_name),
        ]
    }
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

    let mut filter_conditions = Vec::new();
    for lexemes in filters.build_lexeme_groups() {
        filter_conditions.push(resolve_lexemes(connection, &lexemes).await?.anywhere);
    }
    Ok(SearchPlan {
        terms,
        filters: filter_conditions,
        corrected_query: (words != parsed.words).then(|| words.join(" ")),
    })
}
