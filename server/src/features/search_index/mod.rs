//! The search terms of each listing: deriving them, and keeping them current.

mod document;
pub mod lexemes;
mod service;
mod synonyms;

pub use service::{ReindexListings, index_listings};
pub use synonyms::{is_synonym_word, singularize_word};
