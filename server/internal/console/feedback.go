package console

import (
	"net/http"
	"time"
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
