package httpapi

import (
	"context"
	"encoding/hex"

	"dialpost.example/server/internal/blob"
	"dialpost.example/server/internal/drive"
	"dialpost.example/server/internal/httpapi/generated"
)

func (s *Server) CreateUpload(ctx context.Context, request generated.CreateUploadRequestObject) (generated.CreateUploadResponseObject, error) {
	body := request.Body
	sha256, err := hex.DecodeString(body.Sha256)
	if err != nil {
		return nil, errMalformedRequest
	}
	upload, err := s.Drive.CreateUpload(ctx, getUserID(ctx), drive.NewFile{
		ID:                getValue(body.ID),
		Name:              body.Name,
		Mime:              body.Mime,
		Area:              drive.Area(getValue(body.Area)),
		Source:            drive.Source(getValue(body.Source)),
		ParentID:          body.ParentID,
		GroupID:           body.GroupID,
		CapturedAt:        getValue(body.CapturedAt),
		EncryptedMetadata: body.EncryptedMetadata,
	}, body.SizeBytes, sha256)
	return generated.CreateUpload201JSONResponse{
		ID:             upload.ID,
		PartSizeBytes:  blob.PartSizeBytes,
		PartCount:      upload.PartCount,
		ConfirmedParts: upload.ConfirmedParts,
		IsComplete:     upload.IsComplete,
	}, err
}

func (s *Server) UploadPart(ctx context.Context, request generated.UploadPartRequestObject) (generated.UploadPartResponseObject, error) {
	return generated.UploadPart204Response{}, s.Drive.UploadPart(ctx, getUserID(ctx), request.ID, request.N, request.Body)
}

func (s *Server) CompleteUpload(ctx context.Context, request generated.CompleteUploadRequestObject) (generated.CompleteUploadResponseObject, error) {
	file, err := s.Drive.CompleteUpload(ctx, getUserID(ctx), request.ID)
	return generated.CompleteUpload200JSONResponse(toDriveFile(file)), err
}

func (s *Server) CancelUpload(ctx context.Context, request generated.CancelUploadRequestObject) (generated.CancelUploadResponseObject, error) {
	return generated.CancelUpload204Response{}, s.Drive.CancelUpload(ctx, getUserID(ctx), request.ID)
}

func (s *Server) CopyFile(ctx context.Context, request generated.CopyFileRequestObject) (generated.CopyFileResponseObject, error) {
	location := drive.Location{ParentID: request.Body.ParentID, GroupID: request.Body.GroupID}
	file, err := s.Drive.Copy(ctx, getUserID(ctx), request.ID, getValue(request.Body.ID), location)
	return generated.CopyFile201JSONResponse(toDriveFile(file)), err
}

func (s *Server) SaveAttachments(ctx context.Context, request generated.SaveAttachmentsRequestObject) (generated.SaveAttachmentsResponseObject, error) {
	files, err := s.Drive.SaveAttachments(ctx, getUserID(ctx), request.ID, getValue(request.Body.AttachmentIds), request.Body.ParentID)
	return generated.SaveAttachments200JSONResponse{Items: convertAll(files, toDriveFile)}, err
}
