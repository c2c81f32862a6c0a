//! Building blocks that every feature uses. Nothing here imports a feature.

pub mod blocking_pool;
pub mod client_address;
pub mod compression;
pub mod config;
pub mod database;
pub mod error;
pub mod error_code;
pub mod event_bus;
pub mod file_url;
pub mod job_queue;
pub mod job_worker;
pub mod language;
pub mod mailer;
pub mod middleware;
pub mod pagination;
pub mod rate_limit;
#[rustfmt::skip]
pub mod schema;
pub mod state;
pub mod storage;
pub mod text;
pub mod token_keys;
pub mod validation;
