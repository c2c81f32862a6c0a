//! Sends, edits and deletes. One task commits all the waiting ones in a single transaction.

mod batch;
mod change;
mod committer;
mod request;
mod send;

pub use committer::start_committer;
pub use request::{Write, WriteRequest};
