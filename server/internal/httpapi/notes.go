package httpapi

import (
	"context"

	"dialpost.example/server/internal/httpapi/generated"
	"dialpost.example/server/internal/note"
)

func (s *Server) ListNotes(ctx context.Context, request generated.ListNotesRequestObject) (generated.ListNotesResponseObject, error) {
	page, err := s.Notes.List(ctx, getUserID(ctx), getValue(request.Params.Q), toPageRequest(request.Params.Cursor, request.Params.Limit))
	return generated.ListNotes200JSONResponse{Items: convertAll(page.Items, toNoteListItem), NextCursor: page.NextCursor}, err
}

func (s *Server) GetNote(ctx context.Context, request generated.GetNoteRequestObject) (generated.GetNoteResponseObject, error) {
	detail, err := s.Notes.Get(ctx, getUserID(ctx), request.ID)
	return generated.GetNote200JSONResponse(toNote(detail)), err
}

func (s *Server) SaveNote(ctx context.Context, request generated.SaveNoteRequestObject) (generated.SaveNoteResponseObject, error) {
	body := request.Body
	saved, err := s.Notes.Save(ctx, getUserID(ctx), request.ID,
		note.Edit{Title: body.Title, Body: body.Body, BaseRevision: body.BaseRevision, EditorID: body.EditorID})
	return generated.SaveNote200JSONResponse{ID: saved.ID, Revision: saved.Revision, UpdatedAt: saved.UpdatedAt}, err
}

func (s *Server) DeleteNote(ctx context.Context, request generated.DeleteNoteRequestObject) (generated.DeleteNoteResponseObject, error) {
	return generated.DeleteNote204Response{}, s.Notes.Delete(ctx, getUserID(ctx), request.ID)
}

func (s *Server) RestoreNote(ctx context.Context, request generated.RestoreNoteRequestObject) (generated.RestoreNoteResponseObject, error) {
	return generated.RestoreNote204Response{}, s.Notes.Restore(ctx, getUserID(ctx), request.ID)
}

func (s *Server) ScanNoteImage(ctx context.Context, request generated.ScanNoteImageRequestObject) (generated.ScanNoteImageResponseObject, error) {
	detail, err := s.Notes.ScanImage(ctx, getUserID(ctx), request.ID, request.Body.FileID, getValue(request.Body.Title))
	return generated.ScanNoteImage200JSONResponse(toNote(detail)), err
}

func toNote(detail note.Detail) generated.Note {
	transcript := getValue(detail.Transcript)
	converted := generated.Note{
		ID:           detail.ID,
		Title:        detail.Title,
		Body:         detail.Body,
		Revision:     detail.Revision,
		ConflictOfID: detail.ConflictOfID,
		AudioFileID:  transcript.Recording.AudioFileID,
		Speakers:     convertAll(transcript.Speakers, toSpeaker),
		Segments:     convertAll(transcript.Segments, toSegment),
		Summary:      toOptional(detail.Summary),
		CreatedAt:    detail.CreatedAt,
		UpdatedAt:    detail.UpdatedAt,
	}
	if detail.Transcript != nil {
		converted.Recording = new(toRecording(transcript.Recording))
	}
	return converted
}

func toNoteListItem(item note.ListItem) generated.NoteListItem {
	converted := generated.NoteListItem{
		ID:           item.ID,
		Title:        item.Title,
		Snippet:      item.Snippet,
		ConflictOfID: item.ConflictOfID,
		CreatedAt:    item.CreatedAt,
		UpdatedAt:    item.UpdatedAt,
	}
	if item.Recording != nil {
		converted.Recording = new(toRecording(*item.Recording))
	}
	return converted
}
