//! Announces committed changes to the sockets of every instance.

mod relay;

pub use relay::start_event_relay;
use serde::{Deserialize, Serialize};
use tokio::sync::broadcast::{self, error::TryRecvError};
use uuid::Uuid;

const CHANNEL_CAPACITY: usize = 16_384;
const MAX_BATCH_SIZE: usize = 512;

/// A committed change to an account that open sockets must follow.
#[derive(Clone, Debug, Serialize, Deserialize)]
pub enum AccountEvent {
    /// The sockets of these sessions close.
    SessionsEnded {
        user_id: Uuid,
        session_ids: Vec<Uuid>,
    },
    /// The user was suspended, unsuspended, deleted or restored.
    StatusChanged { user_id: Uuid },
    /// A block between the two users was added or removed.
    BlockChanged { blocker_id: Uuid, blocked_id: Uuid },
    /// The user turned chat visibility on or off.
    VisibilityChanged { user_id: Uuid },
}

#[derive(Clone, Debug, Serialize, Deserialize)]
pub enum Event {
    Account(AccountEvent),
    MessageCreated(Uuid),
    MessageChanged(Uuid),
    /// A short serialized socket frame that is the same for each of `user_ids`.
    Frame {
        user_ids: Vec<Uuid>,
        json: String,
    },
    /// Some events may not have arrived, so every socket must resynchronize.
    EventsLost,
}

impl From<AccountEvent> for Event {
    fn from(event: AccountEvent) -> Self {
        Self::Account(event)
    }
}

#[derive(Clone)]
pub struct EventBus {
    local_sender: broadcast::Sender<Event>,
    remote_sender: broadcast::Sender<Event>,
}

impl Default for EventBus {
    fn default() -> Self {
        Self {
            local_sender: broadcast::Sender::new(CHANNEL_CAPACITY),
            remote_sender: broadcast::Sender::new(CHANNEL_CAPACITY),
        }
    }
}

// Sending fails only when nothing is subscribed, so the results are ignored.
impl EventBus {
    /// Publishes to every instance. Call this after the commit.
    pub fn publish_event(&self, event: impl Into<Event>) {
        let event = event.into();
        self.publish_local_event(event.clone());
        self.publish_remote_event(event);
    }

    /// Publishes to the other instances, for a caller that has served the local sockets itself.
    pub fn publish_remote_event(&self, event: Event) {
        let _ = self.remote_sender.send(event);
    }

    fn publish_local_event(&self, event: Event) {
        let _ = self.local_sender.send(event);
    }

    pub fn subscribe(&self) -> EventReceiver {
        EventReceiver(self.local_sender.subscribe())
    }
}

pub struct EventReceiver(broadcast::Receiver<Event>);

impl EventReceiver {
    /// Waits for an event and returns it with those queued behind it. A receiver that has fallen
    /// behind gets `EventsLost` instead of the events that were overwritten.
    pub async fn receive_events(&mut self) -> Vec<Event> {
        let mut events = vec![self.0.recv().await.unwrap_or(Event::EventsLost)];
        while events.len() < MAX_BATCH_SIZE {
            match self.0.try_recv() {
                Ok(event) => events.push(event),
                Err(TryRecvError::Lagged(_)) => events.push(Event::EventsLost),
                Err(TryRecvError::Empty | TryRecvError::Closed) => break,
            }
        }
        events
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[tokio::test]
    async fn lagging_receiver_gets_events_lost() {
        let event_bus = EventBus::default();
        let mut receiver = event_bus.subscribe();

        for _ in 0..=CHANNEL_CAPACITY {
            event_bus.publish_event(Event::MessageCreated(Uuid::nil()));
        }

        let events = receiver.receive_events().await;
        assert!(matches!(events[0], Event::EventsLost));
    }
}
