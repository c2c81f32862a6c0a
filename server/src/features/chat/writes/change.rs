//! Edits and deletes.

use uuid::Uuid;

use super::{batch::Batch, request::AcceptedWrite, send::create_empty_message_error};
use crate::{
    features::{
        chat::{
            delivery::MessageChange,
            frames::{DeleteFrame, EditFrame},
            membership::Reader,
            messages::{MessageDetails, MessageRow, MessageState, get_message_time},
            registry::SocketHandle,
        },
        link_previews::verify_preview_token,
        uploads::{release_uploads, retain_uploads},
    },
    infrastructure::{
        database::DatabaseConnection,
        error::{ApiError, ApiResult, ErrorCode},
        token_keys::TokenKeys,
    },
};

pub async fn edit_message(
    connection: &mut DatabaseConnection,
    batch: &mut Batch,
    keys: &TokenKeys,
    socket: &SocketHandle,
    frame: &EditFrame,
) -> ApiResult<AcceptedWrite> {
    let (author, row) = find_own_message(batch, socket.user_id, frame.id)?;
    batch.require_available(&author)?;
    if row.state != MessageState::Sent {
        return Err(ApiError::new(
            ErrorCode::MessageChanged,
            "message is deleted or hidden",
        ));
    }
    if row.forwarded_from_id.is_some() {
        return Err(ApiError::new(
            ErrorCode::Forbidden,
            "a forwarded message cannot be edited",
        ));
    }
    if frame.text.is_empty() && row.details.images.is_empty() {
        return Err(create_empty_message_error(socket));
    }

    let (text, mentions) = batch.resolve_mentions(&author, &row, &frame.text, &frame.mentions);
    let link_preview = frame
        .link_preview_token
        .iter()
        .filter_map(|token| verify_preview_token(keys, author.user_id, token))
        .chain(row.details.link_preview.clone())
        .find(|preview| frame.text.contains(&preview.link_text));
    let details = MessageDetails {
        mentions,
        link_preview,
        images: row.details.images.clone(),
    };
    if text == row.text && details == row.details {
        return Ok(AcceptedWrite::new_duplicate(author, row));
    }
    if frame.base_revision != row.revision {
        let detail = format!(
            "baseRevision must be {}, got {}",
            row.revision, frame.base_revision
        );
        return Err(ApiError::new(ErrorCode::MessageChanged, detail));
    }

    retain_uploads(connection, details.get_preview_image_id().as_slice()).await?;
    release_uploads(connection, row.details.get_preview_image_id().as_slice()).await?;
    let edited_row = MessageRow {
        text,
        details,
        edited_at: Some(get_message_time()),
        ..row
    };
    Ok(batch.record_change(author, edited_row, MessageChange::Updated))
}

/// Also works in an unavailable conversation, so a block cannot preserve what its author retracts.
pub async fn delete_message(
    connection: &mut DatabaseConnection,
    batch: &mut Batch,
    socket: &SocketHandle,
    frame: &DeleteFrame,
) -> ApiResult<AcceptedWrite> {
    let (author, row) = find_own_message(batch, socket.user_id, frame.id)?;
    if row.state == MessageState::Deleted {
        return Ok(AcceptedWrite::new_duplicate(author, row));
    }
    release_uploads(connection, &row.details.list_upload_ids()).await?;
    let deleted_row = MessageRow {
        state: MessageState::Deleted,
        ..row.copy_without_content()
    };
    Ok(batch.record_change(author, deleted_row, MessageChange::Updated))
}

fn find_own_message(
    batch: &Batch,
    user_id: Uuid,
    message_id: Uuid,
) -> ApiResult<(Reader, MessageRow)> {
    let create_not_found_error = || ApiError::not_found("message");
    let row = batch
        .context
        .get_row(message_id)
        .ok_or_else(create_not_found_error)?;
    let author = batch
        .find_author(row.conversation_id, user_id)
        .filter(|author| batch.context.can_read(author, row))
        .ok_or_else(create_not_found_error)?;
    if row.sender_id != Some(user_id) {
        return Err(ApiError::new(
            ErrorCode::Forbidden,
            "only the sender may change a message",
        ));
    }
    Ok((author, row.clone()))
}
