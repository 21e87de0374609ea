package ocr

import (
	"image"
	"testing"

	"github.com/stretchr/testify/require"
)

func newWord(text string, left, top int, confidence float64) word {
	return word{text: text, box: image.Rect(left, top, left+80, top+30), confidence: confidence}
}

func TestParseLinesDropsSpecks(t *testing.T) {
	tsv := "4\t1\t1\t1\t1\t0\t0\t0\t200\t30\t-1\t\n" +
		"5\t1\t1\t1\t1\t1\t0\t0\t4\t30\t12.5\t|\n" +
		"5\t1\t1\t1\t1\t2\t100\t0\t80\t30\t96\tTotal\n"

	require.Equal(t, []line{{newWord("Total", 100, 0, 96)}}, parseLines(tsv))
}

func TestCombineLinesTakesEachLineFromItsLanguage(t *testing.T) {
	chinese := []line{{newWord("Hel1o", 0, 0, 60)}, {newWord("发票", 0, 50, 90)}}
	english := []line{{newWord("Hello", 0, 0, 95)}, {newWord("RR", 0, 50, 95)}}

	require.Equal(t, "Hello\n发票", combineLines(chinese, english))
}

func TestCombineLinesTakesTheBetterLatinWordInAChineseLine(t *testing.T) {
	chinese := []line{{newWord("账单", 0, 0, 90), newWord("Monthlty", 100, 0, 35)}}
	english := []line{{newWord("Aiea", 0, 0, 30), newWord("Monthly", 100, 0, 96)}}

	require.Equal(t, "账单Monthly", combineLines(chinese, english))
}

func TestCombineLinesDropsTexture(t *testing.T) {
	require.Empty(t, combineLines(nil, []line{{newWord("ee", 0, 0, 20), newWord("~", 100, 0, 40)}}))
}
