// Package billing shows a carrier customer their bills, invoices and perks.
package billing

import (
	"context"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"dialpost.example/server/internal/apperror"
	"dialpost.example/server/internal/blob"
	"dialpost.example/server/internal/carrier"
	"dialpost.example/server/internal/drive"
	"dialpost.example/server/internal/event"
	"dialpost.example/server/internal/user"
)

var errNotCustomer = apperror.New(apperror.Forbidden, "notCarrierCustomer", "isCarrierCustomer must be true")

// Carrier is the carrier's billing system. It is asked by subscriber, never by number, so that an
// account cannot see the bills of its number's next holder.
type Carrier interface {
	ListBills(ctx context.Context, subscriberID string) ([]carrier.Bill, error)
	GetInvoicePDF(ctx context.Context, subscriberID, month string) ([]byte, error)
	GrantPerk(ctx context.Context, subscriberID, perkID, code string) error
}

// Service refuses every user who is not a carrier customer.
type Service struct {
	DB      *gorm.DB
	Clock   clockwork.Clock
	Events  *event.Bus
	Blobs   *blob.Store
	Drive   *drive.Service
	Carrier Carrier
}

func (s *Service) getCustomer(ctx context.Context, userID uuid.UUID) (user.User, error) {
	account, err := user.Get(ctx, s.DB, userID)
	if err == nil && !account.IsCarrierCustomer {
		return account, errNotCustomer
	}
	return account, err
}
