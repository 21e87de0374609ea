package console

import (
	"net/http"

	"github.com/google/uuid"

	"dialpost.example/server/internal/apperror"
	"dialpost.example/server/internal/database"
)

// call is one request with its response. operatorName is empty on the sign-in page.
type call struct {
	writer       http.ResponseWriter
	request      *http.Request
	operatorName string
}

func (c call) getID() (uuid.UUID, error) {
	id, err := uuid.Parse(c.request.PathValue("id"))
	if err != nil {
		return id, apperror.NewNotFound("page")
	}
	return id, nil
}

func (c call) getPageRequest() database.PageRequest {
	return database.PageRequest{Cursor: c.request.FormValue("cursor"), Limit: pageSize}
}

func (c call) getSessionToken() string {
	if cookies := c.request.CookiesNamed(sessionCookieName); len(cookies) > 0 {
		return cookies[0].Value
	}
	return ""
}

func (c call) redirect(path string) error {
	http.Redirect(c.writer, c.request, path, http.StatusSeeOther)
	return nil
}
