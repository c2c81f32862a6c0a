use uuid::Uuid;

use super::{batch::Batch, request::AcceptedWrite};
use crate::{
    features::{
        chat::{
            delivery::MessageChange,
            frames::SendFrame,
            membership::Reader,
            messages::{MessageRow, StoredImage, find_readable_message},
            registry::SocketHandle,
        },
        link_previews::verify_preview_token,
        uploads::{UploadPurpose, attach_uploads, retain_uploads},
    },
    infrastructure::{
        database::DatabaseConnection,
        error::{ApiError, ApiResult, ErrorCode},
        token_keys::TokenKeys,
    },
};

// A refusal does not roll the transaction back, so every check precedes the first database write.
pub async fn send_message(
    connection: &mut DatabaseConnection,
    batch: &mut Batch,
    keys: &TokenKeys,
    socket: &SocketHandle,
    frame: &SendFrame,
) -> ApiResult<AcceptedWrite> {
    let author = batch
        .find_author(frame.conversation_id, socket.user_id)
        .ok_or_else(|| ApiError::not_found("conversation"))?;
    if let Some(row) = batch.context.get_row(frame.id) {
        if row.sender_id != Some(author.user_id) || !batch.context.can_read(&author, row) {
            return Err(ApiError::new(
                ErrorCode::InvalidRequest,
                "id is already in use",
            ));
        }
        return Ok(AcceptedWrite::new_duplicate(author, row.clone()));
    }
    batch.require_available(&author)?;

    let row = match frame.forwarded_from_id {
        Some(source_id) => copy_message(connection, batch, &author, frame.id, source_id).await?,
        None if frame.text.is_empty() && frame.images.is_empty() => {
            return Err(create_empty_message_error(socket));
        }
        None => compose_message(connection, batch, keys, &author, frame).await?,
    };
    Ok(batch.record_change(author, row, MessageChange::Created))
}

pub fn create_empty_message_error(socket: &SocketHandle) -> ApiError {
    ApiError::invalid_field("text", socket.language.translate("chat.empty_message"))
}

async fn compose_message(
    connection: &mut DatabaseConnection,
    batch: &Batch,
    keys: &TokenKeys,
    author: &Reader,
    frame: &SendFrame,
) -> ApiResult<MessageRow> {
    let mut row = MessageRow::new(frame.id, author);
    row.reply_to_id = frame.reply_to_id;
    if row.reply_to_id.is_some() && batch.context.find_readable_quote(author, &row).is_none() {
        return Err(ApiError::not_found("quoted message"));
    }
    (row.text, row.details.mentions) =
        batch.resolve_mentions(author, &row, &frame.text, &frame.mentions);
    row.details.link_preview = frame
        .link_preview_token
        .as_ref()
        .and_then(|token| verify_preview_token(keys, author.user_id, token))
        .filter(|preview| frame.text.contains(&preview.link_text));

    let uploads = attach_uploads(
        connection,
        author.user_id,
        UploadPurpose::ChatImage,
        &frame.images,
    )
    .await?;
    row.details.images = uploads.into_iter().map(StoredImage::from).collect();
    retain_uploads(connection, row.details.get_preview_image_id().as_slice()).await?;
    Ok(row)
}

async fn copy_message(
    connection: &mut DatabaseConnection,
    batch: &mut Batch,
    author: &Reader,
    message_id: Uuid,
    source_id: Uuid,
) -> ApiResult<MessageRow> {
    let readers = batch.audiences.get_readers(author.conversation_id);
    if readers
        .iter()
        .any(|reader| batch.context.has_block(author.user_id, reader.user_id))
    {
        let detail = "the conversation accepts no forwards from this user";
        return Err(ApiError::new(ErrorCode::ForwardRefused, detail));
    }
    let source = find_readable_message(connection, author.user_id, source_id).await?;
    let mentioned_user_ids = source.list_mentioned_user_ids().collect();
    batch
        .context
        .load_users(connection, mentioned_user_ids)
        .await?;
    retain_uploads(connection, &source.details.list_upload_ids()).await?;
    Ok(MessageRow {
        text: source.text,
        details: source.details,
        forwarded_from_id: Some(source_id),
        ..MessageRow::new(message_id, author)
    })
}
