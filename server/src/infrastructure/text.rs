use std::ops::Deref;

use serde::{Deserialize, Serialize};
use unicode_normalization::{UnicodeNormalization, char::is_combining_mark};
use utoipa::ToSchema;

/// Text from a user. It is trimmed and converted to NFC, and must not contain NUL.
#[derive(Clone, Debug, Default, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(try_from = "String")]
pub struct Text(String);

impl TryFrom<String> for Text {
    type Error = &'static str;

    fn try_from(raw_text: String) -> Result<Self, Self::Error> {
        // PostgreSQL refuses NUL in any text parameter.
        if raw_text.contains('\0') {
            return Err("text must not contain U+0000");
        }
        Ok(Self(raw_text.trim().nfc().collect()))
    }
}

impl Deref for Text {
    type Target = str;

    fn deref(&self) -> &str {
        &self.0
    }
}

impl From<Text> for String {
    fn from(text: Text) -> Self {
        text.0
    }
}

/// The form in which text is compared: lowercase words without accents, joined by one space.
pub fn fold_text(text: &str) -> String {
    let unaccented: String = text
        .nfkd()
        .flat_map(char::to_lowercase)
        .filter(|character| !is_combining_mark(*character))
        .collect();
    let words: Vec<&str> = unaccented
        .split(|character: char| !character.is_alphanumeric())
        .filter(|word| !word.is_empty())
        .collect();
    // NFKD does not decompose the French ligatures.
    words.join(" ").replace('œ', "oe").replace('æ', "ae")
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn text_is_trimmed_and_composed() {
        let text = Text::try_from("  kwafe\u{300} ".to_owned()).unwrap();

        assert_eq!(&*text, "kwafè");
    }

    #[test]
    fn text_refuses_nul() {
        assert!(Text::try_from("a\0b".to_owned()).is_err());
    }

    #[test]
    fn fold_text_removes_case_accents_and_punctuation() {
        assert_eq!(fold_text(" Cap-Haïtien, l’Œuvre! "), "cap haitien l oeuvre");
    }
}
