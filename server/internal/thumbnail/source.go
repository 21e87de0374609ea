package thumbnail

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"io"
	"net"
	"net/http"
	"sync/atomic"
	"time"
)

// trackedSource remembers a failure to read the content, which a program reports as bad input.
type trackedSource struct {
	open    OpenFunc
	failure atomic.Pointer[error]
}

func (s *trackedSource) getError() error {
	if failure := s.failure.Load(); failure != nil {
		return *failure
	}
	return nil
}

// trackError ignores cancellation, since FFmpeg closes its connection at each seek.
func (s *trackedSource) trackError(err error) error {
	if err != nil && !errors.Is(err, io.EOF) && !errors.Is(err, context.Canceled) {
		s.failure.Store(&err)
	}
	return err
}

func (s *trackedSource) openReader(ctx context.Context) (io.ReadSeekCloser, error) {
	content, err := s.open(ctx)
	return trackedReader{ReadSeekCloser: content, source: s}, s.trackError(err)
}

// serveOnLoopback serves the content with Range support, at a secret path, until stop is called.
func (s *trackedSource) serveOnLoopback(ctx context.Context) (url string, stop func(), err error) {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", "127.0.0.1:0")
	if err != nil {
		return "", nil, fmt.Errorf("listen on loopback: %w", err)
	}
	path := "/" + rand.Text()
	router := http.NewServeMux()
	router.HandleFunc("GET "+path, func(writer http.ResponseWriter, request *http.Request) {
		content, err := s.openReader(request.Context())
		if err != nil {
			writer.WriteHeader(http.StatusInternalServerError)
			return
		}
		defer content.Close()
		writer.Header().Set("Content-Type", "application/octet-stream")
		http.ServeContent(writer, request, "", time.Time{}, content)
	})
	server := &http.Server{Handler: router, ReadHeaderTimeout: renderTimeout}
	go func() { _ = server.Serve(listener) }() // Serve returns only ErrServerClosed, after stop.
	return "http://" + listener.Addr().String() + path, func() { _ = server.Close() }, nil
}

type trackedReader struct {
	io.ReadSeekCloser
	source *trackedSource
}

func (r trackedReader) Read(buffer []byte) (int, error) {
	byteCount, err := r.ReadSeekCloser.Read(buffer)
	return byteCount, r.source.trackError(err)
}
