//! Builds `tsquery` text together with an upper bound on the listings that it matches.

const UNKNOWN_MATCH_COUNT: i64 = i64::MAX;

#[derive(Clone, Debug)]
pub(super) struct Condition {
    pub tsquery: String,
    pub max_match_count: i64,
}

/// What one word or symbol of the search text requires.
#[derive(Clone, Debug)]
pub(super) struct TermConditions {
    pub anywhere: Condition,
    pub in_name: Condition,
}

impl Condition {
    pub fn match_lexeme(lexeme: &str, match_count: i64) -> Self {
        Self {
            tsquery: quote_lexeme(lexeme),
            max_match_count: match_count,
        }
    }

    pub fn match_prefix(prefix: &str) -> Self {
        Self {
            tsquery: format!("{}:*", quote_lexeme(prefix)),
            max_match_count: UNKNOWN_MATCH_COUNT,
        }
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
        conditions
            .into_iter()
            .reduce(|left, right| left.and(&right))
    }

    pub fn is_satisfiable(&self) -> bool {
        self.max_match_count > 0
    }

    fn or(&self, other: &Self) -> Self {
        Self {
            tsquery: format!("({} | {})", self.tsquery, other.tsquery),
            max_match_count: self.max_match_count.saturating_add(other.max_match_count),
        }
    }

    fn and(&self, other: &Self) -> Self {
        Self {
            tsquery: format!("({} & {})", self.tsquery, other.tsquery),
            max_match_count: self.max_match_count.min(other.max_match_count),
        }
    }

    fn and_not(&self, other: &Self) -> Self {
        Self {
            tsquery: format!("({} & !{})", self.tsquery, other.tsquery),
            max_match_count: if self.tsquery == other.tsquery {
                0
            } else {
                self.max_match_count
            },
        }
    }

    /// Partitions the matches into tiers, best first: every term is in the name, some are, none is.
    pub fn split_by_relevance(&self, terms: &[TermConditions]) -> Vec<Self> {
        let name_conditions = terms.iter().map(|term| term.in_name.clone());
        let Some(all_in_name) = Self::match_all(name_conditions.clone()) else {
            return vec![self.clone()];
        };
        let any_in_name = Self::match_any(name_conditions);
        vec![
            self.and(&all_in_name),
            self.and(&any_in_name.and_not(&all_in_name)),
            self.and_not(&any_in_name),
        ]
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
    fn single_term_has_no_partial_name_tier() {
        let anywhere = Condition::match_lexeme("griot", 9);
        let term = TermConditions {
            anywhere: anywhere.clone(),
            in_name: Condition::match_lexeme("^griot", 2),
        };

        let tiers = anywhere.split_by_relevance(&[term]);

        let bounds: Vec<i64> = tiers.iter().map(|tier| tier.max_match_count).collect();
        assert_eq!(bounds, [2, 0, 9]);
    }
}
