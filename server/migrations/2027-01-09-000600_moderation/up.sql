CREATE TYPE report_target_type AS ENUM
    ('user', 'listing', 'review', 'message', 'thread', 'comment');
CREATE TYPE report_reason AS ENUM ('spam', 'harassment', 'false_info', 'other');
CREATE TYPE report_status AS ENUM ('open', 'actioned', 'dismissed');
CREATE TYPE moderation_action_kind AS ENUM (
    'approve_listing', 'reject_listing', 'approve_verification', 'reject_verification',
    'dismiss', 'hide', 'restore', 'suspend', 'unsuspend'
);

CREATE INDEX users_suspended_at_idx ON users (suspended_at, id) WHERE suspended_at IS NOT NULL;

-- The reports on one target that one decision settles.
CREATE TABLE report_groups (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    target_type report_target_type NOT NULL,
    -- Not a foreign key: deleting the target must not delete the evidence.
    target_id text NOT NULL,
    -- NULL when the author was purged before the first report.
    author_id uuid REFERENCES users ON DELETE CASCADE,
    status report_status NOT NULL DEFAULT 'open',
    -- Whether this group hid the target: automatically while open, by a moderator once actioned.
    target_hidden boolean NOT NULL DEFAULT false,
    report_count integer NOT NULL DEFAULT 0,
    created_at timestamptz NOT NULL DEFAULT now(),
    decided_at timestamptz,
    -- The target's content at the dismissal. Reports cannot hide that content again.
    dismissed_content_hash bytea,
    CHECK ((status = 'open') = (decided_at IS NULL))
);
CREATE UNIQUE INDEX report_groups_open_target_idx ON report_groups (target_type, target_id)
    WHERE decided_at IS NULL;
CREATE INDEX report_groups_target_idx ON report_groups (target_type, target_id);
CREATE INDEX report_groups_queue_idx ON report_groups (status, target_hidden, created_at, id);
CREATE INDEX report_groups_hidden_idx ON report_groups (decided_at, id) WHERE target_hidden;
CREATE INDEX report_groups_author_id_idx ON report_groups (author_id);

CREATE TABLE reports (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    group_id uuid NOT NULL REFERENCES report_groups ON DELETE CASCADE,
    -- 1 for the group's first report.
    ordinal integer NOT NULL,
    reporter_id uuid REFERENCES users ON DELETE SET NULL,
    reason report_reason NOT NULL,
    note text CHECK (char_length(note) BETWEEN 1 AND 500),
    -- The content as it was when reported. NULL after the decision.
    snapshot jsonb,
    created_at timestamptz NOT NULL DEFAULT now(),
    UNIQUE (group_id, ordinal),
    UNIQUE (reporter_id, group_id)
);

-- The log refers to users and listings by id only, so it holds no name after a purge.
CREATE TABLE moderation_actions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    moderator_id uuid REFERENCES users ON DELETE SET NULL,
    kind moderation_action_kind NOT NULL,
    target_type report_target_type NOT NULL,
    target_id text NOT NULL,
    author_id uuid REFERENCES users ON DELETE SET NULL,
    reason text,
    -- clock_timestamp keeps the order of the actions of one transaction.
    created_at timestamptz NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX moderation_actions_created_at_idx ON moderation_actions (created_at, id);
CREATE INDEX moderation_actions_moderator_id_idx ON moderation_actions (moderator_id);
CREATE INDEX moderation_actions_author_id_idx ON moderation_actions (author_id);

-- A reason is addressed to the author and may name them.
CREATE FUNCTION clear_action_reason() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    NEW.reason := NULL;
    RETURN NEW;
END $$;
CREATE TRIGGER clear_action_reason BEFORE UPDATE OF author_id ON moderation_actions
    FOR EACH ROW WHEN (NEW.author_id IS NULL) EXECUTE FUNCTION clear_action_reason();
