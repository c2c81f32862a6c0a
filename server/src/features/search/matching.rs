//! Finds the listings that have every term of a search, correcting typos on the way.

use roaring::RoaringBitmap;

use super::{index::ListingIndex, spelling::correct_word, terms::parse_terms};
use crate::features::search_index::{lexemes::build_name_lexeme, singularize_word};

/// Bounds the vocabulary scans of one search.
const MAX_CORRECTION_COUNT: usize = 3;

/// One word or symbol of a search.
struct Term {
    /// Matches the lexemes that start with it. A symbol has none.
    prefix: Option<String>,
    /// Matches only itself: a symbol, or a word's singular.
    lexeme: String,
}

impl Term {
    fn from_word(word: String) -> Self {
        Self {
            lexeme: singularize_word(&word).to_owned(),
            prefix: Some(word),
        }
    }

    fn from_symbol(lexeme: String) -> Self {
        Self {
            lexeme,
            prefix: None,
        }
    }

    fn restrict_to_name(&self) -> Self {
        Self {
            prefix: self.prefix.as_deref().map(build_name_lexeme),
            lexeme: build_name_lexeme(&self.lexeme),
        }
    }

    fn find_ids(&self, index: &ListingIndex) -> RoaringBitmap {
        let completion_ids = self
            .prefix
            .as_ref()
            .map(|prefix| index.match_prefix(prefix));
        completion_ids.unwrap_or_default() | index.match_lexeme(&self.lexeme)
    }
}

pub(super) struct TextMatches {
    pub ids: RoaringBitmap,
    pub corrected_query: Option<String>,
    terms: Vec<Term>,
}

impl TextMatches {
    /// Partitions the matches, best first: every term is in the name, some are, none is.
    pub fn build_relevance_tiers(&self, index: &ListingIndex) -> [RoaringBitmap; 3] {
        let (mut all_in_name, mut none_in_name) = (self.ids.clone(), self.ids.clone());
        for term in &self.terms {
            if all_in_name.is_empty() && none_in_name.is_empty() {
                break;
            }
            let name_ids = term.restrict_to_name().find_ids(index);
            all_in_name &= &name_ids;
            none_in_name -= &name_ids;
        }
        // Without terms, both sets still hold every match.
        none_in_name -= &all_in_name;
        let some_in_name = &self.ids - &all_in_name - &none_in_name;
        [all_in_name, some_in_name, none_in_name]
    }
}

/// Returns those of `ids` that match `text`, which is all of them when it has no term.
pub(super) fn match_text(index: &ListingIndex, mut ids: RoaringBitmap, text: &str) -> TextMatches {
    let typed = parse_terms(text);
    let words = correct_words(index, &typed.words);
    let corrected_query = (words != typed.words).then(|| words.join(" "));
    let symbols = typed.symbols.into_iter().map(Term::from_symbol);
    let terms: Vec<Term> = words
        .into_iter()
        .map(Term::from_word)
        .chain(symbols)
        .collect();
    for term in &terms {
        if ids.is_empty() {
            break;
        }
        ids &= term.find_ids(index);
    }
    TextMatches {
        ids,
        corrected_query,
        terms,
    }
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
