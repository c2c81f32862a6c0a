use std::{convert::Infallible, time::Duration};

use actix_ws::{CloseCode, Closed, Session};
use tokio::time::{Instant, interval_at};

use super::session::SocketSession;
use crate::{
    features::chat::registry::{
        CLOSE_ACCOUNT_SUSPENDED, CLOSE_SESSION_ENDED, Outbound, SocketHandle,
    },
    infrastructure::error::{ApiError, ErrorCode},
};

const PING_INTERVAL: Duration = Duration::from_secs(30);

/// Writes queued items and pings, and fails with the code to close the socket with.
pub async fn write_frames(
    socket: &SocketHandle,
    session: &mut SocketSession<'_>,
    sink: &mut Session,
) -> Result<Infallible, CloseCode> {
    let mut ping_timer = interval_at(Instant::now() + PING_INTERVAL, PING_INTERVAL);
    loop {
        tokio::select! {
            items = socket.wait_for_items() => Box::pin(write_items(items, session, sink)).await?,
            _ = ping_timer.tick() => {
                socket.enqueue(Outbound::Ping);
                Box::pin(session.revalidate_if_due()).await.map_err(select_close_code)?;
            }
        }
    }
}

async fn write_items(
    items: Vec<Outbound>,
    session: &mut SocketSession<'_>,
    sink: &mut Session,
) -> Result<(), CloseCode> {
    for item in items {
        let result = match item {
            Outbound::Text(json) => sink.text(json).await,
            Outbound::Ping => sink.ping(b"").await,
            Outbound::Pong(payload) => sink.pong(&payload).await,
            // Later items wait, so every message that the counts omit arrives after them.
            Outbound::Ready => {
                let json = Box::pin(session.load_ready_json())
                    .await
                    .map_err(select_close_code)?;
                sink.text(json).await
            }
        };
        result.map_err(|Closed| CloseCode::Away)?;
    }
    Ok(())
}

fn select_close_code(error: ApiError) -> CloseCode {
    match error.code {
        ErrorCode::Unauthenticated => CLOSE_SESSION_ENDED,
        ErrorCode::AccountSuspended => CLOSE_ACCOUNT_SUSPENDED,
        _ => {
            tracing::warn!(%error, "cannot revalidate a socket's session");
            CloseCode::Again
        }
    }
}
