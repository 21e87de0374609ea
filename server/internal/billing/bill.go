package billing

import (
	"context"
	"errors"
	"log/slog"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dialpost.example/server/internal/carrier"
)

// Bill is the carrier's bill with Dialpost's identifiers.
type Bill struct {
	carrier.Bill
	ID        uuid.UUID
	InvoiceID uuid.UUID
	// PDFFileID is zero until the invoice has been saved.
	PDFFileID uuid.UUID
}

// BillList is a customer's bills, newest first.
type BillList struct {
	Bills     []Bill
	FetchedAt time.Time
	// IsStale reports that the carrier failed, and that the bills are those of FetchedAt.
	IsStale bool
}

type billCache struct {
	UserID    uuid.UUID      `gorm:"primaryKey"`
	Bills     []carrier.Bill `gorm:"serializer:encrypted"`
	FetchedAt time.Time
}

// ListBills asks the carrier, and falls back to its last answer. Without one it returns carrier.ErrUnavailable.
func (s *Service) ListBills(ctx context.Context, userID uuid.UUID) (BillList, error) {
	customer, err := s.getCustomer(ctx, userID)
	if err != nil {
		return BillList{}, err
	}
	bills, carrierErr := s.Carrier.ListBills(ctx, customer.SubscriberID)
	if carrierErr != nil {
		slog.WarnContext(ctx, "list bills", "error", carrierErr)
	} else if err := s.DB.WithContext(ctx).Save(&billCache{UserID: userID, Bills: bills, FetchedAt: s.Clock.Now()}).Error; err != nil {
		return BillList{}, err
	}

	list, err := s.loadBills(ctx, userID)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return list, carrier.ErrUnavailable
	}
	list.IsStale = carrierErr != nil
	return list, err
}

// loadBills returns the carrier's last answer, or gorm.ErrRecordNotFound.
func (s *Service) loadBills(ctx context.Context, userID uuid.UUID) (BillList, error) {
	cache, err := gorm.G[billCache](s.DB).Where("user_id = ?", userID).Take(ctx)
	if err != nil {
		return BillList{}, err
	}
	savedInvoices, err := gorm.G[invoiceFile](s.DB).Where("user_id = ?", userID).Find(ctx)
	if err != nil {
		return BillList{}, err
	}
	fileIDByInvoiceID := map[uuid.UUID]uuid.UUID{}
	for _, saved := range savedInvoices {
		fileIDByInvoiceID[saved.InvoiceID] = saved.FileID
	}

	list := BillList{FetchedAt: cache.FetchedAt}
	for _, bill := range cache.Bills {
		// The IDs derive from the user and the month, so they are the same after every fetch.
		billID := uuid.NewSHA1(userID, []byte("bill "+bill.Month))
		invoiceID := uuid.NewSHA1(userID, []byte("invoice "+bill.Month))
		list.Bills = append(list.Bills, Bill{Bill: bill, ID: billID, InvoiceID: invoiceID, PDFFileID: fileIDByInvoiceID[invoiceID]})
	}
	slices.SortFunc(list.Bills, func(a, b Bill) int { return strings.Compare(b.Month, a.Month) })
	return list, nil
}
