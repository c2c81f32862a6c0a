//! The positions of the listed listings.

use std::collections::{BTreeSet, BinaryHeap};

use itertools::Itertools;
use roaring::RoaringBitmap;

use super::id_map::IdMap;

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

#[derive(Default)]
pub(super) struct PositionIndex {
    positions: IdMap<Position>,
    /// Each listing's `quantize_latitude` and id.
    ids_by_latitude: BTreeSet<(i32, u32)>,
}

impl PositionIndex {
    pub fn add_listing(&mut self, id: u32, position: Position) {
        self.positions.set_value(id, position);
        self.ids_by_latitude
            .insert((quantize_latitude(position.lat), id));
    }

    pub fn remove_listings(&mut self, ids: &RoaringBitmap) {
        self.ids_by_latitude.retain(|(_, id)| !ids.contains(*id));
    }

    pub fn get_position(&self, id: u32) -> &Position {
        &self.positions[id]
    }

    /// Returns the `limit` smallest keys above `after_key` among `ids`, in order.
    pub fn find_nearest(
        &self,
        ids: &RoaringBitmap,
        origin: &Position,
        after_key: DistanceKey,
        limit: usize,
    ) -> Vec<DistanceKey> {
        let origin_key = (quantize_latitude(origin.lat), 0);
        let find_candidate =
            |&(_, id): &(i32, u32)| ids.contains(id).then(|| (self.get_position(id), id));
        let northward = self
            .ids_by_latitude
            .range(origin_key..)
            .filter_map(find_candidate);
        let southward = self
            .ids_by_latitude
            .range(..origin_key)
            .rev()
            .filter_map(find_candidate);
        let outward = northward.merge_by(southward, |(first, _), (second, _)| {
            origin.calculate_min_distance(first) <= origin.calculate_min_distance(second)
        });

        let mut keys = BinaryHeap::<DistanceKey>::new();
        for (position, id) in outward {
            let furthest_key = keys.peek().filter(|_| keys.len() == limit);
            let min_distance = origin.calculate_min_distance(position).to_bits();
            if furthest_key.is_some_and(|(distance, _)| *distance < min_distance) {
                break;
            }
            let key = (origin.calculate_distance(position).to_bits(), id);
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
                index.add_listing(id, position);
            }
            sorted_keys.sort_unstable();

            let keys = index.find_nearest(&(1..200).collect(), &origin, sorted_keys[0], 10);

            prop_assert_eq!(keys, &sorted_keys[1..11]);
        }
    }
}
