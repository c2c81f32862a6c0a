//! The values and counts that the filter pickers offer.

use std::{cmp::Reverse, collections::HashMap, hash::Hash};

use itertools::Itertools;
use serde::Serialize;
use utoipa::ToSchema;

use super::{
    filters::{FacetKey, ListingFilters},
    index::ListingIndex,
};
use crate::{
    features::{access::Viewer, gazetteer::get_gazetteer, listings::Category},
    infrastructure::language::Language,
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

/// A key with its number of listings.
type KeyCount<'a> = (&'a FacetKey, i32);

pub(super) fn build_facets(
    index: &ListingIndex,
    viewer: &Viewer,
    filters: &ListingFilters,
    language: Language,
) -> ListingFacets {
    let gazetteer = get_gazetteer();
    let counts = count_visible_listings(index, viewer);
    let in_city = counts.iter().filter(|(key, _)| filters.accepts_city(key));
    let in_category = counts
        .iter()
        .filter(|(key, _)| filters.accepts_category(key.category));
    let in_country = in_category
        .clone()
        .filter(|(key, _)| filters.accepts_country(key));
    let in_region = in_category
        .clone()
        .filter(|(key, _)| filters.accepts_region(key));
    ListingFacets {
        total: counts
            .iter()
            .filter(|(key, _)| filters.accepts_key(key))
            .map(|(_, count)| count)
            .sum(),
        categories: sum_by_value(in_city, |key| <&str>::from(key.category))
            .map(|(key, count)| CategoryFacet {
                value: key.category,
                count,
            })
            .collect(),
        countries: sum_by_value(in_category, |key| &key.country)
            .map(|(key, count)| CountryFacet {
                value: key.country.clone(),
                label: gazetteer
                    .localize_country(&key.country, language)
                    .to_owned(),
                count,
            })
            .collect(),
        regions: sum_by_value(in_country, |key| (&key.region, &key.country))
            .filter(|(key, _)| !key.region.is_empty())
            .map(|(key, count)| RegionFacet {
                value: key.region.clone(),
                label: gazetteer
                    .localize_region(key.city_id, language)
                    .unwrap_or(&key.region)
                    .to_owned(),
                country: key.country.clone(),
                count,
            })
            .collect(),
        cities: sum_by_value(in_region, |key| (&key.city, &key.region, &key.country))
            .map(|(key, count)| CityFacet {
                value: key.city.clone(),
                label: gazetteer
                    .localize_locality(key.city_id, language)
                    .unwrap_or(&key.city)
                    .to_owned(),
                country: key.country.clone(),
                region: key.region.clone(),
                count,
            })
            .collect(),
    }
}

fn count_visible_listings<'a>(index: &'a ListingIndex, viewer: &Viewer) -> Vec<KeyCount<'a>> {
    let blocked_ids = index.match_blocked_owners(viewer);
    index
        .list_facet_keys()
        .map(|(key, ids)| (key, ids.difference_len(&blocked_ids) as i32))
        .filter(|(_, count)| *count > 0)
        .collect()
}

/// Returns one key and the summed count of each value, by descending count and then by value.
fn sum_by_value<'a, Value: Copy + Hash + Ord>(
    counts: impl Iterator<Item = &'a KeyCount<'a>>,
    get_value: impl Fn(&'a FacetKey) -> Value,
) -> impl Iterator<Item = KeyCount<'a>> {
    let mut sums = HashMap::new();
    for &(key, count) in counts {
        sums.entry(get_value(key)).or_insert((key, 0)).1 += count;
    }
    sums.into_iter()
        .k_smallest_by_key(MAX_VALUE_COUNT, |(value, (_, count))| {
            (Reverse(*count), *value)
        })
        .map(|(_, sum)| sum)
}
