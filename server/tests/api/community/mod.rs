mod active_nearby;
mod blocks;
mod comments;
mod follows;
mod privacy;
mod profiles;
pub mod support;
mod threads;
mod user_search;
