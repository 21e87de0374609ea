package ocr

import (
	"bytes"
	"cmp"
	"context"
	"fmt"
	"image"
	"slices"
	"strings"
	"unicode"

	"dialpost.example/server/internal/subprocess"
	"dialpost.example/server/internal/textjoin"
)

const (
	// minLineConfidence is the mean confidence, of 100, under which a line is texture and not text.
	minLineConfidence = 50
	// minHanConfidence is the confidence that one Han word needs to mark its line as Chinese.
	minHanConfidence = 80
	// maxSpeckPixels is the width under which a doubtful word is dirt.
	maxSpeckPixels = 12
	// maxEdgeOffset is the distance, in pixels, within which two boxes are the same word.
	maxEdgeOffset = 4
)

var fullWidthPunctuation = map[string]string{":": "：", ",": "，", ";": "；", "?": "？", "!": "！"}

type word struct {
	text       string
	box        image.Rectangle
	confidence float64
}

type line []word

// readText runs the Chinese and the English model separately and combines them. Given both at once,
// Tesseract lets the English model replace Han words with look-alike letters.
func (s *Scanner) readText(ctx context.Context, page *image.Gray) (string, error) {
	pgm := append(fmt.Appendf(nil, "P5\n%d %d\n255\n", page.Rect.Dx(), page.Rect.Dy()), page.Pix...)
	linesByLanguage := map[string][]line{}
	for _, language := range []string{"chi_sim", "eng"} {
		tsv, err := s.runner.CaptureOutput(ctx, subprocess.Command{
			Name:  "tesseract",
			Args:  []string{"stdin", "stdout", "-l", language, "--psm", "6", "tsv"},
			Env:   []string{"OMP_THREAD_LIMIT=1"},
			Stdin: bytes.NewReader(pgm),
		})
		if err != nil {
			return "", err
		}
		linesByLanguage[language] = parseLines(string(tsv))
	}
	return combineLines(linesByLanguage["chi_sim"], linesByLanguage["eng"]), nil
}

// parseLines reads Tesseract's TSV, in which a row of level 4 starts a line and a row of level 5 is a word.
func parseLines(tsv string) []line {
	const levelColumn, leftColumn, textColumn = 0, 6, 11
	var lines []line
	for row := range strings.Lines(tsv) {
		columns := strings.Split(row, "\t")
		if columns[levelColumn] == "4" {
			lines = append(lines, nil)
		}
		if columns[levelColumn] != "5" || len(columns) <= textColumn || len(lines) == 0 {
			continue
		}
		var left, top, width, height int
		parsed := word{text: strings.TrimSpace(columns[textColumn])}
		_, err := fmt.Sscan(strings.Join(columns[leftColumn:textColumn], " "), &left, &top, &width, &height, &parsed.confidence)
		parsed.box = image.Rect(left, top, left+width, top+height)
		isSpeck := width < maxSpeckPixels && parsed.confidence < minLineConfidence
		if err == nil && parsed.text != "" && !isSpeck {
			lines[len(lines)-1] = append(lines[len(lines)-1], parsed)
		}
	}
	return slices.DeleteFunc(lines, func(candidate line) bool { return len(candidate) == 0 })
}

// combineLines takes each line from the model of its language. Latin words in a Chinese line come from
// whichever model is more confident.
func combineLines(chineseLines, englishLines []line) string {
	lines := slices.DeleteFunc(chineseLines, func(candidate line) bool {
		return !slices.ContainsFunc(candidate, func(w word) bool { return w.hasHan() && w.confidence >= minHanConfidence })
	})
	chineseCount := len(lines)
	for _, englishLine := range englishLines {
		index := slices.IndexFunc(lines[:chineseCount], englishLine.overlaps)
		if index < 0 {
			lines = append(lines, englishLine)
			continue
		}
		for _, englishWord := range englishLine {
			lines[index].replaceLatinWord(englishWord)
		}
	}
	slices.SortStableFunc(lines, func(first, second line) int { return first.getCenterY() - second.getCenterY() })

	var texts []string
	for _, current := range lines {
		if current.getMeanConfidence() >= minLineConfidence {
			texts = append(texts, current.joinWords())
		}
	}
	return strings.Join(texts, "\n")
}

func (w word) hasHan() bool {
	return strings.ContainsFunc(w.text, func(character rune) bool { return unicode.Is(unicode.Han, character) })
}

func (l line) getBox() image.Rectangle {
	var box image.Rectangle
	for _, current := range l {
		box = box.Union(current.box)
	}
	return box
}

func (l line) getCenterY() int {
	box := l.getBox()
	return (box.Min.Y + box.Max.Y) / 2
}

func (l line) overlaps(other line) bool {
	box, centerY := other.getBox(), l.getCenterY()
	return box.Min.Y <= centerY && centerY <= box.Max.Y
}

func (l line) getMeanConfidence() float64 {
	sum := 0.0
	for _, current := range l {
		sum += current.confidence
	}
	return sum / float64(len(l))
}

func (l line) replaceLatinWord(candidate word) {
	for index, current := range l {
		left, right := current.box.Min.X-candidate.box.Min.X, current.box.Max.X-candidate.box.Max.X
		isSameWord := max(left, -left, right, -right) <= maxEdgeOffset
		if isSameWord && !current.hasHan() && candidate.confidence > current.confidence {
			l[index] = candidate
		}
	}
}

func (l line) joinWords() string {
	text := ""
	for index, current := range l {
		if index > 0 && l[index-1].hasHan() {
			// The Chinese model reads full-width punctuation as its ASCII form.
			current.text = cmp.Or(fullWidthPunctuation[current.text], current.text)
		}
		text = textjoin.Append(text, current.text)
	}
	return text
}
