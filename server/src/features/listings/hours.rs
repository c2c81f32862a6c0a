use chrono::{NaiveTime, Timelike};
use diesel::{
    deserialize::{self, FromSql, FromSqlRow},
    pg::{Pg, PgValue},
    sql_types::Json,
};
use serde::{Deserialize, Serialize};
use serde_json::value::RawValue;
use utoipa::ToSchema;

use crate::infrastructure::language::Language;

const MINUTES_PER_DAY: u32 = 24 * 60;
const MINUTES_PER_WEEK: u32 = 7 * MINUTES_PER_DAY;
const MAX_INTERVALS_PER_DAY: usize = 4;

/// Weekly opening hours in the listing's time zone.
#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Hours {
    pub by_appointment: bool,
    /// At most 4 a day, without overlap. A day with none is closed.
    pub intervals: Vec<OpeningInterval>,
}

#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
pub struct OpeningInterval {
    /// 1 is Monday and 7 is Sunday.
    pub day: u8,
    /// "HH:MM".
    pub opens: String,
    /// "HH:MM". A time at or before `opens` is on the next day, so 00:00 to 00:00 is 24 hours.
    pub closes: String,
}

/// Validated `Hours` as stored. The JSON goes into responses without being decoded.
#[derive(Clone, Debug, Serialize, FromSqlRow)]
pub struct StoredHours(Box<RawValue>);

impl FromSql<Json, Pg> for StoredHours {
    fn from_sql(value: PgValue<'_>) -> deserialize::Result<Self> {
        Ok(Self(serde_json::from_slice(value.as_bytes())?))
    }
}

impl Hours {
    pub fn is_unknown(&self) -> bool {
        !self.by_appointment && self.intervals.is_empty()
    }

    /// The error is a message key.
    fn validate_intervals(&self) -> Result<(), &'static str> {
        let mut ranges: Vec<(u32, u32)> = self
            .intervals
            .iter()
            .map(OpeningInterval::parse_week_minutes)
            .collect::<Option<_>>()
            .ok_or("validation.hours_format")?;
        ranges.sort_unstable();

        let mut days =
            ranges.chunk_by(|left, right| left.0 / MINUTES_PER_DAY == right.0 / MINUTES_PER_DAY);
        if days.any(|day_ranges| day_ranges.len() > MAX_INTERVALS_PER_DAY) {
            return Err("validation.hours_count");
        }
        // Sunday's last interval can run into the next week's first.
        ranges.extend(
            ranges
                .first()
                .map(|(start, end)| (start + MINUTES_PER_WEEK, end + MINUTES_PER_WEEK)),
        );
        if ranges.windows(2).any(|pair| pair[0].1 > pair[1].0) {
            return Err("validation.hours_overlap");
        }
        Ok(())
    }
}

impl OpeningInterval {
    /// The start and the end, in minutes since Monday 00:00.
    fn parse_week_minutes(&self) -> Option<(u32, u32)> {
        if !(1..=7).contains(&self.day) {
            return None;
        }
        let day_start = u32::from(self.day - 1) * MINUTES_PER_DAY;
        let (opens, closes) = (parse_minutes(&self.opens)?, parse_minutes(&self.closes)?);
        let closes = if closes > opens {
            closes
        } else {
            closes + MINUTES_PER_DAY
        };
        Some((day_start + opens, day_start + closes))
    }
}

fn parse_minutes(text: &str) -> Option<u32> {
    let time = NaiveTime::parse_from_str(text, "%H:%M").ok()?;
    // Clients read the stored text, so it must be in the two-digit form.
    (time.format("%H:%M").to_string() == text).then(|| time.hour() * 60 + time.minute())
}

pub fn check_hours(hours: &Hours, language: &Language) -> garde::Result {
    hours
        .validate_intervals()
        .map_err(|message_key| garde::Error::new(language.translate(message_key)))
}

#[cfg(test)]
mod tests {
    use proptest::{prelude::*, test_runner::RngSeed};

    use super::*;

    fn validate_intervals(intervals: &[(u8, &str, &str)]) -> Result<(), &'static str> {
        let intervals = intervals
            .iter()
            .map(|&(day, opens, closes)| OpeningInterval {
                day,
                opens: opens.into(),
                closes: closes.into(),
            })
            .collect();
        Hours {
            by_appointment: false,
            intervals,
        }
        .validate_intervals()
    }

    #[test]
    fn consecutive_24_hour_days_are_valid() {
        let week: Vec<_> = (1..=7).map(|day| (day, "00:00", "00:00")).collect();

        assert_eq!(validate_intervals(&week), Ok(()));
    }

    #[test]
    fn sunday_night_overlaps_monday_morning() {
        let result = validate_intervals(&[(7, "18:00", "02:00"), (1, "01:00", "09:00")]);

        assert_eq!(result, Err("validation.hours_overlap"));
    }

    #[test]
    fn hour_25_is_invalid() {
        assert_eq!(
            validate_intervals(&[(1, "09:00", "25:00")]),
            Err("validation.hours_format")
        );
    }

    proptest! {
        #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(1804), ..Default::default() })]

        #[test]
        fn any_single_interval_is_valid(
            day in 1..=7_u8,
            opens in "([01][0-9]|2[0-3]):[0-5][0-9]",
            closes in "([01][0-9]|2[0-3]):[0-5][0-9]",
        ) {
            prop_assert_eq!(validate_intervals(&[(day, &opens, &closes)]), Ok(()));
        }

        #[test]
        fn time_with_trailing_text_is_invalid(day in any::<u8>(), suffix in r"(\PC|\x00|\u{301}|🍗){1,40}") {
            let opens = format!("09:00{suffix}");

            prop_assert!(validate_intervals(&[(day, &opens, "17:00")]).is_err());
        }
    }
}
