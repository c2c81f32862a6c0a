//! Reads the current content of targets, whatever their status and without a visibility check.

use std::collections::{HashMap, HashSet};

use aws_lc_rs::digest::{SHA256, digest};
use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use serde_json::json;
use uuid::Uuid;

use super::{ContentSnapshot, ReportTargetType, Target};
use crate::{
    features::{
        access::UserStatus,
        chat::load_message_snapshots,
        listings::{Listing, load_listings},
    },
    infrastructure::{
        database::DatabaseConnection,
        error::ApiResult,
        schema::{comments, listings, reviews, threads, users},
    },
};

pub struct TargetContent {
    pub target: Target,
    pub author_id: Option<Uuid>,
    pub snapshot: ContentSnapshot,
    /// A listing's version, which also covers edits to fields that the snapshot omits.
    version: Option<i32>,
}

impl TargetContent {
    fn new(target: Target, author_id: Option<Uuid>, snapshot: ContentSnapshot) -> Self {
        Self {
            target,
            author_id,
            snapshot,
            version: None,
        }
    }

    /// A hash that changes when the author edits the target.
    pub fn calculate_hash(&self) -> Vec<u8> {
        let snapshot = &self.snapshot;
        let fields = json!([
            snapshot.title,
            snapshot.text,
            snapshot.stars,
            snapshot.image_ids,
            self.version
        ]);
        digest(&SHA256, fields.to_string().as_bytes())
            .as_ref()
            .to_vec()
    }
}

pub async fn load_target_content(
    connection: &mut DatabaseConnection,
    target: Target,
) -> ApiResult<Option<TargetContent>> {
    Ok(load_target_contents(connection, &[target])
        .await?
        .remove(&target))
}

/// Runs one query per target type. A target that no longer exists has no entry.
pub async fn load_target_contents(
    connection: &mut DatabaseConnection,
    targets: &[Target],
) -> ApiResult<HashMap<Target, TargetContent>> {
    let listing_ids: Vec<i32> = targets
        .iter()
        .filter_map(|target| target.get_listing_id())
        .collect();
    let uuids: Vec<Uuid> = targets
        .iter()
        .filter_map(|target| target.get_uuid())
        .collect();
    let target_types: HashSet<_> = targets.iter().map(|target| target.get_type()).collect();

    let mut contents = Vec::new();
    for target_type in target_types {
        contents.extend(match target_type {
            ReportTargetType::User => load_users(connection, &uuids).await?,
            ReportTargetType::Listing => load_listing_contents(connection, &listing_ids).await?,
            ReportTargetType::Review => load_reviews(connection, &uuids).await?,
            ReportTargetType::Message => load_messages(connection, &uuids).await?,
            ReportTargetType::Thread => load_threads(connection, &uuids).await?,
            ReportTargetType::Comment => load_comments(connection, &uuids).await?,
        });
    }
    Ok(contents
        .into_iter()
        .map(|content| (content.target, content))
        .collect())
}

type Contents = ApiResult<Vec<TargetContent>>;

async fn load_users(connection: &mut DatabaseConnection, ids: &[Uuid]) -> Contents {
    let rows: Vec<(Uuid, String, Option<Uuid>)> = users::table
        .filter(users::id.eq_any(ids))
        .filter(users::status.ne(UserStatus::Deleted))
        .select((users::id, users::display_name, users::photo_id))
        .load(connection)
        .await?;
    let contents = rows.into_iter().map(|(id, display_name, photo_id)| {
        let snapshot = ContentSnapshot {
            title: Some(display_name),
            image_ids: Vec::from_iter(photo_id),
            ..Default::default()
        };
        TargetContent::new(Target::User(id), Some(id), snapshot)
    });
    Ok(contents.collect())
}

async fn load_listing_contents(connection: &mut DatabaseConnection, ids: &[i32]) -> Contents {
    let mut rows = load_listings(connection, ids).await?;
    rows.retain(|listing| !listing.owner.is_deleted);
    let contents = rows.into_iter().map(|listing| TargetContent {
        target: Target::Listing(listing.card.id),
        author_id: Some(listing.owner_id),
        version: Some(listing.card.version),
        snapshot: ContentSnapshot {
            title: Some(listing.card.name.clone()),
            image_ids: listing.get_photo_ids(),
            text: format_listing_text(listing),
            ..Default::default()
        },
    });
    Ok(contents.collect())
}

fn format_listing_text(listing: Listing) -> String {
    let lines = [
        Some(listing.description).filter(|description| !description.is_empty()),
        listing.address.filter(|_| !listing.card.address_hidden),
        listing.phone,
        listing.whatsapp,
        listing.booking_url,
        listing.order_url,
        listing.inquiry_url,
    ];
    Vec::from_iter(lines.into_iter().flatten()).join("\n")
}

async fn load_reviews(connection: &mut DatabaseConnection, ids: &[Uuid]) -> Contents {
    let rows: Vec<(Uuid, Uuid, String, i32, String)> = reviews::table
        .inner_join(listings::table)
        .filter(reviews::id.eq_any(ids))
        .select((
            reviews::id,
            reviews::author_id,
            reviews::text,
            reviews::stars,
            listings::name,
        ))
        .load(connection)
        .await?;
    let contents = rows.into_iter().map(|(id, author_id, text, stars, name)| {
        let snapshot = ContentSnapshot {
            text,
            stars: Some(stars),
            parent_title: Some(name),
            ..Default::default()
        };
        TargetContent::new(Target::Review(id), Some(author_id), snapshot)
    });
    Ok(contents.collect())
}

async fn load_messages(connection: &mut DatabaseConnection, ids: &[Uuid]) -> Contents {
    let rows = load_message_snapshots(connection, ids).await?;
    let contents = rows.into_iter().map(|message| {
        let snapshot = ContentSnapshot {
            text: message.text,
            mentions: message.mentions,
            image_ids: message.image_ids,
            ..Default::default()
        };
        TargetContent::new(Target::Message(message.id), message.sender_id, snapshot)
    });
    Ok(contents.collect())
}

async fn load_threads(connection: &mut DatabaseConnection, ids: &[Uuid]) -> Contents {
    let rows: Vec<(Uuid, Option<Uuid>, String, String)> = threads::table
        .filter(threads::id.eq_any(ids))
        .select((
            threads::id,
            threads::author_id,
            threads::title,
            threads::body,
        ))
        .load(connection)
        .await?;
    let contents = rows.into_iter().map(|(id, author_id, title, text)| {
        let snapshot = ContentSnapshot {
            title: Some(title),
            text,
            ..Default::default()
        };
        TargetContent::new(Target::Thread(id), author_id, snapshot)
    });
    Ok(contents.collect())
}

async fn load_comments(connection: &mut DatabaseConnection, ids: &[Uuid]) -> Contents {
    let rows: Vec<(Uuid, Option<Uuid>, String, String)> = comments::table
        .inner_join(threads::table)
        .filter(comments::id.eq_any(ids))
        .select((
            comments::id,
            comments::author_id,
            comments::text,
            threads::title,
        ))
        .load(connection)
        .await?;
    let contents = rows.into_iter().map(|(id, author_id, text, title)| {
        let snapshot = ContentSnapshot {
            text,
            parent_title: Some(title),
            ..Default::default()
        };
        TargetContent::new(Target::Comment(id), author_id, snapshot)
    });
    Ok(contents.collect())
}
