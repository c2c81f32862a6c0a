use anyhow::anyhow;
use askama::Template;
use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use lettre::{Address, AsyncTransport, Message, message::MultiPart};
use rust_i18n::t;
use serde::{Deserialize, Serialize};
use strum::IntoStaticStr;
use uuid::Uuid;

use super::{CodePurpose, codes::issue_code};
use crate::infrastructure::{
    database::DatabaseConnection,
    error::ApiResult,
    job_queue::{Job, enqueue_job},
    language::Language,
    schema::users,
    state::AppState,
};

/// Each variant has a subject and a body under `mail` in `locales/mail.yml`.
#[derive(Serialize, Deserialize, IntoStaticStr)]
#[serde(tag = "type", rename_all = "snake_case")]
#[strum(serialize_all = "snake_case")]
pub enum Mail {
    EmailConfirmation,
    PasswordReset,
    PasswordChanged,
    ListingApproved {
        listing_name: String,
    },
    ListingRejected {
        listing_name: String,
        reason: String,
    },
    VerificationApproved {
        listing_name: String,
    },
    VerificationRejected {
        listing_name: String,
        reason: String,
    },
    ContentHidden,
    ContentRemoved,
    ContentRestored,
    AccountSuspended,
    AccountUnsuspended,
    DeletionScheduled,
    DeletionCancelled,
}

/// The address, the language and any code are determined when the mail is sent, so the job
/// stores none of them and a delay does not shorten the code's lifetime.
#[derive(Serialize, Deserialize)]
pub struct SendMail {
    user_id: Uuid,
    mail: Mail,
}

#[derive(Template)]
#[template(path = "mail.html")]
struct MailContent {
    locale: &'static str,
    subject: String,
    body: String,
    code: Option<String>,
    footer: String,
}

/// Call this in the transaction that causes the mail.
pub async fn enqueue_mail(
    connection: &mut DatabaseConnection,
    user_id: Uuid,
    mail: Mail,
) -> ApiResult<()> {
    enqueue_job(connection, &SendMail { user_id, mail }).await
}

impl Job for SendMail {
    const KIND: &str = "send_mail";

    async fn run(self, state: &AppState) -> anyhow::Result<()> {
        let recipient: Option<(String, Language)> = users::table
            .find(self.user_id)
            .select((users::email, users::language))
            .get_result(&mut state.database.get_connection().await?)
            .await
            .optional()?;
        let Some((email, language)) = recipient else {
            return Ok(());
        };
        let mut content = self.mail.translate_content(state, language);
        if let Some(purpose) = self.mail.get_code_purpose() {
            content.code = Some(issue_code(state, self.user_id, &email, purpose).await?);
        }
        let message = Message::builder()
            .from(state.config.mail_from.clone())
            .to(email.parse::<Address>()?.into())
            .message_id(Some(format!(
                "<{}@{}>",
                Uuid::new_v4(),
                state.config.mail_from.email.domain()
            )))
            .subject(&content.subject)
            .multipart(MultiPart::alternative_plain_html(
                content.format_text(),
                content.render()?,
            ))?;
        send_message(state, message).await
    }
}

// An SMTP reply can quote the recipient's address, so only its status code is logged.
async fn send_message(state: &AppState, message: Message) -> anyhow::Result<()> {
    match state.mailer.send(message).await {
        Ok(_) => Ok(()),
        Err(error) => match error.status().map(u16::from) {
            Some(status @ 550..=553) => {
                tracing::warn!(status, "the mail server refused the recipient");
                Ok(())
            }
            Some(status) => Err(anyhow!("the mail server answered {status}")),
            None => Err(error.into()),
        },
    }
}

impl Mail {
    fn get_code_purpose(&self) -> Option<CodePurpose> {
        match self {
            Self::EmailConfirmation => Some(CodePurpose::EmailConfirmation),
            Self::PasswordReset => Some(CodePurpose::PasswordReset),
            _ => None,
        }
    }

    fn translate_content(&self, state: &AppState, language: Language) -> MailContent {
        let (name, reason) = match self {
            Self::ListingApproved { listing_name }
            | Self::VerificationApproved { listing_name } => (listing_name.as_str(), ""),
            Self::ListingRejected {
                listing_name,
                reason,
            }
            | Self::VerificationRejected {
                listing_name,
                reason,
            } => (listing_name.as_str(), reason.as_str()),
            _ => ("", ""),
        };
        let (locale, mail_name): (&str, &str) = (language.get_code(), self.into());
        let body_key = format!("mail.{mail_name}.body");
        let public_url = state.config.public_url.as_str().trim_end_matches('/');
        let privacy_url = format!("{public_url}/legal/privacy?language={locale}");
        MailContent {
            locale,
            subject: language.translate(&format!("mail.{mail_name}.subject")),
            body: t!(&body_key, locale = locale, name = name, reason = reason).into_owned(),
            code: None,
            footer: t!("mail.footer", locale = locale, url = privacy_url).into_owned(),
        }
    }
}

impl MailContent {
    fn format_text(&self) -> String {
        let paragraphs = [
            Some(self.body.as_str()),
            self.code.as_deref(),
            Some(self.footer.as_str()),
        ];
        paragraphs
            .into_iter()
            .flatten()
            .collect::<Vec<_>>()
            .join("\n\n")
    }
}
