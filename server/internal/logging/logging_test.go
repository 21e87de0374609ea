package logging_test

import (
	"errors"
	"log/slog"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"dialpost.example/server/internal/logging"
)

func TestRecordCarriesTheRequestID(t *testing.T) {
	var output strings.Builder

	logging.NewLogger(&output, slog.LevelInfo).InfoContext(logging.WithRequestID(t.Context(), "abc"), "request")

	assert.Contains(t, output.String(), `"requestId":"abc"`)
}

func TestErrorLosesItsNumbersAndAddresses(t *testing.T) {
	var output strings.Builder

	logging.NewLogger(&output, slog.LevelInfo).Error("send", "error", errors.New("550 lin@a.example or +8613800138000 unknown"))

	assert.Contains(t, output.String(), `"error":"550 [redacted] or [redacted] unknown"`)
}
