package console

import (
	"net/http"
	"time"

	"github.com/google/uuid"
)

func (c *Console) showFeedback(call call) error {
	page, err := c.Support.ListFeedback(call.request.Context(), call.getPageRequest())
	if err != nil {
		return err
	}
	return call.renderPage(http.StatusOK, "feedback.html", "Feedback", page)
}

func (c *Console) serveScreenshot(call call) error {
	feedbackID, err := call.getID()
	if err != nil {
		return err
	}
	feedback, err := c.Support.GetFeedbackWithScreenshot(call.request.Context(), feedbackID)
	if err != nil {
		return err
	}
	content, err := c.Blobs.Open(call.request.Context(), *feedback.ScreenshotBlobID)
	if err != nil {
		return err
	}
	defer content.Close()
	call.writer.Header().Set("Content-Type", feedback.ScreenshotMime)
	http.ServeContent(call.writer, call.request, "", time.Time{}, content)
	return nil
}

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

func (c *Console) showAuditLog(call call) error {
	page, err := c.Operators.ListAuditEntries(call.request.Context(), call.getPageRequest())
	if err != nil {
		return err
	}
	return call.renderPage(http.StatusOK, "audit.html", "Audit log", page)
}
