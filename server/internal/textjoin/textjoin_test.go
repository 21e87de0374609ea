package textjoin_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"dialpost.example/server/internal/textjoin"
)

func TestAppendPutsSpacesOnlyBetweenLatinWords(t *testing.T) {
	actual := ""
	for _, word := range []string{"open", "the", "PDF", "发", "票", "，", "thanks"} {
		actual = textjoin.Append(actual, word)
	}

	require.Equal(t, "open the PDF发票，thanks", actual)
}
