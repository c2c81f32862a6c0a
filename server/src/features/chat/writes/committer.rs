use std::{slice, sync::Arc, time::Duration};

use diesel_async::{AsyncConnection, SimpleAsyncConnection};
use tokio::{sync::mpsc, time::timeout};

use super::{
    batch::Batch,
    change::{delete_message, edit_message},
    request::{AcceptedWrite, Write, WriteRequest},
    send::send_message,
};
use crate::{
    features::chat::{
        delivery::{MessageChange, deliver_message},
        frames::ServerFrame,
        registry::SocketRegistry,
    },
    infrastructure::{
        database::{DatabaseConnection, GENERIC_PLAN_SETTINGS, open_connection},
        error::{ApiError, ApiResult, ErrorCode},
        event_bus::Event,
        state::AppState,
        token_keys::TokenKeys,
    },
};

const QUEUE_CAPACITY: usize = 2048;
const MAX_BATCH_SIZE: usize = 256;
const BATCH_TIMEOUT: Duration = Duration::from_secs(10);
const LOCK_SETTINGS: &str = "SET lock_timeout = '3s'";

struct Committer {
    state: AppState,
    registry: Arc<SocketRegistry>,
    /// None before the first batch and after a failed one.
    connection: Option<DatabaseConnection>,
}

/// Returns the queue of a task that answers each request with an `ack` or an `error`.
pub fn start_committer(
    state: &AppState,
    registry: Arc<SocketRegistry>,
) -> mpsc::Sender<WriteRequest> {
    let (sender, receiver) = mpsc::channel(QUEUE_CAPACITY);
    let committer = Committer {
        state: state.clone(),
        registry,
        connection: None,
    };
    state.tasks.spawn(committer.run(receiver));
    sender
}

impl Committer {
    // There is no timer: a batch is whatever arrived during the previous commit.
    async fn run(mut self, mut receiver: mpsc::Receiver<WriteRequest>) {
        let shutdown = self.state.shutdown.clone();
        let mut requests = Vec::new();
        while let Some(1..) = shutdown
            .run_until_cancelled(receiver.recv_many(&mut requests, MAX_BATCH_SIZE))
            .await
        {
            if let Err(error) = self.commit_batch(&requests).await {
                tracing::warn!(%error, batch_size = requests.len(), "cannot commit a batch");
                self.commit_separately(&requests).await;
            }
            requests.clear();
        }
    }

    /// Keeps a request that causes a database error from failing the rest of its batch.
    async fn commit_separately(&mut self, requests: &[WriteRequest]) {
        let mut outage: Option<ApiError> = None;
        for request in requests {
            let result = match outage.take() {
                Some(error) => Err(error),
                None => self.commit_batch(slice::from_ref(request)).await,
            };
            if let Err(error) = result {
                request.socket.send_error(request.write.get_ids(), &error);
                outage = (error.code == ErrorCode::Unavailable).then_some(error);
            }
        }
    }

    /// Answers every request after the commit. If it fails, it has answered none.
    async fn commit_batch(&mut self, requests: &[WriteRequest]) -> ApiResult<()> {
        let mut connection = self.take_connection().await?;
        let mut is_commit_started = false;
        let keys = &self.state.token_keys;
        let transaction = connection.transaction(async |connection| {
            let outcome = apply_writes(connection, keys, requests).await;
            is_commit_started = outcome.is_ok();
            outcome
        });
        let outcome = timeout(BATCH_TIMEOUT, transaction).await;
        let outcome = outcome.map_err(ApiError::unavailable).flatten();
        if outcome.is_err() && is_commit_started {
            // The commit may have succeeded, and then a retry is a duplicate without an event.
            self.state.event_bus.publish_event(Event::EventsLost);
        }
        let (batch, results) = outcome?;
        self.connection = Some(connection);

        for (request, result) in requests.iter().zip(results) {
            match result {
                Ok(accepted) => self.announce_write(&batch, request, &accepted),
                Err(error) => request.socket.send_error(request.write.get_ids(), &error),
            }
        }
        Ok(())
    }

    async fn take_connection(&mut self) -> ApiResult<DatabaseConnection> {
        if let Some(connection) = self.connection.take() {
            return Ok(connection);
        }
        let mut connection = open_connection(&self.state.config.database_url)
            .await
            .map_err(ApiError::unavailable)?;
        // Every statement of a batch looks rows up by key.
        connection.batch_execute(GENERIC_PLAN_SETTINGS).await?;
        connection.batch_execute(LOCK_SETTINGS).await?;
        Ok(connection)
    }

    fn announce_write(&self, batch: &Batch, request: &WriteRequest, accepted: &AcceptedWrite) {
        let AcceptedWrite {
            author,
            row,
            change,
        } = accepted;
        if let Some(change) = *change {
            deliver_message(
                &self.registry,
                &batch.audiences,
                &batch.context,
                row,
                change,
            );
            self.state.event_bus.publish_remote_event(match change {
                MessageChange::Created => Event::MessageCreated(row.id),
                MessageChange::Updated => Event::MessageChanged(row.id),
            });
        }
        request.socket.send_frame(&ServerFrame::Ack {
            id: row.id,
            request_id: request.write.get_ids().request_id,
            conversation_id: row.conversation_id,
            sequence: row.sequence,
            revision: row.revision,
            message: change
                .is_none()
                .then(|| batch.context.render_for_reader(author, row)),
        });
    }
}

/// Returns one result per request. A refusal affects only its own request.
async fn apply_writes(
    connection: &mut DatabaseConnection,
    keys: &TokenKeys,
    requests: &[WriteRequest],
) -> ApiResult<(Batch, Vec<ApiResult<AcceptedWrite>>)> {
    let mut batch = Batch::load(connection, requests).await?;
    let mut results = Vec::with_capacity(requests.len());
    for WriteRequest { socket, write, .. } in requests {
        let result = match write {
            Write::Send(frame) => send_message(connection, &mut batch, keys, socket, frame).await,
            Write::Edit(frame) => edit_message(connection, &mut batch, keys, socket, frame).await,
            Write::Delete(frame) => delete_message(connection, &mut batch, socket, frame).await,
        };
        match result {
            Err(error) if error.is_server_error() => return Err(error),
            _ => results.push(result),
        }
    }
    batch.save(connection).await?;
    Ok((batch, results))
}
