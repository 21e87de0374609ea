package console

import (
	"net/http"

	"github.com/google/uuid"
)

func (c *Console) showAuditLog(call call) error {
	page, err := c.Operators.ListAuditEntries(call.request.Context(), call.getPageRequest())
	if err != nil {
		return err
	}
	return call.renderPage(http.StatusOK, "audit.html", "Audit log", page)
}

// runAudited records the operator's action on the route's ID, runs it, and redirects to nextPath.
// The entry comes first, so that no action can happen without one.
func (c *Console) runAudited(call call, action, nextPath string, run func(id uuid.UUID) error) error {
	id, err := call.getID()
	if err != nil {
		return err
	}
	if err := c.Operators.RecordAction(call.request.Context(), call.operatorName, action, id.String()); err != nil {
		return err
	}
	if err := run(id); err != nil {
		return err
	}
	return call.redirect(nextPath)
}
