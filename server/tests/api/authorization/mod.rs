//! Checks that cover every route in `openapi.json`, so that a new route cannot miss them.

mod credentials;
mod resources;
