package mimeparse_test

import (
	"fmt"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dialpost.example/server/internal/mimeparse"
)

// gbkMeeting is 会议 in GBK.
const gbkMeeting = "\xbb\xe1\xd2\xe9"

func parseLines(lines ...string) *mimeparse.Message {
	return mimeparse.Parse([]byte(strings.Join(lines, "\r\n")))
}

// buildMultipart returns a multipart entity whose boundary is its subtype.
func buildMultipart(subtype string, parts ...string) string {
	delimiter := "\r\n--" + subtype
	return fmt.Sprintf("Content-Type: multipart/%s; boundary=%s\r\n%s\r\n%s%s--\r\n",
		subtype, subtype, delimiter, strings.Join(parts, delimiter+"\r\n"), delimiter)
}

func TestParseDecodesSubject(t *testing.T) {
	for name, testCase := range map[string]struct{ field, expected string }{
		"GBK labelled gb2312":             {"=?gb2312?Q?=CD=F5=86=B4?=", "王喆"},
		"GBK character split in two":      {"=?gbk?Q?=BB=E1=D2?=\r\n =?GBK?Q?=E9?=", "会议"},
		"UTF-8 character split in two":    {"=?utf-8?B?5Lya6A==?= =?utf-8?B?rq4=?=", "会议"},
		"adjacent words in two charsets":  {"=?gbk?Q?=BB=E1?= =?iso-8859-1?Q?caf=E9?=", "会café"},
		"text between words":              {"Re: =?utf-8?Q?a_b?= and =?utf-8?Q?c?=", "Re: a b and c"},
		"base64 without padding":          {"=?utf-8?B?aGk?=", "hi"},
		"language tag":                    {"=?utf-8*en?Q?hi?=", "hi"},
		"unterminated word":               {"=?utf-8?Q?caf=C3=A9", "café"},
		"unknown charset":                 {"=?x-unknown?Q?caf=C3=A9?=", "café"},
		"raw UTF-8":                       {"会议", "会议"},
		"raw GBK":                         {gbkMeeting, "会议"},
		"raw Latin-1":                     {"R\xe9union", "Réunion"},
		"raw ISO-2022-JP":                 {"\x1b$B$3$s\x1b(B", "こん"},
		"GBK that is also valid UTF-8":    {"=?gbk?Q?=D1=A7=CF=B0?=", "学习"},
		"control characters":              {"=?utf-8?Q?a=00b=0D=0ABcc:_x?=", "ab Bcc: x"},
		"continuation that is not folded": {"first\r\nsecond\r\nTo: a@mail.example", "first second"},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, parseLines("Subject: "+testCase.field, "", "body").Subject)
		})
	}
}

func TestParseReadsRawHeaderInTheBodyCharset(t *testing.T) {
	message := parseLines("Subject: \xb7\x7c\xc4\xb3", "Content-Type: text/plain; charset=big5", "", "x")

	assert.Equal(t, "會議", message.Subject)
}

