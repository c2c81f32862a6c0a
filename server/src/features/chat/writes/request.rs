use std::sync::Arc;

use crate::features::chat::{
    delivery::MessageChange,
    frames::{DeleteFrame, EditFrame, FrameIds, SendFrame},
    membership::Reader,
    messages::MessageRow,
    registry::SocketHandle,
};

pub enum Write {
    Send(SendFrame),
    Edit(EditFrame),
    Delete(DeleteFrame),
}

pub struct WriteRequest {
    /// The author's socket, which receives the `ack` or `error`.
    pub socket: Arc<SocketHandle>,
    pub write: Write,
    /// Keeps the socket's later writes on the same committer until this one is answered.
    pub _committer_index: Arc<usize>,
}

/// The result of a write that was not refused.
pub struct AcceptedWrite {
    pub author: Reader,
    /// The message immediately after the write.
    pub row: MessageRow,
    /// None for a duplicate, which changes nothing.
    pub change: Option<MessageChange>,
}

impl Write {
    pub fn get_ids(&self) -> FrameIds {
        let (id, request_id) = match self {
            Self::Send(frame) => (frame.id, None),
            Self::Edit(frame) => (frame.id, Some(frame.request_id)),
            Self::Delete(frame) => (frame.id, Some(frame.request_id)),
        };
        FrameIds {
            id: Some(id),
            request_id,
        }
    }
}

impl AcceptedWrite {
    pub fn new_duplicate(author: Reader, row: MessageRow) -> Self {
        Self {
            author,
            row,
            change: None,
        }
    }
}
