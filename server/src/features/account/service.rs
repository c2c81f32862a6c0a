use chrono::{DateTime, Utc};
use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use uuid::Uuid;

use super::{CurrentUser, invite_code::generate_invite_code, models::UpdateUserRequest};
use crate::{
    features::{
        gazetteer::get_gazetteer,
        uploads::{UploadPurpose, replace_uploads},
    },
    infrastructure::{
        database::DatabaseConnection,
        error::{ApiError, ApiResult},
        language::Language,
        schema::users,
        text::fold_text,
    },
};

#[derive(AsChangeset)]
#[diesel(table_name = users)]
struct UserChanges {
    search_name: Option<String>,
    display_name: Option<String>,
    photo_id: Option<Option<Uuid>>,
    language: Language,
    chat_visible: Option<bool>,
    last_active_at: Option<Option<DateTime<Utc>>>,
    invite_gate_enabled_at: Option<Option<DateTime<Utc>>>,
    invite_code: Option<String>,
    sound_on: Option<bool>,
    last_seen_version: Option<String>,
    tutorials_seen: Option<Vec<String>>,
}

#[derive(Default, AsChangeset)]
#[diesel(table_name = users, treat_none_as_null = true)]
struct HomeChanges {
    home_locality_id: Option<i32>,
    home_area_id: Option<i32>,
    home_city: Option<String>,
    home_country: Option<String>,
}

pub async fn load_current_user(
    connection: &mut DatabaseConnection,
    user_id: Uuid,
) -> QueryResult<CurrentUser> {
    users::table
        .find(user_id)
        .select(CurrentUser::as_select())
        .get_result(connection)
        .await
}

/// Call this in a transaction.
pub async fn update_user(
    connection: &mut DatabaseConnection,
    user_id: Uuid,
    request: UpdateUserRequest,
    language: Language,
) -> ApiResult<CurrentUser> {
    let home_changes = request
        .home_locality_id
        .map(|id| resolve_home(id, language))
        .transpose()?;
    let user: CurrentUser = users::table
        .find(user_id)
        .select(CurrentUser::as_select())
        .for_no_key_update()
        .get_result(connection)
        .await?;
    if let Some(photo_id) = request.photo_id {
        let (old_ids, new_ids) = (user.photo_id.as_slice(), photo_id.as_slice());
        replace_uploads(connection, user_id, UploadPurpose::Avatar, old_ids, new_ids).await?;
    }

    // Repeating `inviteGateOn: true` must not move the time that follows are compared with.
    let gate_change = request
        .invite_gate_on
        .filter(|is_on| *is_on != user.invite_gate_on);
    let needs_invite_code = gate_change == Some(true) && user.invite_code.is_none();
    let changes = UserChanges {
        search_name: request.display_name.as_deref().map(fold_text),
        display_name: request.display_name.map(String::from),
        photo_id: request.photo_id,
        language: request.language.unwrap_or(user.language),
        chat_visible: request.chat_visible,
        last_active_at: request
            .chat_visible
            .map(|is_visible| is_visible.then(Utc::now)),
        invite_gate_enabled_at: gate_change.map(|is_on| is_on.then(Utc::now)),
        invite_code: needs_invite_code.then(generate_invite_code),
        sound_on: request.sound_on,
        last_seen_version: request.last_seen_version.map(String::from),
        tutorials_seen: request
            .tutorials_seen
            .map(|names| names.into_iter().map(String::from).collect()),
    };
    Ok(diesel::update(users::table.find(user_id))
        .set((changes, home_changes))
        .returning(CurrentUser::as_returning())
        .get_result(connection)
        .await?)
}

fn resolve_home(locality_id: Option<i32>, language: Language) -> ApiResult<HomeChanges> {
    let Some(locality_id) = locality_id else {
        return Ok(HomeChanges::default());
    };
    let locality = get_gazetteer().find_locality(locality_id).ok_or_else(|| {
        ApiError::invalid_field("homeLocalityId", language.translate("validation.locality"))
    })?;
    Ok(HomeChanges {
        home_locality_id: Some(locality.id),
        home_area_id: Some(locality.metro_id.unwrap_or(locality.city_id)),
        home_city: Some(locality.city),
        home_country: Some(locality.country),
    })
}
