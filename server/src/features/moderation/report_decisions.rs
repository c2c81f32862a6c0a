use diesel_async::AsyncConnection;
use uuid::Uuid;

use super::{
    action_log::{ModerationActionKind, NewAction, record_action},
    own_content::require_impartial_moderator,
    suspensions::start_suspension,
};
use crate::{
    features::{
        access::Viewer,
        mail::Mail,
        reports::{
            ReportGroupRow, ReportStatus, Target, close_group, lock_group, set_target_hidden,
        },
    },
    infrastructure::{
        database::DatabaseConnection,
        error::{ApiError, ApiResult, ErrorCode},
        event_bus::Event,
        state::AppState,
    },
};

#[derive(Clone, Copy, Debug)]
pub enum Decision {
    Dismiss,
    Hide,
    Suspend,
    Restore,
}

/// The transaction of one decision, which holds the lock on `group`.
struct DecisionContext<'a> {
    connection: &'a mut DatabaseConnection,
    moderator: &'a Viewer,
    group: ReportGroupRow,
    events: Vec<Event>,
}

/// Applies `decision` once. The second of two moderators gets `already_decided`.
pub async fn decide_group(
    state: &AppState,
    moderator: &Viewer,
    group_id: Uuid,
    decision: Decision,
) -> ApiResult<()> {
    let mut connection = state.database.get_connection().await?;
    let events = connection
        .transaction(async |connection| {
            let group = lock_group(connection, group_id).await?;
            require_applicable_decision(&group, decision)?;
            require_impartial_moderator(connection, moderator, group.author_id).await?;
            let mut context = DecisionContext {
                connection,
                moderator,
                group,
                events: Vec::new(),
            };
            match decision {
                Decision::Dismiss => context.dismiss_group(ModerationActionKind::Dismiss).await?,
                Decision::Restore => context.dismiss_group(ModerationActionKind::Restore).await?,
                Decision::Hide => context.hide_target().await?,
                Decision::Suspend => context.suspend_author().await?,
            }
            ApiResult::Ok(context.events)
        })
        .await?;
    for event in events {
        state.event_bus.publish_event(event);
    }
    Ok(())
}

fn require_applicable_decision(group: &ReportGroupRow, decision: Decision) -> ApiResult<()> {
    let is_applicable = match decision {
        Decision::Restore => group.status == ReportStatus::Actioned && group.target_hidden,
        _ => group.status == ReportStatus::Open,
    };
    if is_applicable {
        return Ok(());
    }
    let detail = format!(
        "{decision:?} does not apply to a group with status {:?}",
        group.status
    );
    Err(ApiError::new(ErrorCode::AlreadyDecided, detail))
}

impl DecisionContext<'_> {
    async fn dismiss_group(&mut self, kind: ModerationActionKind) -> ApiResult<()> {
        if self.restore_target().await? {
            self.group
                .mail_author(self.connection, Mail::ContentRestored)
                .await?;
        }
        close_group(self.connection, &self.group, ReportStatus::Dismissed, false).await?;
        self.log_action(kind).await
    }

    async fn hide_target(&mut self) -> ApiResult<()> {
        let Self {
            connection,
            group,
            events,
            ..
        } = self;
        let is_hidden = group.target_hidden
            || set_target_hidden(connection, group.target, true, events).await?;
        if is_hidden {
            group.mail_author(connection, Mail::ContentRemoved).await?;
        }
        close_group(connection, group, ReportStatus::Actioned, is_hidden).await?;
        self.log_action(ModerationActionKind::Hide).await
    }

    async fn suspend_author(&mut self) -> ApiResult<()> {
        let author_id = self
            .group
            .author_id
            .ok_or_else(|| ApiError::not_found("user"))?;
        start_suspension(self.connection, self.moderator, author_id, &mut self.events).await?;
        if self.group.target != Target::User(author_id) {
            return self.hide_target().await;
        }
        // The suspension hides the profile by itself, so lifting it must be enough to undo this.
        self.restore_target().await?;
        close_group(self.connection, &self.group, ReportStatus::Actioned, false).await
    }

    /// Undoes only this group's hiding, never that of an earlier decision.
    async fn restore_target(&mut self) -> ApiResult<bool> {
        Ok(self.group.target_hidden
            && set_target_hidden(self.connection, self.group.target, false, &mut self.events)
                .await?)
    }

    async fn log_action(&mut self, kind: ModerationActionKind) -> ApiResult<()> {
        let action = NewAction {
            kind,
            target: self.group.target,
            author_id: self.group.author_id,
            reason: None,
        };
        record_action(self.connection, self.moderator, action).await
    }
}
