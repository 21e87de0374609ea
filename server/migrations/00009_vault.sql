-- +goose Up
CREATE TABLE vaults (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL UNIQUE REFERENCES users ON DELETE CASCADE,
    salt text NOT NULL,
    -- HMAC-SHA-256 of the authentication key under secret, so it does not depend on a keyring version.
    pin_hash bytea NOT NULL,
    secret ciphertext NOT NULL,
    wrapped_key text NOT NULL,
    -- Wrong attempts since the last success or lockout.
    failure_count integer NOT NULL,
    locked_until timestamptz NOT NULL,
    created_at timestamptz NOT NULL
);

-- +goose Down
DROP TABLE vaults;
