package phone_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"dialpost.example/server/internal/phone"
)

func TestParseReadsEverySpellingAsOneNumber(t *testing.T) {
	for _, text := range []string{
		"13800138000", "138 0013 8000", "138-0013-8000", "+86 13800138000", "008613800138000", "8613800138000",
		"１３８００１３８０００", "（＋86）138\u00a00013\u30008000", "\u202d+86 138‑0013‑8000\u202c", " 138.0013.8000\n",
	} {
		actual, err := phone.Parse(text)

		assert.NoError(t, err, text)
		assert.Equal(t, "+8613800138000", actual, text)
	}
}

func TestParseRefusesOtherText(t *testing.T) {
	for _, text := range []string{"", "1380013800", "138001380000", "23800138000", "+1 380 013 8000", "1380013800a"} {
		_, err := phone.Parse(text)

		assert.ErrorIs(t, err, phone.ErrInvalid, text)
	}
}

func TestParseHomeAddressRefusesAnotherDomain(t *testing.T) {
	_, ok := phone.ParseHomeAddress("13800138000@other.example", "dialpost.example")

	assert.False(t, ok)
}
