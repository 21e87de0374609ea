// Package apiclient calls the public API, for the tests and the benchmarks.
package apiclient

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"strings"

	"github.com/gorilla/websocket"

	"dialpost.example/server/dev/standin"
	"dialpost.example/server/internal/httpapi/generated"
)

var sharedHTTPClient = &http.Client{Transport: &http.Transport{MaxIdleConnsPerHost: 64}}

// Problem is a response with a status of 400 or above.
type Problem generated.Problem

func (p *Problem) Error() string {
	return fmt.Sprintf("%d %s: %s", p.Status, p.Code, p.Detail)
}

// Client calls the server at URL, as User when Token is set.
type Client struct {
	URL   string
	Token string
	User  generated.User
	HTTP  *http.Client
}

// New returns a client that is not signed in.
func New(url string) *Client {
	return &Client{URL: url, HTTP: sharedHTTPClient}
}

// SignIn starts a session for an E.164 number through the carrier stand-in.
func (c *Client) SignIn(ctx context.Context, phone string) error {
	signIn, err := Call[generated.SignIn](ctx, c, "POST /auth/carrier-token", map[string]string{"token": standin.NewSIMToken(phone)})
	c.Token, c.User = signIn.Token, signIn.User
	return err
}

// Call sends a request and decodes the JSON response, if there is one. An error status is a *Problem.
func Call[Response any](ctx context.Context, client *Client, route string, body any) (decoded Response, err error) {
	response, err := client.Send(ctx, route, body)
	if err != nil {
		return decoded, err
	}
	defer response.Body.Close()
	content, err := io.ReadAll(response.Body)
	if err != nil || len(content) == 0 {
		return decoded, err
	}
	return decoded, json.Unmarshal(content, &decoded)
}

// Send is NewRequest and Do. The caller closes the response's body.
func (c *Client) Send(ctx context.Context, route string, body any) (*http.Response, error) {
	request, err := c.NewRequest(ctx, route, body)
	if err != nil {
		return nil, err
	}
	return c.Do(request)
}

// NewRequest builds a request for a route such as "GET /me". body is nil, a []byte that is sent as it
// is, or a value that is sent as JSON.
func (c *Client) NewRequest(ctx context.Context, route string, body any) (*http.Request, error) {
	contentType := "application/octet-stream"
	content, isBinary := body.([]byte)
	if body != nil && !isBinary {
		var err error
		if content, err = json.Marshal(body); err != nil {
			return nil, err
		}
		contentType = "application/json"
	}
	method, path, _ := strings.Cut(route, " ")
	request, err := http.NewRequestWithContext(ctx, method, c.URL+path, bytes.NewReader(content))
	if err != nil {
		return nil, err
	}
	request.Header.Set("Content-Type", contentType)
	request.Header.Set("Authorization", "Bearer "+c.Token)
	return request, nil
}

// Do sends request. An error status is a *Problem; otherwise the caller closes the response's body.
func (c *Client) Do(request *http.Request) (*http.Response, error) {
	response, err := c.HTTP.Do(request)
	if err != nil || response.StatusCode < http.StatusBadRequest {
		return response, err
	}
	defer response.Body.Close()
	problem := &Problem{Status: response.StatusCode}
	_ = json.NewDecoder(response.Body).Decode(problem) // A page has no problem details, only its status.
	return nil, problem
}

// OpenEvents opens the live-update WebSocket and reads its first event, after which none is missed.
func (c *Client) OpenEvents(ctx context.Context) (*websocket.Conn, error) {
	dialer := websocket.Dialer{
		Subprotocols:    []string{"dialpost", "bearer." + c.Token},
		TLSClientConfig: c.HTTP.Transport.(*http.Transport).TLSClientConfig,
	}
	connection, response, err := dialer.DialContext(ctx, "ws"+strings.TrimPrefix(c.URL, "http")+"/events", nil)
	if err != nil {
		return nil, fmt.Errorf("open WebSocket: %w", err)
	}
	defer response.Body.Close()
	return connection, connection.ReadJSON(&generated.Event{})
}
