//! The JSON frames of the socket.

mod client;
mod server;

pub use client::{ClientFrame, DeleteFrame, EditFrame, FrameIds, SendFrame, parse_client_frame};
pub use server::{ServerFrame, load_presence_frame, publish_frame};
