use actix_web::{
    HttpResponse, get,
    web::{Json, Path, Query},
};
use diesel::{dsl::max, prelude::*};
use diesel_async::RunQueryDsl;
use uuid::Uuid;

use super::{
    MessageContext, MessageRow, find_readable_message,
    models::{MessagePage, MessageQuery},
    queries::select_readable_messages,
};
use crate::{
    features::{
        access::Viewer,
        chat::membership::{Membership, find_membership},
        uploads::{FileVariant, respond_with_private_image},
    },
    infrastructure::{
        database::DatabaseConnection,
        error::{ApiError, ApiResult, ErrorCode},
        schema::{messages, participants},
        state::State,
    },
};

const DEFAULT_PAGE_SIZE: u32 = 50;
const MAX_PAGE_SIZE: u32 = 100;

/// A conversation's messages. Without `after` or `before`, the latest page in sequence order.
#[utoipa::path(params(MessageQuery), responses((status = 200, body = MessagePage)))]
#[get("/conversations/{id}/messages")]
pub async fn list_messages(
    state: State,
    viewer: Viewer,
    id: Path<Uuid>,
    query: Query<MessageQuery>,
) -> ApiResult<Json<MessagePage>> {
    if query.after.is_some() && query.before.is_some() {
        let detail = "after and before cannot be combined";
        return Err(ApiError::new(ErrorCode::InvalidRequest, detail));
    }
    let mut connection = state.database.get_connection().await?;
    // The revision is read before the messages, so the page holds every change up to it.
    let membership = find_membership(&mut connection, *id, viewer.user_id).await?;
    let (rows, next_position) = load_page_rows(&mut connection, &membership, &query).await?;
    let (context, peer_read_sequence) = tokio::try_join!(
        MessageContext::load(&connection, rows.clone(), Vec::new()),
        load_peer_read_sequence(&connection, &membership),
    )?;

    let render_row = |row| context.render_for_reader(&membership.reader, row);
    Ok(Json(MessagePage {
        items: rows.iter().map(render_row).collect(),
        next_cursor: next_position.map(|position| position.to_string()),
        through_revision: query
            .after
            .and(next_position)
            .unwrap_or(membership.revision),
        history_version: membership.history_version,
        peer_read_sequence,
    }))
}

/// An image or link preview image of a message that the viewer may read.
#[utoipa::path(
    params(("id" = Uuid, Path), ("imageId" = Uuid, Path), ("variant" = inline(FileVariant), Path)),
    responses((status = 200, content_type = "image/jpeg"))
)]
#[get("/messages/{id}/images/{imageId}/{variant}")]
pub async fn get_message_image(
    state: State,
    viewer: Viewer,
    path: Path<(Uuid, Uuid, FileVariant)>,
) -> ApiResult<HttpResponse> {
    let (message_id, image_id, variant) = path.into_inner();
    let mut connection = state.database.get_connection().await?;
    let row = find_readable_message(&mut connection, viewer.user_id, message_id).await?;
    drop(connection);
    if !row.details.list_upload_ids().contains(&image_id) {
        return Err(ApiError::not_found("image"));
    }
    respond_with_private_image(&state, image_id, variant).await
}

/// Returns a page and, if more rows exist, the `after` or `before` of the next page.
async fn load_page_rows(
    connection: &mut DatabaseConnection,
    membership: &Membership,
    query: &MessageQuery,
) -> QueryResult<(Vec<MessageRow>, Option<i64>)> {
    let page_size = query
        .limit
        .unwrap_or(DEFAULT_PAGE_SIZE)
        .clamp(1, MAX_PAGE_SIZE) as usize;
    let readable_messages = select_readable_messages(membership).limit(page_size as i64 + 1);
    let page_query = match query.after {
        // Without an upper bound, a generic plan may read the sequence index and sort the history.
        Some(revision) => readable_messages
            .filter(messages::revision.gt(revision))
            .filter(messages::revision.lt(i64::MAX))
            .order(messages::revision),
        None => readable_messages
            .filter(messages::sequence.lt(query.before.unwrap_or(i64::MAX)))
            .order(messages::sequence.desc()),
    };
    let mut rows: Vec<MessageRow> = page_query.load(connection).await?;

    let has_next_page = rows.len() > page_size;
    rows.truncate(page_size);
    let next_position = rows
        .last()
        .filter(|_| has_next_page)
        .map(|row| match query.after {
            Some(_) => row.revision,
            None => row.sequence,
        });
    if query.after.is_none() {
        rows.reverse();
    }
    Ok((rows, next_position))
}

async fn load_peer_read_sequence(
    mut connection: &DatabaseConnection,
    membership: &Membership,
) -> QueryResult<i64> {
    let sequence: Option<i64> = membership
        .select_other_participants()
        // A new participant starts at the join sequence without having read anything.
        .filter(participants::read_sequence.gt(participants::join_sequence))
        .select(max(participants::read_sequence))
        .get_result(&mut connection)
        .await?;
    Ok(sequence.unwrap_or(0))
}
