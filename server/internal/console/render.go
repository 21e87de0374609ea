package console

import (
	"bytes"
	"embed"
	"html/template"
	"io"
	"net/http"
	"time"

	"github.com/google/uuid"

	"dialpost.example/server/internal/phone"
	"dialpost.example/server/internal/webtheme"
)

//go:embed templates static
var files embed.FS

// carrierTimeZone is the zone in which the console shows and reads times.
var carrierTimeZone = time.FixedZone("UTC+8", 8*60*60)

var templates = template.Must(template.New("").Funcs(template.FuncMap{
	"formatPhone": phone.FormatNational,
	"formatTime":  func(value time.Time) string { return value.In(carrierTimeZone).Format("2006-01-02 15:04") },
	"formatDate":  func(value time.Time) string { return value.In(carrierTimeZone).Format(time.DateOnly) },
	"newID":       uuid.NewString,
	"getLogo":     func() template.HTML { return webtheme.Logo },
}).ParseFS(files, "templates/*.html"))

// pageData is what a page's template receives.
type pageData struct {
	Title        string
	OperatorName string
	Content      any
}

func (c call) renderPage(status int, templateName, title string, content any) error {
	var page bytes.Buffer
	if err := templates.ExecuteTemplate(&page, templateName, pageData{Title: title, OperatorName: c.operatorName, Content: content}); err != nil {
		return err
	}
	c.writer.Header().Set("Content-Type", "text/html; charset=utf-8")
	c.writer.WriteHeader(status)
	_, err := page.WriteTo(c.writer)
	return err
}

func serveTheme(writer http.ResponseWriter, _ *http.Request) {
	writer.Header().Set("Content-Type", "text/css; charset=utf-8")
	_, _ = io.WriteString(writer, webtheme.CSS) // The client has gone if this fails.
}
