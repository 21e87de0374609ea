package outgoing

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dialpost.example/server/internal/mail"
)

func TestNormalizeAddressReadsTypedForms(t *testing.T) {
	for text, expected := range map[string]string{
		"138 0013 8000":           "13800138000@dialpost.example",
		"+86 138-0013-8000":       "13800138000@dialpost.example",
		" Maya@Harbour.Example ":  "Maya@harbour.example",
		"maya＠harbour。example":    "maya@harbour.example",
		"\u202dm@a.example\u202c": "m@a.example",
		"o'neil+news@a-b.example": "o'neil+news@a-b.example",
		"maya@例子.example":         "maya@xn--fsqu00a.example",
	} {
		actual, isValid := normalizeAddress(text, "dialpost.example")

		assert.True(t, isValid, text)
		assert.Equal(t, expected, actual)
	}
}

func TestNormalizeAddressRejectsOtherText(t *testing.T) {
	for _, text := range []string{"", "maya", "1380013800", "maya@harbour", "a@b@c.example", "a b@c.example", ".a@c.example", "a@c..example", "a@-c.example", "a@c.example\r\nDATA", "陈@c.example"} {
		_, isValid := normalizeAddress(text, "dialpost.example")

		assert.False(t, isValid, text)
	}
}

func TestRepeatedRecipientStaysInItsFirstField(t *testing.T) {
	composition := Composition{
		To:  []mail.Address{{Address: "13900139000"}},
		Bcc: []mail.Address{{Address: "13900139000@DIALPOST.example"}, {Address: "maya@harbour.example"}},
	}

	actual, err := normalizeRecipients(composition, "dialpost.example")

	require.NoError(t, err)
	assert.Equal(t, []mail.Address{{Address: "13900139000@dialpost.example"}}, actual.To)
	assert.Equal(t, []mail.Address{{Address: "maya@harbour.example"}}, actual.Bcc)
}
