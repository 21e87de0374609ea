package outgoing

import (
	"slices"
	"time"

	"github.com/google/uuid"
)

// State is the progress of a send as a whole.
type State string

// The states. StateSent is final, and is also the state of a discarded send.
const (
	StateWaiting   State = "waiting"
	StateSending   State = "sending"
	StateSent      State = "sent"
	StateFailed    State = "failed"
	StateUncertain State = "uncertain"
)

// FailureReason says why a recipient has not been reached.
type FailureReason string

// The failure reasons.
const (
	ReasonUnknownRecipient FailureReason = "unknownRecipient"
	ReasonMailboxFull      FailureReason = "mailboxFull"
	ReasonRefused          FailureReason = "refused"
	ReasonUnreachable      FailureReason = "unreachable"
	ReasonAuthFailed       FailureReason = "authFailed"
	ReasonRelayUnavailable FailureReason = "relayUnavailable"
	ReasonAnswerLost       FailureReason = "answerLost"
)

type deliveryState string

const (
	deliveryPending   deliveryState = "pending"
	deliveryDelivered deliveryState = "delivered"
	deliveryFailed    deliveryState = "failed"
	deliveryUncertain deliveryState = "uncertain"
)

// Delivery is the outcome of a send for one recipient.
type Delivery struct {
	Address     string
	State       deliveryState
	Reason      FailureReason
	ServerReply string
}

// IsDelivered reports whether the recipient's mailbox or the next server accepted the mail.
func (d *Delivery) IsDelivered() bool {
	return d.State == deliveryDelivered
}

// Send is a row of the table sends, whose migration describes the columns.
type Send struct {
	ID            uuid.UUID
	UserID        uuid.UUID
	AccountID     uuid.UUID
	State         State
	Composition   Composition `gorm:"serializer:encrypted"`
	Deliveries    []*Delivery `gorm:"serializer:encrypted"`
	RawBlobID     *uuid.UUID
	HasSentCopy   bool
	Version       int
	RetryCount    int
	NextAttemptAt *time.Time
	ExpiresAt     time.Time
	CreatedAt     time.Time
}

func setOutcome(deliveries []*Delivery, state deliveryState, reason FailureReason, serverReply string) {
	for _, delivery := range deliveries {
		delivery.State, delivery.Reason, delivery.ServerReply = state, reason, serverReply
	}
}

// filterDeliveries returns the deliveries that are in one of states.
func (s *Send) filterDeliveries(states ...deliveryState) []*Delivery {
	return slices.DeleteFunc(slices.Clone(s.Deliveries), func(delivery *Delivery) bool {
		return !slices.Contains(states, delivery.State)
	})
}

func (s *Send) isExpired(now time.Time) bool {
	return !now.Before(s.ExpiresAt)
}

func (s *Send) needsSentCopy() bool {
	return !s.HasSentCopy && len(s.filterDeliveries(deliveryDelivered, deliveryUncertain)) > 0
}

// settle derives the state from the deliveries, and schedules any remaining work at nextAttemptAt.
// A send with nothing left to do or to report loses its content.
func (s *Send) settle(nextAttemptAt time.Time) {
	switch {
	case len(s.filterDeliveries(deliveryPending)) > 0:
		s.State = StateWaiting
	case len(s.filterDeliveries(deliveryUncertain)) > 0:
		s.State = StateUncertain
	case len(s.filterDeliveries(deliveryFailed)) > 0:
		s.State = StateFailed
	default:
		s.State = StateSent
	}
	s.NextAttemptAt = nil
	if s.State == StateWaiting || s.needsSentCopy() {
		s.NextAttemptAt = &nextAttemptAt
	} else if s.State == StateSent {
		s.Composition, s.Deliveries, s.RawBlobID = Composition{}, nil, nil
	}
}
