// Package mimeparse reads a raw mail as well as it can be read. Real mail breaks every rule of
// RFC 5322 and MIME, so no function here returns an error: damaged input gives a partial result.
package mimeparse

import (
	"bytes"
	"net/textproto"
	"strings"
	"time"

	"dialpost.example/server/internal/mailhtml"
	"dialpost.example/server/internal/textformat"
)

const (
	maxSubjectLength  = 998
	maxReferenceCount = 50
	// maxMessageIDBytes keeps an identifier within what a header line and a B-tree index accept.
	maxMessageIDBytes = 900
)

// Message is a parsed mail. Its strings are valid UTF-8 without NUL, apart from those in Header.
type Message struct {
	// Header holds the top-level fields, unfolded and not decoded.
	Header               textproto.MIMEHeader
	Subject              string
	From                 Address
	To, Cc, Bcc, ReplyTo []Address
	// Date is zero when the field is absent or unreadable.
	Date time.Time
	// MessageID, InReplyTo and References have no angle brackets.
	MessageID  string
	InReplyTo  string
	References []string
	Body       mailhtml.Document
	// Snippet is the start of the body on one line, without quoted text.
	Snippet string
	// Attachments holds files and inline parts in message order.
	Attachments []Attachment
}

// Parse reads raw, which it does not modify. An attachment's Content may share memory with raw.
func Parse(raw []byte) *Message {
	root := parseEntityTree(normalizeMessage(raw))
	charset := root.findCharset()
	message := decodeHeader(root.header, charset)
	message.Body, message.Attachments = extractContent(root, charset)
	message.Snippet = BuildSnippet(message.Body.Text)
	return message
}

// ParseHeader is a cheaper Parse that leaves Body, Snippet and Attachments empty.
func ParseHeader(raw []byte) *Message {
	header, _ := parseHeader(normalizeMessage(raw))
	return decodeHeader(header, "")
}

func decodeHeader(header textproto.MIMEHeader, charset string) *Message {
	getField := func(name string) string {
		return decodeText([]byte(header.Get(name)), "", charset)
	}
	getAddresses := func(name string) []Address {
		return parseAddressList(decodeText([]byte(strings.Join(header.Values(name), ",")), "", charset))
	}
	return &Message{
		Header:     header,
		Subject:    textformat.Truncate(cleanLine(decodeWords(getField("Subject"))), maxSubjectLength),
		From:       getFirst(append(getAddresses("From"), getAddresses("Sender")...)),
		To:         getAddresses("To"),
		Cc:         getAddresses("Cc"),
		Bcc:        getAddresses("Bcc"),
		ReplyTo:    getAddresses("Reply-To"),
		Date:       parseDate(getField("Date")),
		MessageID:  getFirst(parseMessageIDs(getField("Message-Id"))),
		InReplyTo:  getFirst(parseMessageIDs(getField("In-Reply-To"))),
		References: parseMessageIDs(getField("References")),
	}
}

// normalizeMessage removes what saving a mail to a file adds: a byte order mark, leading blank
// lines, the mbox separator, and bare CR line endings.
func normalizeMessage(raw []byte) []byte {
	raw = bytes.TrimLeft(bytes.TrimPrefix(raw, []byte("\uFEFF")), " \t\r\n")
	if !bytes.Contains(raw, []byte("\n")) {
		raw = bytes.ReplaceAll(raw, []byte("\r"), []byte("\n"))
	}
	firstLine, remainder := cutLine(raw)
	if _, _, isField := cutField(firstLine); !isField && bytes.HasPrefix(bytes.TrimPrefix(firstLine, []byte(">")), []byte("From ")) {
		return remainder
	}
	return raw
}

// parseMessageIDs returns the last maxReferenceCount identifiers in field.
func parseMessageIDs(field string) []string {
	candidates := strings.Fields(field)
	if strings.Contains(field, "<") {
		candidates = strings.Split(field, "<")[1:]
	}
	var messageIDs []string
	for _, candidate := range candidates {
		messageID, _, _ := strings.Cut(candidate, ">")
		messageID = strings.ReplaceAll(cleanLine(messageID), " ", "")
		if messageID != "" && len(messageID) <= maxMessageIDBytes {
			messageIDs = append(messageIDs, messageID)
		}
	}
	return messageIDs[max(len(messageIDs)-maxReferenceCount, 0):]
}

func getFirst[T any](items []T) T {
	var first T
	if len(items) > 0 {
		first = items[0]
	}
	return first
}
