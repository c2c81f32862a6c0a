//! What the operator's subcommands need from an account.

use anyhow::Context;
use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use uuid::Uuid;

use super::{CurrentUser, Email};
use crate::{
    features::access::UserRole,
    infrastructure::{database::DatabaseConnection, schema::users, text::Text},
};

pub async fn find_user_by_email(
    connection: &mut DatabaseConnection,
    email: &str,
) -> anyhow::Result<CurrentUser> {
    let email = Email::from(Text::try_from(email.to_owned()).map_err(anyhow::Error::msg)?);
    users::table
        .filter(users::email.eq(email.as_str()))
        .select(CurrentUser::as_select())
        .get_result(connection)
        .await
        .optional()?
        .with_context(|| format!("no user has the email {}", email.as_str()))
}

pub async fn set_user_role(
    connection: &mut DatabaseConnection,
    user_id: Uuid,
    role: UserRole,
) -> QueryResult<usize> {
    diesel::update(users::table.find(user_id))
        .set(users::role.eq(role))
        .execute(connection)
        .await
}
