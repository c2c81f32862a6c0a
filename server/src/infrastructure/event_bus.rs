use tokio::sync::broadcast;
use uuid::Uuid;

const CHANNEL_CAPACITY: usize = 4096;

/// A committed change to an account that open sockets must follow.
#[derive(Clone, Debug)]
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

#[derive(Clone)]
pub struct EventBus(broadcast::Sender<AccountEvent>);

impl Default for EventBus {
    fn default() -> Self {
        Self(broadcast::Sender::new(CHANNEL_CAPACITY))
    }
}

impl EventBus {
    /// Call this after the commit.
    pub fn publish_event(&self, event: AccountEvent) {
        // Sending fails only when nothing is subscribed.
        let _ = self.0.send(event);
    }

    pub fn subscribe(&self) -> broadcast::Receiver<AccountEvent> {
        self.0.subscribe()
    }
}
