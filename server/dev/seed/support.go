package seed

import (
	"context"
	"errors"

	"github.com/google/uuid"

	"dialpost.example/server/internal/billing"
)

// The test login of the support console.
const (
	OperatorName     = "operator"
	OperatorPassword = "dialpost-dev"
)

func (s *seeder) addSupport(ctx context.Context) error {
	return errors.Join(
		s.app.Operators.AddOperator(ctx, OperatorName, OperatorPassword),
		s.app.Support.SendMessage(ctx, s.owner.ID, uuid.New(), "Can I get an invoice for last month?"),
		s.app.Support.AnswerChat(ctx, s.owner.ID, uuid.New(), "Of course. Open Bills, choose Invoices and tap the month. We keep the PDF in your drive too."),
		s.app.Support.SendFeedback(ctx, s.friend.ID, uuid.New(), "Sharing a folder with my family took one minute. Thank you!", nil),
	)
}

func (s *seeder) addPerks(ctx context.Context) error {
	now := s.app.Clock.Now()
	for _, perk := range []billing.Perk{
		{Title: "5 GB of extra data", Description: "Added to this month's plan.", CarrierCode: "DATA_5GB", ExpiresAt: now.AddDate(0, 0, 12)},
		{Title: "100 minutes abroad", Description: "For calls to 40 countries.", CarrierCode: "ABROAD_100", ExpiresAt: now.AddDate(0, 1, 9)},
		{Title: "¥10 off your next bill", Description: "Shown as a discount.", CarrierCode: "DISCOUNT_10", ExpiresAt: now.AddDate(0, 3, 0)},
	} {
		perk.ID = uuid.New()
		if err := s.app.Billing.SavePerk(ctx, perk); err != nil {
			return err
		}
	}
	return nil
}
