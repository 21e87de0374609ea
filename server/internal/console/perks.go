package console

import (
	"net/http"
	"strings"
	"time"

	"github.com/google/uuid"

	"dialpost.example/server/internal/apperror"
	"dialpost.example/server/internal/billing"
	"dialpost.example/server/internal/webtheme"
)

var errInvalidPerk = apperror.New(apperror.Invalid, "invalidPerk", "a perk needs a title, a carrier code and a last day in the form YYYY-MM-DD")

func (c *Console) showPerks(call call) error {
	perks, err := c.Billing.ListAllPerks(call.request.Context())
	if err != nil {
		return err
	}
	content := map[string]any{"Perks": perks, "NewPerk": billing.Perk{ID: uuid.New()}, "Now": c.Billing.Clock.Now()}
	return call.renderPage(http.StatusOK, "perks.html", "Perks", content)
}

func (c *Console) savePerk(call call) error {
	getField := func(name string) string { return strings.TrimSpace(call.request.PostFormValue(name)) }
	lastDay, err := time.ParseInLocation(time.DateOnly, getField("lastDay"), webtheme.TimeZone)
	if err != nil || getField("title") == "" || getField("carrierCode") == "" {
		return errInvalidPerk
	}
	return c.runAudited(call, "Saved a perk", "/perks", func(perkID uuid.UUID) error {
		return c.Billing.SavePerk(call.request.Context(), billing.Perk{
			ID:          perkID,
			Title:       getField("title"),
			Description: getField("description"),
			CarrierCode: getField("carrierCode"),
			ExpiresAt:   lastDay.AddDate(0, 0, 1).Add(-time.Second),
		})
	})
}

func (c *Console) endPerk(call call) error {
	return c.runAudited(call, "Ended a perk", "/perks", func(perkID uuid.UUID) error {
		return c.Billing.EndPerk(call.request.Context(), perkID)
	})
}
