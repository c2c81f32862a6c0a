//! An inverted index of the listed listings. Every bitmap is a set of listing ids.

use std::{
    collections::{BTreeMap, BTreeSet, HashMap},
    hash::{BuildHasher, RandomState},
    ops::Bound,
};

use diesel::prelude::*;
use itertools::Itertools;
use roaring::{MultiOps, RoaringBitmap};
use uuid::Uuid;

use super::{
    filters::{FacetKey, ListingFilters},
    id_map::IdMap,
    positions::{Position, PositionIndex},
};
use crate::{
    features::{access::Viewer, listings::Category},
    infrastructure::schema::{listings, search_documents},
};

/// What the index reads of a listing.
#[derive(Queryable, Selectable)]
#[diesel(table_name = listings)]
pub(super) struct ListingDocument {
    id: i32,
    owner_id: Uuid,
    sort_key: i64,
    lat: f64,
    lng: f64,
    #[diesel(embed)]
    facet_key: FacetKey,
    #[diesel(select_expression = search_documents::lexemes)]
    lexemes: Vec<Option<String>>,
}

#[derive(Default)]
pub(super) struct ListingIndex {
    listed_ids: RoaringBitmap,
    ids_by_lexeme: BTreeMap<String, RoaringBitmap>,
    /// A one-letter prefix has thousands of completions, so their union is stored.
    ids_by_initial: HashMap<char, RoaringBitmap>,
    ids_by_facet_key: HashMap<FacetKey, RoaringBitmap>,
    owner_and_listing_ids: BTreeSet<(Uuid, u32)>,
    pub positions: PositionIndex,
    pub categories: IdMap<Category>,
    pub sort_keys: IdMap<i64>,
    content_hashes: IdMap<u64>,
    hasher: RandomState,
}

impl ListingIndex {
    /// Replaces the listings of `changed_ids` with `documents`, which omit the unlisted ones.
    pub fn replace_listings(&mut self, changed_ids: &[i32], documents: Vec<ListingDocument>) {
        let mut removed_ids = collect_ids(changed_ids) & &self.listed_ids;
        let mut added_documents = Vec::new();
        for document in documents {
            let id = document.id.cast_unsigned();
            self.sort_keys.set_value(id, document.sort_key);
            let content_hash = self.hash_content(&document);
            // Most changes are new ratings, which do not need the scans of a removal.
            if removed_ids.contains(id) && self.content_hashes[id] == content_hash {
                removed_ids.remove(id);
            } else {
                self.content_hashes.set_value(id, content_hash);
                added_documents.push(document);
            }
        }
        if !removed_ids.is_empty() {
            self.remove_listings(&removed_ids);
        }
        for document in added_documents {
            self.add_listing(document);
        }
    }

    /// The listings that `viewer` may see and that pass `filters`.
    pub fn match_filters(&self, viewer: &Viewer, filters: &ListingFilters) -> RoaringBitmap {
        let ids = if filters.is_empty() {
            self.listed_ids.clone()
        } else {
            self.list_facet_keys()
                .filter(|(key, _)| filters.accepts_key(key))
                .map(|(_, ids)| ids)
                .union()
        };
        ids - self.match_blocked_owners(viewer)
    }

    /// The listings that a block hides from `viewer`.
    pub fn match_blocked_owners(&self, viewer: &Viewer) -> RoaringBitmap {
        viewer
            .blocked_user_ids
            .iter()
            .flat_map(|&owner_id| {
                self.owner_and_listing_ids
                    .range((owner_id, 0)..=(owner_id, u32::MAX))
            })
            .map(|(_, id)| id)
            .collect()
    }

    pub fn match_lexeme(&self, lexeme: &str) -> RoaringBitmap {
        self.ids_by_lexeme.get(lexeme).cloned().unwrap_or_default()
    }

    pub fn match_prefix(&self, prefix: &str) -> RoaringBitmap {
        match prefix.chars().exactly_one() {
            Ok(initial) => self
                .ids_by_initial
                .get(&initial)
                .cloned()
                .unwrap_or_default(),
            Err(_) => self.list_completions(prefix).map(|(_, ids)| ids).union(),
        }
    }

    /// The lexemes that start with `prefix`, each with its listings.
    pub fn list_completions(
        &self,
        prefix: &str,
    ) -> impl Iterator<Item = (&String, &RoaringBitmap)> {
        self.ids_by_lexeme
            .range::<str, _>((Bound::Included(prefix), Bound::Unbounded))
            .take_while(move |(lexeme, _)| lexeme.starts_with(prefix))
    }

    pub fn list_facet_keys(&self) -> impl Iterator<Item = (&FacetKey, &RoaringBitmap)> {
        self.ids_by_facet_key.iter()
    }

    /// Hashes everything but `sort_key`.
    fn hash_content(&self, document: &ListingDocument) -> u64 {
        let position = [document.lat, document.lng].map(f64::to_bits);
        self.hasher.hash_one((
            document.owner_id,
            position,
            &document.facet_key,
            &document.lexemes,
        ))
    }

    fn add_listing(&mut self, document: ListingDocument) {
        let id = document.id.cast_unsigned();
        self.listed_ids.insert(id);
        self.owner_and_listing_ids.insert((document.owner_id, id));
        self.positions
            .add_listing(id, Position::new(document.lat, document.lng));
        self.categories.set_value(id, document.facet_key.category);
        self.ids_by_facet_key
            .entry(document.facet_key)
            .or_default()
            .insert(id);
        let lexemes = document.lexemes.iter().flatten();
        for initial in lexemes.filter_map(|lexeme| lexeme.chars().next()).dedup() {
            self.ids_by_initial.entry(initial).or_default().insert(id);
        }
        for lexeme in document.lexemes.into_iter().flatten() {
            self.ids_by_lexeme.entry(lexeme).or_default().insert(id);
        }
    }

    fn remove_listings(&mut self, removed_ids: &RoaringBitmap) {
        let has_ids_after_removal = |ids: &mut RoaringBitmap| {
            *ids -= removed_ids;
            !ids.is_empty()
        };
        self.listed_ids -= removed_ids;
        self.positions.remove_listings(removed_ids);
        self.owner_and_listing_ids
            .retain(|(_, id)| !removed_ids.contains(*id));
        self.ids_by_facet_key
            .retain(|_, ids| has_ids_after_removal(ids));
        self.ids_by_initial
            .retain(|_, ids| has_ids_after_removal(ids));
        self.ids_by_lexeme
            .retain(|_, ids| has_ids_after_removal(ids));
    }
}

pub(super) fn collect_ids(listing_ids: &[i32]) -> RoaringBitmap {
    listing_ids.iter().map(|id| id.cast_unsigned()).collect()
}
