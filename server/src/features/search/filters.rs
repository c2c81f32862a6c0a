//! The query parameters that narrow the directory, and their SQL predicate.

use diesel::prelude::*;
use garde::Validate;
use serde::Deserialize;
use serde_with::{StringWithSeparator, formats::CommaSeparator, serde_as};
use strum::IntoEnumIterator;
use utoipa::IntoParams;

use super::sql::ListingPredicate;
use crate::{
    features::{
        access::{Viewer, is_visible_to_viewer},
        listings::Category,
        search_index::lexemes::{FilterField, build_filter_lexeme},
    },
    infrastructure::{
        language::Language,
        schema::listings,
        text::Text,
        validation::{check_item_count, check_length},
    },
};

pub(super) type CommaSeparated<T> = StringWithSeparator<CommaSeparator, T>;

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
    pub(super) fn accepts_category(&self, category: Category) -> bool {
        self.category.is_empty() || self.category.contains(&category)
    }

    pub(super) fn accepts_country(&self, country: &str) -> bool {
        self.country.is_empty() || self.country.eq_ignore_ascii_case(country)
    }

    pub(super) fn accepts_region(&self, region: &str) -> bool {
        self.region.is_empty() || *self.region == *region
    }

    pub(super) fn accepts_city(&self, city: &str) -> bool {
        self.city.is_empty() || *self.city == *city
    }

    /// The listings that `viewer` may see and that pass every filter.
    pub(super) fn build_predicate(&self, viewer: &Viewer) -> ListingPredicate {
        let mut predicate = is_listed_for_viewer(viewer);
        if let [category] = self.category[..] {
            predicate = Box::new(predicate.and(listings::category.eq(category)));
        } else if !self.category.is_empty() {
            // As an index condition, `= ANY` would lose the order of the index; `<> ALL` is a filter.
            let excluded: Vec<Category> = Category::iter()
                .filter(|category| !self.accepts_category(*category))
                .collect();
            predicate = Box::new(predicate.and(listings::category.ne_all(excluded)));
        }
        if !self.country.is_empty() {
            predicate = Box::new(predicate.and(listings::country.eq(self.country.to_uppercase())));
        }
        if !self.region.is_empty() {
            predicate = Box::new(predicate.and(listings::region.eq(self.region.to_string())));
        }
        if !self.city.is_empty() {
            predicate = Box::new(predicate.and(listings::city.eq(self.city.to_string())));
        }
        predicate
    }

    /// The filters as lexemes, so that one GIN scan can apply them with the words. A listing must
    /// have one lexeme of each group.
    pub(super) fn build_lexeme_groups(&self) -> Vec<Vec<String>> {
        let country = self.country.to_uppercase();
        let groups: [(FilterField, Vec<&str>); 4] = [
            (
                FilterField::Category,
                self.category.iter().map(<&str>::from).collect(),
            ),
            (FilterField::Country, vec![&country]),
            (FilterField::Region, vec![&self.region]),
            (FilterField::City, vec![&self.city]),
        ];
        groups
            .into_iter()
            .filter(|(_, values)| values.iter().any(|value| !value.is_empty()))
            .map(|(field, values)| {
                values
                    .iter()
                    .map(|value| build_filter_lexeme(field, value))
                    .collect()
            })
            .collect()
    }
}

pub(super) fn is_listed_for_viewer(viewer: &Viewer) -> ListingPredicate {
    Box::new(is_visible_to_viewer(
        listings::owner_id,
        listings::listed,
        viewer,
    ))
}
