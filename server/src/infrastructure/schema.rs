// @generated automatically by Diesel CLI.

pub mod sql_types {
    #[derive(diesel::query_builder::QueryId, diesel::sql_types::SqlType)]
    #[diesel(postgres_type(name = "code_purpose"))]
    pub struct CodePurpose;

    #[derive(diesel::query_builder::QueryId, diesel::sql_types::SqlType)]
    #[diesel(postgres_type(name = "content_status"))]
    pub struct ContentStatus;

    #[derive(diesel::query_builder::QueryId, diesel::sql_types::SqlType)]
    #[diesel(postgres_type(name = "conversation_type"))]
    pub struct ConversationType;

    #[derive(diesel::query_builder::QueryId, diesel::sql_types::SqlType)]
    #[diesel(postgres_type(name = "device_platform"))]
    pub struct DevicePlatform;

    #[derive(diesel::query_builder::QueryId, diesel::sql_types::SqlType)]
    #[diesel(postgres_type(name = "group_topic"))]
    pub struct GroupTopic;

    #[derive(diesel::query_builder::QueryId, diesel::sql_types::SqlType)]
    #[diesel(postgres_type(name = "language"))]
    pub struct Language;

    #[derive(diesel::query_builder::QueryId, diesel::sql_types::SqlType)]
    #[diesel(postgres_type(name = "listing_affiliation"))]
    pub struct ListingAffiliation;

    #[derive(diesel::query_builder::QueryId, diesel::sql_types::SqlType)]
    #[diesel(postgres_type(name = "listing_category"))]
    pub struct ListingCategory;

    #[derive(diesel::query_builder::QueryId, diesel::sql_types::SqlType)]
    #[diesel(postgres_type(name = "listing_status"))]
    pub struct ListingStatus;

    #[derive(diesel::query_builder::QueryId, diesel::sql_types::SqlType)]
    #[diesel(postgres_type(name = "message_state"))]
    pub struct MessageState;

    #[derive(diesel::query_builder::QueryId, diesel::sql_types::SqlType)]
    #[diesel(postgres_type(name = "moderation_action_kind"))]
    pub struct ModerationActionKind;

    #[derive(diesel::query_builder::QueryId, diesel::sql_types::SqlType)]
    #[diesel(postgres_type(name = "participant_role"))]
    pub struct ParticipantRole;

    #[derive(diesel::query_builder::QueryId, diesel::sql_types::SqlType)]
    #[diesel(postgres_type(name = "report_reason"))]
    pub struct ReportReason;

    #[derive(diesel::query_builder::QueryId, diesel::sql_types::SqlType)]
    #[diesel(postgres_type(name = "report_status"))]
    pub struct ReportStatus;

    #[derive(diesel::query_builder::QueryId, diesel::sql_types::SqlType)]
    #[diesel(postgres_type(name = "report_target_type"))]
    pub struct ReportTargetType;

    #[derive(diesel::query_builder::QueryId, diesel::sql_types::SqlType)]
    #[diesel(postgres_type(name = "upload_purpose"))]
    pub struct UploadPurpose;

    #[derive(diesel::query_builder::QueryId, diesel::sql_types::SqlType)]
    #[diesel(postgres_type(name = "user_role"))]
    pub struct UserRole;

    #[derive(diesel::query_builder::QueryId, diesel::sql_types::SqlType)]
    #[diesel(postgres_type(name = "user_status"))]
    pub struct UserStatus;

    #[derive(diesel::query_builder::QueryId, diesel::sql_types::SqlType)]
    #[diesel(postgres_type(name = "verification_status"))]
    pub struct VerificationStatus;
}

diesel::table! {
    apple_identities (subject) {
        subject -> Text,
        user_id -> Uuid,
        refresh_token -> Nullable<Text>,
    }
}

diesel::table! {
    blocks (blocker_id, blocked_id) {
        blocker_id -> Uuid,
        blocked_id -> Uuid,
        created_at -> Timestamptz,
    }
}

diesel::table! {
    use diesel::sql_types::*;
    use super::sql_types::ContentStatus;

    comments (id) {
        id -> Uuid,
        thread_id -> Uuid,
        author_id -> Nullable<Uuid>,
        text -> Text,
        status -> ContentStatus,
        created_at -> Timestamptz,
    }
}

