//! One module per feature. A feature that coordinates others imports them, never the reverse.

pub mod access;
pub mod account;
pub mod account_deletion;
pub mod apple;
pub mod auth;
pub mod blocks;
pub mod chat;
pub mod data_export;
pub mod devices;
pub mod favorites;
pub mod follows;
pub mod forum;
pub mod gazetteer;
pub mod health;
pub mod legal;
pub mod link_previews;
pub mod listings;
pub mod mail;
pub mod moderation;
pub mod reports;
pub mod reviews;
pub mod search;
pub mod search_index;
pub mod uploads;
pub mod users;
pub mod verification;
