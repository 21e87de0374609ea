// Command generate synthesises meeting.wav from script.json, and writes each line's times back to the
// script. It needs an ffmpeg that was built with Flite.
package main

import (
	"encoding/binary"
	"encoding/json"
	"errors"
	"fmt"
	"log"
	"math/rand/v2"
	"os"
	"os/exec"

	"dialpost.example/server/dev/samplemeeting"
	"dialpost.example/server/internal/speech"
)

const (
	pauseMs        = 400
	noiseAmplitude = 24
)

var voiceBySpeaker = map[int]string{1: "slt", 2: "rms"}

func main() {
	if err := generateMeeting(); err != nil {
		log.Fatal(err)
	}
}

func generateMeeting() error {
	lines := samplemeeting.ListLines()
	pause := make([]byte, pauseMs*speech.BytesPerMs)
	pcm := append([]byte{}, pause...)
	for index, line := range lines {
		source := fmt.Sprintf("flite=voice=%s:text='%s'", voiceBySpeaker[line.Speaker], line.Text)
		spoken, err := exec.Command("ffmpeg", "-f", "lavfi", "-i", source, "-f", "s16le", "-ar", "16000", "-ac", "1", "pipe:1").Output()
		if err != nil {
			return fmt.Errorf("synthesise line %d: %w", index, err)
		}
		lines[index].StartMs = len(pcm) / speech.BytesPerMs
		lines[index].EndMs = (len(pcm) + len(spoken)) / speech.BytesPerMs
		pcm = append(append(pcm, spoken...), pause...)
	}
	addRoomNoise(pcm)

	script, err := json.MarshalIndent(lines, "", "  ")
	return errors.Join(err,
		os.WriteFile("script.json", append(script, '\n'), 0o644),
		os.WriteFile("meeting.wav", append(speech.BuildWAVHeader(uint32(len(pcm))), pcm...), 0o644))
}

func addRoomNoise(pcm []byte) {
	random := rand.New(rand.NewPCG(1, 1))
	for offset := 0; offset < len(pcm); offset += 2 {
		sample := int(int16(binary.LittleEndian.Uint16(pcm[offset:])))*3/4 + random.IntN(2*noiseAmplitude) - noiseAmplitude
		binary.LittleEndian.PutUint16(pcm[offset:], uint16(sample))
	}
}
