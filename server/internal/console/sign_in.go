package console

import (
	"net/http"
	"net/netip"

	"dialpost.example/server/internal/apperror"
	"dialpost.example/server/internal/operator"
)

type signInForm struct {
	Name    string
	Message string
}

func showSignIn(call call) error {
	return call.renderPage(http.StatusOK, "sign-in.html", "Sign in", signInForm{})
}

func (c *Console) signIn(call call) error {
	client, err := netip.ParseAddrPort(call.request.RemoteAddr)
	if err != nil {
		return err
	}
	name := call.request.PostFormValue("name")
	token, err := c.Operators.SignIn(call.request.Context(), name, call.request.PostFormValue("password"), client.Addr())
	switch {
	case apperror.HasKind(err, apperror.Unauthenticated):
		return call.renderPage(http.StatusUnauthorized, "sign-in.html", "Sign in", signInForm{name, "That name or password is wrong."})
	case apperror.HasKind(err, apperror.RateLimited):
		return call.renderPage(http.StatusTooManyRequests, "sign-in.html", "Sign in", signInForm{name, "Too many attempts. Try again in 15 minutes."})
	case err != nil:
		return err
	}
	call.setSessionCookie(token, int(operator.SessionLifetime.Seconds()))
	return call.redirect("/")
}

func (c *Console) signOut(call call) error {
	if err := c.Operators.SignOut(call.request.Context(), call.getSessionToken()); err != nil {
		return err
	}
	call.setSessionCookie("", -1)
	return call.redirect("/sign-in")
}

func (c call) setSessionCookie(token string, maxAgeSeconds int) {
	http.SetCookie(c.writer, &http.Cookie{
		Name: sessionCookieName, Value: token, Path: "/", MaxAge: maxAgeSeconds,
		HttpOnly: true, SameSite: http.SameSiteStrictMode,
		Secure: c.request.TLS != nil || c.request.Header.Get("X-Forwarded-Proto") == "https",
	})
}
