-- +goose Up
CREATE TABLE notes (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    title ciphertext NOT NULL,
    body ciphertext NOT NULL,
    snippet ciphertext NOT NULL,
    summary ciphertext NOT NULL,
    revision integer NOT NULL,
    -- Every revision after editor_base_revision was written by editor_id.
    editor_id uuid NOT NULL,
    editor_base_revision integer NOT NULL,
    conflict_of_id uuid REFERENCES notes ON DELETE SET NULL,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,
    deleted_at timestamptz
);
CREATE INDEX notes_by_update ON notes (user_id, updated_at DESC, id DESC);
CREATE INDEX notes_by_conflict ON notes (conflict_of_id) WHERE conflict_of_id IS NOT NULL;
CREATE INDEX notes_by_deletion ON notes (deleted_at) WHERE deleted_at IS NOT NULL;

CREATE TABLE note_tokens (
    note_id uuid PRIMARY KEY REFERENCES notes ON DELETE CASCADE,
    tokens bigint[] NOT NULL
);
CREATE INDEX note_tokens_by_token ON note_tokens USING gin (tokens);

CREATE TABLE note_recordings (
    note_id uuid PRIMARY KEY REFERENCES notes ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    status text NOT NULL CHECK (status IN ('recording', 'processing', 'ready')),
    received_bytes bigint NOT NULL,
    received_at timestamptz NOT NULL,
    -- The audio that a worker had seen when it last stopped for lack of more.
    processed_bytes bigint NOT NULL,
    recognized_ms integer NOT NULL,
    transcription_failed boolean NOT NULL,
    speaker_names ciphertext NOT NULL,
    -- The part of the transcript that is not yet in note_segments.
    tail ciphertext NOT NULL,
    -- An audio file that is still to be decoded into note_audio_chunks.
    source_blob_id uuid,
    audio_status text NOT NULL
        CHECK (audio_status IN ('pending', 'stored', 'empty', 'storageFull', 'importUnavailable', 'unsupported')),
    audio_file_id uuid REFERENCES files ON DELETE SET NULL,
    minutes_status text NOT NULL CHECK (minutes_status IN ('none', 'pending', 'ready', 'failed')),
    is_indexed boolean NOT NULL,
    -- One worker at a time processes a recording: the one that holds the lease.
    lease_id uuid,
    lease_expires_at timestamptz,
    has_work boolean GENERATED ALWAYS AS (
        CASE status
            WHEN 'recording' THEN received_bytes > processed_bytes
            WHEN 'processing' THEN true
            ELSE NOT is_indexed OR audio_status = 'pending' OR minutes_status = 'pending'
        END
    ) STORED
);
CALL add_blob_reference('note_recordings', 'source_blob_id');
CREATE INDEX note_recordings_by_user ON note_recordings (user_id);
CREATE INDEX note_recordings_by_audio_file ON note_recordings (audio_file_id);
CREATE INDEX note_recordings_with_work ON note_recordings (note_id) WHERE has_work;
CREATE INDEX note_recordings_in_progress ON note_recordings (note_id) WHERE status = 'recording';

-- The diarizer's state, which is large and changes rarely.
CREATE TABLE note_checkpoints (
    note_id uuid PRIMARY KEY REFERENCES note_recordings ON DELETE CASCADE,
    state ciphertext NOT NULL
);

-- A recording's PCM, until the compressed audio is in the drive.
CREATE TABLE note_audio_chunks (
    note_id uuid NOT NULL REFERENCES note_recordings ON DELETE CASCADE,
    end_offset bigint NOT NULL,
    pcm ciphertext NOT NULL,
    PRIMARY KEY (note_id, end_offset)
);
ALTER TABLE note_audio_chunks ALTER pcm SET STORAGE EXTERNAL;

CREATE TABLE note_segments (
    note_id uuid NOT NULL REFERENCES note_recordings ON DELETE CASCADE,
    start_ms integer NOT NULL,
    end_ms integer NOT NULL,
    speaker_id integer NOT NULL,
    text ciphertext NOT NULL,
    is_corrected boolean NOT NULL,
    PRIMARY KEY (note_id, start_ms)
);

-- +goose Down
DROP TABLE note_segments, note_audio_chunks, note_checkpoints, note_recordings, note_tokens, notes;
