// Package sharelink gives a mail or a drive file a public, expiring and revocable URL, and renders its page.
package sharelink

import (
	"context"
	"crypto/rand"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dialpost.example/server/internal/database"
	"dialpost.example/server/internal/encryption"
	"dialpost.example/server/internal/event"
	"dialpost.example/server/internal/mail"
)

// Lifetime is how long a link works after it was last shared.
const Lifetime = 7 * 24 * time.Hour

// Link is a public URL of a mail or of a file: exactly one of MailID and FileID is set.
type Link struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	MailID    *uuid.UUID
	FileID    *uuid.UUID
	TokenHash []byte
	Token     string `gorm:"serializer:encrypted"`
	// Title is the subject or the file name at the time of sharing.
	Title     string `gorm:"serializer:encrypted"`
	ExpiresAt time.Time
	URL       string `gorm:"-"`
}

// TableName implements GORM's Tabler.
func (Link) TableName() string { return "share_links" }

// File is a drive file or an attachment that a link offers for download.
type File struct {
	Name      string
	MIME      string
	SizeBytes int64
	BlobID    uuid.UUID
}

// Service creates, lists, revokes and resolves links.
type Service struct {
	DB     *gorm.DB
	Clock  clockwork.Clock
	Events *event.Bus
	Mails  *mail.Service
	// GetFile returns a drive file that the user may share, or a not-found error. Every visit asks it again.
	GetFile func(ctx context.Context, userID, fileID uuid.UUID) (File, error)
	// PublicURL is the server's address as browsers reach it, without a trailing slash.
	PublicURL string
}

// ShareMail returns the link to one of the user's mails, valid for Lifetime from now.
func (s *Service) ShareMail(ctx context.Context, userID, mailID uuid.UUID) (Link, error) {
	shared, err := s.Mails.GetSummary(ctx, userID, mailID)
	if err != nil {
		return Link{}, err
	}
	return s.saveLink(ctx, Link{UserID: userID, MailID: &mailID, Title: shared.Subject}, "mail_id", Lifetime)
}

// ShareFile returns the user's link to a drive file, valid for at least lifetime from now.
func (s *Service) ShareFile(ctx context.Context, userID, fileID uuid.UUID, lifetime time.Duration) (Link, error) {
	shared, err := s.GetFile(ctx, userID, fileID)
	if err != nil {
		return Link{}, err
	}
	return s.saveLink(ctx, Link{UserID: userID, FileID: &fileID, Title: shared.Name}, "file_id", lifetime)
}

// saveLink extends the target's active link. An expired one gets a new token, so its old URL stays dead.
func (s *Service) saveLink(ctx context.Context, link Link, targetColumn string, lifetime time.Duration) (Link, error) {
	now := s.Clock.Now()
	link.ID, link.Token, link.ExpiresAt = uuid.New(), rand.Text(), now.Add(lifetime)
	link.TokenHash = encryption.HashToken(link.Token)
	err := s.DB.WithContext(ctx).Clauses(clause.Returning{}, clause.OnConflict{
		Columns: []clause.Column{{Name: targetColumn}, {Name: "user_id"}},
		DoUpdates: clause.Assignments(map[string]any{
			"token":      gorm.Expr("CASE WHEN share_links.expires_at > ? THEN share_links.token ELSE excluded.token END", now),
			"token_hash": gorm.Expr("CASE WHEN share_links.expires_at > ? THEN share_links.token_hash ELSE excluded.token_hash END", now),
			"expires_at": gorm.Expr("greatest(share_links.expires_at, excluded.expires_at)"),
			"title":      gorm.Expr("excluded.title"),
		}),
	}).Create(&link).Error
	if err != nil {
		return Link{}, err
	}
	s.Events.Publish(ctx, link.UserID, event.Event{Topic: event.TopicLinks, ID: link.ID})
	link.URL = s.formatURL(link)
	return link, nil
}

// ListLinks returns a page of the user's active links, the latest expiry first.
func (s *Service) ListLinks(ctx context.Context, userID uuid.UUID, request database.PageRequest) (database.Page[Link], error) {
	active := s.DB.WithContext(ctx).Where("user_id = ? AND expires_at > ?", userID, s.Clock.Now())
	page, err := database.FindNewestFirst(active, "expires_at", request, func(link Link) database.TimeKey {
		return database.TimeKey{Time: link.ExpiresAt, ID: link.ID}
	})
	for index, link := range page.Items {
		page.Items[index].URL = s.formatURL(link)
	}
	return page, err
}

// Revoke ends one of the user's links.
func (s *Service) Revoke(ctx context.Context, userID, linkID uuid.UUID) error {
	return database.RequireRow(s.deleteLinks(ctx, userID, "id = ?", linkID), "link")
}

// RevokeMail ends the link to one of the user's mails, if it has one.
func (s *Service) RevokeMail(ctx context.Context, userID, mailID uuid.UUID) error {
	if _, err := s.Mails.GetSummary(ctx, userID, mailID); err != nil {
		return err
	}
	return s.deleteLinks(ctx, userID, "mail_id = ?", mailID).Error
}

// RevokeFile ends the user's link to a file, if there is one.
func (s *Service) RevokeFile(ctx context.Context, userID, fileID uuid.UUID) error {
	return s.deleteLinks(ctx, userID, "file_id = ?", fileID).Error
}

// RevokeAll ends every link of a user.
func RevokeAll(tx *gorm.DB, userID uuid.UUID) error {
	return tx.Where("user_id = ?", userID).Delete(&Link{}).Error
}

func (s *Service) deleteLinks(ctx context.Context, userID uuid.UUID, condition string, id uuid.UUID) *gorm.DB {
	result := s.DB.WithContext(ctx).Where("user_id = ?", userID).Where(condition, id).Delete(&Link{})
	if result.RowsAffected > 0 {
		s.Events.Publish(ctx, userID, event.Event{Topic: event.TopicLinks})
	}
	return result
}

// DeleteExpired removes the rows of expired links.
func (s *Service) DeleteExpired(ctx context.Context) error {
	return s.DB.WithContext(ctx).Where("expires_at <= ?", s.Clock.Now()).Delete(&Link{}).Error
}

func (s *Service) formatURL(link Link) string {
	return s.PublicURL + "/s/" + link.Token
}
