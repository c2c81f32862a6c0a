//! Carries events between instances with PostgreSQL's NOTIFY.
//!
//! A payload is the sending instance's id, followed by one JSON event per line. Notifications
//! are sent in batches after the commit, because NOTIFY inside a transaction serializes commits.

use std::{pin::pin, time::Duration};

use diesel::sql_types::Text;
use diesel_async::{RunQueryDsl, SimpleAsyncConnection};
use futures_util::StreamExt;
use tokio::time::{sleep, timeout};
use uuid::Uuid;

use super::{Event, EventReceiver};
use crate::infrastructure::{
    database::{DatabaseConnection, open_connection},
    error::ApiResult,
    state::AppState,
};

const CHANNEL_NAME: &str = "kotenou_events";
/// PostgreSQL refuses a payload of 8,000 bytes or more.
const MAX_PAYLOAD_BYTES: usize = 7_900;
const RETRY_DELAY: Duration = Duration::from_millis(500);
const HEALTH_CHECK_INTERVAL: Duration = Duration::from_secs(30);
const HEALTH_CHECK_TIMEOUT: Duration = Duration::from_secs(10);

#[diesel::declare_sql_function]
extern "SQL" {
    fn pg_notify(channel: Text, payload: Text) -> Text;
}

/// Starts listening before it returns, then relays events in both directions in the background.
pub async fn start_event_relay(state: &AppState) -> anyhow::Result<()> {
    let connection = open_listener(state).await?;
    let receiver = EventReceiver(state.event_bus.remote_sender.subscribe());
    // The previous process may have stopped between a commit and its notification.
    state.event_bus.publish_remote_event(Event::EventsLost);

    // These tasks outlive the shutdown signal, so that the last requests' events are relayed.
    let instance_id = Uuid::new_v4().to_string();
    tokio::spawn(send_events(state.clone(), instance_id.clone(), receiver));
    tokio::spawn(listen_for_events(state.clone(), instance_id, connection));
    Ok(())
}

async fn send_events(state: AppState, instance_id: String, mut receiver: EventReceiver) {
    loop {
        for payload in encode_payloads(&instance_id, &receiver.receive_events().await) {
            while let Err(error) = send_payload(&state, &payload).await {
                tracing::warn!(%error, "cannot notify the other instances");
                sleep(RETRY_DELAY).await;
            }
        }
    }
}

async fn send_payload(state: &AppState, payload: &str) -> ApiResult<()> {
    diesel::select(pg_notify(CHANNEL_NAME, payload))
        .execute(&mut state.database.get_generic_plan_connection().await?)
        .await?;
    Ok(())
}

async fn listen_for_events(
    state: AppState,
    instance_id: String,
    mut connection: DatabaseConnection,
) {
    loop {
        let forwarding = forward_notifications(&state, &instance_id, &mut connection);
        let is_open = timeout(HEALTH_CHECK_INTERVAL, forwarding).await.is_err();
        if is_open && is_connection_responsive(&mut connection).await {
            continue;
        }
        connection = loop {
            match open_listener(&state).await {
                Ok(connection) => break connection,
                Err(error) => tracing::warn!("cannot listen for events: {error:#}"),
            }
            sleep(RETRY_DELAY).await;
        };
        // PostgreSQL does not replay the notifications that a disconnected listener missed.
        state.event_bus.publish_local_event(Event::EventsLost);
    }
}

async fn open_listener(state: &AppState) -> anyhow::Result<DatabaseConnection> {
    let mut connection = open_connection(&state.config.database_url).await?;
    connection
        .batch_execute(&format!("LISTEN {CHANNEL_NAME}"))
        .await?;
    Ok(connection)
}

/// A listener sends nothing, so without this it would not notice a silently dropped connection.
async fn is_connection_responsive(connection: &mut DatabaseConnection) -> bool {
    let result = timeout(HEALTH_CHECK_TIMEOUT, connection.batch_execute("SELECT 1")).await;
    matches!(result, Ok(Ok(())))
}

/// Returns when the connection is lost.
async fn forward_notifications(
    state: &AppState,
    instance_id: &str,
    connection: &mut DatabaseConnection,
) {
    let mut notifications = pin!(connection.notifications_stream());
    while let Some(Ok(notification)) = notifications.next().await {
        for event in decode_payload(instance_id, &notification.payload) {
            state.event_bus.publish_local_event(event);
        }
    }
}

fn encode_payloads(instance_id: &str, events: &[Event]) -> Vec<String> {
    let encode_line = |event: &Event| {
        let json = serde_json::to_string(event).expect("an event is serializable");
        format!("\n{json}")
    };
    let mut payloads: Vec<String> = Vec::new();
    for event in events {
        let mut line = encode_line(event);
        if instance_id.len() + line.len() > MAX_PAYLOAD_BYTES {
            line = encode_line(&Event::EventsLost);
        }
        match payloads.last_mut() {
            Some(payload) if payload.len() + line.len() <= MAX_PAYLOAD_BYTES => *payload += &line,
            _ => payloads.push(format!("{instance_id}{line}")),
        }
    }
    payloads
}

/// Returns no events for a payload that `instance_id` itself sent.
fn decode_payload(instance_id: &str, payload: &str) -> Vec<Event> {
    let mut lines = payload.lines();
    if lines.next() == Some(instance_id) {
        return Vec::new();
    }
    // During an upgrade, a newer instance may send events that this one lacks.
    lines
        .filter_map(|line| serde_json::from_str(line).ok())
        .collect()
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn large_batch_is_split_into_payloads_within_the_limit() {
        let events = vec![Event::MessageCreated(Uuid::nil()); 500];

        let payloads = encode_payloads("first", &events);

        let decoded = payloads
            .iter()
            .filter(|payload| payload.len() <= MAX_PAYLOAD_BYTES)
            .flat_map(|payload| decode_payload("second", payload));
        assert_eq!(decoded.count(), 500);
    }

    #[test]
    fn oversized_event_is_replaced_with_events_lost() {
        let event = Event::Frame {
            user_ids: Vec::new(),
            json: "x".repeat(MAX_PAYLOAD_BYTES),
        };

        let payloads = encode_payloads("first", &[event]);

        let events = decode_payload("second", &payloads[0]);
        assert!(matches!(events[..], [Event::EventsLost]));
    }

    #[test]
    fn instance_ignores_its_own_payload() {
        let payloads = encode_payloads("first", &[Event::EventsLost]);

        assert!(decode_payload("first", &payloads[0]).is_empty());
    }
}
