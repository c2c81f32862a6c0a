//! Orders the matches of a search and selects one page of them.

use itertools::Itertools;
use roaring::RoaringBitmap;

use super::{index::ListingIndex, matching::TextMatches, positions::Position};
use crate::infrastructure::{
    error::ApiResult,
    pagination::{Page, PageQuery},
};

/// Fills the page from each relevance tier in turn, best rated first within a tier.
pub(super) fn rank_by_relevance(
    index: &ListingIndex,
    matches: &TextMatches,
    page: &PageQuery,
) -> ApiResult<Page<u32>> {
    let (first_tier_index, cursor_key) = page.decode_cursor()?.unwrap_or((0_usize, i64::MAX));
    let row_limit = page.get_row_limit() as usize;
    let rows = matches
        .build_relevance_tiers(index)
        .iter()
        .enumerate()
        .skip(first_tier_index)
        .flat_map(|(tier_index, ids)| {
            ids.iter()
                .map(|id| (tier_index, index.sort_keys[id], id))
                .filter(|(_, sort_key, _)| tier_index > first_tier_index || *sort_key < cursor_key)
                .k_largest_by_key(row_limit, |(_, sort_key, _)| *sort_key)
        })
        .take(row_limit)
        .collect();
    Ok(page
        .build_page(rows, |(tier_index, sort_key, _)| (*tier_index, *sort_key))
        .map_items(|(.., id)| id))
}

/// Orders by distance from `origin`, and by id at equal distances.
pub(super) fn rank_by_distance(
    index: &ListingIndex,
    ids: &RoaringBitmap,
    origin: &Position,
    page: &PageQuery,
) -> ApiResult<Page<u32>> {
    let after_key = page.decode_cursor()?.unwrap_or_default();
    let row_limit = page.get_row_limit() as usize;
    let keys = index
        .positions
        .find_nearest(ids, origin, after_key, row_limit);
    Ok(page.build_page(keys, |key| *key).map_items(|(_, id)| id))
}
