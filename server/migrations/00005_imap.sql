-- +goose Up
CREATE TABLE imap_accounts (
    account_id uuid PRIMARY KEY REFERENCES mail_accounts (id) ON DELETE CASCADE,
    -- The servers, logins and password.
    connection ciphertext NOT NULL,
    failure_count integer NOT NULL DEFAULT 0,
    -- The worker that syncs the account. It renews claimable_at while it lives.
    lease_id uuid,
    -- When the lease expires or the next retry is due. NULL while the password is refused.
    claimable_at timestamptz,
    is_sync_requested boolean NOT NULL DEFAULT false
);
CREATE INDEX imap_accounts_claimable ON imap_accounts (claimable_at);

CREATE TABLE imap_folders (
    folder_id uuid PRIMARY KEY REFERENCES mail_folders (id) ON DELETE CASCADE,
    account_id uuid NOT NULL REFERENCES imap_accounts (account_id) ON DELETE CASCADE,
    remote_name text NOT NULL,
    -- Both are 0 until the first scan. Mail below first_new_uid was there before, and raises no alert.
    uid_validity bigint NOT NULL,
    first_new_uid bigint NOT NULL,
    UNIQUE (account_id, remote_name)
);

-- Where each mail is at the provider, and the user's changes that the provider does not have yet.
CREATE TABLE imap_messages (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    account_id uuid NOT NULL REFERENCES imap_accounts (account_id) ON DELETE CASCADE,
    -- NULL when the user has deleted the mail and the provider's copy is still to be deleted.
    mail_id uuid UNIQUE REFERENCES mails (id) ON DELETE CASCADE,
    folder_id uuid NOT NULL REFERENCES mail_folders (id) ON DELETE CASCADE,
    -- NULL after a move or a send, until the copy in folder_id is recognised by one of the two keys.
    uid bigint,
    message_key bigint NOT NULL,
    envelope_key bigint NOT NULL,
    is_sent_copy boolean NOT NULL,
    pending_read boolean,
    pending_starred boolean,
    pending_folder_id uuid REFERENCES mail_folders (id) ON DELETE SET NULL,
    is_pending boolean GENERATED ALWAYS AS (uid IS NOT NULL AND (mail_id IS NULL
        OR pending_read IS NOT NULL OR pending_starred IS NOT NULL OR pending_folder_id IS NOT NULL)) STORED,
    UNIQUE (folder_id, uid)
);
CREATE INDEX imap_messages_account ON imap_messages (account_id, is_pending);
CREATE INDEX imap_messages_message_key ON imap_messages (message_key);
CREATE INDEX imap_messages_envelope_key ON imap_messages (envelope_key);
CREATE INDEX imap_messages_copies ON imap_messages (folder_id) WHERE uid IS NULL OR is_sent_copy;
CREATE INDEX imap_messages_pending_folder ON imap_messages (pending_folder_id) WHERE pending_folder_id IS NOT NULL;

-- +goose Down
DROP TABLE imap_messages, imap_folders, imap_accounts;
