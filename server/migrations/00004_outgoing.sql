-- +goose Up
-- The editable content of a mail in Drafts.
CREATE TABLE drafts (
    id uuid PRIMARY KEY REFERENCES mails (id) ON DELETE CASCADE,
    composition ciphertext NOT NULL
);

-- A finished send loses its content but keeps its row, so that a repeated request delivers nothing.
CREATE TABLE sends (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    account_id uuid NOT NULL REFERENCES mail_accounts (id) ON DELETE CASCADE,
    state text NOT NULL CHECK (state IN ('waiting', 'sending', 'sent', 'failed', 'uncertain')),
    composition ciphertext NOT NULL,
    deliveries ciphertext NOT NULL,
    raw_blob_id uuid,
    has_sent_copy boolean NOT NULL,
    -- Incremented by each claim and user action. A worker that holds an older version cannot write.
    version integer NOT NULL,
    retry_count integer NOT NULL,
    -- When the next attempt is due or the running attempt's lease ends. NULL when no work is left.
    next_attempt_at timestamptz,
    -- When temporary failures become permanent.
    expires_at timestamptz NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX sends_user ON sends (user_id);
CREATE INDEX sends_account ON sends (account_id);
CREATE INDEX sends_outbox ON sends (user_id, created_at DESC, id DESC) WHERE state <> 'sent';
CREATE INDEX sends_due ON sends (next_attempt_at) WHERE next_attempt_at IS NOT NULL;
CALL add_blob_reference('sends', 'raw_blob_id');

-- Keeps an attachment's content for a draft or a send after its upload, drive file or mail is gone.
CREATE TABLE retained_attachments (
    user_id uuid NOT NULL,
    attachment_id uuid NOT NULL,
    draft_id uuid REFERENCES drafts (id) ON DELETE CASCADE,
    send_id uuid REFERENCES sends (id) ON DELETE CASCADE,
    blob_id uuid NOT NULL,
    -- Counted against the user's quota.
    size_bytes bigint NOT NULL,
    CHECK (num_nonnulls(draft_id, send_id) = 1),
    UNIQUE (draft_id, attachment_id),
    UNIQUE (send_id, attachment_id)
);
CREATE INDEX retained_attachments_lookup ON retained_attachments (user_id, attachment_id);
CALL add_blob_reference('retained_attachments', 'blob_id');

-- +goose StatementBegin
CREATE FUNCTION release_attachment_storage() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM release_storage(user_id, 'mail', sum(size_bytes)::bigint) FROM deleted_attachments GROUP BY user_id;
    RETURN NULL;
END $$;
-- +goose StatementEnd
CREATE TRIGGER release_storage AFTER DELETE ON retained_attachments REFERENCING OLD TABLE AS deleted_attachments
    FOR EACH STATEMENT EXECUTE FUNCTION release_attachment_storage();

-- +goose Down
DROP TABLE retained_attachments, sends, drafts;
DROP FUNCTION release_attachment_storage;
