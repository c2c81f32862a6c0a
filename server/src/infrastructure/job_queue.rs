use chrono::{DateTime, Utc};
use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use serde::{Serialize, de::DeserializeOwned};

use super::{
    database::DatabaseConnection,
    error::{ApiError, ApiResult},
    schema::jobs,
    state::AppState,
};

/// Deferred work whose fields are stored as JSON.
///
/// A job runs again after a failure or a crash, so `run` must be safe to repeat. `KIND` and
/// the fields are stored data: a later release must still read them.
pub trait Job: Serialize + DeserializeOwned + Send + Sync + 'static {
    const KIND: &str;

    fn run(self, state: &AppState) -> impl Future<Output = anyhow::Result<()>> + Send;
}

/// Call this in the transaction that causes the job.
pub async fn enqueue_job<J: Job>(connection: &mut DatabaseConnection, job: &J) -> ApiResult<()> {
    schedule_job(connection, job, Utc::now()).await
}

pub async fn schedule_job<J: Job>(
    connection: &mut DatabaseConnection,
    job: &J,
    run_at: DateTime<Utc>,
) -> ApiResult<()> {
    let payload = serde_json::to_value(job).map_err(ApiError::internal)?;
    diesel::insert_into(jobs::table)
        .values((
            jobs::kind.eq(J::KIND),
            jobs::payload.eq(payload),
            jobs::run_at.eq(run_at),
        ))
        .execute(connection)
        .await?;
    Ok(())
}
