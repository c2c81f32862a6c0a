use actix_web::http::StatusCode;
use serde::Serialize;
use strum::{EnumIter, IntoStaticStr};
use utoipa::ToSchema;

/// The stable reason for a refusal.
// Each code has a message for users under `errors` in `locales/errors.yml`.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, EnumIter, IntoStaticStr)]
#[serde(rename_all = "snake_case")]
#[strum(serialize_all = "snake_case")]
pub enum ErrorCode {
    InvalidRequest,
    ValidationFailed,
    NotFound,
    Forbidden,
    PayloadTooLarge,
    RequestTimeout,
    RateLimited,
    Internal,
    Unavailable,

    Unauthenticated,
    InvalidCredentials,
    EmailTaken,
    AccountSuspended,
    ModeratorRequired,
    InvalidCode,
    AppleSignInDisabled,
    InvalidAppleToken,
    AppleLinkRefused,

    FileTooLarge,
    ImageTooLarge,
    UnsupportedFileType,
    UploadNotFound,

    ListingChanged,
    OwnListingReview,
    FavoriteLimitReached,
    AlreadyVerified,
    VerificationPending,
    AlreadyDecided,
    SelfActionRefused,

    InviteCodeRequired,
    InvalidInviteCode,
    InviteRefused,
    GroupFull,
    AdminRequired,
    ConversationUnavailable,
    ForwardRefused,
    MessageChanged,
}

impl ErrorCode {
    pub fn get_status(self) -> StatusCode {
        use ErrorCode::*;
        match self {
            InvalidRequest => StatusCode::BAD_REQUEST,
            Unauthenticated | InvalidCredentials | InvalidAppleToken => StatusCode::UNAUTHORIZED,
            Forbidden | AccountSuspended | ModeratorRequired | AppleSignInDisabled
            | OwnListingReview | InviteCodeRequired | InvalidInviteCode | InviteRefused
            | AdminRequired | ForwardRefused => StatusCode::FORBIDDEN,
            NotFound | ConversationUnavailable => StatusCode::NOT_FOUND,
            RequestTimeout => StatusCode::REQUEST_TIMEOUT,
            EmailTaken | AppleLinkRefused | ListingChanged | FavoriteLimitReached
            | AlreadyVerified | VerificationPending | AlreadyDecided | GroupFull
            | MessageChanged => StatusCode::CONFLICT,
            PayloadTooLarge | FileTooLarge | ImageTooLarge => StatusCode::PAYLOAD_TOO_LARGE,
            UnsupportedFileType => StatusCode::UNSUPPORTED_MEDIA_TYPE,
            ValidationFailed | InvalidCode | UploadNotFound | SelfActionRefused => {
                StatusCode::UNPROCESSABLE_ENTITY
            }
            RateLimited => StatusCode::TOO_MANY_REQUESTS,
            Internal => StatusCode::INTERNAL_SERVER_ERROR,
            Unavailable => StatusCode::SERVICE_UNAVAILABLE,
        }
    }

    pub fn get_message_key(self) -> String {
        format!("errors.{}", <&str>::from(self))
    }
}

#[cfg(test)]
mod tests {
    use std::collections::HashSet;

    use strum::IntoEnumIterator;

    use super::ErrorCode;
    use crate::infrastructure::language::Language;

    #[test]
    fn every_code_has_a_distinct_message_in_each_language() {
        for code in ErrorCode::iter() {
            let messages: HashSet<String> = Language::iter()
                .map(|language| language.translate(&code.get_message_key()))
                .collect();

            assert_eq!(messages.len(), 3, "{code:?} has messages {messages:?}");
        }
    }
}
