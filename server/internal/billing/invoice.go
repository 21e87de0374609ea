package billing

import (
	"context"
	"errors"
	"log/slog"
	"slices"

	"github.com/google/uuid"

	"dialpost.example/server/internal/apperror"
	"dialpost.example/server/internal/carrier"
	"dialpost.example/server/internal/database"
	"dialpost.example/server/internal/drive"
	"dialpost.example/server/internal/event"
	"dialpost.example/server/internal/quota"
)

type invoiceFile struct {
	InvoiceID uuid.UUID `gorm:"primaryKey"`
	UserID    uuid.UUID
	FileID    uuid.UUID
}

// SaveInvoicePDF returns the drive file of one of the customer's invoices. It fetches the PDF when
// the drive does not have it, also after the user has deleted it.
func (s *Service) SaveInvoicePDF(ctx context.Context, userID, invoiceID uuid.UUID) (drive.File, error) {
	customer, err := s.getCustomer(ctx, userID)
	if err != nil {
		return drive.File{}, err
	}
	bill, err := s.findInvoicedBill(ctx, userID, invoiceID)
	if err != nil {
		return drive.File{}, err
	}
	if file, err := s.Drive.GetContentFile(ctx, userID, bill.PDFFileID); !apperror.HasKind(err, apperror.NotFound) {
		return file, err
	}

	content, err := s.Carrier.GetInvoicePDF(ctx, customer.SubscriberID, bill.Month)
	if err != nil {
		slog.WarnContext(ctx, "get invoice", "error", err)
		return drive.File{}, carrier.ErrUnavailable
	}
	file, err := s.createPDFFile(ctx, userID, "Invoice "+bill.Month+".pdf", content)
	if err != nil {
		return file, err
	}
	if err := s.DB.WithContext(ctx).Save(&invoiceFile{InvoiceID: invoiceID, UserID: userID, FileID: file.ID}).Error; err != nil {
		return file, err
	}
	s.Events.Publish(ctx, userID, event.Event{Topic: event.TopicBills})
	return file, nil
}

func (s *Service) findInvoicedBill(ctx context.Context, userID, invoiceID uuid.UUID) (Bill, error) {
	list, err := s.loadBills(ctx, userID)
	if err != nil {
		return Bill{}, database.MapNotFound(err, "invoice")
	}
	index := slices.IndexFunc(list.Bills, func(bill Bill) bool { return bill.InvoiceID == invoiceID && bill.InvoiceIssuedAt != nil })
	if index < 0 {
		return Bill{}, apperror.NewNotFound("invoice")
	}
	return list.Bills[index], nil
}

func (s *Service) createPDFFile(ctx context.Context, userID uuid.UUID, name string, content []byte) (drive.File, error) {
	stored, err := s.Blobs.PutBytes(ctx, content)
	if err != nil {
		return drive.File{}, err
	}
	request := drive.NewFile{Name: name, Mime: "application/pdf"}
	file, err := s.Drive.EnsureFromBlob(ctx, userID, request, stored)
	if errors.Is(err, quota.ErrStorageFull) {
		// A full drive must not keep a customer from an invoice.
		request.Area = drive.AreaInternal
		return s.Drive.CreateFromBlob(ctx, userID, request, stored)
	}
	return file, err
}
