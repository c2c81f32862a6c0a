//! Builds one page of the directory.

use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use serde::Serialize;
use utoipa::ToSchema;

use super::{
    IndexReplica,
    filters::ListingFilters,
    index::{ListingIndex, collect_ids},
    matching::match_text,
    positions::Position,
    queries::{load_cards, load_top_rated},
    ranking::{rank_by_distance, rank_by_relevance},
};
use crate::{
    features::{access::Viewer, gazetteer::get_gazetteer, listings::ListingCard},
    infrastructure::{
        database::DatabaseConnection,
        error::{ApiError, ApiResult, ErrorCode},
        pagination::{Page, PageQuery},
        schema::users,
    },
};

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ListingPage {
    pub items: Vec<ListingCard>,
    #[schema(required)]
    pub next_cursor: Option<String>,
    /// The words that were searched for instead of `q`, when it had a typo.
    #[schema(required)]
    pub corrected_query: Option<String>,
}

pub(super) enum ResultOrder<'a> {
    Relevance,
    DistanceFrom(Position),
    /// Only these listings, on one page, in id order.
    Ids(&'a [i32]),
}

pub(super) struct ListingSearch<'a> {
    pub viewer: &'a Viewer,
    pub filters: &'a ListingFilters,
    pub text: &'a str,
    pub order: ResultOrder<'a>,
    pub page: &'a PageQuery,
}

impl ListingSearch<'_> {
    pub async fn load_page(
        &self,
        connection: &mut DatabaseConnection,
        replica: &IndexReplica,
    ) -> ApiResult<ListingPage> {
        if self.text.is_empty() && matches!(self.order, ResultOrder::Relevance) {
            return self.load_top_rated_page(connection).await;
        }
        let (ids, corrected_query) = replica
            .read_index(connection, |index| self.find_page_ids(index))
            .await??;
        let items = load_cards(connection, &ids.items).await?;
        Ok(ListingPage {
            // Without a result, the correction could reveal a word of a blocked owner's listing.
            corrected_query: corrected_query.filter(|_| !items.is_empty()),
            next_cursor: ids.next_cursor,
            items,
        })
    }

    async fn load_top_rated_page(
        &self,
        connection: &mut DatabaseConnection,
    ) -> ApiResult<ListingPage> {
        let before_key = self.page.decode_cursor()?.unwrap_or(i64::MAX);
        let limit = self.page.get_row_limit();
        let rows = load_top_rated(connection, self.viewer, self.filters, before_key, limit).await?;
        let page = self
            .page
            .build_page(rows, |(_, sort_key)| *sort_key)
            .map_items(|(card, _)| card);
        Ok(ListingPage {
            items: page.items,
            next_cursor: page.next_cursor,
            corrected_query: None,
        })
    }

    /// Also returns the corrected search text.
    fn find_page_ids(&self, index: &ListingIndex) -> ApiResult<(Page<u32>, Option<String>)> {
        let matches = match_text(
            index,
            index.match_filters(self.viewer, self.filters),
            self.text,
        );
        let ids = match &self.order {
            ResultOrder::Relevance => rank_by_relevance(index, &matches, self.page)?,
            ResultOrder::DistanceFrom(origin) => {
                rank_by_distance(index, &matches.ids, origin, self.page)?
            }
            ResultOrder::Ids(ids) => Page {
                items: Vec::from_iter(collect_ids(ids) & &matches.ids),
                next_cursor: None,
            },
        };
        Ok((ids, matches.corrected_query))
    }
}

pub(super) async fn load_home_position(
    connection: &mut DatabaseConnection,
    viewer: &Viewer,
) -> ApiResult<Position> {
    let locality_id: Option<i32> = users::table
        .find(viewer.user_id)
        .select(users::home_locality_id)
        .get_result(connection)
        .await?;
    locality_id
        .and_then(|id| get_gazetteer().find_center(id))
        .map(|(lat, lng)| Position::new(lat, lng))
        .ok_or_else(|| {
            ApiError::new(
                ErrorCode::InvalidRequest,
                "sort=distance requires the viewer's homeLocalityId",
            )
        })
}
