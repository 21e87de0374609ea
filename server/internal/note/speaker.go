package note

import (
	"maps"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Speaker is a voice in a transcript. Number counts from 1 without gaps, and Name may be empty.
type Speaker struct {
	ID     int
	Number int
	Name   string
}

func listSpeakerIDs(db *gorm.DB, noteID uuid.UUID) ([]int, error) {
	var speakerIDs []int
	err := db.Model(&Segment{}).Where("note_id = ?", noteID).Distinct().Pluck("speaker_id", &speakerIDs).Error
	return speakerIDs, err
}

// mergeSpeaker gives sourceID's segments to targetID, and its name too if the target has none.
func mergeSpeaker(tx *gorm.DB, recording *Recording, sourceID, targetID int) error {
	names := map[int]string{}
	maps.Copy(names, recording.SpeakerNames)
	if names[targetID] == "" && names[sourceID] != "" {
		names[targetID] = names[sourceID]
	}
	delete(names, sourceID)
	recording.SpeakerNames = names
	return tx.Exec("UPDATE note_segments SET speaker_id = ? WHERE note_id = ? AND speaker_id = ?", targetID, recording.NoteID, sourceID).Error
}
