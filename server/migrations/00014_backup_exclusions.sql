-- +goose Up
-- Replaces the backup_hashes row of a photo that was moved to the vault. digest is an HMAC of its hash.
CREATE TABLE backup_exclusions (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    digest bytea NOT NULL,
    PRIMARY KEY (user_id, digest)
);

-- +goose Down
DROP TABLE backup_exclusions;
