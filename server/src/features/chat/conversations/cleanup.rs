use diesel::{
    dsl::{exists, not},
    prelude::*,
};
use diesel_async::{AsyncConnection, RunQueryDsl};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use crate::{
    features::{
        chat::{membership::lock_conversations, messages::MessageDetails},
        uploads::release_uploads,
    },
    infrastructure::{
        database::DatabaseConnection,
        error::ApiResult,
        job_queue::Job,
        schema::{conversations, messages, participants},
        state::AppState,
    },
};

/// Deletes the messages and images of conversations whose participants have all left or been purged.
#[derive(Serialize, Deserialize)]
pub struct DeleteEmptyConversations;

impl Job for DeleteEmptyConversations {
    const KIND: &str = "delete_empty_conversations";

    async fn run(self, state: &AppState) -> anyhow::Result<()> {
        let mut connection = state.database.get_connection().await?;
        let participation =
            participants::table.filter(participants::conversation_id.eq(conversations::id));
        let conversation_ids: Vec<Uuid> = conversations::table
            .filter(not(exists(participation)))
            .select(conversations::id)
            .load(&mut connection)
            .await?;
        for conversation_id in conversation_ids {
            connection
                .transaction(async |connection| {
                    delete_conversation(connection, conversation_id).await
                })
                .await?;
        }
        Ok(())
    }
}

async fn delete_conversation(
    connection: &mut DatabaseConnection,
    conversation_id: Uuid,
) -> ApiResult<()> {
    lock_conversations(connection, &[conversation_id]).await?;
    let details: Vec<MessageDetails> = messages::table
        .filter(messages::conversation_id.eq(conversation_id))
        .filter(messages::details.has_any_key(vec!["images", "link_preview"]))
        .select(messages::details)
        .load(connection)
        .await?;
    let upload_ids: Vec<Uuid> = details
        .iter()
        .flat_map(MessageDetails::list_upload_ids)
        .collect();
    release_uploads(connection, &upload_ids).await?;
    diesel::delete(conversations::table.find(conversation_id))
        .execute(connection)
        .await?;
    Ok(())
}
