//! The query parameters that narrow the directory.

use diesel::{pg::Pg, prelude::*};
use garde::Validate;
use serde::Deserialize;
use serde_with::{StringWithSeparator, formats::CommaSeparator, serde_as};
use strum::IntoEnumIterator;
use utoipa::IntoParams;

use crate::{
    features::{
        access::{Viewer, is_visible_to_viewer},
        listings::Category,
    },
    infrastructure::{
        language::Language,
        schema::listings,
        text::Text,
        validation::{check_item_count, check_length},
    },
};

pub(super) type CommaSeparated<T> = StringWithSeparator<CommaSeparator, T>;

/// The values of a listing that the filters test.
#[derive(PartialEq, Eq, Hash, Queryable, Selectable)]
#[diesel(table_name = listings)]
pub(super) struct FacetKey {
    pub category: Category,
    pub country: String,
    pub region: String,
    pub city: String,
    pub city_id: i32,
}

/// An empty parameter is the same as an absent one.
#[serde_as]
#[derive(Debug, Default, Deserialize, IntoParams, Validate)]
#[serde(default)]
#[into_params(parameter_in = Query)]
#[garde(context(Language))]
pub struct ListingFilters {
    /// Categories, separated by commas.
    #[serde_as(as = "CommaSeparated<Category>")]
    #[param(value_type = String, example = "restaurant,salon")]
    #[garde(custom(check_item_count(10)))]
    category: Vec<Category>,
    /// An ISO 3166-1 alpha-2 code.
    #[param(value_type = String)]
    #[garde(custom(check_length(0, 2)))]
    country: Text,
    /// A `value` from the facets.
    #[param(value_type = String)]
    #[garde(custom(check_length(0, 200)))]
    region: Text,
    /// A `value` from the facets.
    #[param(value_type = String)]
    #[garde(custom(check_length(0, 200)))]
    city: Text,
}

impl ListingFilters {
    pub(super) fn is_empty(&self) -> bool {
        self.category.is_empty()
            && self.country.is_empty()
            && self.region.is_empty()
            && self.city.is_empty()
    }

    pub(super) fn accepts_key(&self, key: &FacetKey) -> bool {
        self.accepts_category(key.category) && self.accepts_city(key)
    }

    pub(super) fn accepts_category(&self, category: Category) -> bool {
        self.category.is_empty() || self.category.contains(&category)
    }

    pub(super) fn accepts_country(&self, key: &FacetKey) -> bool {
        self.country.is_empty() || self.country.eq_ignore_ascii_case(&key.country)
    }

    /// Also tests the country.
    pub(super) fn accepts_region(&self, key: &FacetKey) -> bool {
        (self.region.is_empty() || *self.region == *key.region) && self.accepts_country(key)
    }

    /// Also tests the region and the country.
    pub(super) fn accepts_city(&self, key: &FacetKey) -> bool {
        (self.city.is_empty() || *self.city == *key.city) && self.accepts_region(key)
    }

    /// The listings that `viewer` may see and that pass every filter.
    pub(super) fn select_listings(&self, viewer: &Viewer) -> listings::BoxedQuery<'_, Pg> {
        let mut query = listings::table
            .filter(is_visible_to_viewer(
                listings::owner_id,
                listings::listed,
                viewer,
            ))
            .into_boxed();
        if let [category] = self.category[..] {
            query = query.filter(listings::category.eq(category));
        } else if !self.category.is_empty() {
            // As an index condition, `= ANY` would lose the order of the index; `<> ALL` is a filter.
            let excluded: Vec<Category> = Category::iter()
                .filter(|category| !self.accepts_category(*category))
                .collect();
            query = query.filter(listings::category.ne_all(excluded));
        }
        if !self.country.is_empty() {
            query = query.filter(listings::country.eq(self.country.to_uppercase()));
        }
        if !self.region.is_empty() {
            query = query.filter(listings::region.eq(&*self.region));
        }
        if !self.city.is_empty() {
            query = query.filter(listings::city.eq(&*self.city));
        }
        query
    }
}
