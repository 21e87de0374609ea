// Package apitest calls the public API from a test, and fails the test on an unexpected outcome.
package apitest

import (
	"io"
	"testing"

	"github.com/stretchr/testify/require"

	"dialpost.example/server/dev/apiclient"
	"dialpost.example/server/internal/httpapi/generated"
)

// RequireJSON returns the response to a request that must succeed.
func RequireJSON[Response any](t *testing.T, client *apiclient.Client, route string, body any) Response {
	t.Helper()
	response, err := apiclient.Call[Response](t.Context(), client, route, body)
	require.NoError(t, err, route)
	return response
}

// RequireSuccess returns the raw response body of a request that must succeed.
func RequireSuccess(t *testing.T, client *apiclient.Client, route string, body any) []byte {
	t.Helper()
	response, err := client.Send(t.Context(), route, body)
	require.NoError(t, err, route)
	defer response.Body.Close()
	content, err := io.ReadAll(response.Body)
	require.NoError(t, err, route)
	return content
}

// RequireProblem returns the response to a request that must be refused.
func RequireProblem(t *testing.T, client *apiclient.Client, route string, body any) generated.Problem {
	t.Helper()
	_, err := apiclient.Call[any](t.Context(), client, route, body)
	var problem *apiclient.Problem
	require.ErrorAs(t, err, &problem, route)
	return generated.Problem(*problem)
}
