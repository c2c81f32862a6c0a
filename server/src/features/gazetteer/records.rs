//! Typed views of gazetteer rows, which borrow from the loaded file.

use super::distance::Coordinates;
use super::table::Row;
use crate::infrastructure::language::Language;

/// The names of a locality, region or country.
#[derive(Clone, Debug, Default)]
pub(super) struct Names {
    pub default: &'static str,
    french: &'static str,
    creole: &'static str,
    aliases: Vec<&'static str>,
}

impl Names {
    pub fn parse(mut row: Row) -> Self {
        Self {
            default: row.read_text(),
            french: row.read_text(),
            creole: row.read_text(),
            aliases: row.read_remaining().collect(),
        }
    }

    /// Kreyòl falls back to French, and French to the default name.
    pub fn localize(&self, language: Language) -> &'static str {
        let preferences = match language {
            Language::En => &[][..],
            Language::Fr => &[self.french],
            Language::Ht => &[self.creole, self.french],
        };
        preferences
            .iter()
            .copied()
            .find(|name| !name.is_empty())
            .unwrap_or(self.default)
    }

    pub fn into_spellings(self) -> impl Iterator<Item = &'static str> {
        [self.default, self.french, self.creole]
            .into_iter()
            .chain(self.aliases)
            .filter(|name| !name.is_empty())
    }
}

fn read_coordinates(row: &mut Row) -> Option<Coordinates> {
    Some(Coordinates {
        lat: row.read_number()?,
        lng: row.read_number()?,
    })
}

#[derive(Clone, Debug)]
pub(super) struct LocalityRecord {
    pub id: i32,
    pub center: Coordinates,
    pub country_code: &'static str,
    /// The country code and GeoNames admin1 code, such as `US.NY`.
    pub region_code: &'static str,
    pub time_zone: &'static str,
    /// The containing town or borough, when this locality is a neighborhood.
    pub city_id: Option<i32>,
    pub metro_id: Option<i32>,
    pub names: Names,
}

impl LocalityRecord {
    pub fn parse(id: i32, mut row: Row) -> Option<Self> {
        let center = read_coordinates(&mut row)?;
        let region_code = row.read_text();
        Some(Self {
            id,
            center,
            country_code: region_code.split('.').next()?,
            region_code,
            time_zone: row.read_text(),
            city_id: row.read_number(),
            metro_id: row.read_number(),
            names: Names::parse(row),
        })
    }
}

/// One spelling of a locality's name. A higher `rank` is more likely to be meant.
#[derive(Clone, Copy, Debug)]
pub(super) struct NameRecord {
    pub key: &'static str,
    pub rank: i32,
    pub locality_id: i32,
}

impl NameRecord {
    pub fn parse(mut row: Row) -> Option<Self> {
        Some(Self {
            key: row.read_text(),
            rank: row.read_number()?,
            locality_id: row.read_number()?,
        })
    }
}

/// The center of a neighborhood or of a postal code, with its locality.
#[derive(Clone, Copy, Debug)]
pub(super) struct CenterRecord {
    pub center: Coordinates,
    pub locality_id: i32,
}

impl CenterRecord {
    pub fn parse(mut row: Row) -> Option<Self> {
        Some(Self {
            center: read_coordinates(&mut row)?,
            locality_id: row.read_number()?,
        })
    }
}
