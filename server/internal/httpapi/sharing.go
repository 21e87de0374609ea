package httpapi

import (
	"context"
	"errors"
	"maps"

	"dialpost.example/server/internal/httpapi/generated"
	"dialpost.example/server/internal/sharelink"
)

func (s *Server) ShareMail(ctx context.Context, request generated.ShareMailRequestObject) (generated.ShareMailResponseObject, error) {
	link, err := s.Links.ShareMail(ctx, getUserID(ctx), request.ID)
	return generated.ShareMail200JSONResponse(toShareLink(link)), err
}

func (s *Server) RevokeMailShare(ctx context.Context, request generated.RevokeMailShareRequestObject) (generated.RevokeMailShareResponseObject, error) {
	return generated.RevokeMailShare204Response{}, s.Links.RevokeMail(ctx, getUserID(ctx), request.ID)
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

func (s *Server) ListShareLinks(ctx context.Context, request generated.ListShareLinksRequestObject) (generated.ListShareLinksResponseObject, error) {
	page, err := s.Links.ListLinks(ctx, getUserID(ctx), toPageRequest(request.Params.Cursor, request.Params.Limit))
	return generated.ListShareLinks200JSONResponse{Items: convertAll(page.Items, toShareLink), NextCursor: page.NextCursor}, err
}

func (s *Server) RevokeShareLink(ctx context.Context, request generated.RevokeShareLinkRequestObject) (generated.RevokeShareLinkResponseObject, error) {
	return generated.RevokeShareLink204Response{}, s.Links.Revoke(ctx, getUserID(ctx), request.ID)
}

func (s *Server) GetSharePage(ctx context.Context, request generated.GetSharePageRequestObject) (generated.GetSharePageResponseObject, error) {
	page, err := s.Links.RenderPage(ctx, request.Token, sharelink.PageOptions{
		AcceptLanguage:    getGinContext(ctx).GetHeader("Accept-Language"),
		AllowRemoteImages: getValue(request.Params.Images),
	})
	if err != nil {
		return nil, explainGoneLink(ctx, err)
	}
	return nil, writeSharePage(ctx, page)
}

func (s *Server) DownloadSharedFile(ctx context.Context, request generated.DownloadSharedFileRequestObject) (generated.DownloadSharedFileResponseObject, error) {
	file, err := s.Links.GetSharedFile(ctx, request.Token, request.Index)
	if err != nil {
		return nil, explainGoneLink(ctx, err)
	}
	return nil, s.serveBlob(ctx, file.BlobID, file.Name, file.MIME)
}

// explainGoneLink answers sharelink.ErrGone with a page, since a browser asked. It returns any other error.
func explainGoneLink(ctx context.Context, err error) error {
	if !errors.Is(err, sharelink.ErrGone) {
		return err
	}
	page, err := sharelink.RenderGonePage(getGinContext(ctx).GetHeader("Accept-Language"))
	if err != nil {
		return err
	}
	return writeSharePage(ctx, page)
}

func writeSharePage(ctx context.Context, page sharelink.Page) error {
	writer := getGinContext(ctx).Writer
	maps.Copy(writer.Header(), page.Header)
	writer.WriteHeader(page.Status)
	_, err := writer.Write(page.HTML)
	return err
}

func toShareLink(link sharelink.Link) generated.ShareLink {
	kind, targetID := generated.ShareLinkKindMail, link.MailID
	if link.FileID != nil {
		kind, targetID = generated.ShareLinkKindFile, link.FileID
	}
	return generated.ShareLink{ID: link.ID, Kind: kind, TargetID: getValue(targetID), Title: link.Title, URL: link.URL, ExpiresAt: link.ExpiresAt}
}
