DROP TABLE rate_limit_counters, jobs, uploads, blocks, apple_identities, mailed_codes,
    refresh_tokens, sessions, users;
DROP TYPE upload_purpose, code_purpose, user_status, user_role, language;
