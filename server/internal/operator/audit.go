package operator

import (
	"context"
	"time"

	"github.com/google/uuid"

	"dialpost.example/server/internal/database"
)

// AuditEntry records one action of an operator.
type AuditEntry struct {
	ID           uuid.UUID
	OperatorName string
	Action       string
	// Target is the ID of the user or perk that the action concerned, or the address of a sign-in.
	Target    string
	CreatedAt time.Time
}

// RecordAction adds an entry to the audit log.
func (s *Service) RecordAction(ctx context.Context, operatorName, action, target string) error {
	return s.DB.WithContext(ctx).Create(&AuditEntry{ID: uuid.New(), OperatorName: operatorName, Action: action, Target: target}).Error
}

// ListAuditEntries returns the audit log, newest first.
func (s *Service) ListAuditEntries(ctx context.Context, request database.PageRequest) (database.Page[AuditEntry], error) {
	return database.FindNewestFirst(s.DB.WithContext(ctx), "created_at", request, func(entry AuditEntry) database.TimeKey {
		return database.TimeKey{Time: entry.CreatedAt, ID: entry.ID}
	})
}
