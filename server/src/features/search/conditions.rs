//! Builds `tsquery` text together with an upper bound on the listings that it matches.

const UNKNOWN_MATCH_COUNT: i64 = i64::MAX;
const MAX_INDEXED_CONDITION_COUNT: usize = 5;

#[derive(Clone, Debug)]
pub(super) struct Condition {
    pub tsquery: String,
    /// `tsquery` without its negations and the most common words of a long search, which cost less
    /// to check on the rows than in the index.
    pub index_tsquery: String,
    pub max_match_count: i64,
}

/// What one word or symbol of the search text requires.
#[derive(Clone, Debug)]
pub(super) struct TermConditions {
    pub anywhere: Condition,
    pub in_name: Condition,
}

impl Condition {
    fn new(tsquery: String, max_match_count: i64) -> Self {
        Self {
            index_tsquery: tsquery.clone(),
            tsquery,
            max_match_count,
        }
    }

    pub fn match_lexeme(lexeme: &str, match_count: i64) -> Self {
        Self::new(quote_lexeme(lexeme), match_count)
    }

    pub fn match_prefix(prefix: &str) -> Self {
        Self::new(format!("{}:*", quote_lexeme(prefix)), UNKNOWN_MATCH_COUNT)
    }

    /// No document has the lexeme `#`.
    fn match_nothing() -> Self {
        Self::match_lexeme("#", 0)
    }

    pub fn match_any(conditions: impl IntoIterator<Item = Self>) -> Self {
        let satisfiable = conditions.into_iter().filter(Self::is_satisfiable);
        satisfiable
            .reduce(|left, right| left.or(&right))
            .unwrap_or_else(Self::match_nothing)
    }

    /// Returns `None` when `conditions` is empty.
    pub fn match_all(conditions: impl IntoIterator<Item = Self>) -> Option<Self> {
        let mut conditions = Vec::from_iter(conditions);
        conditions.sort_by_key(|condition| condition.max_match_count);
        let rarest = conditions.iter().take(MAX_INDEXED_CONDITION_COUNT).cloned();
        Some(Self {
            index_tsquery: rarest.reduce(|left, right| left.and(&right))?.index_tsquery,
            ..conditions
                .into_iter()
                .reduce(|left, right| left.and(&right))?
        })
    }

    pub fn is_conjunction(&self) -> bool {
        self.tsquery.contains(" & ")
    }

    pub fn has_prefix(&self) -> bool {
        self.tsquery.contains("':*")
    }

    pub fn is_satisfiable(&self) -> bool {
        self.max_match_count > 0
    }

    fn or(&self, other: &Self) -> Self {
        Self {
            tsquery: format!("({} | {})", self.tsquery, other.tsquery),
            index_tsquery: format!("({} | {})", self.index_tsquery, other.index_tsquery),
            max_match_count: self.max_match_count.saturating_add(other.max_match_count),
        }
    }

    pub fn and(&self, other: &Self) -> Self {
        Self {
            tsquery: format!("({} & {})", self.tsquery, other.tsquery),
            index_tsquery: format!("({} & {})", self.index_tsquery, other.index_tsquery),
            max_match_count: self.max_match_count.min(other.max_match_count),
        }
    }

    pub fn and_not(&self, other: &Self) -> Self {
        Self {
            tsquery: format!("({} & !{})", self.tsquery, other.tsquery),
            index_tsquery: self.index_tsquery.clone(),
            max_match_count: if self.tsquery == other.tsquery {
                0
            } else {
                self.max_match_count
            },
        }
    }
}

fn quote_lexeme(lexeme: &str) -> String {
    format!("'{}'", lexeme.replace('\\', r"\\").replace('\'', "''"))
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn lexeme_escapes_quotes_and_backslashes() {
        assert_eq!(
            Condition::match_lexeme(r"L'Asile\", 1).tsquery,
            r"'L''Asile\\'"
        );
    }

    #[test]
    fn long_search_checks_its_most_common_word_on_the_rows_only() {
        let words = (1..=6)
            .rev()
            .map(|count| Condition::match_lexeme(&format!("word{count}"), count));

        let condition = Condition::match_all(words).unwrap();

        assert!(condition.tsquery.contains("word6"));
        assert!(!condition.index_tsquery.contains("word6"));
    }

    #[test]
    fn condition_and_its_negation_are_unsatisfiable() {
        let condition = Condition::match_lexeme("griot", 9);

        assert!(!condition.and_not(&condition).is_satisfiable());
    }
}
