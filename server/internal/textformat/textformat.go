// Package textformat shortens text and formats sizes for display.
package textformat

import (
	"fmt"
	"strings"
	"unicode"
)

// Truncate returns the first maxLength characters of text.
func Truncate(text string, maxLength int) string {
	for offset := range text {
		if maxLength == 0 {
			return text[:offset]
		}
		maxLength--
	}
	return text
}

// FormatSize returns sizeBytes in multiples of 1024, such as "2.4 MB".
func FormatSize(sizeBytes int64) string {
	switch size := float64(sizeBytes); {
	case sizeBytes < 1<<10:
		return fmt.Sprintf("%d B", sizeBytes)
	case sizeBytes < 1<<20:
		return fmt.Sprintf("%.0f KB", size/(1<<10))
	case sizeBytes < 1<<30:
		return fmt.Sprintf("%.1f MB", size/(1<<20))
	default:
		return fmt.Sprintf("%.1f GB", size/(1<<30))
	}
}

// ToSingleLine replaces each run of control characters with a space, so that text cannot start another header.
func ToSingleLine(text string) string {
	return strings.TrimSpace(strings.Join(strings.FieldsFunc(text, func(character rune) bool {
		return unicode.In(character, unicode.Cc, unicode.Zl, unicode.Zp)
	}), " "))
}
