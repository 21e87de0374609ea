-- +goose Up

-- The carrier's last answer, which is shown when the carrier is down.
CREATE TABLE bill_caches (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    bills ciphertext NOT NULL,
    fetched_at timestamptz NOT NULL
);

CREATE TABLE invoice_files (
    invoice_id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    file_id uuid NOT NULL REFERENCES files ON DELETE CASCADE
);
CREATE INDEX invoice_files_by_user ON invoice_files (user_id);
CREATE INDEX invoice_files_by_file ON invoice_files (file_id);

CREATE TABLE perks (
    id uuid PRIMARY KEY,
    title text NOT NULL,
    description text NOT NULL,
    carrier_code text NOT NULL,
    expires_at timestamptz NOT NULL
);

CREATE TABLE perk_claims (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    perk_id uuid NOT NULL REFERENCES perks ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, perk_id)
);
CREATE INDEX perk_claims_by_perk ON perk_claims (perk_id);

-- +goose Down
DROP TABLE perk_claims, perks, invoice_files, bill_caches;
