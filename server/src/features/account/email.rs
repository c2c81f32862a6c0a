use serde::Deserialize;
use utoipa::ToSchema;

use crate::infrastructure::{language::Language, text::Text, validation::check_condition};

const MAX_EMAIL_BYTES: usize = 254;

/// An email address. It is trimmed and compared without case.
#[derive(Clone, Deserialize, ToSchema)]
#[serde(from = "Text")]
pub struct Email(String);

impl From<Text> for Email {
    fn from(text: Text) -> Self {
        Self(text.to_lowercase())
    }
}

impl Email {
    pub fn as_str(&self) -> &str {
        &self.0
    }
}

/// A garde rule: mail can be addressed to `email`.
pub fn check_email(email: &Email, language: &Language) -> garde::Result {
    let is_valid = email.0.len() <= MAX_EMAIL_BYTES
        && email
            .0
            .parse::<lettre::Address>()
            .is_ok_and(|address| address.domain().contains('.'));
    check_condition(is_valid, "validation.email", *language)
}
