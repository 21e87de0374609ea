// Package app is the composition root. The production binary, the dev entry and the tests all call it.
package app

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"dialpost.example/server/internal/alert"
	"dialpost.example/server/internal/blob"
	"dialpost.example/server/internal/config"
	"dialpost.example/server/internal/database"
	"dialpost.example/server/internal/encryption"
	"dialpost.example/server/internal/event"
	"dialpost.example/server/internal/httpapi"
	"dialpost.example/server/internal/job"
	"dialpost.example/server/internal/operator"
	"dialpost.example/server/internal/provider"
	"dialpost.example/server/internal/ratelimit"
	"dialpost.example/server/internal/user"
)

const readinessTimeout = 3 * time.Second

// App is one instance of the server. It holds no state that another instance would need.
type App struct {
	Config  config.Config
	Clock   clockwork.Clock
	DB      *gorm.DB
	Blobs   *blob.Store
	Events  *event.Bus
	Jobs    *job.Queue
	Limiter *ratelimit.Limiter
	httpapi.Services
	Operators *operator.Service

	pool  *sql.DB
	redis *redis.Client
}

// Options are the implementations that an entry point hands in.
type Options struct {
	Clock clockwork.Clock
	// Push is nil until the operator chooses a push provider.
	Push alert.PushGateway
	// Connector reaches users' mail providers. Nil means the network, under the address policy.
	Connector *provider.Connector
}

// New connects to PostgreSQL, applies the migrations and builds the services. Call Close afterwards.
func New(ctx context.Context, settings config.Config, options Options) (*App, error) {
	redisOptions, err := redis.ParseURL(settings.RedisURL)
	if err != nil {
		return nil, fmt.Errorf("parse REDIS_URL: %w", err)
	}
	redisOptions.ContextTimeoutEnabled = true
	pool, err := database.Connect(ctx, settings.DatabaseURL, settings.DatabaseMaxConnections)
	if err != nil {
		return nil, fmt.Errorf("connect to DATABASE_URL: %w", err)
	}
	a := &App{Config: settings, Clock: options.Clock, pool: pool, redis: redis.NewClient(redisOptions)}

	if err := database.Migrate(ctx, pool); err != nil {
		return nil, errors.Join(err, a.Close())
	}
	encryption.RegisterSerializer(&a.Config.Keyring)
	if a.DB, err = database.OpenGORM(pool, a.Clock); err != nil {
		return nil, errors.Join(err, a.Close())
	}
	if err := a.CheckEncryptionKeys(ctx); err != nil {
		return nil, errors.Join(err, a.Close())
	}
	a.Blobs = blob.NewStore(a.DB, &a.Config.Keyring, a.Clock, settings.Blob)
	a.Events = event.NewBus(a.redis)
	a.Jobs = job.NewQueue(a.redis)
	a.Limiter = &ratelimit.Limiter{DB: a.DB, Clock: a.Clock}
	a.buildServices(options)
	a.registerJobs()
	return a, nil
}

// CheckEncryptionKeys decrypts the oldest user's row. An instance with a wrong key would otherwise
// start, and write values that no other instance can read.
func (a *App) CheckEncryptionKeys(ctx context.Context) error {
	if _, err := gorm.G[user.User](a.DB).Order("created_at").Limit(1).Find(ctx); err != nil {
		return fmt.Errorf("read existing data with ENCRYPTION_KEYS: %w", err)
	}
	return nil
}

// Close releases the connections to PostgreSQL and Redis.
func (a *App) Close() error {
	return errors.Join(a.redis.Close(), a.pool.Close())
}

func (a *App) checkReadiness(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, readinessTimeout)
	defer cancel()
	if err := a.pool.PingContext(ctx); err != nil {
		return fmt.Errorf("ping PostgreSQL: %w", err)
	}
	if err := a.redis.Ping(ctx).Err(); err != nil {
		return fmt.Errorf("ping Redis: %w", err)
	}
	if err := a.Blobs.Ping(ctx); err != nil {
		return fmt.Errorf("ping object store: %w", err)
	}
	return nil
}
