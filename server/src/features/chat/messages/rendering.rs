//! Converts stored rows to the API's types.

use std::borrow::Cow;

use uuid::Uuid;

use super::{
    Message, MessageContext, MessageRow, MessageState, MessageSummary, Redactions,
    mentions::render_mentions,
    models::{Mention, MessageImage},
};
use crate::features::{chat::membership::Reader, uploads::FileVariant};

const MAX_SUMMARY_LENGTH: usize = 200;

impl MessageContext {
    pub fn render_for_reader(&self, reader: &Reader, row: &MessageRow) -> Message {
        self.render_message(row, &self.find_redactions(reader, row))
    }

    pub fn render_message(&self, row: &MessageRow, redactions: &Redactions) -> Message {
        let row = remove_hidden_content(row);
        let hidden_user_ids = &redactions.hidden_user_ids;
        let sender = self.get_user_summary(row.sender_id);
        let (text, mentions) = self.render_text(&row, usize::MAX, hidden_user_ids);
        let quote = row
            .reply_to_id
            .filter(|_| !redactions.hides_quote)
            .and_then(|id| self.get_row(id));
        let images = row.details.images.iter().map(|image| MessageImage {
            id: image.id,
            url: format_image_path(row.id, image.id, FileVariant::Full),
            thumbnail_url: format_image_path(row.id, image.id, FileVariant::Thumbnail),
            width: image.width,
            height: image.height,
        });
        let link_preview = row.details.link_preview.as_ref().map(|preview| {
            let format_path = |id| format_image_path(row.id, id, FileVariant::Thumbnail);
            preview.to_preview(preview.image_id.map(format_path))
        });
        Message {
            id: row.id,
            conversation_id: row.conversation_id,
            sequence: row.sequence,
            revision: row.revision,
            sender_id: row.sender_id.filter(|_| !sender.is_deleted),
            sender,
            text,
            mentions,
            images: images.collect(),
            reply_to_id: row.reply_to_id,
            reply_to: quote.map(|quote| self.render_summary(quote, hidden_user_ids)),
            forwarded_from_id: row.forwarded_from_id,
            link_preview,
            state: row.state,
            edited_at: row.edited_at,
            created_at: row.created_at,
        }
    }

    pub fn render_summary(&self, row: &MessageRow, hidden_user_ids: &[Uuid]) -> MessageSummary {
        let row = remove_hidden_content(row);
        let (text, mentions) = self.render_text(&row, MAX_SUMMARY_LENGTH, hidden_user_ids);
        MessageSummary {
            id: row.id,
            sequence: row.sequence,
            sender: self.get_user_summary(row.sender_id),
            text,
            mentions,
            image_count: row.details.images.len(),
            state: row.state,
            created_at: row.created_at,
        }
    }

    /// Renders the first `max_length` characters, without the names of `hidden_user_ids`.
    fn render_text(
        &self,
        row: &MessageRow,
        max_length: usize,
        hidden_user_ids: &[Uuid],
    ) -> (String, Vec<Mention>) {
        let prefix = match row.text.char_indices().nth(max_length) {
            Some((end_index, _)) => &row.text[..end_index],
            None => &row.text,
        };
        render_mentions(prefix, &row.details.mentions, |user_id| {
            (!hidden_user_ids.contains(&user_id)).then(|| self.get_user_summary(Some(user_id)))
        })
    }
}

/// A hidden message keeps its content in the database, so that a moderator can restore it.
fn remove_hidden_content(row: &MessageRow) -> Cow<'_, MessageRow> {
    match row.state {
        MessageState::Hidden => Cow::Owned(row.copy_without_content()),
        MessageState::Sent | MessageState::Deleted => Cow::Borrowed(row),
    }
}

fn format_image_path(message_id: Uuid, image_id: Uuid, variant: FileVariant) -> String {
    format!("/messages/{message_id}/images/{image_id}/{variant}")
}
