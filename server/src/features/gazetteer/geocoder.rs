//! Ranks the localities that an address could mean.
//!
//! A candidate's score is its gazetteer rank plus points for each word of the address that it
//! explains, by its name or through its region, country, city, metro or postal code. Ten points
//! outweigh ten times the population.

use std::cmp::Reverse;

use super::address::{WordSet, parse_phrases};
use super::distance::Coordinates;
use super::matching::{AddressMatches, MatchKind, NameMatch};
use super::records::LocalityRecord;
use super::store::Gazetteer;

const POINTS_PER_WORD: i32 = 45;
const WHOLE_SEGMENT_BONUS: i32 = 15;
const STREET_PENALTY: i32 = 90;
const PREFIX_PENALTY: i32 = 20;
const MISSPELLING_PENALTY: i32 = 40;
/// The base score of a postal code's own locality, when the address does not name it.
const POSTAL_LOCALITY_SCORE: i32 = 70;
/// The base score of an area's largest cities, when the address is only that area's name.
const AREA_CITY_SCORE: i32 = 85;
const POSTAL_CODE_RADIUS_KM: f64 = 30.0;
/// Candidates further than this below the best score are noise.
const MAX_SCORE_GAP: i32 = 50;

#[derive(Debug)]
pub(super) struct Candidate {
    pub locality: LocalityRecord,
    /// The postal code's center when the address has one, otherwise the locality's.
    pub pin: Coordinates,
    score: i32,
}

impl Gazetteer {
    /// Returns the candidates for `address`, best first. A locality may appear more than once.
    pub(super) fn rank_candidates(&self, address: &str) -> Vec<Candidate> {
        let phrases = parse_phrases(address);
        let matches = self.match_phrases(&phrases);

        let named = matches.names.iter().map(|name_match| {
            (
                name_match.name.locality_id,
                name_match.phrase.words,
                score_name(name_match),
            )
        });
        let postal = matches
            .postal_code
            .iter()
            .map(|postal| (postal.record.locality_id, 0, POSTAL_LOCALITY_SCORE));
        // An address with an unknown village still offers the main cities of its region.
        let regional = matches.areas.iter().flat_map(|area| {
            let score = if area.is_whole_address {
                AREA_CITY_SCORE
            } else {
                0
            };
            self.list_largest_city_ids(area.area_code)
                .map(move |id| (id, 0, score))
        });

        let mut candidates: Vec<Candidate> = named
            .chain(postal)
            .chain(regional)
            .filter_map(|(id, name_words, base_score)| {
                Some(build_candidate(
                    self.find_record(id)?,
                    name_words,
                    base_score,
                    &matches,
                ))
            })
            .collect();
        candidates.sort_by_key(|candidate| Reverse(candidate.score));
        let best_score = candidates.first().map_or(0, |candidate| candidate.score);
        candidates.retain(|candidate| best_score - candidate.score <= MAX_SCORE_GAP);
        candidates
    }

    fn list_largest_city_ids(&self, area_code: &str) -> impl Iterator<Item = i32> {
        let fields = self
            .area_cities
            .find_all(area_code)
            .flat_map(|row| row.read_remaining());
        fields.filter_map(|id| id.parse().ok())
    }
}

fn score_name(name_match: &NameMatch) -> i32 {
    let phrase = name_match.phrase;
    let position_score = if phrase.is_street {
        -STREET_PENALTY - score_words(phrase.words)
    } else if phrase.is_whole_segment {
        WHOLE_SEGMENT_BONUS
    } else {
        0
    };
    let kind_penalty = match name_match.kind {
        MatchKind::Exact => 0,
        MatchKind::Prefix => PREFIX_PENALTY,
        MatchKind::Misspelling => MISSPELLING_PENALTY,
    };
    name_match.name.rank + position_score - kind_penalty
}

fn score_words(words: WordSet) -> i32 {
    POINTS_PER_WORD * words.count_ones().cast_signed()
}

fn build_candidate(
    locality: LocalityRecord,
    name_words: WordSet,
    base_score: i32,
    matches: &AddressMatches,
) -> Candidate {
    let postal_code = matches.postal_code.as_ref().filter(|postal| {
        postal.record.center.calculate_distance_km(locality.center) <= POSTAL_CODE_RADIUS_KM
    });
    let area_words = matches
        .areas
        .iter()
        .filter(|area| [locality.region_code, locality.country_code].contains(&area.area_code))
        .map(|area| area.words);
    let parent_words = matches
        .names
        .iter()
        .filter(|parent| {
            [locality.city_id, locality.metro_id].contains(&Some(parent.name.locality_id))
        })
        .filter(|parent| parent.name.locality_id != locality.id && !parent.phrase.is_street)
        .map(|parent| parent.phrase.words);
    let explained_words = area_words
        .chain(parent_words)
        .chain(postal_code.map(|postal| postal.words))
        .fold(name_words, |union, words| union | words);
    Candidate {
        pin: postal_code.map_or(locality.center, |postal| postal.record.center),
        score: base_score + score_words(explained_words),
        locality,
    }
}
