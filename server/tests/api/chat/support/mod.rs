mod fixtures;
mod participant;
mod socket;
mod web_site;

pub use fixtures::*;
pub use participant::TestParticipant;
pub use socket::{TestSocket, assert_refused};
pub use web_site::WebSite;

pub use crate::support::*;
