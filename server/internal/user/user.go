// Package user holds the people who sign in, and their settings.
package user

import (
	"time"

	"github.com/google/uuid"
)

// BetaStatus is a user's standing in the AI beta.
type BetaStatus string

// The beta statuses.
const (
	BetaNone    BetaStatus = "none"
	BetaPending BetaStatus = "pending"
	BetaActive  BetaStatus = "active"
)

// User is an account. Its phone number is an attribute, because carriers reassign numbers.
type User struct {
	ID uuid.UUID
	// Phone is in E.164 form. It is empty once the account is detached.
	Phone             string
	DetachedPhone     *string
	DetachedAt        *time.Time
	SubscriberID      string
	IsCarrierCustomer bool
	CarrierCheckedAt  time.Time
	AIBeta            BetaStatus `gorm:"column:ai_beta"`
	StorageUsedBytes  int64
	StorageQuotaBytes int64
	SMSAlert          bool `gorm:"column:sms_alert"`
	PushAlert         bool
	// SearchKey keys the hashes of the user's search tokens.
	SearchKey    []byte `gorm:"serializer:encrypted"`
	LastActiveAt time.Time
	CreatedAt    time.Time
}
