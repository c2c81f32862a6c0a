DROP INDEX users_role_idx, verification_requests_listing_id_idx;
CREATE INDEX verification_requests_listing_id_idx ON verification_requests (listing_id, created_at);

CREATE OR REPLACE FUNCTION apply_status_to_conversations() RETURNS trigger LANGUAGE plpgsql AS $$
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

ALTER TABLE participants DROP COLUMN activity_date;
DROP FUNCTION copy_activity_date, to_utc_date CASCADE;
