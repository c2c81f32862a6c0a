use std::time::Duration;

use actix_web::{
    HttpResponse, delete, put,
    web::{Json, Path},
};
use chrono::{DateTime, Utc};
use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use uuid::Uuid;

use super::models::{ReplyInput, Review, ReviewInput, ReviewRow};
use crate::{
    features::{
        access::{ContentStatus, Viewer, is_visible_to_viewer},
        listings::find_visible_listing_owner,
    },
    infrastructure::{
        database::DatabaseConnection,
        error::{ApiError, ApiResult, ErrorCode},
        rate_limit::RateLimit,
        schema::{listings, reviews, users},
        state::State,
        validation::JsonBody,
    },
};

const REVIEW_LIMIT: RateLimit = RateLimit::new("review", 30, Duration::from_hours(1));
const REPLY_LIMIT: RateLimit = RateLimit::new("review_reply", 120, Duration::from_hours(1));

/// Creates or edits the viewer's one review of a listing.
#[utoipa::path(request_body = ReviewInput, responses((status = 200, body = Review)))]
#[put("/listings/{id}/review")]
pub async fn save_review(
    state: State,
    viewer: Viewer,
    id: Path<i32>,
    body: JsonBody<ReviewInput>,
) -> ApiResult<Json<Review>> {
    let ReviewInput { stars, text } = body.validate()?;
    REVIEW_LIMIT.count_request(&state, viewer.user_id).await?;
    let mut connection = state.database.get_connection().await?;
    if find_visible_listing_owner(&mut connection, &viewer, *id).await? == viewer.user_id {
        return Err(ApiError::new(
            ErrorCode::OwnListingReview,
            "author must not own the listing",
        ));
    }

    let content = (reviews::stars.eq(stars), reviews::text.eq(&*text));
    // A retry of the same content is not an edit.
    let edited_at =
        diesel::dsl::case_when(content.0.and(content.1), reviews::edited_at).otherwise(Utc::now());
    let review_id = diesel::insert_into(reviews::table)
        .values((
            reviews::listing_id.eq(*id),
            reviews::author_id.eq(viewer.user_id),
            content,
        ))
        .on_conflict((reviews::author_id, reviews::listing_id))
        .do_update()
        .set((content, reviews::edited_at.eq(edited_at)))
        .returning(reviews::id)
        .get_result(&mut connection)
        .await?;
    Ok(Json(load_review(&mut connection, review_id).await?))
}

/// Deletes the viewer's review, even of a listing that the viewer can no longer see.
#[utoipa::path(responses((status = 204)))]
#[delete("/listings/{id}/review")]
pub async fn delete_review(state: State, viewer: Viewer, id: Path<i32>) -> ApiResult<HttpResponse> {
    diesel::delete(reviews::table)
        .filter(
            reviews::author_id
                .eq(viewer.user_id)
                .and(reviews::listing_id.eq(*id)),
        )
        .execute(&mut state.database.get_connection().await?)
        .await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Creates or replaces the owner's one public reply.
#[utoipa::path(request_body = ReplyInput, responses((status = 200, body = Review)))]
#[put("/reviews/{id}/reply")]
pub async fn save_reply(
    state: State,
    viewer: Viewer,
    id: Path<Uuid>,
    body: JsonBody<ReplyInput>,
) -> ApiResult<Json<Review>> {
    let ReplyInput { text } = body.validate()?;
    REPLY_LIMIT.count_request(&state, viewer.user_id).await?;
    let mut connection = state.database.get_connection().await?;
    let own_listing_ids = listings::table
        .filter(listings::owner_id.eq(viewer.user_id))
        .select(listings::id);
    let review_id = diesel::update(reviews::table.find(*id))
        .filter(
            reviews::listing_id
                .eq_any(own_listing_ids)
                .and(reviews::status.eq(ContentStatus::Visible)),
        )
        .filter(is_visible_to_viewer(
            reviews::author_id,
            reviews::author_active,
            &viewer,
        ))
        .set((
            reviews::reply_text.eq(&*text),
            reviews::replied_at.eq(Utc::now()),
        ))
        .returning(reviews::id)
        .get_result(&mut connection)
        .await
        .optional()?
        .ok_or_else(|| ApiError::not_found("review"))?;
    Ok(Json(load_review(&mut connection, review_id).await?))
}

#[utoipa::path(responses((status = 204)))]
#[delete("/reviews/{id}/reply")]
pub async fn delete_reply(state: State, viewer: Viewer, id: Path<Uuid>) -> ApiResult<HttpResponse> {
    let own_listing_ids = listings::table
        .filter(listings::owner_id.eq(viewer.user_id))
        .select(listings::id);
    let row_count = diesel::update(
        reviews::table
            .find(*id)
            .filter(reviews::listing_id.eq_any(own_listing_ids)),
    )
    .set((
        reviews::reply_text.eq(None::<String>),
        reviews::replied_at.eq(None::<DateTime<Utc>>),
    ))
    .execute(&mut state.database.get_connection().await?)
    .await?;
    if row_count == 0 {
        return Err(ApiError::not_found("review"));
    }
    Ok(HttpResponse::NoContent().finish())
}

async fn load_review(connection: &mut DatabaseConnection, review_id: Uuid) -> ApiResult<Review> {
    let row = reviews::table
        .find(review_id)
        .inner_join(users::table)
        .select(ReviewRow::as_select())
        .get_result(connection)
        .await?;
    Ok(row.into())
}
