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

var templates = template.Must(template.New("").Funcs(webtheme.TemplateFunctions).Funcs(template.FuncMap{
	"formatPhone": phone.FormatNational,
	"formatTime":  func(value time.Time) string { return value.In(webtheme.TimeZone).Format("2006-01-02 15:04") },
	"formatDate":  func(value time.Time) string { return value.In(webtheme.TimeZone).Format(time.DateOnly) },
	"newID":       uuid.NewString,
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
