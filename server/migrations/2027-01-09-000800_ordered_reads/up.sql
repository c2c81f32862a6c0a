CREATE FUNCTION to_utc_date(instant timestamptz) RETURNS date LANGUAGE sql IMMUTABLE
RETURN (instant AT TIME ZONE 'UTC')::date;

-- The day of the conversation's last message, or of joining if that is later. Its index lets a
-- page of conversations stop after a few days. An index on the exact time would cost a write per
-- participant on every message, where this costs one a day.
ALTER TABLE participants ADD COLUMN activity_date date NOT NULL DEFAULT to_utc_date(now());
UPDATE participants SET activity_date = to_utc_date(greatest(last_message_at, joined_at))
FROM conversations WHERE id = conversation_id;
ALTER TABLE participants ALTER COLUMN activity_date SET DEFAULT to_utc_date(clock_timestamp());
CREATE INDEX participants_activity_idx ON participants (user_id, hidden, activity_date);

CREATE FUNCTION copy_activity_date() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    changed record;
BEGIN
    FOR changed IN
        SELECT id, to_utc_date(last_message_at) AS message_date FROM new_rows
        EXCEPT SELECT id, to_utc_date(last_message_at) FROM old_rows
        -- The order in which a block locks participants.
        ORDER BY id
    LOOP
        UPDATE participants SET activity_date = greatest(changed.message_date, to_utc_date(joined_at))
        WHERE conversation_id = changed.id;
    END LOOP;
    RETURN NULL;
END $$;
CREATE TRIGGER copy_activity_date AFTER UPDATE ON conversations
    REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows
    FOR EACH STATEMENT EXECUTE FUNCTION copy_activity_date();

CREATE OR REPLACE FUNCTION apply_status_to_conversations() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    conversation_ids uuid[] := list_conversation_ids(NEW.id);
BEGIN
    -- Conversations before participants, as a message locks them.
    PERFORM FROM conversations WHERE id = ANY (conversation_ids) ORDER BY id FOR NO KEY UPDATE;
    PERFORM ensure_group_admin(id) FROM unnest(conversation_ids) AS id ORDER BY id;
    IF 'deleted' IN (OLD.status, NEW.status) THEN
        UPDATE participants SET history_version = DEFAULT
        WHERE conversation_id = ANY (conversation_ids);
    END IF;
    RETURN NULL;
END $$;

DROP INDEX verification_requests_listing_id_idx;
CREATE INDEX verification_requests_listing_id_idx
    ON verification_requests (listing_id, created_at, id);

CREATE INDEX users_role_idx ON users (role);
