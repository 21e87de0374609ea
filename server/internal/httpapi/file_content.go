package httpapi

import (
	"context"

	"dialpost.example/server/internal/httpapi/generated"
	"dialpost.example/server/internal/thumbnail"
)

func (s *Server) DownloadFile(ctx context.Context, request generated.DownloadFileRequestObject) (generated.DownloadFileResponseObject, error) {
	file, err := s.Drive.GetDownloadable(ctx, getUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return nil, s.serveBlob(ctx, *file.BlobID, file.Name, file.Mime)
}

func (s *Server) GetFileThumbnail(ctx context.Context, request generated.GetFileThumbnailRequestObject) (generated.GetFileThumbnailResponseObject, error) {
	sizePixels := thumbnail.SmallSizePixels
	if getValue(request.Params.Size) == generated.ThumbnailSizeLarge {
		sizePixels = thumbnail.LargeSizePixels
	}
	blobID, err := s.Drive.GetThumbnail(ctx, getUserID(ctx), request.ID, sizePixels)
	if err != nil {
		return nil, err
	}
	return nil, s.serveBlob(ctx, blobID, "thumbnail.jpg", "image/jpeg")
}
