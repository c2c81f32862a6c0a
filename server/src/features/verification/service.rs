//! Call each function in a transaction.

use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use uuid::Uuid;

use super::{VerificationRequest, VerificationStatus, models::VerificationInput};
use crate::{
    features::{
        access::Viewer,
        listings::lock_own_listing,
        mail::{Mail, enqueue_mail},
        uploads::{UploadPurpose, attach_uploads, release_uploads},
    },
    infrastructure::{
        database::DatabaseConnection,
        error::{ApiError, ApiResult, ErrorCode},
        schema::{listings, verification_requests as requests},
    },
};

pub async fn request_verification(
    connection: &mut DatabaseConnection,
    viewer: &Viewer,
    listing_id: i32,
    input: VerificationInput,
) -> ApiResult<VerificationRequest> {
    if lock_own_listing(connection, viewer, listing_id)
        .await?
        .card
        .verified
    {
        return Err(ApiError::new(
            ErrorCode::AlreadyVerified,
            "listing is verified",
        ));
    }
    attach_uploads(
        connection,
        viewer.user_id,
        UploadPurpose::ProofDocument,
        &[input.document_id],
    )
    .await?;
    diesel::insert_into(requests::table)
        .values((
            requests::listing_id.eq(listing_id),
            requests::document_id.eq(input.document_id),
            requests::note.eq(input.note.as_deref().filter(|note| !note.is_empty())),
        ))
        .on_conflict_do_nothing()
        .returning(VerificationRequest::as_returning())
        .get_result(connection)
        .await
        .optional()?
        .ok_or_else(|| {
            ApiError::new(
                ErrorCode::VerificationPending,
                "listing has a pending request",
            )
        })
}

/// Rejects a pending request when there is a `rejection_reason`, and approves it otherwise.
/// Either way, the document is deleted and the owner gets a mail.
pub async fn decide_verification(
    connection: &mut DatabaseConnection,
    request_id: Uuid,
    rejection_reason: Option<&str>,
) -> ApiResult<VerificationRequest> {
    // Every change to a request locks its listing first.
    let (owner_id, listing_name): (Uuid, String) = listings::table
        .filter(
            listings::id.eq_any(
                requests::table
                    .find(request_id)
                    .select(requests::listing_id),
            ),
        )
        .select((listings::owner_id, listings::name))
        .for_no_key_update()
        .get_result(connection)
        .await
        .optional()?
        .ok_or_else(|| ApiError::not_found("verification request"))?;
    let request: VerificationRequest = requests::table
        .find(request_id)
        .select(VerificationRequest::as_select())
        .get_result(connection)
        .await?;
    if request.status != VerificationStatus::Pending {
        let detail = format!("request status must be Pending, got {:?}", request.status);
        return Err(ApiError::new(ErrorCode::AlreadyDecided, detail));
    }

    let (status, mail) = match rejection_reason.map(String::from) {
        Some(reason) => (
            VerificationStatus::Rejected,
            Mail::VerificationRejected {
                listing_name,
                reason,
            },
        ),
        None => (
            VerificationStatus::Approved,
            Mail::VerificationApproved { listing_name },
        ),
    };
    diesel::update(listings::table.find(request.listing_id))
        .set(listings::verified.eq(status == VerificationStatus::Approved))
        .execute(connection)
        .await?;
    release_uploads(connection, request.document_id.as_slice()).await?;
    enqueue_mail(connection, owner_id, mail).await?;
    Ok(diesel::update(requests::table.find(request_id))
        .set((
            requests::status.eq(status),
            requests::rejection_reason.eq(rejection_reason),
            requests::document_id.eq(None::<Uuid>),
        ))
        .returning(VerificationRequest::as_returning())
        .get_result(connection)
        .await?)
}
