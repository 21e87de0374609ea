package mail

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dialpost.example/server/internal/search"
)

const maxConversationLength = 100

// buildConversationTokens hashes a mail's own Message-ID, its parent's and the root's. Mails that share one are
// in one conversation, in whichever order they arrive. The brackets keep the tokens apart from those of words.
func buildConversationTokens(headers Headers, searchKey []byte) search.Tokens {
	messageIDs := []string{headers.MessageID, headers.InReplyTo}
	if count := len(headers.References); count > 0 {
		messageIDs = append(messageIDs, headers.References[0], headers.References[count-1])
	}
	var tokens search.Tokens
	for _, messageID := range messageIDs {
		if messageID != "" {
			tokens = append(tokens, search.Hash(searchKey, []byte("<"+messageID+">")))
		}
	}
	return tokens
}

// GetConversation returns one of the user's mails and those linked to it by replies, oldest first.
// Other mails in Drafts, Trash and Spam are left out, and so are further copies of one message.
func (s *Service) GetConversation(ctx context.Context, userID, mailID uuid.UUID) ([]Mail, error) {
	opened, err := s.GetSummary(ctx, userID, mailID)
	if err != nil {
		return nil, err
	}
	db := s.DB.WithContext(ctx)
	linkedIDs, err := findLinkedMailIDs(db, opened)
	if err != nil {
		return nil, err
	}
	var linked []Mail
	if err := db.Select(summaryColumns).Where("id IN ? AND account_id = ?", linkedIDs, opened.AccountID).Find(&linked).Error; err != nil {
		return nil, err
	}
	conversation := []Mail{opened}
	for _, candidate := range linked {
		isHidden := candidate.Role == RoleDrafts || candidate.Role == RoleTrash || candidate.Role == RoleSpam
		isCopy := slices.ContainsFunc(conversation, func(other Mail) bool { return other.ContentHash == candidate.ContentHash })
		if !isHidden && !isCopy {
			conversation = append(conversation, candidate)
		}
	}
	slices.SortFunc(conversation, compareByTime)
	return conversation, nil
}

// findLinkedMailIDs searches breadth-first from start. With References headers it takes two rounds.
func findLinkedMailIDs(db *gorm.DB, start Mail) ([]uuid.UUID, error) {
	searchKey, err := search.LoadKey(db, start.UserID)
	if err != nil {
		return nil, err
	}
	foundIDs := []uuid.UUID{start.ID}
	for frontierIDs := foundIDs; len(frontierIDs) > 0 && len(foundIDs) < maxConversationLength; {
		var bodies []Body
		if err := db.Select("headers").Where("mail_id IN ?", frontierIDs).Find(&bodies).Error; err != nil {
			return nil, err
		}
		var tokens search.Tokens
		for _, body := range bodies {
			tokens = append(tokens, buildConversationTokens(body.Headers, searchKey)...)
		}
		frontierIDs = nil
		err := db.Table("find_mails_by_tokens('{}', ?)", tokens).Where("id NOT IN ?", foundIDs).
			Order("received_at DESC").Limit(maxConversationLength-len(foundIDs)).Pluck("id", &frontierIDs).Error
		if err != nil {
			return nil, err
		}
		foundIDs = append(foundIDs, frontierIDs...)
	}
	return foundIDs, nil
}
