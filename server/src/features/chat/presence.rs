//! Online and last-active state. Nothing is stored for a user with chat visibility off.

use std::{collections::HashMap, time::Duration};

use chrono::{DateTime, Utc};
use diesel::{dsl::not, prelude::*, sql_types};
use diesel_async::RunQueryDsl;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    features::access::{UserStatus, load_blocked_user_ids},
    infrastructure::{
        database::DatabaseConnection,
        schema::{online_sockets, participants, users},
    },
};

/// Longer than the interval at which a socket renews its row.
const ONLINE_LIFETIME: Duration = Duration::from_mins(3);

#[diesel::declare_sql_function]
extern "SQL" {
    /// Whether the user has an open socket on any instance. Check `chat_visible` as well.
    fn is_user_online(user_id: sql_types::Uuid) -> sql_types::Bool;
}

#[derive(Queryable, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Presence {
    pub is_online: bool,
    #[schema(required)]
    pub last_active_at: Option<DateTime<Utc>>,
}

/// Loads the presence of those of `user_ids` who show it.
pub async fn load_presences(
    mut connection: &DatabaseConnection,
    user_ids: &[Uuid],
) -> QueryResult<HashMap<Uuid, Presence>> {
    let rows: Vec<(Uuid, Presence)> = users::table
        .filter(users::id.eq_any(user_ids))
        .filter(users::chat_visible.and(users::status.eq(UserStatus::Active)))
        .select((
            users::id,
            (is_user_online(users::id), users::last_active_at),
        ))
        .load(&mut connection)
        .await?;
    Ok(rows.into_iter().collect())
}

/// The users who are told of changes: those who list a direct conversation with `user_id`.
pub async fn load_presence_subscribers(
    connection: &mut DatabaseConnection,
    user_id: Uuid,
) -> QueryResult<Vec<Uuid>> {
    let blocked_user_ids = load_blocked_user_ids(connection, user_id).await?;
    participants::table
        .filter(participants::peer_id.eq(user_id))
        .filter(not(participants::hidden))
        .filter(participants::user_id.ne_all(blocked_user_ids))
        .select(participants::user_id)
        .load(connection)
        .await
}

pub async fn mark_socket_online(
    connection: &mut DatabaseConnection,
    user_id: Uuid,
    socket_id: Uuid,
) -> QueryResult<()> {
    let expiry = online_sockets::expires_at.eq(Utc::now() + ONLINE_LIFETIME);
    diesel::insert_into(online_sockets::table)
        .values((
            online_sockets::user_id.eq(user_id),
            online_sockets::socket_id.eq(socket_id),
            expiry,
        ))
        .on_conflict((online_sockets::user_id, online_sockets::socket_id))
        .do_update()
        .set(expiry)
        .execute(connection)
        .await?;
    Ok(())
}

/// Also removes the user's rows that a crashed instance left behind.
pub async fn mark_socket_offline(
    connection: &mut DatabaseConnection,
    user_id: Uuid,
    socket_id: Uuid,
) -> QueryResult<()> {
    let now = Utc::now();
    diesel::delete(online_sockets::table)
        .filter(online_sockets::user_id.eq(user_id))
        .filter(
            online_sockets::socket_id
                .eq(socket_id)
                .or(online_sockets::expires_at.lt(now)),
        )
        .execute(connection)
        .await?;
    diesel::update(users::table.find(user_id).filter(users::chat_visible))
        .set(users::last_active_at.eq(now))
        .execute(connection)
        .await?;
    Ok(())
}
