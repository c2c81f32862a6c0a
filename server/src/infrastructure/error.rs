use std::{fmt, time::Duration};

use actix_web::{ResponseError, http::StatusCode};
use diesel::result::{DatabaseErrorKind, Error as DieselError};
use rust_i18n::t;
use serde::Serialize;
use utoipa::ToSchema;

pub use super::error_code::ErrorCode;
use super::language::Language;

pub type ApiResult<T> = Result<T, ApiError>;

/// A failed operation. `middleware::finalize_response` renders it in the request's language.
#[derive(Clone, Debug)]
pub struct ApiError {
    pub code: ErrorCode,
    /// Technical English. It is returned for a 4xx status, and only logged for a 5xx status.
    pub detail: String,
    pub field_errors: Vec<FieldError>,
    pub retry_after: Option<Duration>,
}

/// The body of every 4xx and 5xx response.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ErrorBody {
    pub code: ErrorCode,
    /// For the user, in the request's language.
    pub message: String,
    /// For programmers.
    pub detail: String,
    #[serde(skip_serializing_if = "Vec::is_empty")]
    pub field_errors: Vec<FieldError>,
}

#[derive(Clone, Debug, Serialize, ToSchema)]
pub struct FieldError {
    /// The field's name in the request.
    pub field: String,
    /// For the user, in the request's language.
    pub message: String,
}

impl ApiError {
    pub fn new(code: ErrorCode, detail: impl Into<String>) -> Self {
        Self {
            code,
            detail: detail.into(),
            field_errors: Vec::new(),
            retry_after: None,
        }
    }

    /// The answer both for a missing resource and for one that the viewer may not see.
    pub fn not_found(resource_name: &str) -> Self {
        Self::new(ErrorCode::NotFound, format!("{resource_name} not found"))
    }

    pub fn invalid_fields(field_errors: Vec<FieldError>) -> Self {
        let names: Vec<&str> = field_errors.iter().map(|error| &*error.field).collect();
        let detail = format!("invalid fields: {}", names.join(", "));
        Self {
            field_errors,
            ..Self::new(ErrorCode::ValidationFailed, detail)
        }
    }

    /// `message` is already in the request's language.
    pub fn invalid_field(field: &str, message: String) -> Self {
        let field = field.to_owned();
        Self::invalid_fields(vec![FieldError { field, message }])
    }

    pub fn rate_limited(limit_name: &str, retry_after: Duration) -> Self {
        Self {
            retry_after: Some(retry_after),
            ..Self::new(
                ErrorCode::RateLimited,
                format!("rate limit {limit_name} exceeded"),
            )
        }
    }

    pub fn internal(cause: impl Into<anyhow::Error>) -> Self {
        Self::new(ErrorCode::Internal, format!("{:#}", cause.into()))
    }

    /// A dependency is down or overloaded, and a retry may succeed.
    pub fn unavailable(cause: impl Into<anyhow::Error>) -> Self {
        Self::new(ErrorCode::Unavailable, format!("{:#}", cause.into()))
    }

    pub fn is_server_error(&self) -> bool {
        self.code.get_status().is_server_error()
    }

    pub fn to_body(&self, language: Language) -> ErrorBody {
        ErrorBody {
            code: self.code,
            message: self.format_message(language),
            detail: if self.is_server_error() {
                "the server log has the cause".to_owned()
            } else {
                self.detail.clone()
            },
            field_errors: self.field_errors.clone(),
        }
    }

    fn format_message(&self, language: Language) -> String {
        let Some(retry_after) = self.retry_after else {
            return language.translate(&self.code.get_message_key());
        };
        let locale = language.get_code();
        match retry_after.as_secs().div_ceil(60) {
            0..=1 => t!("retry_after.minute", locale = locale),
            count @ 2..=90 => t!("retry_after.minutes", locale = locale, count = count),
            count => t!(
                "retry_after.hours",
                locale = locale,
                count = count.div_ceil(60)
            ),
        }
        .into_owned()
    }
}

impl fmt::Display for ApiError {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        write!(formatter, "{}: {}", <&str>::from(self.code), self.detail)
    }
}

impl std::error::Error for ApiError {}

impl ResponseError for ApiError {
    fn status_code(&self) -> StatusCode {
        self.code.get_status()
    }
}

impl From<DieselError> for ApiError {
    fn from(error: DieselError) -> Self {
        match error {
            DieselError::DatabaseError(
                DatabaseErrorKind::ClosedConnection | DatabaseErrorKind::UnableToSendCommand,
                _,
            ) => Self::unavailable(error),
            // A concurrent request deleted the row that this one reads or refers to.
            DieselError::NotFound
            | DieselError::DatabaseError(DatabaseErrorKind::ForeignKeyViolation, _) => {
                Self::not_found("resource")
            }
            _ => Self::internal(error),
        }
    }
}

/// Gives the errors of Actix's own extractors the shape of ours.
impl From<&actix_web::Error> for ApiError {
    fn from(error: &actix_web::Error) -> Self {
        if let Some(api_error) = error.as_error::<Self>() {
            return api_error.clone();
        }
        let code = match error.as_response_error().status_code() {
            StatusCode::NOT_FOUND => ErrorCode::NotFound,
            StatusCode::PAYLOAD_TOO_LARGE => ErrorCode::PayloadTooLarge,
            status if status.is_client_error() => ErrorCode::InvalidRequest,
            _ => ErrorCode::Internal,
        };
        Self::new(code, error.to_string())
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn server_error_body_omits_the_cause() {
        let error = ApiError::internal(anyhow::anyhow!("relation users is locked"));

        assert!(!error.to_body(Language::En).detail.contains("users"));
    }

    #[test]
    fn rate_limit_message_rounds_the_delay_up_to_minutes() {
        let error = ApiError::rate_limited("sign_in", Duration::from_secs(130));

        let message = error.to_body(Language::En).message;

        assert_eq!(message, "Too many attempts. Try again in 3 minutes.");
    }
}