diesel::table! {
    use diesel::sql_types::*;
    use super::sql_types::ConversationType;
    use super::sql_types::GroupTopic;

    conversations (id) {
        id -> Uuid,
        conversation_type -> ConversationType,
        name -> Nullable<Text>,
        search_name -> Nullable<Text>,
        topic -> Nullable<GroupTopic>,
        created_by -> Nullable<Uuid>,
        last_sequence -> Int8,
        revision -> Int8,
        last_message_at -> Timestamptz,
        created_at -> Timestamptz,
    }
}

diesel::table! {
    use diesel::sql_types::*;
    use super::sql_types::DevicePlatform;

    devices (push_token) {
        push_token -> Text,
        session_id -> Uuid,
        platform -> DevicePlatform,
        updated_at -> Timestamptz,
    }
}

diesel::table! {
    favorites (user_id, listing_id) {
        user_id -> Uuid,
        listing_id -> Int4,
        created_at -> Timestamptz,
    }
}

diesel::table! {
    follow_counts (user_id) {
        user_id -> Uuid,
        follower_count -> Int4,
        following_count -> Int4,
    }
}

diesel::table! {
    follows (follower_id, followee_id) {
        follower_id -> Uuid,
        followee_id -> Uuid,
        created_at -> Timestamptz,
    }
}

diesel::table! {
    former_participants (conversation_id, user_id) {
        conversation_id -> Uuid,
        user_id -> Uuid,
        was_removed -> Bool,
    }
}

diesel::table! {
    jobs (id) {
        id -> Int8,
        kind -> Text,
        payload -> Jsonb,
        recurring -> Bool,
        run_at -> Timestamptz,
        attempt_count -> Int4,
        created_at -> Timestamptz,
    }
}

diesel::table! {
    listing_changes (listing_id) {
        listing_id -> Int4,
        revision -> Int8,
    }
}

diesel::table! {
    listing_details (listing_id) {
        listing_id -> Int4,
        description -> Text,
        address -> Text,
        locality_id -> Int4,
        exact_lat -> Float8,
        exact_lng -> Float8,
        booking_url -> Nullable<Text>,
        order_url -> Nullable<Text>,
        inquiry_url -> Nullable<Text>,
        phone -> Nullable<Text>,
        whatsapp -> Nullable<Text>,
        approved -> Bool,
        rejection_reason -> Nullable<Text>,
        request_id -> Nullable<Uuid>,
    }
}

diesel::table! {
    use diesel::sql_types::*;
    use super::sql_types::ListingCategory;
    use super::sql_types::ListingAffiliation;
    use super::sql_types::ListingStatus;

    listings (id) {
        id -> Int4,
        owner_id -> Uuid,
        owner_active -> Bool,
        name -> Text,
        category -> ListingCategory,
        affiliation -> ListingAffiliation,
        neighborhood -> Nullable<Text>,
        city -> Text,
        region -> Text,
        country -> Text,
        metro -> Nullable<Text>,
        time_zone -> Text,
        address_hidden -> Bool,
        lat -> Float8,
        lng -> Float8,
        hours -> Nullable<Json>,
        photo_ids -> Array<Nullable<Uuid>>,
        aliases -> Text,
        status -> ListingStatus,
        verified -> Bool,
        rating_sum -> Int4,
        rating_count -> Int4,
        sort_key -> Int8,
        version -> Int4,
        created_at -> Timestamptz,
        updated_at -> Timestamptz,
        listed -> Bool,
        city_id -> Int4,
        search_version -> Int8,
    }
}

diesel::table! {
    use diesel::sql_types::*;
    use super::sql_types::CodePurpose;

    mailed_codes (user_id, purpose) {
        user_id -> Uuid,
        purpose -> CodePurpose,
        code_hash -> Bytea,
        attempt_count -> Int4,
        expires_at -> Timestamptz,
    }
}

diesel::table! {
    use diesel::sql_types::*;
    use super::sql_types::MessageState;

    messages (id) {
        id -> Uuid,
        conversation_id -> Uuid,
        sequence -> Int8,
        revision -> Int8,
        sender_id -> Nullable<Uuid>,
        state -> MessageState,
        text -> Text,
        details -> Jsonb,
        reply_to_id -> Nullable<Uuid>,
        forwarded_from_id -> Nullable<Uuid>,
        edited_at -> Nullable<Timestamptz>,
        created_at -> Timestamptz,
    }
}

