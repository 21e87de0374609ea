package sharelink

import (
	"bytes"
	"cmp"
	"context"
	"embed"
	"fmt"
	"html/template"
	"net/http"
	"path"
	"strings"
	"time"

	"dialpost.example/server/internal/mail"
	"dialpost.example/server/internal/textformat"
	"dialpost.example/server/internal/webtheme"
)

//go:embed page.html page.css
var pageFiles embed.FS

var pageTemplate = template.Must(template.New("page.html").Funcs(webtheme.TemplateFunctions).ParseFS(pageFiles, "page.html", "page.css"))

// PageOptions is what a visitor's request says about the page.
type PageOptions struct {
	AcceptLanguage    string
	AllowRemoteImages bool
}

// Page is a complete HTTP response.
type Page struct {
	Status int
	Header http.Header
	HTML   []byte
}

// pageView is the input of page.html. Without Mail, Files and Invitation it shows that the link is gone.
type pageView struct {
	Text       wording
	Title      string
	Expiry     string
	Mail       *mailView
	Files      []fileView
	Invitation *invitationView
}

// mailView has no Bcc, so the template cannot show it.
type mailView struct {
	Initial          string
	From             mail.Address
	To, Cc           string
	Date             string
	Snippet          string
	Body             template.HTML
	HasOwnColors     bool
	HasBlockedImages bool
}

type fileView struct {
	Name, Extension, Size, URL string
}

// RenderPage returns the page of a link's mail or file, or ErrGone.
func (s *Service) RenderPage(ctx context.Context, token string, options PageOptions) (Page, error) {
	shared, err := s.resolveToken(ctx, token)
	if err != nil {
		return Page{}, err
	}
	text := selectWording(options.AcceptLanguage)
	view := pageView{Text: text, Expiry: fmt.Sprintf(text.ExpiryFormat, formatTime(shared.link.ExpiresAt, text))}
	for index, file := range shared.files {
		view.Files = append(view.Files, fileView{
			Name: file.Name, Extension: formatExtension(file.Name), Size: textformat.FormatSize(file.SizeBytes),
			URL: fmt.Sprintf("%s/files/%d", s.formatURL(shared.link), index),
		})
	}
	if shared.mail == nil {
		view.Title = shared.files[0].Name
		return executeTemplate(http.StatusOK, view, false)
	}
	view.Title = cmp.Or(shared.mail.Subject, text.NoSubject)
	if view.Mail, err = s.buildMailView(ctx, *shared.mail, text, options.AllowRemoteImages); err != nil {
		return Page{}, err
	}
	return executeTemplate(http.StatusOK, view, options.AllowRemoteImages)
}

// RenderGonePage returns the page that stands for ErrGone.
func RenderGonePage(acceptLanguage string) (Page, error) {
	text := selectWording(acceptLanguage)
	return executeTemplate(http.StatusGone, pageView{Text: text, Title: text.GoneTitle}, false)
}

func (s *Service) buildMailView(ctx context.Context, detail mail.Detail, text wording, allowRemoteImages bool) (*mailView, error) {
	body, err := s.Mails.RenderBody(ctx, detail, allowRemoteImages)
	if err != nil {
		return nil, err
	}
	senderName := []rune(cmp.Or(detail.From.Name, detail.From.Address, "?"))
	return &mailView{
		Initial: strings.ToUpper(string(senderName[0])), From: detail.From,
		To: formatAddresses(detail.To), Cc: formatAddresses(detail.Body.Headers.Cc),
		Date: formatTime(detail.ReceivedAt, text), Snippet: detail.Snippet,
		Body:         template.HTML(body), //nolint:gosec // mailhtml sanitised it when the mail was stored.
		HasOwnColors: detail.Body.HasOwnColors, HasBlockedImages: detail.Body.HasRemoteImages && !allowRemoteImages,
	}, nil
}

func executeTemplate(status int, view pageView, allowRemoteImages bool) (Page, error) {
	var html bytes.Buffer
	if err := pageTemplate.ExecuteTemplate(&html, "page.html", view); err != nil {
		return Page{}, fmt.Errorf("render share page: %w", err)
	}
	imageSources := "data:"
	if allowRemoteImages {
		imageSources += " https: http:"
	}
	header := http.Header{}
	header.Set("Content-Type", "text/html; charset=utf-8")
	header.Set("Content-Security-Policy", "default-src 'none'; style-src 'unsafe-inline'; img-src "+imageSources+
		"; base-uri 'none'; form-action 'none'; frame-ancestors 'none'")
	// The URL is the secret, so no link or image of the mail may carry it away.
	header.Set("Referrer-Policy", "no-referrer")
	header.Set("X-Robots-Tag", "noindex, nofollow, noarchive")
	return Page{Status: status, Header: header, HTML: html.Bytes()}, nil
}

func formatTime(instant time.Time, text wording) string {
	return instant.In(webtheme.TimeZone).Format(text.DateLayout)
}

func formatAddresses(addresses []mail.Address) string {
	names := make([]string, len(addresses))
	for index, address := range addresses {
		names[index] = cmp.Or(address.Name, address.Address)
	}
	return strings.Join(names, ", ")
}

// formatExtension returns a file's extension if it fits the page's tile.
func formatExtension(name string) string {
	const maxLength = 4
	if extension := strings.TrimPrefix(path.Ext(name), "."); len(extension) <= maxLength {
		return strings.ToUpper(extension)
	}
	return ""
}
