use std::{sync::Arc, time::Duration};

use anyhow::Context;
use tokio::{sync::Semaphore, task::spawn_blocking, time::timeout};

use super::error::{ApiError, ApiResult};

const QUEUE_TIMEOUT: Duration = Duration::from_secs(30);

/// Runs CPU-bound work off the async workers, on a bounded number of threads.
#[derive(Clone)]
pub struct BlockingPool(Arc<Semaphore>);

impl BlockingPool {
    pub fn new(thread_count: usize) -> Self {
        Self(Arc::new(Semaphore::new(thread_count)))
    }

    pub async fn run_task<T: Send + 'static>(
        &self,
        task: impl FnOnce() -> ApiResult<T> + Send + 'static,
    ) -> ApiResult<T> {
        let permit = timeout(QUEUE_TIMEOUT, self.0.clone().acquire_owned())
            .await
            .context("timed out waiting for a blocking thread")
            .map_err(ApiError::unavailable)?;
        // The closure owns the permit, so that a cancelled request does not release it early.
        spawn_blocking(move || {
            let _permit = permit;
            task()
        })
        .await
        .map_err(ApiError::internal)?
    }
}
