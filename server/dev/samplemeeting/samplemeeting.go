// Package samplemeeting is a one-minute meeting of two synthetic voices, for the seed data, the tests, the
// benchmark and the preview's microphone. After a change to script.json, run "go run ./generate" here.
package samplemeeting

import (
	_ "embed"
	"encoding/json"

	"dialpost.example/server/internal/speech"
)

// WAV is the meeting as 16 kHz, 16-bit mono audio.
//
//go:embed meeting.wav
var WAV []byte

//go:embed script.json
var script []byte

// Line is one turn of the meeting.
type Line struct {
	Speaker int    `json:"speaker"`
	StartMs int    `json:"startMs"`
	EndMs   int    `json:"endMs"`
	Text    string `json:"text"`
}

// GetPCM returns the audio without its header.
func GetPCM() []byte {
	return WAV[speech.WAVHeaderBytes:]
}

// ListLines returns what is said, in order.
func ListLines() []Line {
	var lines []Line
	if err := json.Unmarshal(script, &lines); err != nil {
		panic("script.json is malformed: " + err.Error())
	}
	return lines
}
