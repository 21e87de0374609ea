package httpapi

import (
	"context"

	"dialpost.example/server/internal/httpapi/generated"
)

func (s *Server) CheckBackupHashes(ctx context.Context, request generated.CheckBackupHashesRequestObject) (generated.CheckBackupHashesResponseObject, error) {
	check, err := s.Backup.CheckHashes(ctx, getUserID(ctx), request.Body.Hashes)
	return generated.CheckBackupHashes200JSONResponse{
		StoredHashes: check.StoredHashes, DeletedHashes: check.DeletedHashes, ExcludedHashes: check.ExcludedHashes,
	}, err
}

func (s *Server) ExcludeFromBackup(ctx context.Context, request generated.ExcludeFromBackupRequestObject) (generated.ExcludeFromBackupResponseObject, error) {
	return generated.ExcludeFromBackup204Response{}, s.Backup.ExcludeFile(ctx, getUserID(ctx), request.ID)
}

func (s *Server) ListDeletedBackupHashes(ctx context.Context, request generated.ListDeletedBackupHashesRequestObject) (generated.ListDeletedBackupHashesResponseObject, error) {
	page, err := s.Backup.ListDeletedHashes(ctx, getUserID(ctx), getValue(request.Params.Cursor))
	return generated.ListDeletedBackupHashes200JSONResponse{Items: page.Items, NextCursor: page.NextCursor}, err
}
