-- +goose Up

CREATE TABLE support_chats (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    -- True while the last message is the user's.
    is_waiting boolean NOT NULL,
    unread_count integer NOT NULL,
    last_text ciphertext NOT NULL,
    updated_at timestamptz NOT NULL
);
CREATE INDEX support_chats_by_state ON support_chats (is_waiting, updated_at);

CREATE TABLE support_messages (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    sender text NOT NULL CHECK (sender IN ('user', 'operator')),
    text ciphertext NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX support_messages_by_user ON support_messages (user_id, created_at, id);

CREATE TABLE feedback (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    text ciphertext NOT NULL,
    screenshot_blob_id uuid,
    screenshot_mime text NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX feedback_by_time ON feedback (created_at, id);
CREATE INDEX feedback_by_user ON feedback (user_id);
CALL add_blob_reference('feedback', 'screenshot_blob_id');

CREATE INDEX users_awaiting_beta ON users (created_at, id) WHERE ai_beta = 'pending';

CREATE TABLE operators (
    name text PRIMARY KEY,
    password_hash bytea NOT NULL
);

CREATE TABLE operator_sessions (
    token_hash bytea PRIMARY KEY,
    operator_name text NOT NULL REFERENCES operators ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);

-- No foreign keys: an entry outlives its operator and its target.
CREATE TABLE audit_entries (
    id uuid PRIMARY KEY,
    operator_name text NOT NULL,
    action text NOT NULL,
    target text NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX audit_entries_by_time ON audit_entries (created_at, id);

-- +goose Down
DROP INDEX users_awaiting_beta;
DROP TABLE audit_entries, operator_sessions, operators, feedback, support_messages, support_chats;
