package httpapi

import (
	"context"
	"io"
	"mime"
	"net/http"
	"time"

	"github.com/google/uuid"

	"dialpost.example/server/internal/stall"
)

// serveBlob writes a blob as the whole response, with Range support. Its handler returns no response object.
func (s *Server) serveBlob(ctx context.Context, blobID uuid.UUID, fileName, mimeType string) error {
	reader, err := s.Blobs.Open(ctx, blobID)
	if err != nil {
		return err
	}
	defer reader.Close()
	c := getGinContext(ctx)
	c.Header("Content-Type", mimeType)
	// Anyone can send a user an HTML or SVG file, so a browser must never run it under this origin.
	c.Header("Content-Disposition", mime.FormatMediaType("attachment", map[string]string{"filename": fileName}))
	c.Header("Content-Security-Policy", "default-src 'none'; sandbox")
	c.Header("X-Robots-Tag", "noindex")
	c.Header("ETag", `"`+blobID.String()+`"`)
	http.ServeContent(blockWriter{c.Writer}, c.Request, "", time.Time{}, reader)
	return nil
}

// blockWriter copies a body in larger blocks than io.Copy's 32 KiB, which saves most system calls.
type blockWriter struct {
	http.ResponseWriter
}

// ReadFrom implements io.ReaderFrom.
func (w blockWriter) ReadFrom(body io.Reader) (int64, error) {
	return io.CopyBuffer(w.ResponseWriter, body, make([]byte, stall.MaxWriteBytes))
}
