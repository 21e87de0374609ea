package note

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dialpost.example/server/internal/speech"
	"dialpost.example/server/internal/speech/diarization"
	"dialpost.example/server/internal/textjoin"
)

// Segment is one speaker's turn with its text.
type Segment struct {
	NoteID    uuid.UUID `gorm:"primaryKey"`
	StartMs   int       `gorm:"primaryKey;autoIncrement:false"`
	EndMs     int
	SpeakerID int
	Text      string `gorm:"serializer:encrypted"`
	// IsCorrected marks text that the user wrote, which a retried transcription leaves alone.
	IsCorrected bool
}

// TableName implements GORM's Tabler.
func (Segment) TableName() string {
	return "note_segments"
}

// Tail is the provisional end of a transcript, after the segments that are stored.
type Tail struct {
	// StartMs is where the diarizer's final turns end.
	StartMs     int
	Turns       []diarization.Turn
	Fragments   []speech.Fragment
	PendingText string
}

// Transcript is a recording's speakers and segments so far.
type Transcript struct {
	Recording Recording
	Speakers  []Speaker
	Segments  []Segment
}

// GetTranscript returns all speakers, and the segments that end at fromMs or later.
func (s *Service) GetTranscript(ctx context.Context, userID, noteID uuid.UUID, fromMs int) (Transcript, error) {
	var transcript Transcript
	err := s.readSnapshot(ctx, func(tx *gorm.DB) error {
		recording, err := findRecording(tx, userID, noteID)
		if err == nil {
			transcript, err = loadTranscript(tx, recording, fromMs)
		}
		return err
	})
	return transcript, err
}

func loadTranscript(db *gorm.DB, recording Recording, fromMs int) (Transcript, error) {
	segments, err := listSegments(db, recording.NoteID, fromMs)
	if err != nil {
		return Transcript{}, err
	}
	speakerIDs, err := listSpeakerIDs(db, recording.NoteID)
	if err != nil {
		return Transcript{}, err
	}
	for _, segment := range assignFragments(convertTurns(recording.NoteID, recording.Tail.Turns), recording.Tail.Fragments) {
		speakerIDs = append(speakerIDs, segment.SpeakerID)
		if segment.EndMs >= fromMs {
			segments = append(segments, segment)
		}
	}

	transcript := Transcript{Recording: recording, Segments: segments}
	slices.Sort(speakerIDs)
	for index, speakerID := range slices.Compact(speakerIDs) {
		transcript.Speakers = append(transcript.Speakers, Speaker{speakerID, index + 1, recording.SpeakerNames[speakerID]})
	}
	return transcript, nil
}

func listSegments(db *gorm.DB, noteID uuid.UUID, fromMs int) ([]Segment, error) {
	var segments []Segment
	err := db.Where("note_id = ? AND end_ms >= ?", noteID, fromMs).Order("start_ms").Find(&segments).Error
	return segments, err
}

func convertTurns(noteID uuid.UUID, turns []diarization.Turn) []Segment {
	segments := make([]Segment, len(turns))
	for index, turn := range turns {
		segments[index] = Segment{NoteID: noteID, StartMs: turn.StartMs, EndMs: turn.EndMs, SpeakerID: turn.SpeakerID}
	}
	return segments
}

// assignFragments appends each fragment's text to the segment that overlaps it most, or else is nearest.
// Without segments, the fragments form one, so that no recognised text is lost.
func assignFragments(segments []Segment, fragments []speech.Fragment) []Segment {
	if len(segments) == 0 && len(fragments) > 0 {
		segments = []Segment{{StartMs: fragments[0].StartMs, EndMs: fragments[len(fragments)-1].EndMs, SpeakerID: 1}}
	}
	for _, fragment := range fragments {
		// A negative overlap is the distance between the two intervals.
		computeOverlapMs := func(segment *Segment) int {
			return min(segment.EndMs, fragment.EndMs) - max(segment.StartMs, fragment.StartMs)
		}
		best := &segments[0]
		for index := range segments {
			if computeOverlapMs(&segments[index]) > computeOverlapMs(best) {
				best = &segments[index]
			}
		}
		if !best.IsCorrected {
			best.Text = textjoin.Append(best.Text, fragment.Text)
		}
	}
	return segments
}

// FormatText returns one line per segment with text, as "speaker: text".
func (t Transcript) FormatText() string {
	labels := map[int]string{}
	for _, speaker := range t.Speakers {
		labels[speaker.ID] = cmp.Or(speaker.Name, fmt.Sprintf("Speaker %d", speaker.Number))
	}
	var text strings.Builder
	for _, segment := range t.Segments {
		if segment.Text != "" {
			fmt.Fprintf(&text, "%s: %s\n", labels[segment.SpeakerID], segment.Text)
		}
	}
	return text.String()
}
