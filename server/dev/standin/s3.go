package standin

import (
	"bytes"
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3afero"

	"dialpost.example/server/internal/blob"
)

const bucketName = "dialpost"

// S3 is an in-process object store that keeps its objects in a directory.
type S3 struct {
	// Config points a blob.Store at this stand-in.
	Config blob.Config
	server *httptest.Server
}

// StartS3 serves the objects in dataDirectory, which it creates, on a free loopback port.
func StartS3(dataDirectory string) (*S3, error) {
	filesystem, err := s3afero.FsPath(dataDirectory, s3afero.FsPathCreateAll)
	if err != nil {
		return nil, fmt.Errorf("open dataDirectory %s: %w", dataDirectory, err)
	}
	backend, err := s3afero.MultiBucket(filesystem)
	if err != nil {
		return nil, fmt.Errorf("open object store: %w", err)
	}
	if err := backend.CreateBucket(bucketName); err != nil && !gofakes3.IsAlreadyExists(err) {
		return nil, fmt.Errorf("create bucket %s: %w", bucketName, err)
	}
	server := httptest.NewServer(bufferRequestBody(gofakes3.New(backend).Server()))
	return &S3{server: server, Config: blob.Config{
		Endpoint: server.URL, Region: "us-east-1", Bucket: bucketName,
		AccessKeyID: "dev", SecretAccessKey: "dev", BufferCount: 32,
	}}, nil
}

// Close stops the server and keeps the objects.
func (s *S3) Close() {
	s.server.Close()
}

// bufferRequestBody reads the body first. s3afero reads it under a global lock, so one slow upload
// would block every other request.
func bufferRequestBody(next http.Handler) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		body, err := io.ReadAll(request.Body)
		if err != nil {
			http.Error(writer, "incomplete request body", http.StatusBadRequest)
			return
		}
		request.Body = io.NopCloser(bytes.NewReader(body))
		next.ServeHTTP(writer, request)
	})
}
