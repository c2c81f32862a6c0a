//! Splits a typed address into the phrases that could name a locality, region or country.

use std::ops::Range;

use crate::infrastructure::text::fold_text;

/// Bounds the work for one address. It also fits a [`WordSet`].
const MAX_WORD_COUNT: usize = 32;
const MAX_PHRASE_WORD_COUNT: usize = 6;

/// Street types written before the street's name.
const STREET_PREFIXES: &[&str] = &[
    "allee", "angle", "av", "avenida", "avni", "bd", "boul", "calle", "chemin", "enpas", "impasse",
    "pasaje", "quai", "ri", "riyel", "route", "rte", "rua", "rue", "ruelle", "wout",
];
/// Street types written after the street's name.
const STREET_SUFFIXES: &[&str] = &[
    "court", "ct", "dr", "drive", "highway", "hwy", "lane", "ln", "parkway", "pkwy", "pl", "rd",
    "road", "st", "street", "ter", "terrace", "tpke", "turnpike", "way",
];
/// Street types written before the name in French, and after it in English.
const BILINGUAL_STREET_TYPES: &[&str] = &["ave", "avenue", "blvd", "boulevard", "place"];
/// Words that may stand between a street prefix and the street's name.
const PARTICLES: &[&str] = &[
    "d", "da", "de", "del", "des", "do", "du", "l", "la", "le", "saint", "sainte", "san", "st",
    "ste",
];

/// A set of word indexes, one bit per word of the address.
pub(super) type WordSet = u32;

/// A run of consecutive words within one comma-separated segment.
#[derive(Debug)]
pub(super) struct Phrase {
    pub words: WordSet,
    /// The lookup key as typed and, when it differs, with its abbreviations expanded.
    pub keys: Vec<String>,
    /// Every word belongs to a street name, as "Paris" does in "rue de Paris".
    pub is_street: bool,
    /// The rest of the segment has only numbers.
    pub is_whole_segment: bool,
    pub is_first: bool,
    /// The phrase ends the address, so its last word may be incomplete.
    pub is_last: bool,
}

pub(super) fn parse_phrases(address: &str) -> Vec<Phrase> {
    let folded_segments: Vec<String> = address
        .split([',', ';', '\n', '(', ')'])
        .map(fold_text)
        .collect();
    let mut phrases = Vec::new();
    let mut word_count = 0;
    // The locality is near the end, so a long address loses its first words.
    for (segment_index, segment) in folded_segments.iter().enumerate().rev() {
        let all_words: Vec<&str> = segment.split_whitespace().collect();
        let words = &all_words[all_words.len().saturating_sub(MAX_WORD_COUNT - word_count)..];
        let street_flags = mark_street_words(words);
        for range in list_phrase_ranges(words.len()) {
            let mut other_words = words[..range.start].iter().chain(&words[range.end..]);
            phrases.push(Phrase {
                words: range.clone().map(|index| 1 << (word_count + index)).sum(),
                keys: build_keys(&words[range.clone()]),
                is_street: street_flags[range.clone()]
                    .iter()
                    .all(|is_street| *is_street),
                is_whole_segment: other_words.all(|word| contains_digit(word)),
                is_first: segment_index == 0 && range.start == 0,
                is_last: word_count == 0 && range.end == words.len(),
            });
        }
        word_count += words.len();
    }
    phrases
}

fn list_phrase_ranges(word_count: usize) -> impl Iterator<Item = Range<usize>> {
    (0..word_count).flat_map(move |start| {
        (start + 1..=word_count.min(start + MAX_PHRASE_WORD_COUNT)).map(move |end| start..end)
    })
}

fn build_keys(words: &[&str]) -> Vec<String> {
    let typed_key = words.concat();
    let expanded_key = match typed_key.as_str() {
        // Haitian addresses shorten these two cities to "P-au-P" and "P-V".
        "paup" => "portauprince".to_owned(),
        "pv" => "petionville".to_owned(),
        _ if words.len() == 1 => typed_key.clone(),
        _ => words.iter().map(|word| expand_abbreviation(word)).collect(),
    };
    let mut keys = vec![typed_key, expanded_key];
    keys.dedup();
    keys
}

fn expand_abbreviation(word: &str) -> &str {
    match word {
        "bch" => "beach",
        "e" => "east",
        "ft" => "fort",
        "gdns" => "gardens",
        "hts" => "heights",
        "mt" => "mount",
        "mtl" => "montreal",
        "n" => "north",
        "pt" => "port",
        "s" => "south",
        "st" => "saint",
        "ste" => "sainte",
        "sto" => "santo",
        "w" => "west",
        other => other,
    }
}

pub(super) fn contains_digit(word: &str) -> bool {
    word.bytes().any(|byte| byte.is_ascii_digit())
}

fn mark_street_words(words: &[&str]) -> Vec<bool> {
    let mut flags = vec![false; words.len()];
    for (index, word) in words.iter().enumerate() {
        let follows_name = index > 0 && words[index - 1].parse::<u32>().is_err();
        let is_bilingual = BILINGUAL_STREET_TYPES.contains(word);
        if follows_name && (is_bilingual || STREET_SUFFIXES.contains(word)) {
            flags[..=index].fill(true);
        } else if is_bilingual || STREET_PREFIXES.contains(word) {
            let name_index = (index + 1..words.len())
                .find(|candidate| !PARTICLES.contains(&words[*candidate]))
                .unwrap_or(index);
            flags[index..=name_index].fill(true);
        }
    }
    flags
}

#[cfg(test)]
mod tests {
    use super::*;

    fn is_street(address: &str, key: &str) -> bool {
        let phrases = parse_phrases(address);
        phrases
            .iter()
            .find(|phrase| phrase.keys.iter().any(|phrase_key| phrase_key == key))
            .unwrap()
            .is_street
    }

    #[test]
    fn name_after_a_french_street_type_is_a_street() {
        assert!(is_street("8 avenue de Paris Vincennes", "paris"));
    }

    #[test]
    fn name_before_an_english_street_type_is_a_street() {
        assert!(is_street("12 Utica Avenue Brooklyn", "utica"));
    }

    #[test]
    fn name_after_an_english_street_type_is_not_a_street() {
        assert!(!is_street("12 Utica Avenue Brooklyn", "brooklyn"));
    }

    #[test]
    fn st_after_a_postal_code_means_saint() {
        assert!(!is_street("93200 St Denis", "saintdenis"));
    }
}
