//! Keeps an instance's `ListingIndex` equal to the database.

use diesel::{dsl::max, prelude::*};
use diesel_async::RunQueryDsl;
use parking_lot::RwLock;
use tokio::sync::Mutex;

use super::index::{ListingDocument, ListingIndex};
use crate::infrastructure::{
    database::DatabaseConnection,
    schema::{listing_changes, listings, search_documents},
};

const CHANGE_BATCH_SIZE: i64 = 250;

#[derive(Default)]
struct ReplicaState {
    index: ListingIndex,
    /// `index` includes every change up to this revision.
    revision: i64,
}

/// The index that the workers of one instance share.
#[derive(Default)]
pub struct IndexReplica {
    state: RwLock<ReplicaState>,
    /// Lets one task load changes at a time, so that an older row never replaces a newer one.
    catch_up_lock: Mutex<()>,
}

impl IndexReplica {
    pub async fn load(connection: &mut DatabaseConnection) -> QueryResult<Self> {
        let replica = Self::default();
        let latest_revision = load_latest_revision(connection).await?;
        replica.apply_changes(connection, latest_revision).await?;
        Ok(replica)
    }

    /// Calls `read` with an index that includes every change committed before this call.
    pub(super) async fn read_index<T>(
        &self,
        connection: &mut DatabaseConnection,
        read: impl FnOnce(&ListingIndex) -> T,
    ) -> QueryResult<T> {
        let known_revision = self.get_revision();
        let latest_revision = load_latest_revision(connection).await?;
        if latest_revision < known_revision {
            self.reload_index(connection).await?;
        }
        self.apply_changes(connection, latest_revision).await?;
        Ok(read(&self.state.read().index))
    }

    /// Discards the changes that a restore or a failover removed from the database.
    async fn reload_index(&self, connection: &mut DatabaseConnection) -> QueryResult<()> {
        let _guard = self.catch_up_lock.lock().await;
        if load_latest_revision(connection).await? < self.get_revision() {
            let replica = Self::load(connection).await?;
            *self.state.write() = replica.state.into_inner();
        }
        Ok(())
    }

    async fn apply_changes(
        &self,
        connection: &mut DatabaseConnection,
        latest_revision: i64,
    ) -> QueryResult<()> {
        while self.get_revision() < latest_revision {
            let _guard = self.catch_up_lock.lock().await;
            if self.get_revision() < latest_revision {
                self.apply_next_batch(connection, latest_revision).await?;
            }
        }
        Ok(())
    }

    async fn apply_next_batch(
        &self,
        connection: &mut DatabaseConnection,
        latest_revision: i64,
    ) -> QueryResult<()> {
        let changes: Vec<(i32, i64)> = listing_changes::table
            .filter(listing_changes::revision.gt(self.get_revision()))
            .order(listing_changes::revision)
            .limit(CHANGE_BATCH_SIZE)
            .load(connection)
            .await?;
        let changed_ids: Vec<i32> = changes.iter().map(|(id, _)| *id).collect();
        let documents = listings::table
            .inner_join(search_documents::table)
            .filter(listings::id.eq_any(&changed_ids).and(listings::listed))
            .select(ListingDocument::as_select())
            .load(connection)
            .await?;

        let mut state = self.state.write();
        state.index.replace_listings(&changed_ids, documents);
        state.revision = changes
            .last()
            .map_or(latest_revision, |(_, revision)| *revision);
        Ok(())
    }

    fn get_revision(&self) -> i64 {
        self.state.read().revision
    }
}

async fn load_latest_revision(connection: &mut DatabaseConnection) -> QueryResult<i64> {
    listing_changes::table
        .select(max(listing_changes::revision))
        .get_result(connection)
        .await
        .map(Option::unwrap_or_default)
}
