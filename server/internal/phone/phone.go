// Package phone reads mobile numbers as people type and paste them.
package phone

import (
	"regexp"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"dialpost.example/server/internal/apperror"
)

const countryPrefix = "+86"

// ErrInvalid reports text that is not a mobile number.
var ErrInvalid = apperror.New(apperror.Invalid, "invalidPhone", "phone must be 11 digits starting with 1, optionally after +86")

var numberPattern = regexp.MustCompile(`^(?:\+86|0086|86)?(1[0-9]{10})$`)

// Parse returns the E.164 form of text, or ErrInvalid.
func Parse(text string) (string, error) {
	match := numberPattern.FindStringSubmatch(RemoveSeparators(text))
	if match == nil {
		return "", ErrInvalid
	}
	return countryPrefix + match[1], nil
}

// RemoveSeparators converts full-width characters, and removes spaces, dashes, dots, parentheses and
// the invisible direction marks that pasted contacts carry.
func RemoveSeparators(text string) string {
	return strings.Map(func(character rune) rune {
		if unicode.In(character, unicode.White_Space, unicode.Dash, unicode.Cf) || strings.ContainsRune("().", character) {
			return -1
		}
		return character
	}, norm.NFKC.String(text))
}

// FormatNational returns the 11 digits of an E.164 number.
func FormatNational(number string) string {
	return strings.TrimPrefix(number, countryPrefix)
}

// FormatHomeAddress returns the mail address of an E.164 number.
func FormatHomeAddress(number, homeDomain string) string {
	return FormatNational(number) + "@" + homeDomain
}

// ParseHomeAddress returns the E.164 number of an address at homeDomain.
func ParseHomeAddress(address, homeDomain string) (number string, ok bool) {
	localPart, domain, _ := strings.Cut(address, "@")
	number, err := Parse(localPart)
	return number, err == nil && strings.EqualFold(domain, homeDomain)
}
