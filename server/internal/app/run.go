package app

import (
	"context"
	"errors"
	"net"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/prometheus/client_golang/prometheus/promhttp"
	"golang.org/x/sync/errgroup"

	"dialpost.example/server/internal/httpapi"
	"dialpost.example/server/internal/lmtp"
	"dialpost.example/server/internal/ratelimit"
	"dialpost.example/server/internal/stall"
)

const (
	shutdownTimeout   = 20 * time.Second
	readHeaderTimeout = 10 * time.Second
	idleTimeout       = 2 * time.Minute
	maxHeaderBytes    = 32 << 10
)

// Run serves the listeners and the background work until ctx ends or a part fails. Requests that are
// under way then get shutdownTimeout to finish. apiMiddleware runs before every API route.
func (a *App) Run(ctx context.Context, listeners Listeners, apiMiddleware ...gin.HandlerFunc) error {
	group, ctx := errgroup.WithContext(ctx)
	api := &httpapi.Server{
		Services:       a.Services,
		Blobs:          a.Blobs,
		Events:         a.Events,
		HomeDomain:     a.Config.HomeDomain,
		TrustedProxies: a.Config.TrustedProxies,
		CheckReadiness: a.checkReadiness,
		RequestLimiter: &ratelimit.LocalLimiter{
			Rule:  ratelimit.Rule{Name: "requests", Limit: a.Config.RequestsPerMinute, Window: time.Minute, Code: "tooManyRequests"},
			Clock: a.Clock,
		},
		Stopping: ctx,
	}
	apiHandler, err := api.NewHandler(apiMiddleware...)
	if err != nil {
		return err
	}
	consoleHandler := a.newConsole(ctx.Done()).NewHandler()

	group.Go(func() error { return a.Events.Run(ctx) })
	group.Go(func() error { return a.Jobs.Run(ctx) })
	group.Go(func() error { return a.IMAP.Run(ctx) })
	group.Go(func() error { return a.Notes.Run(ctx) })
	group.Go(func() error {
		return ServeHTTP(ctx, listeners.HTTP, stall.NewHandler(apiHandler, a.Config.StallTimeout))
	})
	group.Go(func() error { return lmtp.Serve(ctx, listeners.LMTP, a.Mails) })
	group.Go(func() error {
		return ServeHTTP(ctx, listeners.Console, stall.NewHandler(consoleHandler, a.Config.StallTimeout))
	})
	group.Go(func() error { return ServeHTTP(ctx, listeners.Metrics, promhttp.Handler()) })
	return group.Wait()
}

// ServeHTTP serves handler on listener until ctx ends, and then shuts down gracefully.
func ServeHTTP(ctx context.Context, listener net.Listener, handler http.Handler) error {
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
	}
	serveResult := make(chan error, 1)
	go func() { serveResult <- server.Serve(listener) }()
	select {
	case err := <-serveResult:
		return err
	case <-ctx.Done():
	}

	shutdownContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	err := server.Shutdown(shutdownContext)
	if errors.Is(err, context.DeadlineExceeded) {
		return server.Close() // The remaining transfers resume on another instance.
	}
	return err
}
