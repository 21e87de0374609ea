package drive

import (
	"bytes"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestNormalizeName(t *testing.T) {
	for input, expected := range map[string]string{
		"预算表 👨‍👩‍👧.xlsx":                  "预算表 👨‍👩‍👧.xlsx",
		"  Plan.pdf\n":                    "Plan.pdf",
		"../../etc/passwd":                ".._.._etc_passwd",
		`C:\Users\a.txt`:                  "C:_Users_a.txt",
		"..":                              "_",
		"a\x00b\r\nc":                     "ab  c",
		"photo\u202egpj.exe":              "photogpj.exe",
		"Cafe\u0301.txt":                  "Café.txt",
		strings.Repeat("长", 300) + ".pdf": strings.Repeat("长", 251) + ".pdf",
	} {
		assert.Equal(t, expected, normalizeName(input))
	}
}

func TestNormalizeMime(t *testing.T) {
	for _, test := range []struct{ mimeType, name, expected string }{
		{"Text/Plain; charset=gbk", "a", "text/plain"},
		{"", "IMG_1.HEIC", "image/heic"},
		{"application/octet-stream", "a.pdf", "application/pdf"},
		{"text/html\r\nX-Header: 1", "a", "application/octet-stream"},
		{"image", "a.png", "image/png"},
	} {
		assert.Equal(t, test.expected, normalizeMime(test.mimeType, test.name))
	}
}

func TestSortKeyOrdersNumbersByValue(t *testing.T) {
	expected := []string{"0.txt", "1.txt", "02.txt", "３.txt", "10.txt", "Call 09.00.m4a", "Call 09.05.m4a", "call 10.00.m4a"}
	getSortKey := func(name string) []byte {
		var file File
		file.setName(name)
		return file.SortKey
	}

	actual := slices.Clone(expected)
	slices.Reverse(actual)
	slices.SortStableFunc(actual, func(a, b string) int { return bytes.Compare(getSortKey(a), getSortKey(b)) })

	assert.Equal(t, expected, actual)
}
