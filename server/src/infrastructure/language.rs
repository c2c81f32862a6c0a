use std::{
    convert::Infallible,
    future::{Ready, ready},
};

use actix_web::{
    FromRequest, HttpMessage, HttpRequest, dev::Payload, http::header::AcceptLanguage,
};
use diesel_derive_enum::DbEnum;
use serde::{Deserialize, Serialize};
use strum::{EnumIter, EnumString, IntoStaticStr};
use utoipa::ToSchema;

/// An interface language.
// As an extractor, it is the best match for the Accept-Language header.
#[derive(
    Clone,
    Copy,
    Debug,
    Default,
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
#[serde(rename_all = "lowercase")]
#[strum(serialize_all = "lowercase")]
#[ExistingTypePath = "crate::infrastructure::schema::sql_types::Language"]
pub enum Language {
    #[default]
    En,
    Fr,
    Ht,
}

impl Language {
    pub fn from_headers(request: &HttpRequest) -> Self {
        let Some(header) = request.get_header::<AcceptLanguage>() else {
            return Self::default();
        };
        header
            .ranked()
            .iter()
            .find_map(|preference| preference.item()?.primary_language().parse().ok())
            .unwrap_or_default()
    }

    pub fn get_code(self) -> &'static str {
        self.into()
    }

    /// The text of `message_key` in `locales/`. Use `rust_i18n::t!` for a text with arguments.
    pub fn translate(self, message_key: &str) -> String {
        rust_i18n::t!(message_key, locale = self.get_code()).into_owned()
    }
}

impl FromRequest for Language {
    type Error = Infallible;
    type Future = Ready<Result<Self, Infallible>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        ready(Ok(Self::from_headers(request)))
    }
}
