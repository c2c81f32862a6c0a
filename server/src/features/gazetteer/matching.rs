//! Looks up what each phrase of an address could name.

use std::cmp::Reverse;

use super::address::{Phrase, WordSet, contains_digit};
use super::records::{CenterRecord, NameRecord};
use super::store::Gazetteer;
use super::table::Table;

/// A phrase shorter than this is a locality only when it stands alone: "de" and "la" are towns.
const MIN_EMBEDDED_KEY_LENGTH: usize = 3;
const MIN_PREFIX_LENGTH: usize = 2;
/// Shorter prefixes complete prominent names only, which bounds the rows scanned.
const MIN_MINOR_PREFIX_LENGTH: usize = 4;
const MIN_AREA_PREFIX_LENGTH: usize = 3;
const MAX_COMPLETION_COUNT: usize = 12;
const MIN_MISSPELLING_LENGTH: usize = 5;
const MIN_LENGTH_FOR_TWO_EDITS: usize = 9;

#[derive(Clone, Copy, Debug, PartialEq)]
pub(super) enum MatchKind {
    Exact,
    Prefix,
    Misspelling,
}

#[derive(Debug)]
pub(super) struct NameMatch<'a> {
    pub phrase: &'a Phrase,
    pub kind: MatchKind,
    pub name: NameRecord,
}

#[derive(Debug)]
pub(super) struct AreaMatch {
    pub words: WordSet,
    pub area_code: &'static str,
    /// The address is only this area's name. A two-letter code could be the start of any name.
    pub is_whole_address: bool,
}

#[derive(Debug)]
pub(super) struct PostalMatch {
    pub words: WordSet,
    pub record: CenterRecord,
}

#[derive(Debug)]
pub(super) struct AddressMatches<'a> {
    pub names: Vec<NameMatch<'a>>,
    pub areas: Vec<AreaMatch>,
    pub postal_code: Option<PostalMatch>,
}

impl Gazetteer {
    pub(super) fn match_phrases<'a>(&self, phrases: &'a [Phrase]) -> AddressMatches<'a> {
        let mut names = Vec::new();
        let mut areas = Vec::new();
        for phrase in phrases {
            for key in &phrase.keys {
                if phrase.is_whole_segment || key.len() >= MIN_EMBEDDED_KEY_LENGTH {
                    names.extend(build_matches(
                        phrase,
                        MatchKind::Exact,
                        self.find_names(key),
                    ));
                    if phrase.is_last && !phrase.is_street {
                        names.extend(build_matches(
                            phrase,
                            MatchKind::Prefix,
                            self.complete_name(key),
                        ));
                    }
                }
                let area_codes = self.find_area_codes(phrase, key).into_iter();
                areas.extend(area_codes.map(|area_code| AreaMatch {
                    words: phrase.words,
                    area_code,
                    is_whole_address: phrase.is_first
                        && phrase.is_last
                        && key.len() >= MIN_AREA_PREFIX_LENGTH,
                }));
            }
        }

        let known_words = names
            .iter()
            .map(|name_match| name_match.phrase.words)
            .chain(areas.iter().map(|area| area.words))
            .fold(0, |union, words| union | words);
        for phrase in phrases
            .iter()
            .filter(|phrase| phrase.words & !known_words != 0)
        {
            names.extend(build_matches(
                phrase,
                MatchKind::Misspelling,
                self.find_similar_names(phrase),
            ));
        }

        let postal_code = phrases
            .iter()
            .find_map(|phrase| self.match_postal_code(phrase));
        AddressMatches {
            names,
            areas,
            postal_code,
        }
    }

    fn find_names(&self, key: &str) -> Vec<NameRecord> {
        scan_names(
            &[&self.prominent_names, &self.minor_names],
            &[key, "\t"].concat(),
        )
    }

    fn complete_name(&self, prefix: &str) -> Vec<NameRecord> {
        let mut names = match prefix.len() {
            ..MIN_PREFIX_LENGTH => Vec::new(),
            MIN_PREFIX_LENGTH..MIN_MINOR_PREFIX_LENGTH => {
                scan_names(&[&self.prominent_names], prefix)
            }
            _ => scan_names(&[&self.prominent_names, &self.minor_names], prefix),
        };
        names.sort_by_key(|name| Reverse(name.rank));
        names.truncate(MAX_COMPLETION_COUNT);
        names
    }

    /// Finds prominent names with the same first letter, within one or two edits of `phrase`.
    fn find_similar_names(&self, phrase: &Phrase) -> Vec<NameRecord> {
        let is_eligible = |key: &&String| {
            (phrase.is_whole_segment || phrase.words.count_ones() == 1)
                && !phrase.is_street
                && key.len() >= MIN_MISSPELLING_LENGTH
                && key.is_ascii()
                && !contains_digit(key)
        };
        let Some(key) = phrase.keys.last().filter(is_eligible) else {
            return Vec::new();
        };
        let max_edit_count = if key.len() >= MIN_LENGTH_FOR_TWO_EDITS {
            2
        } else {
            1
        };
        let letters = collect_letters(key);
        let mut names = scan_names(&[&self.prominent_names], &key[..1]);
        // The two cheap bounds spare most names the quadratic distance calculation.
        names.retain(|name| {
            name.key.len().abs_diff(key.len()) <= max_edit_count
                && (letters & !collect_letters(name.key)).count_ones() as usize <= max_edit_count
                && strsim::osa_distance(name.key, key) <= max_edit_count
        });
        names
    }

    fn find_area_codes(&self, phrase: &Phrase, key: &str) -> Vec<&'static str> {
        if phrase.is_street {
            Vec::new()
        } else if phrase.is_last && !phrase.is_first && key.len() >= MIN_AREA_PREFIX_LENGTH {
            self.area_names
                .find_by_prefix(key)
                .filter_map(|row| row.read_remaining().last())
                .collect()
        } else {
            self.area_names
                .find_all(key)
                .map(|mut row| row.read_text())
                .collect()
        }
    }

    fn match_postal_code(&self, phrase: &Phrase) -> Option<PostalMatch> {
        let is_house_number = phrase.is_street || (phrase.is_first && !phrase.is_whole_segment);
        if is_house_number || phrase.words.count_ones() > 1 {
            return None;
        }
        let record = CenterRecord::parse(self.postal_codes.find_first(phrase.keys.first()?)?)?;
        Some(PostalMatch {
            words: phrase.words,
            record,
        })
    }
}

fn scan_names(tables: &[&Table], prefix: &str) -> Vec<NameRecord> {
    tables
        .iter()
        .flat_map(|table| table.find_by_prefix(prefix))
        .filter_map(NameRecord::parse)
        .collect()
}

/// Returns a bit set of the bytes in `key`. One edit removes at most one of them.
fn collect_letters(key: &str) -> u32 {
    key.bytes()
        .fold(0, |letters, byte| letters | 1 << (byte % 32))
}

fn build_matches(
    phrase: &Phrase,
    kind: MatchKind,
    names: Vec<NameRecord>,
) -> impl Iterator<Item = NameMatch<'_>> {
    names
        .into_iter()
        .map(move |name| NameMatch { phrase, kind, name })
}
