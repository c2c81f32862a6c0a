use std::time::{Duration, Instant};

use uuid::Uuid;

use crate::{
    features::{
        access::{Viewer, load_viewer, record_activity},
        chat::{
            frames::{ServerFrame, load_presence_frame, publish_frame},
            presence::{mark_socket_offline, mark_socket_online},
            registry::SocketHandle,
            unread::load_unread_states,
        },
    },
    infrastructure::{database::DatabaseConnection, error::ApiResult, state::AppState},
};

/// Ends a socket whose session expired without an event, and renews its online state.
const REVALIDATION_INTERVAL: Duration = Duration::from_mins(2);

/// The database's side of an open socket: its session and its online state.
pub struct SocketSession<'a> {
    state: &'a AppState,
    socket: &'a SocketHandle,
    socket_id: Uuid,
    is_marked_online: bool,
    validated_at: Instant,
}

impl<'a> SocketSession<'a> {
    pub fn new(state: &'a AppState, socket: &'a SocketHandle) -> Self {
        Self {
            state,
            socket,
            socket_id: Uuid::new_v4(),
            is_marked_online: false,
            validated_at: Instant::now(),
        }
    }

    /// Revalidates the session, and returns a serialized `ready` frame.
    pub async fn load_ready_json(&mut self) -> ApiResult<String> {
        let mut connection = self.state.database.get_generic_plan_connection().await?;
        let viewer = self.revalidate(&mut connection).await?;
        let unread = load_unread_states(&mut connection, &viewer).await?;
        Ok(ServerFrame::Ready { unread }.to_json())
    }

    pub async fn revalidate_if_due(&mut self) -> ApiResult<()> {
        if self.validated_at.elapsed() >= REVALIDATION_INTERVAL {
            let mut connection = self.state.database.get_generic_plan_connection().await?;
            self.revalidate(&mut connection).await?;
        }
        Ok(())
    }

    pub async fn end(mut self) {
        if !self.is_marked_online {
            return;
        }
        let result = async {
            let mut connection = self.state.database.get_generic_plan_connection().await?;
            self.set_online(&mut connection, false).await
        };
        if let Err(error) = result.await {
            tracing::warn!(%error, "cannot mark a socket offline before its row expires");
        }
    }

    async fn revalidate(&mut self, connection: &mut DatabaseConnection) -> ApiResult<Viewer> {
        let viewer = load_viewer(connection, self.socket.session_id)
            .await?
            .require_active()?;
        record_activity(connection, &viewer).await?;
        self.set_online(connection, viewer.chat_visible).await?;
        self.validated_at = Instant::now();
        Ok(viewer)
    }

    async fn set_online(
        &mut self,
        connection: &mut DatabaseConnection,
        is_online: bool,
    ) -> ApiResult<()> {
        let user_id = self.socket.user_id;
        let was_online = std::mem::replace(&mut self.is_marked_online, is_online);
        if is_online {
            mark_socket_online(connection, user_id, self.socket_id).await?;
        } else if was_online {
            mark_socket_offline(connection, user_id, self.socket_id).await?;
        }
        if is_online != was_online {
            let (recipient_ids, frame) = load_presence_frame(connection, user_id).await?;
            publish_frame(&self.state.event_bus, &recipient_ids, &frame);
        }
        Ok(())
    }
}
