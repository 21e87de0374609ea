package speech_test

import (
	"bytes"
	"errors"
	"io"
	"net/http"
	"net/http/httptest"
	"os"
	"strings"
	"testing"
	"testing/iotest"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"dialpost.example/server/internal/speech"
)

const finalMessage = `{"mode":"2pass-offline","text":"","is_final":true}`

// startScriptedEngine returns an engine that sends messages once the client has ended its audio.
func startScriptedEngine(t *testing.T, messages ...string) speech.FunASR {
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		connection, err := new(websocket.Upgrader).Upgrade(writer, request, nil)
		for err == nil {
			var data []byte
			if _, data, err = connection.ReadMessage(); string(data) == `{"is_speaking":false}` {
				for _, message := range messages {
					err = connection.WriteMessage(websocket.TextMessage, []byte(message))
				}
			}
		}
	}))
	t.Cleanup(server.Close)
	return speech.FunASR{URL: "ws" + strings.TrimPrefix(server.URL, "http"), Timeout: time.Minute}
}

func collectUpdates(t *testing.T, engine speech.Recognizer, pcm []byte) (updates []speech.Update, err error) {
	err = engine.Recognize(t.Context(), bytes.NewReader(pcm), func(update speech.Update) error {
		updates = append(updates, update)
		return nil
	})
	return updates, err
}

func TestFunASRAccumulatesPendingTextUntilTheUtteranceIsFinal(t *testing.T) {
	engine := startScriptedEngine(t,
		`{"mode":"2pass-online","text":"你"}`,
		`{"mode":"2pass-online","text":"号"}`,
		`{"mode":"2pass-offline","text":"你好。","timestamp":"[[430,670],[670,900]]","is_final":true}`)

	actual, err := collectUpdates(t, engine, nil)

	require.NoError(t, err)
	require.Equal(t, []speech.Update{
		{PendingText: "你"},
		{PendingText: "你号"},
		{Fragments: []speech.Fragment{{StartMs: 430, EndMs: 900, Text: "你好。"}}},
	}, actual)
}

func TestFunASRReadsEachFormOfTimes(t *testing.T) {
	for name, test := range map[string]struct {
		fields   string
		expected []speech.Fragment
	}{
		"clauses": {
			`,"stamp_sents":[{"text_seg":"好 的","punc":"，","start":10,"end":300},{"text_seg":"see you","punc":"。","start":400,"end":900}]`,
			[]speech.Fragment{{StartMs: 10, EndMs: 300, Text: "好的，"}, {StartMs: 400, EndMs: 900, Text: "see you。"}},
		},
		"clause without times": {
			`,"timestamp":"[[10,900]]","stamp_sents":[{"text_seg":"好 的","punc":"，","start":-1,"end":-1}]`,
			[]speech.Fragment{{StartMs: 10, EndMs: 900, Text: "好的，see you。"}},
		},
		"numeric timestamp": {`,"timestamp":0,"stamp_sents":""`, []speech.Fragment{{EndMs: 1000, Text: "好的，see you。"}}},
		"no times":          {``, []speech.Fragment{{EndMs: 1000, Text: "好的，see you。"}}},
	} {
		t.Run(name, func(t *testing.T) {
			engine := startScriptedEngine(t, `{"mode":"2pass-offline","text":"好的，see you。"`+test.fields+`}`, finalMessage)

			updates, err := collectUpdates(t, engine, make([]byte, 1000*speech.BytesPerMs))

			require.NoError(t, err)
			require.Equal(t, test.expected, updates[0].Fragments)
		})
	}
}

func TestFunASRTimesOutWithoutAFinalMessage(t *testing.T) {
	engine := startScriptedEngine(t)
	engine.Timeout = 200 * time.Millisecond

	_, err := collectUpdates(t, engine, nil)

	require.ErrorContains(t, err, os.ErrDeadlineExceeded.Error())
}

func TestFunASRReturnsTheHandlersError(t *testing.T) {
	expected := errors.New("database is down")

	actual := startScriptedEngine(t, finalMessage).Recognize(t.Context(), bytes.NewReader(nil), func(speech.Update) error { return expected })

	require.ErrorIs(t, actual, expected)
}

func TestFunASRDoesNotTakeAReadErrorForTheEndOfTheAudio(t *testing.T) {
	pcm := iotest.ErrReader(io.ErrUnexpectedEOF)

	actual := startScriptedEngine(t, finalMessage).Recognize(t.Context(), pcm, func(speech.Update) error { return nil })

	require.ErrorIs(t, actual, io.ErrUnexpectedEOF)
}

func TestFunASRFailsWithoutAURL(t *testing.T) {
	_, err := collectUpdates(t, speech.NewRecognizer(speech.Config{Engine: "funasr"}), nil)

	require.ErrorContains(t, err, "connect to FunASR")
}
