// Package sms sends text messages through the operator's SMS gateway.
package sms

import (
	"context"
	"fmt"
	"net/http"

	"dialpost.example/server/internal/gateway"
)

// Client implements the SMS contract in docs/gateways.md.
type Client struct {
	Gateway gateway.Client
}

// Send delivers text to an E.164 number.
func (c *Client) Send(ctx context.Context, phone, text string) error {
	if _, err := c.Gateway.Call(ctx, http.MethodPost, "/messages", map[string]string{"phone": phone, "text": text}); err != nil {
		return fmt.Errorf("send SMS: %w", err)
	}
	return nil
}
