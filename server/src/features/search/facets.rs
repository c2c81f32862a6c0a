//! The values and counts that the filter pickers offer.

use std::{cmp::Reverse, collections::HashMap, hash::Hash};

use diesel::{prelude::*, sql_types::Integer};
use diesel_async::RunQueryDsl;
use serde::Serialize;
use utoipa::ToSchema;

use super::filters::ListingFilters;
use crate::{
    features::{access::Viewer, gazetteer::get_gazetteer, listings::Category},
    infrastructure::{
        database::DatabaseConnection,
        language::Language,
        schema::{listing_facets, listings},
    },
};

const MAX_VALUE_COUNT: usize = 250;

/// Each list has the 250 most frequent values, most frequent first.
#[derive(Debug, Serialize, ToSchema)]
pub struct ListingFacets {
    /// The listings that pass every filter.
    total: i32,
    /// Narrowed by `country`, `region` and `city`.
    categories: Vec<CategoryFacet>,
    /// Narrowed by `category`.
    countries: Vec<CountryFacet>,
    /// Narrowed by `category` and `country`.
    regions: Vec<RegionFacet>,
    /// Narrowed by `category`, `country` and `region`.
    cities: Vec<CityFacet>,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct CategoryFacet {
    value: Category,
    count: i32,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct CountryFacet {
    value: String,
    label: String,
    count: i32,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct RegionFacet {
    value: String,
    label: String,
    country: String,
    count: i32,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct CityFacet {
    value: String,
    label: String,
    country: String,
    region: String,
    count: i32,
}

/// A share of the listings of one category in one city. The count may be negative.
#[derive(Debug, Queryable)]
pub(super) struct FacetRow {
    pub city_id: i32,
    category: Category,
    country: String,
    region: String,
    city: String,
    pub listing_count: i32,
}

impl FacetRow {
    fn is_in_region(&self, filters: &ListingFilters) -> bool {
        filters.accepts_country(&self.country) && filters.accepts_region(&self.region)
    }

    fn is_in_city(&self, filters: &ListingFilters) -> bool {
        self.is_in_region(filters) && filters.accepts_city(&self.city)
    }

    pub fn passes_filters(&self, filters: &ListingFilters) -> bool {
        self.is_in_city(filters) && filters.accepts_category(self.category)
    }
}

/// Loads the summary table, with a row of -1 for each listing that a block hides from `viewer`.
pub(super) async fn load_facet_rows(
    connection: &mut DatabaseConnection,
    viewer: &Viewer,
) -> QueryResult<Vec<FacetRow>> {
    let summary = listing_facets::table.select((
        listing_facets::city_id,
        listing_facets::category,
        listing_facets::country,
        listing_facets::region,
        listing_facets::city,
        listing_facets::listing_count,
    ));
    let blocked = listings::table
        .filter(listings::listed.and(listings::owner_id.eq_any(&viewer.blocked_user_ids)))
        .select((
            listings::city_id,
            listings::category,
            listings::country,
            listings::region,
            listings::city,
            (-1).into_sql::<Integer>(),
        ));
    summary.union_all(blocked).load(connection).await
}

pub(super) fn build_facets(
    rows: &[FacetRow],
    filters: &ListingFilters,
    language: Language,
) -> ListingFacets {
    let gazetteer = get_gazetteer();
    let in_city = rows.iter().filter(|row| row.is_in_city(filters));
    let in_category = rows
        .iter()
        .filter(|row| filters.accepts_category(row.category));
    let in_country = in_category
        .clone()
        .filter(|row| filters.accepts_country(&row.country));
    let in_region = in_category.clone().filter(|row| row.is_in_region(filters));
    ListingFacets {
        total: rows
            .iter()
            .filter(|row| row.passes_filters(filters))
            .map(|row| row.listing_count)
            .sum(),
        categories: sum_by_key(in_city, |row| <&str>::from(row.category))
            .map(|(row, count)| CategoryFacet {
                value: row.category,
                count,
            })
            .collect(),
        countries: sum_by_key(in_category, |row| &row.country)
            .map(|(row, count)| CountryFacet {
                value: row.country.clone(),
                label: gazetteer
                    .localize_country(&row.country, language)
                    .to_owned(),
                count,
            })
            .collect(),
        regions: sum_by_key(in_country, |row| (&row.region, &row.country))
            .filter(|(row, _)| !row.region.is_empty())
            .map(|(row, count)| RegionFacet {
                value: row.region.clone(),
                label: gazetteer
                    .localize_region(row.city_id, language)
                    .unwrap_or(&row.region)
                    .to_owned(),
                country: row.country.clone(),
                count,
            })
            .collect(),
        cities: sum_by_key(in_region, |row| (&row.city, &row.region, &row.country))
            .map(|(row, count)| CityFacet {
                value: row.city.clone(),
                label: gazetteer
                    .localize_locality(row.city_id, language)
                    .unwrap_or(&row.city)
                    .to_owned(),
                country: row.country.clone(),
                region: row.region.clone(),
                count,
            })
            .collect(),
    }
}

/// Returns one row and the summed count of each key, by descending count and then by key.
fn sum_by_key<'a, Key: Copy + Hash + Ord>(
    rows: impl Iterator<Item = &'a FacetRow>,
    get_key: impl Fn(&'a FacetRow) -> Key,
) -> impl Iterator<Item = (&'a FacetRow, i32)> {
    let mut groups = HashMap::new();
    for row in rows {
        groups.entry(get_key(row)).or_insert((row, 0)).1 += row.listing_count;
    }
    let mut groups: Vec<_> = groups
        .into_iter()
        .filter(|(_, (_, count))| *count > 0)
        .collect();
    groups.sort_unstable_by_key(|(key, (_, count))| (Reverse(*count), *key));
    groups
        .into_iter()
        .take(MAX_VALUE_COUNT)
        .map(|(_, group)| group)
}
