-- +goose Up
CREATE TABLE blobs (
    id uuid PRIMARY KEY,
    size_bytes bigint NOT NULL CHECK (size_bytes >= 0),
    -- NULL until every part is stored and hashed.
    sha256 bytea,
    -- SHA-256 state after hashed_part_count whole parts. It holds no unhashed input.
    hash_state bytea,
    hashed_part_count integer NOT NULL DEFAULT 0,
    -- When the collector next looks for references. NULL while one is known to exist.
    check_at timestamptz
);
CREATE INDEX blobs_check_at_idx ON blobs (check_at) WHERE check_at IS NOT NULL;

-- One row per S3 object, inserted before the object is written and deleted after it.
CREATE TABLE blob_objects (
    id uuid PRIMARY KEY,
    blob_id uuid REFERENCES blobs (id) ON DELETE SET NULL,
    part_number integer NOT NULL CHECK (part_number >= 1),
    -- NULL for the stored part of a blob; set for an unconfirmed write and for a collected blob.
    delete_at timestamptz,
    CHECK (blob_id IS NOT NULL OR delete_at IS NOT NULL)
);
CREATE INDEX blob_objects_blob_id_idx ON blob_objects (blob_id);
CREATE UNIQUE INDEX blob_objects_part_idx ON blob_objects (blob_id, part_number) WHERE delete_at IS NULL;
CREATE INDEX blob_objects_delete_at_idx ON blob_objects (delete_at) WHERE delete_at IS NOT NULL;

-- +goose StatementBegin
CREATE FUNCTION schedule_blob_checks() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    blob_ids uuid[];
BEGIN
    IF TG_OP = 'DELETE' THEN
        EXECUTE format('SELECT array_agg(%I) FROM deleted_rows', TG_ARGV[0]) INTO blob_ids;
    ELSE
        EXECUTE format('SELECT ARRAY[($1).%I]', TG_ARGV[0]) INTO blob_ids USING OLD;
    END IF;
    -- The update is unconditional, so that it waits for a collector that has locked the row.
    UPDATE blobs SET check_at = coalesce(check_at, 'epoch')
    WHERE id IN (SELECT id FROM blobs WHERE id = ANY (blob_ids) ORDER BY id FOR NO KEY UPDATE);
    RETURN NULL;
END
$$;
-- +goose StatementEnd

-- Declares that table_name.column_name keeps a blob alive. The foreign key prevents early
-- collection, and the triggers tell the collector about each removed reference, cascades included.
-- +goose StatementBegin
CREATE PROCEDURE add_blob_reference(table_name text, column_name text) LANGUAGE plpgsql AS $$
BEGIN
    EXECUTE format('ALTER TABLE %I ADD FOREIGN KEY (%I) REFERENCES blobs (id)', table_name, column_name);
    EXECUTE format('CREATE INDEX ON %I (%I)', table_name, column_name);
    EXECUTE format(
        'CREATE TRIGGER %3$I AFTER DELETE ON %1$I REFERENCING OLD TABLE AS deleted_rows
         FOR EACH STATEMENT EXECUTE FUNCTION schedule_blob_checks(%2$L)',
        table_name, column_name, column_name || '_deleted');
    EXECUTE format(
        'CREATE TRIGGER %3$I AFTER UPDATE OF %2$I ON %1$I FOR EACH ROW
         WHEN (OLD.%2$I IS DISTINCT FROM NEW.%2$I) EXECUTE FUNCTION schedule_blob_checks(%2$L)',
        table_name, column_name, column_name || '_updated');
END
$$;
-- +goose StatementEnd

-- users.storage_used_bytes, split by kind.
CREATE TABLE storage_usages (
    user_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    kind text NOT NULL CHECK (kind IN ('drive', 'vault', 'mail', 'notes')),
    used_bytes bigint NOT NULL,
    PRIMARY KEY (user_id, kind)
);

-- +goose StatementBegin
CREATE FUNCTION release_storage(target_user_id uuid, target_kind text, size_bytes bigint)
RETURNS void LANGUAGE plpgsql AS $$
BEGIN
    UPDATE users SET storage_used_bytes = storage_used_bytes - size_bytes WHERE id = target_user_id;
    -- The user row is already gone when the caller is a trigger in its cascade.
    IF FOUND THEN
        UPDATE storage_usages SET used_bytes = used_bytes - size_bytes
        WHERE user_id = target_user_id AND kind = target_kind;
    END IF;
END
$$;
-- +goose StatementEnd

-- +goose Down
DROP FUNCTION release_storage;
DROP TABLE storage_usages;
DROP PROCEDURE add_blob_reference;
DROP FUNCTION schedule_blob_checks;
DROP TABLE blob_objects, blobs;
