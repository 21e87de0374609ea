// Package ratelimit counts requests in PostgreSQL, so that a limit holds across instances and restarts.
package ratelimit

import (
	"context"
	"fmt"
	"net/netip"
	"time"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"dialpost.example/server/internal/apperror"
)

// Rule allows Limit requests per subject in a window that starts with the subject's first request.
type Rule struct {
	Name   string
	Limit  int
	Window time.Duration
	// Code is the problem code of a refusal.
	Code string
}

func (r Rule) newRefusal(wait time.Duration) error {
	detail := fmt.Sprintf("the limit of %s is %d per %s", r.Name, r.Limit, r.Window)
	return apperror.New(apperror.RateLimited, r.Code, detail).WithRetryAfter(wait)
}

// Limiter applies rules. To count inside a transaction, make a Limiter whose DB is that transaction.
type Limiter struct {
	DB    *gorm.DB
	Clock clockwork.Clock
}

// Take counts one request by subject. Past the limit it returns a RateLimited error with the wait.
func (l *Limiter) Take(ctx context.Context, rule Rule, subject string) error {
	return l.TakeMany(ctx, rule, subject, 1)
}

// TakeMany counts requestCount requests at once. A refused call counts nothing.
func (l *Limiter) TakeMany(ctx context.Context, rule Rule, subject string, requestCount int) error {
	now := l.Clock.Now()
	key := rule.Name + ":" + subject
	result := l.DB.WithContext(ctx).Exec(`
		INSERT INTO rate_limits AS counter (key, request_count, window_ends_at)
		SELECT @key, CAST(@count AS integer), CAST(@end AS timestamptz) WHERE CAST(@count AS integer) <= @limit
		ON CONFLICT (key) DO UPDATE SET
			request_count = CASE WHEN counter.window_ends_at > @now THEN counter.request_count ELSE 0 END + EXCLUDED.request_count,
			window_ends_at = CASE WHEN counter.window_ends_at > @now THEN counter.window_ends_at ELSE EXCLUDED.window_ends_at END
		WHERE counter.window_ends_at <= @now OR counter.request_count + EXCLUDED.request_count <= @limit`,
		map[string]any{"key": key, "count": requestCount, "limit": rule.Limit, "now": now, "end": now.Add(rule.Window)})
	if result.Error != nil || result.RowsAffected == 1 {
		return result.Error
	}

	windowEnd := now.Add(rule.Window)
	err := l.DB.WithContext(ctx).Raw("SELECT window_ends_at FROM rate_limits WHERE key = ?", key).Scan(&windowEnd).Error
	if err != nil {
		return err
	}
	return rule.newRefusal(windowEnd.Sub(now))
}

// DeleteExpired removes the counters whose window has ended.
func (l *Limiter) DeleteExpired(ctx context.Context) error {
	return l.DB.WithContext(ctx).Exec("DELETE FROM rate_limits WHERE window_ends_at <= ?", l.Clock.Now()).Error
}

// GetNetwork returns the subject for a limit per IP address: the address itself, or its /64 in
// IPv6, where one client controls the whole prefix.
func GetNetwork(address netip.Addr) string {
	address = address.Unmap()
	if address.Is6() {
		return netip.PrefixFrom(address, 64).Masked().String()
	}
	return address.String()
}
