// Package standin replaces the outside systems in development and tests. Each stand-in speaks the real
// protocol, so the production adapters run against it.
package standin

import (
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"sync/atomic"
)

// HTTPService is an HTTP stand-in on a free loopback port.
type HTTPService struct {
	*httptest.Server
	// IsDown makes every request fail with status 503.
	IsDown atomic.Bool
}

func (s *HTTPService) start(handler http.Handler) {
	s.Server = httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		if s.IsDown.Load() {
			writer.WriteHeader(http.StatusServiceUnavailable)
			return
		}
		handler.ServeHTTP(writer, request)
	}))
}

// readJSON decodes the request's body. If that fails, it answers 400 and returns false.
func readJSON(writer http.ResponseWriter, request *http.Request, body any) bool {
	if err := json.NewDecoder(request.Body).Decode(body); err != nil {
		http.Error(writer, err.Error(), http.StatusBadRequest)
		return false
	}
	return true
}

func writeJSON(writer http.ResponseWriter, body any) {
	writer.Header().Set("Content-Type", "application/json")
	_ = json.NewEncoder(writer).Encode(body) // The client has gone if this fails.
}
