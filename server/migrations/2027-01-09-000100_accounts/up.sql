CREATE TYPE language AS ENUM ('en', 'fr', 'ht');
CREATE TYPE user_role AS ENUM ('member', 'moderator');
CREATE TYPE user_status AS ENUM ('active', 'suspended', 'deleted');
CREATE TYPE code_purpose AS ENUM ('email_confirmation', 'password_reset');
CREATE TYPE upload_purpose AS ENUM
    ('avatar', 'listing_photo', 'chat_image', 'proof_document', 'link_preview');

CREATE TABLE users (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email text NOT NULL UNIQUE,
    email_confirmed boolean NOT NULL DEFAULT false,
    -- NULL for an account that signs in with Apple only.
    password_hash text,
    -- Empty until onboarding is complete.
    display_name text NOT NULL DEFAULT '' CHECK (char_length(display_name) <= 40),
    -- display_name without case and accents.
    search_name text NOT NULL DEFAULT '',
    photo_id uuid,
    home_locality_id integer,
    -- The locality id of the home city's metro, or of the city itself outside a metro.
    home_area_id integer,
    home_city text,
    home_country text,
    language language NOT NULL DEFAULT 'en',
    chat_visible boolean NOT NULL DEFAULT false,
    -- Recorded only while chat_visible is true.
    last_active_at timestamptz,
    -- NULL while the invite gate is off.
    invite_gate_enabled_at timestamptz,
    invite_code text,
    sound_on boolean NOT NULL DEFAULT true,
    role user_role NOT NULL DEFAULT 'member',
    -- Separate columns, so that restoring a deleted account does not lift a suspension.
    suspended_at timestamptz,
    deleted_at timestamptz,
    status user_status NOT NULL GENERATED ALWAYS AS (
        CASE
            WHEN deleted_at IS NOT NULL THEN 'deleted'::user_status
            WHEN suspended_at IS NOT NULL THEN 'suspended'::user_status
            ELSE 'active'::user_status
        END
    ) STORED,
    -- True when reports or a moderator removed the user from search and Active nearby.
    hidden boolean NOT NULL DEFAULT false,
    active_listing_count integer NOT NULL DEFAULT 0 CHECK (active_listing_count >= 0),
    last_seen_version text,
    tutorials_seen text[] NOT NULL DEFAULT '{}',
    profile_update_done boolean NOT NULL DEFAULT true,
    terms_accepted_at timestamptz NOT NULL DEFAULT now(),
    created_at timestamptz NOT NULL DEFAULT now(),
    CHECK (invite_gate_enabled_at IS NULL OR invite_code IS NOT NULL)
);

CREATE INDEX users_deleted_at_idx ON users (deleted_at) WHERE deleted_at IS NOT NULL;

CREATE TABLE sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX sessions_user_id_idx ON sessions (user_id);
CREATE INDEX sessions_expires_at_idx ON sessions (expires_at);

CREATE TABLE refresh_tokens (
    token_hash bytea PRIMARY KEY,
    session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
    -- Using a token deletes the tokens of earlier generations.
    generation integer NOT NULL
);
CREATE INDEX refresh_tokens_session_id_idx ON refresh_tokens (session_id);

CREATE TABLE mailed_codes (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    purpose code_purpose NOT NULL,
    code_hash bytea NOT NULL,
    attempt_count integer NOT NULL,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, purpose)
);

CREATE TABLE apple_identities (
    -- The identity token's `sub` claim.
    subject text PRIMARY KEY,
    user_id uuid NOT NULL UNIQUE REFERENCES users ON DELETE CASCADE,
    -- Kept only to revoke the authorization when the account is deleted.
    refresh_token text
);

CREATE TABLE blocks (
    blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (blocker_id, blocked_id),
    CHECK (blocker_id <> blocked_id)
);
CREATE INDEX blocks_blocked_id_idx ON blocks (blocked_id, blocker_id);

CREATE TABLE uploads (
    id uuid PRIMARY KEY,
    owner_id uuid REFERENCES users ON DELETE SET NULL,
    purpose upload_purpose NOT NULL,
    content_type text NOT NULL,
    -- NULL for a PDF document.
    width integer,
    height integer,
    -- The number of rows that use the upload. A job deletes an upload that has none.
    reference_count integer NOT NULL DEFAULT 0 CHECK (reference_count >= 0),
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX uploads_owner_id_idx ON uploads (owner_id);

CREATE TABLE jobs (
    id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
    kind text NOT NULL,
    payload jsonb NOT NULL,
    recurring boolean NOT NULL DEFAULT false,
    run_at timestamptz NOT NULL DEFAULT now(),
    attempt_count integer NOT NULL DEFAULT 0,
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX jobs_run_at_idx ON jobs (run_at);
CREATE UNIQUE INDEX jobs_recurring_kind_idx ON jobs (kind) WHERE recurring;

-- Unlogged: losing the counters in a database crash only resets the limits.
CREATE UNLOGGED TABLE rate_limit_counters (
    key_hash bytea PRIMARY KEY,
    request_count integer NOT NULL,
    expires_at timestamptz NOT NULL
);
