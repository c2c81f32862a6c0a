//! Applies the events of every instance to this instance's sockets.

use std::sync::Arc;

use actix_ws::CloseCode;
use diesel::{prelude::*, sql_types};
use diesel_async::RunQueryDsl;
use uuid::Uuid;

use super::{
    delivery::{MessageChange, deliver_stored_messages},
    frames::{ServerFrame, load_presence_frame},
    registry::{CLOSE_SESSION_ENDED, Outbound, SocketHandle, SocketRegistry},
};
use crate::infrastructure::{
    error::ApiResult,
    event_bus::{AccountEvent, Event, EventReceiver},
    schema::participants,
    state::AppState,
};

#[diesel::declare_sql_function]
extern "SQL" {
    fn list_conversation_ids(user_id: sql_types::Uuid) -> sql_types::Array<sql_types::Uuid>;
}

pub struct Dispatcher {
    pub state: AppState,
    pub registry: Arc<SocketRegistry>,
}

impl Dispatcher {
    /// Runs until shutdown, then closes every socket.
    pub async fn run(self, mut receiver: EventReceiver) {
        let shutdown = &self.state.shutdown;
        while let Some(events) = shutdown
            .run_until_cancelled(receiver.receive_events())
            .await
        {
            if let Err(error) = self.dispatch_events(events).await {
                tracing::error!(%error, "cannot dispatch events");
                self.registry.visit_all_sockets(resynchronize_socket);
            }
        }
        self.registry
            .visit_all_sockets(|socket| socket.close(CloseCode::Restart));
    }

    async fn dispatch_events(&self, events: Vec<Event>) -> ApiResult<()> {
        let mut message_changes = Vec::new();
        for event in events {
            match event {
                Event::MessageCreated(id) => message_changes.push((id, MessageChange::Created)),
                Event::MessageChanged(id) => message_changes.push((id, MessageChange::Updated)),
                Event::Frame { user_ids, json } => self.registry.send_to_users(&user_ids, json),
                Event::Account(event) => self.dispatch_account_event(event).await?,
                Event::EventsLost => self.registry.visit_all_sockets(resynchronize_socket),
            }
        }
        deliver_stored_messages(&self.state, &self.registry, &message_changes).await
    }

    async fn dispatch_account_event(&self, event: AccountEvent) -> ApiResult<()> {
        match event {
            AccountEvent::SessionsEnded {
                user_id,
                session_ids,
            } => {
                self.registry.visit_user_sockets(user_id, |socket| {
                    if session_ids.contains(&socket.session_id) {
                        socket.close(CLOSE_SESSION_ENDED);
                    }
                });
            }
            AccountEvent::StatusChanged { user_id } => {
                self.registry
                    .visit_user_sockets(user_id, resynchronize_socket);
                self.invalidate_conversations(user_id, None).await?;
            }
            AccountEvent::BlockChanged {
                blocker_id,
                blocked_id,
            } => {
                self.invalidate_conversations(blocked_id, Some(blocker_id))
                    .await?;
                self.invalidate_conversations(blocker_id, Some(blocked_id))
                    .await?;
            }
            AccountEvent::VisibilityChanged { user_id } => {
                let mut connection = self.state.database.get_connection().await?;
                let (recipient_ids, frame) = load_presence_frame(&mut connection, user_id).await?;
                self.registry.send_to_users(&recipient_ids, frame.to_json());
                self.registry
                    .visit_user_sockets(user_id, resynchronize_socket);
            }
        }
        Ok(())
    }

    /// Sends `conversation.changed` for each conversation that `user_id` is or was in: to
    /// `recipient_id` if they take part, or without one to every participant.
    async fn invalidate_conversations(
        &self,
        user_id: Uuid,
        recipient_id: Option<Uuid>,
    ) -> ApiResult<()> {
        let mut connection = self.state.database.get_connection().await?;
        let conversation_ids: Vec<Uuid> = diesel::select(list_conversation_ids(user_id))
            .get_result(&mut connection)
            .await?;
        let mut query = participants::table
            .filter(participants::conversation_id.eq_any(conversation_ids))
            .select((participants::conversation_id, participants::user_id))
            .into_boxed();
        if let Some(recipient_id) = recipient_id {
            query = query.filter(participants::user_id.eq(recipient_id));
        }
        for (conversation_id, participant_id) in query.load::<(Uuid, Uuid)>(&mut connection).await?
        {
            let frame = ServerFrame::ConversationChanged { conversation_id };
            self.registry
                .send_to_users(&[participant_id], frame.to_json());
        }
        Ok(())
    }
}

fn resynchronize_socket(socket: &SocketHandle) {
    socket.enqueue(Outbound::Ready);
}
