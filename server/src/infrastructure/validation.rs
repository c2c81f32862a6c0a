use std::time::Duration;

use actix_web::{FromRequest, HttpRequest, dev::Payload, web};
use futures_util::future::LocalBoxFuture;
use garde::Validate;
use heck::ToLowerCamelCase;
use rust_i18n::t;
use serde::de::DeserializeOwned;

use super::{
    error::{ApiError, ApiResult, ErrorCode, FieldError},
    language::Language,
    text::Text,
};

pub const MAX_JSON_BYTES: usize = 64 * 1024;
const BODY_TIMEOUT: Duration = Duration::from_secs(60);

/// A JSON request body. Extractors run concurrently, so this one defers its errors to
/// `validate`: a request without valid credentials gets 401 whatever its body holds.
pub struct JsonBody<T> {
    parsed_body: ApiResult<T>,
    language: Language,
}

impl<T: Validate<Context = Language>> JsonBody<T> {
    /// Returns the body if it passes its garde rules, whose context is the request's language.
    pub fn validate(self) -> ApiResult<T> {
        let body = self.parsed_body?;
        validate_fields(&body, self.language)?;
        Ok(body)
    }
}

impl<T: DeserializeOwned + 'static> FromRequest for JsonBody<T> {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, ApiResult<Self>>;

    fn from_request(request: &HttpRequest, payload: &mut Payload) -> Self::Future {
        let language = Language::from_headers(request);
        let json = web::Json::<T>::from_request(request, payload);
        Box::pin(async move {
            let parsed_body = read_with_timeout(BODY_TIMEOUT, json)
                .await?
                .map(web::Json::into_inner)
                .map_err(|error| ApiError::from(&error));
            Ok(Self {
                parsed_body,
                language,
            })
        })
    }
}

/// Refuses a request whose body does not arrive within `timeout`.
pub async fn read_with_timeout<T>(
    timeout: Duration,
    body: impl Future<Output = T>,
) -> ApiResult<T> {
    tokio::time::timeout(timeout, body).await.map_err(|_| {
        let detail = format!("request body incomplete after {} s", timeout.as_secs());
        ApiError::new(ErrorCode::RequestTimeout, detail)
    })
}

pub fn validate_fields(
    value: &impl Validate<Context = Language>,
    language: Language,
) -> ApiResult<()> {
    value.validate_with(&language).map_err(|report| {
        let field_errors = report.iter().map(|(path, error)| FieldError {
            field: path.to_string().to_lower_camel_case(),
            message: error.message().to_owned(),
        });
        ApiError::invalid_fields(field_errors.collect())
    })
}

/// A garde rule: the text has `min..=max` code points.
pub fn check_length(min: usize, max: usize) -> impl Fn(&Text, &Language) -> garde::Result {
    move |text, language| check_character_count(text.chars().count(), min, max, *language)
}

pub fn check_character_count(
    count: usize,
    min: usize,
    max: usize,
    language: Language,
) -> garde::Result {
    let locale = language.get_code();
    let message = if count > max {
        t!("validation.too_long", locale = locale, max = max)
    } else if count >= min {
        return Ok(());
    } else if count == 0 {
        t!("validation.required", locale = locale)
    } else {
        t!("validation.too_short", locale = locale, min = min)
    };
    Err(garde::Error::new(message))
}

/// A garde rule: the list has at most `max` items.
pub fn check_item_count<T>(max: usize) -> impl Fn(&Vec<T>, &Language) -> garde::Result {
    move |items, language| {
        if items.len() <= max {
            return Ok(());
        }
        let locale = language.get_code();
        Err(garde::Error::new(t!(
            "validation.too_many",
            locale = locale,
            max = max
        )))
    }
}

/// The result of a custom garde rule: the text of `message_key` unless `is_valid`.
pub fn check_condition(is_valid: bool, message_key: &str, language: Language) -> garde::Result {
    if is_valid {
        Ok(())
    } else {
        Err(garde::Error::new(language.translate(message_key)))
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn check_length_counts_code_points() {
        let text = Text::try_from("kwafè".to_owned()).unwrap();

        assert!(check_length(5, 5)(&text, &Language::En).is_ok());
    }
}
