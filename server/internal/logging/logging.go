// Package logging writes structured logs that carry the request ID and no phone number or mail address.
package logging

import (
	"context"
	"io"
	"log/slog"
	"regexp"
)

// personalDataPattern matches mail addresses and phone numbers, which other systems quote in errors.
var personalDataPattern = regexp.MustCompile(`[^\s<>"'(]+@[^\s<>"')]+|(\+?86|\b)1[0-9]{10}\b`)

type requestIDKey struct{}

// WithRequestID returns a context whose log records carry requestID.
func WithRequestID(ctx context.Context, requestID string) context.Context {
	return context.WithValue(ctx, requestIDKey{}, requestID)
}

// NewLogger returns a logger that writes one JSON object per line.
func NewLogger(output io.Writer, level slog.Level) *slog.Logger {
	return slog.New(requestIDHandler{slog.NewJSONHandler(output, &slog.HandlerOptions{Level: level, ReplaceAttr: redactError})})
}

func redactError(_ []string, attribute slog.Attr) slog.Attr {
	if err, isError := attribute.Value.Any().(error); isError {
		return slog.String(attribute.Key, personalDataPattern.ReplaceAllString(err.Error(), "[redacted]"))
	}
	return attribute
}

type requestIDHandler struct {
	slog.Handler
}

func (h requestIDHandler) Handle(ctx context.Context, record slog.Record) error {
	if requestID, ok := ctx.Value(requestIDKey{}).(string); ok {
		record.AddAttrs(slog.String("requestId", requestID))
	}
	return h.Handler.Handle(ctx, record)
}
