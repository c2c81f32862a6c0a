//! The positions of the listed listings, ordered by latitude.

use std::collections::{BTreeMap, BinaryHeap};

use itertools::Itertools;
use roaring::RoaringBitmap;

use crate::features::listings::Category;

/// The bits of a distance, which sort as it does and survive a JSON cursor exactly, then an id.
pub(super) type DistanceKey = (u32, u32);

#[derive(Clone, Copy)]
pub(super) struct Position {
    pub lat: f64,
    pub lng: f64,
    /// On the unit sphere, straight-line order equals great-circle order.
    unit_vector: [f32; 3],
}

impl Position {
    pub fn new(lat: f64, lng: f64) -> Self {
        let (lat_sin, lat_cos) = lat.to_radians().sin_cos();
        let (lng_sin, lng_cos) = lng.to_radians().sin_cos();
        let unit_vector = [lat_cos * lng_cos, lat_cos * lng_sin, lat_sin];
        Self {
            lat,
            lng,
            unit_vector: unit_vector.map(|coordinate| coordinate as f32),
        }
    }

    fn calculate_distance(&self, other: &Self) -> f32 {
        let ([x1, y1, z1], [x2, y2, z2]) = (self.unit_vector, other.unit_vector);
        ((x1 - x2).powi(2) + (y1 - y2).powi(2) + (z1 - z2).powi(2)).sqrt()
    }

    /// A lower bound on the distance, which grows with the difference in latitude.
    fn calculate_min_distance(&self, other: &Self) -> f32 {
        (self.unit_vector[2] - other.unit_vector[2]).abs()
    }
}

pub(super) struct PositionedListing {
    pub id: u32,
    pub category: Category,
    pub position: Position,
}

/// Keyed by `quantize_latitude` and listing id.
#[derive(Default)]
pub(super) struct PositionIndex(BTreeMap<(i32, u32), PositionedListing>);

impl PositionIndex {
    pub fn insert_listing(&mut self, listing: PositionedListing) {
        self.0.insert(
            (quantize_latitude(listing.position.lat), listing.id),
            listing,
        );
    }

    pub fn remove_listings(&mut self, ids: &RoaringBitmap) {
        self.0.retain(|(_, id), _| !ids.contains(*id));
    }

    /// The listings between two latitudes, from south to north.
    pub fn list_between(&self, south: f64, north: f64) -> impl Iterator<Item = &PositionedListing> {
        let key_range = (quantize_latitude(south), 0)..=(quantize_latitude(north), u32::MAX);
        self.0.range(key_range).map(|(_, listing)| listing)
    }

    /// Returns the `limit` smallest keys above `after_key` among `ids`, in order.
    pub fn find_nearest(
        &self,
        ids: &RoaringBitmap,
        origin: &Position,
        after_key: DistanceKey,
        limit: usize,
    ) -> Vec<DistanceKey> {
        let get_min_distance =
            |listing: &PositionedListing| origin.calculate_min_distance(&listing.position);
        let origin_key = (quantize_latitude(origin.lat), 0);
        let northward = self.0.range(origin_key..);
        let southward = self.0.range(..origin_key).rev();
        let outward = northward.merge_by(southward, |(_, first), (_, second)| {
            get_min_distance(first) <= get_min_distance(second)
        });

        let mut keys = BinaryHeap::<DistanceKey>::new();
        for (_, listing) in outward.filter(|((_, id), _)| ids.contains(*id)) {
            let furthest_key = keys.peek().filter(|_| keys.len() == limit);
            if furthest_key.is_some_and(|key| key.0 < get_min_distance(listing).to_bits()) {
                break;
            }
            let key = (
                origin.calculate_distance(&listing.position).to_bits(),
                listing.id,
            );
            if key > after_key && furthest_key.is_none_or(|furthest_key| key < *furthest_key) {
                keys.push(key);
                if keys.len() > limit {
                    keys.pop();
                }
            }
        }
        keys.into_sorted_vec()
    }
}

/// In units of about one centimeter.
fn quantize_latitude(lat: f64) -> i32 {
    (lat * 1e7).floor() as i32
}

#[cfg(test)]
mod tests {
    use proptest::{collection::vec, prelude::*, test_runner::RngSeed};

    use super::*;

    /// A coarse grid, so that equal latitudes and equal distances are frequent.
    fn generate_position() -> impl Strategy<Value = (f64, f64)> {
        (-9..=9, -18..=18).prop_map(|(row, column)| (f64::from(row * 10), f64::from(column * 10)))
    }

    proptest! {
        #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(1804), ..Default::default() })]

        #[test]
        fn nearest_page_equals_a_page_of_the_full_sort(
            (lat, lng) in generate_position(),
            positions in vec(generate_position(), 20..200),
        ) {
            let origin = Position::new(lat, lng);
            let mut index = PositionIndex::default();
            let mut sorted_keys = Vec::new();
            for (id, (lat, lng)) in (1..).zip(positions) {
                let position = Position::new(lat, lng);
                sorted_keys.push((origin.calculate_distance(&position).to_bits(), id));
                index.insert_listing(PositionedListing { id, category: Category::Shop, position });
            }
            sorted_keys.sort_unstable();

            let keys = index.find_nearest(&(1..200).collect(), &origin, sorted_keys[0], 10);

            prop_assert_eq!(keys, &sorted_keys[1..11]);
        }
    }
}
