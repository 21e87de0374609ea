package note

import (
	"context"
	"time"

	"github.com/google/uuid"

	"dialpost.example/server/internal/apperror"
	"dialpost.example/server/internal/ocr"
	"dialpost.example/server/internal/ratelimit"
)

var scanRule = ratelimit.Rule{Name: "scan", Limit: 200, Window: time.Hour, Code: "tooManyScans"}

// ScanImage creates a note from the text in an image file, or returns the note if it exists. It returns
// package ocr's refusals. A temporary upload is deleted once the note exists.
func (s *Service) ScanImage(ctx context.Context, userID, noteID, fileID uuid.UUID, title string) (Detail, error) {
	if existing, err := s.Get(ctx, userID, noteID); !apperror.HasKind(err, apperror.NotFound) {
		return existing, err
	}
	file, err := s.Drive.GetContentFile(ctx, userID, fileID)
	if err != nil {
		return Detail{}, err
	}
	if file.SizeBytes > ocr.MaxImageBytes {
		return Detail{}, ocr.ErrImageTooLarge
	}
	if err := s.Limiter.Take(ctx, scanRule, userID.String()); err != nil {
		return Detail{}, err
	}
	content, err := s.Blobs.ReadAll(ctx, *file.BlobID)
	if err != nil {
		return Detail{}, err
	}
	text, err := s.Scanner.ExtractText(ctx, content)
	if err != nil {
		return Detail{}, err
	}
	saved, err := s.Save(ctx, userID, noteID, Edit{Title: title, Body: text, EditorID: fileID})
	if err != nil {
		return Detail{}, err
	}
	return Detail{Note: saved}, s.Drive.DeleteTemporary(ctx, userID, fileID)
}
