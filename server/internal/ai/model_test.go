package ai_test

import (
	"fmt"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dialpost.example/server/internal/ai"
)

const stopEvent = `{"choices":[{"delta":{},"finish_reason":"stop"}]}`

func formatDelta(text string) string {
	return fmt.Sprintf(`{"choices":[{"delta":{"content":%q},"finish_reason":null}]}`, text)
}

func completeFromEvents(t *testing.T, events ...string) (answer string, isTruncated bool, err error) {
	t.Helper()
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) {
		for _, event := range append(events, "[DONE]") {
			fmt.Fprintf(writer, "data: %s\n\n", event)
		}
	}))
	defer server.Close()
	client := &ai.Client{Config: ai.Config{URL: server.URL}}
	isTruncated, err = client.Complete(t.Context(), ai.Prompt{}, func(text string) error {
		answer += text
		return nil
	})
	return answer, isTruncated, err
}

func TestCompleteSkipsNullContentAndUsageChunks(t *testing.T) {
	answer, _, err := completeFromEvents(t, `{"choices":[{"delta":{"content":null}}]}`, formatDelta("Hi"), `{"choices":[],"usage":{}}`, stopEvent)

	require.NoError(t, err)
	assert.Equal(t, "Hi", answer)
}

func TestCompleteStripsAThinkBlockThatIsSplitAcrossChunks(t *testing.T) {
	answer, _, err := completeFromEvents(t, formatDelta("\n<th"), formatDelta("ink>plan</thi"), formatDelta("nk>\n\n"), formatDelta("你好"), stopEvent)

	require.NoError(t, err)
	assert.Equal(t, "你好", answer)
}

func TestCompleteKeepsAnAnswerThatStartsLikeATag(t *testing.T) {
	answer, _, err := completeFromEvents(t, formatDelta("<"), formatDelta("3 you"), stopEvent)

	require.NoError(t, err)
	assert.Equal(t, "<3 you", answer)
}

func TestCompleteReportsATruncatedAnswer(t *testing.T) {
	_, isTruncated, err := completeFromEvents(t, formatDelta("Hi"), `{"choices":[{"delta":{},"finish_reason":"length"}]}`)

	require.NoError(t, err)
	assert.True(t, isTruncated)
}

func TestCompleteFailsOnAnIncompleteAnswer(t *testing.T) {
	for name, events := range map[string][]string{
		"error object":          {formatDelta("Hi"), `{"error":{"message":"out of memory"}}`},
		"error string":          {formatDelta("Hi"), `{"error":"out of memory"}`},
		"missing finish reason": {formatDelta("Hi")},
		"empty text":            {formatDelta(" "), stopEvent},
		"reasoning only":        {formatDelta("<think>plan"), stopEvent},
	} {
		_, _, err := completeFromEvents(t, events...)

		assert.Error(t, err, name)
	}
}

func TestCompleteFailsWithoutAnEndpoint(t *testing.T) {
	_, err := (&ai.Client{}).Complete(t.Context(), ai.Prompt{}, nil)

	assert.EqualError(t, err, "LLM_URL is not configured")
}
