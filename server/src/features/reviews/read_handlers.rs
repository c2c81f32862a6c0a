use actix_web::{
    get,
    web::{Json, Path, Query},
};
use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use uuid::Uuid;

use super::models::{OwnReview, Review, ReviewRow, ReviewSummary};
use crate::{
    features::{
        access::{ContentStatus, Viewer, is_visible_to_viewer},
        listings::{ListingCard, Rating, find_visible_listing_owner, is_listing_visible},
    },
    infrastructure::{
        error::ApiResult,
        pagination::{Page, PageQuery, is_before_bound},
        schema::{listings, review_star_counts, reviews, users},
        state::State,
    },
};

/// A listing's reviews, newest first.
#[utoipa::path(params(PageQuery), responses((status = 200, body = Page<Review>)))]
#[get("/listings/{id}/reviews")]
pub async fn list_reviews(
    state: State,
    mut viewer: Viewer,
    id: Path<i32>,
    page_query: Query<PageQuery>,
) -> ApiResult<Json<Page<Review>>> {
    let bound = page_query.get_upper_bound::<Uuid>()?;
    let mut connection = state.database.get_connection().await?;
    let is_owner =
        find_visible_listing_owner(&mut connection, &viewer, *id).await? == viewer.user_id;
    // The stars of a blocked author still count, so the owner gets a placeholder to report.
    let placeholder_author_ids = if is_owner {
        std::mem::take(&mut viewer.blocked_user_ids)
    } else {
        Vec::new()
    };

    let rows: Vec<ReviewRow> = reviews::table
        .inner_join(users::table)
        .filter(
            reviews::listing_id
                .eq(*id)
                .and(reviews::status.eq(ContentStatus::Visible)),
        )
        .filter(is_visible_to_viewer(
            reviews::author_id,
            reviews::author_active,
            &viewer,
        ))
        .filter(is_before_bound!(reviews::created_at, reviews::id, bound))
        .order((reviews::created_at.desc(), reviews::id.desc()))
        .limit(page_query.get_row_limit())
        .select(ReviewRow::as_select())
        .load(&mut connection)
        .await?;
    let page = page_query.build_page(rows, |row| (row.created_at, row.id));
    Ok(Json(page.map_items(|row| {
        if placeholder_author_ids.contains(&row.author_id) {
            Review {
                author: None,
                text: None,
                ..row.into()
            }
        } else {
            row.into()
        }
    })))
}

/// A listing's rating, its distribution, and the viewer's own review.
#[utoipa::path(responses((status = 200, body = ReviewSummary)))]
#[get("/listings/{id}/review-summary")]
pub async fn get_review_summary(
    state: State,
    viewer: Viewer,
    id: Path<i32>,
) -> ApiResult<Json<ReviewSummary>> {
    let mut connection = state.database.get_generic_plan_connection().await?;
    find_visible_listing_owner(&mut connection, &viewer, *id).await?;
    let rows: Vec<(i32, i32)> = review_star_counts::table
        .filter(review_star_counts::listing_id.eq(*id))
        .select((review_star_counts::stars, review_star_counts::review_count))
        .load(&mut connection)
        .await?;
    let own_review: Option<ReviewRow> = reviews::table
        .inner_join(users::table)
        .filter(
            reviews::author_id
                .eq(viewer.user_id)
                .and(reviews::listing_id.eq(*id)),
        )
        .select(ReviewRow::as_select())
        .get_result(&mut connection)
        .await
        .optional()?;

    let (mut star_counts, mut star_sum) = ([0; 5], 0);
    for (stars, review_count) in rows {
        star_counts[stars as usize - 1] = review_count;
        star_sum += stars * review_count;
    }
    Ok(Json(ReviewSummary {
        rating: Rating::new(star_sum, star_counts.iter().sum()),
        star_counts,
        own_review: own_review.map(Review::from),
    }))
}

/// The viewer's reviews, hidden ones included, newest first.
#[utoipa::path(params(PageQuery), responses((status = 200, body = Page<OwnReview>)))]
#[get("/me/reviews")]
pub async fn list_own_reviews(
    state: State,
    viewer: Viewer,
    page_query: Query<PageQuery>,
) -> ApiResult<Json<Page<OwnReview>>> {
    let bound = page_query.get_upper_bound::<Uuid>()?;
    let visible_listings = listings::table.on(listings::id
        .eq(reviews::listing_id)
        .and(is_listing_visible(&viewer)));
    let rows: Vec<(ReviewRow, Option<ListingCard>)> = reviews::table
        .inner_join(users::table)
        .left_join(visible_listings)
        .filter(reviews::author_id.eq(viewer.user_id))
        .filter(is_before_bound!(reviews::created_at, reviews::id, bound))
        .order((reviews::created_at.desc(), reviews::id.desc()))
        .limit(page_query.get_row_limit())
        .select((ReviewRow::as_select(), Option::<ListingCard>::as_select()))
        .load(&mut state.database.get_generic_plan_connection().await?)
        .await?;
    let page = page_query.build_page(rows, |(row, _)| (row.created_at, row.id));
    Ok(Json(page.map_items(|(row, listing)| {
        let mut review = Review::from(row);
        // The reply is the owner's content, which a block hides with the listing.
        review.reply = review.reply.filter(|_| listing.is_some());
        OwnReview { review, listing }
    })))
}
