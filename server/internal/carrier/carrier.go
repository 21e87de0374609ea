// Package carrier asks the carrier's gateway about numbers, subscribers and bills.
package carrier

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"net/url"

	"dialpost.example/server/internal/apperror"
	"dialpost.example/server/internal/gateway"
)

// ErrTokenRejected reports a number-verification token that is unknown, expired or used.
var ErrTokenRejected = errors.New("carrier rejected the token")

// ErrUnavailable is what a client is told when a call to the carrier fails.
var ErrUnavailable = apperror.New(apperror.Unavailable, "carrierUnavailable", "the carrier gateway did not answer")

// Client implements the carrier contract in docs/gateways.md.
type Client struct {
	Gateway gateway.Client
}

// VerifyToken returns the number of the SIM that obtained token, or ErrTokenRejected.
func (c *Client) VerifyToken(ctx context.Context, token string) (string, error) {
	var response struct {
		Phone string `json:"phone"`
	}
	err := c.Gateway.CallJSON(ctx, http.MethodPost, "/number-verifications", map[string]string{"token": token}, &response)
	if gateway.HasStatus(err, http.StatusUnprocessableEntity) {
		return "", ErrTokenRejected
	}
	if err != nil {
		return "", fmt.Errorf("verify carrier token: %w", err)
	}
	return response.Phone, nil
}

// GetSubscriberID returns the carrier's identifier for the person who holds an E.164 number. It is
// empty when the number is not the carrier's, or when no carrier is configured.
func (c *Client) GetSubscriberID(ctx context.Context, phone string) (string, error) {
	var response struct {
		SubscriberID string `json:"subscriberId"`
	}
	err := c.Gateway.CallJSON(ctx, http.MethodGet, "/numbers/"+url.PathEscape(phone), nil, &response)
	if gateway.HasStatus(err, http.StatusNotFound) || errors.Is(err, gateway.ErrNotConfigured) {
		return "", nil
	}
	if err != nil {
		return "", fmt.Errorf("get subscriber: %w", err)
	}
	return response.SubscriberID, nil
}
