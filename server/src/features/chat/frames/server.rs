use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::FrameIds;
use crate::{
    features::{
        access::UserSummary,
        chat::{
            messages::Message,
            presence::{Presence, load_presence_subscribers, load_presences},
            unread::UnreadState,
        },
    },
    infrastructure::{
        database::DatabaseConnection,
        error::{ApiError, ApiResult, ErrorCode},
        event_bus::{Event, EventBus},
        language::Language,
    },
};

/// Keeps an event within one NOTIFY payload.
const MAX_EVENT_RECIPIENT_COUNT: usize = 128;

/// A frame that the server sends on `/ws`.
#[derive(Serialize, ToSchema)]
#[serde(tag = "type")]
pub enum ServerFrame {
    /// The first frame. It is sent again when events may have been lost.
    #[serde(rename = "ready")]
    Ready { unread: Vec<UnreadState> },
    /// The change is committed.
    #[serde(rename = "ack", rename_all = "camelCase")]
    Ack {
        id: Uuid,
        #[schema(required)]
        request_id: Option<Uuid>,
        conversation_id: Uuid,
        sequence: i64,
        revision: i64,
        /// The current message, if the frame was a duplicate and so caused no event.
        #[schema(required)]
        message: Option<Message>,
    },
    #[serde(rename = "error", rename_all = "camelCase")]
    Error {
        #[schema(required)]
        id: Option<Uuid>,
        #[schema(required)]
        request_id: Option<Uuid>,
        code: ErrorCode,
        /// For the user, in the socket's language.
        message: String,
        /// For programmers.
        detail: String,
        /// Whether the same frame may succeed later.
        retryable: bool,
        #[schema(required)]
        retry_after_ms: Option<u64>,
    },
    #[serde(rename = "message.new")]
    MessageNew { message: Message },
    #[serde(rename = "message.updated")]
    MessageUpdated { message: Message },
    #[serde(rename = "message.deleted")]
    MessageDeleted { message: Message },
    #[serde(rename = "unread")]
    Unread(UnreadState),
    /// Another participant has read the viewer's messages up to `sequence`.
    #[serde(rename = "read", rename_all = "camelCase")]
    Read {
        conversation_id: Uuid,
        sequence: i64,
    },
    #[serde(rename = "typing", rename_all = "camelCase")]
    Typing {
        conversation_id: Uuid,
        user: UserSummary,
    },
    #[serde(rename = "presence", rename_all = "camelCase")]
    Presence {
        user_id: Uuid,
        #[schema(required)]
        presence: Option<Presence>,
    },
    /// The client should load the conversation again.
    #[serde(rename = "conversation.changed", rename_all = "camelCase")]
    ConversationChanged { conversation_id: Uuid },
    #[serde(rename = "pong")]
    Pong,
}

impl ServerFrame {
    pub fn from_error(ids: FrameIds, error: &ApiError, language: Language) -> Self {
        let body = error.to_body(language);
        let field_error = body.field_errors.into_iter().next();
        Self::Error {
            id: ids.id,
            request_id: ids.request_id,
            code: body.code,
            message: field_error.map_or(body.message, |field_error| field_error.message),
            detail: body.detail,
            retryable: error.is_server_error() || error.code == ErrorCode::RateLimited,
            retry_after_ms: error.retry_after.map(|delay| delay.as_millis() as u64),
        }
    }

    pub fn to_json(&self) -> String {
        serde_json::to_string(self).expect("a frame is serializable")
    }
}

/// Sends a frame that holds no message to the sockets of `user_ids`, on every instance.
pub fn publish_frame(event_bus: &EventBus, user_ids: &[Uuid], frame: &ServerFrame) {
    let json = frame.to_json();
    for user_ids in user_ids.chunks(MAX_EVENT_RECIPIENT_COUNT) {
        event_bus.publish_event(Event::Frame {
            user_ids: user_ids.to_vec(),
            json: json.clone(),
        });
    }
}

/// Returns the recipients of the user's `presence` frame, and the frame.
pub async fn load_presence_frame(
    connection: &mut DatabaseConnection,
    user_id: Uuid,
) -> ApiResult<(Vec<Uuid>, ServerFrame)> {
    let recipient_ids = load_presence_subscribers(connection, user_id).await?;
    let presence = load_presences(connection, &[user_id])
        .await?
        .remove(&user_id);
    Ok((recipient_ids, ServerFrame::Presence { user_id, presence }))
}
