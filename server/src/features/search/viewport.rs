//! The areas of the map that a pin request can name.

use std::str::FromStr;

use serde_with::DeserializeFromStr;

use super::positions::Position;

const MIN_GRID_COLUMN_COUNT: f64 = 8.0;
const MIN_SPAN_DEGREES: f64 = 0.001;

/// A whole-degree cell, written `floor(lat):floor(lng)`.
#[derive(Clone, Copy, Debug)]
pub struct Cell {
    south: i16,
    west: i16,
}

impl FromStr for Cell {
    type Err = &'static str;

    fn from_str(text: &str) -> Result<Self, Self::Err> {
        text.split_once(':')
            .and_then(|(south, west)| {
                Some(Self {
                    south: south.parse().ok()?,
                    west: west.parse().ok()?,
                })
            })
            .filter(|cell| (-90..=90).contains(&cell.south) && (-180..=180).contains(&cell.west))
            .ok_or("each of cells must be lat:lng in whole degrees")
    }
}

impl Cell {
    pub(super) fn contains(self, position: &Position) -> bool {
        let (south, west) = (f64::from(self.south), f64::from(self.west));
        (south..south + 1.0).contains(&position.lat) && (west..west + 1.0).contains(&position.lng)
    }
}

/// A viewport, written `west,south,east,north`. It crosses the antimeridian when `west > east`.
#[derive(Clone, Copy, Debug, DeserializeFromStr)]
pub struct Bounds {
    west: f64,
    south: f64,
    east: f64,
    north: f64,
}

impl Default for Bounds {
    fn default() -> Self {
        Self {
            west: -180.0,
            south: -90.0,
            east: 180.0,
            north: 90.0,
        }
    }
}

impl FromStr for Bounds {
    type Err = &'static str;

    fn from_str(text: &str) -> Result<Self, Self::Err> {
        let parse_degrees = |part: &str| {
            part.parse::<f64>()
                .ok()
                .filter(|degrees| degrees.is_finite())
        };
        let degrees: Option<Vec<f64>> = text.split(',').map(parse_degrees).collect();
        match degrees.as_deref() {
            Some(&[west, south, east, north]) if south <= north => {
                // A map that is zoomed out or panned around the globe reports longitudes past 180.
                let (west, east) = if east - west >= 360.0 {
                    (-180.0, 180.0)
                } else {
                    (wrap_longitude(west), wrap_longitude(east))
                };
                Ok(Self {
                    west,
                    south: south.clamp(-90.0, 90.0),
                    east,
                    north: north.clamp(-90.0, 90.0),
                })
            }
            _ => Err("bounds must be west,south,east,north in degrees, with south <= north"),
        }
    }
}

impl Bounds {
    fn crosses_antimeridian(self) -> bool {
        self.west > self.east
    }

    pub(super) fn contains(self, &Position { lat, lng, .. }: &Position) -> bool {
        let is_in_column = if self.crosses_antimeridian() {
            lng >= self.west || lng <= self.east
        } else {
            (self.west..=self.east).contains(&lng)
        };
        is_in_column && (self.south..=self.north).contains(&lat)
    }

    /// The side of a cluster's square in degrees. A power of two keeps clusters still during a pan.
    pub(super) fn calculate_grid_size(self) -> f64 {
        let width = self.east - self.west
            + if self.crosses_antimeridian() {
                360.0
            } else {
                0.0
            };
        let span = width.max(self.north - self.south).max(MIN_SPAN_DEGREES);
        (span / MIN_GRID_COLUMN_COUNT).log2().floor().exp2()
    }
}

fn wrap_longitude(lng: f64) -> f64 {
    if lng.abs() <= 180.0 {
        lng
    } else {
        (lng + 180.0).rem_euclid(360.0) - 180.0
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn bounds_past_the_antimeridian_wrap_around() {
        let bounds: Bounds = "170,-20,190,-10".parse().unwrap();

        assert!(bounds.contains(&Position::new(-15.0, -175.0)));
    }

    #[test]
    fn bounds_refuse_a_non_finite_number() {
        assert!("NaN,0,1,1".parse::<Bounds>().is_err());
    }

    #[test]
    fn empty_bounds_have_a_positive_grid_size() {
        assert!("1,1,1,1".parse::<Bounds>().unwrap().calculate_grid_size() > 0.0);
    }
}
