//! The WebSocket endpoint.

mod handshake;
mod inbound;
mod outbound;
mod server;
mod session;
mod signals;

pub use handshake::open_socket;
pub use server::ChatServer;
