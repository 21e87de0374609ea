-- +goose Up
-- A row outlives its file, so that no phone uploads a photo again that the user deleted.
CREATE TABLE backup_hashes (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    sha256 bytea NOT NULL,
    PRIMARY KEY (user_id, sha256)
);

-- The trigger records the hash in the transaction that makes the verified file visible.
-- +goose StatementBegin
CREATE FUNCTION remember_backup_hash() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO backup_hashes VALUES (NEW.owner_id, NEW.sha256) ON CONFLICT DO NOTHING;
    RETURN NULL;
END
$$;
-- +goose StatementEnd
CREATE TRIGGER photo_backed_up AFTER INSERT OR UPDATE OF state ON files FOR EACH ROW
    WHEN (NEW.state = 'active' AND NEW.source = 'backup_photo' AND NEW.area = 'drive'
        AND NEW.group_id IS NULL AND NOT NEW.is_folder)
    EXECUTE FUNCTION remember_backup_hash();

-- +goose Down
DROP TRIGGER photo_backed_up ON files;
DROP FUNCTION remember_backup_hash;
DROP TABLE backup_hashes;
