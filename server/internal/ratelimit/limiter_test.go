package ratelimit_test

import (
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dialpost.example/server/internal/apperror"
	"dialpost.example/server/internal/ratelimit"
	"dialpost.example/server/internal/testenv"
)

var rule = ratelimit.Rule{Name: "uploads", Limit: 3, Window: time.Hour, Code: "tooManyUploads"}

func TestTakeReportsTheRestOfTheWindow(t *testing.T) {
	environment := testenv.New(t)
	require.NoError(t, environment.Limiter.TakeMany(t.Context(), rule, "a", 3))
	environment.Clock.Advance(20 * time.Minute)

	var refusal *apperror.Error
	require.ErrorAs(t, environment.Limiter.Take(t.Context(), rule, "a"), &refusal)

	assert.Equal(t, 40*time.Minute, refusal.RetryAfter)
}

func TestTakeAllowsRequestsInTheNextWindow(t *testing.T) {
	environment := testenv.New(t)
	require.NoError(t, environment.Limiter.TakeMany(t.Context(), rule, "a", 3))

	environment.Clock.Advance(time.Hour)

	assert.NoError(t, environment.Limiter.TakeMany(t.Context(), rule, "a", 3))
}

func TestRefusedRequestsAreNotCounted(t *testing.T) {
	environment := testenv.New(t)

	require.Error(t, environment.Limiter.TakeMany(t.Context(), rule, "a", 4))

	assert.NoError(t, environment.Limiter.TakeMany(t.Context(), rule, "a", 3))
}

func TestLimitHoldsUnderConcurrentRequests(t *testing.T) {
	environment := testenv.New(t)
	var allowedCount atomic.Int32
	var group sync.WaitGroup

	for range 20 {
		group.Go(func() {
			if environment.Limiter.Take(t.Context(), rule, "a") == nil {
				allowedCount.Add(1)
			}
		})
	}
	group.Wait()

	assert.EqualValues(t, 3, allowedCount.Load())
}
