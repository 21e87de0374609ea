-- +goose Up

-- Encrypted values start with a zero byte, so this refuses plaintext that bypassed the serializer.
CREATE DOMAIN ciphertext AS bytea CHECK (length(VALUE) >= 30 AND get_byte(VALUE, 0) = 0);

CREATE TABLE users (
    id uuid PRIMARY KEY,
    -- NULL once the account is detached, because the number may have a new owner.
    phone text UNIQUE,
    detached_phone text,
    detached_at timestamptz,
    -- The carrier's identifier for the person who holds the number; empty without carrier evidence.
    subscriber_id text NOT NULL DEFAULT '',
    is_carrier_customer boolean NOT NULL DEFAULT false,
    carrier_checked_at timestamptz NOT NULL,
    ai_beta text NOT NULL DEFAULT 'none' CHECK (ai_beta IN ('none', 'pending', 'active')),
    storage_used_bytes bigint NOT NULL DEFAULT 0 CHECK (storage_used_bytes >= 0),
    storage_quota_bytes bigint NOT NULL,
    sms_alert boolean NOT NULL DEFAULT false,
    push_alert boolean NOT NULL DEFAULT true,
    search_key ciphertext NOT NULL,
    last_active_at timestamptz NOT NULL,
    created_at timestamptz NOT NULL,
    CHECK ((phone IS NULL) = (detached_at IS NOT NULL))
);
CREATE INDEX users_by_carrier_check ON users (carrier_checked_at) WHERE phone IS NOT NULL;

CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    device_name text NOT NULL,
    created_at timestamptz NOT NULL,
    last_used_at timestamptz NOT NULL
);
CREATE INDEX sessions_by_user ON sessions (user_id);

CREATE TABLE sign_in_codes (
    phone text PRIMARY KEY,
    -- NULL when no code is outstanding.
    code_hash bytea,
    sent_at timestamptz NOT NULL,
    resend_at timestamptz NOT NULL,
    failure_count integer NOT NULL,
    daily_failure_count integer NOT NULL,
    daily_window_ends_at timestamptz NOT NULL
);

CREATE TABLE rate_limits (
    key text PRIMARY KEY,
    request_count integer NOT NULL,
    window_ends_at timestamptz NOT NULL
);
CREATE INDEX rate_limits_by_window_end ON rate_limits (window_ends_at);

-- +goose Down
DROP TABLE rate_limits, sign_in_codes, sessions, users;
DROP DOMAIN ciphertext;
