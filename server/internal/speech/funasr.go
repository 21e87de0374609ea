package speech

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"io"
	"sync/atomic"
	"time"

	"github.com/gorilla/websocket"
)

const (
	funASRStartMessage = `{"mode":"2pass","wav_name":"dialpost","is_speaking":true,"wav_format":"pcm",` +
		`"audio_fs":16000,"chunk_size":[5,10,5],"itn":true}`
	funASREndMessage      = `{"is_speaking":false}`
	funASRFrameBytes      = 600 * BytesPerMs
	funASRMaxMessageBytes = 1 << 20
	funASRDialTimeout     = 5 * time.Second
)

// FunASR recognises Mandarin and English through FunASR's 2-pass WebSocket server.
type FunASR struct {
	// URL is the server's ws:// or wss:// address.
	URL string
	// Timeout bounds each write, and the wait for each message once the audio has ended. Before that,
	// silence from the server is normal.
	Timeout time.Duration
}

// Recognize implements Recognizer.
func (f FunASR) Recognize(ctx context.Context, pcm io.Reader, handleUpdate func(Update) error) error {
	dialer := websocket.Dialer{HandshakeTimeout: funASRDialTimeout}
	connection, _, err := dialer.DialContext(ctx, f.URL, nil)
	if err != nil {
		return fmt.Errorf("connect to FunASR: %w", err)
	}
	defer connection.Close()
	connection.SetReadLimit(funASRMaxMessageBytes)

	stream := funASRStream{connection: connection, timeout: f.Timeout}
	ctx, cancel := context.WithCancelCause(ctx)
	defer cancel(nil)
	context.AfterFunc(ctx, func() { _ = connection.Close() })
	// A failure is reported at once, without waiting for the sender, which may be blocked on pcm.
	go func() {
		if err := stream.sendAudio(pcm); err != nil {
			cancel(err)
		}
	}()
	if err := stream.receiveResults(handleUpdate); err != nil {
		return cmp.Or(context.Cause(ctx), err)
	}
	if !stream.isAudioEnded.Load() {
		return errors.New("FunASR ended the stream before the end of the audio")
	}
	return nil
}

type funASRStream struct {
	connection   *websocket.Conn
	timeout      time.Duration
	sentBytes    atomic.Int64
	isAudioEnded atomic.Bool
}

func (s *funASRStream) sendAudio(pcm io.Reader) error {
	if err := s.sendMessage(websocket.TextMessage, []byte(funASRStartMessage)); err != nil {
		return err
	}
	for {
		// io.ReadFull would report a short last frame and a dropped connection with the same error.
		frame, err := io.ReadAll(io.LimitReader(pcm, funASRFrameBytes))
		if err != nil {
			return err
		}
		if len(frame) == 0 {
			s.isAudioEnded.Store(true)
			return errors.Join(s.extendReadDeadline(), s.sendMessage(websocket.TextMessage, []byte(funASREndMessage)))
		}
		s.sentBytes.Add(int64(len(frame)))
		if err := s.sendMessage(websocket.BinaryMessage, frame); err != nil {
			return err
		}
	}
}

func (s *funASRStream) sendMessage(messageType int, data []byte) error {
	_ = s.connection.SetWriteDeadline(time.Now().Add(s.timeout)) // It only stores the value.
	if err := s.connection.WriteMessage(messageType, data); err != nil {
		return fmt.Errorf("send to FunASR: %w", err)
	}
	return nil
}

// extendReadDeadline uses the network connection, which unlike the WebSocket allows concurrent calls.
func (s *funASRStream) extendReadDeadline() error {
	return s.connection.NetConn().SetReadDeadline(time.Now().Add(s.timeout))
}

func (s *funASRStream) receiveResults(handleUpdate func(Update) error) error {
	pendingText, previousEndMs := "", 0
	for {
		var message funASRMessage
		if err := s.connection.ReadJSON(&message); err != nil {
			return fmt.Errorf("receive from FunASR: %w", err)
		}

		var fragments []Fragment
		if message.Mode == "2pass-online" {
			pendingText += message.Text
		} else {
			pendingText = ""
			fragments = message.listFragments(previousEndMs, int(s.sentBytes.Load()/BytesPerMs))
		}
		if len(fragments) > 0 {
			previousEndMs = fragments[len(fragments)-1].EndMs
		}
		if err := handleUpdate(Update{Fragments: fragments, PendingText: pendingText}); err != nil || message.IsFinal {
			return err
		}
		if s.isAudioEnded.Load() {
			if err := s.extendReadDeadline(); err != nil {
				return err
			}
		}
	}
}
