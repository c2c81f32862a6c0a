use chrono::{DateTime, Utc};
use diesel::prelude::*;
use serde::{Serialize, Serializer};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{ListingCard, ListingStatus};
use crate::{
    features::access::{UserSummary, Viewer},
    infrastructure::{
        file_url::{format_file_url, format_thumbnail_url},
        schema::{listing_details, listings},
    },
};

/// A whole listing.
// As loaded it includes private fields; `restrict_to_viewer` removes them.
#[derive(Clone, Debug, Serialize, ToSchema, Queryable, Selectable)]
#[serde(rename_all = "camelCase")]
#[diesel(table_name = listing_details)]
pub struct Listing {
    #[serde(flatten)]
    #[diesel(embed)]
    pub card: ListingCard,
    #[diesel(select_expression = listings::owner_id)]
    pub owner_id: Uuid,
    #[diesel(embed)]
    pub owner: UserSummary,
    #[diesel(select_expression = listings::status)]
    pub status: ListingStatus,
    /// Null unless `status` is `rejected`.
    #[schema(required)]
    pub rejection_reason: Option<String>,
    pub description: String,
    /// As the owner typed it. Null for other members when `addressHidden` is true.
    #[schema(required)]
    #[diesel(select_expression = listing_details::address.nullable())]
    pub address: Option<String>,
    pub locality_id: i32,
    #[serde(skip)]
    pub exact_lat: f64,
    #[serde(skip)]
    pub exact_lng: f64,
    #[schema(required)]
    pub booking_url: Option<String>,
    #[schema(required)]
    pub order_url: Option<String>,
    #[schema(required)]
    pub inquiry_url: Option<String>,
    /// E.164.
    #[schema(required)]
    pub phone: Option<String>,
    /// E.164.
    #[schema(required)]
    pub whatsapp: Option<String>,
    /// The first photo is the cover.
    #[serde(rename = "photos", serialize_with = "serialize_photos")]
    #[schema(value_type = Vec<ListingPhoto>)]
    #[diesel(select_expression = listings::photo_ids)]
    pub photo_ids: Vec<Option<Uuid>>,
    #[diesel(select_expression = listings::created_at)]
    pub created_at: DateTime<Utc>,
    #[diesel(select_expression = listings::updated_at)]
    pub updated_at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ListingPhoto {
    id: Uuid,
    url: String,
    thumbnail_url: String,
}

impl Listing {
    pub fn get_photo_ids(&self) -> Vec<Uuid> {
        self.photo_ids.iter().flatten().copied().collect()
    }

    /// The listing as its owner and the moderator queue see it.
    pub fn reveal_exact_position(mut self) -> Self {
        (self.card.lat, self.card.lng) = (self.exact_lat, self.exact_lng);
        self
    }

    pub fn restrict_to_viewer(mut self, viewer: &Viewer) -> Self {
        if self.owner_id == viewer.user_id {
            return self.reveal_exact_position();
        }
        if self.card.address_hidden {
            self.address = None;
        }
        self
    }
}

fn serialize_photos<S: Serializer>(
    photo_ids: &[Option<Uuid>],
    serializer: S,
) -> Result<S::Ok, S::Error> {
    serializer.collect_seq(photo_ids.iter().flatten().map(|&id| ListingPhoto {
        id,
        url: format_file_url(id),
        thumbnail_url: format_thumbnail_url(id),
    }))
}
