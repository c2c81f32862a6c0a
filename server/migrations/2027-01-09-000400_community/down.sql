DROP TABLE comments, threads, follow_counts, follows, user_name_words;
DROP FUNCTION update_thread_activity, apply_user_status_to_follow_counts, update_follow_counts,
    add_to_follow_counts, create_follow_counts, update_user_name_words CASCADE;
DROP INDEX blocks_blocker_id_idx, users_active_nearby_idx;
