package httpapi

import (
	"context"
	"net/netip"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"dialpost.example/server/internal/auth"
)

const sessionKey = "session"

// getGinContext returns the Gin context behind a handler's ctx.
func getGinContext(ctx context.Context) *gin.Context {
	return ctx.Value(ginContextKey{}).(*gin.Context)
}

type ginContextKey struct{}

// getSession returns the caller's session. Only handlers of operations that need a token may call it.
func getSession(ctx context.Context) auth.Session {
	return getGinContext(ctx).MustGet(sessionKey).(auth.Session)
}

func getUserID(ctx context.Context) uuid.UUID {
	return getSession(ctx).UserID
}

func getClientIP(ctx context.Context) netip.Addr {
	address, _ := netip.ParseAddr(getGinContext(ctx).ClientIP()) // Gin returns only valid addresses.
	return address
}
