package mimeparse_test

import (
	"encoding/binary"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dialpost.example/server/internal/mimeparse"
)

const pngSignature = "\x89PNG\r\n\x1a\n"

// parseAttachment parses a mail of body and part, and returns its only attachment.
func parseAttachment(t *testing.T, body, part string) mimeparse.Attachment {
	t.Helper()
	message := mimeparse.Parse([]byte(buildMultipart("mixed", "Content-Type: text/html\r\n\r\n"+body, part)))
	require.Len(t, message.Attachments, 1)
	return message.Attachments[0]
}

func TestParseDecodesFileName(t *testing.T) {
	for parameters, expected := range map[string]string{
		`filename="=?gb2312?B?u+HS6Q==?=.pdf"`:                  "会议.pdf",
		`filename*0*=gbk''%BB%E1%D2; filename*1*=%E9.pdf`:       "会议.pdf",
		`filename*1=".pdf"; filename*0*=utf-8'zh'%E4%BC%9A`:     "会.pdf",
		`filename="fallback.pdf"; filename*=utf-8''%E4%BC%9A.x`: "会.x",
		`filename*0="=?utf-8?Q?a"; filename*1="b.pdf?="`:        "ab.pdf",
		`filename="` + gbkMeeting + `.pdf"`:                     "会议.pdf",
		"filename=\"\xbb\xe1\xd2\xe9\xd5\x5c\"; size=1":         "会议誠",
		`filename=Plan (final) v2.pdf; size=1`:                  "Plan (final) v2.pdf",
		`filename="a;b.pdf"`:                                    "a;b.pdf",
		`filename="100%25.pdf`:                                  "100%25.pdf",
		`filename="../../etc/passwd"`:                           "passwd",
		`filename="C:\Users\jo\plan.pdf"`:                       "plan.pdf",
		"filename=\"plan\u202Efdp.exe\"":                        "planfdp.exe",
		`filename=".."`:                                         "attachment.pdf",
		`filename=` + strings.Repeat("a", 300) + `.pdf`:         strings.Repeat("a", 251) + ".pdf",
	} {
		t.Run(expected, func(t *testing.T) {
			part := "Content-Type: application/pdf\r\nContent-Disposition: attachment; " + parameters + "\r\n\r\nx"

			assert.Equal(t, expected, parseAttachment(t, "text", part).Name)
		})
	}
}

func TestParseKeepsTheBytesOfATextAttachment(t *testing.T) {
	attachment := parseAttachment(t, "text", "Content-Type: text/csv; charset=gbk; name=a.csv\r\n\r\n"+gbkMeeting)

	assert.Equal(t, []byte(gbkMeeting), attachment.Content)
}

func TestParseDecodesUuencodedAttachment(t *testing.T) {
	part := "Content-Type: a/b\r\nContent-Transfer-Encoding: x-uuencode\r\n\r\nbegin 644 a\r\n#0V%T\r\n`\r\nend"

	assert.Equal(t, []byte("Cat"), parseAttachment(t, "text", part).Content)
}

func TestParseNamesAnAttachedMailAfterItsSubject(t *testing.T) {
	attachment := parseAttachment(t, "text", "Content-Type: message/rfc822\r\n\r\nSubject: Q1/Q2 plan\r\n\r\ninner")

	assert.Equal(t, "Q1-Q2 plan.eml", attachment.Name)
}

func TestParseResolvesInlineImageTypedOctetStream(t *testing.T) {
	part := "Content-Type: application/octet-stream; name=logo.png\r\nContent-ID: <Logo@x>\r\n\r\n" + pngSignature

	actual := parseAttachment(t, `<img src="cid:logo%40x">`, part)

	expected := mimeparse.Attachment{
		Name: "logo.png", MIME: "image/png", ContentID: "logo@x", Inline: true, Content: []byte(pngSignature),
	}
	assert.Equal(t, expected, actual)
}

func TestParseListsAnImageThatTheBodyDoesNotDisplay(t *testing.T) {
	part := "Content-Type: image/png\r\nContent-Disposition: inline\r\nContent-ID: <unused@x>\r\n\r\n" + pngSignature

	assert.False(t, parseAttachment(t, "text", part).Inline)
}

// buildTNEF returns a winmail.dat that holds 会议.pdf.
func buildTNEF() string {
	encodeAttribute := func(id uint32, data string) string {
		header := binary.LittleEndian.AppendUint32(binary.LittleEndian.AppendUint32([]byte{2}, id), uint32(len(data)))
		return string(header) + data + "\x00\x00"
	}
	const longName = "\x01\x00\x00\x00\x1f\x00\x07\x37\x01\x00\x00\x00\x0e\x00\x00\x00\x1a\x4f\xae\x8b.\x00p\x00d\x00f\x00\x00\x00"
	return "\x78\x9f\x3e\x22\x00\x00" + encodeAttribute(0x69002, "") + encodeAttribute(0x18010, "SHORT~1.PDF\x00") +
		encodeAttribute(0x6800f, "%PDF-1.7") + encodeAttribute(0x69005, longName)
}

func TestParseUnpacksTheFilesInWinmailDat(t *testing.T) {
	message := mimeparse.Parse([]byte("Content-Type: application/ms-tnef; name=winmail.dat\r\n\r\n" + buildTNEF()))

	require.Len(t, message.Attachments, 2)
	assert.Equal(t, mimeparse.Attachment{Name: "会议.pdf", MIME: "application/pdf", Content: []byte("%PDF-1.7")}, message.Attachments[0])
}

func TestParseAttachesAFileThatIsUuencodedInTheText(t *testing.T) {
	actual := mimeparse.Parse([]byte("Subject: Report\r\n\r\nSee the file.\r\nbegin 644 sales report.txt\r\n#0V%T\r\n`\r\nend\r\n"))

	assert.Equal(t, "See the file.", actual.Body.Text)
	assert.Equal(t, []mimeparse.Attachment{{Name: "sales report.txt", MIME: "text/plain", Content: []byte("Cat")}}, actual.Attachments)
}

func TestParseIgnoresTextAfterPaddedBase64(t *testing.T) {
	part := "Content-Type: application/pdf\r\nContent-Transfer-Encoding: base64\r\n\r\ncGxhbg==\r\n\r\nScanned for viruses."

	assert.Equal(t, "plan", string(parseAttachment(t, "text", part).Content))
}
