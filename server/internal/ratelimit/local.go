package ratelimit

import (
	"sync"
	"time"

	"github.com/jonboulle/clockwork"
)

// LocalLimiter applies one rule in this instance's memory, for limits that every request passes.
// All subjects share one window, so its memory is bounded by the subjects of that window.
type LocalLimiter struct {
	Rule  Rule
	Clock clockwork.Clock

	mutex          sync.Mutex
	windowEnd      time.Time
	countBySubject map[string]int
}

// Take counts one request by subject. Past the limit it returns a RateLimited error with the wait.
func (l *LocalLimiter) Take(subject string) error {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	now := l.Clock.Now()
	if !now.Before(l.windowEnd) {
		l.windowEnd, l.countBySubject = now.Add(l.Rule.Window), map[string]int{}
	}
	if l.countBySubject[subject] >= l.Rule.Limit {
		return l.Rule.newRefusal(l.windowEnd.Sub(now))
	}
	l.countBySubject[subject]++
	return nil
}
