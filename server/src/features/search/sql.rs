//! The SQL functions and operators that search queries use.

use diesel::{
    dsl,
    pg::Pg,
    prelude::*,
    query_builder::QueryId,
    sql_types::{Bool, Double, Integer, SqlType, Text},
};
use diesel_full_text_search::{TsQuery, TsVector};

use crate::infrastructure::schema::listings;

pub(super) type ListingPredicate = Box<dyn BoxableExpression<listings::table, Pg, SqlType = Bool>>;

#[derive(Clone, Copy, Debug, QueryId, SqlType)]
#[diesel(postgres_type(name = "cube"))]
pub struct Cube;

#[declare_sql_function]
extern "SQL" {
    fn abs(value: Double) -> Double;
    fn floor(value: Double) -> Double;
    fn levenshtein_less_equal(source: Text, target: Text, max_distance: Integer) -> Integer;
    fn parse_tsquery(query: Text) -> TsQuery;
    fn to_earth_point(lat: Double, lng: Double, id: Integer) -> Cube;
    /// The function behind `@@`. The planner uses the GIN index only for the operator.
    fn ts_match_vq(terms: TsVector, query: TsQuery) -> Bool;
}

diesel::infix_operator!(CubeDistance, " <-> ", Double, backend: Pg);

type BoundTsQuery = dsl::AssumeNotNull<dsl::SingleValue<dsl::select<parse_tsquery<String>>>>;

/// Binds `tsquery` in a subquery, so that a generic plan parses it once and not for every row.
pub(super) fn bind_tsquery(tsquery: &str) -> BoundTsQuery {
    diesel::select(parse_tsquery(tsquery.to_owned()))
        .single_value()
        .assume_not_null()
}
