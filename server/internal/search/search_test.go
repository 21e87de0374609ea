package search_test

import (
	"slices"
	"strconv"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"

	"dialpost.example/server/internal/search"
)

var key = []byte("0123456789abcdef0123456789abcdef")

func isFound(indexer *search.Indexer, query string) bool {
	tokens := indexer.Tokens()
	return !slices.ContainsFunc(search.ParseQuery(query).Tokens(key), func(token int64) bool {
		return !slices.Contains(tokens, token)
	})
}

func TestQueryFindsText(t *testing.T) {
	for name, testCase := range map[string]struct {
		text, query string
		expected    bool
	}{
		"another case":                 {"Launch PLAN", "launch plan", true},
		"another word order":           {"launch plan", "plan launch", true},
		"full-width query":             {"Q1 budget", "Ｑ１", true},
		"full-width text":              {"订单ＡＢ１２", "ab12", true},
		"accented text":                {"Café Zürich Łódź", "cafe zurich lodz", true},
		"accented query":               {"resume", "résumé", true},
		"sharp s":                      {"Straße", "STRASSE", true},
		"soft hyphen":                  {"news\u00adletter", "newsletter", true},
		"one Han character":            {"周五团建地点", "团", true},
		"two Han characters":           {"周五团建地点", "团建", true},
		"Han phrase":                   {"安装操作系统补丁", "操作系统", true},
		"reversed Han characters":      {"周五团建地点", "建团", false},
		"word inside Han text":         {"请更新iPhone系统", "iphone", true},
		"kana":                         {"サーバーの設定", "サーバー", true},
		"hangul":                       {"회의일정입니다", "일정", true},
		"digits of a code":             {"booking G7315", "7315", true},
		"spaced phone number query":    {"13800138000@dialpost.example", "+86 138 0013 8000", true},
		"spaced phone number in text":  {"call 138-0013-8000", "13800138000", true},
		"operators are text":           {"rock and roll", `"rock" & (roll)! -and*`, true},
		"long word":                    {strings.Repeat("ab", 50), strings.Repeat("ab", 50), true},
		"one word missing":             {"launch plan", "launch budget", false},
		"prefix of a word in the body": {"launch plan", "laun", false},
	} {
		t.Run(name, func(t *testing.T) {
			indexer := search.NewIndexer(key)
			indexer.AddText(testCase.text)

			assert.Equal(t, testCase.expected, isFound(indexer, testCase.query))
		})
	}
}

func TestPrefixFindsName(t *testing.T) {
	indexer := search.NewIndexer(key)
	indexer.AddPrefixes("Maya Chen <maya.chen@studio.example>")

	assert.True(t, isFound(indexer, "ma che@stu"))
}

func TestTokensDifferBetweenKeys(t *testing.T) {
	query := search.ParseQuery("launch")

	assert.NotEqual(t, query.Tokens(key), query.Tokens([]byte("fedcba9876543210")))
}

func TestPunctuationAloneIsAnEmptyQuery(t *testing.T) {
	assert.True(t, search.ParseQuery(` %_*"'。 `).IsEmpty())
}

func TestExcerptStartsShortlyBeforeTheMatch(t *testing.T) {
	text := "Hello,\nAnother line comes first, and then the Café opens\nat nine."

	actual, _ := search.ParseQuery("cafe").Excerpt(text)

	assert.Equal(t, "…and then the Café opens at nine.", actual)
}

func TestExcerptSkipsAMatchInsideAWord(t *testing.T) {
	actual, _ := search.ParseQuery("art").Excerpt("We start soon.\nArt class")

	assert.Equal(t, "Art class", actual)
}

func FuzzTextFindsItself(f *testing.F) {
	for _, seed := range []string{"Café 周五 G7315", "138 0013 8000", "ｱﾞ\u200d한글 ﷺ x"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, text string) {
		indexer := search.NewIndexer(key)
		indexer.AddText(text)
		excerpt, _ := search.ParseQuery(text).Excerpt(text)

		assert.True(t, isFound(indexer, text))
		assert.True(t, utf8.ValidString(excerpt))
	})
}

func TestFullIndexerKeepsTheFirstWords(t *testing.T) {
	indexer := search.NewIndexer(key)
	for number := range 200_000 {
		indexer.AddText(strconv.Itoa(number))
	}

	assert.True(t, isFound(indexer, "59999"))
	assert.False(t, isFound(indexer, "199999"))
}

func TestExcerptFindsAFullWidthMatch(t *testing.T) {
	actual, _ := search.ParseQuery("预算 q1").Excerpt("你好\n请在本周五下班之前确认并回复所附的Ｑ１报告")

	assert.Equal(t, "…在本周五下班之前确认并回复所附的Ｑ１报告", actual)
}
