// Package devserver runs the real server against stand-ins, for the dev entry and the tests.
package devserver

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"maps"
	"net"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"
	"golang.org/x/sync/errgroup"

	"dialpost.example/server/internal/app"
	"dialpost.example/server/internal/config"
)

// HomeDomain is the default domain of home addresses in development.
const HomeDomain = "dialpost.example"

const freeLoopbackAddress = "127.0.0.1:0"

// Server is an instance with its stand-ins and its control listener.
type Server struct {
	App      *app.App
	StandIns *StandIns
	Addresses

	listeners       app.Listeners
	controlListener net.Listener
}

// Addresses are where a dev server listens.
type Addresses struct {
	URL         string `json:"url"`
	ControlURL  string `json:"controlUrl"`
	ConsoleURL  string `json:"consoleUrl"`
	MetricsURL  string `json:"metricsUrl"`
	LMTPAddress string `json:"lmtpAddress"`
}

// New builds a server and opens its ports. environment must have DATABASE_URL and DEV_DATA_DIR; any
// other setting in it replaces the stand-in's, so a real service's address selects that service.
func New(ctx context.Context, environment map[string]string) (*Server, error) {
	standIns, err := StartStandIns(environment["DEV_DATA_DIR"])
	if err != nil {
		return nil, err
	}
	variables := standIns.GetSettings()
	maps.Copy(variables, environment)
	settings, err := config.Load(variables)
	if err != nil {
		return nil, err
	}

	s := &Server{StandIns: standIns}
	if s.listeners, err = app.Listen(ctx, settings); err != nil {
		return nil, err
	}
	s.controlListener, err = new(net.ListenConfig).Listen(ctx, "tcp", cmp.Or(environment["DEV_ADDR"], freeLoopbackAddress))
	if err != nil {
		return nil, fmt.Errorf("listen on DEV_ADDR: %w", err)
	}
	s.Addresses = Addresses{
		URL:         "http://" + s.listeners.HTTP.Addr().String(),
		ControlURL:  "http://" + s.controlListener.Addr().String(),
		ConsoleURL:  "http://" + s.listeners.Console.Addr().String(),
		MetricsURL:  "http://" + s.listeners.Metrics.Addr().String(),
		LMTPAddress: s.listeners.LMTP.Addr().String(),
	}
	if environment["PUBLIC_URL"] == "" {
		settings.PublicURL = s.URL
	}
	options, err := standIns.getOptions(settings)
	if err != nil {
		return nil, err
	}
	s.App, err = app.New(ctx, settings, options)
	return s, err
}

// Run serves until ctx ends, then closes the instance and the stand-ins.
func (s *Server) Run(ctx context.Context) error {
	defer s.StandIns.Close()
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return s.App.Run(ctx, s.listeners, allowPreviewOrigin()) })
	group.Go(func() error { return app.ServeHTTP(ctx, s.controlListener, s.newControlHandler()) })
	return errors.Join(group.Wait(), s.App.Close())
}

// allowPreviewOrigin lets the browser preview, which Metro serves on another port, call the server.
func allowPreviewOrigin() gin.HandlerFunc {
	return cors.New(cors.Config{
		AllowWildcard: true,
		AllowOrigins:  []string{"http://localhost:*", "http://127.0.0.1:*"},
		AllowMethods:  []string{"GET", "POST", "PUT", "PATCH", "DELETE"},
		AllowHeaders:  []string{"Authorization", "Content-Type", "Range"},
		ExposeHeaders: []string{"*"},
	})
}
