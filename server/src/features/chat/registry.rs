//! The open sockets of this instance, and their outbound queues.

use std::{
    collections::HashMap,
    sync::{Arc, Weak},
};

use actix_ws::CloseCode;
use bytes::Bytes;
use bytestring::ByteString;
use parking_lot::{Mutex, RwLock};
use tokio::sync::{Notify, SetOnce};
use uuid::Uuid;

use super::frames::{FrameIds, ServerFrame};
use crate::infrastructure::{error::ApiError, language::Language};

pub const CLOSE_SESSION_ENDED: CloseCode = CloseCode::Other(4401);
pub const CLOSE_ACCOUNT_SUSPENDED: CloseCode = CloseCode::Other(4403);

const MAX_QUEUED_BYTES: usize = 1024 * 1024;
const MAX_SOCKETS_PER_USER: usize = 16;

pub enum Outbound {
    Text(ByteString),
    Ping,
    Pong(Bytes),
    /// Revalidate the session, then send a `ready` frame.
    Ready,
}

// A channel would allocate about 2 KiB for every idle socket; an empty Vec allocates nothing.
#[derive(Default)]
struct OutboundQueue {
    items: Vec<Outbound>,
    byte_count: usize,
}

/// The side of a socket that any thread can write to without waiting.
pub struct SocketHandle {
    pub user_id: Uuid,
    pub session_id: Uuid,
    pub language: Language,
    queue: Mutex<OutboundQueue>,
    queue_signal: Notify,
    close_code: SetOnce<CloseCode>,
    committer_index: Mutex<Weak<usize>>,
}

impl SocketHandle {
    pub fn new(user_id: Uuid, session_id: Uuid, language: Language) -> Self {
        Self {
            user_id,
            session_id,
            language,
            queue: Mutex::default(),
            queue_signal: Notify::new(),
            close_code: SetOnce::new(),
            committer_index: Mutex::default(),
        }
    }

    /// Returns the index that an unanswered write still holds, or else `preferred_index`, so that
    /// the socket's writes commit in the order sent.
    pub fn select_committer(&self, preferred_index: usize) -> Arc<usize> {
        let mut held_index = self.committer_index.lock();
        let index = held_index
            .upgrade()
            .unwrap_or_else(|| Arc::new(preferred_index));
        *held_index = Arc::downgrade(&index);
        index
    }

    /// Closes a socket whose client does not keep up. The client catches up after reconnecting.
    pub fn enqueue(&self, item: Outbound) {
        let mut queue = self.queue.lock();
        queue.byte_count += size_of::<Outbound>()
            + match &item {
                Outbound::Text(json) => json.len(),
                Outbound::Pong(payload) => payload.len(),
                Outbound::Ping | Outbound::Ready => 0,
            };
        if queue.byte_count > MAX_QUEUED_BYTES {
            return self.close(CloseCode::Again);
        }
        queue.items.push(item);
        drop(queue);
        self.queue_signal.notify_one();
    }

    pub fn send_frame(&self, frame: &ServerFrame) {
        self.enqueue(Outbound::Text(frame.to_json().into()));
    }

    pub fn send_error(&self, ids: FrameIds, error: &ApiError) {
        if error.is_server_error() {
            tracing::error!(cause = error.detail, "cannot process a socket frame");
        }
        self.send_frame(&ServerFrame::from_error(ids, error, self.language));
    }

    /// The first `code` wins.
    pub fn close(&self, code: CloseCode) {
        let _ = self.close_code.set(code);
    }

    pub async fn wait_for_items(&self) -> Vec<Outbound> {
        self.queue_signal.notified().await;
        std::mem::take(&mut *self.queue.lock()).items
    }

    pub async fn wait_for_close(&self) -> CloseCode {
        *self.close_code.wait().await
    }
}

#[derive(Default)]
pub struct SocketRegistry(RwLock<HashMap<Uuid, Vec<Arc<SocketHandle>>>>);

impl SocketRegistry {
    /// Closes the user's oldest socket if they have too many.
    pub fn add_socket(&self, socket: Arc<SocketHandle>) {
        let mut sockets_by_user = self.0.write();
        let sockets = sockets_by_user.entry(socket.user_id).or_default();
        sockets.push(socket);
        if sockets.len() > MAX_SOCKETS_PER_USER {
            sockets.remove(0).close(CloseCode::Policy);
        }
    }

    pub fn remove_socket(&self, socket: &Arc<SocketHandle>) {
        let mut sockets_by_user = self.0.write();
        if let Some(sockets) = sockets_by_user.get_mut(&socket.user_id) {
            sockets.retain(|other| !Arc::ptr_eq(other, socket));
            if sockets.is_empty() {
                sockets_by_user.remove(&socket.user_id);
            }
        }
    }

    pub fn visit_user_sockets(&self, user_id: Uuid, mut visit: impl FnMut(&SocketHandle)) {
        for socket in self.0.read().get(&user_id).into_iter().flatten() {
            visit(socket);
        }
    }

    pub fn visit_all_sockets(&self, mut visit: impl FnMut(&SocketHandle)) {
        for socket in self.0.read().values().flatten() {
            visit(socket);
        }
    }

    pub fn send_to_users(&self, user_ids: &[Uuid], json: String) {
        let json = ByteString::from(json);
        for &user_id in user_ids {
            self.visit_user_sockets(user_id, |socket| {
                socket.enqueue(Outbound::Text(json.clone()));
            });
        }
    }
}

#[cfg(test)]
mod tests {
    use futures_util::FutureExt;

    use super::*;

    fn enqueue_large_frame(socket: &SocketHandle) {
        socket.enqueue(Outbound::Text("x".repeat(MAX_QUEUED_BYTES / 2).into()));
    }

    #[test]
    fn socket_is_closed_when_its_queue_overflows() {
        let socket = SocketHandle::new(Uuid::nil(), Uuid::nil(), Language::En);

        enqueue_large_frame(&socket);
        enqueue_large_frame(&socket);

        assert_eq!(
            socket.wait_for_close().now_or_never(),
            Some(CloseCode::Again)
        );
    }

    #[test]
    fn write_follows_an_unanswered_write_to_its_committer() {
        let socket = SocketHandle::new(Uuid::nil(), Uuid::nil(), Language::En);
        let held_index = socket.select_committer(0);

        assert_eq!(socket.select_committer(1), held_index);
    }

    #[test]
    fn write_uses_its_preferred_committer_once_earlier_writes_are_answered() {
        let socket = SocketHandle::new(Uuid::nil(), Uuid::nil(), Language::En);
        drop(socket.select_committer(0));

        assert_eq!(*socket.select_committer(1), 1);
    }

    #[tokio::test]
    async fn written_frames_do_not_count_toward_the_queue_limit() {
        let socket = SocketHandle::new(Uuid::nil(), Uuid::nil(), Language::En);

        enqueue_large_frame(&socket);
        socket.wait_for_items().await;
        enqueue_large_frame(&socket);

        assert_eq!(socket.wait_for_close().now_or_never(), None);
    }
}
