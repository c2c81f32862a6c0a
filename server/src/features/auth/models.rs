use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::passwords::check_password;
use crate::{
    features::account::{CurrentUser, Email, check_email},
    infrastructure::{language::Language, text::Text, validation::check_condition},
};

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
#[garde(context(Language))]
pub struct SignUpRequest {
    #[garde(custom(check_email))]
    pub email: Email,
    /// 8 to 128 characters.
    #[garde(custom(check_password))]
    pub password: Text,
    #[garde(custom(check_terms_accepted))]
    pub accepted_terms: bool,
}

#[derive(Deserialize, ToSchema, Validate)]
#[garde(context(Language))]
#[garde(allow_unvalidated)]
pub struct SignInRequest {
    pub email: Email,
    pub password: Text,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
#[garde(context(Language))]
#[garde(allow_unvalidated)]
pub struct RefreshTokenRequest {
    pub refresh_token: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SessionResponse {
    /// Valid for 15 minutes.
    pub access_token: String,
    /// Valid until one of its successors is used.
    pub refresh_token: String,
    pub user: CurrentUser,
    /// Whether this sign-in cancelled the account's deletion.
    pub restored: bool,
}

fn check_terms_accepted(is_accepted: &bool, language: &Language) -> garde::Result {
    check_condition(*is_accepted, "validation.terms", *language)
}
