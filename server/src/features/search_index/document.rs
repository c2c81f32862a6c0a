//! Derives a listing's lexemes and aliases from its text and location.

use std::collections::{BTreeSet, HashSet};

use diesel::Queryable;

use super::{
    lexemes::{build_name_lexeme, extract_symbols, extract_words},
    synonyms::{Rule, SYNONYMS},
};
use crate::features::gazetteer::get_gazetteer;

/// Bounds the size of a card.
const MAX_ALIAS_COUNT: usize = 64;

#[derive(Debug, Default, Queryable)]
pub(super) struct ListingText {
    pub id: i32,
    pub name: String,
    pub description: String,
    pub category: String,
    pub locality_id: i32,
}

#[derive(Debug)]
pub(super) struct SearchDocument {
    pub lexemes: BTreeSet<String>,
    /// The words that the device's own search needs, separated by spaces.
    pub aliases: String,
}

pub(super) fn build_document(listing: &ListingText) -> SearchDocument {
    let name_words = extract_words(&listing.name);
    let description_words = extract_words(&listing.description);
    let name_rules = SYNONYMS.find_rules(&name_words);
    let location_names = get_gazetteer().list_location_names(listing.locality_id);

    let mut name_lexemes = extract_symbols(&listing.name);
    name_lexemes.extend(name_words.iter().cloned());
    name_lexemes.extend(listing.name.split_whitespace().flat_map(join_words));
    name_lexemes.extend(
        name_rules
            .iter()
            .flat_map(|rule| rule.list_equivalent_words())
            .cloned(),
    );

    let rules = name_rules
        .into_iter()
        .chain(SYNONYMS.find_rules(&description_words));
    let mut aliases = extract_words(&location_names.join(" "));
    aliases.extend_from_slice(SYNONYMS.get_category_words(&listing.category));
    aliases.extend(rules.flat_map(Rule::list_all_words).cloned());
    let mut seen_words: HashSet<String> = name_words.into_iter().collect();
    aliases.retain(|word| seen_words.insert(word.clone()));

    let mut lexemes = extract_symbols(&listing.description);
    lexemes.extend(name_lexemes.iter().map(|lexeme| build_name_lexeme(lexeme)));
    lexemes.extend(name_lexemes);
    lexemes.extend(description_words);
    lexemes.extend(aliases.iter().cloned());
    lexemes.extend(location_names.into_iter().flat_map(join_words));

    aliases.truncate(MAX_ALIAS_COUNT);
    SearchDocument {
        lexemes,
        aliases: aliases.join(" "),
    }
}

/// Writes `text` as one word, as people do: "Pétion-Ville" is also "petionville".
fn join_words(text: &str) -> Vec<String> {
    extract_words(&extract_words(text).concat())
}

#[cfg(test)]
mod tests {
    use super::*;

    fn build_test_document(name: &str, description: &str) -> SearchDocument {
        let (name, description) = (name.to_owned(), description.to_owned());
        build_document(&ListingText {
            name,
            description,
            ..ListingText::default()
        })
    }

    #[test]
    fn synonym_of_a_name_word_is_a_name_lexeme() {
        assert!(
            build_test_document("Griot House", "")
                .lexemes
                .contains("^griyo")
        );
    }

    #[test]
    fn aliases_are_bounded_when_the_description_lists_every_trade() {
        let document = build_test_document("Tout Bagay", super::super::synonyms::SYNONYMS_FILE);

        assert_eq!(document.aliases.split(' ').count(), MAX_ALIAS_COUNT);
    }
}
