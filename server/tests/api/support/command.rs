use std::process::Command;

use super::TestApp;

/// The server binary, configured for the database of `app`.
pub fn create_command(app: &TestApp, arguments: &[&str]) -> Command {
    let mut command = Command::new(env!("CARGO_BIN_EXE_kotenou-server"));
    command.args(arguments).envs([
        ("DATABASE_URL", app.config.database_url.as_str()),
        ("JWT_SECRET", &app.config.jwt_secret),
        ("STORAGE_URL", app.config.storage_url.as_str()),
        ("SMTP_URL", &app.config.smtp_url),
        ("MAIL_FROM", "no-reply@kotenou.example"),
        ("BIND_ADDRESS", "127.0.0.1:0"),
        ("RUST_LOG", "kotenou_server=trace,info"),
    ]);
    command
}
