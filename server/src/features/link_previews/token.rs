//! A signed copy of a preview. The client returns it with the message, so it cannot supply a
//! preview of its own, and the server stores no link that was typed but never sent.

use std::time::Duration;

use aws_lc_rs::constant_time::verify_slices_are_equal;
use base64::{Engine, prelude::BASE64_URL_SAFE_NO_PAD};
use chrono::{DateTime, Utc};
use uuid::Uuid;

use super::StoredLinkPreview;
use crate::infrastructure::token_keys::TokenKeys;

/// Shorter than the lifetime of the unattached upload that holds the image.
const TOKEN_LIFETIME: Duration = Duration::from_hours(12);

pub fn sign_preview_token(
    keys: &TokenKeys,
    user_id: Uuid,
    preview: &StoredLinkPreview,
    issued_at: DateTime<Utc>,
) -> String {
    let json = serde_json::to_vec(&(issued_at, preview)).expect("a preview is serializable");
    let payload = BASE64_URL_SAFE_NO_PAD.encode(json);
    let signature = compute_signature(keys, user_id, &payload);
    format!("{payload}.{signature}")
}

/// Returns None for a token that is altered, expired or issued to another user.
pub fn verify_preview_token(
    keys: &TokenKeys,
    user_id: Uuid,
    token: &str,
) -> Option<StoredLinkPreview> {
    let (payload, signature) = token.split_once('.')?;
    let expected_signature = compute_signature(keys, user_id, payload);
    verify_slices_are_equal(signature.as_bytes(), expected_signature.as_bytes()).ok()?;
    let json = BASE64_URL_SAFE_NO_PAD.decode(payload).ok()?;
    let (issued_at, preview): (DateTime<Utc>, _) = serde_json::from_slice(&json).ok()?;
    (Utc::now() < issued_at + TOKEN_LIFETIME).then_some(preview)
}

fn compute_signature(keys: &TokenKeys, user_id: Uuid, payload: &str) -> String {
    let hash = keys.hash_with_secret(&format!("link preview\n{user_id}\n{payload}"));
    BASE64_URL_SAFE_NO_PAD.encode(hash)
}

#[cfg(test)]
mod tests {
    use super::*;

    const USER_ID: Uuid = Uuid::from_u128(1);

    fn create_keys() -> TokenKeys {
        TokenKeys::new("a-secret-with-at-least-32-bytes-of-text").unwrap()
    }

    fn create_token(title: &str, issued_at: DateTime<Utc>) -> String {
        let preview = StoredLinkPreview {
            link_text: "https://shop.example".to_owned(),
            url: "https://shop.example/".to_owned(),
            title: title.to_owned(),
            image_id: None,
        };
        sign_preview_token(&create_keys(), USER_ID, &preview, issued_at)
    }

    #[test]
    fn token_round_trips() {
        let token = create_token("Menu", Utc::now());

        let preview = verify_preview_token(&create_keys(), USER_ID, &token);

        assert_eq!(preview.unwrap().title, "Menu");
    }

    #[test]
    fn token_with_a_replaced_payload_is_refused() {
        let [token, other_token] = ["Menu", "Bank"].map(|title| create_token(title, Utc::now()));
        let (payload, _) = other_token.split_once('.').unwrap();
        let (_, signature) = token.split_once('.').unwrap();

        let altered_token = format!("{payload}.{signature}");

        assert_eq!(
            verify_preview_token(&create_keys(), USER_ID, &altered_token),
            None
        );
    }

    #[test]
    fn token_of_another_user_is_refused() {
        let token = create_token("Menu", Utc::now());

        assert_eq!(
            verify_preview_token(&create_keys(), Uuid::nil(), &token),
            None
        );
    }

    #[test]
    fn expired_token_is_refused() {
        let token = create_token("Menu", Utc::now() - TOKEN_LIFETIME);

        assert_eq!(verify_preview_token(&create_keys(), USER_ID, &token), None);
    }
}
