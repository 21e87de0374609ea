package httpapi

import (
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"strconv"

	"github.com/gin-gonic/gin"

	"dialpost.example/server/internal/apperror"
	"dialpost.example/server/internal/httpapi/generated"
)

// writeProblem answers with err as RFC 9457 problem details. It is the one place that logs the
// internal error of a request.
func writeProblem(c *gin.Context, err error) {
	c.Abort()
	problem := toProblem(err)
	if ctx := c.Request.Context(); problem.Status == http.StatusInternalServerError && ctx.Err() == nil {
		slog.ErrorContext(ctx, "handle request", "route", c.FullPath(), "error", err)
	}
	if c.Writer.Written() {
		return
	}
	if problem.RetryAfterSeconds != nil {
		c.Header("Retry-After", strconv.Itoa(*problem.RetryAfterSeconds))
	}
	c.Header("Content-Type", "application/problem+json")
	c.JSON(problem.Status, problem)
}

func toProblem(err error) generated.Problem {
	if tooLarge, ok := errors.AsType[*http.MaxBytesError](err); ok {
		err = apperror.New(apperror.TooLarge, "bodyTooLarge", fmt.Sprintf("request body exceeds %d bytes", tooLarge.Limit))
	}
	appError, ok := errors.AsType[*apperror.Error](err)
	if !ok {
		status := http.StatusInternalServerError
		return generated.Problem{Status: status, Title: http.StatusText(status), Code: "internal", Detail: "the request failed; it may be repeated"}
	}
	status := appError.Kind.GetHTTPStatus()
	return generated.Problem{
		Status:            status,
		Title:             http.StatusText(status),
		Code:              appError.Code,
		Detail:            appError.Detail,
		RetryAfterSeconds: toOptional(toSeconds(appError.RetryAfter)),
		AttemptsLeft:      toOptional(appError.AttemptsLeft),
		ExistingID:        toOptional(appError.ExistingID),
	}
}
