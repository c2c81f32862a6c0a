DROP TRIGGER apply_block_to_conversations ON blocks;
DROP TRIGGER apply_status_to_conversations ON users;
DROP FUNCTION list_conversation_ids;
DROP TABLE devices, online_sockets, messages, former_participants, participants, conversations;
DROP FUNCTION save_messages, count_unread_messages, is_user_online, ensure_group_admin,
    replace_departed_admin, apply_status_to_conversations, apply_block_to_conversations,
    remove_purged_images;
DROP SEQUENCE history_versions;
DROP TYPE device_platform, message_state, participant_role, group_topic, conversation_type;
