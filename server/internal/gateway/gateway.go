// Package gateway calls the operator's HTTP gateways, which share bearer authentication and JSON bodies.
package gateway

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"strings"
	"time"
)

const (
	requestTimeout   = 8 * time.Second
	maxResponseBytes = 16 << 20
)

// ErrNotConfigured reports a gateway whose URL setting is empty.
var ErrNotConfigured = errors.New("gateway URL is not configured")

// StatusError is a response whose status is not 2xx.
type StatusError struct {
	Status int
}

func (e *StatusError) Error() string {
	return fmt.Sprintf("gateway answered with status %d", e.Status)
}

// HasStatus reports whether err wraps a StatusError with the given status.
func HasStatus(err error, status int) bool {
	statusError, ok := errors.AsType[*StatusError](err)
	return ok && statusError.Status == status
}

// Client is one gateway.
type Client struct {
	URL   string `env:"URL"`
	Token string `env:"TOKEN"`
}

// CallJSON is Call with the response body decoded into response.
func (c Client) CallJSON(ctx context.Context, method, path string, request, response any) error {
	body, err := c.Call(ctx, method, path, request)
	if err != nil {
		return err
	}
	return json.Unmarshal(body, response)
}

// Call sends request as JSON, unless it is nil, and returns the response body.
// Its errors omit the URL, because paths contain phone numbers.
func (c Client) Call(ctx context.Context, method, path string, request any) ([]byte, error) {
	if c.URL == "" {
		return nil, ErrNotConfigured
	}
	var body bytes.Buffer
	if request != nil {
		if err := json.NewEncoder(&body).Encode(request); err != nil {
			return nil, err
		}
	}
	ctx, cancel := context.WithTimeout(ctx, requestTimeout)
	defer cancel()
	httpRequest, err := http.NewRequestWithContext(ctx, method, strings.TrimSuffix(c.URL, "/")+path, &body)
	if err != nil {
		return nil, removeURL(err)
	}
	httpRequest.Header.Set("Authorization", "Bearer "+c.Token)
	httpRequest.Header.Set("Content-Type", "application/json")

	response, err := http.DefaultClient.Do(httpRequest)
	if err != nil {
		return nil, removeURL(err)
	}
	defer response.Body.Close()
	if response.StatusCode/100 != 2 {
		return nil, &StatusError{Status: response.StatusCode}
	}
	return io.ReadAll(http.MaxBytesReader(nil, response.Body, maxResponseBytes))
}

func removeURL(err error) error {
	if urlError, ok := errors.AsType[*url.Error](err); ok {
		return fmt.Errorf("call gateway: %w", urlError.Err)
	}
	return err
}
