//! A snapshot stores a mention as a user id, so that no copy of the name outlives the account.

use diesel::QueryResult;
use uuid::Uuid;

use super::ContentSnapshot;
use crate::{
    features::{access::load_user_summaries, chat::render_mentions},
    infrastructure::database::DatabaseConnection,
};

/// Writes the current name of each mentioned user into the text. Call this before responding.
pub async fn insert_mentioned_names(
    connection: &mut DatabaseConnection,
    snapshots: impl Iterator<Item = &mut ContentSnapshot>,
) -> QueryResult<()> {
    let mut texts = Vec::new();
    for snapshot in snapshots {
        texts.push((&mut snapshot.text, std::mem::take(&mut snapshot.mentions)));
        for message in &mut snapshot.messages {
            texts.push((&mut message.text, std::mem::take(&mut message.mentions)));
        }
    }
    let user_ids: Vec<Uuid> = texts
        .iter()
        .flat_map(|(_, mentions)| mentions)
        .map(|mention| mention.user_id)
        .collect();
    let users_by_id = load_user_summaries(connection, &user_ids).await?;
    for (text, mentions) in texts {
        (*text, _) = render_mentions(text, &mentions, |id| users_by_id.get(&id).cloned());
    }
    Ok(())
}
