package httpapi

import (
	"context"
	"net/netip"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"dialpost.example/server/internal/auth"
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
