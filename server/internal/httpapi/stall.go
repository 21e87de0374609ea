package httpapi

import (
	"io"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
)

// disconnectStalledClient fails a request whose client sends or accepts no byte for StallTimeout.
// The deadline moves with each read and write, so a slow transfer of any size still completes.
//
// Errors from setting a deadline are dropped: the connection is closed, and the next I/O reports it.
func (s *Server) disconnectStalledClient(c *gin.Context) {
	controller := http.NewResponseController(c.Writer)
	_ = controller.SetWriteDeadline(time.Time{})
	c.Writer = &deadlineWriter{ResponseWriter: c.Writer, controller: controller, timeout: s.StallTimeout}
	if c.Request.Body != http.NoBody {
		// This deadline bounds the server's own read of a body that the handler leaves unread.
		_ = controller.SetReadDeadline(time.Now().Add(s.StallTimeout))
		c.Request.Body = &deadlineReader{ReadCloser: c.Request.Body, controller: controller, timeout: s.StallTimeout}
	}
}

type deadlineReader struct {
	io.ReadCloser
	controller *http.ResponseController
	timeout    time.Duration
}

func (r *deadlineReader) Read(buffer []byte) (int, error) {
	_ = r.controller.SetReadDeadline(time.Now().Add(r.timeout))
	byteCount, err := r.ReadCloser.Read(buffer)
	if err == io.EOF {
		// A deadline that passes after the body's end would cancel the request's context.
		_ = r.controller.SetReadDeadline(time.Time{})
	}
	return byteCount, err
}

type deadlineWriter struct {
	gin.ResponseWriter
	controller *http.ResponseController
	timeout    time.Duration
}

// maxWriteBytes is the most that a client must accept within one timeout.
const maxWriteBytes = 256 << 10

func (w *deadlineWriter) Write(content []byte) (int, error) {
	writtenCount := 0
	for writtenCount < len(content) {
		_ = w.controller.SetWriteDeadline(time.Now().Add(w.timeout))
		byteCount, err := w.ResponseWriter.Write(content[writtenCount:min(writtenCount+maxWriteBytes, len(content))])
		writtenCount += byteCount
		if err != nil {
			return writtenCount, err
		}
	}
	return writtenCount, nil
}
