package httpapi

import (
	"context"

	"dialpost.example/server/internal/billing"
	"dialpost.example/server/internal/carrier"
	"dialpost.example/server/internal/httpapi/generated"
)

func (s *Server) ListBills(ctx context.Context, _ generated.ListBillsRequestObject) (generated.ListBillsResponseObject, error) {
	list, err := s.Billing.ListBills(ctx, getUserID(ctx))
	return generated.ListBills200JSONResponse{Items: convertAll(list.Bills, toBill), FetchedAt: list.FetchedAt, IsStale: list.IsStale}, err
}

func (s *Server) SaveInvoicePdf(ctx context.Context, request generated.SaveInvoicePdfRequestObject) (generated.SaveInvoicePdfResponseObject, error) {
	file, err := s.Billing.SaveInvoicePDF(ctx, getUserID(ctx), request.ID)
	return generated.SaveInvoicePdf200JSONResponse(toDriveFile(file)), err
}

func (s *Server) ListPerks(ctx context.Context, _ generated.ListPerksRequestObject) (generated.ListPerksResponseObject, error) {
	perks, err := s.Billing.ListPerks(ctx, getUserID(ctx))
	return generated.ListPerks200JSONResponse{Items: convertAll(perks, toPerk)}, err
}

func (s *Server) ClaimPerk(ctx context.Context, request generated.ClaimPerkRequestObject) (generated.ClaimPerkResponseObject, error) {
	return generated.ClaimPerk204Response{}, s.Billing.ClaimPerk(ctx, getUserID(ctx), request.ID)
}

func toBill(bill billing.Bill) generated.Bill {
	converted := generated.Bill{ID: bill.ID, Month: bill.Month, TotalCents: bill.TotalCents}
	converted.Items = convertAll(bill.Items, func(item carrier.BillItem) generated.BillItem {
		return generated.BillItem{Name: item.Name, Cents: item.Cents}
	})
	if bill.InvoiceIssuedAt != nil {
		converted.Invoice = &generated.Invoice{ID: bill.InvoiceID, BillID: bill.ID, IssuedAt: *bill.InvoiceIssuedAt, PdfFileID: toOptional(bill.PDFFileID)}
	}
	return converted
}

func toPerk(perk billing.Perk) generated.Perk {
	return generated.Perk{ID: perk.ID, Title: perk.Title, Description: perk.Description, ExpiresAt: perk.ExpiresAt, Claimed: perk.Claimed}
}
