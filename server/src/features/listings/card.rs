use diesel::{deserialize, pg::Pg, prelude::*, sql_types::Integer};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    Affiliation, Category,
    hours::{Hours, StoredHours},
};
use crate::infrastructure::{file_url::serialize_thumbnail_url, schema::listings};

/// A listing as lists show it. It holds nothing private.
#[derive(Clone, Debug, Serialize, ToSchema, Queryable, Selectable)]
#[serde(rename_all = "camelCase")]
#[diesel(table_name = listings)]
pub struct ListingCard {
    pub id: i32,
    pub name: String,
    pub category: Category,
    pub affiliation: Affiliation,
    #[schema(required)]
    pub neighborhood: Option<String>,
    pub city: String,
    pub region: String,
    /// ISO 3166-1 alpha-2.
    pub country: String,
    #[schema(required)]
    pub metro: Option<String>,
    /// When true, other members get the locality's center in `lat` and `lng`.
    pub address_hidden: bool,
    pub lat: f64,
    pub lng: f64,
    /// The IANA time zone of `hours`.
    pub time_zone: String,
    /// Null means unknown.
    #[schema(required, value_type = Option<Hours>)]
    pub hours: Option<StoredHours>,
    /// The thumbnail of the first photo.
    #[serde(rename = "coverUrl", serialize_with = "serialize_thumbnail_url")]
    #[schema(required, value_type = Option<String>)]
    #[diesel(select_expression = listings::photo_ids.index(1_i32))]
    pub cover_id: Option<Uuid>,
    pub verified: bool,
    #[serde(flatten)]
    #[diesel(select_expression = (listings::rating_sum, listings::rating_count))]
    pub rating: Rating,
    /// Other search terms for the listing, folded and separated by spaces.
    pub aliases: String,
    /// Incremented by each edit.
    pub version: i32,
}

#[derive(Clone, Copy, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Rating {
    /// Rounded half up to one decimal; 0 without reviews.
    pub rating_avg: f64,
    pub rating_count: i32,
}

impl Rating {
    pub fn new(star_sum: i32, rating_count: i32) -> Self {
        // Integer arithmetic: 4.35 has no exact floating-point form and would round down.
        let (sum, count) = (i64::from(star_sum), i64::from(rating_count));
        let tenths = (20 * sum + count).checked_div(2 * count).unwrap_or(0);
        Self {
            rating_avg: tenths as f64 / 10.0,
            rating_count,
        }
    }
}

impl Queryable<(Integer, Integer), Pg> for Rating {
    type Row = (i32, i32);

    fn build((star_sum, rating_count): Self::Row) -> deserialize::Result<Self> {
        Ok(Self::new(star_sum, rating_count))
    }
}

#[cfg(test)]
mod tests {
    use super::Rating;

    #[test]
    fn rating_rounds_half_up() {
        assert_eq!(Rating::new(87, 20).rating_avg, 4.4);
    }
}
