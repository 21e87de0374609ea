// Package httpapi serves the contract in api/openapi.yaml. Its handlers convert between the generated
// types and the services, which hold the rules and the authorisation.
package httpapi

import (
	"context"
	"fmt"
	"net/http"
	"net/netip"

	"github.com/gin-gonic/gin"

	"dialpost.example/server/internal/apperror"
	"dialpost.example/server/internal/blob"
	"dialpost.example/server/internal/event"
	"dialpost.example/server/internal/httpapi/generated"
	"dialpost.example/server/internal/ratelimit"
)

// Server implements every operation of the contract.
type Server struct {
	Services

	HomeDomain string
	// TrustedProxies are the addresses whose X-Forwarded-For header is believed.
	TrustedProxies []netip.Prefix
	// RequestLimiter counts requests per user, or per IP address for a public operation.
	RequestLimiter *ratelimit.LocalLimiter
	// CheckReadiness returns an error when a dependency does not answer.
	CheckReadiness func(ctx context.Context) error
	// Stopping ends when the instance starts to shut down, which closes its WebSockets.
	Stopping context.Context

	Blobs  *blob.Store
	Events *event.Bus
}

func init() {
	gin.SetMode(gin.ReleaseMode)
}

// NewHandler returns the API's routes. middleware runs before everything else.
func (s *Server) NewHandler(middleware ...gin.HandlerFunc) (http.Handler, error) {
	operations, err := loadOperations()
	if err != nil {
		return nil, fmt.Errorf("load OpenAPI document: %w", err)
	}
	router := gin.New()
	router.ContextWithFallback = true
	if err := router.SetTrustedProxies(convertAll(s.TrustedProxies, netip.Prefix.String)); err != nil {
		return nil, fmt.Errorf("set trusted proxies: %w", err)
	}
	router.Use(middleware...)
	router.Use(observeRequest, recoverPanic, setDefaultHeaders)
	router.NoRoute(func(c *gin.Context) { writeProblem(c, apperror.NewNotFound("route")) })

	handlers := generated.NewStrictHandlerWithOptions(s, []generated.StrictMiddlewareFunc{copyContext}, generated.StrictGinServerOptions{
		RequestErrorHandlerFunc:  func(c *gin.Context, _ error) { writeProblem(c, errMalformedRequest) },
		HandlerErrorFunc:         writeProblem,
		ResponseErrorHandlerFunc: writeProblem,
	})
	generated.RegisterHandlersWithOptions(router.Group("", s.enforceContract(operations)), handlers, generated.GinServerOptions{
		ErrorHandler: func(c *gin.Context, _ error, _ int) { writeProblem(c, errMalformedRequest) },
	})
	return router, nil
}

// setDefaultHeaders keeps private responses out of caches, and stops browsers from guessing their type.
func setDefaultHeaders(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	c.Header("X-Content-Type-Options", "nosniff")
}
