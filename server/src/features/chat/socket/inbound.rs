use std::{sync::Arc, time::Duration};

use actix_ws::{AggregatedMessage, AggregatedMessageStream, CloseCode, ProtocolError};
use tokio::time::timeout;

use super::{
    ChatServer,
    signals::{announce_typing, mark_conversation_read},
};
use crate::{
    features::chat::{
        frames::{ClientFrame, FrameIds, ServerFrame, parse_client_frame},
        registry::{Outbound, SocketHandle},
        writes::Write,
    },
    infrastructure::{error::ApiResult, state::AppState},
};

/// Allows for two unanswered pings.
const IDLE_TIMEOUT: Duration = Duration::from_secs(75);

/// Handles the client's frames in order, and returns the code to close the socket with.
pub async fn read_frames(
    state: &AppState,
    server: &ChatServer,
    socket: &Arc<SocketHandle>,
    stream: &mut AggregatedMessageStream,
) -> CloseCode {
    loop {
        let Ok(Some(result)) = timeout(IDLE_TIMEOUT, stream.recv()).await else {
            return CloseCode::Away;
        };
        match result {
            Ok(AggregatedMessage::Text(json)) => {
                if let Err(error) = Box::pin(handle_frame(state, server, socket, &json)).await {
                    socket.send_error(FrameIds::from_json(&json), &error);
                }
            }
            Ok(AggregatedMessage::Ping(payload)) => socket.enqueue(Outbound::Pong(payload)),
            Ok(AggregatedMessage::Pong(_)) => {}
            Ok(AggregatedMessage::Close(_)) => return CloseCode::Normal,
            Ok(AggregatedMessage::Binary(_)) => return CloseCode::Unsupported,
            Err(ProtocolError::Overflow) => return CloseCode::Size,
            Err(_) => return CloseCode::Protocol,
        }
    }
}

async fn handle_frame(
    state: &AppState,
    server: &ChatServer,
    socket: &Arc<SocketHandle>,
    json: &str,
) -> ApiResult<()> {
    server.count_frame(socket.user_id)?;
    let enqueue_write = |write| server.enqueue_write(socket.clone(), write);
    match parse_client_frame(json, socket.language)? {
        ClientFrame::Send(frame) => enqueue_write(Write::Send(frame)).await,
        ClientFrame::Edit(frame) => enqueue_write(Write::Edit(frame)).await,
        ClientFrame::Delete(frame) => enqueue_write(Write::Delete(frame)).await,
        ClientFrame::Read {
            conversation_id,
            sequence,
        } => mark_conversation_read(state, conversation_id, socket.user_id, sequence).await,
        ClientFrame::Typing { conversation_id } => {
            announce_typing(state, conversation_id, socket.user_id).await
        }
        ClientFrame::Ping => {
            socket.send_frame(&ServerFrame::Pong);
            Ok(())
        }
    }
}
