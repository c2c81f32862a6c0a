CREATE TYPE conversation_type AS ENUM ('direct', 'group');
CREATE TYPE group_topic AS ENUM ('neighborhood', 'industry', 'interest');
CREATE TYPE participant_role AS ENUM ('admin', 'member');
CREATE TYPE message_state AS ENUM ('sent', 'deleted', 'hidden');
CREATE TYPE device_platform AS ENUM ('ios', 'android');

-- Every message updates its conversation. The free space, and the absence of an index on the
-- updated columns, keep those updates within their page.
CREATE TABLE conversations (
    id uuid PRIMARY KEY,
    conversation_type conversation_type NOT NULL,
    name text,
    -- name without case and accents.
    search_name text,
    topic group_topic,
    created_by uuid REFERENCES users ON DELETE SET NULL,
    last_sequence bigint NOT NULL DEFAULT 0,
    revision bigint NOT NULL DEFAULT 0,
    last_message_at timestamptz NOT NULL DEFAULT now(),
    created_at timestamptz NOT NULL DEFAULT now(),
    CHECK (num_nonnulls(name, search_name, topic) = CASE conversation_type WHEN 'group' THEN 3 ELSE 0 END)
) WITH (fillfactor = 70);
CREATE INDEX conversations_created_by_idx ON conversations (created_by);

CREATE SEQUENCE history_versions;

CREATE TABLE participants (
    conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- The other user of a direct conversation.
    peer_id uuid REFERENCES users ON DELETE SET NULL,
    role participant_role NOT NULL DEFAULT 'member',
    hidden boolean NOT NULL DEFAULT false,
    -- The participant may read the messages after this sequence.
    join_sequence bigint NOT NULL DEFAULT 0,
    read_sequence bigint NOT NULL DEFAULT 0,
    -- Increases when the messages that the participant's devices have cached become invalid.
    history_version bigint NOT NULL DEFAULT nextval('history_versions'),
    added_by uuid REFERENCES users ON DELETE SET NULL,
    joined_at timestamptz NOT NULL DEFAULT clock_timestamp(),
    PRIMARY KEY (conversation_id, user_id),
    -- One direct conversation per pair of users.
    UNIQUE (user_id, peer_id),
    CHECK (user_id <> peer_id),
    CHECK (read_sequence >= join_sequence)
) WITH (fillfactor = 85);
CREATE INDEX participants_peer_id_idx ON participants (peer_id) WHERE peer_id IS NOT NULL;
CREATE INDEX participants_added_by_idx ON participants (added_by) WHERE added_by IS NOT NULL;

CREATE TABLE former_participants (
    conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- False if the user left.
    was_removed boolean NOT NULL,
    PRIMARY KEY (conversation_id, user_id)
);
CREATE INDEX former_participants_user_id_idx ON former_participants (user_id);

CREATE TABLE messages (
    id uuid PRIMARY KEY,
    conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
    sequence bigint NOT NULL,
    revision bigint NOT NULL,
    sender_id uuid REFERENCES users ON DELETE SET NULL,
    state message_state NOT NULL,
    text text NOT NULL CHECK (char_length(text) <= 4000),
    -- Mentions, images and the link preview.
    details jsonb NOT NULL,
    -- No foreign keys: a message is removed only with its conversation, and a forward keeps its
    -- mark after that.
    reply_to_id uuid,
    forwarded_from_id uuid,
    edited_at timestamptz,
    created_at timestamptz NOT NULL,
    UNIQUE (conversation_id, sequence),
    UNIQUE (conversation_id, revision),
    CHECK (state <> 'deleted' OR (text = '' AND details = '{}'))
);
CREATE INDEX messages_sender_id_idx ON messages (sender_id);

-- The open sockets of users with chat visibility on. A row expires unless its socket renews it,
-- so an instance that crashes leaves nobody online.
CREATE UNLOGGED TABLE online_sockets (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    socket_id uuid NOT NULL,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, socket_id)
);

CREATE TABLE devices (
    push_token text PRIMARY KEY,
    session_id uuid NOT NULL UNIQUE REFERENCES sessions ON DELETE CASCADE,
    platform device_platform NOT NULL,
    updated_at timestamptz NOT NULL
);

-- Inserts or updates a JSON array of message rows, and advances their conversations' counters.
-- The caller must hold the locks of those conversations.
CREATE FUNCTION save_messages(rows_json text) RETURNS boolean LANGUAGE plpgsql AS $$
BEGIN
    WITH saved AS (
        INSERT INTO messages
        SELECT * FROM json_populate_recordset(NULL::messages, rows_json::json)
        ON CONFLICT (conversation_id, sequence) DO UPDATE SET
            revision = excluded.revision,
            state = excluded.state,
            text = excluded.text,
            details = excluded.details,
            reply_to_id = excluded.reply_to_id,
            forwarded_from_id = excluded.forwarded_from_id,
            edited_at = excluded.edited_at
        RETURNING conversation_id, sequence, revision, created_at
    ), latest AS (
        SELECT conversation_id, max(sequence) AS sequence, max(revision) AS revision,
            max(created_at) AS created_at
        FROM saved
        GROUP BY conversation_id
    )
    UPDATE conversations SET
        last_sequence = greatest(last_sequence, latest.sequence),
        revision = latest.revision,
        last_message_at = greatest(last_message_at, latest.created_at)
    FROM latest
    WHERE id = latest.conversation_id;
    RETURN FOUND;
