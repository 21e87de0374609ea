// Package support holds the customer-service chats and the feedback that operators read.
package support

import (
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dialpost.example/server/internal/apperror"
	"dialpost.example/server/internal/drive"
	"dialpost.example/server/internal/event"
	"dialpost.example/server/internal/ratelimit"
)

// OperatorChannel takes the place of a user ID on the event bus, for the events that operators watch.
var OperatorChannel = uuid.Max

var errEmptyText = apperror.New(apperror.Invalid, "emptyText", "text must not be blank")

// Service has methods for users, which take the caller's ID, and methods for operators, which say so.
type Service struct {
	DB      *gorm.DB
	Events  *event.Bus
	Limiter *ratelimit.Limiter
	Drive   *drive.Service
}

func trimText(text string) (string, error) {
	text = strings.TrimSpace(strings.ReplaceAll(text, "\r\n", "\n"))
	if text == "" {
		return "", errEmptyText
	}
	return text, nil
}
