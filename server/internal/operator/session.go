package operator

import (
	"context"
	"crypto/rand"
	"errors"
	"net/netip"
	"strings"
	"time"

	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"dialpost.example/server/internal/apperror"
	"dialpost.example/server/internal/encryption"
	"dialpost.example/server/internal/ratelimit"
)

// SessionLifetime is one working day.
const SessionLifetime = 12 * time.Hour

var (
	errWrongLogin = apperror.New(apperror.Unauthenticated, "wrongLogin", "name or password is wrong")
	errNoSession  = apperror.New(apperror.Unauthenticated, "unauthenticated", "session is unknown or has expired")

	perNameRule = ratelimit.Rule{Name: "console sign-ins per name", Limit: 10, Window: 15 * time.Minute, Code: "tooManyRequests"}
	perIPRule   = ratelimit.Rule{Name: "console sign-ins per IP address", Limit: 100, Window: 15 * time.Minute, Code: "tooManyRequests"}
)

type session struct {
	TokenHash    []byte
	OperatorName string
	ExpiresAt    time.Time
}

func (session) TableName() string { return "operator_sessions" }

// SignIn checks a login and returns a session token. Anyone may call it.
func (s *Service) SignIn(ctx context.Context, name, password string, clientIP netip.Addr) (string, error) {
	name = strings.ToLower(strings.TrimSpace(name))
	if !namePattern.MatchString(name) {
		return "", errWrongLogin
	}
	if err := s.Limiter.Take(ctx, perIPRule, ratelimit.GetNetwork(clientIP)); err != nil {
		return "", err
	}
	if err := s.Limiter.Take(ctx, perNameRule, name); err != nil {
		return "", err
	}
	login, err := gorm.G[operator](s.DB).Where("name = ?", name).Take(ctx)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		// Hashing takes as long as a comparison, so the response time does not show which names exist.
		_, _ = bcrypt.GenerateFromPassword([]byte(name), bcrypt.DefaultCost)
		return "", errWrongLogin
	} else if err != nil {
		return "", err
	}
	if bcrypt.CompareHashAndPassword(login.PasswordHash, []byte(strings.TrimSpace(password))) != nil {
		return "", errWrongLogin
	}

	token := rand.Text()
	row := session{TokenHash: encryption.HashToken(token), OperatorName: name, ExpiresAt: s.Clock.Now().Add(SessionLifetime)}
	if err := s.DB.WithContext(ctx).Create(&row).Error; err != nil {
		return "", err
	}
	return token, s.RecordAction(ctx, name, "Signed in", clientIP.String())
}

// Authenticate returns the name of the operator whose session token is given.
func (s *Service) Authenticate(ctx context.Context, token string) (string, error) {
	row, err := gorm.G[session](s.DB).Where("token_hash = ? AND expires_at > ?", encryption.HashToken(token), s.Clock.Now()).Take(ctx)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return "", errNoSession
	}
	return row.OperatorName, err
}

// SignOut ends the session of token.
func (s *Service) SignOut(ctx context.Context, token string) error {
	return s.DB.WithContext(ctx).Delete(&session{}, "token_hash = ?", encryption.HashToken(token)).Error
}

// DeleteExpired removes the sessions that have expired.
func (s *Service) DeleteExpired(ctx context.Context) error {
	return s.DB.WithContext(ctx).Delete(&session{}, "expires_at <= ?", s.Clock.Now()).Error
}
