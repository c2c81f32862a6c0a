//! The lexemes of `search_documents`, which indexing writes and searching reads.
//!
//! | Form | Meaning |
//! |---|---|
//! | `griot` | A folded word of any searchable field |
//! | `^griot` | A word of the name |
//! | `#symbol=25` | A punctuation mark or an emoji, by its hexadecimal code point |

use std::collections::BTreeSet;

use unicode_normalization::char::is_combining_mark;

use crate::infrastructure::text::fold_text;

const MAX_WORD_LENGTH: usize = 40;

pub fn extract_words(text: &str) -> Vec<String> {
    fold_text(text)
        .split_whitespace()
        .map(|word| word.chars().take(MAX_WORD_LENGTH).collect())
        .collect()
}

/// Returns the lexemes of the characters that `extract_words` discards.
pub fn extract_symbols(text: &str) -> BTreeSet<String> {
    text.chars()
        .filter(|character| {
            !character.is_alphanumeric()
                && !character.is_whitespace()
                && !is_combining_mark(*character)
        })
        .map(|symbol| format!("#symbol={:x}", u32::from(symbol)))
        .collect()
}

pub fn build_name_lexeme(lexeme: &str) -> String {
    format!("^{lexeme}")
}
