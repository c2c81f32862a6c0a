use std::time::Duration;

use anyhow::Context;
use lettre::{AsyncSmtpTransport, Tokio1Executor};

const SMTP_TIMEOUT: Duration = Duration::from_secs(20);

pub type Mailer = AsyncSmtpTransport<Tokio1Executor>;

/// Makes no connection, so the server starts while the mail server is down.
pub fn create_mailer(smtp_url: &str) -> anyhow::Result<Mailer> {
    let builder =
        Mailer::from_url(smtp_url).context("SMTP_URL is not an smtp:// or smtps:// URL")?;
    Ok(builder.timeout(Some(SMTP_TIMEOUT)).build())
}
