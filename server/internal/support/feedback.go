package support

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dialpost.example/server/internal/apperror"
	"dialpost.example/server/internal/database"
	"dialpost.example/server/internal/ratelimit"
)

const maxScreenshotBytes = 20 << 20

var (
	// screenshotTypes leaves out SVG, which can hold a script.
	screenshotTypes      = []string{"image/png", "image/jpeg", "image/webp", "image/gif", "image/heic", "image/heif"}
	errInvalidScreenshot = apperror.New(apperror.Invalid, "invalidScreenshot", "screenshotFileId must name a PNG, JPEG, WebP, GIF or HEIC image of at most 20 MiB")

	feedbackRule = ratelimit.Rule{Name: "feedback", Limit: 20, Window: 24 * time.Hour, Code: "tooManyRequests"}
)

// Feedback is a user's report. It shares the screenshot's blob, so operators never open the user's drive.
type Feedback struct {
	ID               uuid.UUID
	UserID           uuid.UUID
	Text             string `gorm:"serializer:encrypted"`
	ScreenshotBlobID *uuid.UUID
	ScreenshotMime   string
	CreatedAt        time.Time
	// Phone is set by ListFeedback.
	Phone string `gorm:"->"`
}

// TableName names Feedback's table for GORM.
func (Feedback) TableName() string { return "feedback" }

// SendFeedback stores the user's feedback. A repeat of feedbackID changes nothing.
func (s *Service) SendFeedback(ctx context.Context, userID, feedbackID uuid.UUID, text string, screenshotFileID *uuid.UUID) error {
	text, err := trimText(text)
	if err != nil {
		return err
	}
	storedCount, err := gorm.G[Feedback](s.DB).Where("id = ? AND user_id = ?", feedbackID, userID).Count(ctx, "*")
	if err != nil || storedCount > 0 {
		return err
	}
	feedback := Feedback{ID: feedbackID, UserID: userID, Text: text}
	if screenshotFileID != nil {
		file, err := s.Drive.GetContentFile(ctx, userID, *screenshotFileID)
		if err != nil {
			return err
		}
		if !slices.Contains(screenshotTypes, file.Mime) || file.SizeBytes > maxScreenshotBytes {
			return errInvalidScreenshot
		}
		feedback.ScreenshotBlobID, feedback.ScreenshotMime = file.BlobID, file.Mime
	}
	if err := s.Limiter.Take(ctx, feedbackRule, userID.String()); err != nil {
		return err
	}
	err = s.DB.WithContext(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(&feedback).Error
	if err != nil || screenshotFileID == nil {
		return err
	}
	return s.Drive.DeleteTemporary(ctx, userID, *screenshotFileID)
}

// ListFeedback returns all users' feedback, newest first. Only operators may call it.
func (s *Service) ListFeedback(ctx context.Context, request database.PageRequest) (database.Page[Feedback], error) {
	query := s.DB.WithContext(ctx).Select("*, (SELECT phone FROM users WHERE users.id = user_id) AS phone")
	return database.FindNewestFirst(query, "created_at", request, func(feedback Feedback) database.TimeKey {
		return database.TimeKey{Time: feedback.CreatedAt, ID: feedback.ID}
	})
}

// GetFeedbackWithScreenshot returns feedback that has a screenshot. Only operators may call it.
func (s *Service) GetFeedbackWithScreenshot(ctx context.Context, feedbackID uuid.UUID) (Feedback, error) {
	feedback, err := gorm.G[Feedback](s.DB).Where("id = ? AND screenshot_blob_id IS NOT NULL", feedbackID).Take(ctx)
	return feedback, database.MapNotFound(err, "screenshot")
}
