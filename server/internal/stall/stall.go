// Package stall disconnects HTTP clients that stop sending or accepting bytes in the middle of a request.
//
// Errors from setting a deadline are dropped: the connection is closed, and the next I/O reports it.
package stall

import (
	"bufio"
	"io"
	"net"
	"net/http"
	"time"
)

// MaxWriteBytes is the most that a client must accept within one timeout.
const MaxWriteBytes = 256 << 10

// NewHandler fails a request to next whose client sends or accepts no byte for timeout.
// The deadline moves with each read and write, so a slow transfer of any size still completes.
func NewHandler(next http.Handler, timeout time.Duration) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		controller := http.NewResponseController(writer)
		_ = controller.SetWriteDeadline(time.Time{})
		if request.Body != http.NoBody {
			// This deadline bounds the server's own read of a body that the handler leaves unread.
			_ = controller.SetReadDeadline(time.Now().Add(timeout))
			request = new(*request) // The server inspects the original request's Body after the handler.
			request.Body = &deadlineReader{ReadCloser: request.Body, controller: controller, timeout: timeout}
		}
		next.ServeHTTP(&deadlineWriter{ResponseWriter: writer, controller: controller, timeout: timeout}, request)
	})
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
	http.ResponseWriter
	controller *http.ResponseController
	timeout    time.Duration
}

func (w *deadlineWriter) Write(content []byte) (int, error) {
	writtenCount := 0
	for writtenCount < len(content) {
		_ = w.controller.SetWriteDeadline(time.Now().Add(w.timeout))
		byteCount, err := w.ResponseWriter.Write(content[writtenCount:min(writtenCount+MaxWriteBytes, len(content))])
		writtenCount += byteCount
		if err != nil {
			return writtenCount, err
		}
	}
	return writtenCount, nil
}

// Flush implements http.Flusher. A failure cancels the request's context.
func (w *deadlineWriter) Flush() {
	_ = w.controller.Flush()
}

// Hijack implements http.Hijacker. The connection then has no deadlines.
func (w *deadlineWriter) Hijack() (net.Conn, *bufio.ReadWriter, error) {
	return w.controller.Hijack()
}
