mod fixtures;
mod participant;
mod previews;
mod socket;
mod web_site;

pub use fixtures::*;
pub use participant::TestParticipant;
pub use previews::{fetch_preview, start_site};
pub use socket::{TestSocket, assert_refused};
pub use web_site::WebSite;

pub use crate::support::*;
