//! Corrects a word that no listing has.

use std::cmp::Reverse;

use super::index::ListingIndex;
use crate::features::{gazetteer::get_gazetteer, search_index::is_synonym_word};

const MIN_LENGTH_FOR_ONE_EDIT: usize = 4;
const MIN_LENGTH_FOR_TWO_EDITS: usize = 7;

/// Returns the nearest word of the vocabulary, and among equally near ones the most frequent.
pub(super) fn correct_word(index: &ListingIndex, word: &str) -> Option<String> {
    let length = word.chars().count();
    let max_edit_count = match length {
        ..MIN_LENGTH_FOR_ONE_EDIT => return None,
        MIN_LENGTH_FOR_ONE_EDIT..MIN_LENGTH_FOR_TWO_EDITS => 1,
        _ => 2,
    };
    if is_deliberate_word(word) {
        return None;
    }
    let first_letter: String = word.chars().take(1).collect();
    index
        .list_completions(&first_letter)
        .filter(|(candidate, _)| candidate.chars().count().abs_diff(length) <= max_edit_count)
        .map(|(candidate, ids)| {
            (
                strsim::osa_distance(candidate, word),
                Reverse(ids.len()),
                candidate,
            )
        })
        .filter(|(edit_count, ..)| *edit_count <= max_edit_count)
        .min()
        .map(|(.., candidate)| candidate.clone())
}

/// A number, trade or city is no typo, although no listing has it yet: "Paris" is not "parts".
fn is_deliberate_word(word: &str) -> bool {
    word.chars().any(char::is_numeric)
        || is_synonym_word(word)
        || get_gazetteer().is_prominent_name(word)
}
