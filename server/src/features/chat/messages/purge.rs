use diesel::{dsl::sql, prelude::*};
use diesel_async::RunQueryDsl;
use uuid::Uuid;

use crate::infrastructure::{
    database::DatabaseConnection,
    schema::{messages, participants},
};

/// Call this before purging a user. The purge removes the images of their messages without a new
/// revision, so devices must discard the copies that they cached.
pub async fn invalidate_cached_images(
    connection: &mut DatabaseConnection,
    sender_id: Uuid,
) -> QueryResult<usize> {
    let conversation_ids = messages::table
        .filter(messages::sender_id.eq(sender_id))
        .filter(messages::details.has_any_key(vec!["images", "link_preview"]))
        .select(messages::conversation_id);
    diesel::update(participants::table)
        .filter(participants::conversation_id.eq_any(conversation_ids))
        .set(participants::history_version.eq(sql("DEFAULT")))
        .execute(connection)
        .await
}
