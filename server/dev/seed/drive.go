package seed

import (
	"bytes"
	"context"
	"fmt"
	"image/color"
	"image/jpeg"
	"path"
	"time"

	"github.com/disintegration/imaging"
	"github.com/google/uuid"

	"dialpost.example/server/internal/drive"
	"dialpost.example/server/internal/user"
)

const samplePhotoCount = 18

type sampleFile struct {
	name    string
	ageDays int
}

// photoTints turn the one drawn landscape into dawn, a blue morning, autumn and dusk.
var photoTints = []func(color.NRGBA) color.NRGBA{
	func(c color.NRGBA) color.NRGBA { return c },
	func(c color.NRGBA) color.NRGBA {
		if isSun := c.R > 200 && c.B < 100; isSun {
			return color.NRGBA{255, 248, 214, c.A}
		}
		return color.NRGBA{c.B, c.G, c.R, c.A}
	},
	func(c color.NRGBA) color.NRGBA { return color.NRGBA{max(c.R, c.G), c.R/2 + c.G/4, c.B / 3 * 2, c.A} },
	func(c color.NRGBA) color.NRGBA { return color.NRGBA{c.R / 5 * 4, c.G / 5 * 3, c.B/2 + 70, c.A} },
}

func (s *seeder) addDrive(ctx context.Context) error {
	err := s.addFiles(ctx, s.owner, drive.NewFile{},
		sampleFile{"Launch plan.pdf", 0}, sampleFile{"West Lake.jpg", 1}, sampleFile{"预算表.csv", 2},
		sampleFile{"Packing list.txt", 5}, sampleFile{"Sunset.jpg", 8})
	if err != nil {
		return err
	}
	folder, err := s.app.Drive.CreateFolder(ctx, s.owner.ID, uuid.New(), "New store", drive.Location{})
	if err != nil {
		return err
	}
	err = s.addFiles(ctx, s.owner, drive.NewFile{ParentID: &folder.ID},
		sampleFile{"Lease agreement.pdf", 34}, sampleFile{"Floor plan.pdf", 21}, sampleFile{"View from the terrace.jpg", 12})
	if err != nil {
		return err
	}
	err = s.addFiles(ctx, s.owner, drive.NewFile{Source: drive.SourceMessenger}, sampleFile{"Train tickets.pdf", 3}, sampleFile{"龙井村.jpg", 16})
	if err != nil {
		return err
	}
	photos := make([]sampleFile, samplePhotoCount)
	for index := range photos {
		dayIndex := index / 3
		photos[index] = sampleFile{fmt.Sprintf("IMG_%d.jpg", 2418-index), 1 + 2*dayIndex*dayIndex}
	}
	return s.addFiles(ctx, s.owner, drive.NewFile{Source: drive.SourceBackupPhoto}, photos...)
}

// addGroups gives the owner a group with a member and an open invitation, and an invitation to answer.
func (s *seeder) addGroups(ctx context.Context) error {
	team, err := s.app.Groups.Create(ctx, s.owner.ID, uuid.New(), "Store opening")
	if err != nil {
		return err
	}
	if _, err := s.app.Groups.JoinByLink(ctx, s.friend.ID, team.InviteCode); err != nil {
		return err
	}
	if _, err := s.app.Groups.Invite(ctx, s.owner.ID, team.ID, "+8613700137000"); err != nil {
		return err
	}
	inTeam := drive.NewFile{GroupID: &team.ID}
	if err := s.addFiles(ctx, s.owner, inTeam, sampleFile{"Opening checklist.pdf", 4}, sampleFile{"Wall print.jpg", 6}); err != nil {
		return err
	}
	if err := s.addFiles(ctx, s.friend, inTeam, sampleFile{"Supplier quotes.pdf", 1}, sampleFile{"装修预算.csv", 9}); err != nil {
		return err
	}

	club, err := s.app.Groups.Create(ctx, s.friend.ID, uuid.New(), "周末徒步")
	if err != nil {
		return err
	}
	if _, err := s.app.Groups.Invite(ctx, s.friend.ID, club.ID, OwnerPhone); err != nil {
		return err
	}
	return s.addFiles(ctx, s.friend, drive.NewFile{GroupID: &club.ID}, sampleFile{"山顶日出.jpg", 7}, sampleFile{"Route notes.pdf", 10})
}

// addFiles stores each sample with the location and source of request.
func (s *seeder) addFiles(ctx context.Context, uploader user.User, request drive.NewFile, samples ...sampleFile) error {
	for index, sample := range samples {
		content, err := generateDriveFile(sample.name, index+sample.ageDays)
		if err != nil {
			return err
		}
		stored, err := s.app.Blobs.PutBytes(ctx, content)
		if err != nil {
			return err
		}
		request.Name = sample.name
		request.CapturedAt = s.app.Clock.Now().AddDate(0, 0, -sample.ageDays).Add(-time.Duration(index) * time.Minute)
		file, err := s.app.Drive.CreateFromBlob(ctx, uploader.ID, request, stored)
		if err != nil {
			return fmt.Errorf("add %s: %w", sample.name, err)
		}
		if err := s.app.DB.WithContext(ctx).Model(&file).Update("created_at", file.CapturedAt).Error; err != nil {
			return err
		}
	}
	return nil
}

// generateDriveFile returns sample content for name's extension. Each variant gives another photo.
func generateDriveFile(name string, variant int) ([]byte, error) {
	switch path.Ext(name) {
	case ".jpg":
		var content bytes.Buffer
		phase := float64(variant * 37 % 100)
		photo := imaging.CropCenter(drawHills(phase), 853, 640)
		err := jpeg.Encode(&content, imaging.AdjustFunc(photo, photoTints[variant%len(photoTints)]), &jpeg.Options{Quality: 92})
		return content.Bytes(), err
	case ".txt":
		return []byte("ID card\nTrain tickets\nUmbrella\nCharger\nTea for Lin Wei\n"), nil
	}
	return generateMailFile(name)
}
