CREATE INDEX users_active_nearby_idx ON users (home_area_id, last_active_at, id)
    WHERE chat_visible;
CREATE INDEX blocks_blocker_id_idx ON blocks (blocker_id, created_at, blocked_id);

-- One row per distinct word of a name, so that a search by prefix is an ordered index scan.
CREATE TABLE user_name_words (
    word text COLLATE "C" NOT NULL,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- The name's preceding word in sort order. Of several words that share a prefix, only the
    -- first has previous_word < prefix, which lists the user once.
    previous_word text COLLATE "C" NOT NULL,
    -- Every word of the name, each after a space, to match further prefixes without a join.
    all_words text NOT NULL,
    PRIMARY KEY (word, user_id) INCLUDE (previous_word, all_words)
);
CREATE INDEX user_name_words_user_id_idx ON user_name_words (user_id);

CREATE TABLE follows (
    follower_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    followee_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (follower_id, followee_id),
    CHECK (follower_id <> followee_id)
);
CREATE INDEX follows_follower_id_idx ON follows (follower_id, created_at, followee_id);
CREATE INDEX follows_followee_id_idx ON follows (followee_id, created_at, follower_id);

-- Counts the follows whose other user is active. The counts are not columns of users, so that a
-- change of one account's status locks no other account.
CREATE TABLE follow_counts (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    follower_count integer NOT NULL DEFAULT 0 CHECK (follower_count >= 0),
    following_count integer NOT NULL DEFAULT 0 CHECK (following_count >= 0)
);

CREATE TABLE threads (
    id uuid PRIMARY KEY,
    author_id uuid REFERENCES users ON DELETE SET NULL,
    title text NOT NULL CHECK (char_length(title) BETWEEN 5 AND 120),
    body text NOT NULL CHECK (char_length(body) <= 5000),
    status content_status NOT NULL DEFAULT 'visible',
    comment_count integer NOT NULL DEFAULT 0 CHECK (comment_count >= 0),
    last_activity_at timestamptz NOT NULL DEFAULT now(),
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX threads_last_activity_at_idx ON threads (last_activity_at, id);
CREATE INDEX threads_author_id_idx ON threads (author_id);

CREATE TABLE comments (
    id uuid PRIMARY KEY,
    thread_id uuid NOT NULL REFERENCES threads ON DELETE CASCADE,
    author_id uuid REFERENCES users ON DELETE SET NULL,
    text text NOT NULL CHECK (char_length(text) BETWEEN 1 AND 2000),
    status content_status NOT NULL DEFAULT 'visible',
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX comments_thread_id_idx ON comments (thread_id, created_at, id);
CREATE INDEX comments_author_id_idx ON comments (author_id);

CREATE FUNCTION update_user_name_words() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    DELETE FROM user_name_words WHERE user_id = NEW.id;
    INSERT INTO user_name_words
    SELECT word, NEW.id, lag(word, 1, '') OVER (ORDER BY word COLLATE "C"), ' ' || NEW.search_name
    FROM string_to_table(NEW.search_name, ' ') AS word
    GROUP BY word;
    RETURN NULL;
END $$;
CREATE TRIGGER update_user_name_words AFTER INSERT OR UPDATE OF search_name ON users
    FOR EACH ROW EXECUTE FUNCTION update_user_name_words();

CREATE FUNCTION create_follow_counts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO follow_counts (user_id) VALUES (NEW.id);
    RETURN NULL;
END $$;
CREATE TRIGGER create_follow_counts AFTER INSERT ON users
    FOR EACH ROW EXECUTE FUNCTION create_follow_counts();

-- Every writer locks its rows of follow_counts in id order, which prevents deadlocks.
CREATE FUNCTION add_to_follow_counts(follower_ids uuid[], followee_ids uuid[], count_change integer)
RETURNS void LANGUAGE plpgsql AS $$
BEGIN
    PERFORM FROM follow_counts WHERE user_id = ANY (follower_ids || followee_ids)
    ORDER BY user_id FOR NO KEY UPDATE;
    UPDATE follow_counts SET following_count = following_count + count_change
    WHERE user_id = ANY (follower_ids);
    UPDATE follow_counts SET follower_count = follower_count + count_change
    WHERE user_id = ANY (followee_ids);
END $$;

CREATE FUNCTION update_follow_counts() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    follower_id uuid := coalesce(NEW.follower_id, OLD.follower_id);
    followee_id uuid := coalesce(NEW.followee_id, OLD.followee_id);
BEGIN
    PERFORM add_to_follow_counts(
        ARRAY(SELECT follower_id FROM users WHERE id = followee_id AND status = 'active'),
        ARRAY(SELECT followee_id FROM users WHERE id = follower_id AND status = 'active'),
        CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END
    );
    RETURN NULL;
END $$;
CREATE TRIGGER update_follow_counts AFTER INSERT OR DELETE ON follows
    FOR EACH ROW EXECUTE FUNCTION update_follow_counts();

CREATE FUNCTION apply_user_status_to_follow_counts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM add_to_follow_counts(
        ARRAY(SELECT follower_id FROM follows WHERE followee_id = NEW.id),
        ARRAY(SELECT followee_id FROM follows WHERE follower_id = NEW.id),
        CASE NEW.status WHEN 'active' THEN 1 ELSE -1 END
    );
    RETURN NULL;
END $$;
CREATE TRIGGER apply_user_status_to_follow_counts AFTER UPDATE OF suspended_at, deleted_at ON users
    FOR EACH ROW WHEN ((OLD.status = 'active') <> (NEW.status = 'active'))
    EXECUTE FUNCTION apply_user_status_to_follow_counts();

CREATE FUNCTION update_thread_activity() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE threads SET
        comment_count = comment_count + (NEW.status IS NOT DISTINCT FROM 'visible')::integer
            - (OLD.status IS NOT DISTINCT FROM 'visible')::integer,
        last_activity_at = greatest(last_activity_at, NEW.created_at)
    WHERE id = coalesce(NEW.thread_id, OLD.thread_id);
    RETURN NULL;
END $$;
CREATE TRIGGER update_thread_activity AFTER INSERT OR DELETE OR UPDATE OF status ON comments
    FOR EACH ROW EXECUTE FUNCTION update_thread_activity();

-- Fills the derived tables for existing users.
INSERT INTO follow_counts (user_id) SELECT id FROM users;
UPDATE users SET search_name = search_name;
