use diesel_derive_enum::DbEnum;
use serde::{Deserialize, Serialize};
use strum::{EnumIter, EnumString, IntoStaticStr};
use utoipa::ToSchema;

#[derive(
    Clone,
    Copy,
    Debug,
    PartialEq,
    Eq,
    Hash,
    Serialize,
    Deserialize,
    ToSchema,
    DbEnum,
    EnumIter,
    EnumString,
    IntoStaticStr,
)]
#[serde(rename_all = "snake_case")]
#[strum(serialize_all = "snake_case")]
#[ExistingTypePath = "crate::infrastructure::schema::sql_types::ListingCategory"]
pub enum Category {
    Restaurant,
    Salon,
    ProfessionalService,
    Shop,
    Other,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, DbEnum)]
#[serde(rename_all = "snake_case")]
#[ExistingTypePath = "crate::infrastructure::schema::sql_types::ListingAffiliation"]
pub enum Affiliation {
    HaitianOwned,
    HaitianServing,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, DbEnum)]
#[serde(rename_all = "snake_case")]
#[ExistingTypePath = "crate::infrastructure::schema::sql_types::ListingStatus"]
pub enum ListingStatus {
    Pending,
    Active,
    Rejected,
    Hidden,
}
