package auth

import (
	"context"
	"errors"
	"strings"
	"time"
	"unicode"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"dialpost.example/server/internal/apperror"
	"dialpost.example/server/internal/database"
	"dialpost.example/server/internal/event"
)

const (
	sessionIdleTimeout = 90 * day
	// activityResolution keeps Authenticate from writing on every request.
	activityResolution = time.Hour
)

// ErrUnauthenticated reports a token that is missing, forged, expired or revoked.
var ErrUnauthenticated = apperror.New(apperror.Unauthenticated, "unauthenticated", "a valid bearer token is required")

// Session is one signed-in device. A token names its row, so deleting the row revokes the token.
type Session struct {
	ID         uuid.UUID
	UserID     uuid.UUID
	DeviceName string
	CreatedAt  time.Time
	LastUsedAt time.Time
}

func (s *Service) createSession(tx *gorm.DB, userID uuid.UUID, deviceName string) (Session, string, error) {
	now := s.Clock.Now()
	printableName := strings.Join(strings.FieldsFunc(deviceName, unicode.IsControl), " ")
	session := Session{ID: uuid.New(), UserID: userID, DeviceName: printableName, CreatedAt: now, LastUsedAt: now}
	if err := tx.Create(&session).Error; err != nil {
		return session, "", err
	}
	claims := jwt.RegisteredClaims{ID: session.ID.String(), IssuedAt: jwt.NewNumericDate(now)}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString([]byte(s.Config.SessionSecret))
	return session, token, err
}

// Authenticate returns the session that token names, or ErrUnauthenticated.
func (s *Service) Authenticate(ctx context.Context, token string) (Session, error) {
	var claims jwt.RegisteredClaims
	getSecret := func(*jwt.Token) (any, error) { return []byte(s.Config.SessionSecret), nil }
	if _, err := jwt.ParseWithClaims(token, &claims, getSecret, jwt.WithValidMethods([]string{"HS256"})); err != nil {
		return Session{}, ErrUnauthenticated
	}
	sessionID, err := uuid.Parse(claims.ID)
	if err != nil {
		return Session{}, ErrUnauthenticated
	}
	return s.ContinueSession(ctx, sessionID)
}

// ContinueSession records the use of a session. It returns ErrUnauthenticated if the session has ended.
func (s *Service) ContinueSession(ctx context.Context, sessionID uuid.UUID) (Session, error) {
	now := s.Clock.Now()
	var session Session
	err := s.DB.WithContext(ctx).Take(&session, "id = ? AND last_used_at > ?", sessionID, now.Add(-sessionIdleTimeout)).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return session, ErrUnauthenticated
	}
	if err != nil || now.Sub(session.LastUsedAt) < activityResolution {
		return session, err
	}
	if err := s.DB.WithContext(ctx).Exec("UPDATE users SET last_active_at = ? WHERE id = ?", now, session.UserID).Error; err != nil {
		return session, err
	}
	return session, s.DB.WithContext(ctx).Model(&session).Update("last_used_at", now).Error
}

// ListSessions returns the user's sessions, most recently used first.
func (s *Service) ListSessions(ctx context.Context, userID uuid.UUID) ([]Session, error) {
	return gorm.G[Session](s.DB).
		Where("user_id = ? AND last_used_at > ?", userID, s.Clock.Now().Add(-sessionIdleTimeout)).
		Order("last_used_at DESC").Find(ctx)
}

// RevokeSession ends one of the user's sessions at once. Another user's session is not found.
func (s *Service) RevokeSession(ctx context.Context, userID, sessionID uuid.UUID) error {
	result := s.DB.WithContext(ctx).Delete(&Session{}, "id = ? AND user_id = ?", sessionID, userID)
	if err := database.RequireRow(result, "session"); err != nil {
		return err
	}
	s.Events.Publish(ctx, userID, event.Event{Topic: event.TopicSessions, ID: sessionID})
	return nil
}

// DeleteExpired removes idle sessions, and codes whose failures count no longer.
func (s *Service) DeleteExpired(ctx context.Context) error {
	now := s.Clock.Now()
	return errors.Join(
		s.DB.WithContext(ctx).Delete(&Session{}, "last_used_at <= ?", now.Add(-sessionIdleTimeout)).Error,
		s.DB.WithContext(ctx).Delete(&signInCode{}, "daily_window_ends_at <= ?", now.Add(-CodeLifetime)).Error,
	)
}
