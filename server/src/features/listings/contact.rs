use phonenumber::{Mode, country};
use url::{Host, Url};

/// Converts a link as people type it to an http or https URL.
pub fn normalize_url(typed_url: &str) -> Option<String> {
    let has_scheme = typed_url
        .split_once("://")
        .is_some_and(|(scheme, _)| !scheme.contains('.'));
    let prefix = if has_scheme { "" } else { "https://" };
    let url = Url::parse(&format!("{prefix}{typed_url}")).ok()?;

    let has_domain =
        matches!(url.host(), Some(Host::Domain(domain)) if domain.trim_matches('.').contains('.'));
    // "https://bank.example@other.example" disguises its host, and "name@example.com" is no link.
    let has_credentials = !url.username().is_empty() || url.password().is_some();
    (matches!(url.scheme(), "http" | "https") && has_domain && !has_credentials).then(|| url.into())
}

/// Converts a number as people type it in `country_code` to E.164.
pub fn normalize_phone_number(typed_number: &str, country_code: &str) -> Option<String> {
    if typed_number.contains(char::is_alphabetic) {
        return None;
    }
    let number: String = typed_number
        .chars()
        .filter(|character| character.is_ascii_digit() || *character == '+')
        .collect();
    // Given a default country, the parser strips that country's trunk prefix from a foreign number.
    let parsed_number = match number.strip_prefix('+').or(number.strip_prefix("00")) {
        Some(digits) => phonenumber::parse(None, format!("+{digits}")),
        None => phonenumber::parse(country_code.parse::<country::Id>().ok(), number),
    };
    let valid_number = parsed_number.ok().filter(phonenumber::is_valid)?;
    Some(valid_number.format().mode(Mode::E164).to_string())
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn normalize_url_accepts_links_as_typed() {
        for (typed_url, expected_url) in [
            ("example.com/menu", "https://example.com/menu"),
            ("HTTP://WWW.Example.com/Menu", "http://www.example.com/Menu"),
            ("example.com:8443", "https://example.com:8443/"),
            (
                "example.com/?next=https://a.example",
                "https://example.com/?next=https://a.example",
            ),
        ] {
            assert_eq!(normalize_url(typed_url).as_deref(), Some(expected_url));
        }
    }

    #[test]
    fn normalize_url_refuses_anything_but_a_web_link() {
        for typed_url in [
            "javascript:alert(1)",
            "ftp://example.com",
            "menu",
            "name@example.com",
            "mailto:name@example.com",
        ] {
            assert_eq!(normalize_url(typed_url), None, "{typed_url}");
        }
    }

    #[test]
    fn normalize_phone_number_accepts_numbers_as_typed() {
        for (typed_number, country_code, expected_number) in [
            ("(718) 555-0142", "US", "+17185550142"),
            ("1.718.555.0142", "US", "+17185550142"),
            ("514 555 0142", "CA", "+15145550142"),
            ("809-555-0142", "DO", "+18095550142"),
            ("3412-3456", "HT", "+50934123456"),
            ("(509) 34 12 34 56", "HT", "+50934123456"),
            ("011 509 3412 3456", "US", "+50934123456"),
            ("00509 3412 3456", "FR", "+50934123456"),
            ("06.12.34.56.78", "FR", "+33612345678"),
        ] {
            let number = normalize_phone_number(typed_number, country_code);

            assert_eq!(number.as_deref(), Some(expected_number), "{typed_number}");
        }
    }

    #[test]
    fn foreign_number_keeps_a_digit_equal_to_the_local_trunk_prefix() {
        let number = normalize_phone_number("+33 1 42 68 53 00", "US");

        assert_eq!(number.as_deref(), Some("+33142685300"));
    }

    #[test]
    fn incomplete_number_is_refused() {
        assert_eq!(normalize_phone_number("555-0142", "US"), None);
    }
}
