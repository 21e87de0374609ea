package httpapi

import (
	"context"
	"mime"
	"net/http"
	"time"

	"github.com/google/uuid"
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
	http.ServeContent(c.Writer, c.Request, "", time.Time{}, reader)
	return nil
}
