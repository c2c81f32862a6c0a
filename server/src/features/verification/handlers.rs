use std::time::Duration;

use actix_web::{
    get, post,
    web::{Json, Path, Query},
};
use diesel::prelude::*;
use diesel_async::{AsyncConnection, RunQueryDsl};
use uuid::Uuid;

use super::{VerificationRequest, models::VerificationInput, service::request_verification};
use crate::{
    features::{access::Viewer, listings::find_visible_listing_owner},
    infrastructure::{
        error::{ApiError, ApiResult},
        pagination::{Page, PageQuery, is_before_bound},
        rate_limit::RateLimit,
        schema::verification_requests as requests,
        state::State,
        validation::JsonBody,
    },
};

const REQUEST_LIMIT: RateLimit =
    RateLimit::new("verification_request", 20, Duration::from_hours(24));

#[utoipa::path(request_body = VerificationInput, responses((status = 200, body = VerificationRequest)))]
#[post("/listings/{id}/verification-requests")]
pub async fn create_verification_request(
    state: State,
    viewer: Viewer,
    id: Path<i32>,
    body: JsonBody<VerificationInput>,
) -> ApiResult<Json<VerificationRequest>> {
    let input = body.validate()?;
    REQUEST_LIMIT.count_request(&state, viewer.user_id).await?;
    let mut connection = state.database.get_connection().await?;
    let request = connection
        .transaction(async |connection| request_verification(connection, &viewer, *id, input).await)
        .await?;
    Ok(Json(request))
}

/// The requests for one of the viewer's listings, newest first.
#[utoipa::path(params(PageQuery), responses((status = 200, body = Page<VerificationRequest>)))]
#[get("/listings/{id}/verification-requests")]
pub async fn list_verification_requests(
    state: State,
    viewer: Viewer,
    id: Path<i32>,
    page_query: Query<PageQuery>,
) -> ApiResult<Json<Page<VerificationRequest>>> {
    let bound = page_query.get_upper_bound::<Uuid>()?;
    let mut connection = state.database.get_connection().await?;
    if find_visible_listing_owner(&mut connection, &viewer, *id).await? != viewer.user_id {
        return Err(ApiError::not_found("listing"));
    }
    let rows: Vec<VerificationRequest> = requests::table
        .filter(requests::listing_id.eq(*id))
        .filter(is_before_bound!(requests::created_at, requests::id, bound))
        .order((requests::created_at.desc(), requests::id.desc()))
        .limit(page_query.get_row_limit())
        .select(VerificationRequest::as_select())
        .load(&mut connection)
        .await?;
    Ok(Json(page_query.build_page(rows, |request| {
        (request.created_at, request.id)
    })))
}
