use diesel::prelude::*;
use diesel_async::RunQueryDsl;

use super::Target;
use crate::{
    features::{
        access::ContentStatus,
        chat::set_message_hidden,
        forum::{set_comment_status, set_thread_status},
        listings::{hide_listing, restore_listing},
    },
    infrastructure::{
        database::DatabaseConnection,
        error::{ApiResult, ErrorCode},
        event_bus::Event,
        schema::{reviews, users},
    },
};

/// Hides or restores a target. Returns false if it is gone or has that state already. Call it
/// in a transaction, and publish what it adds to `events` after the commit.
pub async fn set_target_hidden(
    connection: &mut DatabaseConnection,
    target: Target,
    is_hidden: bool,
    events: &mut Vec<Event>,
) -> ApiResult<bool> {
    let status = if is_hidden {
        ContentStatus::Hidden
    } else {
        ContentStatus::Visible
    };
    match target {
        Target::User(id) => {
            let user = users::table.find(id).filter(users::hidden.ne(is_hidden));
            let update = diesel::update(user).set(users::hidden.eq(is_hidden));
            Ok(update.execute(connection).await? > 0)
        }
        Target::Listing(id) => set_listing_hidden(connection, id, is_hidden).await,
        Target::Review(id) => {
            let review = reviews::table.find(id).filter(reviews::status.ne(status));
            let update = diesel::update(review).set(reviews::status.eq(status));
            Ok(update.execute(connection).await? > 0)
        }
        Target::Message(id) => {
            let event = set_message_hidden(connection, id, is_hidden).await?;
            let is_changed = event.is_some();
            events.extend(event);
            Ok(is_changed)
        }
        Target::Thread(id) => set_thread_status(connection, id, status).await,
        Target::Comment(id) => set_comment_status(connection, id, status).await,
    }
}

async fn set_listing_hidden(
    connection: &mut DatabaseConnection,
    listing_id: i32,
    is_hidden: bool,
) -> ApiResult<bool> {
    let result = if is_hidden {
        hide_listing(connection, listing_id).await
    } else {
        restore_listing(connection, listing_id).await
    };
    match result {
        Err(error) if error.code == ErrorCode::NotFound => Ok(false),
        result => result,
    }
}
