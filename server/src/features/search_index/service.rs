use std::{
    sync::LazyLock,
    time::{Duration, Instant},
};

use diesel::{
    prelude::*,
    sql_types::{BigInt, Json},
};
use diesel_async::{AsyncConnection, RunQueryDsl};
use serde::{Deserialize, Serialize};
use serde_json::json;

use super::{
    document::{ListingText, build_document},
    synonyms::SYNONYMS_FILE,
};
use crate::{
    features::gazetteer::get_gazetteer,
    infrastructure::{
        database::DatabaseConnection,
        job_queue::Job,
        schema::{listing_details, listings, sql_types::ListingCategory},
        state::AppState,
    },
};

/// Increment this when `build_document` changes, so that stored listings are reindexed.
const DOCUMENT_FORMAT_VERSION: u8 = 2;
const REINDEX_BATCH_SIZE: i64 = 500;
/// Below the job timeout. The next run continues with the remaining listings.
const MAX_REINDEX_DURATION: Duration = Duration::from_secs(50);

/// Identifies everything that a document depends on besides its listing.
static SEARCH_VERSION: LazyLock<i64> = LazyLock::new(|| {
    let mut checksum = flate2::Crc::new();
    checksum.update(&[DOCUMENT_FORMAT_VERSION]);
    checksum.update(SYNONYMS_FILE.as_bytes());
    checksum.update(get_gazetteer().get_checksum());
    checksum.sum().into()
});

// Diesel's builder has no UPDATE ... FROM.
const SAVE_DOCUMENTS: &str = "
    WITH saved AS (
        UPDATE listings
        SET aliases = document.aliases, city_id = document.city_id, search_version = $2
        FROM json_to_recordset($1)
            AS document(id integer, city_id integer, aliases text, lexemes text[])
        WHERE listings.id = document.id
        RETURNING document.id, document.lexemes
    )
    INSERT INTO search_documents SELECT id, lexemes FROM saved
    ON CONFLICT (listing_id) DO UPDATE SET lexemes = excluded.lexemes";

define_sql_function! {
    #[sql_name = "text"]
    fn cast_category_to_text(category: ListingCategory) -> Text;
}

/// Rewrites the search documents of `listing_ids`. Call it in the transaction that wrote or locked
/// their rows.
pub async fn index_listings(
    connection: &mut DatabaseConnection,
    listing_ids: &[i32],
) -> QueryResult<()> {
    let listings: Vec<ListingText> = listings::table
        .inner_join(listing_details::table)
        .filter(listings::id.eq_any(listing_ids))
        .select((
            listings::id,
            listings::name,
            listing_details::description,
            cast_category_to_text(listings::category),
            listing_details::locality_id,
        ))
        .load(connection)
        .await?;
    let documents: serde_json::Value = listings.iter().map(build_document_row).collect();
    diesel::sql_query(SAVE_DOCUMENTS)
        .bind::<Json, _>(documents)
        .bind::<BigInt, _>(*SEARCH_VERSION)
        .execute(connection)
        .await?;
    Ok(())
}

fn build_document_row(listing: &ListingText) -> serde_json::Value {
    let document = build_document(listing);
    let locality = get_gazetteer().find_locality(listing.locality_id);
    json!({
        "id": listing.id,
        "city_id": locality.map_or(listing.locality_id, |locality| locality.city_id),
        "aliases": document.aliases,
        "lexemes": document.lexemes,
    })
}

/// Indexes the listings whose document was built from other synonyms or another gazetteer.
#[derive(Debug, Default, Serialize, Deserialize)]
pub struct ReindexListings;

impl Job for ReindexListings {
    const KIND: &str = "reindex_listings";

    async fn run(self, state: &AppState) -> anyhow::Result<()> {
        let mut connection = state.database.get_connection().await?;
        let start_time = Instant::now();
        let mut last_id = Some(0);
        while let Some(after_id) = last_id
            && start_time.elapsed() < MAX_REINDEX_DURATION
            && !state.shutdown.is_cancelled()
        {
            last_id = connection
                .transaction(async |connection| reindex_batch(connection, after_id).await)
                .await?;
        }
        Ok(())
    }
}

/// Returns the last id of the batch, or `None` when no stale listing follows `after_id`.
async fn reindex_batch(
    connection: &mut DatabaseConnection,
    after_id: i32,
) -> QueryResult<Option<i32>> {
    let listing_ids: Vec<i32> = listings::table
        .filter(listings::id.gt(after_id))
        .filter(listings::search_version.ne(*SEARCH_VERSION))
        .order(listings::id)
        .limit(REINDEX_BATCH_SIZE)
        .select(listings::id)
        .for_no_key_update()
        .skip_locked()
        .load(connection)
        .await?;
    index_listings(connection, &listing_ids).await?;
    Ok(listing_ids.last().copied())
}
