package sharelink

import (
	"context"

	"dialpost.example/server/internal/apperror"
	"dialpost.example/server/internal/database"
	"dialpost.example/server/internal/encryption"
	"dialpost.example/server/internal/mail"
)

// ErrGone reports a token that is expired, revoked or unknown. A visitor cannot tell these apart.
var ErrGone = apperror.New(apperror.Gone, "linkGone", "link has expired or was revoked")

// content is what a link shares.
type content struct {
	link Link
	// mail is nil for a link to a drive file.
	mail  *mail.Detail
	files []File
}

// GetSharedFile returns the file at index in the list of a link's page, or ErrGone.
func (s *Service) GetSharedFile(ctx context.Context, token string, index int) (File, error) {
	shared, err := s.resolveToken(ctx, token)
	if err != nil {
		return File{}, err
	}
	if index < 0 || index >= len(shared.files) {
		return File{}, apperror.NewNotFound("file")
	}
	return shared.files[index], nil
}

func (s *Service) resolveToken(ctx context.Context, token string) (content, error) {
	shared, err := s.loadContent(ctx, token)
	if apperror.HasKind(err, apperror.NotFound) {
		return content{}, ErrGone
	}
	return shared, err
}

func (s *Service) loadContent(ctx context.Context, token string) (content, error) {
	var link Link
	err := s.DB.WithContext(ctx).Where("token_hash = ? AND expires_at > ?", encryption.HashToken(token), s.Clock.Now()).Take(&link).Error
	if err != nil {
		return content{}, database.MapNotFound(err, "link")
	}
	if link.FileID != nil {
		file, err := s.GetFile(ctx, link.UserID, *link.FileID)
		return content{link: link, files: []File{file}}, err
	}
	detail, err := s.Mails.GetMail(ctx, link.UserID, *link.MailID)
	shared := content{link: link, mail: &detail}
	for _, file := range detail.ListFiles() {
		shared.files = append(shared.files, File{Name: file.Name, MIME: file.MIME, SizeBytes: file.SizeBytes, BlobID: file.BlobID})
	}
	return shared, err
}
