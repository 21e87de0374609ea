package app

import (
	"context"
	"errors"

	"github.com/google/uuid"

	"dialpost.example/server/internal/backup"
	"dialpost.example/server/internal/drive"
	"dialpost.example/server/internal/group"
	"dialpost.example/server/internal/quota"
	"dialpost.example/server/internal/sharelink"
	"dialpost.example/server/internal/sms"
	"dialpost.example/server/internal/thumbnail"
	"dialpost.example/server/internal/vault"
)

// buildDriveServices needs the mail services.
func (a *App) buildDriveServices(smsClient *sms.Client) {
	a.Backup = &backup.Service{DB: a.DB}
	a.Drive = &drive.Service{
		DB: a.DB, Clock: a.Clock, Events: a.Events, Blobs: a.Blobs, Mails: a.Mails, Thumbnails: thumbnail.NewRenderer(),
	}
	a.Groups = &group.Service{
		DB: a.DB, Clock: a.Clock, Events: a.Events, SMS: smsClient, PublicURL: a.Links.PublicURL, BeforeRemove: a.Drive.ReassignGroupFiles,
	}
	a.Vaults = &vault.Service{DB: a.DB, Clock: a.Clock, Events: a.Events, Drive: a.Drive}
	a.Links.GetFile = func(ctx context.Context, userID, fileID uuid.UUID) (sharelink.File, error) {
		file, err := a.Drive.GetShareable(ctx, userID, fileID)
		if err != nil {
			return sharelink.File{}, err
		}
		return sharelink.File{Name: file.Name, MIME: file.Mime, SizeBytes: file.SizeBytes, BlobID: *file.BlobID}, nil
	}
}

// CheckStorageConsistency returns an error unless the quota, the rows and the stored objects agree.
// It expects that no write is under way.
func (a *App) CheckStorageConsistency(ctx context.Context) error {
	db := a.DB.WithContext(ctx)
	return errors.Join(quota.CheckConsistency(db), drive.CheckConsistency(db), a.Blobs.CheckConsistency(ctx))
}
