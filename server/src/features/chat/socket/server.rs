use std::{num::NonZeroU32, sync::Arc, time::Duration};

use governor::{DefaultKeyedRateLimiter, Quota, RateLimiter, clock::Clock};
use tokio::{sync::mpsc, time::sleep};
use uuid::Uuid;

use crate::{
    features::chat::{
        dispatcher::Dispatcher,
        registry::{SocketHandle, SocketRegistry},
        writes::{Write, WriteRequest, start_committer},
    },
    infrastructure::{
        error::{ApiError, ApiResult},
        state::AppState,
    },
};

const FRAMES_PER_SECOND: f64 = 10.0;
const FRAME_BURST_SIZE: f64 = 100.0;
const LIMITER_CLEANUP_INTERVAL: Duration = Duration::from_mins(5);

/// What the sockets of one instance share.
pub struct ChatServer {
    pub(super) registry: Arc<SocketRegistry>,
    /// One queue per committer.
    write_senders: Vec<mpsc::Sender<WriteRequest>>,
    /// Keyed by user, so that reconnecting or opening more sockets gains nothing.
    frame_limiter: DefaultKeyedRateLimiter<Uuid>,
}

impl ChatServer {
    /// Starts the background tasks that commit messages and dispatch events.
    pub fn start(state: &AppState) -> Arc<Self> {
        let registry = Arc::new(SocketRegistry::default());
        let dispatcher = Dispatcher {
            state: state.clone(),
            registry: registry.clone(),
        };
        state
            .tasks
            .spawn(dispatcher.run(state.event_bus.subscribe()));

        // A committer keeps at most one core of the database busy.
        let committer_count = state.config.worker_count.get().div_ceil(2);
        let server = Arc::new(Self {
            write_senders: (0..committer_count)
                .map(|_| start_committer(state, registry.clone()))
                .collect(),
            registry,
            frame_limiter: RateLimiter::keyed(create_quota(state.config.rate_limit_multiplier)),
        });
        tokio::spawn(server.clone().remove_idle_limiter_keys());
        server
    }

    pub(super) fn count_frame(&self, user_id: Uuid) -> ApiResult<()> {
        self.frame_limiter.check_key(&user_id).map_err(|refusal| {
            let retry_after = refusal.wait_time_from(self.frame_limiter.clock().now());
            ApiError::rate_limited("socket_frame", retry_after)
        })
    }

    /// Waits while the committer's queue is full, which stops the socket from being read.
    pub(super) async fn enqueue_write(
        &self,
        socket: Arc<SocketHandle>,
        write: Write,
    ) -> ApiResult<()> {
        // The sends to one conversation share a batch instead of waiting for each other's lock.
        let routing_key = match &write {
            Write::Send(frame) => frame.conversation_id,
            Write::Edit(_) | Write::Delete(_) => socket.user_id,
        };
        let committer_index =
            socket.select_committer(routing_key.as_u128() as usize % self.write_senders.len());
        let permit = self.write_senders[*committer_index].reserve().await;
        permit.map_err(ApiError::unavailable)?.send(WriteRequest {
            socket,
            write,
            _committer_index: committer_index,
        });
        Ok(())
    }

    async fn remove_idle_limiter_keys(self: Arc<Self>) {
        loop {
            sleep(LIMITER_CLEANUP_INTERVAL).await;
            self.frame_limiter.retain_recent();
        }
    }
}

fn create_quota(multiplier: f64) -> Quota {
    let scale_limit =
        |limit: f64| NonZeroU32::new((limit * multiplier) as u32).unwrap_or(NonZeroU32::MIN);
    Quota::per_minute(scale_limit(FRAMES_PER_SECOND * 60.0))
        .allow_burst(scale_limit(FRAME_BURST_SIZE))
}
