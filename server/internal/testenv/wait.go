package testenv

import (
	"testing"
	"time"
)

const (
	// WaitTimeout only ends a test that has failed, so it allows for a heavily loaded machine.
	WaitTimeout  = 2 * time.Minute
	pollInterval = 20 * time.Millisecond
)

// PollUntil reports whether condition became true within WaitTimeout. It calls condition on the
// caller's goroutine, so condition may fail the test.
func PollUntil(condition func() bool) bool {
	deadline := time.Now().Add(WaitTimeout)
	for !condition() {
		if time.Now().After(deadline) {
			return false
		}
		time.Sleep(pollInterval)
	}
	return true
}

// WaitUntil is PollUntil that fails the test at the timeout.
func WaitUntil(t testing.TB, description string, condition func() bool) {
	t.Helper()
	if !PollUntil(condition) {
		t.Fatalf("timed out waiting until %s", description)
	}
}
