package standin

import (
	"encoding/json"
	"fmt"
	"net/http"
	"regexp"
	"slices"
	"strings"
	"sync"
	"sync/atomic"
	"unicode"

	"github.com/sashabaranov/go-openai"
)

var (
	sentencePattern = regexp.MustCompile(`[^.!?。！？\n]+[.!?。！？]?`)
	piecePattern    = regexp.MustCompile(`\p{Han}|[^\s\p{Han}]+|\s+`)
	headerPattern   = regexp.MustCompile(`(?s)^From: ([^\n]*)\nSubject: ([^\n]*)\n\n(.*)`)
)

// LLM speaks the chat-completions protocol. It is not a model: it fills fixed phrases with the
// longest sentences of its input.
type LLM struct {
	HTTPService
	// FailsMidStream makes each answer end with an error event after its first piece.
	FailsMidStream atomic.Bool
	// BeforeFinish, if set, is called between the last piece of an answer and its finish reason.
	BeforeFinish atomic.Pointer[func()]

	mutex    sync.Mutex
	requests []openai.ChatCompletionRequest
}

// StartLLM starts the endpoint. Its base URL is URL + "/v1".
func StartLLM() *LLM {
	llm := &LLM{}
	routes := http.NewServeMux()
	routes.HandleFunc("POST /v1/chat/completions", llm.streamAnswer)
	llm.start(routes)
	return llm
}

// ListRequests returns the requests so far, oldest first.
func (l *LLM) ListRequests() []openai.ChatCompletionRequest {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	return append([]openai.ChatCompletionRequest{}, l.requests...)
}

func (l *LLM) streamAnswer(writer http.ResponseWriter, request *http.Request) {
	var body openai.ChatCompletionRequest
	if !readJSON(writer, request, &body) {
		return
	}
	l.mutex.Lock()
	l.requests = append(l.requests, body)
	l.mutex.Unlock()

	writer.Header().Set("Content-Type", "text/event-stream")
	writeEvent := func(data string) {
		_, _ = fmt.Fprintf(writer, "data: %s\n\n", data) // The client has gone if this fails.
		writer.(http.Flusher).Flush()
	}
	for _, piece := range piecePattern.FindAllString(deriveAnswer(body.Messages[0].Content, body.Messages[1].Content), -1) {
		content, _ := json.Marshal(piece) // A string always encodes.
		writeEvent(fmt.Sprintf(`{"choices":[{"delta":{"content":%s}}]}`, content))
		if l.FailsMidStream.Load() {
			writeEvent(`{"error":{"message":"stand-in failure"}}`)
			return
		}
	}
	if wait := l.BeforeFinish.Load(); wait != nil {
		(*wait)()
	}
	writeEvent(`{"choices":[{"delta":{},"finish_reason":"stop"}]}`)
	writeEvent("[DONE]")
}

// deriveAnswer picks a phrase by the first word of the instructions and by the script of the data.
func deriveAnswer(instructions, data string) string {
	pick := func(english, chinese string) string {
		if strings.ContainsFunc(data, func(character rune) bool { return unicode.Is(unicode.Han, character) }) {
			return chinese
		}
		return english
	}
	mail := headerPattern.FindStringSubmatch(data)
	switch {
	case strings.HasPrefix(instructions, "Write the body"):
		return fmt.Sprintf(pick("Hello,\n\n%s\n\nThank you.", "你好，\n\n%s\n\n谢谢。"), data)
	case strings.HasPrefix(instructions, "Write the minutes"):
		layout := pick("Summary\n%s\n\nDecisions\n%s\n\nAction items\n%s", "摘要\n%s\n\n决定\n%s\n\n待办事项\n%s")
		sentences := append(pickSentences(data, 3), "-", "-", "-")
		return fmt.Sprintf(layout, sentences[0], sentences[1], sentences[2])
	case strings.HasPrefix(instructions, "Draft") && mail != nil:
		return fmt.Sprintf(pick("Thank you for your mail about “%s”. I will get back to you soon.", "关于“%s”的来信已收到，我会尽快回复。"), mail[2])
	case mail != nil && strings.TrimSpace(mail[3]) != "":
		return strings.Join(pickSentences(mail[3], 2), " ")
	default:
		return strings.Join(pickSentences(data, 2), " ")
	}
}

// pickSentences returns the count longest sentences of text, in their original order.
func pickSentences(text string, count int) []string {
	var picked []string
	for _, sentence := range sentencePattern.FindAllString(text, -1) {
		characters := []rune(strings.TrimSpace(sentence))
		picked = append(picked, string(characters[:min(len(characters), 200)]))
		if len(picked) > count {
			shortest := slices.MinFunc(picked, func(a, b string) int { return len(a) - len(b) })
			index := slices.Index(picked, shortest)
			picked = slices.Delete(picked, index, index+1)
		}
	}
	return picked
}
