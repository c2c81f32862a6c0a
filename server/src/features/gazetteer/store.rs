//! The embedded gazetteer file and the lookups into its tables.

use std::io::Read;
use std::sync::LazyLock;

use flate2::bufread::GzDecoder;

use super::records::{LocalityRecord, Names};
use super::table::Table;
use crate::infrastructure::{language::Language, text::fold_text};

const GZIP_TRAILER_LENGTH: usize = 8;

static COMPRESSED_FILE: &[u8] = include_bytes!("../../../data/gazetteer.tsv.gz");

static GAZETTEER: LazyLock<Gazetteer> =
    LazyLock::new(|| Gazetteer::load().expect("data/gazetteer.tsv.gz is malformed"));

/// Returns the gazetteer, loading it on the first call.
pub fn get_gazetteer() -> &'static Gazetteer {
    &GAZETTEER
}

pub struct Gazetteer {
    localities: Table,
    pub(super) prominent_names: Table,
    pub(super) minor_names: Table,
    pub(super) neighborhoods: Table,
    areas: Table,
    pub(super) area_names: Table,
    pub(super) area_cities: Table,
    pub(super) postal_codes: Table,
}

impl Gazetteer {
    fn load() -> Option<Self> {
        // A gzip file ends with its uncompressed length. Growing the buffer would double the memory.
        let byte_count = u32::from_le_bytes(*COMPRESSED_FILE.last_chunk()?);
        let mut content = String::with_capacity(byte_count as usize);
        GzDecoder::new(COMPRESSED_FILE)
            .read_to_string(&mut content)
            .ok()?;
        let mut content: &'static str = content.leak();
        let mut read_table = |name| Table::split_off(&mut content, name);
        Some(Self {
            localities: read_table("localities")?,
            prominent_names: read_table("prominent_names")?,
            minor_names: read_table("minor_names")?,
            neighborhoods: read_table("neighborhoods")?,
            areas: read_table("areas")?,
            area_names: read_table("area_names")?,
            area_cities: read_table("area_cities")?,
            postal_codes: read_table("postal_codes")?,
        })
    }

    pub(super) fn find_record(&self, id: i32) -> Option<LocalityRecord> {
        LocalityRecord::parse(id, self.localities.find_first(&id.to_string())?)
    }

    /// Returns the names of a country (`HT`) or region (`HT.11`); they are empty for an unknown code.
    pub(super) fn get_area_names(&self, area_code: &str) -> Names {
        self.areas
            .find_first(area_code)
            .map(Names::parse)
            .unwrap_or_default()
    }

    /// Returns the gzip trailer, whose CRC-32 and length change with the file's content.
    pub fn get_checksum(&self) -> &'static [u8] {
        &COMPRESSED_FILE[COMPRESSED_FILE.len() - GZIP_TRAILER_LENGTH..]
    }

    /// Whether `folded_word` is the whole name of a well-known locality.
    pub fn is_prominent_name(&self, folded_word: &str) -> bool {
        self.prominent_names.find_all(folded_word).any(|row| {
            let id = row.read_remaining().last().and_then(|id| id.parse().ok());
            let record = id.and_then(|id| self.find_record(id));
            record.is_some_and(|record| {
                record
                    .names
                    .into_spellings()
                    .any(|name| fold_text(name) == folded_word)
            })
        })
    }

    /// Translates the name of the country with ISO code `country_code`.
    pub fn localize_country(&self, country_code: &str, language: Language) -> &'static str {
        self.get_area_names(country_code).localize(language)
    }

    /// Translates the name of the region that contains the locality `locality_id`.
    pub fn localize_region(&self, locality_id: i32, language: Language) -> Option<&'static str> {
        let region_code = self.find_record(locality_id)?.region_code;
        Some(self.get_area_names(region_code).localize(language))
    }

    pub fn localize_locality(&self, locality_id: i32, language: Language) -> Option<&'static str> {
        Some(self.find_record(locality_id)?.names.localize(language))
    }
}
