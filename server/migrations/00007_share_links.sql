-- +goose Up
-- Revoking a link deletes its row.
CREATE TABLE share_links (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    mail_id uuid REFERENCES mails (id) ON DELETE CASCADE,
    file_id uuid REFERENCES files (id) ON DELETE CASCADE,
    -- A request is looked up by the hash. The encrypted token lets the owner copy the link again.
    token_hash bytea NOT NULL UNIQUE,
    token ciphertext NOT NULL,
    title ciphertext NOT NULL,
    expires_at timestamptz NOT NULL,
    CHECK (num_nonnulls(mail_id, file_id) = 1),
    UNIQUE (mail_id, user_id),
    UNIQUE (file_id, user_id)
);
CREATE INDEX share_links_by_user ON share_links (user_id, expires_at DESC, id DESC);

-- +goose Down
DROP TABLE share_links;
