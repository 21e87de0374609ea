package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"

	"dialpost.example/server/internal/logging"
)

var requestDuration = promauto.NewHistogramVec(prometheus.HistogramOpts{
	Name: "dialpost_http_request_duration_seconds",
	Help: "Duration of API requests.",
}, []string{"route", "status"})

// observeRequest logs and measures a request by its route pattern, since URLs hold tokens and queries.
func observeRequest(c *gin.Context) {
	start := time.Now()
	requestID := uuid.NewString()
	c.Header("X-Request-Id", requestID)
	c.Request = c.Request.WithContext(logging.WithRequestID(c.Request.Context(), requestID))

	c.Next()

	route := "unknown"
	if c.FullPath() != "" {
		route = c.Request.Method + " " + c.FullPath()
	}
	duration := time.Since(start)
	requestDuration.WithLabelValues(route, strconv.Itoa(c.Writer.Status())).Observe(duration.Seconds())
	slog.InfoContext(c.Request.Context(), "request", "route", route, "status", c.Writer.Status(), "durationMs", duration.Milliseconds())
}

// recoverPanic replaces Gin's recovery, which logs the request's URL and headers.
func recoverPanic(c *gin.Context) {
	defer func() {
		switch value := recover(); value {
		case nil:
		case http.ErrAbortHandler:
			panic(value)
		default:
			writeProblem(c, fmt.Errorf("panic: %v\n%s", value, debug.Stack()))
		}
	}()
	c.Next()
}
