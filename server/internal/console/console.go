// Package console serves the support operators' pages. It has no route to mail, files or notes.
package console

import (
	"errors"
	"log/slog"
	"net/http"

	"dialpost.example/server/internal/ai"
	"dialpost.example/server/internal/apperror"
	"dialpost.example/server/internal/billing"
	"dialpost.example/server/internal/blob"
	"dialpost.example/server/internal/event"
	"dialpost.example/server/internal/operator"
	"dialpost.example/server/internal/support"
	"dialpost.example/server/internal/user"
)

const (
	sessionCookieName = "dialpost_console"
	maxFormBytes      = 64 << 10
	pageSize          = 50
	securityPolicy    = "default-src 'self'; base-uri 'none'; form-action 'self'; frame-ancestors 'none'"
)

// Console holds what the pages call.
type Console struct {
	Operators *operator.Service
	Users     *user.Service
	Support   *support.Service
	AI        *ai.Service
	Billing   *billing.Service
	Blobs     *blob.Store
	Events    *event.Bus
	// Stopping is closed when the instance starts to shut down, which ends the live updates.
	Stopping <-chan struct{}
}

type handlerFunc func(call call) error

// NewHandler returns the console's routes. Requests that change state are refused from other origins.
func (c *Console) NewHandler() http.Handler {
	routes := http.NewServeMux()
	routes.Handle("GET /static/", http.FileServerFS(files))
	routes.HandleFunc("GET /theme.css", serveTheme)
	routes.Handle("GET /sign-in", handleErrors(showSignIn))
	routes.Handle("POST /sign-in", handleErrors(c.signIn))
	for pattern, handler := range map[string]handlerFunc{
		"POST /sign-out":                c.signOut,
		"GET /{$}":                      c.showChats,
		"GET /chats/{id}":               c.showChat,
		"POST /chats/{id}":              c.answerChat,
		"GET /changes":                  c.streamChanges,
		"GET /feedback":                 c.showFeedback,
		"GET /feedback/{id}/screenshot": c.serveScreenshot,
		"GET /beta":                     c.showBetaSignUps,
		"POST /beta/{id}":               c.approveBeta,
		"GET /perks":                    c.showPerks,
		"POST /perks/{id}":              c.savePerk,
		"POST /perks/{id}/end":          c.endPerk,
		"GET /audit":                    c.showAuditLog,
	} {
		routes.Handle(pattern, handleErrors(c.requireOperator(handler)))
	}
	return http.NewCrossOriginProtection().Handler(http.MaxBytesHandler(routes, maxFormBytes))
}

func (c *Console) requireOperator(next handlerFunc) handlerFunc {
	return func(call call) (err error) {
		call.operatorName, err = c.Operators.Authenticate(call.request.Context(), call.getSessionToken())
		if apperror.HasKind(err, apperror.Unauthenticated) {
			return call.redirect("/sign-in")
		}
		if err != nil {
			return err
		}
		return next(call)
	}
}

func handleErrors(handler handlerFunc) http.HandlerFunc {
	return func(writer http.ResponseWriter, request *http.Request) {
		writer.Header().Set("Content-Security-Policy", securityPolicy)
		writer.Header().Set("X-Content-Type-Options", "nosniff")
		writer.Header().Set("Cache-Control", "no-store")
		err := request.ParseForm()
		if err != nil {
			http.Error(writer, "The form is malformed or too large.", http.StatusBadRequest)
			return
		}
		err = handler(call{writer: writer, request: request})
		if refusal, ok := errors.AsType[*apperror.Error](err); ok {
			http.Error(writer, "That did not work: "+refusal.Detail+". Go back to continue.", refusal.Kind.GetHTTPStatus())
		} else if err != nil {
			slog.ErrorContext(request.Context(), "handle console request", "route", request.Pattern, "error", err)
			http.Error(writer, "Something went wrong. Go back and try again.", http.StatusInternalServerError)
		}
	}
}
