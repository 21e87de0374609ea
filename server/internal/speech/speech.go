// Package speech converts speech to text through an external engine, and audio between formats.
// All PCM here is 16 kHz, signed 16-bit little-endian mono.
package speech

import (
	"context"
	"errors"
	"io"
	"strings"
	"time"
)

const (
	// SampleRate is the number of PCM samples per second.
	SampleRate = 16000
	// BytesPerMs is the size of one millisecond of PCM.
	BytesPerMs = 2 * SampleRate / 1000
)

// Config selects the engine.
type Config struct {
	// Engine is "funasr" or "pocketsphinx".
	Engine string `env:"SPEECH_ENGINE" envDefault:"funasr"`
	// Without FunASRURL, every recognition by FunASR fails.
	FunASRURL string `env:"FUNASR_URL"`
}

// Validate returns an error that names each bad variable.
func (c Config) Validate() error {
	var errs []error
	if c.Engine != "funasr" && c.Engine != "pocketsphinx" {
		errs = append(errs, errors.New("SPEECH_ENGINE must be funasr or pocketsphinx"))
	}
	if c.FunASRURL != "" && !strings.HasPrefix(c.FunASRURL, "ws://") && !strings.HasPrefix(c.FunASRURL, "wss://") {
		errs = append(errs, errors.New("FUNASR_URL must be a ws or wss URL"))
	}
	return errors.Join(errs...)
}

// NewRecognizer returns the engine that config selects.
func NewRecognizer(config Config) Recognizer {
	if config.Engine == "pocketsphinx" {
		return NewPocketSphinx()
	}
	return FunASR{URL: config.FunASRURL, Timeout: time.Minute}
}

// Fragment is a recognised word or clause. Its times count from the start of the stream.
type Fragment struct {
	StartMs int
	EndMs   int
	Text    string
}

// Update is one step of a recognition: the fragments that became final, and the guess at what follows them.
type Update struct {
	Fragments   []Fragment
	PendingText string
}

// Recognizer is a speech-to-text engine.
type Recognizer interface {
	// Recognize streams pcm to the engine until EOF and calls handleUpdate, from one goroutine at a time, as
	// results arrive. It stops at handleUpdate's first error, and returns it. After an error, one
	// read of pcm may still be under way.
	Recognize(ctx context.Context, pcm io.Reader, handleUpdate func(Update) error) error
}
