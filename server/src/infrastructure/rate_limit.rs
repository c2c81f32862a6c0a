use std::{fmt::Display, time::Duration};

use chrono::{DateTime, Utc};
use diesel::{dsl::case_when, prelude::*, upsert::excluded};
use diesel_async::RunQueryDsl;
use serde::{Deserialize, Serialize};

use super::{
    error::{ApiError, ApiResult},
    job_queue::Job,
    schema::rate_limit_counters::dsl::{expires_at, key_hash, rate_limit_counters, request_count},
    state::AppState,
};

/// At most `max_count` requests per key in a `window` that starts at the first request.
/// The counters are rows, so a limit holds across instances.
pub struct RateLimit {
    name: &'static str,
    max_count: u32,
    window: Duration,
}

impl RateLimit {
    pub const fn new(name: &'static str, max_count: u32, window: Duration) -> Self {
        Self {
            name,
            max_count,
            window,
        }
    }

    /// Counts one request for `key`. It checks out a connection, so the caller must hold none.
    pub async fn count_request(&self, state: &AppState, key: impl Display) -> ApiResult<()> {
        let hash = self.hash_key(state, key);
        let now = Utc::now();
        let is_expired = expires_at.le(now);
        let (count, reset_time): (i32, DateTime<Utc>) =
            diesel::insert_into(rate_limit_counters)
                .values((
                    key_hash.eq(hash),
                    request_count.eq(1),
                    expires_at.eq(now + self.window),
                ))
                .on_conflict(key_hash)
                .do_update()
                .set((
                    request_count
                        .eq(case_when(is_expired, excluded(request_count))
                            .otherwise(request_count + 1)),
                    expires_at
                        .eq(case_when(is_expired, excluded(expires_at)).otherwise(expires_at)),
                ))
                .returning((request_count, expires_at))
                .get_result(&mut state.database.get_connection().await?)
                .await?;

        let max_count = (f64::from(self.max_count) * state.config.rate_limit_multiplier).ceil();
        if f64::from(count) > max_count {
            let retry_after = (reset_time - now).to_std().unwrap_or_default();
            return Err(ApiError::rate_limited(self.name, retry_after));
        }
        Ok(())
    }

    /// Forgets the requests of `key`, for a limit that should count failed attempts only.
    pub async fn reset_counter(&self, state: &AppState, key: impl Display) -> ApiResult<()> {
        diesel::delete(rate_limit_counters.find(self.hash_key(state, key)))
            .execute(&mut state.database.get_connection().await?)
            .await?;
        Ok(())
    }

    // Keys hold email and network addresses, so the table stores a keyed hash of them.
    fn hash_key(&self, state: &AppState, key: impl Display) -> Vec<u8> {
        state
            .token_keys
            .hash_with_secret(&format!("rate limit\n{}\n{key}", self.name))
    }
}

#[derive(Serialize, Deserialize)]
pub struct DeleteExpiredCounters;

impl Job for DeleteExpiredCounters {
    const KIND: &str = "delete_expired_rate_limit_counters";

    async fn run(self, state: &AppState) -> anyhow::Result<()> {
        diesel::delete(rate_limit_counters.filter(expires_at.lt(Utc::now())))
            .execute(&mut state.database.get_connection().await?)
            .await?;
        Ok(())
    }
}
