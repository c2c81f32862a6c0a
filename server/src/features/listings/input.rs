use garde::Validate;
use serde::Deserialize;
use serde_json::{Map, Value, json};
use utoipa::{
    PartialSchema, ToSchema,
    openapi::{RefOr, Schema},
};
use uuid::Uuid;

use super::{
    Affiliation, Category, Listing,
    hours::{Hours, check_hours},
};
use crate::infrastructure::{
    error::{ApiError, ApiResult, ErrorCode},
    language::Language,
    text::Text,
    validation::{check_item_count, check_length, validate_fields},
};

/// The fields that an owner sets. Empty text in an optional field means none.
#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
#[garde(context(Language))]
#[garde(allow_unvalidated)]
pub struct ListingInput {
    /// 2 to 80 characters.
    #[garde(custom(check_length(2, 80)))]
    pub name: Text,
    pub category: Category,
    pub affiliation: Affiliation,
    /// At most 2,000 characters.
    #[garde(inner(custom(check_length(0, 2000))))]
    pub description: Option<Text>,
    /// 2 to 200 characters, kept as typed.
    #[garde(custom(check_length(2, 200)))]
    pub address: Text,
    pub address_hidden: Option<bool>,
    /// From `GET /geocode`.
    pub locality_id: i32,
    /// The pin, within 100 km of the locality.
    pub lat: f64,
    pub lng: f64,
    #[garde(inner(custom(check_hours)))]
    pub hours: Option<Hours>,
    #[garde(inner(custom(check_length(0, 500))))]
    pub booking_url: Option<Text>,
    #[garde(inner(custom(check_length(0, 500))))]
    pub order_url: Option<Text>,
    #[garde(inner(custom(check_length(0, 500))))]
    pub inquiry_url: Option<Text>,
    /// As people type it in the listing's country.
    #[garde(inner(custom(check_length(0, 40))))]
    pub phone: Option<Text>,
    #[garde(inner(custom(check_length(0, 40))))]
    pub whatsapp: Option<Text>,
    /// At most 8 uploads with the purpose `listing_photo`. The first is the cover.
    #[garde(inner(custom(check_item_count(8))))]
    pub photo_ids: Option<Vec<Uuid>>,
    /// For creation: a request that repeats this id updates the listing that it created.
    pub request_id: Option<Uuid>,
}

/// Some fields of a `ListingInput`.
#[derive(Deserialize, Validate)]
#[garde(context(Language))]
#[garde(allow_unvalidated)]
pub struct ListingPatch(Map<String, Value>);

impl ListingPatch {
    /// Completes the patch from `listing`, so that an edit passes the same rules as a creation.
    pub fn merge_with_listing(
        self,
        listing: &Listing,
        language: Language,
    ) -> ApiResult<ListingInput> {
        let mut fields = json!(listing);
        fields["photoIds"] = json!(listing.get_photo_ids());
        for (name, value) in self.0 {
            fields[name] = value;
        }
        let input: ListingInput = serde_json::from_value(fields)
            .map_err(|error| ApiError::new(ErrorCode::InvalidRequest, error.to_string()))?;
        validate_fields(&input, language)?;
        Ok(input)
    }
}

impl PartialSchema for ListingPatch {
    fn schema() -> RefOr<Schema> {
        let mut schema = ListingInput::schema();
        if let RefOr::T(Schema::Object(object)) = &mut schema {
            object.required.clear();
            object.description =
                Some("An omitted field keeps its value, and null clears it.".to_owned());
        }
        schema
    }
}

impl ToSchema for ListingPatch {}
