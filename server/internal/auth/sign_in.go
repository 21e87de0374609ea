package auth

import (
	"context"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dialpost.example/server/internal/apperror"
	"dialpost.example/server/internal/carrier"
	"dialpost.example/server/internal/database"
	"dialpost.example/server/internal/event"
	"dialpost.example/server/internal/user"
)

const (
	// maxIdleWithoutEvidence is how long an account keeps its number when no carrier vouches for it.
	maxIdleWithoutEvidence = 180 * day
	// maxIdleWithSameHolder is shorter than any carrier's quarantine of a cancelled number.
	maxIdleWithSameHolder = 30 * day
)

// SignIn is a new session.
type SignIn struct {
	Token string
	User  user.User
	// PreviousAccountDetached reports that the number's earlier account was left to its earlier owner.
	PreviousAccountDetached bool
}

// subscriberEvidence is the carrier's answer about a number.
type subscriberEvidence struct {
	isAvailable bool
	// subscriberID is empty when the number is not the carrier's.
	subscriberID string
}

// signIn starts a session for a person who has proved that they hold number.
func (s *Service) signIn(ctx context.Context, number, deviceName string) (SignIn, error) {
	subscriberID, err := s.Carrier.GetSubscriberID(ctx, number)
	if err != nil {
		slog.WarnContext(ctx, "get subscriber at sign-in", "error", err)
	}
	evidence := subscriberEvidence{isAvailable: err == nil, subscriberID: subscriberID}

	var result SignIn
	var session Session
	var detachedUserID uuid.UUID
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		result.User, detachedUserID, err = s.resolveUser(ctx, tx, number, evidence)
		if err != nil {
			return err
		}
		session, result.Token, err = s.createSession(tx, result.User.ID, deviceName)
		return err
	})
	if err != nil {
		return SignIn{}, err
	}

	if detachedUserID != uuid.Nil {
		result.PreviousAccountDetached = true
		s.Events.Publish(ctx, detachedUserID, event.Event{Topic: event.TopicSessions})
	}
	s.Events.Publish(ctx, result.User.ID, event.Event{Topic: event.TopicSessions, ID: session.ID, Action: event.ActionSignedIn})
	return result, nil
}

// resolveUser returns the account of number's current holder. It creates one for a new number, and
// for a number that may have changed hands, whose earlier account it detaches.
func (s *Service) resolveUser(ctx context.Context, tx *gorm.DB, number string, evidence subscriberEvidence) (holder user.User, detachedUserID uuid.UUID, err error) {
	if err := lockNumber(tx, number); err != nil {
		return holder, uuid.Nil, err
	}
	existing, err := user.GetByPhone(ctx, tx, number)
	if apperror.HasKind(err, apperror.NotFound) {
		holder, err = s.createUser(tx, number, evidence)
		return holder, uuid.Nil, err
	}
	if err != nil {
		return holder, uuid.Nil, err
	}

	now := s.Clock.Now()
	isReassigned, err := detectReassignment(existing, evidence, now)
	if err != nil {
		return holder, uuid.Nil, err
	}
	if !isReassigned {
		existing.LastActiveAt = now
		evidence.applyTo(&existing, now)
		columns := []string{"last_active_at", "subscriber_id", "is_carrier_customer", "carrier_checked_at"}
		return existing, uuid.Nil, tx.Select(columns).Updates(&existing).Error
	}
	if err := s.detachUser(tx, existing.ID); err != nil {
		return holder, uuid.Nil, err
	}
	holder, err = s.createUser(tx, number, evidence)
	return holder, existing.ID, err
}

// detectReassignment reports whether the number of account may belong to someone else now. It fails
// when only the carrier could tell and the carrier did not answer.
func detectReassignment(account user.User, evidence subscriberEvidence, now time.Time) (bool, error) {
	idleTime := now.Sub(account.LastActiveAt)
	switch {
	case account.SubscriberID != "" && evidence.subscriberID != "":
		return evidence.subscriberID != account.SubscriberID, nil
	case account.SubscriberID != "" && !evidence.isAvailable && idleTime > maxIdleWithSameHolder:
		return false, carrier.ErrUnavailable
	default:
		return idleTime >= maxIdleWithoutEvidence, nil
	}
}

func (s *Service) createUser(tx *gorm.DB, number string, evidence subscriberEvidence) (user.User, error) {
	now := s.Clock.Now()
	created := user.New(number, s.Config.StorageQuotaBytes, now)
	evidence.applyTo(&created, now)
	if err := tx.Create(&created).Error; err != nil {
		return created, err
	}
	return created, s.OnUserCreated(tx, created)
}

// applyTo records the evidence. A customer who leaves keeps the identifier, to be known on return.
func (e subscriberEvidence) applyTo(account *user.User, now time.Time) {
	if !e.isAvailable {
		account.CarrierCheckedAt = time.Time{} // Due at the next refresh.
		return
	}
	account.CarrierCheckedAt = now
	account.IsCarrierCustomer = e.subscriberID != ""
	if account.IsCarrierCustomer {
		account.SubscriberID = e.subscriberID
	}
}

// lockNumber serialises, until the end of tx, the changes to which account holds number.
func lockNumber(tx *gorm.DB, number string) error {
	return database.LockKey(tx, "number:"+number)
}
