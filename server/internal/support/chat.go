package support

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dialpost.example/server/internal/database"
	"dialpost.example/server/internal/event"
	"dialpost.example/server/internal/ratelimit"
)

const chatListLimit = 100

var messageRule = ratelimit.Rule{Name: "chat messages", Limit: 200, Window: time.Hour, Code: "tooManyRequests"}

// Sender is the side that wrote a message.
type Sender string

// The senders.
const (
	SenderUser     Sender = "user"
	SenderOperator Sender = "operator"
)

// Message is one message in a user's chat.
type Message struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	Sender    Sender
	Text      string `gorm:"serializer:encrypted"`
	CreatedAt time.Time
}

// TableName names Message's table for GORM.
func (Message) TableName() string { return "support_messages" }

// Chat is the state of a user's chat.
type Chat struct {
	UserID uuid.UUID `gorm:"primaryKey"`
	// IsWaiting is true while the last message is the user's.
	IsWaiting bool
	// UnreadCount counts the operators' messages that the user has not read.
	UnreadCount int
	LastText    string `gorm:"serializer:encrypted"`
	UpdatedAt   time.Time
	// Phone is set by ListChats.
	Phone string `gorm:"->"`
}

// TableName names Chat's table for GORM.
func (Chat) TableName() string { return "support_chats" }

// SendMessage adds the user's message to their chat. A repeat of messageID changes nothing.
func (s *Service) SendMessage(ctx context.Context, userID, messageID uuid.UUID, text string) error {
	if err := s.Limiter.Take(ctx, messageRule, userID.String()); err != nil {
		return err
	}
	return s.addMessage(ctx, Message{ID: messageID, UserID: userID, Sender: SenderUser, Text: text})
}

// AnswerChat adds an answer to a user's chat. A repeat of messageID changes nothing. Only operators may call it.
func (s *Service) AnswerChat(ctx context.Context, userID, messageID uuid.UUID, text string) error {
	return s.addMessage(ctx, Message{ID: messageID, UserID: userID, Sender: SenderOperator, Text: text})
}

func (s *Service) addMessage(ctx context.Context, message Message) (err error) {
	if message.Text, err = trimText(message.Text); err != nil {
		return err
	}
	chat := Chat{UserID: message.UserID, IsWaiting: message.Sender == SenderUser, LastText: message.Text}
	if message.Sender == SenderOperator {
		chat.UnreadCount = 1
	}
	updates := append(
		clause.AssignmentColumns([]string{"is_waiting", "last_text", "updated_at"}),
		clause.Assignment{Column: clause.Column{Name: "unread_count"}, Value: gorm.Expr("support_chats.unread_count + excluded.unread_count")},
	)
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		result := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&message)
		if result.Error != nil || result.RowsAffected == 0 {
			return result.Error
		}
		return tx.Clauses(clause.OnConflict{Columns: []clause.Column{{Name: "user_id"}}, DoUpdates: updates}).Create(&chat).Error
	})
	if err != nil {
		return err
	}
	s.Events.Publish(ctx, message.UserID, event.Event{Topic: event.TopicSupport})
	s.Events.Publish(ctx, OperatorChannel, event.Event{Topic: event.TopicSupport})
	return nil
}

// ListMessages returns a user's chat, newest first, to that user or to an operator.
func (s *Service) ListMessages(ctx context.Context, userID uuid.UUID, request database.PageRequest) (database.Page[Message], error) {
	query := s.DB.WithContext(ctx).Where("user_id = ?", userID)
	return database.FindNewestFirst(query, "created_at", request, func(message Message) database.TimeKey {
		return database.TimeKey{Time: message.CreatedAt, ID: message.ID}
	})
}

// GetUnreadCount returns the number of answers that the user has not read.
func (s *Service) GetUnreadCount(ctx context.Context, userID uuid.UUID) (unreadCount int, err error) {
	err = s.DB.WithContext(ctx).Raw("SELECT unread_count FROM support_chats WHERE user_id = ?", userID).Scan(&unreadCount).Error
	return unreadCount, err
}

// MarkRead marks every answer in the user's chat as read.
func (s *Service) MarkRead(ctx context.Context, userID uuid.UUID) error {
	result := s.DB.WithContext(ctx).Exec("UPDATE support_chats SET unread_count = 0 WHERE user_id = ? AND unread_count > 0", userID)
	if result.RowsAffected > 0 {
		s.Events.Publish(ctx, userID, event.Event{Topic: event.TopicSupport})
	}
	return result.Error
}

// ListChats returns the chats that have waited longest, or the answered ones that changed last.
// Only operators may call it.
func (s *Service) ListChats(ctx context.Context, isWaiting bool) (chats []Chat, err error) {
	err = s.DB.WithContext(ctx).
		Select("support_chats.*, users.phone").Joins("JOIN users ON users.id = user_id").
		Where("is_waiting = ? AND users.phone IS NOT NULL", isWaiting).
		Order(clause.OrderByColumn{Column: clause.Column{Name: "updated_at"}, Desc: !isWaiting}).
		Limit(chatListLimit).Find(&chats).Error
	return chats, err
}
