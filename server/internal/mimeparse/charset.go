package mimeparse

import (
	"bytes"
	"strings"
	"unicode/utf8"

	"github.com/cention-sany/utf7"
	"github.com/gogs/chardet"
	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/encoding/htmlindex"
	"golang.org/x/text/encoding/ianaindex"
	"golang.org/x/text/encoding/japanese"
	"golang.org/x/text/encoding/korean"
	"golang.org/x/text/encoding/simplifiedchinese"
	"golang.org/x/text/encoding/traditionalchinese"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

// encodingsByLabel overrides and extends the WHATWG labels. Text labelled gb2312 is usually GBK, so
// the whole family is read as its superset. An ASCII label says nothing about 8-bit bytes.
var encodingsByLabel = map[string]encoding.Encoding{
	"": nil, "ascii": nil, "us-ascii": nil, "ansi_x3.4-1968": nil,
	"gb2312": simplifiedchinese.GB18030, "gbk": simplifiedchinese.GB18030, "x-gbk": simplifiedchinese.GB18030,
	"gb_2312-80": simplifiedchinese.GB18030, "gb-2312": simplifiedchinese.GB18030, "gb-18030": simplifiedchinese.GB18030,
	"cp936": simplifiedchinese.GB18030, "euc-cn": simplifiedchinese.GB18030, "hz-gb-2312": simplifiedchinese.HZGB2312,
	"cp932": japanese.ShiftJIS, "iso-2022-jp-2": japanese.ISO2022JP, "cp949": korean.EUCKR, "cp950": traditionalchinese.Big5,
}

// decodeText converts content to UTF-8 without NUL. charset is the label that content declares, and
// fallbackCharset is a label from elsewhere in the mail; either may be empty or wrong.
func decodeText(content []byte, charset, fallbackCharset string) string {
	if len(content) == 0 {
		return ""
	}
	if strings.HasSuffix(strings.ToLower(charset), "utf-7") {
		if decoded, err := utf7.UTF7DecodeBytes(content); err == nil {
			content = decoded
		}
	}
	decoder := unicode.BOMOverride(chooseEncoding(content, charset, fallbackCharset).NewDecoder())
	// The decoders replace invalid sequences and do not fail.
	decoded, _, _ := transform.Bytes(decoder, content)
	return strings.ToValidUTF8(strings.ReplaceAll(string(decoded), "\x00", ""), "\uFFFD")
}

func chooseEncoding(content []byte, charset, fallbackCharset string) encoding.Encoding {
	declared := lookUpEncoding(charset)
	switch {
	case declared != nil && declared != unicode.UTF8 && !isCertainlyUTF8(content, declared):
		return declared
	case bytes.Contains(content, []byte("\x1b$B")):
		return japanese.ISO2022JP
	case isMostlyUTF8(content):
		return unicode.UTF8
	}
	if fallback := lookUpEncoding(fallbackCharset); fallback != nil && decodesCleanly(content, fallback) {
		return fallback
	}
	return detectEncoding(content)
}

// lookUpEncoding returns nil for a label that is unknown or uninformative.
func lookUpEncoding(label string) encoding.Encoding {
	label = strings.ToLower(strings.Trim(label, "\"' \t"))
	if found, isListed := encodingsByLabel[label]; isListed {
		return found
	}
	if found, err := htmlindex.Get(label); err == nil && found != encoding.Replacement {
		return found
	}
	found, _ := ianaindex.MIME.Encoding(label)
	return found
}

// isCertainlyUTF8 reports that content is UTF-8 although it is labelled as declared. Two-byte
// sequences prove that only against a single-byte charset: 学习 in GBK is also valid UTF-8.
func isCertainlyUTF8(content []byte, declared encoding.Encoding) bool {
	if !utf8.Valid(content) {
		return false
	}
	extraByteCount := len(content) - utf8.RuneCount(content)
	if _, isSingleByte := declared.(*charmap.Charmap); isSingleByte {
		return extraByteCount > 0
	}
	return extraByteCount >= 4 && bytes.ContainsFunc(content, func(character rune) bool { return character >= 0x800 })
}

// isMostlyUTF8 tolerates the odd invalid byte, as from a footer in another charset or a cut character.
func isMostlyUTF8(content []byte) bool {
	if utf8.Valid(content) {
		return true
	}
	validCount, invalidCount := 0, 0
	for _, character := range string(content) {
		if character == utf8.RuneError {
			invalidCount++
		} else if character >= utf8.RuneSelf {
			validCount++
		}
	}
	return validCount > 2*invalidCount
}

func decodesCleanly(content []byte, candidate encoding.Encoding) bool {
	decoded, err := candidate.NewDecoder().Bytes(content)
	return err == nil && !bytes.ContainsRune(decoded, utf8.RuneError)
}

// detectEncoding guesses the charset of unlabelled 8-bit content. The statistical detector needs a
// few sentences; shorter text is taken as GB18030 if it has that shape, and otherwise as Western.
func detectEncoding(content []byte) encoding.Encoding {
	const highConfidence, lowConfidence = 90, 30
	detected, confidence := runDetector(content)
	switch {
	case detected != nil && confidence >= highConfidence:
		return detected
	case hasPairedHighBytes(content) && decodesCleanly(content, simplifiedchinese.GB18030):
		return simplifiedchinese.GB18030
	case detected != nil && confidence >= lowConfidence:
		return detected
	default:
		return charmap.Windows1252
	}
}

// runDetector returns nil for content that is too short to judge. confidence is a percentage.
func runDetector(content []byte) (detected encoding.Encoding, confidence int) {
	const minSampleBytes, maxSampleBytes = 64, 8 << 10
	if len(content) < minSampleBytes {
		return nil, 0
	}
	result, err := chardet.NewHtmlDetector().DetectBest(content[:min(len(content), maxSampleBytes)])
	if err != nil {
		return nil, 0
	}
	return lookUpEncoding(result.Charset), result.Confidence
}

// hasPairedHighBytes reports that most non-ASCII bytes come in pairs, as in Chinese text and unlike
// the accented letters of Western text.
func hasPairedHighBytes(content []byte) bool {
	pairCount, singleCount := 0, 0
	for index := 0; index < len(content); index++ {
		if content[index] < utf8.RuneSelf {
			continue
		}
		if index++; index < len(content) && content[index] >= utf8.RuneSelf {
			pairCount++
		} else {
			singleCount++
		}
	}
	return pairCount > singleCount
}