func TestParseReadsAddresses(t *testing.T) {
	type addresses = []mimeparse.Address
	for field, expected := range map[string]addresses{
		`a@x.example, "Lee, Jo" <b@x.example>`:    {{"", "a@x.example"}, {"Lee, Jo", "b@x.example"}},
		`Lee, Jo <b@x.example>`:                   {{"Lee, Jo", "b@x.example"}},
		`a@x.example; b@x.example;`:               {{"", "a@x.example"}, {"", "b@x.example"}},
		`Team: a@x.example, b@x.example;`:         {{"", "a@x.example"}, {"", "b@x.example"}},
		`a@x.example (Jo Lee)`:                    {{"Jo Lee", "a@x.example"}},
		`Jo <a@x.example> <b@x.example>`:          {{"Jo", "a@x.example"}, {"", "b@x.example"}},
		`"=?gbk?B?u+HS6Q==?="<a@x.example>`:       {{"会议", "a@x.example"}},
		`=?utf-8?Q?Lee,_Jo?= <a@x.example>`:       {{"Lee, Jo", "a@x.example"}},
		`=?utf-8?Q?Jo_<a@x.example>?=`:            {{"Jo", "a@x.example"}},
		`"bank@y.example" <a@x.example>`:          {{"bank@y.example", "a@x.example"}},
		`"Jo \"JJ\" Lee" <a@x.example`:            {{`Jo "JJ" Lee`, "a@x.example"}},
		`"Jo <a@x.example>`:                       {{"Jo", "a@x.example"}},
		`<@relay.example:a@x.example>`:            {{"", "a@x.example"}},
		`"Jo, jo@y.example, sales" <a@x.example>`: {{"Jo, jo@y.example, sales", "a@x.example"}},
		`Mailer Daemon`:                           {{"Mailer Daemon", ""}},
		`undisclosed-recipients:;`:                nil,
	} {
		t.Run(field, func(t *testing.T) {
			assert.Equal(t, expected, parseLines("To: "+field, "", "").To)
		})
	}
}

func TestParseReadsDates(t *testing.T) {
	expected := time.Date(2026, time.March, 2, 14, 30, 0, 0, time.UTC)
	for _, field := range []string{
		"Mon, 2 Mar 2026 22:30:00 +0800 (CST)", "Mon, 02 Mar 2026 09:30:00 EST", "2 Mar 26 14:30 GMT",
		"Mon, 2 Mar 2026 14:30:00", "2026-03-02T14:30:00Z", "Mon, 2 Mar 2026 22:30:00 GMT+0800",
	} {
		t.Run(field, func(t *testing.T) {
			assert.Equal(t, expected, parseLines("Date: "+field, "", "").Date.UTC())
		})
	}
}

func TestParseReadsThreadIdentifiers(t *testing.T) {
	message := parseLines("Message-ID: c@x", "In-Reply-To: Jo's mail <b@x>", "References: <a@x>,", "\t<b@x>", "", "")

	assert.Equal(t, "c@x", message.MessageID)
	assert.Equal(t, "b@x", message.InReplyTo)
	assert.Equal(t, []string{"a@x", "b@x"}, message.References)
}

func TestParseReadsMailSavedToAFile(t *testing.T) {
	for name, raw := range map[string]string{
		"LF":                 "Subject: Hi\n\nBody",
		"CR":                 "Subject: Hi\r\rBody",
		"byte order mark":    "\uFEFFSubject: Hi\r\n\r\nBody",
		"mbox separator":     "From a@x.example Mon Mar  2 14:30:00 2026\nSubject: Hi\n\nBody",
		"leading blank line": "\r\nSubject: Hi\r\n\r\nBody",
		"no blank line":      "Subject: Hi\r\nBody",
	} {
		t.Run(name, func(t *testing.T) {
			message := mimeparse.Parse([]byte(raw))

			assert.Equal(t, [2]string{"Hi", "Body"}, [2]string{message.Subject, message.Body.Text})
		})
	}
}

