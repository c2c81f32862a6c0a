-- The rows of the user $1, as one JSON object. One statement reads one consistent state.
-- Every column is named, so that a new one is exported only on purpose. Leave out credentials,
-- other users' names and content, and whatever shows who blocked or reported the user.
WITH account AS (
    SELECT id, email, email_confirmed, display_name, photo_id, home_city, home_country, language,
        chat_visible, last_active_at, invite_gate_enabled_at, sound_on, role, hidden, suspended_at,
        deleted_at, last_seen_version, tutorials_seen, terms_accepted_at, created_at,
        subject AS apple_identifier
    FROM users LEFT JOIN apple_identities ON user_id = id
    WHERE id = $1
), own_sessions AS (
    SELECT platform, created_at, expires_at
    FROM sessions LEFT JOIN devices ON session_id = id
    WHERE user_id = $1
), own_listings AS (
    SELECT id, name, category, affiliation, description, address, address_hidden, neighborhood,
        city, region, country, exact_lat, exact_lng, hours, booking_url, order_url, inquiry_url,
        phone, whatsapp, photo_ids, status, rejection_reason, verified, created_at, updated_at
    FROM listings JOIN listing_details ON listing_id = id
    WHERE owner_id = $1
), own_verification_requests AS (
    SELECT listing_id, document_id, note, status, rejection_reason, created_at
    FROM verification_requests
    WHERE listing_id IN (SELECT id FROM own_listings)
), own_reviews AS (
    SELECT listing_id, stars, text, status, created_at, edited_at FROM reviews WHERE author_id = $1
), own_replies AS (
    SELECT listing_id, reply_text AS text, replied_at AS created_at
    FROM reviews
    WHERE listing_id IN (SELECT id FROM own_listings) AND reply_text IS NOT NULL
), own_favorites AS (
    SELECT listing_id, created_at FROM favorites WHERE user_id = $1
), own_follows AS (
    SELECT followee_id, created_at FROM follows WHERE follower_id = $1
), own_blocks AS (
    SELECT blocked_id, created_at FROM blocks WHERE blocker_id = $1
), own_threads AS (
    SELECT id, title, body, status, created_at FROM threads WHERE author_id = $1
), own_comments AS (
    SELECT thread_id, text, status, created_at FROM comments WHERE author_id = $1
), own_conversations AS (
    SELECT id, conversation_type, name, role, hidden, joined_at
    FROM participants JOIN conversations ON id = conversation_id
    WHERE user_id = $1
), former_conversations AS (
    SELECT conversation_id AS id, was_removed FROM former_participants WHERE user_id = $1
), own_messages AS (
    -- A forward is another user's text.
    SELECT conversation_id, state, forwarded_from_id IS NOT NULL AS is_forward,
        CASE WHEN forwarded_from_id IS NULL THEN text END AS text,
        CASE WHEN forwarded_from_id IS NULL THEN details END AS details,
        created_at, edited_at
    FROM messages
    WHERE sender_id = $1
), own_reports AS (
    SELECT target_type, target_id, reason, note, reports.created_at
    FROM reports JOIN report_groups ON report_groups.id = group_id
    WHERE reporter_id = $1
), decisions AS (
    -- A dismissal would reveal a report that the user was never told of.
    SELECT kind, target_type, reason, created_at
    FROM moderation_actions
    WHERE author_id = $1 AND kind <> 'dismiss'
)
SELECT json_build_object(
    'account', (SELECT account FROM account),
    'sessions', ARRAY(SELECT item FROM own_sessions AS item ORDER BY created_at),
    'listings', ARRAY(SELECT item FROM own_listings AS item ORDER BY created_at),
    'verification_requests',
        ARRAY(SELECT item FROM own_verification_requests AS item ORDER BY created_at),
    'reviews', ARRAY(SELECT item FROM own_reviews AS item ORDER BY created_at),
    'replies', ARRAY(SELECT item FROM own_replies AS item ORDER BY created_at),
    'favorites', ARRAY(SELECT item FROM own_favorites AS item ORDER BY created_at),
    'follows', ARRAY(SELECT item FROM own_follows AS item ORDER BY created_at),
    'blocks', ARRAY(SELECT item FROM own_blocks AS item ORDER BY created_at),
    'threads', ARRAY(SELECT item FROM own_threads AS item ORDER BY created_at),
    'comments', ARRAY(SELECT item FROM own_comments AS item ORDER BY created_at),
    'conversations', ARRAY(SELECT item FROM own_conversations AS item ORDER BY joined_at),
    'former_conversations', ARRAY(SELECT item FROM former_conversations AS item ORDER BY id),
    'messages', ARRAY(SELECT item FROM own_messages AS item ORDER BY created_at),
    'reports', ARRAY(SELECT item FROM own_reports AS item ORDER BY created_at),
    'moderation_decisions', ARRAY(SELECT item FROM decisions AS item ORDER BY created_at)
) AS records
