package carrier

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"time"
)

// MonthLayout is the time layout of Bill.Month.
const MonthLayout = "2006-01"

// Bill is one month's charges. Amounts are integer cents, and a discount is negative.
type Bill struct {
	Month      string     `json:"month"`
	TotalCents int64      `json:"totalCents"`
	Items      []BillItem `json:"items"`
	// InvoiceIssuedAt is nil until the month has an invoice.
	InvoiceIssuedAt *time.Time `json:"invoiceIssuedAt,omitempty"`
}

// BillItem is one line of a bill.
type BillItem struct {
	Name  string `json:"name"`
	Cents int64  `json:"cents"`
}

// ListBills returns a subscriber's recent bills, in any order.
func (c *Client) ListBills(ctx context.Context, subscriberID string) ([]Bill, error) {
	var response struct {
		Items []Bill `json:"items"`
	}
	if err := c.Gateway.CallJSON(ctx, http.MethodGet, getSubscriberPath(subscriberID)+"/bills", nil, &response); err != nil {
		return nil, fmt.Errorf("list bills: %w", err)
	}
	for _, bill := range response.Items {
		if _, err := time.Parse(MonthLayout, bill.Month); err != nil {
			return nil, fmt.Errorf("list bills: %w", err)
		}
	}
	return response.Items, nil
}

// GetInvoicePDF returns the invoice of a subscriber's month.
func (c *Client) GetInvoicePDF(ctx context.Context, subscriberID, month string) ([]byte, error) {
	content, err := c.Gateway.Call(ctx, http.MethodGet, getSubscriberPath(subscriberID)+"/invoices/"+month, nil)
	if err != nil {
		return nil, fmt.Errorf("get invoice: %w", err)
	}
	if !bytes.HasPrefix(content, []byte("%PDF-")) {
		return nil, errors.New("get invoice: response is not a PDF")
	}
	return content, nil
}

// GrantPerk gives a subscriber the benefit that code names. A repeat with the same perkID changes nothing.
func (c *Client) GrantPerk(ctx context.Context, subscriberID, perkID, code string) error {
	if _, err := c.Gateway.Call(ctx, http.MethodPut, getSubscriberPath(subscriberID)+"/perks/"+perkID, map[string]string{"code": code}); err != nil {
		return fmt.Errorf("grant perk: %w", err)
	}
	return nil
}

func getSubscriberPath(subscriberID string) string {
	return "/subscribers/" + url.PathEscape(subscriberID)
}
