const EARTH_RADIUS_KM: f64 = 6371.0088;

/// Returns the haversine distance between two coordinates given in degrees.
pub fn calculate_distance_km(lat1: f64, lng1: f64, lat2: f64, lng2: f64) -> f64 {
    let lat_term = ((lat2 - lat1).to_radians() / 2.0).sin().powi(2);
    let lng_term = ((lng2 - lng1).to_radians() / 2.0).sin().powi(2);
    let haversine = lat_term + lat1.to_radians().cos() * lat2.to_radians().cos() * lng_term;
    2.0 * EARTH_RADIUS_KM * haversine.sqrt().min(1.0).asin()
}

#[derive(Clone, Copy, Debug)]
pub(super) struct Coordinates {
    pub lat: f64,
    pub lng: f64,
}

impl Coordinates {
    pub fn calculate_distance_km(self, other: Self) -> f64 {
        calculate_distance_km(self.lat, self.lng, other.lat, other.lng)
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn distance_from_equator_to_pole_is_a_quarter_circumference() {
        assert_eq!(
            calculate_distance_km(0.0, -72.0, 90.0, 0.0).round(),
            10_008.0
        );
    }

    #[test]
    fn distance_crosses_the_antimeridian() {
        assert_eq!(
            calculate_distance_km(0.0, 179.5, 0.0, -179.5).round(),
            111.0
        );
    }
}
