package httpapi

import (
	"context"

	"dialpost.example/server/internal/httpapi/generated"
	"dialpost.example/server/internal/sharelink"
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

func (s *Server) ShareFile(ctx context.Context, request generated.ShareFileRequestObject) (generated.ShareFileResponseObject, error) {
	link, err := s.Links.ShareFile(ctx, getUserID(ctx), request.ID, sharelink.Lifetime)
	return generated.ShareFile200JSONResponse(toShareLink(link)), err
}

func (s *Server) RevokeFileShare(ctx context.Context, request generated.RevokeFileShareRequestObject) (generated.RevokeFileShareResponseObject, error) {
	if _, err := s.Drive.GetContentFile(ctx, getUserID(ctx), request.ID); err != nil {
		return nil, err
	}
	return generated.RevokeFileShare204Response{}, s.Links.RevokeFile(ctx, getUserID(ctx), request.ID)
}
