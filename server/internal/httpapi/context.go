package httpapi

import (
	"context"
	"net/netip"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"dialpost.example/server/internal/auth"
	"dialpost.example/server/internal/database"
	"dialpost.example/server/internal/httpapi/generated"
)

const (
	sessionKey    = "session"
	ginContextKey = "ginContext"
)

// copyContext gives handlers a copy of the Gin context. Gin reuses the original for the next request,
// while the goroutines of database and HTTP clients may still watch the context that they were given.
func copyContext(next generated.StrictHandlerFunc, _ string) generated.StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) {
		clone := c.Copy()
		clone.Set(ginContextKey, c)
		return next(clone, request)
	}
}

// getGinContext returns the Gin context behind a handler's ctx, for its request and its writer.
func getGinContext(ctx context.Context) *gin.Context {
	return ctx.Value(ginContextKey).(*gin.Context)
}

// getSession returns the caller's session. Only handlers of operations that need a token may call it.
func getSession(ctx context.Context) auth.Session {
	return ctx.Value(sessionKey).(auth.Session)
}

func getUserID(ctx context.Context) uuid.UUID {
	return getSession(ctx).UserID
}

func getClientIP(ctx context.Context) netip.Addr {
	return parseClientIP(getGinContext(ctx))
}

func parseClientIP(c *gin.Context) netip.Addr {
	address, _ := netip.ParseAddr(c.ClientIP()) // Gin returns only valid addresses.
	return address
}

// toPageRequest converts the Cursor and Limit parameters. Validation has filled in the default limit.
func toPageRequest(cursor *generated.Cursor, limit *generated.Limit) database.PageRequest {
	return database.PageRequest{Cursor: getValue(cursor), Limit: *limit}
}

// getValue returns the value of an optional field, or its zero value.
func getValue[Value any](pointer *Value) (value Value) {
	if pointer == nil {
		return value
	}
	return *pointer
}

// toOptional returns nil for a zero value, so that an optional field is omitted.
func toOptional[Value comparable](value Value) *Value {
	var zero Value
	if value == zero {
		return nil
	}
	return &value
}

// convertAll maps items through convert. The result is never nil, so it encodes as a JSON array.
func convertAll[From, To any](items []From, convert func(From) To) []To {
	converted := make([]To, len(items))
	for index, item := range items {
		converted[index] = convert(item)
	}
	return converted
}
