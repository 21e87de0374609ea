package export

import (
	"cmp"
	"fmt"
	"regexp"
	"strings"

	"dialpost.example/server/internal/textformat"
)

// maxNameLength keeps a name of 4-byte characters, with its suffix, within a file system's 255 bytes.
const maxNameLength = 60

// reservedPattern matches the characters that a common file system refuses, or reads as a path separator.
var reservedPattern = regexp.MustCompile(`[/\\:*?"<>|\p{Cc}]`)

// nameSet holds the names that are in use in one directory of an archive, in lower case.
type nameSet map[string]bool

// reserve returns name in a form that cannot act as a path, with a number if the directory has it already.
func (n nameSet) reserve(name string) string {
	stem := textformat.Truncate(reservedPattern.ReplaceAllString(name, "_"), maxNameLength)
	stem = cmp.Or(strings.Trim(stem, ". "), "_")
	name = stem
	for number := 2; n[strings.ToLower(name)]; number++ {
		name = fmt.Sprintf("%s (%d)", stem, number)
	}
	n[strings.ToLower(name)] = true
	return name
}
