package group

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// LeaveAll takes a user whose account is being deleted, and their files, out of every group. A group
// that they own passes to its longest-standing member, so that the others keep their files.
func (s *Service) LeaveAll(ctx context.Context, userID uuid.UUID) error {
	var groupIDs []uuid.UUID
	if err := s.DB.WithContext(ctx).Raw("SELECT group_id FROM group_members WHERE user_id = ?", userID).Scan(&groupIDs).Error; err != nil {
		return err
	}
	for _, groupID := range groupIDs {
		if err := s.change(ctx, groupID, func(tx *gorm.DB) error { return removeDepartingUser(tx, groupID, userID) }); err != nil {
			return err
		}
	}
	return nil
}

func removeDepartingUser(tx *gorm.DB, groupID, userID uuid.UUID) error {
	for _, statement := range []string{
		`DELETE FROM group_members WHERE group_id = @group AND user_id = @user`,
		`UPDATE groups SET owner_id = successor.user_id
		 FROM (SELECT user_id FROM group_members WHERE group_id = @group ORDER BY created_at, user_id LIMIT 1) AS successor
		 WHERE id = @group AND owner_id = @user`,
		`UPDATE files SET owner_id = (SELECT owner_id FROM groups WHERE id = @group) WHERE group_id = @group AND is_folder`,
		`DELETE FROM files WHERE group_id = @group AND owner_id = @user`,
	} {
		if err := tx.Exec(statement, map[string]any{"group": groupID, "user": userID}).Error; err != nil {
			return err
		}
	}
	return nil
}

// DeleteInvitationsOfDetachedUser deletes the invitations to the number that the user has just lost,
// so that its next holder cannot accept them.
func DeleteInvitationsOfDetachedUser(tx *gorm.DB, userID uuid.UUID) error {
	return tx.Delete(&Invitation{}, "phone = (SELECT detached_phone FROM users WHERE id = ?)", userID).Error
}
