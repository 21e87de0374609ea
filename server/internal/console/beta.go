package console

import (
	"net/http"

	"github.com/google/uuid"
)

func (c *Console) showBetaSignUps(call call) error {
	page, err := c.AI.ListPendingUsers(call.request.Context(), call.getPageRequest())
	if err != nil {
		return err
	}
	return call.renderPage(http.StatusOK, "beta.html", "AI beta", page)
}

func (c *Console) approveBeta(call call) error {
	return c.runAudited(call, "Approved an AI beta sign-up", "/beta", func(userID uuid.UUID) error {
		return c.AI.ApproveBeta(call.request.Context(), userID)
	})
}
