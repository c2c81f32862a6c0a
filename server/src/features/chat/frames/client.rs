use garde::Validate;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::infrastructure::{
    error::{ApiError, ApiResult, ErrorCode},
    language::Language,
    text::Text,
    validation::{check_item_count, check_length, validate_fields},
};

const MAX_TEXT_LENGTH: usize = 4000;
const MAX_IMAGE_COUNT: usize = 4;
const MAX_MENTIONED_USER_COUNT: usize = 50;

/// A frame that the app sends on `/ws`.
#[derive(Debug, Deserialize, ToSchema)]
#[serde(tag = "type")]
pub enum ClientFrame {
    #[serde(rename = "message.send")]
    Send(SendFrame),
    #[serde(rename = "message.edit")]
    Edit(EditFrame),
    #[serde(rename = "message.delete")]
    Delete(DeleteFrame),
    /// Marks the messages up to `sequence` as read. The answer is an `unread` frame.
    #[serde(rename = "read", rename_all = "camelCase")]
    Read {
        conversation_id: Uuid,
        sequence: i64,
    },
    #[serde(rename = "typing", rename_all = "camelCase")]
    Typing { conversation_id: Uuid },
    /// A liveness check for clients that cannot observe protocol pings. The answer is `pong`.
    #[serde(rename = "ping")]
    Ping,
}

#[derive(Debug, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(context(Language))]
#[garde(allow_unvalidated)]
pub struct SendFrame {
    /// Chosen by the client. Sending the same id again creates no second message.
    pub id: Uuid,
    pub conversation_id: Uuid,
    #[serde(default)]
    #[garde(custom(check_length(0, MAX_TEXT_LENGTH)))]
    pub text: Text,
    /// The ids of the sender's `chat_image` uploads.
    #[serde(default)]
    #[garde(custom(check_item_count(MAX_IMAGE_COUNT)))]
    pub images: Vec<Uuid>,
    /// The ids of the participants whose "@Name" in `text` is a mention.
    #[serde(default)]
    #[garde(custom(check_item_count(MAX_MENTIONED_USER_COUNT)))]
    pub mentions: Vec<Uuid>,
    pub reply_to_id: Option<Uuid>,
    pub link_preview_token: Option<String>,
    /// Sends a copy of that message. The frame's own content is then ignored.
    pub forwarded_from_id: Option<Uuid>,
}

#[derive(Debug, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(context(Language))]
#[garde(allow_unvalidated)]
pub struct EditFrame {
    pub id: Uuid,
    pub request_id: Uuid,
    /// The revision of the message that the user edited.
    pub base_revision: i64,
    #[garde(custom(check_length(0, MAX_TEXT_LENGTH)))]
    pub text: Text,
    #[serde(default)]
    #[garde(custom(check_item_count(MAX_MENTIONED_USER_COUNT)))]
    pub mentions: Vec<Uuid>,
    /// Without a token, the message keeps its preview while `text` contains the link.
    pub link_preview_token: Option<String>,
}

#[derive(Debug, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DeleteFrame {
    pub id: Uuid,
    pub request_id: Uuid,
}

/// The fields of a frame that its `ack` or `error` echoes.
#[derive(Clone, Copy, Debug, Default, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct FrameIds {
    pub id: Option<Uuid>,
    pub request_id: Option<Uuid>,
}

impl FrameIds {
    /// Reads the ids of a frame that may be invalid otherwise.
    pub fn from_json(json: &str) -> Self {
        serde_json::from_str(json).unwrap_or_default()
    }
}

pub fn parse_client_frame(json: &str, language: Language) -> ApiResult<ClientFrame> {
    let frame = serde_json::from_str(json)
        .map_err(|error| ApiError::new(ErrorCode::InvalidRequest, error.to_string()))?;
    match &frame {
        ClientFrame::Send(fields) => validate_fields(fields, language)?,
        ClientFrame::Edit(fields) => validate_fields(fields, language)?,
        _ => {}
    }
    Ok(frame)
}

#[cfg(test)]
mod tests {
    use proptest::{prelude::*, sample::select, test_runner::RngSeed};
    use serde_json::{Value, json};
    use unicode_normalization::UnicodeNormalization;

    use super::*;

    const ID: Uuid = Uuid::from_u128(7);

    fn create_frame(frame_type: &str, text: &str) -> Value {
        json!({
            "type": frame_type, "id": ID, "requestId": ID, "conversationId": ID,
            "baseRevision": 1, "sequence": 1, "text": text,
        })
    }

    fn parse_text(text: &str) -> Result<String, ErrorCode> {
        match parse_client_frame(
            &create_frame("message.send", text).to_string(),
            Language::En,
        ) {
            Ok(ClientFrame::Send(frame)) => Ok(frame.text.into()),
            Ok(frame) => panic!("expected message.send, got {frame:?}"),
            Err(error) => Err(error.code),
        }
    }

    proptest! {
        #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(1804), ..Default::default() })]

        #[test]
        fn arbitrary_input_is_an_invalid_request(json in any::<String>()) {
            let error = parse_client_frame(&json, Language::En).unwrap_err();

            prop_assert_eq!(error.code, ErrorCode::InvalidRequest);
        }

        #[test]
        fn decomposed_and_padded_text_equals_clean_text(text in "[a-zèòé<>\"\\\\@🇭🇹👩‍🍳 \u{300}]{0,40}") {
            let typed_text = format!(" {}\n", text.nfd());

            prop_assert_eq!(parse_text(&typed_text), Ok(text.trim().nfc().collect()));
        }

        #[test]
        fn text_with_nul_is_refused(text in "\\PC{0,20}\\x00\\PC{0,20}") {
            prop_assert_eq!(parse_text(&text), Err(ErrorCode::InvalidRequest));
        }

        #[test]
        fn frame_with_a_mistyped_field_is_refused_with_its_id(
            frame_type in select(vec!["message.send", "message.edit"]),
            field in select(vec!["type", "text", "mentions", "linkPreviewToken"]),
            value in prop_oneof![
                any::<bool>().prop_map(Value::from),
                any::<i64>().prop_map(|number| json!([number])),
                any::<String>().prop_map(|key| json!({ key: null })),
            ],
        ) {
            let mut frame = create_frame(frame_type, "Bonjou");
            frame[field] = value;
            let json = frame.to_string();

            prop_assert!(parse_client_frame(&json, Language::En).is_err());
            prop_assert_eq!(FrameIds::from_json(&json).id, Some(ID));
        }
    }

    #[test]
    fn text_limit_counts_code_points() {
        assert!(parse_text(&"🎺".repeat(4000)).is_ok());
        assert_eq!(
            parse_text(&"a".repeat(4001)),
            Err(ErrorCode::ValidationFailed)
        );
    }
}
