// Package mailbox generates a reproducible mailbox of any size, for the benchmarks and integration tests.
// A smaller mailbox is the start of a larger one.
package mailbox

import (
	"bytes"
	"encoding/base64"
	"errors"
	"fmt"
	"math/rand/v2"
	"mime"
	"mime/quotedprintable"
	"os"
	"path/filepath"
	"slices"
	"strings"
	"time"

	"golang.org/x/text/encoding/simplifiedchinese"
)

// Terms of known frequency, for searches.
const (
	// RareWord is in one mail of 500.
	RareWord = "quokka"
	// CommonWord is in most English mails.
	CommonWord = "please"
	// RareChinesePhrase is in one mail of 200, beside those in which its two words meet by chance.
	RareChinesePhrase = "操作系统"
	// CommonChineseWord is in most Chinese mails.
	CommonChineseWord = "软件"
)

const senderCount = 500

var firstMailTime = time.Date(2020, time.January, 1, 0, 0, 0, 0, time.UTC)

// Mail is one generated mail.
type Mail struct {
	Raw        []byte
	ReceivedAt time.Time
	Read       bool
}

// Generate returns the mail at index. Times increase with index. One mail in 5 is Chinese, one in 4 also has
// HTML, one in 25 has an attachment, and one in 10 is unread.
func Generate(index int) Mail {
	random := rand.New(rand.NewPCG(1, uint64(index)))
	text := newTextGenerator(random)
	isChinese := index%5 == 4
	receivedAt := GetReceivedAt(index)

	paragraphs := text.drawParagraphs(isChinese)
	if index%500 == 250 {
		paragraphs = append(paragraphs, "We saw a "+RareWord+" today.")
	}
	if index%200 == 99 {
		paragraphs = append(paragraphs, "请更新"+RareChinesePhrase+"。")
	}
	body := encodeText(strings.Join(paragraphs, "\r\n\r\n"), isChinese && random.IntN(10) < 3)
	if index%4 == 1 {
		body = encodeMultipart("alternative", body, encodeHTML(paragraphs))
	}
	if index%25 == 7 {
		body = encodeMultipart("mixed", body, encodeAttachment(random))
	}
	header := formatHeader(index, receivedAt, spellWord(random.Uint64N(senderCount)), text.drawPhrase(isChinese, 3+random.IntN(6)))
	return Mail{Raw: []byte(header + body), ReceivedAt: receivedAt, Read: random.IntN(10) > 0}
}

// GetReceivedAt returns the time of the mail at index.
func GetReceivedAt(index int) time.Time {
	return firstMailTime.Add(time.Duration(index) * 30 * time.Minute)
}

// WriteMaildir creates a Maildir with the first mailCount mails.
func WriteMaildir(directory string, mailCount int) error {
	for _, name := range []string{"cur", "new", "tmp"} {
		if err := os.MkdirAll(filepath.Join(directory, name), 0o700); err != nil {
			return err
		}
	}
	for index := range mailCount {
		generated := Generate(index)
		name := fmt.Sprintf("%d.M%d.generated,S=%d,W=%[3]d:2,", generated.ReceivedAt.Unix(), index, len(generated.Raw))
		if generated.Read {
			name += "S"
		}
		path := filepath.Join(directory, "cur", name)
		if err := errors.Join(os.WriteFile(path, generated.Raw, 0o600), os.Chtimes(path, generated.ReceivedAt, generated.ReceivedAt)); err != nil {
			return err
		}
	}
	return nil
}

func formatHeader(index int, receivedAt time.Time, senderName, subject string) string {
	date := receivedAt.Format(time.RFC1123Z)
	lines := []string{
		fmt.Sprintf("Received: from out.%s.example by mx.dialpost.example with ESMTPS id %X; %s", senderName, index, date),
		fmt.Sprintf("Message-ID: <%d@mailbox.example>", index),
		"Date: " + date,
		fmt.Sprintf("From: %s <%[1]s@%[1]s.example>", senderName),
		"To: 13800138000@dialpost.example",
		"Subject: " + mime.BEncoding.Encode("utf-8", subject),
		"MIME-Version: 1.0",
	}
	if index%10 == 3 {
		lines = append(lines, fmt.Sprintf("In-Reply-To: <%d@mailbox.example>", index-3))
	}
	return strings.Join(lines, "\r\n") + "\r\n"
}

func encodeText(text string, isGB18030 bool) string {
	if isGB18030 {
		encoded, _ := simplifiedchinese.GB18030.NewEncoder().String(text) // GB18030 covers all of Unicode.
		return "Content-Type: text/plain; charset=gb18030\r\n" + encodeBase64([]byte(encoded))
	}
	return "Content-Type: text/plain; charset=utf-8\r\n" + encodeQuotedPrintable(text)
}

func encodeHTML(paragraphs []string) string {
	const rowStart = `<tr><td class="text" style="padding:12px 24px;font-family:Arial,sans-serif;color:#333333">`
	html := `<html><head><style>.text{font-size:15px;line-height:22px}</style></head><body bgcolor="#f4f4f4">` +
		`<table width="600" align="center">` + rowStart + strings.Join(paragraphs, "</td></tr>"+rowStart) + `</td></tr></table></body></html>`
	return "Content-Type: text/html; charset=utf-8\r\n" + encodeQuotedPrintable(html)
}

func encodeAttachment(random *rand.Rand) string {
	content := make([]byte, 5_000+random.IntN(60_000))
	for index := range content {
		content[index] = byte(random.UintN(256))
	}
	return "Content-Type: application/octet-stream\r\nContent-Disposition: attachment; filename=data.bin\r\n" + encodeBase64(content)
}

func encodeMultipart(subtype string, parts ...string) string {
	delimiter := "\r\n--" + subtype
	return fmt.Sprintf("Content-Type: multipart/%s; boundary=%[1]s\r\n", subtype) +
		delimiter + "\r\n" + strings.Join(parts, delimiter+"\r\n") + delimiter + "--\r\n"
}

func encodeBase64(content []byte) string {
	const bytesPerLine = 57
	encoded := []byte("Content-Transfer-Encoding: base64\r\n\r\n")
	for line := range slices.Chunk(content, bytesPerLine) {
		encoded = append(base64.StdEncoding.AppendEncode(encoded, line), "\r\n"...)
	}
	return string(encoded)
}

func encodeQuotedPrintable(text string) string {
	encoded := bytes.NewBufferString("Content-Transfer-Encoding: quoted-printable\r\n\r\n")
	writer := quotedprintable.NewWriter(encoded)
	// Writing to a buffer cannot fail.
	_, _ = writer.Write([]byte(text))
	_ = writer.Close()
	return encoded.String() + "\r\n"
}