diesel::table! {
    use diesel::sql_types::*;
    use super::sql_types::ModerationActionKind;
    use super::sql_types::ReportTargetType;

    moderation_actions (id) {
        id -> Uuid,
        moderator_id -> Nullable<Uuid>,
        kind -> ModerationActionKind,
        target_type -> ReportTargetType,
        target_id -> Text,
        author_id -> Nullable<Uuid>,
        reason -> Nullable<Text>,
        created_at -> Timestamptz,
    }
}

diesel::table! {
    online_sockets (user_id, socket_id) {
        user_id -> Uuid,
        socket_id -> Uuid,
        expires_at -> Timestamptz,
    }
}

diesel::table! {
    use diesel::sql_types::*;
    use super::sql_types::ParticipantRole;

    participants (conversation_id, user_id) {
        conversation_id -> Uuid,
        user_id -> Uuid,
        peer_id -> Nullable<Uuid>,
        role -> ParticipantRole,
        hidden -> Bool,
        join_sequence -> Int8,
        read_sequence -> Int8,
        history_version -> Int8,
        added_by -> Nullable<Uuid>,
        joined_at -> Timestamptz,
        activity_date -> Date,
    }
}

diesel::table! {
    rate_limit_counters (key_hash) {
        key_hash -> Bytea,
        request_count -> Int4,
        expires_at -> Timestamptz,
    }
}

diesel::table! {
    refresh_tokens (token_hash) {
        token_hash -> Bytea,
        session_id -> Uuid,
        generation -> Int4,
    }
}

diesel::table! {
    use diesel::sql_types::*;
    use super::sql_types::ReportTargetType;
    use super::sql_types::ReportStatus;

    report_groups (id) {
        id -> Uuid,
        target_type -> ReportTargetType,
        target_id -> Text,
        author_id -> Nullable<Uuid>,
        status -> ReportStatus,
        target_hidden -> Bool,
        report_count -> Int4,
        created_at -> Timestamptz,
        decided_at -> Nullable<Timestamptz>,
        dismissed_content_hash -> Nullable<Bytea>,
    }
}

diesel::table! {
    use diesel::sql_types::*;
    use super::sql_types::ReportReason;

    reports (id) {
        id -> Uuid,
        group_id -> Uuid,
        ordinal -> Int4,
        reporter_id -> Nullable<Uuid>,
        reason -> ReportReason,
        note -> Nullable<Text>,
        snapshot -> Nullable<Jsonb>,
        created_at -> Timestamptz,
    }
}

diesel::table! {
    review_star_counts (listing_id, stars) {
        listing_id -> Int4,
        stars -> Int4,
        review_count -> Int4,
    }
}

diesel::table! {
    use diesel::sql_types::*;
    use super::sql_types::ContentStatus;

    reviews (id) {
        id -> Uuid,
        listing_id -> Int4,
        author_id -> Uuid,
        author_active -> Bool,
        stars -> Int4,
        text -> Text,
        status -> ContentStatus,
        reply_text -> Nullable<Text>,
        replied_at -> Nullable<Timestamptz>,
        created_at -> Timestamptz,
        edited_at -> Nullable<Timestamptz>,
    }
}

diesel::table! {
    search_documents (listing_id) {
        listing_id -> Int4,
        lexemes -> Array<Nullable<Text>>,
    }
}

diesel::table! {
    sessions (id) {
        id -> Uuid,
        user_id -> Uuid,
        expires_at -> Timestamptz,
        created_at -> Timestamptz,
    }
}

diesel::table! {
    use diesel::sql_types::*;
    use super::sql_types::ContentStatus;

    threads (id) {
        id -> Uuid,
        author_id -> Nullable<Uuid>,
        title -> Text,
        body -> Text,
        status -> ContentStatus,
        comment_count -> Int4,
        last_activity_at -> Timestamptz,
        created_at -> Timestamptz,
    }
}

diesel::table! {
    use diesel::sql_types::*;
    use super::sql_types::UploadPurpose;

    uploads (id) {
        id -> Uuid,
        owner_id -> Nullable<Uuid>,
        purpose -> UploadPurpose,
        content_type -> Text,
        width -> Nullable<Int4>,
        height -> Nullable<Int4>,
        reference_count -> Int4,
        created_at -> Timestamptz,
    }
}

