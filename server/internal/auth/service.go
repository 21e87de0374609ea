// Package auth proves that a person holds a phone number, and manages their sessions.
package auth

import (
	"context"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"dialpost.example/server/internal/event"
	"dialpost.example/server/internal/ratelimit"
	"dialpost.example/server/internal/user"
)

// SMSSender delivers a text message to an E.164 number.
type SMSSender interface {
	Send(ctx context.Context, phone, text string) error
}

// Carrier answers who holds a number.
type Carrier interface {
	VerifyToken(ctx context.Context, token string) (phone string, err error)
	GetSubscriberID(ctx context.Context, phone string) (string, error)
}

// Config holds the operator's sign-in settings.
type Config struct {
	// SessionSecret signs session tokens and keys the hashes of codes.
	SessionSecret     string `env:"SESSION_SECRET,notEmpty"`
	StorageQuotaBytes int64  `env:"STORAGE_QUOTA_BYTES" envDefault:"21474836480"`
	HourlyLimitPerIP  int    `env:"SIGN_IN_HOURLY_LIMIT_PER_IP" envDefault:"60"`
	DailyCodeLimit    int    `env:"SIGN_IN_DAILY_CODE_LIMIT" envDefault:"100000"`
}

// Service signs users in and out.
type Service struct {
	Config  Config
	DB      *gorm.DB
	Clock   clockwork.Clock
	Events  *event.Bus
	Limiter *ratelimit.Limiter
	SMS     SMSSender
	Carrier Carrier
	// OnUserCreated runs in the transaction of a first sign-in.
	OnUserCreated func(tx *gorm.DB, created user.User) error
	// OnUserDetached runs in the transaction that takes a number from its account.
	OnUserDetached func(tx *gorm.DB, userID uuid.UUID) error
	// OnUserRestored runs in the transaction that gives a detached account a number.
	OnUserRestored func(tx *gorm.DB, restored user.User) error
}
