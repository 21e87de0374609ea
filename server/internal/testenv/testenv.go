// Package testenv gives a package's tests the infrastructure that services depend on.
package testenv

import (
	"context"
	"fmt"
	"sync/atomic"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/jonboulle/clockwork"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"dialpost.example/server/internal/database"
	"dialpost.example/server/internal/encryption"
	"dialpost.example/server/internal/event"
	"dialpost.example/server/internal/job"
	"dialpost.example/server/internal/ratelimit"
	"dialpost.example/server/internal/user"
)

// EncryptionKeys is shared by all tests, because GORM's serializer is global to the process.
const EncryptionKeys = "1:dGVzdC1rZXktdGVzdC1rZXktdGVzdC1rZXktdGVzdCE="

var userCount atomic.Int64

// Environment is a private database and an in-process Redis, with a clock that only the test moves.
type Environment struct {
	DB      *gorm.DB
	Clock   *clockwork.FakeClock
	Keyring *encryption.Keyring
	Events  *event.Bus
	Jobs    *job.Queue
	Limiter *ratelimit.Limiter
}

// New returns an environment that ends with the test. Events are delivered; to process tasks too,
// register their handlers and call RunInBackground(t, environment.Jobs.Run).
func New(t testing.TB) *Environment {
	t.Helper()
	keyring := &encryption.Keyring{}
	require.NoError(t, keyring.UnmarshalText([]byte(EncryptionKeys)))
	encryption.RegisterSerializer(keyring)

	clock := clockwork.NewFakeClockAt(time.Date(2027, time.January, 10, 9, 0, 0, 0, time.UTC))
	pool, err := database.Connect(t.Context(), CreateDatabase(t), 5)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, pool.Close()) })
	db, err := database.OpenGORM(pool, clock)
	require.NoError(t, err)

	redisClient := redis.NewClient(&redis.Options{Addr: miniredis.RunT(t).Addr()})
	t.Cleanup(func() { assert.NoError(t, redisClient.Close()) })
	events := event.NewBus(redisClient)
	RunInBackground(t, events.Run)

	return &Environment{
		DB:      db,
		Clock:   clock,
		Keyring: keyring,
		Events:  events,
		Jobs:    job.NewQueue(redisClient),
		Limiter: &ratelimit.Limiter{DB: db, Clock: clock},
	}
}

// CreateUser stores a user with a unique number and a quota of 1 GiB.
func (e *Environment) CreateUser(t testing.TB) user.User {
	t.Helper()
	created := user.New(fmt.Sprintf("+86139%08d", userCount.Add(1)), 1<<30, e.Clock.Now())
	require.NoError(t, e.DB.Create(&created).Error)
	return created
}

// RunInBackground calls run until the test ends, and fails the test if it returns an error.
func RunInBackground(t testing.TB, run func(context.Context) error) {
	t.Helper()
	ctx, cancel := context.WithCancel(context.Background())
	result := make(chan error)
	go func() { result <- run(ctx) }()
	t.Cleanup(func() {
		cancel()
		assert.NoError(t, <-result)
	})
}
