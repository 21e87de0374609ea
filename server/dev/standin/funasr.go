package standin

import (
	"fmt"
	"net/http"
	"strings"

	"github.com/gorilla/websocket"

	"dialpost.example/server/internal/speech"
)

// FunASRUtteranceMs is the audio that the FunASR stand-in reports as one utterance.
const FunASRUtteranceMs = 2000

// FunASR speaks FunASR's 2-pass protocol and recognises nothing: each FunASRUtteranceMs of audio is
// pending as "sample", and then final as "sample text.".
type FunASR struct {
	HTTPService
}

// StartFunASR starts the stand-in. IsDown also drops the open streams, at their next frame.
func StartFunASR() *FunASR {
	engine := &FunASR{}
	engine.start(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		if connection, err := new(websocket.Upgrader).Upgrade(writer, request, nil); err == nil {
			defer connection.Close()
			engine.serveStream(connection)
		}
	}))
	return engine
}

// GetWebSocketURL returns the value for FUNASR_URL.
func (f *FunASR) GetWebSocketURL() string {
	return "ws" + strings.TrimPrefix(f.URL, "http")
}

// serveStream ignores write errors, since the next read then fails too.
func (f *FunASR) serveStream(connection *websocket.Conn) {
	var start struct {
		Mode       string `json:"mode"`
		SampleRate int    `json:"audio_fs"`
	}
	if connection.ReadJSON(&start) != nil || start.Mode != "2pass" || start.SampleRate != speech.SampleRate {
		return
	}
	receivedBytes, finalMs, hasPendingText := 0, 0, false
	for {
		messageType, data, err := connection.ReadMessage()
		if err != nil || f.IsDown.Load() {
			return
		}
		if messageType == websocket.TextMessage {
			_ = connection.WriteJSON(map[string]any{"mode": "2pass-offline", "text": "", "is_final": true})
			return
		}
		receivedBytes += len(data)
		for ; finalMs+FunASRUtteranceMs <= receivedBytes/speech.BytesPerMs; finalMs += FunASRUtteranceMs {
			timestamp := fmt.Sprintf("[[%d,%d]]", finalMs, finalMs+FunASRUtteranceMs)
			_ = connection.WriteJSON(map[string]any{"mode": "2pass-offline", "text": "sample text.", "timestamp": timestamp, "stamp_sents": ""})
			hasPendingText = false
		}
		if !hasPendingText {
			_ = connection.WriteJSON(map[string]any{"mode": "2pass-online", "text": "sample"})
			hasPendingText = true
		}
	}
}
