//! Converts an owner's input to the columns of `listings` and `listing_details`.

use chrono::{DateTime, Utc};
use diesel::prelude::*;
use serde_json::{Value, json};
use uuid::Uuid;

use super::{
    Affiliation, Category,
    contact::{normalize_phone_number, normalize_url},
    input::ListingInput,
};
use crate::{
    features::gazetteer::{Locality, calculate_distance_km, get_gazetteer},
    infrastructure::{
        error::{ApiError, ApiResult, FieldError},
        language::Language,
        schema::{listing_details, listings},
        text::Text,
    },
};

const MAX_PIN_DISTANCE_KM: f64 = 100.0;

#[derive(Insertable, AsChangeset)]
#[diesel(table_name = listings, treat_none_as_null = true)]
pub struct CardRow {
    pub name: String,
    category: Category,
    pub affiliation: Affiliation,
    neighborhood: Option<String>,
    city: String,
    region: String,
    country: String,
    metro: Option<String>,
    time_zone: String,
    address_hidden: bool,
    lat: f64,
    lng: f64,
    hours: Option<Value>,
    pub photo_ids: Vec<Uuid>,
    updated_at: DateTime<Utc>,
}

#[derive(Insertable, AsChangeset)]
#[diesel(table_name = listing_details, treat_none_as_null = true)]
pub struct DetailsRow {
    description: String,
    address: String,
    locality_id: i32,
    exact_lat: f64,
    exact_lng: f64,
    booking_url: Option<String>,
    order_url: Option<String>,
    inquiry_url: Option<String>,
    phone: Option<String>,
    whatsapp: Option<String>,
}

pub fn build_rows(input: ListingInput, language: Language) -> ApiResult<(CardRow, DetailsRow)> {
    let address_hidden = input.address_hidden.unwrap_or(false);
    let locality = resolve_public_locality(&input, address_hidden, language)?;
    let (lat, lng) = if address_hidden {
        (locality.lat, locality.lng)
    } else {
        (input.lat, input.lng)
    };

    let mut parser = ContactParser {
        country_code: &locality.country,
        language,
        field_errors: Vec::new(),
    };
    let details_row = DetailsRow {
        description: input.description.unwrap_or_default().into(),
        address: input.address.into(),
        locality_id: locality.id,
        exact_lat: input.lat,
        exact_lng: input.lng,
        booking_url: parser.parse_url("bookingUrl", input.booking_url),
        order_url: parser.parse_url("orderUrl", input.order_url),
        inquiry_url: parser.parse_url("inquiryUrl", input.inquiry_url),
        phone: parser.parse_phone_number("phone", input.phone),
        whatsapp: parser.parse_phone_number("whatsapp", input.whatsapp),
    };
    if !parser.field_errors.is_empty() {
        return Err(ApiError::invalid_fields(parser.field_errors));
    }
    let card_row = CardRow {
        name: input.name.into(),
        category: input.category,
        affiliation: input.affiliation,
        neighborhood: locality.neighborhood,
        city: locality.city,
        region: locality.region,
        country: locality.country,
        metro: locality.metro,
        time_zone: locality.time_zone,
        address_hidden,
        lat,
        lng,
        hours: input
            .hours
            .filter(|hours| !hours.is_unknown())
            .map(|hours| json!(hours)),
        photo_ids: input.photo_ids.unwrap_or_default(),
        updated_at: Utc::now(),
    };
    Ok((card_row, details_row))
}

/// The pin refines the neighborhood, unless the address is hidden: then nothing public may
/// depend on it.
fn resolve_public_locality(
    input: &ListingInput,
    address_hidden: bool,
    language: Language,
) -> ApiResult<Locality> {
    let create_error =
        |field, message_key| ApiError::invalid_field(field, language.translate(message_key));
    let gazetteer = get_gazetteer();
    let locality = gazetteer
        .find_locality(input.locality_id)
        .ok_or_else(|| create_error("localityId", "validation.locality"))?;

    let distance_km = calculate_distance_km(input.lat, input.lng, locality.lat, locality.lng);
    if input.lat.abs() > 90.0 || input.lng.abs() > 180.0 || distance_km > MAX_PIN_DISTANCE_KM {
        return Err(create_error("lat", "validation.pin"));
    }
    if address_hidden {
        return Ok(locality);
    }
    Ok(gazetteer
        .resolve_location(locality.id, input.lat, input.lng)
        .unwrap_or(locality))
}

/// Collects the errors of all contact fields, so that the owner sees them at once.
struct ContactParser<'a> {
    country_code: &'a str,
    language: Language,
    field_errors: Vec<FieldError>,
}

impl ContactParser<'_> {
    fn parse_url(&mut self, field: &str, text: Option<Text>) -> Option<String> {
        let text = text.filter(|text| !text.is_empty())?;
        normalize_url(&text).or_else(|| self.record_error(field, "validation.url"))
    }

    fn parse_phone_number(&mut self, field: &str, text: Option<Text>) -> Option<String> {
        let text = text.filter(|text| !text.is_empty())?;
        normalize_phone_number(&text, self.country_code)
            .or_else(|| self.record_error(field, "validation.phone"))
    }

    fn record_error(&mut self, field: &str, message_key: &str) -> Option<String> {
        let message = self.language.translate(message_key);
        self.field_errors.push(FieldError {
            field: field.to_owned(),
            message,
        });
        None
    }
}
