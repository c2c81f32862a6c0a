//! Sessions and the credentials that start them.

mod email_confirmation;
mod handlers;
mod models;
mod password_change;
mod password_reset;
mod passwords;
mod sessions;

pub use handlers::{ADDRESS_LIMIT, convert_duplicate_email};
pub use models::SessionResponse;
pub use sessions::{DeleteExpiredSessions, RESTORATION_PERIOD, end_user_sessions, start_session};
use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(handlers::sign_up)
        .service(handlers::sign_in)
        .service(handlers::refresh_session)
        .service(handlers::sign_out)
        .service(password_reset::request_password_reset)
        .service(password_reset::confirm_password_reset)
        .service(password_change::change_password)
        .service(email_confirmation::request_email_confirmation)
        .service(email_confirmation::confirm_email);
}
