//! The rules of `data/synonyms.txt`, whose header describes the format.

use std::{collections::HashMap, sync::LazyLock};

use super::lexemes::extract_words;

pub(super) const SYNONYMS_FILE: &str = include_str!("../../../data/synonyms.txt");
/// Shorter words that end in "s" or "x" are rarely plurals: "jus", "tax".
const MIN_PLURAL_LENGTH: usize = 5;

pub(super) static SYNONYMS: LazyLock<Synonyms> = LazyLock::new(|| Synonyms::parse(SYNONYMS_FILE));

#[derive(Debug)]
pub(super) struct Rule {
    /// The folded words of each equivalent term.
    terms: Vec<Vec<String>>,
    /// The words after `=>`.
    implied_words: Vec<String>,
}

impl Rule {
    pub fn list_equivalent_words(&self) -> impl Iterator<Item = &String> {
        self.terms.iter().flatten()
    }

    pub fn list_all_words(&self) -> impl Iterator<Item = &String> {
        self.list_equivalent_words().chain(&self.implied_words)
    }

    fn matches_start(&self, words: &[String]) -> bool {
        self.terms.iter().any(|term| {
            let start = words.iter().take(term.len());
            start
                .map(|word| singularize_word(word))
                .eq(term.iter().map(|word| singularize_word(word)))
        })
    }
}

#[derive(Debug, Default)]
pub(super) struct Synonyms {
    rules: Vec<Rule>,
    rule_indexes_by_first_word: HashMap<String, Vec<usize>>,
    words_by_category: HashMap<String, Vec<String>>,
}

impl Synonyms {
    fn parse(content: &str) -> Self {
        let mut synonyms = Self::default();
        for line in content.lines().filter(|line| !line.starts_with('#')) {
            let (terms, implied_terms) = line.split_once("=>").unwrap_or((line, ""));
            let implied_words = extract_words(implied_terms);
            if let Some(category) = terms.trim().strip_prefix('@') {
                synonyms
                    .words_by_category
                    .insert(category.to_owned(), implied_words);
            } else {
                let terms = terms
                    .split(',')
                    .map(extract_words)
                    .filter(|term| !term.is_empty());
                synonyms.add_rule(Rule {
                    terms: terms.collect(),
                    implied_words,
                });
            }
        }
        synonyms
    }

    fn add_rule(&mut self, rule: Rule) {
        for term in &rule.terms {
            let first_word = singularize_word(&term[0]).to_owned();
            self.rule_indexes_by_first_word
                .entry(first_word)
                .or_default()
                .push(self.rules.len());
        }
        self.rules.push(rule);
    }

    /// Returns the rules that have a term in `words`, in order of appearance.
    pub fn find_rules(&self, words: &[String]) -> Vec<&Rule> {
        let mut rules = Vec::new();
        for (start, word) in words.iter().enumerate() {
            let indexes = self.rule_indexes_by_first_word.get(singularize_word(word));
            let candidates = indexes
                .into_iter()
                .flatten()
                .map(|index| &self.rules[*index]);
            rules.extend(candidates.filter(|rule| rule.matches_start(&words[start..])));
        }
        rules
    }

    pub fn get_category_words(&self, category: &str) -> &[String] {
        self.words_by_category
            .get(category)
            .map_or(&[], Vec::as_slice)
    }
}

/// Whether the synonyms file uses `word`, which shows that it is spelled correctly.
pub fn is_synonym_word(word: &str) -> bool {
    let rule_words = SYNONYMS.rules.iter().flat_map(Rule::list_all_words);
    rule_words
        .chain(SYNONYMS.words_by_category.values().flatten())
        .any(|known| known == word)
}

/// Removes the regular English or French plural ending of a folded word.
pub fn singularize_word(word: &str) -> &str {
    word.strip_suffix(['s', 'x'])
        .filter(|_| word.len() >= MIN_PLURAL_LENGTH)
        .unwrap_or(word)
}

#[cfg(test)]
mod tests {
    use super::*;

    fn count_matching_rules(file: &str, text: &str) -> usize {
        Synonyms::parse(file).find_rules(&extract_words(text)).len()
    }

    #[test]
    fn term_matches_its_plural() {
        assert_eq!(count_matching_rules("cake, gâteau", "Nos GATEAUX"), 1);
    }

    #[test]
    fn term_of_two_words_needs_both_in_sequence() {
        assert_eq!(
            count_matching_rules("car wash, lave-auto", "We wash your car"),
            0
        );
    }

    #[test]
    fn implied_term_does_not_trigger_its_rule() {
        assert_eq!(
            count_matching_rules("bakery => pain", "Back pain clinic"),
            0
        );
    }
}
