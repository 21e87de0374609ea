// Command dev runs the server for development: on a real PostgreSQL, with stand-ins for the rest.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"maps"
	"os"
	"os/signal"
	"path/filepath"
	"syscall"

	"github.com/caarlos0/env/v11"

	"dialpost.example/server/dev/devserver"
	"dialpost.example/server/dev/seed"
	"dialpost.example/server/dev/standin"
	"dialpost.example/server/internal/phone"
)

func main() {
	if err := run(); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run() error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	environment, err := prepareEnvironment(ctx)
	if err != nil {
		return err
	}
	server, err := devserver.New(ctx, environment)
	if err != nil {
		return err
	}
	slog.SetLogLoggerLevel(server.App.Config.LogLevel)
	if environment["DEV_SEED"] != "false" {
		if err := seed.Run(ctx, server.App); err != nil {
			return err
		}
	}
	printSummary(server)
	return server.Run(ctx)
}

// prepareEnvironment returns the process's environment over the defaults, and creates the database.
func prepareEnvironment(ctx context.Context) (map[string]string, error) {
	environment := map[string]string{
		"DATABASE_URL": "postgres:///dialpost_dev",
		"HTTP_ADDR":    "127.0.0.1:8080",
		"LMTP_ADDR":    "127.0.0.1:2424",
		"DEV_ADDR":     "127.0.0.1:8025",
		"LOG_LEVEL":    "warn",
	}
	if os.Getenv("FUNASR_URL") == "" {
		environment["SPEECH_ENGINE"] = "pocketsphinx"
	}
	maps.Copy(environment, env.ToMap(os.Environ()))
	databaseName, err := devserver.EnsureDatabase(ctx, environment["DATABASE_URL"])
	if err != nil || environment["DEV_DATA_DIR"] != "" {
		return environment, err
	}
	// The objects belong to the database, not to the checkout, so a second clone finds them too.
	cacheDirectory, err := os.UserCacheDir()
	environment["DEV_DATA_DIR"] = filepath.Join(cacheDirectory, "dialpost", databaseName)
	return environment, err
}

func printSummary(server *devserver.Server) {
	fmt.Printf(`Dialpost server is ready
  API          %s
  LMTP         %s
  Control      %s
  Console      %s  sign in as %s, password %s
  Test logins  %s  sample data, carrier customer, AI beta
               %s  none of these
  Add account  any address at `+standin.ProviderDomain+`, with the password `+standin.ProviderPassword+`
  Sign-in codes appear in this log.
`, server.URL, server.LMTPAddress, server.ControlURL, server.ConsoleURL, seed.OperatorName, seed.OperatorPassword,
		phone.FormatNational(seed.OwnerPhone), phone.FormatNational(seed.FriendPhone))
}
