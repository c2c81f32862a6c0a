use std::{collections::HashMap, sync::Arc, time::Duration};

use anyhow::Context;
use chrono::Utc;
use diesel::prelude::*;
use diesel_async::{AsyncConnection, RunQueryDsl};
use futures_util::future::BoxFuture;
use serde_json::Value;
use tokio::{
    sync::Semaphore,
    time::{sleep, timeout},
};

use super::{error::ApiResult, job_queue::Job, schema::jobs, state::AppState};

const POLL_INTERVAL: Duration = Duration::from_millis(250);
const DATABASE_RETRY_DELAY: Duration = Duration::from_secs(2);
const MAX_CONCURRENT_JOBS: usize = 8;
const JOB_TIMEOUT: Duration = Duration::from_secs(60);
/// How long a claimed job is withheld from other instances. It exceeds `JOB_TIMEOUT`, so it
/// ends only for a job whose instance crashed.
const LEASE_DURATION: Duration = Duration::from_secs(90);
const MAX_RETRY_DELAY: Duration = Duration::from_mins(15);
/// About ten days of retries.
const MAX_ATTEMPT_COUNT: i32 = 1000;

struct JobHandler {
    run: fn(AppState, Value) -> BoxFuture<'static, anyhow::Result<()>>,
    interval: Option<Duration>,
}

#[derive(Queryable, Selectable)]
#[diesel(table_name = jobs)]
struct ClaimedJob {
    id: i64,
    kind: String,
    payload: Value,
    attempt_count: i32,
}

/// Runs the due jobs of the registered kinds.
#[derive(Default)]
pub struct JobWorker {
    handlers: HashMap<&'static str, JobHandler>,
}

impl JobWorker {
    pub fn register_job<J: Job>(&mut self) {
        self.add_handler::<J>(None);
    }

    /// Registers a unit struct that one instance runs every `interval`.
    pub fn register_recurring_job<J: Job>(&mut self, interval: Duration) {
        self.add_handler::<J>(Some(interval));
    }

    fn add_handler<J: Job>(&mut self, interval: Option<Duration>) {
        let handler = JobHandler {
            run: |state, payload| {
                Box::pin(async move { serde_json::from_value::<J>(payload)?.run(&state).await })
            },
            interval,
        };
        self.handlers.insert(J::KIND, handler);
    }

    /// Schedules the recurring jobs, then polls in the background until shutdown.
    pub async fn start(self, state: &AppState) -> ApiResult<()> {
        let recurring_jobs: Vec<_> = self
            .handlers
            .iter()
            .filter(|(_, handler)| handler.interval.is_some())
            .map(|(kind, _)| {
                (
                    jobs::kind.eq(*kind),
                    jobs::payload.eq(Value::Null),
                    jobs::recurring.eq(true),
                )
            })
            .collect();
        diesel::insert_into(jobs::table)
            .values(recurring_jobs)
            .on_conflict_do_nothing()
            .execute(&mut state.database.get_connection().await?)
            .await?;
        state.tasks.spawn(Arc::new(self).poll_jobs(state.clone()));
        Ok(())
    }

    async fn poll_jobs(self: Arc<Self>, state: AppState) {
        let semaphore = Arc::new(Semaphore::new(MAX_CONCURRENT_JOBS));
        while !state.shutdown.is_cancelled() {
            let permit = semaphore.clone().acquire_owned().await;
            let delay = match self.claim_job(&state).await {
                Ok(Some(job)) => {
                    let (worker, job_state) = (self.clone(), state.clone());
                    state.tasks.spawn(async move {
                        if let Err(error) = worker.run_job(&job_state, job).await {
                            tracing::error!(%error, "cannot record the result of a job");
                        }
                        drop(permit);
                    });
                    continue;
                }
                Ok(None) => POLL_INTERVAL,
                Err(error) => {
                    tracing::error!(%error, "cannot claim a job");
                    DATABASE_RETRY_DELAY
                }
            };
            state.shutdown.run_until_cancelled(sleep(delay)).await;
        }
    }

    async fn claim_job(&self, state: &AppState) -> ApiResult<Option<ClaimedJob>> {
        // During an upgrade, a newer instance may enqueue kinds that this one lacks.
        let kinds: Vec<String> = self.handlers.keys().map(|kind| kind.to_string()).collect();
        let mut connection = state.database.get_connection().await?;
        connection
            .transaction(async |connection| {
                let due_job_id = jobs::table
                    .filter(jobs::run_at.le(Utc::now()).and(jobs::kind.eq_any(kinds)))
                    .order(jobs::run_at)
                    .select(jobs::id)
                    .for_update()
                    .skip_locked()
                    .first::<i64>(connection)
                    .await
                    .optional()?;
                let Some(job_id) = due_job_id else {
                    return Ok(None);
                };
                let job = diesel::update(jobs::table.find(job_id))
                    .set((
                        jobs::run_at.eq(Utc::now() + LEASE_DURATION),
                        jobs::attempt_count.eq(jobs::attempt_count + 1),
                    ))
                    .returning(ClaimedJob::as_returning())
                    .get_result(connection)
                    .await?;
                Ok(Some(job))
            })
            .await
    }

    async fn run_job(&self, state: &AppState, job: ClaimedJob) -> ApiResult<()> {
        let ClaimedJob {
            id,
            kind,
            payload,
            attempt_count,
        } = job;
        let handler = &self.handlers[kind.as_str()];
        let result = timeout(JOB_TIMEOUT, (handler.run)(state.clone(), payload))
            .await
            .context("job timed out")
            .flatten();

        // A recurring job backs off by its consecutive failures, not by its runs.
        let failure_count = if result.is_ok() { 0 } else { attempt_count };
        let next_run_delay = match result {
            Ok(()) => handler.interval,
            Err(error) if attempt_count < MAX_ATTEMPT_COUNT || handler.interval.is_some() => {
                tracing::warn!(kind, attempt_count, "job failed: {error:#}");
                Some(calculate_retry_delay(attempt_count))
            }
            Err(error) => {
                tracing::error!(
                    kind,
                    attempt_count,
                    "job reached its attempt limit: {error:#}"
                );
                None
            }
        };
        let mut connection = state.database.get_connection().await?;
        match next_run_delay {
            Some(delay) => {
                diesel::update(jobs::table.find(id))
                    .set((
                        jobs::run_at.eq(Utc::now() + delay),
                        jobs::attempt_count.eq(failure_count),
                    ))
                    .execute(&mut connection)
                    .await?
            }
            None => {
                diesel::delete(jobs::table.find(id))
                    .execute(&mut connection)
                    .await?
            }
        };
        Ok(())
    }
}

fn calculate_retry_delay(attempt_count: i32) -> Duration {
    let seconds = 2_u64.saturating_pow(attempt_count.unsigned_abs());
    Duration::from_secs(seconds).min(MAX_RETRY_DELAY)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn retry_delay_doubles_up_to_the_maximum() {
        let delays = [1, 2, 3, 500].map(|count| calculate_retry_delay(count).as_secs());

        assert_eq!(delays, [2, 4, 8, 900]);
    }
}
