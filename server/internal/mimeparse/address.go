package mimeparse

import (
	"regexp"
	"strings"

	"dialpost.example/server/internal/textformat"
)

const (
	maxAddressCount  = 1000
	maxAddressLength = 254
	maxNameLength    = 200
)

// Address is a mailbox. A field that names no address, such as "From: Mailer Daemon", gives only Name.
type Address struct {
	Name    string `json:"name"`
	Address string `json:"address"`
}

// addressTokenPattern matches an encoded word, a quoted string, an angle address, a comment, a
// separator or a word. net/mail refuses a whole field for one fault, so fields are read from these.
var addressTokenPattern = regexp.MustCompile(
	`=\?[^?\s]*\?[bBqQ]\?[^?]*\?=|"(?:\\.|[^"\\])*"?|<[^<>]*>?|\([^()]*\)|[,;:]|\s+|[^\s,;:"<(]+|.`)

// mailboxTokens collects the tokens of one mailbox.
type mailboxTokens struct {
	phrase, comment strings.Builder
	angleAddress    string
}

func parseAddressList(field string) []Address {
	var addresses []Address
	mailbox := &mailboxTokens{}
	for _, token := range addressTokenPattern.FindAllString(field, 10*maxAddressCount) {
		isSeparator := token == "," || token == ";"
		switch {
		case isSeparator && mailbox.hasAddress():
			addresses = append(addresses, mailbox.build())
			mailbox = &mailboxTokens{}
		case token == ":" && strings.Contains(field, ";") && !mailbox.hasAddress():
			// The phrase so far is the name of a group.
			mailbox = &mailboxTokens{}
		case token[0] == '<' && strings.Contains(mailbox.angleAddress, "@"):
			addresses = append(addresses, mailbox.build())
			mailbox = &mailboxTokens{}
			mailbox.add(token)
		default:
			// A comma before any address is part of an unquoted name, as in "Doe, Jo <jo@example.com>".
			mailbox.add(token)
		}
	}
	if last := mailbox.build(); last.Address != "" || last.Name != "" && len(addresses) == 0 {
		addresses = append(addresses, last)
	}
	return addresses[:min(len(addresses), maxAddressCount)]
}

func (m *mailboxTokens) add(token string) {
	switch {
	case token[0] == '<':
		// A colon ends an obsolete source route or a "mailto" or "SMTP" prefix.
		m.angleAddress = strings.Trim(token[strings.LastIndex(token, ":")+1:], "<> \t")
	case token[0] == '(' && len(token) > 1:
		m.comment.WriteString(token)
	case token[0] == '"':
		m.phrase.WriteString(unquote(token))
	default:
		m.phrase.WriteString(token)
	}
}

func (m *mailboxTokens) hasAddress() bool {
	return m.angleAddress != "" || strings.Contains(m.phrase.String(), "@")
}

func (m *mailboxTokens) build() Address {
	name, address := cleanLine(decodeWords(m.phrase.String())), cleanLine(decodeWords(m.angleAddress))
	if address == "" {
		name, address = cutBareAddress(name)
	}
	name = strings.Trim(name, `,;<"' `)
	comment := cleanLine(decodeWords(m.comment.String()))
	if name == "" {
		name = strings.Trim(comment, "()")
	} else if comment != "" {
		name += " " + comment
	}
	return Address{Name: textformat.Truncate(name, maxNameLength), Address: textformat.Truncate(address, maxAddressLength)}
}

// cutBareAddress takes the last word with an "@" out of phrase.
func cutBareAddress(phrase string) (name, address string) {
	atIndex := strings.LastIndex(phrase, "@")
	if atIndex < 0 {
		return phrase, ""
	}
	start := strings.LastIndexAny(phrase[:atIndex], " <,") + 1
	address, after, _ := strings.Cut(phrase[start:], " ")
	return phrase[:start] + after, strings.Trim(address, `<>"'`)
}
