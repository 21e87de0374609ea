package job

import "time"

var retryDelays = []time.Duration{30 * time.Second, 2 * time.Minute, 10 * time.Minute}

// GetRetryDelay returns the backoff after failureCount consecutive failures to reach a mail server.
// failureCount is at least 1. The last delay repeats.
func GetRetryDelay(failureCount int) time.Duration {
	return retryDelays[min(failureCount, len(retryDelays))-1]
}
