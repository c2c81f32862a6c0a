//! The positions of listings, for Near me and the map.

use std::collections::BTreeMap;

use itertools::Itertools;
use roaring::RoaringBitmap;
use serde::{Serialize, Serializer};
use utoipa::ToSchema;

use super::{
    index::ListingIndex,
    positions::Position,
    viewport::{Bounds, Cell},
};
use crate::features::listings::Category;

const MAX_UNCLUSTERED_PIN_COUNT: usize = 500;

#[derive(Debug, Serialize, ToSchema)]
pub struct ListingPins {
    items: Vec<ListingPin>,
    /// Replaces `items` when more than 500 listings lie within `bounds`.
    clusters: Vec<PinCluster>,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct ListingPin {
    id: i32,
    #[serde(serialize_with = "serialize_degrees")]
    lat: f64,
    #[serde(serialize_with = "serialize_degrees")]
    lng: f64,
    category: Category,
}

/// The listings in one square of the grid, at their mean position.
#[derive(Debug, Default, Serialize, ToSchema)]
pub struct PinCluster {
    #[serde(serialize_with = "serialize_degrees")]
    lat: f64,
    #[serde(serialize_with = "serialize_degrees")]
    lng: f64,
    count: i64,
}

impl PinCluster {
    fn add_pin(&mut self, pin: &ListingPin) {
        self.count += 1;
        self.lat += (pin.lat - self.lat) / self.count as f64;
        self.lng += (pin.lng - self.lng) / self.count as f64;
    }
}

/// Rounds to four decimals, about 11 m, since digits are most of a compressed response.
fn serialize_degrees<S: Serializer>(degrees: &f64, serializer: S) -> Result<S::Ok, S::Error> {
    serializer.serialize_f64((degrees * 1e4).round() / 1e4)
}

pub(super) fn find_pins_in_cells(
    index: &ListingIndex,
    ids: &RoaringBitmap,
    cells: &[Cell],
) -> ListingPins {
    let is_in_area = |position: &Position| cells.iter().any(|cell| cell.contains(position));
    // Neighbors share their leading digits, which shortens the compressed response.
    let items = list_pins(index, ids, is_in_area)
        .sorted_unstable_by(|first, second| first.lat.total_cmp(&second.lat))
        .collect();
    ListingPins {
        items,
        clusters: Vec::new(),
    }
}

pub(super) fn find_pins_in_bounds(
    index: &ListingIndex,
    ids: &RoaringBitmap,
    bounds: Bounds,
) -> ListingPins {
    let mut pins = list_pins(index, ids, |position| bounds.contains(position));
    let items: Vec<ListingPin> = pins.by_ref().take(MAX_UNCLUSTERED_PIN_COUNT + 1).collect();
    if items.len() <= MAX_UNCLUSTERED_PIN_COUNT {
        return ListingPins {
            items,
            clusters: Vec::new(),
        };
    }

    let grid_size = bounds.calculate_grid_size();
    let mut clusters = BTreeMap::<[i32; 2], PinCluster>::new();
    for pin in items.into_iter().chain(pins) {
        let square = [pin.lat, pin.lng].map(|degrees| (degrees / grid_size).floor() as i32);
        clusters.entry(square).or_default().add_pin(&pin);
    }
    ListingPins {
        items: Vec::new(),
        clusters: clusters.into_values().collect(),
    }
}

fn list_pins(
    index: &ListingIndex,
    ids: &RoaringBitmap,
    is_in_area: impl Fn(&Position) -> bool,
) -> impl Iterator<Item = ListingPin> {
    ids.iter().filter_map(move |id| {
        let position = index.positions.get_position(id);
        is_in_area(position).then(|| ListingPin {
            id: id.cast_signed(),
            lat: position.lat,
            lng: position.lng,
            category: index.categories[id],
        })
    })
}
