//! Who may add whom to a group.

use diesel::{dsl::exists, prelude::*};
use diesel_async::RunQueryDsl;
use uuid::Uuid;

use super::{
    groups::{load_participant_ids, lock_group},
    models::MAX_GROUP_SIZE,
};
use crate::{
    features::{
        access::{Viewer, is_user_visible},
        chat::membership::ParticipantRole,
    },
    infrastructure::{
        database::DatabaseConnection,
        error::{ApiError, ApiResult, ErrorCode, FieldError},
        language::Language,
        schema::{follows, former_participants, participants, users},
    },
};

#[derive(Queryable)]
struct Invitee {
    id: Uuid,
    is_participant: bool,
    is_gated: bool,
    follows_inviter: bool,
    /// None unless the user is a former participant.
    was_removed: Option<bool>,
}

impl Invitee {
    fn accepts_invite(&self, inviter_role: ParticipantRole) -> bool {
        let may_return = match self.was_removed {
            None => true,
            Some(true) => inviter_role == ParticipantRole::Admin,
            Some(false) => self.follows_inviter,
        };
        self.is_participant || (may_return && (!self.is_gated || self.follows_inviter))
    }
}

/// Adds all of `user_ids` or fails. Current participants are skipped. Call this in a transaction.
pub async fn add_participants(
    connection: &mut DatabaseConnection,
    group_id: Uuid,
    inviter: &Viewer,
    user_ids: &[Uuid],
    language: Language,
) -> ApiResult<()> {
    let membership = lock_group(connection, group_id, inviter.user_id).await?;
    let mut invitees = load_visible_invitees(connection, group_id, inviter, user_ids).await?;
    invitees.retain(|invitee| invitee.accepts_invite(membership.role));
    require_all_accepted(user_ids, &invitees, language)?;

    let rows = user_ids.iter().map(|&user_id| {
        (
            participants::conversation_id.eq(group_id),
            participants::user_id.eq(user_id),
            participants::join_sequence.eq(membership.last_sequence),
            participants::read_sequence.eq(membership.last_sequence),
            participants::added_by.eq(inviter.user_id),
        )
    });
    diesel::insert_into(participants::table)
        .values(rows.collect::<Vec<_>>())
        .on_conflict_do_nothing()
        .execute(connection)
        .await?;
    let group_size = load_participant_ids(connection, group_id).await?.len();
    if group_size > MAX_GROUP_SIZE {
        let detail = format!("a group must have at most {MAX_GROUP_SIZE} participants");
        return Err(ApiError::new(ErrorCode::GroupFull, detail));
    }
    diesel::delete(former_participants::table)
        .filter(former_participants::conversation_id.eq(group_id))
        .filter(former_participants::user_id.eq_any(user_ids))
        .execute(connection)
        .await?;
    Ok(())
}

async fn load_visible_invitees(
    connection: &mut DatabaseConnection,
    group_id: Uuid,
    inviter: &Viewer,
    user_ids: &[Uuid],
) -> QueryResult<Vec<Invitee>> {
    let participation = participants::table
        .filter(participants::conversation_id.eq(group_id))
        .filter(participants::user_id.eq(users::id));
    let follow = follows::table
        .filter(follows::follower_id.eq(users::id))
        .filter(follows::followee_id.eq(inviter.user_id));
    let was_removed = former_participants::table
        .filter(former_participants::conversation_id.eq(group_id))
        .filter(former_participants::user_id.eq(users::id))
        .select(former_participants::was_removed);
    users::table
        .filter(users::id.eq_any(user_ids))
        .filter(is_user_visible(inviter))
        .select((
            users::id,
            exists(participation),
            users::invite_gate_enabled_at.is_not_null(),
            exists(follow),
            was_removed.single_value(),
        ))
        .load(connection)
        .await
}

/// Every refusal looks the same, so the inviter cannot tell a block from a missing account.
fn require_all_accepted(
    user_ids: &[Uuid],
    accepted: &[Invitee],
    language: Language,
) -> ApiResult<()> {
    let code = ErrorCode::InviteRefused;
    let field_errors: Vec<FieldError> = user_ids
        .iter()
        .enumerate()
        .filter(|(_, user_id)| !accepted.iter().any(|invitee| invitee.id == **user_id))
        .map(|(index, _)| FieldError {
            field: format!("userIds[{index}]"),
            message: language.translate(&code.get_message_key()),
        })
        .collect();
    if field_errors.is_empty() {
        return Ok(());
    }
    Err(ApiError {
        field_errors,
        ..ApiError::new(code, "userIds names a user whom the viewer may not invite")
    })
}
