package mailbox

import (
	"math/rand/v2"
	"strings"
)

const vocabularySize = 50_000

// The most frequent words are real. The rest are made of syllables, and so contain no search term.
var (
	commonEnglishWords = strings.Fields(`the to and of a in you for is it that on this with we be have are your please
		will from at as can not if our by team meeting review project update report schedule budget`)
	commonChineseWords = strings.Fields(`的 我们 请 在 是 和 了 会议 项目 时间 确认 附件 公司 客户 软件 产品 报告 计划 问题 需要
		安排 完成 通知 合同 订单 发票 部门 负责 系统 操作 数据 方案 进度 本周 明天 下午 联系 收到 回复 谢谢 预算 审核 地址 服务`)
)

// textGenerator draws words by Zipf's law, which gives a mailbox the term frequencies of real text.
type textGenerator struct {
	random *rand.Rand
	ranks  *rand.Zipf
}

func newTextGenerator(random *rand.Rand) textGenerator {
	return textGenerator{random: random, ranks: rand.NewZipf(random, 1.1, 2, vocabularySize)}
}

func (g textGenerator) drawEnglishWord() string {
	rank := g.ranks.Uint64()
	if rank < uint64(len(commonEnglishWords)) {
		return commonEnglishWords[rank]
	}
	return spellWord(rank)
}

// spellWord returns a different pronounceable word for each number.
func spellWord(number uint64) string {
	const consonants, vowels = "bdfgklmnprstvz", "aeiou"
	var word []byte
	for number += 70; number > 0; number /= 70 {
		word = append(word, consonants[number%14], vowels[number%70/14])
	}
	return string(word)
}

func (g textGenerator) drawChineseWord() string {
	rank := g.ranks.Uint64()
	if rank < uint64(len(commonChineseWords)) {
		return commonChineseWords[rank]
	}
	const firstCharacter, characterCount = 0x5400, 3000
	return string([]rune{rune(firstCharacter + rank%characterCount), rune(firstCharacter + rank/7%characterCount)})
}

func (g textGenerator) drawPhrase(isChinese bool, wordCount int) string {
	words := make([]string, wordCount)
	for index := range words {
		if isChinese {
			words[index] = g.drawChineseWord()
		} else {
			words[index] = g.drawEnglishWord()
		}
	}
	if isChinese {
		return strings.Join(words, "")
	}
	return strings.Join(words, " ")
}

// drawParagraphs returns about 250 words on average, and many more now and then.
func (g textGenerator) drawParagraphs(isChinese bool) []string {
	paragraphs := make([]string, 2+int(g.random.ExpFloat64()*5))
	for index := range paragraphs {
		paragraphs[index] = g.drawPhrase(isChinese, 15+g.random.IntN(50)) + "."
	}
	return paragraphs
}
