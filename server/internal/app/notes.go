package app

import (
	"time"

	"dialpost.example/server/internal/note"
	"dialpost.example/server/internal/ocr"
	"dialpost.example/server/internal/speech"
)

func (a *App) buildNoteService() {
	a.Notes = &note.Service{
		DB: a.DB, Clock: a.Clock, Events: a.Events, Limiter: a.Limiter, Blobs: a.Blobs, Drive: a.Drive,
		Recognizer: speech.NewRecognizer(a.Config.Speech), Transcoder: speech.NewTranscoder(),
		Scanner: ocr.NewScanner(), Minutes: a.AI,
	}
	a.Jobs.AddSweep("deleted notes", time.Hour, a.Notes.DeleteExpired)
	a.Jobs.AddSweep("abandoned recordings", time.Hour, a.Notes.StopAbandoned)
}
