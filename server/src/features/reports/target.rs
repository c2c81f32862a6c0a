use diesel::{deserialize, pg::Pg, prelude::*, sql_types::Text};
use diesel_derive_enum::DbEnum;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::infrastructure::schema::sql_types;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, DbEnum)]
#[serde(rename_all = "snake_case")]
#[ExistingTypePath = "crate::infrastructure::schema::sql_types::ReportTargetType"]
pub enum ReportTargetType {
    User,
    Listing,
    Review,
    Message,
    Thread,
    Comment,
}

/// What a report or a moderator's action is about. It is stored as a type and a text id.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash)]
pub enum Target {
    User(Uuid),
    Listing(i32),
    Review(Uuid),
    Message(Uuid),
    Thread(Uuid),
    Comment(Uuid),
}

impl Target {
    pub fn parse(target_type: ReportTargetType, id: &str) -> Option<Self> {
        Some(match target_type {
            ReportTargetType::User => Self::User(id.parse().ok()?),
            ReportTargetType::Listing => Self::Listing(id.parse().ok()?),
            ReportTargetType::Review => Self::Review(id.parse().ok()?),
            ReportTargetType::Message => Self::Message(id.parse().ok()?),
            ReportTargetType::Thread => Self::Thread(id.parse().ok()?),
            ReportTargetType::Comment => Self::Comment(id.parse().ok()?),
        })
    }

    pub fn get_type(self) -> ReportTargetType {
        match self {
            Self::User(_) => ReportTargetType::User,
            Self::Listing(_) => ReportTargetType::Listing,
            Self::Review(_) => ReportTargetType::Review,
            Self::Message(_) => ReportTargetType::Message,
            Self::Thread(_) => ReportTargetType::Thread,
            Self::Comment(_) => ReportTargetType::Comment,
        }
    }

    /// The canonical form, so that two spellings of one id join one group.
    pub fn format_id(self) -> String {
        match self {
            Self::Listing(id) => id.to_string(),
            Self::User(id)
            | Self::Review(id)
            | Self::Message(id)
            | Self::Thread(id)
            | Self::Comment(id) => id.to_string(),
        }
    }

    pub fn get_uuid(self) -> Option<Uuid> {
        match self {
            Self::Listing(_) => None,
            Self::User(id)
            | Self::Review(id)
            | Self::Message(id)
            | Self::Thread(id)
            | Self::Comment(id) => Some(id),
        }
    }

    pub fn get_listing_id(self) -> Option<i32> {
        match self {
            Self::Listing(id) => Some(id),
            _ => None,
        }
    }
}

impl Queryable<(sql_types::ReportTargetType, Text), Pg> for Target {
    type Row = (ReportTargetType, String);

    fn build((target_type, id): Self::Row) -> deserialize::Result<Self> {
        Self::parse(target_type, &id)
            .ok_or_else(|| format!("target_id {id} is invalid for {target_type:?}").into())
    }
}
