//! Finds the listings that have every term of a search, correcting typos on the way.

use roaring::RoaringBitmap;

use super::{index::ListingIndex, spelling::correct_word, terms::parse_terms};
use crate::features::search_index::{lexemes::build_name_lexeme, singularize_word};

/// Bounds the vocabulary scans of one search.
const MAX_CORRECTION_COUNT: usize = 3;

pub(super) struct TextMatches {
    pub ids: RoaringBitmap,
    /// The listings whose name has every term.
    all_in_name: RoaringBitmap,
    /// The listings whose name has at least one term.
    any_in_name: RoaringBitmap,
    pub corrected_query: Option<String>,
}

impl TextMatches {
    /// Partitions the matches, best first: every term is in the name, some are, none is.
    pub fn build_relevance_tiers(&self) -> [RoaringBitmap; 3] {
        [
            &self.ids & &self.all_in_name,
            (&self.ids & &self.any_in_name) - &self.all_in_name,
            &self.ids - &self.any_in_name - &self.all_in_name,
        ]
    }

    fn require_term(&mut self, term: TermMatches) {
        self.ids &= term.anywhere;
        self.all_in_name &= &term.in_name;
        self.any_in_name |= term.in_name;
    }
}

/// The listings that have one word or symbol.
struct TermMatches {
    anywhere: RoaringBitmap,
    in_name: RoaringBitmap,
}

/// Returns those of `candidate_ids` that match `text`, which is all of them when it has no term.
pub(super) fn match_text(
    index: &ListingIndex,
    candidate_ids: RoaringBitmap,
    text: &str,
) -> TextMatches {
    let terms = parse_terms(text);
    let words = correct_words(index, &terms.words);
    let mut matches = TextMatches {
        all_in_name: candidate_ids.clone(),
        any_in_name: RoaringBitmap::new(),
        ids: candidate_ids,
        corrected_query: (words != terms.words).then(|| words.join(" ")),
    };
    for word in &words {
        matches.require_term(match_word(index, word));
    }
    for symbol in &terms.symbols {
        matches.require_term(match_exact_term(index, symbol));
    }
    matches
}

fn correct_words(index: &ListingIndex, words: &[String]) -> Vec<String> {
    let mut words = words.to_vec();
    let unknown_words = words.iter_mut().filter(|word| !is_known_word(index, word));
    for word in unknown_words.take(MAX_CORRECTION_COUNT) {
        if let Some(correction) = correct_word(index, word) {
            *word = correction;
        }
    }
    words
}

fn is_known_word(index: &ListingIndex, word: &str) -> bool {
    index.list_completions(word).next().is_some()
        || !index.match_lexeme(singularize_word(word)).is_empty()
}

/// Matches the words that start with `word`, and its singular.
fn match_word(index: &ListingIndex, word: &str) -> TermMatches {
    let singular = match_exact_term(index, singularize_word(word));
    TermMatches {
        anywhere: singular.anywhere | index.match_prefix(word),
        in_name: singular.in_name | index.match_prefix(&build_name_lexeme(word)),
    }
}

fn match_exact_term(index: &ListingIndex, term: &str) -> TermMatches {
    TermMatches {
        anywhere: index.match_lexeme(term),
        in_name: index.match_lexeme(&build_name_lexeme(term)),
    }
}
