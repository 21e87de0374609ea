package billing

import (
	"context"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dialpost.example/server/internal/apperror"
	"dialpost.example/server/internal/carrier"
	"dialpost.example/server/internal/database"
	"dialpost.example/server/internal/event"
)

var errPerkExpired = apperror.New(apperror.Gone, "perkExpired", "perk has expired")

// Perk is a benefit that each carrier customer can claim once.
type Perk struct {
	ID          uuid.UUID
	Title       string
	Description string
	// CarrierCode names the benefit in the carrier's system.
	CarrierCode string
	ExpiresAt   time.Time

	// Claimed is set by ListPerks, and ClaimCount by ListAllPerks.
	Claimed    bool `gorm:"->"`
	ClaimCount int  `gorm:"->"`
}

type perkClaim struct {
	UserID    uuid.UUID `gorm:"primaryKey"`
	PerkID    uuid.UUID `gorm:"primaryKey"`
	CreatedAt time.Time
}

// ListPerks returns the perks that have not expired, soonest expiry first.
func (s *Service) ListPerks(ctx context.Context, userID uuid.UUID) ([]Perk, error) {
	if _, err := s.getCustomer(ctx, userID); err != nil {
		return nil, err
	}
	return gorm.G[Perk](s.DB).Raw(`
		SELECT *, EXISTS (SELECT FROM perk_claims WHERE perk_id = perks.id AND user_id = ?) AS claimed
		FROM perks WHERE expires_at > ? ORDER BY expires_at, id`, userID, s.Clock.Now()).Find(ctx)
}

// ClaimPerk has the carrier grant a perk. Concurrent and repeated claims reach the carrier once:
// they wait on the claim's row, which is kept only if the carrier agrees.
func (s *Service) ClaimPerk(ctx context.Context, userID, perkID uuid.UUID) error {
	customer, err := s.getCustomer(ctx, userID)
	if err != nil {
		return err
	}
	perk, err := gorm.G[Perk](s.DB).Where("id = ?", perkID).Take(ctx)
	if err != nil {
		return database.MapNotFound(err, "perk")
	}
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		result := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&perkClaim{UserID: userID, PerkID: perkID})
		if result.Error != nil || result.RowsAffected == 0 {
			return result.Error
		}
		if !s.Clock.Now().Before(perk.ExpiresAt) {
			return errPerkExpired
		}
		if err := s.Carrier.GrantPerk(ctx, customer.SubscriberID, perkID.String(), perk.CarrierCode); err != nil {
			slog.WarnContext(ctx, "grant perk", "error", err)
			return carrier.ErrUnavailable
		}
		return nil
	})
	if err == nil {
		s.Events.Publish(ctx, userID, event.Event{Topic: event.TopicBills})
	}
	return err
}

// ListAllPerks returns the 200 perks with the latest expiry. Only operators may call it.
func (s *Service) ListAllPerks(ctx context.Context) ([]Perk, error) {
	return gorm.G[Perk](s.DB).Raw(`
		SELECT *, (SELECT count(*) FROM perk_claims WHERE perk_id = perks.id) AS claim_count
		FROM perks ORDER BY expires_at DESC, id LIMIT 200`).Find(ctx)
}

// SavePerk creates or replaces the perk with perk.ID. Only operators may call it.
func (s *Service) SavePerk(ctx context.Context, perk Perk) error {
	return s.DB.WithContext(ctx).Save(&perk).Error
}

// EndPerk makes a perk expire now, and keeps its claims. Only operators may call it.
func (s *Service) EndPerk(ctx context.Context, perkID uuid.UUID) error {
	result := s.DB.WithContext(ctx).Exec("UPDATE perks SET expires_at = least(expires_at, ?) WHERE id = ?", s.Clock.Now(), perkID)
	return database.RequireRow(result, "perk")
}