diesel::table! {
    user_name_words (word, user_id) {
        word -> Text,
        user_id -> Uuid,
        previous_word -> Text,
        all_words -> Text,
    }
}

diesel::table! {
    use diesel::sql_types::*;
    use super::sql_types::Language;
    use super::sql_types::UserRole;
    use super::sql_types::UserStatus;

    users (id) {
        id -> Uuid,
        email -> Text,
        email_confirmed -> Bool,
        password_hash -> Nullable<Text>,
        display_name -> Text,
        search_name -> Text,
        photo_id -> Nullable<Uuid>,
        home_locality_id -> Nullable<Int4>,
        home_area_id -> Nullable<Int4>,
        home_city -> Nullable<Text>,
        home_country -> Nullable<Text>,
        language -> Language,
        chat_visible -> Bool,
        last_active_at -> Nullable<Timestamptz>,
        invite_gate_enabled_at -> Nullable<Timestamptz>,
        invite_code -> Nullable<Text>,
        sound_on -> Bool,
        role -> UserRole,
        suspended_at -> Nullable<Timestamptz>,
        deleted_at -> Nullable<Timestamptz>,
        status -> UserStatus,
        hidden -> Bool,
        active_listing_count -> Int4,
        last_seen_version -> Nullable<Text>,
        tutorials_seen -> Array<Nullable<Text>>,
        profile_update_done -> Bool,
        terms_accepted_at -> Timestamptz,
        created_at -> Timestamptz,
    }
}

diesel::table! {
    use diesel::sql_types::*;
    use super::sql_types::VerificationStatus;

    verification_requests (id) {
        id -> Uuid,
        listing_id -> Int4,
        document_id -> Nullable<Uuid>,
        status -> VerificationStatus,
        note -> Nullable<Text>,
        rejection_reason -> Nullable<Text>,
        created_at -> Timestamptz,
    }
}

diesel::joinable!(apple_identities -> users (user_id));
diesel::joinable!(comments -> threads (thread_id));
diesel::joinable!(comments -> users (author_id));
diesel::joinable!(conversations -> users (created_by));
diesel::joinable!(devices -> sessions (session_id));
diesel::joinable!(favorites -> listings (listing_id));
diesel::joinable!(favorites -> users (user_id));
diesel::joinable!(follow_counts -> users (user_id));
diesel::joinable!(former_participants -> conversations (conversation_id));
diesel::joinable!(former_participants -> users (user_id));
diesel::joinable!(listing_details -> listings (listing_id));
diesel::joinable!(listings -> users (owner_id));
diesel::joinable!(mailed_codes -> users (user_id));
diesel::joinable!(messages -> conversations (conversation_id));
diesel::joinable!(messages -> users (sender_id));
diesel::joinable!(online_sockets -> users (user_id));
diesel::joinable!(participants -> conversations (conversation_id));
diesel::joinable!(refresh_tokens -> sessions (session_id));
diesel::joinable!(report_groups -> users (author_id));
diesel::joinable!(reports -> report_groups (group_id));
diesel::joinable!(reports -> users (reporter_id));
diesel::joinable!(review_star_counts -> listings (listing_id));
diesel::joinable!(reviews -> listings (listing_id));
diesel::joinable!(reviews -> users (author_id));
diesel::joinable!(search_documents -> listings (listing_id));
diesel::joinable!(sessions -> users (user_id));
diesel::joinable!(threads -> users (author_id));
diesel::joinable!(uploads -> users (owner_id));
diesel::joinable!(user_name_words -> users (user_id));
diesel::joinable!(verification_requests -> listings (listing_id));
diesel::joinable!(verification_requests -> uploads (document_id));

diesel::allow_tables_to_appear_in_same_query!(
    apple_identities,
    blocks,
    comments,
    conversations,
    devices,
    favorites,
    follow_counts,
    follows,
    former_participants,
    jobs,
    listing_changes,
    listing_details,
    listings,
    mailed_codes,
    messages,
    moderation_actions,
    online_sockets,
    participants,
    rate_limit_counters,
    refresh_tokens,
    report_groups,
    reports,
    review_star_counts,
    reviews,
    search_documents,
    sessions,
    threads,
    uploads,
    user_name_words,
    users,
    verification_requests,
);
