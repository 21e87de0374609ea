// Package apperror defines the errors that services return to clients. Any other error is internal:
// it is logged, and the client sees only status 500.
package apperror

import (
	"errors"
	"net/http"
	"time"

	"github.com/google/uuid"
)

// Kind classifies an Error.
type Kind int

// The kinds of Error.
const (
	Invalid Kind = iota + 1
	Unauthenticated
	Forbidden
	NotFound
	Conflict
	Gone
	TooLarge
	Unprocessable
	RateLimited
	Unavailable
)

var statusByKind = map[Kind]int{
	Invalid:         http.StatusBadRequest,
	Unauthenticated: http.StatusUnauthorized,
	Forbidden:       http.StatusForbidden,
	NotFound:        http.StatusNotFound,
	Conflict:        http.StatusConflict,
	Gone:            http.StatusGone,
	TooLarge:        http.StatusRequestEntityTooLarge,
	Unprocessable:   http.StatusUnprocessableEntity,
	RateLimited:     http.StatusTooManyRequests,
	Unavailable:     http.StatusServiceUnavailable,
}

// GetHTTPStatus returns the status of a response that carries an error of this kind.
func (k Kind) GetHTTPStatus() int {
	return statusByKind[k]
}

// Error is a refusal that the client may see. Detail must not contain user content.
type Error struct {
	Kind   Kind
	Code   string
	Detail string
	// RetryAfter is the wait before a retry can succeed, or zero.
	RetryAfter time.Duration
	// AttemptsLeft is the number of wrong guesses left before a lock, or zero.
	AttemptsLeft int
	// ExistingID is the resource that a refused create duplicates, or zero.
	ExistingID uuid.UUID
}

// New returns an Error with a stable camelCase code and a technical detail.
func New(kind Kind, code, detail string) *Error {
	return &Error{Kind: kind, Code: code, Detail: detail}
}

// NewNotFound reports a resource that does not exist or that belongs to another user.
func NewNotFound(resource string) *Error {
	return New(NotFound, "notFound", resource+" not found")
}

func (e *Error) Error() string {
	return e.Code + ": " + e.Detail
}

// Is matches errors by code, so that a copy made by a With method matches its original.
func (e *Error) Is(target error) bool {
	other, ok := target.(*Error)
	return ok && other.Code == e.Code
}

// WithRetryAfter returns a copy of e that carries the wait before a retry.
func (e *Error) WithRetryAfter(wait time.Duration) *Error {
	clone := *e
	clone.RetryAfter = wait
	return &clone
}

// WithAttemptsLeft returns a copy of e that carries the number of attempts left.
func (e *Error) WithAttemptsLeft(count int) *Error {
	clone := *e
	clone.AttemptsLeft = count
	return &clone
}

// WithExistingID returns a copy of e that names the duplicated resource.
func (e *Error) WithExistingID(id uuid.UUID) *Error {
	clone := *e
	clone.ExistingID = id
	return &clone
}

// HasKind reports whether err wraps an Error of the given kind.
func HasKind(err error, kind Kind) bool {
	appError, ok := errors.AsType[*Error](err)
	return ok && appError.Kind == kind
}
