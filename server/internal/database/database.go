// Package database opens PostgreSQL and applies the migrations.
package database

import (
	"context"
	"database/sql"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/jonboulle/clockwork"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	pgxuuid "github.com/vgarvardt/pgx-google-uuid/v5"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"dialpost.example/server/internal/apperror"
	"dialpost.example/server/migrations"
)

// Connect returns a pool of at most maxConnections, after one successful round trip.
func Connect(ctx context.Context, url string, maxConnections int) (*sql.DB, error) {
	config, err := pgx.ParseConfig(url)
	if err != nil {
		return nil, err
	}
	// Without its own codec, each UUID parameter is formatted as text and then parsed again.
	pool := stdlib.OpenDB(*config, stdlib.OptionAfterConnect(func(_ context.Context, connection *pgx.Conn) error {
		pgxuuid.Register(connection.TypeMap())
		return nil
	}))
	pool.SetMaxOpenConns(maxConnections)
	pool.SetMaxIdleConns(maxConnections)
	if err := pool.PingContext(ctx); err != nil {
		return nil, errors.Join(err, pool.Close())
	}
	return pool, nil
}

// OpenGORM wraps pool. GORM's logger is off, because it prints query parameters.
func OpenGORM(pool *sql.DB, clock clockwork.Clock) (*gorm.DB, error) {
	return gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		Logger:                 logger.Discard,
		NowFunc:                clock.Now,
		SkipDefaultTransaction: true,
	})
}

// Migrate applies the pending migrations under an advisory lock, so instances may start together.
func Migrate(ctx context.Context, pool *sql.DB) error {
	const lockPollSeconds, lockPollCount = 1, 600
	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(lockPollSeconds, lockPollCount))
	if err != nil {
		return err
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return err
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}

// MapNotFound converts GORM's missing-row error to the client's not-found error for resource.
// It returns any other error, or nil, unchanged.
func MapNotFound(err error, resource string) error {
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return apperror.NewNotFound(resource)
	}
	return err
}

// RequireRow returns the error of an update or delete, or not-found for resource if it matched no row.
func RequireRow(result *gorm.DB, resource string) error {
	if result.Error == nil && result.RowsAffected == 0 {
		return apperror.NewNotFound(resource)
	}
	return result.Error
}

// IsUniqueViolation reports whether err is PostgreSQL's unique_violation.
func IsUniqueViolation(err error) bool {
	postgresError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && postgresError.Code == "23505"
}
