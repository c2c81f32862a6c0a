use diesel::QueryResult;

use crate::infrastructure::database::DatabaseConnection;

pub async fn index_listings(
    _connection: &mut DatabaseConnection,
    _listing_ids: &[i32],
) -> QueryResult<()> {
    Ok(())
}
