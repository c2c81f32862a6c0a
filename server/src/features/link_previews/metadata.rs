use std::borrow::Cow;

use scraper::{Html, Selector};

const MAX_TITLE_LENGTH: usize = 200;
/// Parsing time is quadratic in the nesting depth, and the metadata is among the first tags.
const MAX_TAG_COUNT: usize = 2_000;

const TITLE_SELECTORS: [&str; 3] = [
    "meta[property='og:title']",
    "meta[name='twitter:title']",
    "title",
];
const IMAGE_SELECTORS: [&str; 2] = ["meta[property='og:image']", "meta[name='twitter:image']"];

pub struct PageMetadata {
    pub title: String,
    /// Absolute, or relative to the page.
    pub image_reference: Option<String>,
}

/// Returns None for a page without a title.
pub fn parse_page_metadata(content: &[u8]) -> Option<PageMetadata> {
    let html = decode_text(content);
    let end_index = html
        .match_indices('<')
        .nth(MAX_TAG_COUNT)
        .map_or(html.len(), |(index, _)| index);
    let document = Html::parse_document(&html[..end_index]);
    let title = find_value(&document, &TITLE_SELECTORS)?;
    Some(PageMetadata {
        title: title.chars().take(MAX_TITLE_LENGTH).collect(),
        image_reference: find_value(&document, &IMAGE_SELECTORS),
    })
}

/// Decodes UTF-8, which may be cut inside its last character, or else Latin-1.
fn decode_text(content: &[u8]) -> Cow<'_, str> {
    match str::from_utf8(content) {
        Err(error) if error.error_len().is_some() => {
            content.iter().copied().map(char::from).collect()
        }
        _ => String::from_utf8_lossy(content),
    }
}

/// The first non-empty `content` attribute or text, with its whitespace collapsed.
fn find_value(document: &Html, selectors: &[&str]) -> Option<String> {
    selectors.iter().find_map(|selector| {
        let selector = Selector::parse(selector).expect("the selector is valid CSS");
        let element = document.select(&selector).next()?;
        let value = match element.attr("content") {
            Some(content) => content.to_owned(),
            None => element.text().collect(),
        };
        let words: Vec<&str> = value.split_whitespace().collect();
        (!words.is_empty()).then(|| words.join(" "))
    })
}

#[cfg(test)]
mod tests {
    use super::*;

    fn parse_title(content: impl AsRef<[u8]>) -> Option<String> {
        parse_page_metadata(content.as_ref()).map(|metadata| metadata.title)
    }

    #[test]
    fn open_graph_title_takes_precedence() {
        let html = "<title>Home</title><meta property='og:title' content='Griyo &amp; diri'>";

        assert_eq!(parse_title(html).unwrap(), "Griyo & diri");
    }

    #[test]
    fn title_element_replaces_an_empty_open_graph_title() {
        let html = "<meta property='og:title' content=' '><title>\n Ti  Chodyè </title>";

        assert_eq!(parse_title(html).unwrap(), "Ti Chodyè");
    }

    #[test]
    fn latin_1_page_is_decoded() {
        assert_eq!(parse_title(b"<title>Caf\xe9</title>").unwrap(), "Café");
    }

    #[test]
    fn title_holds_no_nul() {
        assert_eq!(
            parse_title("<title>a\0b&#0;</title>").unwrap(),
            "a\u{fffd}b\u{fffd}"
        );
    }

    #[test]
    fn long_title_is_truncated() {
        let html = format!("<title>{}</title>", "è".repeat(500));

        assert_eq!(parse_title(html).unwrap(), "è".repeat(MAX_TITLE_LENGTH));
    }

    #[test]
    fn tags_past_the_limit_are_not_parsed() {
        let html = format!("{}<title>Late</title>", "<br>".repeat(MAX_TAG_COUNT));

        assert_eq!(parse_title(html), None);
    }
}
