package subprocess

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

const readHeaderTimeout = 30 * time.Second

// OpenFunc opens content from its start. It may be called several times, concurrently.
type OpenFunc func(ctx context.Context) (io.ReadSeekCloser, error)

// Source gives content to a program without writing it to disk. It remembers a failure to read the
// content, which the program takes for bad or short input.
type Source struct {
	Open    OpenFunc
	failure atomic.Pointer[error]
}

// GetError returns the latest failure to open or read the content, or nil.
func (s *Source) GetError() error {
	if failure := s.failure.Load(); failure != nil {
		return *failure
	}
	return nil
}

// trackError ignores cancellation, since FFmpeg closes its connection at each seek.
func (s *Source) trackError(err error) error {
	if err != nil && !errors.Is(err, io.EOF) && !errors.Is(err, context.Canceled) {
		s.failure.Store(&err)
	}
	return err
}

// OpenReader returns the content from its start. The caller must close it.
func (s *Source) OpenReader(ctx context.Context) (io.ReadSeekCloser, error) {
	content, err := s.Open(ctx)
	return trackedReader{ReadSeekCloser: content, source: s}, s.trackError(err)
}

// ServeOnLoopback serves the content with Range support, at a secret path, until stop is called.
func (s *Source) ServeOnLoopback(ctx context.Context) (url string, stop func(), err error) {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", "127.0.0.1:0")
	if err != nil {
		return "", nil, fmt.Errorf("listen on loopback: %w", err)
	}
	path := "/" + rand.Text()
	router := http.NewServeMux()
	router.HandleFunc("GET "+path, func(writer http.ResponseWriter, request *http.Request) {
		content, err := s.OpenReader(request.Context())
		if err != nil {
			writer.WriteHeader(http.StatusInternalServerError)
			return
		}
		defer content.Close()
		writer.Header().Set("Content-Type", "application/octet-stream")
		http.ServeContent(writer, request, "", time.Time{}, content)
	})
	server := &http.Server{Handler: router, ReadHeaderTimeout: readHeaderTimeout}
	go func() { _ = server.Serve(listener) }() // Serve returns only ErrServerClosed, after stop.
	return "http://" + listener.Addr().String() + path, func() { _ = server.Close() }, nil
}

type trackedReader struct {
	io.ReadSeekCloser
	source *Source
}

func (r trackedReader) Read(buffer []byte) (int, error) {
	byteCount, err := r.ReadSeekCloser.Read(buffer)
	return byteCount, r.source.trackError(err)
}