END $$;

-- Counts up to max_count among the last 1,000 messages, so the cost is independent of the history.
CREATE FUNCTION count_unread_messages(
    target_id uuid, read_sequence bigint, last_sequence bigint, excluded_sender_ids uuid[],
    max_count integer
) RETURNS integer LANGUAGE plpgsql STABLE AS $$
BEGIN
    IF read_sequence >= last_sequence THEN
        RETURN 0;
    END IF;
    RETURN (
        SELECT count(*) FROM (
            SELECT FROM messages
            WHERE conversation_id = target_id
                AND sequence > greatest(read_sequence, last_sequence - 1000)
                AND state = 'sent'
                AND (sender_id = ANY (excluded_sender_ids)) IS NOT TRUE
            ORDER BY sequence DESC
            LIMIT max_count
        ) AS unread
    );
END $$;

CREATE FUNCTION is_user_online(target_id uuid) RETURNS boolean LANGUAGE plpgsql STABLE STRICT AS $$
BEGIN
    RETURN EXISTS (SELECT FROM online_sockets WHERE user_id = target_id AND expires_at > now());
END $$;

-- The conversations that can hold messages of the user.
CREATE FUNCTION list_conversation_ids(target_id uuid) RETURNS uuid[] LANGUAGE sql STABLE
RETURN ARRAY(
    SELECT conversation_id FROM participants WHERE user_id = target_id
    UNION ALL
    SELECT conversation_id FROM former_participants WHERE user_id = target_id
);

-- Promotes the longest-standing active participant of a group that has no active admin.
CREATE FUNCTION ensure_group_admin(group_id uuid) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
    PERFORM FROM conversations WHERE id = group_id AND conversation_type = 'group' FOR NO KEY UPDATE;
    IF FOUND THEN
        UPDATE participants SET role = 'admin'
        WHERE conversation_id = group_id AND role <> 'admin' AND user_id = (
            SELECT candidate.user_id
            FROM participants AS candidate JOIN users ON users.id = candidate.user_id
            WHERE candidate.conversation_id = group_id AND users.status = 'active'
            ORDER BY candidate.role = 'admin' DESC, candidate.joined_at
            LIMIT 1
        );
    END IF;
END $$;

CREATE FUNCTION replace_departed_admin() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM ensure_group_admin(OLD.conversation_id);
    RETURN NULL;
END $$;

CREATE TRIGGER replace_departed_admin AFTER DELETE ON participants
FOR EACH ROW WHEN (OLD.role = 'admin') EXECUTE FUNCTION replace_departed_admin();

CREATE FUNCTION apply_status_to_conversations() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    conversation_ids uuid[] := list_conversation_ids(NEW.id);
BEGIN
    PERFORM ensure_group_admin(id) FROM unnest(conversation_ids) AS id ORDER BY id;
    IF 'deleted' IN (OLD.status, NEW.status) THEN
        UPDATE participants SET history_version = DEFAULT
        WHERE conversation_id = ANY (conversation_ids);
    END IF;
    RETURN NULL;
END $$;

CREATE TRIGGER apply_status_to_conversations AFTER UPDATE ON users
FOR EACH ROW WHEN (OLD.status <> NEW.status) EXECUTE FUNCTION apply_status_to_conversations();

-- Invalidates the history that the two users share, and hides the blocker's direct conversation.
CREATE FUNCTION apply_block_to_conversations() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    blocker_id uuid := coalesce(NEW.blocker_id, OLD.blocker_id);
    blocked_id uuid := coalesce(NEW.blocked_id, OLD.blocked_id);
    blocker_conversation_ids uuid[] := list_conversation_ids(blocker_id);
    blocked_conversation_ids uuid[] := list_conversation_ids(blocked_id);
BEGIN
    UPDATE participants SET
        history_version = DEFAULT,
        hidden = hidden OR (TG_OP = 'INSERT' AND peer_id IS NOT DISTINCT FROM blocked_id)
    WHERE (conversation_id, user_id) IN (
        SELECT conversation_id, user_id FROM participants
        WHERE (user_id = blocker_id AND conversation_id = ANY (blocked_conversation_ids))
            OR (user_id = blocked_id AND conversation_id = ANY (blocker_conversation_ids))
        -- A fixed lock order, for two users who block each other at once.
        ORDER BY conversation_id, user_id
        FOR NO KEY UPDATE
    );
    RETURN NULL;
END $$;

CREATE TRIGGER apply_block_to_conversations AFTER INSERT OR DELETE ON blocks
FOR EACH ROW EXECUTE FUNCTION apply_block_to_conversations();

-- The purge deletes a user's uploads, so their messages must stop referring to them.
CREATE FUNCTION remove_purged_images() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    NEW.details := (NEW.details - 'images') #- '{link_preview,image_id}';
    IF NEW.text = '' THEN
        NEW.state := 'deleted';
    END IF;
    RETURN NEW;
END $$;

CREATE TRIGGER remove_purged_images BEFORE UPDATE OF sender_id ON messages
FOR EACH ROW WHEN (NEW.sender_id IS NULL AND NEW.forwarded_from_id IS NULL)
EXECUTE FUNCTION remove_purged_images();
