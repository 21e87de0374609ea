// Command dialpost is the production server. docs/deployment.md describes its commands.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
	"github.com/jonboulle/clockwork"

	"dialpost.example/server/internal/app"
	"dialpost.example/server/internal/config"
	"dialpost.example/server/internal/logging"
)

const usage = `usage: dialpost COMMAND

  serve                   apply the migrations, then run the server
  migrate                 apply the migrations and exit
  operator add NAME       create a support console login, and print its password
  operator remove NAME    delete that login
  account list-detached PHONE
                          list the accounts that lost a number
  account restore ID PHONE
                          give a detached account its owner's current number
  keys check              list the stored data that needs a key other than the current one
  keys reencrypt          encrypt that data with the current key, then check`

// command runs against an instance whose migrations have been applied.
type command func(ctx context.Context, instance *app.App, arguments []string) error

var commands = map[string]command{
	"serve":    serve,
	"migrate":  reportMigration,
	"account":  manageAccount,
	"operator": manageOperator,
	"keys":     manageKeys,
}

func main() {
	if err := run(os.Args[1:]); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run(arguments []string) error {
	if len(arguments) == 0 || commands[arguments[0]] == nil {
		return errors.New(usage)
	}
	settings, err := config.Load(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	slog.SetDefault(logging.NewLogger(os.Stderr, settings.LogLevel))
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	instance, err := app.New(ctx, settings, app.Options{Clock: clockwork.NewRealClock()})
	if err != nil {
		return err
	}
	return errors.Join(commands[arguments[0]](ctx, instance, arguments[1:]), instance.Close())
}

func serve(ctx context.Context, instance *app.App, _ []string) error {
	listeners, err := app.Listen(ctx, instance.Config)
	if err != nil {
		return err
	}
	slog.InfoContext(ctx, "listening", "http", listeners.HTTP.Addr().String(), "lmtp", listeners.LMTP.Addr().String())
	return instance.Run(ctx, listeners)
}

func reportMigration(context.Context, *app.App, []string) error {
	fmt.Println("The schema is up to date.")
	return nil
}
