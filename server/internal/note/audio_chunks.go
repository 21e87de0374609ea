package note

import (
	"context"
	"fmt"
	"io"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// chunksPerQuery bounds a reader's memory: a chunk is at most 1 MiB.
const chunksPerQuery = 2

type audioChunk struct {
	NoteID uuid.UUID
	// EndOffset is the offset in the recording just after the chunk.
	EndOffset int64
	PCM       []byte `gorm:"column:pcm;serializer:encrypted"`
}

func (audioChunk) TableName() string {
	return "note_audio_chunks"
}

func deleteAudioChunks(db *gorm.DB, noteID uuid.UUID) error {
	return db.Where("note_id = ?", noteID).Delete(&audioChunk{}).Error
}

// audioReader reads a recording's PCM from offset on.
type audioReader struct {
	db     *gorm.DB
	noteID uuid.UUID
	// offset is that of the next byte that Read returns.
	offset int64
	// waitForAudio returns once the byte at offset is stored, or io.EOF if it never will be.
	waitForAudio func(offset int64) error
	buffer       []byte
}

// openStoppedAudio returns a reader of all the PCM of a recording that no longer grows.
func (s *Service) openStoppedAudio(ctx context.Context, recording *Recording) *audioReader {
	return &audioReader{db: s.DB.WithContext(ctx), noteID: recording.NoteID, waitForAudio: func(offset int64) error {
		if offset >= recording.ReceivedBytes {
			return io.EOF
		}
		return nil
	}}
}

func (r *audioReader) Read(target []byte) (int, error) {
	if len(r.buffer) == 0 {
		if err := r.fillBuffer(); err != nil {
			return 0, err
		}
	}
	byteCount := copy(target, r.buffer)
	r.buffer = r.buffer[byteCount:]
	r.offset += int64(byteCount)
	return byteCount, nil
}

func (r *audioReader) fillBuffer() error {
	if err := r.waitForAudio(r.offset); err != nil {
		return err
	}
	var chunks []audioChunk
	err := r.db.Where("note_id = ? AND end_offset > ?", r.noteID, r.offset).Order("end_offset").Limit(chunksPerQuery).Find(&chunks).Error
	if err != nil {
		return err
	}
	if len(chunks) == 0 {
		return fmt.Errorf("recording %s has no audio chunk at offset %d", r.noteID, r.offset)
	}
	r.buffer = chunks[0].PCM[int64(len(chunks[0].PCM))-(chunks[0].EndOffset-r.offset):]
	for _, chunk := range chunks[1:] {
		r.buffer = append(r.buffer, chunk.PCM...)
	}
	return nil
}

// audioWriter stores each write as the next chunk of a recording.
type audioWriter struct {
	db     *gorm.DB
	noteID uuid.UUID
	offset int64
}

func (w *audioWriter) Write(pcm []byte) (int, error) {
	w.offset += int64(len(pcm))
	if err := w.db.Create(&audioChunk{NoteID: w.noteID, EndOffset: w.offset, PCM: pcm}).Error; err != nil {
		return 0, err
	}
	return len(pcm), nil
}
