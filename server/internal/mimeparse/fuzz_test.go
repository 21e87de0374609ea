package mimeparse_test

import (
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"

	"dialpost.example/server/internal/mimeparse"
)

// FuzzParse checks that any input gives text that PostgreSQL and JSON can hold, and safe file names.
func FuzzParse(f *testing.F) {
	f.Add([]byte("From: =?gbk?B?u+HS6Q==?= <a@x>\r\nTo: G: a@x, \"b\" <b@x>;\r\nReferences: <a@x>\r\n\r\n> a \r\nb"))
	f.Add([]byte("Content-Type: text/plain; charset=utf-7; format=flowed\r\n\r\ncaf+AOk- \r\nb"))
	f.Add([]byte("Content-Type: a/b; name*0*=gbk''%BB; name*1=x\r\nContent-Transfer-Encoding: uuencode\r\n\r\n#0V%T"))
	f.Add([]byte(buildMultipart("mixed",
		buildMultipart("alternative", "\r\ntext", "Content-Type: text/html\r\n\r\n<img src=cid:a>"),
		"Content-ID: <a>\r\nContent-Type: image/png\r\nContent-Transfer-Encoding: base64\r\n\r\naGk=",
		"Content-Type: message/rfc822\r\nContent-Transfer-Encoding: quoted-printable\r\n\r\nSubject: =41=\r\n")))
	f.Add([]byte("Content-Type: application/ms-tnef\r\n\r\n" + buildTNEF()))

	f.Fuzz(func(t *testing.T, raw []byte) {
		original := string(raw)

		message := mimeparse.Parse(raw)

		require.Equal(t, original, string(raw))
		texts := []string{message.Subject, message.Snippet, message.MessageID, message.Body.HTML, message.Body.Text}
		for _, address := range append(message.To, message.From) {
			texts = append(texts, address.Name, address.Address)
		}
		for _, attachment := range message.Attachments {
			require.NotEmpty(t, attachment.Name)
			require.False(t, strings.ContainsAny(attachment.Name, "/\\\r\n"), attachment.Name)
			texts = append(texts, attachment.Name, attachment.MIME, attachment.ContentID)
		}
		for _, text := range texts {
			require.True(t, utf8.ValidString(text) && !strings.Contains(text, "\x00"), "%q", text)
		}
	})
}
