//! Decides whether a user may report a target, and what the report carries.

use chrono::{DateTime, Utc};
use diesel::{dsl::exists, prelude::*};
use diesel_async::RunQueryDsl;
use uuid::Uuid;

use super::{
    Target,
    models::SnapshotMessage,
    target_content::{TargetContent, load_target_content},
};
use crate::{
    features::{
        access::{ContentStatus, Viewer, is_visible_to_viewer},
        chat::{find_visible_message, load_last_direct_messages},
        forum::{require_visible_comment, require_visible_thread},
        listings::{find_visible_listing_owner, is_listing_visible},
        users::require_visible_user,
    },
    infrastructure::{
        database::DatabaseConnection,
        error::{ApiError, ApiResult, ErrorCode},
        schema::{blocks, listings, reviews},
    },
};

const ATTACHED_MESSAGE_COUNT: i64 = 10;

/// Fails with `not_found` for a target that `viewer` may not report.
pub async fn collect_evidence(
    connection: &mut DatabaseConnection,
    viewer: &Viewer,
    target: Target,
) -> ApiResult<TargetContent> {
    let mut messages = Vec::new();
    match target {
        Target::User(id) if viewer.has_block_with(id) => {
            messages = load_messages_across_block(connection, viewer, id).await?;
        }
        Target::User(id) => require_visible_user(connection, viewer, id).await?,
        Target::Listing(id) => {
            find_visible_listing_owner(connection, viewer, id).await?;
            messages = load_owner_replies(connection, id).await?;
        }
        Target::Review(id) => require_visible_review(connection, viewer, id).await?,
        Target::Message(id) => _ = find_visible_message(connection, viewer, id).await?,
        Target::Thread(id) => _ = require_visible_thread(connection, viewer, id).await?,
        Target::Comment(id) => require_visible_comment(connection, viewer, id).await?,
    }
    let mut content = load_target_content(connection, target)
        .await?
        .ok_or_else(|| ApiError::not_found("target"))?;
    if content.author_id == Some(viewer.user_id) {
        let detail = "reporter must not be the target's author";
        return Err(ApiError::new(ErrorCode::SelfActionRefused, detail));
    }
    content.snapshot.messages = messages;
    Ok(content)
}

/// Across a block, a user can be reported from the direct chat, or by the one who blocks them.
async fn load_messages_across_block(
    connection: &mut DatabaseConnection,
    viewer: &Viewer,
    user_id: Uuid,
) -> ApiResult<Vec<SnapshotMessage>> {
    let messages =
        load_last_direct_messages(connection, viewer.user_id, user_id, ATTACHED_MESSAGE_COUNT)
            .await?;
    let own_block = blocks::table.find((viewer.user_id, user_id));
    let is_blocker: bool = diesel::select(exists(own_block))
        .get_result(connection)
        .await?;
    if messages.is_none() && !is_blocker {
        return Err(ApiError::not_found("user"));
    }
    let messages = messages
        .into_iter()
        .flatten()
        .map(|message| SnapshotMessage {
            id: message.id,
            text: message.text,
            mentions: message.mentions,
            image_ids: message.image_ids,
            created_at: message.created_at,
        });
    Ok(messages.collect())
}

/// A reply to a review is not a target of its own, so a report of the listing carries it.
async fn load_owner_replies(
    connection: &mut DatabaseConnection,
    listing_id: i32,
) -> QueryResult<Vec<SnapshotMessage>> {
    let rows: Vec<(Uuid, String, DateTime<Utc>)> = reviews::table
        .filter(
            reviews::listing_id
                .eq(listing_id)
                .and(reviews::reply_text.is_not_null()),
        )
        .order(reviews::replied_at.desc())
        .limit(ATTACHED_MESSAGE_COUNT)
        .select((
            reviews::id,
            reviews::reply_text.assume_not_null(),
            reviews::replied_at.assume_not_null(),
        ))
        .load(connection)
        .await?;
    let replies = rows
        .into_iter()
        .map(|(id, text, created_at)| SnapshotMessage {
            id,
            text,
            mentions: Vec::new(),
            image_ids: Vec::new(),
            created_at,
        });
    Ok(replies.collect())
}

async fn require_visible_review(
    connection: &mut DatabaseConnection,
    viewer: &Viewer,
    review_id: Uuid,
) -> ApiResult<()> {
    let is_author_visible =
        is_visible_to_viewer(reviews::author_id, reviews::author_active, viewer);
    // The owner sees a review across a block as a placeholder, and can report that.
    let is_visible_to_owner = listings::owner_id
        .eq(viewer.user_id)
        .and(reviews::author_active);
    let review = reviews::table
        .find(review_id)
        .inner_join(listings::table)
        .filter(reviews::status.eq(ContentStatus::Visible))
        .filter(is_visible_to_owner.or(is_listing_visible(viewer).and(is_author_visible)));
    if diesel::select(exists(review))
        .get_result(connection)
        .await?
    {
        Ok(())
    } else {
        Err(ApiError::not_found("review"))
    }
}
