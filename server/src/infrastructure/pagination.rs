use base64::{Engine, prelude::BASE64_URL_SAFE_NO_PAD};
use chrono::{DateTime, Datelike, Utc};
use serde::{Deserialize, Serialize, de::DeserializeOwned};
use utoipa::{IntoParams, ToSchema};

use super::error::{ApiError, ApiResult, ErrorCode};

const DEFAULT_PAGE_SIZE: u32 = 20;
const MAX_PAGE_SIZE: u32 = 100;
/// 9999-12-31, later than every stored time.
const MAX_CURSOR_TIMESTAMP: i64 = 253_402_214_400;

#[derive(Debug, Default, Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct PageQuery {
    /// The `nextCursor` of the previous page.
    pub cursor: Option<String>,
    /// Items per page: 20 by default, and clamped to 1..=100.
    pub limit: Option<u32>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Page<T> {
    pub items: Vec<T>,
    #[schema(required)]
    pub next_cursor: Option<String>,
}

impl PageQuery {
    pub fn get_page_size(&self) -> usize {
        self.limit
            .unwrap_or(DEFAULT_PAGE_SIZE)
            .clamp(1, MAX_PAGE_SIZE) as usize
    }

    /// The query's LIMIT: one row more than a page, which shows whether another page exists.
    pub fn get_row_limit(&self) -> i64 {
        self.get_page_size() as i64 + 1
    }

    /// Decodes the sort key of the previous page's last row. Use `Text` for a text key.
    pub fn decode_cursor<Key: DeserializeOwned>(&self) -> ApiResult<Option<Key>> {
        let Some(cursor) = &self.cursor else {
            return Ok(None);
        };
        let json = BASE64_URL_SAFE_NO_PAD
            .decode(cursor)
            .map_err(|_| create_cursor_error())?;
        serde_json::from_slice(&json).map_err(|_| create_cursor_error())
    }

    /// The exclusive upper bound on `(time, id)` for a list that starts with the newest row.
    pub fn get_upper_bound<Id: DeserializeOwned + Default>(
        &self,
    ) -> ApiResult<(DateTime<Utc>, Id)> {
        self.decode_time_cursor(MAX_CURSOR_TIMESTAMP)
    }

    /// The exclusive lower bound on `(time, id)` for a list that starts with the oldest row.
    pub fn get_lower_bound<Id: DeserializeOwned + Default>(
        &self,
    ) -> ApiResult<(DateTime<Utc>, Id)> {
        self.decode_time_cursor(0)
    }

    fn decode_time_cursor<Id: DeserializeOwned + Default>(
        &self,
        first_page_timestamp: i64,
    ) -> ApiResult<(DateTime<Utc>, Id)> {
        let first_page_time = DateTime::from_timestamp(first_page_timestamp, 0).unwrap_or_default();
        let (time, id) = self
            .decode_cursor()?
            .unwrap_or((first_page_time, Id::default()));
        // chrono accepts years that PostgreSQL refuses.
        if !(1970..=9999).contains(&time.year()) {
            return Err(create_cursor_error());
        }
        Ok((time, id))
    }

    /// Builds a page from up to `get_row_limit()` rows.
    pub fn build_page<Row, Key: Serialize>(
        &self,
        mut rows: Vec<Row>,
        get_sort_key: impl FnOnce(&Row) -> Key,
    ) -> Page<Row> {
        let has_next_page = rows.len() > self.get_page_size();
        rows.truncate(self.get_page_size());
        let last_row = rows.last().filter(|_| has_next_page);
        Page {
            next_cursor: last_row.map(|row| encode_cursor(&get_sort_key(row))),
            items: rows,
        }
    }
}

impl<T> Page<T> {
    pub fn map_items<U>(self, convert_item: impl FnMut(T) -> U) -> Page<U> {
        Page {
            items: self.items.into_iter().map(convert_item).collect(),
            next_cursor: self.next_cursor,
        }
    }
}

pub fn encode_cursor(sort_key: &impl Serialize) -> String {
    let json = serde_json::to_vec(sort_key).expect("a sort key is serializable");
    BASE64_URL_SAFE_NO_PAD.encode(json)
}

fn create_cursor_error() -> ApiError {
    ApiError::new(
        ErrorCode::InvalidRequest,
        "cursor is not a nextCursor of this list",
    )
}

/// The predicate `(first_column, second_column) < bound`, in a form that an index can seek to.
macro_rules! is_before_bound {
    ($first_column:expr, $second_column:expr, $bound:expr) => {
        $first_column
            .le($bound.0)
            .and($first_column.lt($bound.0).or($second_column.lt($bound.1)))
    };
}

/// The predicate `(first_column, second_column) > bound`, in a form that an index can seek to.
macro_rules! is_after_bound {
    ($first_column:expr, $second_column:expr, $bound:expr) => {
        $first_column
            .ge($bound.0)
            .and($first_column.gt($bound.0).or($second_column.gt($bound.1)))
    };
}

pub(crate) use {is_after_bound, is_before_bound};

#[cfg(test)]
mod tests {
    use proptest::{prelude::*, test_runner::RngSeed};

    use super::*;

    fn create_query(cursor: String) -> PageQuery {
        PageQuery {
            cursor: Some(cursor),
            limit: None,
        }
    }

    proptest! {
        #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(1804), ..Default::default() })]

        #[test]
        fn cursor_round_trips(sort_key in (any::<i64>(), r"(\PC|\x00|\u{301}|🍗){0,40}")) {
            let query = create_query(encode_cursor(&sort_key));

            prop_assert_eq!(query.decode_cursor().unwrap(), Some(sort_key));
        }

        #[test]
        fn arbitrary_cursor_is_refused(cursor in r"(\PC|\x00|\u{301}|🍗){0,40}") {
            let error = create_query(cursor).get_upper_bound::<i32>().unwrap_err();

            prop_assert_eq!(error.code, ErrorCode::InvalidRequest);
        }
    }

    #[test]
    fn time_outside_the_database_range_is_refused() {
        let query = create_query(encode_cursor(&(DateTime::<Utc>::MIN_UTC, 1)));

        assert!(query.get_upper_bound::<i32>().is_err());
    }

    #[test]
    fn full_last_page_has_no_cursor() {
        let query = PageQuery {
            cursor: None,
            limit: Some(2),
        };

        assert_eq!(query.build_page(vec![1, 2], |row| *row).next_cursor, None);
    }
}
