//! Tests of the API over real HTTP, each with a database of its own.
#![allow(clippy::unwrap_used)]

mod support;

mod account;
mod auth;
mod authorization;
mod chat;
mod community;
mod geocode;
mod infrastructure;
mod listings;
mod moderation;
mod reviews;
mod search;
mod synonyms;
mod uploads;
