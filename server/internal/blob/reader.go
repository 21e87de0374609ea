package blob

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"

	"github.com/google/uuid"
)

const (
	readAheadPartCount = 4
	// readAheadThresholdBytes of sequential reading start read-ahead, so that a video player's
	// small range requests fetch one part each.
	readAheadThresholdBytes = 1 << 20
)

// Reader decrypts a blob as a stream. It is an io.ReadSeekCloser for one goroutine at a time.
type Reader struct {
	ctx       context.Context
	store     *Store
	blob      Blob
	objectIDs []uuid.UUID

	offset          int64
	sequentialBytes int64
	// part yields the bytes from offset to the end of its part. It is nil until the next Read.
	part io.ReadCloser
	// prefetches holds the parts that follow part, in order.
	prefetches []*prefetch
}

// Open returns a Reader that works until ctx ends. The caller must close it.
func (s *Store) Open(ctx context.Context, id uuid.UUID) (*Reader, error) {
	blob, err := s.Get(ctx, id)
	if err != nil {
		return nil, err
	}
	var objectIDs []uuid.UUID
	if err := s.selectStoredParts(ctx, id).Pluck("id", &objectIDs).Error; err != nil {
		return nil, fmt.Errorf("list parts of blob %s: %w", id, err)
	}
	if len(objectIDs) != blob.PartCount() {
		return nil, fmt.Errorf("blob %s has %d of %d parts", id, len(objectIDs), blob.PartCount())
	}
	return &Reader{ctx: ctx, store: s, blob: blob, objectIDs: objectIDs}, nil
}

// ReadAll returns the whole content of a blob.
func (s *Store) ReadAll(ctx context.Context, id uuid.UUID) ([]byte, error) {
	reader, err := s.Open(ctx, id)
	if err != nil {
		return nil, err
	}
	content := make([]byte, reader.SizeBytes())
	_, err = io.ReadFull(reader, content)
	if err = errors.Join(err, reader.Close()); err != nil {
		return nil, err
	}
	return content, nil
}

// SizeBytes returns the size of the whole blob.
func (r *Reader) SizeBytes() int64 { return r.blob.SizeBytes }

// Read implements io.Reader.
func (r *Reader) Read(buffer []byte) (int, error) {
	if r.offset >= r.blob.SizeBytes {
		return 0, io.EOF
	}
	partIndex := int(r.offset / PartSizeBytes)
	if r.part == nil {
		if err := r.openPart(partIndex); err != nil {
			return 0, err
		}
	}
	if r.sequentialBytes >= readAheadThresholdBytes {
		r.startPrefetches(partIndex + 1)
	}

	remainingBytes := r.blob.getPartSize(partIndex+1) - r.offset%PartSizeBytes
	byteCount, err := io.ReadFull(r.part, buffer[:min(int64(len(buffer)), remainingBytes)])
	r.offset += int64(byteCount)
	r.sequentialBytes += int64(byteCount)
	if err != nil {
		return byteCount, fmt.Errorf("read blob %s at offset %d: %w", r.blob.ID, r.offset, err)
	}
	if int64(byteCount) == remainingBytes {
		return byteCount, r.closePart()
	}
	return byteCount, nil
}

// Seek implements io.Seeker. It does no I/O.
func (r *Reader) Seek(offset int64, whence int) (int64, error) {
	switch whence {
	case io.SeekCurrent:
		offset += r.offset
	case io.SeekEnd:
		offset += r.blob.SizeBytes
	}
	if offset < 0 {
		return 0, fmt.Errorf("seek blob %s: offset %d is negative", r.blob.ID, offset)
	}
	if offset == r.offset {
		return offset, nil
	}
	r.offset, r.sequentialBytes = offset, 0
	return offset, r.Close()
}

// Close stops read-ahead and releases the connections and buffers.
func (r *Reader) Close() error {
	err := r.closePart()
	for _, pending := range r.prefetches {
		err = errors.Join(err, pending.Close())
	}
	r.prefetches = nil
	return err
}

func (r *Reader) openPart(partIndex int) error {
	if len(r.prefetches) > 0 {
		r.part, r.prefetches = r.prefetches[0], r.prefetches[1:]
		return nil
	}
	part, err := r.store.bucket.open(r.ctx, r.objectIDs[partIndex])
	if err != nil {
		return err
	}
	if _, err := io.CopyN(io.Discard, part, r.offset%PartSizeBytes); err != nil {
		return errors.Join(fmt.Errorf("skip to offset %d of blob %s: %w", r.offset, r.blob.ID, err), part.Close())
	}
	r.part = part
	return nil
}

func (r *Reader) closePart() error {
	if r.part == nil {
		return nil
	}
	part := r.part
	r.part = nil
	return part.Close()
}

func (r *Reader) startPrefetches(firstPartIndex int) {
	for len(r.prefetches) < min(readAheadPartCount, len(r.objectIDs)-firstPartIndex) {
		buffer := r.store.buffers.tryAcquire()
		if buffer == nil {
			return
		}
		objectID := r.objectIDs[firstPartIndex+len(r.prefetches)]
		ctx, cancel := context.WithCancel(r.ctx)
		pending := &prefetch{pool: r.store.buffers, buffer: buffer, cancel: cancel, done: make(chan struct{})}
		go func() {
			defer close(pending.done)
			pending.err = r.store.bucket.copyTo(ctx, buffer, objectID)
		}()
		r.prefetches = append(r.prefetches, pending)
	}
}

// prefetch is a part that is being read into a pooled buffer.
type prefetch struct {
	pool   *bufferPool
	buffer *bytes.Buffer
	cancel context.CancelFunc
	done   chan struct{}
	err    error
}

func (p *prefetch) Read(buffer []byte) (int, error) {
	<-p.done
	if p.err != nil {
		return 0, p.err
	}
	return p.buffer.Read(buffer)
}

func (p *prefetch) Close() error {
	p.cancel()
	<-p.done
	p.pool.release(p.buffer)
	return nil
}
