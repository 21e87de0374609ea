package seed

import (
	"context"
	"time"

	"github.com/google/uuid"

	"dialpost.example/server/dev/samplemeeting"
	"dialpost.example/server/internal/drive"
	"dialpost.example/server/internal/note"
)

const meetingTitle = "New store planning"

const meetingMinutes = `Summary
The store is still due to open on the first Monday in March. The kitchen's safety check is the one risk to that date.

Decisions
- Keep the opening date.
- Buy the tables and lights now, and leave the garden until summer.

Action items
- Lin Wei: ask the city for an early safety check, this afternoon.
- Yu Lan: post three weekend jobs, today.
- Lin Wei: send the price list, on Friday.`

var sampleNotes = []struct {
	title, body string
	age         time.Duration
}{
	{"Groceries", "Eggs\nSoft tofu\nSpring onions\nJasmine tea\nOranges for Grandma", 3 * time.Hour},
	{"杭州周末行程", "周六 8:12 的高铁，上午逛西湖，下午去龙井村喝茶。\n周日看丝绸博物馆，17:40 返程。\n记得带身份证和雨伞。", 50 * time.Hour},
	{"Questions for the landlord", "Who pays for the kitchen extractor?\nCan the sign be lit after 22:00?\nIs there space for bicycles?", 5 * 24 * time.Hour},
	{"", "The spare key is with the neighbour in 702.", 12 * 24 * time.Hour},
	{"Tomato and egg noodles", "Fry three eggs until just set and lift them out. Cook two tomatoes down with a little sugar, " +
		"return the eggs, and spoon over the noodles.", 40 * 24 * time.Hour},
}

func (s *seeder) addNotes(ctx context.Context) error {
	for _, sample := range sampleNotes {
		if err := s.saveNote(ctx, uuid.New(), sample.title, sample.body, sample.age); err != nil {
			return err
		}
	}
	meetingID := uuid.New()
	if err := s.addMeetingRecording(ctx, meetingID); err != nil {
		return err
	}
	return s.saveNote(ctx, meetingID, meetingTitle, "", 22*time.Hour)
}

func (s *seeder) saveNote(ctx context.Context, noteID uuid.UUID, title, body string, age time.Duration) error {
	if _, err := s.app.Notes.Save(ctx, s.owner.ID, noteID, note.Edit{Title: title, Body: body, EditorID: uuid.New()}); err != nil {
		return err
	}
	savedAt := s.app.Clock.Now().Add(-age)
	return s.app.DB.WithContext(ctx).Exec("UPDATE notes SET created_at = ?, updated_at = ? WHERE id = ?", savedAt, savedAt, noteID).Error
}

// addMeetingRecording takes the transcript from the meeting's script, so that seeding needs no speech engine.
func (s *seeder) addMeetingRecording(ctx context.Context, noteID uuid.UUID) error {
	content, err := s.app.Blobs.PutBytes(ctx, samplemeeting.WAV)
	if err != nil {
		return err
	}
	audio, err := s.app.Drive.CreateFromBlob(ctx, s.owner.ID,
		drive.NewFile{Name: meetingTitle + ".wav", Mime: "audio/wav", Source: drive.SourceRecording}, content)
	if err != nil {
		return err
	}
	var segments []note.Segment
	for _, line := range samplemeeting.ListLines() {
		segments = append(segments, note.Segment{NoteID: noteID, StartMs: line.StartMs, EndMs: line.EndMs, SpeakerID: line.Speaker, Text: line.Text})
	}
	for _, row := range []any{
		&note.Note{ID: noteID, UserID: s.owner.ID, Summary: meetingMinutes},
		&note.Recording{
			NoteID: noteID, UserID: s.owner.ID, Status: note.StatusReady, ReceivedBytes: int64(len(samplemeeting.GetPCM())),
			SpeakerNames: map[int]string{1: "Yu Lan", 2: "Lin Wei"}, AudioStatus: note.AudioStored, AudioFileID: &audio.ID,
			MinutesStatus: note.MinutesReady, IsIndexed: true,
		},
		&segments,
	} {
		if err := s.app.DB.WithContext(ctx).Create(row).Error; err != nil {
			return err
		}
	}
	return nil
}
