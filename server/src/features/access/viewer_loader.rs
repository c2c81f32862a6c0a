//! Loads the viewers of a worker's concurrent requests in one query.

use tokio::sync::{mpsc, oneshot};
use uuid::Uuid;

use super::viewer::{Viewer, find_viewer, load_viewers};
use crate::infrastructure::{
    database::Database,
    error::{ApiError, ApiResult},
};

const MAX_BATCH_SIZE: usize = 128;

struct Lookup {
    session_id: Uuid,
    result_sender: oneshot::Sender<ApiResult<Viewer>>,
}

/// Nothing is cached: each query starts after every request that it answers has arrived.
pub struct ViewerLoader(mpsc::Sender<Lookup>);

impl ViewerLoader {
    /// Starts a task on the current worker, which ends when the loader is dropped.
    pub fn start(database: Database) -> Self {
        let (sender, receiver) = mpsc::channel(MAX_BATCH_SIZE);
        actix_web::rt::spawn(answer_lookups(database, receiver));
        Self(sender)
    }

    pub async fn load_viewer(&self, session_id: Uuid) -> ApiResult<Viewer> {
        let (result_sender, result_receiver) = oneshot::channel();
        let permit = self.0.reserve().await.map_err(ApiError::unavailable)?;
        permit.send(Lookup {
            session_id,
            result_sender,
        });
        result_receiver.await.map_err(ApiError::unavailable)?
    }
}

// There is no timer: a batch is whatever arrived during the previous query.
async fn answer_lookups(database: Database, mut receiver: mpsc::Receiver<Lookup>) {
    let mut lookups = Vec::new();
    while receiver.recv_many(&mut lookups, MAX_BATCH_SIZE).await > 0 {
        let batch_result = load_batch(&database, &lookups).await;
        for lookup in lookups.drain(..) {
            let result = match &batch_result {
                Ok(viewers) => find_viewer(viewers, lookup.session_id),
                Err(error) => Err(error.clone()),
            };
            // The request may have been cancelled.
            let _ = lookup.result_sender.send(result);
        }
    }
}

async fn load_batch(database: &Database, lookups: &[Lookup]) -> ApiResult<Vec<Viewer>> {
    let session_ids: Vec<Uuid> = lookups.iter().map(|lookup| lookup.session_id).collect();
    let mut connection = database.get_generic_plan_connection().await?;
    Ok(load_viewers(&mut connection, &session_ids).await?)
}