func TestParseDecodesBody(t *testing.T) {
	const plain, base64 = "Content-Type: text/plain; ", "Content-Transfer-Encoding: base64\r\n\r\n"
	const html = "Content-Type: text/html\r\n\r\n"
	for name, testCase := range map[string]struct{ raw, expected string }{
		"GBK labelled gb2312":     {plain + "charset=gb2312\r\n\r\n\xcd\xf5\x86\xb4", "王喆"},
		"GBK labelled UTF-8":      {plain + "charset=utf-8\r\n\r\n" + gbkMeeting, "会议"},
		"UTF-8 labelled Latin-1":  {plain + "charset=iso-8859-1\r\n\r\ncafé", "café"},
		"UTF-8 labelled GBK":      {plain + "charset=gbk\r\n\r\n会议安排", "会议安排"},
		"UTF-7":                   {plain + "charset=unicode-1-1-utf-7\r\n\r\ncaf+AOk-", "café"},
		"UTF-16":                  {plain + "charset=utf-16\r\n" + base64 + "/v8AaABp", "hi"},
		"charset in meta":         {html + "<meta charset=big5><p>\xb7\x7c\xc4\xb3", "會議"},
		"missing semicolon":       {"Content-Type: text/plain charset=big5\r\n\r\n\xb7\x7c\xc4\xb3", "會議"},
		"damaged base64":          {base64 + "aGVs!bG8=\r\nIHlvdQ", "hello you"},
		"base64 with list footer": {base64 + "aGVsbG8h\r\n-- \r\nUnsubscribe", "hello!"},
		"damaged quoted-printable": {
			"Content-Transfer-Encoding: quoted-printable\r\n\r\n1=2 caf=c3= \r\n=A9 =", "1=2 café",
		},
		"flowed":            {plain + "format=flowed\r\n\r\none \r\ntwo\r\n> a \r\n> b", "one two\n> a b"},
		"flowed with delsp": {plain + "format=flowed; DelSp=Yes\r\n\r\n会 \r\n议", "会议"},
		"HTML alternative":  {buildMultipart("alternative", "\r\nplain", html+"<b>rich</b>"), "rich"},
		"blank alternative": {buildMultipart("alternative", "\r\nplain", html+"<html><br></html>"), "plain"},
		"HTML around a file": {
			buildMultipart("mixed", html+"one", "Content-Type: image/png\r\n\r\nx", html+"two"), "one\n\ntwo",
		},
		"missing final delimiter": {"Content-Type: multipart/mixed; boundary=b\r\n\r\n--b\r\n\r\ntext", "text"},
		"wrong boundary":          {"Content-Type: multipart/mixed; boundary=a\r\n\r\n--b\r\n" + html + "text\r\n--b--", "text"},
		"multipart without parts": {"Content-Type: multipart/mixed; boundary=a\r\n\r\ntext", "text"},
		"only a named text part":  {plain + "name=message.txt\r\n\r\ntext", "text"},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, mimeparse.Parse([]byte(testCase.raw)).Body.Text)
		})
	}
}

func TestParseBuildsSnippetWithoutQuotesAndFiller(t *testing.T) {
	message := parseLines("Subject: x", "", "> old", "New\u200c \u200c text", "-----", "more")

	assert.Equal(t, "New text more", message.Snippet)
}

func TestParseLimitsSnippetLength(t *testing.T) {
	message := parseLines("Subject: x", "", strings.Repeat("会", 500))

	assert.Equal(t, strings.Repeat("会", 160), message.Snippet)
}

func TestParseAttachesWhatIsNestedTooDeeply(t *testing.T) {
	raw := "\r\ninnermost"
	for depth := range 200 {
		raw = buildMultipart(fmt.Sprintf("level%d", depth), raw)
	}

	message := mimeparse.Parse([]byte(raw))

	require.Len(t, message.Attachments, 1)
	assert.Contains(t, string(message.Attachments[0].Content), "innermost")
}

func TestParseAttachesAMultipartWithTooManyParts(t *testing.T) {
	raw := "Content-Type: multipart/mixed; boundary=b\r\n\r\n" + strings.Repeat("--b\r\n\r\nx\r\n", 50_000)

	message := mimeparse.Parse([]byte(raw))

	require.Len(t, message.Attachments, 1)
	assert.Len(t, message.Attachments[0].Content, 500_000)
}

func TestParseAttachesAnOversizedBodyWhole(t *testing.T) {
	message := parseLines("Subject: x", "", strings.Repeat("a", 9<<20))

	require.Len(t, message.Attachments, 1)
	assert.Equal(t, [2]int{8 << 20, 9 << 20}, [2]int{len(message.Body.Text), len(message.Attachments[0].Content)})
}
