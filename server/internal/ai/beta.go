package ai

import (
	"context"

	"github.com/google/uuid"

	"dialpost.example/server/internal/database"
	"dialpost.example/server/internal/event"
	"dialpost.example/server/internal/user"
)

// JoinBeta moves the user from none to pending, and returns the user. A repeat changes nothing.
func (s *Service) JoinBeta(ctx context.Context, userID uuid.UUID) (user.User, error) {
	if err := s.changeBetaStatus(ctx, userID, user.BetaNone, user.BetaPending); err != nil {
		return user.User{}, err
	}
	return user.Get(ctx, s.DB, userID)
}

// ApproveBeta moves a user from pending to active. Only operators may call it.
func (s *Service) ApproveBeta(ctx context.Context, userID uuid.UUID) error {
	return s.changeBetaStatus(ctx, userID, user.BetaPending, user.BetaActive)
}

// ListPendingUsers returns the sign-ups that await approval. Only operators may call it.
func (s *Service) ListPendingUsers(ctx context.Context, request database.PageRequest) (database.Page[user.User], error) {
	query := s.DB.WithContext(ctx).Where("ai_beta = 'pending' AND phone IS NOT NULL")
	return database.FindNewestFirst(query, "created_at", request, func(account user.User) database.TimeKey {
		return database.TimeKey{Time: account.CreatedAt, ID: account.ID}
	})
}

func (s *Service) changeBetaStatus(ctx context.Context, userID uuid.UUID, from, to user.BetaStatus) error {
	err := s.DB.WithContext(ctx).Model(&user.User{}).Where("id = ? AND ai_beta = ?", userID, from).Update("ai_beta", to).Error
	if err == nil {
		s.Events.Publish(ctx, userID, event.Event{Topic: event.TopicMe})
	}
	return err
}
