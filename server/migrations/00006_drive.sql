-- +goose Up
CREATE TABLE groups (
    id uuid PRIMARY KEY,
    name text NOT NULL,
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- The code is a credential, so it is found by its SHA-256 and stored encrypted.
    invite_code ciphertext NOT NULL,
    invite_code_hash bytea NOT NULL UNIQUE,
    created_at timestamptz NOT NULL
);
CREATE INDEX groups_by_owner ON groups (owner_id);

-- The owner has a row too.
CREATE TABLE group_members (
    group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (group_id, user_id)
);
CREATE INDEX group_members_by_user ON group_members (user_id);

CREATE TABLE group_invitations (
    id uuid PRIMARY KEY,
    group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
    phone text NOT NULL,
    created_at timestamptz NOT NULL,
    UNIQUE (group_id, phone)
);
CREATE INDEX group_invitations_by_phone ON group_invitations (phone);

CREATE TABLE files (
    id uuid PRIMARY KEY,
    -- The user whose quota the row uses. A group's folders belong to the group's owner, so that
    -- deleting a member's account deletes no other member's files.
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    creator_id uuid REFERENCES users ON DELETE SET NULL,
    group_id uuid REFERENCES groups ON DELETE CASCADE,
    parent_id uuid REFERENCES files ON DELETE CASCADE,
    area text NOT NULL CHECK (area IN ('drive', 'vault', 'temporary', 'internal')),
    -- Every row under a trashed folder is trashed. deleted_at marks the row that the user deleted.
    state text NOT NULL CHECK (state IN ('uploading', 'active', 'trashed')),
    source text NOT NULL,
    role text,
    is_folder boolean NOT NULL,
    child_count integer NOT NULL DEFAULT 0,
    name text NOT NULL,
    folded_name text COLLATE "C" NOT NULL,
    sort_key bytea NOT NULL,
    mime text NOT NULL,
    size_bytes bigint NOT NULL CHECK (size_bytes >= 0),
    sha256 bytea,
    blob_id uuid,
    -- NULL for a row that uses no quota.
    quota_kind text,
    encrypted_metadata text,
    is_undecodable boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL,
    captured_at timestamptz NOT NULL,
    deleted_at timestamptz,
    -- When an unfinished upload, a temporary file or a deleted row is removed.
    expires_at timestamptz,

    -- The group or the user whose tree holds the row.
    space_id uuid GENERATED ALWAYS AS (coalesce(group_id, owner_id)) STORED,
    -- The parent, or the space for a row at the root.
    container_id uuid GENERATED ALWAYS AS (coalesce(parent_id, group_id, owner_id)) STORED,
    -- Ending a membership deletes that member's unfinished uploads in the same transaction.
    upload_group_id uuid GENERATED ALWAYS AS (CASE WHEN state = 'uploading' THEN group_id END) STORED,
    FOREIGN KEY (upload_group_id, owner_id) REFERENCES group_members ON DELETE CASCADE,

    CHECK (is_folder = (blob_id IS NULL)),
    CHECK (area = 'drive' OR (group_id IS NULL AND parent_id IS NULL AND NOT is_folder))
);
CALL add_blob_reference('files', 'blob_id');
CREATE INDEX files_by_owner ON files (owner_id);
CREATE INDEX files_by_creator ON files (creator_id);
CREATE INDEX files_by_group ON files (group_id) WHERE group_id IS NOT NULL;
CREATE INDEX files_by_parent ON files (parent_id) WHERE parent_id IS NOT NULL;
CREATE INDEX files_by_upload_group ON files (upload_group_id, owner_id) WHERE upload_group_id IS NOT NULL;
CREATE INDEX files_by_expiry ON files (expires_at) WHERE expires_at IS NOT NULL;
CREATE INDEX files_by_name ON files (container_id, area, is_folder, sort_key, id) WHERE state = 'active';
CREATE INDEX files_by_date ON files (container_id, area, is_folder, created_at, id) WHERE state = 'active';
CREATE INDEX files_by_size ON files (container_id, area, is_folder, size_bytes, id) WHERE state = 'active';
CREATE INDEX files_by_hash ON files (sha256, container_id) WHERE state = 'active';
CREATE INDEX files_by_capture ON files (space_id, source, captured_at, id) WHERE state = 'active';
CREATE INDEX files_by_deletion ON files (space_id, deleted_at, id) WHERE deleted_at IS NOT NULL;
CREATE UNIQUE INDEX files_unique_name ON files (container_id, folded_name) WHERE state = 'active' AND area = 'drive';
CREATE UNIQUE INDEX files_unique_role ON files (owner_id, role) WHERE state = 'active' AND role IS NOT NULL;

-- Triggers keep the quota and child_count right, because cascades delete files too.
-- +goose StatementBegin
CREATE FUNCTION release_file_storage() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM release_storage(owner_id, quota_kind, size_bytes) FROM (
        SELECT owner_id, quota_kind, sum(size_bytes)::bigint AS size_bytes FROM deleted_rows
        WHERE quota_kind IS NOT NULL GROUP BY owner_id, quota_kind ORDER BY owner_id) AS totals;
    RETURN NULL;
END
$$;
-- +goose StatementEnd
CREATE TRIGGER storage_released AFTER DELETE ON files REFERENCING OLD TABLE AS deleted_rows
    FOR EACH STATEMENT EXECUTE FUNCTION release_file_storage();

-- child_count counts the children that are uploaded and were not themselves deleted.
-- +goose StatementBegin
CREATE FUNCTION update_child_count() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF OLD.state <> 'uploading' AND OLD.deleted_at IS NULL THEN
        UPDATE files SET child_count = child_count - 1 WHERE id = OLD.parent_id;
    END IF;
    IF NEW.state <> 'uploading' AND NEW.deleted_at IS NULL THEN
        UPDATE files SET child_count = child_count + 1 WHERE id = NEW.parent_id;
    END IF;
    RETURN NULL;
END
$$;
-- +goose StatementEnd
CREATE TRIGGER child_added_or_removed AFTER INSERT OR DELETE ON files
    FOR EACH ROW EXECUTE FUNCTION update_child_count();
CREATE TRIGGER child_changed AFTER UPDATE ON files FOR EACH ROW
    WHEN ((OLD.parent_id, OLD.deleted_at, OLD.state = 'uploading')
        IS DISTINCT FROM (NEW.parent_id, NEW.deleted_at, NEW.state = 'uploading'))
    EXECUTE FUNCTION update_child_count();

CREATE TABLE file_thumbnails (
    file_id uuid NOT NULL REFERENCES files ON DELETE CASCADE,
    size_pixels integer NOT NULL,
    blob_id uuid NOT NULL,
    PRIMARY KEY (file_id, size_pixels)
);
CALL add_blob_reference('file_thumbnails', 'blob_id');

-- +goose Down
DROP TABLE file_thumbnails, files, group_invitations, group_members, groups;
DROP FUNCTION release_file_storage, update_child_count;
