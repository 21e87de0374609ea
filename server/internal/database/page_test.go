package database_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dialpost.example/server/internal/database"
)

func TestCursorKeepsATimeWhoseOffsetHasSeconds(t *testing.T) {
	shanghaiMeanTime := time.FixedZone("LMT", 8*3600+5*60+43)
	expected := time.Date(1900, time.January, 1, 0, 0, 0, 0, shanghaiMeanTime)
	page, err := database.NewPage([]time.Time{expected, expected}, 1, func(row time.Time) database.TimeKey { return database.TimeKey{Time: row} })
	require.NoError(t, err)

	actual, err := database.DecodeCursor[database.TimeKey](*page.NextCursor)

	require.NoError(t, err)
	assert.WithinDuration(t, expected, actual.Time, 0)
}
