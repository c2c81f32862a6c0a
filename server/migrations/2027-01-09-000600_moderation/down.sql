DROP TABLE moderation_actions, reports, report_groups;
DROP FUNCTION clear_action_reason;
DROP INDEX users_suspended_at_idx;
DROP TYPE moderation_action_kind, report_status, report_reason, report_target_type;
