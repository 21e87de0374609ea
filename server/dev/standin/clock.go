package standin

import (
	"sync/atomic"
	"time"

	"github.com/jonboulle/clockwork"
)

// Clock is the real clock plus an offset, with which a test reaches an expiry without waiting.
// Timers and tickers keep real time.
type Clock struct {
	clockwork.Clock
	offset atomic.Int64
}

// NewClock returns a clock without an offset.
func NewClock() *Clock {
	return &Clock{Clock: clockwork.NewRealClock()}
}

// Advance moves the clock by duration.
func (c *Clock) Advance(duration time.Duration) {
	c.offset.Add(int64(duration))
}

// Now returns the real time plus the offset.
func (c *Clock) Now() time.Time {
	return c.Clock.Now().Add(time.Duration(c.offset.Load()))
}

// Since returns the time from start to Now.
func (c *Clock) Since(start time.Time) time.Duration {
	return c.Now().Sub(start)
}

// Until returns the time from Now to end.
func (c *Clock) Until(end time.Time) time.Duration {
	return end.Sub(c.Now())
}
