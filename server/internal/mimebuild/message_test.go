package mimebuild

import (
	"bytes"
	"errors"
	"fmt"
	"io"
	"mime"
	netmail "net/mail"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dialpost.example/server/internal/mimeparse"
)

func newMessage() Message {
	return Message{
		MessageID: "1@dialpost.example",
		Date:      time.Date(2027, time.January, 10, 9, 0, 0, 0, time.UTC),
		From:      mimeparse.Address{Name: "Yu Lan", Address: "13800138000@dialpost.example"},
		To:        []mimeparse.Address{{Name: "Maya Chen", Address: "maya@harbour.example"}},
		Subject:   "Budget",
		HTML:      "<div>Hello <b>Maya</b></div>",
	}
}

func requireEncoded(t *testing.T, content Message) []byte {
	t.Helper()
	raw, err := Encode(content, func(uuid.UUID) (io.ReadCloser, error) {
		return io.NopCloser(strings.NewReader("file content")), nil
	})
	require.NoError(t, err)
	return raw
}

func requireHeader(t *testing.T, content Message) netmail.Header {
	t.Helper()
	parsed, err := netmail.ReadMessage(bytes.NewReader(requireEncoded(t, content)))
	require.NoError(t, err)
	return parsed.Header
}

func TestMessageHasPlainTextAlternative(t *testing.T) {
	raw := string(requireEncoded(t, newMessage()))

	assert.Contains(t, raw, "multipart/alternative")
	assert.Contains(t, raw, "text/plain; charset=UTF-8\r\n\r\nHello Maya")
}

func TestLineBreakInUserTextAddsNoHeader(t *testing.T) {
	const text = "Hello\r\nX-Extra: 1"
	content := newMessage()
	content.Subject, content.From.Name, content.To[0].Name, content.To[0].Address = text, text, text, text
	content.References = []string{text}
	content.Files = []File{{Name: text, MIME: text, ContentID: text}}

	raw := requireEncoded(t, content)

	assert.NotContains(t, string(raw), "\nX-Extra")
	assert.Equal(t, "Hello X-Extra: 1", mimeparse.Parse(raw).Subject)
}

func TestSubjectAndNamesSurviveEncoding(t *testing.T) {
	for _, text := range []string{"陈静, 周五团建 🎉", `Doe, "JJ" <John>`, "=?UTF-8?q?literal?=", strings.Repeat("x", 998), strings.Repeat("长", 250)} {
		content := newMessage()
		content.Subject = text

		assert.Equal(t, text, mimeparse.Parse(requireEncoded(t, content)).Subject)
	}
	for _, name := range []string{"陈静, 财务部", `Doe, "JJ" <John>`} {
		content := newMessage()
		content.To[0].Name = name

		assert.Equal(t, content.To, mimeparse.Parse(requireEncoded(t, content)).To)
	}
}

func TestNoLineExceedsTheSMTPLimit(t *testing.T) {
	content := newMessage()
	content.Subject = strings.Repeat("x", 1000)
	content.HTML = strings.Repeat("y", 5000)
	content.Files = []File{{Name: strings.Repeat("长", 255)}, {Name: strings.Repeat("n", 1000)}}

	for line := range bytes.Lines(requireEncoded(t, content)) {
		assert.LessOrEqual(t, len(line), 1000)
	}
}

func TestFileNameSurvivesEncoding(t *testing.T) {
	for _, name := range []string{`plan "final".pdf`, "二〇二七年第一季度市场推广预算明细表（最终确认版本）.xlsx"} {
		content := newMessage()
		content.Files = []File{{Name: name, MIME: "application/pdf"}}

		expected := []mimeparse.Attachment{{Name: name, MIME: "application/pdf", Content: []byte("file content")}}
		assert.Equal(t, expected, mimeparse.Parse(requireEncoded(t, content)).Attachments)
	}
}

func TestChineseFileNameIsAlsoAnEncodedWord(t *testing.T) {
	header := buildFileHeader(File{Name: "预算表.xlsx", MIME: "application/zip"})

	_, parameters, err := mime.ParseMediaType(header.Get("Content-Type"))

	require.NoError(t, err)
	assert.Equal(t, "=?UTF-8?b?6aKE566X6KGoLnhsc3g=?=", parameters["name"])
}

func TestMessageWithOnlyBccRecipientsHasAnEmptyGroup(t *testing.T) {
	content := newMessage()
	content.To = nil

	assert.Equal(t, []string{"undisclosed-recipients:;"}, requireHeader(t, content)["To"])
}

func TestLongThreadKeepsItsRootAndNewestReferences(t *testing.T) {
	content := newMessage()
	for index := range 30 {
		content.References = append(content.References, fmt.Sprintf("%d@x.example", index))
	}

	references := strings.Fields(requireHeader(t, content).Get("References"))

	require.Len(t, references, 20)
	assert.Equal(t, []string{"<0@x.example>", "<11@x.example>", "<29@x.example>"}, []string{references[0], references[1], references[19]})
}

func TestUnreadableAttachmentFailsTheMessage(t *testing.T) {
	content := newMessage()
	content.Files = []File{{Name: "a.pdf"}, {Name: "b.pdf"}}
	expected := errors.New("object store is down")

	_, actual := Encode(content, func(uuid.UUID) (io.ReadCloser, error) { return nil, expected })

	assert.ErrorIs(t, actual, expected)
}
