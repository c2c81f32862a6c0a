use std::collections::HashMap;

use actix_web::{
    get, post,
    web::{Json, Path, Query},
};
use diesel::{
    dsl::{And, Eq},
    prelude::*,
};
use diesel_async::{AsyncConnection, RunQueryDsl};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    action_log::{ModerationActionKind, NewAction, check_reason, record_action},
    own_content::require_impartial_moderator,
    pending_listings::load_any_listing,
};
use crate::{
    features::{
        access::{Moderator, Viewer},
        listings::{Listing, load_listings},
        reports::Target,
        uploads::{FileVariant, Upload},
        verification::{VerificationRequest, VerificationStatus, decide_verification},
    },
    infrastructure::{
        error::ApiResult,
        language::Language,
        pagination::{Page, PageQuery, is_after_bound},
        schema::{listings, uploads, verification_requests as requests},
        state::{AppState, State},
        text::Text,
        validation::JsonBody,
    },
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PendingVerification {
    #[serde(flatten)]
    request: VerificationRequest,
    listing: Listing,
    /// The proof document. Reading it requires the bearer token.
    doc_url: String,
    /// `image/jpeg` or `application/pdf`.
    doc_content_type: String,
}

#[derive(Deserialize, ToSchema, Validate)]
#[garde(context(Language))]
pub struct VerificationRejection {
    /// Shown to the owner; 1 to 500 characters.
    #[garde(custom(check_reason))]
    reason: Text,
}

pub fn is_request_pending() -> And<Eq<requests::status, VerificationStatus>, listings::owner_active>
{
    requests::status
        .eq(VerificationStatus::Pending)
        .and(listings::owner_active)
}

/// Verification requests that wait for a decision, oldest first.
#[utoipa::path(params(PageQuery), responses((status = 200, body = Page<PendingVerification>)))]
#[get("/moderation/verification-requests")]
pub async fn list_pending_verifications(
    state: State,
    _moderator: Moderator,
    page_query: Query<PageQuery>,
) -> ApiResult<Json<Page<PendingVerification>>> {
    let bound = page_query.get_lower_bound::<Uuid>()?;
    let mut connection = state.database.get_connection().await?;
    let rows: Vec<(VerificationRequest, Upload)> = requests::table
        .inner_join(listings::table)
        .inner_join(uploads::table)
        .filter(is_request_pending())
        .filter(is_after_bound!(requests::created_at, requests::id, bound))
        .order((requests::created_at, requests::id))
        .limit(page_query.get_row_limit())
        .select((VerificationRequest::as_select(), Upload::as_select()))
        .load(&mut connection)
        .await?;
    let Page { items, next_cursor } =
        page_query.build_page(rows, |(request, _)| (request.created_at, request.id));

    let listing_ids: Vec<i32> = items
        .iter()
        .map(|(request, _)| request.listing_id)
        .collect();
    let mut listings_by_id: HashMap<i32, Listing> = load_listings(&mut connection, &listing_ids)
        .await?
        .into_iter()
        .map(|listing| (listing.card.id, listing.reveal_exact_position()))
        .collect();
    let items = items.into_iter().filter_map(|(request, document)| {
        Some(PendingVerification {
            listing: listings_by_id.remove(&request.listing_id)?,
            request,
            doc_url: document.format_url(FileVariant::Full),
            doc_content_type: document.content_type,
        })
    });
    Ok(Json(Page {
        items: items.collect(),
        next_cursor,
    }))
}

/// Marks the listing as verified, deletes the document and mails the owner.
#[utoipa::path(responses((status = 200, body = VerificationRequest)))]
#[post("/moderation/verification-requests/{id}/approve")]
pub async fn approve_verification(
    state: State,
    Moderator(moderator): Moderator,
    id: Path<Uuid>,
) -> ApiResult<Json<VerificationRequest>> {
    Ok(Json(decide_request(&state, &moderator, *id, None).await?))
}

/// Deletes the document and mails the reason to the owner.
#[utoipa::path(request_body = VerificationRejection, responses((status = 200, body = VerificationRequest)))]
#[post("/moderation/verification-requests/{id}/reject")]
pub async fn reject_verification(
    state: State,
    Moderator(moderator): Moderator,
    id: Path<Uuid>,
    body: JsonBody<VerificationRejection>,
) -> ApiResult<Json<VerificationRequest>> {
    let VerificationRejection { reason } = body.validate()?;
    let request = decide_request(&state, &moderator, *id, Some(&reason)).await?;
    Ok(Json(request))
}

async fn decide_request(
    state: &AppState,
    moderator: &Viewer,
    request_id: Uuid,
    rejection_reason: Option<&str>,
) -> ApiResult<VerificationRequest> {
    let mut connection = state.database.get_connection().await?;
    connection
        .transaction(async |connection| {
            let request = decide_verification(connection, request_id, rejection_reason).await?;
            let listing = load_any_listing(connection, request.listing_id).await?;
            require_impartial_moderator(connection, moderator, Some(listing.owner_id)).await?;
            let action = NewAction {
                kind: match rejection_reason {
                    Some(_) => ModerationActionKind::RejectVerification,
                    None => ModerationActionKind::ApproveVerification,
                },
                target: Target::Listing(request.listing_id),
                author_id: Some(listing.owner_id),
                reason: rejection_reason,
            };
            record_action(connection, moderator, action).await?;
            Ok(request)
        })
        .await
}
