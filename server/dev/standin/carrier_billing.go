package standin

import (
	"fmt"
	"net/http"
	"time"

	"codeberg.org/go-pdf/fpdf"

	"dialpost.example/server/internal/carrier"
)

const billedMonthCount = 12

func (c *Carrier) addBillingRoutes(routes *http.ServeMux) {
	routes.HandleFunc("GET /subscribers/{id}/bills", listBills)
	routes.HandleFunc("GET /subscribers/{id}/invoices/{month}", renderInvoice)
	routes.HandleFunc("PUT /subscribers/{id}/perks/{perkId}", func(writer http.ResponseWriter, _ *http.Request) {
		c.PerkGrantCount.Add(1)
		writer.WriteHeader(http.StatusNoContent)
	})
}

// buildBill returns sample charges that depend only on the month.
func buildBill(month time.Time) carrier.Bill {
	monthNumber := int64(month.Month())
	bill := carrier.Bill{
		Month:           month.Format(carrier.MonthLayout),
		Items:           []carrier.BillItem{{Name: "Monthly plan", Cents: 9800}},
		InvoiceIssuedAt: new(month.AddDate(0, 1, 0)),
	}
	if gigabytes := (monthNumber*3 + 2) % 5; gigabytes > 0 {
		bill.Items = append(bill.Items, carrier.BillItem{Name: fmt.Sprintf("Extra data, %d GB", gigabytes), Cents: gigabytes * 1000})
	}
	bill.Items = append(bill.Items,
		carrier.BillItem{Name: "Calls abroad", Cents: 340 + monthNumber*5%7*180},
		carrier.BillItem{Name: "Loyalty discount", Cents: -1000},
	)
	for _, item := range bill.Items {
		bill.TotalCents += item.Cents
	}
	return bill
}

func listBills(writer http.ResponseWriter, _ *http.Request) {
	year, month, _ := time.Now().Date()
	var bills []carrier.Bill
	for age := range time.Month(billedMonthCount) {
		bills = append(bills, buildBill(time.Date(year, month-1-age, 1, 0, 0, 0, 0, time.UTC)))
	}
	writeJSON(writer, map[string]any{"items": bills})
}

func renderInvoice(writer http.ResponseWriter, request *http.Request) {
	month, err := time.Parse(carrier.MonthLayout, request.PathValue("month"))
	if err != nil {
		http.NotFound(writer, request)
		return
	}
	bill := buildBill(month)
	document := fpdf.New("P", "mm", "A5", "")
	document.SetCreationDate(*bill.InvoiceIssuedAt)
	document.SetModificationDate(*bill.InvoiceIssuedAt)
	document.SetCatalogSort(true)
	document.AddPage()
	document.SetFont("Helvetica", "B", 20)
	document.CellFormat(0, 16, "Sample invoice, "+month.Format("January 2006"), "", 1, "", false, 0, "")
	document.SetFont("Helvetica", "", 12)
	for _, item := range append(bill.Items, carrier.BillItem{Name: "Total", Cents: bill.TotalCents}) {
		document.CellFormat(90, 10, item.Name, "B", 0, "", false, 0, "")
		document.CellFormat(0, 10, fmt.Sprintf("CNY %.2f", float64(item.Cents)/100), "B", 1, "R", false, 0, "")
	}
	writer.Header().Set("Content-Type", "application/pdf")
	_ = document.Output(writer) // The client has gone if this fails.
}
