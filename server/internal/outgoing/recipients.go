package outgoing

import (
	"fmt"
	"regexp"
	"strings"
	"unicode"

	"golang.org/x/net/idna"
	"golang.org/x/text/unicode/norm"

	"dialpost.example/server/internal/apperror"
	"dialpost.example/server/internal/mail"
	"dialpost.example/server/internal/phone"
)

const (
	maxRecipientCount = 100
	// maxAddressLength is the path limit of RFC 5321, section 4.5.3.1.3, without the angle brackets.
	maxAddressLength = 254
)

var (
	errNoRecipients = apperror.New(apperror.Unprocessable, "noRecipients", "to, cc and bcc are all empty")

	// The dot-atom of RFC 5322, section 3.2.3.
	localPartPattern = regexp.MustCompile("^[\\w!#$%&'*+/=?^`{|}~-]+(\\.[\\w!#$%&'*+/=?^`{|}~-]+)*$")
	domainPattern    = regexp.MustCompile(`^([a-z0-9-]+\.)+[a-z][a-z0-9-]+$`)
)

// normalizeRecipients returns composition with deliverable addresses, each kept only in the first
// field that lists it. It returns invalidRecipient, noRecipients or tooManyRecipients.
func normalizeRecipients(composition Composition, homeDomain string) (Composition, error) {
	seen := map[string]bool{}
	fieldNames := []string{"to", "cc", "bcc"}
	for fieldIndex, field := range []*[]mail.Address{&composition.To, &composition.Cc, &composition.Bcc} {
		var normalized []mail.Address
		for index, recipient := range *field {
			address, isValid := normalizeAddress(recipient.Address, homeDomain)
			if !isValid {
				detail := fmt.Sprintf("%s[%d] is neither a mail address nor a phone number", fieldNames[fieldIndex], index)
				return Composition{}, apperror.New(apperror.Unprocessable, "invalidRecipient", detail)
			}
			if key := strings.ToLower(address); !seen[key] {
				seen[key] = true
				normalized = append(normalized, mail.Address{Name: recipient.Name, Address: address})
			}
		}
		*field = normalized
	}
	if len(seen) == 0 {
		return Composition{}, errNoRecipients
	}
	if len(seen) > maxRecipientCount {
		detail := fmt.Sprintf("the mail has %d recipients; the limit is %d", len(seen), maxRecipientCount)
		return Composition{}, apperror.New(apperror.Unprocessable, "tooManyRecipients", detail)
	}
	return composition, nil
}

// normalizeAddress returns the ASCII form of a mail address, or the home address of a phone number.
func normalizeAddress(text, homeDomain string) (address string, isValid bool) {
	if number, err := phone.Parse(text); err == nil {
		return phone.FormatHomeAddress(number, homeDomain), true
	}
	text = strings.TrimFunc(norm.NFKC.String(text), func(character rune) bool {
		return unicode.In(character, unicode.White_Space, unicode.Cf)
	})
	localPart, unicodeDomain, _ := strings.Cut(text, "@")
	domain, err := idna.Lookup.ToASCII(unicodeDomain)
	address = localPart + "@" + domain
	return address, err == nil && len(address) <= maxAddressLength &&
		localPartPattern.MatchString(localPart) && domainPattern.MatchString(domain)
}
