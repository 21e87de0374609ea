package sharelink

import (
	"fmt"
	"html/template"
	"net/http"
	"net/url"
)

type invitationView struct {
	MemberCount string
	AppURL      template.URL
}

// RenderInvitationPage returns the page of a group's invitation link, whose button opens the app.
func RenderInvitationPage(acceptLanguage, groupName string, memberCount int, code string) (Page, error) {
	text := selectWording(acceptLanguage)
	invitation := &invitationView{
		MemberCount: fmt.Sprintf(text.MemberCountFormat, memberCount),
		AppURL:      template.URL("dialpost://join/" + url.PathEscape(code)), //nolint:gosec // The scheme is fixed, and code is escaped.
	}
	return executeTemplate(http.StatusOK, pageView{Text: text, Title: groupName, Invitation: invitation}, false)
}
