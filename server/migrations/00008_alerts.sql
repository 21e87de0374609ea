-- +goose Up
CREATE TABLE push_tokens (
    session_id uuid PRIMARY KEY REFERENCES sessions (id) ON DELETE CASCADE,
    token ciphertext NOT NULL
);

-- New mail whose push and SMS are not sent yet.
CREATE TABLE pending_alerts (
    mail_id uuid PRIMARY KEY REFERENCES mails (id) ON DELETE CASCADE,
    created_at timestamptz NOT NULL
);

-- +goose Down
DROP TABLE pending_alerts, push_tokens;
