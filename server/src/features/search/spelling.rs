//! Corrects a word that no listing has.

use std::cmp::Reverse;

use diesel::QueryResult;

use super::vocabulary::load_similar_words;
use crate::{
    features::{gazetteer::get_gazetteer, search_index::is_synonym_word},
    infrastructure::database::DatabaseConnection,
};

const MIN_LENGTH_FOR_ONE_EDIT: usize = 4;
const MIN_LENGTH_FOR_TWO_EDITS: usize = 7;
/// Levenshtein distance counts two swapped letters as two edits.
const MAX_LEVENSHTEIN_DISTANCE: i32 = 2;

/// Returns the nearest word of the vocabulary, and among equally near ones the most frequent.
pub(super) async fn correct_word(
    connection: &mut DatabaseConnection,
    word: &str,
) -> QueryResult<Option<String>> {
    let max_edit_count = match word.chars().count() {
        ..MIN_LENGTH_FOR_ONE_EDIT => return Ok(None),
        MIN_LENGTH_FOR_ONE_EDIT..MIN_LENGTH_FOR_TWO_EDITS => 1,
        _ => 2,
    };
    if is_deliberate_word(word) {
        return Ok(None);
    }
    let candidates = load_similar_words(connection, word, MAX_LEVENSHTEIN_DISTANCE).await?;
    Ok(candidates
        .into_iter()
        .map(|entry| {
            (
                strsim::osa_distance(&entry.term, word),
                Reverse(entry.listing_count),
                entry.term,
            )
        })
        .filter(|(edit_count, ..)| *edit_count <= max_edit_count)
        .min()
        .map(|(.., term)| term))
}

/// A number, trade or city is no typo, although no listing has it yet: "Paris" is not "parts".
fn is_deliberate_word(word: &str) -> bool {
    word.chars().any(char::is_numeric)
        || is_synonym_word(word)
        || get_gazetteer().is_prominent_name(word)
}
