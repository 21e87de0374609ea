package textformat

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestTruncateCountsCharacters(t *testing.T) {
	assert.Equal(t, "季度", Truncate("季度预算", 2))
	assert.Equal(t, "Plan", Truncate("Plan", 10))
}

func TestFormatSizeUsesTheLargestUnitThatFits(t *testing.T) {
	for sizeBytes, expected := range map[int64]string{512: "512 B", 2 << 10: "2 KB", 60 << 20: "60.0 MB", 3 << 29: "1.5 GB"} {
		assert.Equal(t, expected, FormatSize(sizeBytes))
	}
}
