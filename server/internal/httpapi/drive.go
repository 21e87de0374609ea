package httpapi

import (
	"cmp"
	"context"
	"encoding/hex"

	"github.com/google/uuid"

	"dialpost.example/server/internal/database"
	"dialpost.example/server/internal/drive"
	"dialpost.example/server/internal/httpapi/generated"
	"dialpost.example/server/internal/quota"
)

func (s *Server) ListFiles(ctx context.Context, request generated.ListFilesRequestObject) (generated.ListFilesResponseObject, error) {
	parameters := request.Params
	page, err := s.Drive.List(ctx, getUserID(ctx), drive.Listing{
		Location:     drive.Location{ParentID: parameters.ParentID, GroupID: parameters.GroupID},
		Area:         drive.Area(getValue(parameters.Area)),
		Query:        getValue(parameters.Q),
		FoldersOnly:  getValue(parameters.FoldersOnly),
		Sort:         drive.Sort(getValue(parameters.Sort)),
		IsDescending: getValue(parameters.Order) == generated.FileOrderDesc,
	}, toPageRequest(parameters.Cursor, parameters.Limit))
	return generated.ListFiles200JSONResponse(toDriveFilePage(page)), err
}

func (s *Server) ListTimeline(ctx context.Context, request generated.ListTimelineRequestObject) (generated.ListTimelineResponseObject, error) {
	parameters := request.Params
	page, err := s.Drive.ListTimeline(ctx, getUserID(ctx), drive.Source(parameters.Source), toPageRequest(parameters.Cursor, parameters.Limit))
	return generated.ListTimeline200JSONResponse(toDriveFilePage(page)), err
}

func (s *Server) ListSystemFolders(ctx context.Context, _ generated.ListSystemFoldersRequestObject) (generated.ListSystemFoldersResponseObject, error) {
	folders, err := s.Drive.ListSystemFolders(ctx, getUserID(ctx))
	return generated.ListSystemFolders200JSONResponse{Items: convertAll(folders, toDriveFile)}, err
}

func (s *Server) GetFileDetails(ctx context.Context, request generated.GetFileDetailsRequestObject) (generated.GetFileDetailsResponseObject, error) {
	file, ancestors, err := s.Drive.GetDetails(ctx, getUserID(ctx), request.ID)
	return generated.GetFileDetails200JSONResponse{File: toDriveFile(file), Ancestors: convertAll(ancestors, toDriveFile)}, err
}

func (s *Server) CreateDriveFolder(ctx context.Context, request generated.CreateDriveFolderRequestObject) (generated.CreateDriveFolderResponseObject, error) {
	body := request.Body
	location := drive.Location{ParentID: body.ParentID, GroupID: body.GroupID}
	folder, err := s.Drive.CreateFolder(ctx, getUserID(ctx), cmp.Or(getValue(body.ID), uuid.New()), body.Name, location)
	return generated.CreateDriveFolder201JSONResponse(toDriveFile(folder)), err
}

func (s *Server) RenameFile(ctx context.Context, request generated.RenameFileRequestObject) (generated.RenameFileResponseObject, error) {
	file, err := s.Drive.Rename(ctx, getUserID(ctx), request.ID, request.Body.Name)
	return generated.RenameFile200JSONResponse(toDriveFile(file)), err
}

func (s *Server) MoveFiles(ctx context.Context, request generated.MoveFilesRequestObject) (generated.MoveFilesResponseObject, error) {
	return generated.MoveFiles204Response{}, s.Drive.Move(ctx, getUserID(ctx), request.Body.Ids, request.Body.ParentID)
}

func (s *Server) DeleteFile(ctx context.Context, request generated.DeleteFileRequestObject) (generated.DeleteFileResponseObject, error) {
	return generated.DeleteFile204Response{}, s.Drive.Delete(ctx, getUserID(ctx), []uuid.UUID{request.ID})
}

func (s *Server) DeleteFiles(ctx context.Context, request generated.DeleteFilesRequestObject) (generated.DeleteFilesResponseObject, error) {
	return generated.DeleteFiles204Response{}, s.Drive.Delete(ctx, getUserID(ctx), request.Body.Ids)
}

func (s *Server) RestoreFiles(ctx context.Context, request generated.RestoreFilesRequestObject) (generated.RestoreFilesResponseObject, error) {
	return generated.RestoreFiles204Response{}, s.Drive.Restore(ctx, getUserID(ctx), request.Body.Ids)
}

func (s *Server) PurgeFiles(ctx context.Context, request generated.PurgeFilesRequestObject) (generated.PurgeFilesResponseObject, error) {
	return generated.PurgeFiles204Response{}, s.Drive.Purge(ctx, getUserID(ctx), request.Body.Ids)
}

func (s *Server) ListTrash(ctx context.Context, request generated.ListTrashRequestObject) (generated.ListTrashResponseObject, error) {
	parameters := request.Params
	page, err := s.Drive.ListTrash(ctx, getUserID(ctx), parameters.GroupID, toPageRequest(parameters.Cursor, parameters.Limit))
	return generated.ListTrash200JSONResponse(toDriveFilePage(page)), err
}

func (s *Server) EmptyTrash(ctx context.Context, request generated.EmptyTrashRequestObject) (generated.EmptyTrashResponseObject, error) {
	return generated.EmptyTrash204Response{}, s.Drive.EmptyTrash(ctx, getUserID(ctx), request.Params.GroupID)
}

func (s *Server) GetStorageUsage(ctx context.Context, _ generated.GetStorageUsageRequestObject) (generated.GetStorageUsageResponseObject, error) {
	usage, err := s.Drive.GetUsage(ctx, getUserID(ctx))
	return generated.GetStorageUsage200JSONResponse{
		QuotaBytes: usage.QuotaBytes,
		UsedBytes:  usage.UsedBytes,
		DriveBytes: usage.BytesByKind[quota.Drive],
		VaultBytes: usage.BytesByKind[quota.Vault],
		MailBytes:  usage.BytesByKind[quota.Mail],
		NotesBytes: usage.BytesByKind[quota.Notes],
	}, err
}

func toDriveFilePage(page database.Page[drive.File]) generated.DriveFilePage {
	return generated.DriveFilePage{Items: convertAll(page.Items, toDriveFile), NextCursor: page.NextCursor}
}

func toDriveFile(file drive.File) generated.DriveFile {
	return generated.DriveFile{
		ID:                file.ID,
		OwnerID:           file.OwnerID,
		UploaderPhone:     file.UploaderPhone,
		ParentID:          file.ParentID,
		GroupID:           file.GroupID,
		Name:              file.Name,
		Mime:              file.Mime,
		SizeBytes:         file.SizeBytes,
		Sha256:            toOptional(hex.EncodeToString(file.SHA256)),
		IsFolder:          file.IsFolder,
		InVault:           file.Area == drive.AreaVault,
		Source:            generated.FileSource(file.Source),
		Role:              (*generated.DriveFolderRole)(file.Role),
		ChildCount:        file.ChildCount,
		HasThumbnail:      file.HasThumbnail(),
		CanModify:         file.CanModify,
		EncryptedMetadata: file.EncryptedMetadata,
		CreatedAt:         file.CreatedAt,
		CapturedAt:        file.CapturedAt,
		DeletedAt:         file.DeletedAt,
	}
}
