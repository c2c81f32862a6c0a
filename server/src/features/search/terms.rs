//! Splits search text into the terms that a listing must have.

use std::collections::HashSet;

use crate::features::search_index::lexemes::{extract_symbols, extract_words};

/// Bounds the vocabulary lookups of one search. Further words are ignored.
const MAX_TERM_COUNT: usize = 16;
const APOSTROPHES: [char; 2] = ['\'', '’'];
/// Ignored between two other words, as in "restaurant in Miami" or "kwafè nan Nouyòk".
const CONNECTIVES: &[&str] = &[
    "a", "ak", "an", "and", "at", "au", "aux", "dans", "de", "des", "du", "en", "et", "in", "lan",
    "nan", "near", "of", "pres", "the", "toupre",
];

#[derive(Debug, PartialEq)]
pub(super) struct SearchTerms {
    pub words: Vec<String>,
    /// Symbols count only when there is no word, so that "%" finds "100% Natirèl".
    pub symbols: Vec<String>,
}

pub(super) fn parse_terms(text: &str) -> SearchTerms {
    let all_words: Vec<String> = text
        .split_whitespace()
        .flat_map(extract_token_words)
        .collect();
    let inner_indexes = 1..all_words.len().saturating_sub(1);
    let mut seen_words = HashSet::new();
    let words: Vec<String> = all_words
        .iter()
        .enumerate()
        .filter(|(index, word)| {
            !(inner_indexes.contains(index) && CONNECTIVES.contains(&word.as_str()))
        })
        .filter(|(_, word)| seen_words.insert(*word))
        .map(|(_, word)| word.clone())
        .take(MAX_TERM_COUNT)
        .collect();
    let symbols = if words.is_empty() {
        extract_symbols(text)
            .into_iter()
            .take(MAX_TERM_COUNT)
            .collect()
    } else {
        Vec::new()
    };
    SearchTerms { words, symbols }
}

/// Drops the single letter of an elision or a possessive: "l'église", "Marie's".
fn extract_token_words(token: &str) -> Vec<String> {
    let mut words = extract_words(token);
    if token.contains(APOSTROPHES) && words.iter().any(|word| word.len() > 1) {
        words.retain(|word| word.len() > 1);
    }
    words
}

#[cfg(test)]
mod tests {
    use proptest::{prelude::*, test_runner::RngSeed};
    use unicode_normalization::UnicodeNormalization;

    use super::*;

    #[test]
    fn connective_between_words_is_ignored() {
        assert_eq!(
            parse_terms("coiffeur à Montréal").words,
            ["coiffeur", "montreal"]
        );
    }

    #[test]
    fn connective_at_the_end_is_kept_as_a_prefix() {
        assert_eq!(parse_terms("chez nan").words, ["chez", "nan"]);
    }

    #[test]
    fn elision_and_possessive_are_ignored() {
        assert_eq!(
            parse_terms("Marie’s l'épicerie").words,
            ["marie", "epicerie"]
        );
    }

    proptest! {
        #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(1804), ..Default::default() })]

        #[test]
        fn term_count_is_bounded(text in r"(\PC|\x00|\u{301}|🍗| ){0,200}") {
            let terms = parse_terms(&text);

            prop_assert!(terms.words.len() + terms.symbols.len() <= MAX_TERM_COUNT);
        }

        #[test]
        fn case_and_normalization_form_do_not_change_the_terms(text in "[a-zéèòàçï%&'🍗 -]{0,30}") {
            let typed_text: String = text.to_uppercase().nfd().collect();

            prop_assert_eq!(parse_terms(&typed_text), parse_terms(&text));
        }
    }
}
