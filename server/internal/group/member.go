package group

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dialpost.example/server/internal/database"
)

// Member is a user in a group.
type Member struct {
	GroupID   uuid.UUID
	UserID    uuid.UUID
	CreatedAt time.Time

	Phone string `gorm:"->"`
}

// TableName implements GORM's Tabler.
func (Member) TableName() string { return "group_members" }

// Details is a group with its members, the owner first. Only the owner gets Invitations.
type Details struct {
	Group       Group
	Members     []Member
	Invitations []Invitation
}

// ListMemberIDs returns the user IDs of a group's members. It does no authorisation.
func ListMemberIDs(db *gorm.DB, groupID uuid.UUID) ([]uuid.UUID, error) {
	var userIDs []uuid.UUID
	err := db.Model(&Member{}).Where("group_id = ?", groupID).Pluck("user_id", &userIDs).Error
	return userIDs, err
}

// GetDetails returns a group of which the user is a member.
func (s *Service) GetDetails(ctx context.Context, userID, groupID uuid.UUID) (Details, error) {
	db := s.DB.WithContext(ctx)
	group, err := Get(db, userID, groupID)
	if err != nil {
		return Details{}, err
	}
	details := Details{Group: group}
	err = db.Raw(`
		SELECT group_members.*, phone FROM group_members JOIN users ON users.id = user_id
		WHERE group_id = ? ORDER BY user_id <> ?, group_members.created_at, phone`,
		groupID, group.OwnerID).Scan(&details.Members).Error
	if err == nil && group.OwnerID == userID {
		err = db.Order("created_at, phone").Find(&details.Invitations, "group_id = ?", groupID).Error
	}
	return details, err
}

// RemoveMember ends a membership, and with it the member's unfinished uploads. The owner removes
// anyone else, and a member only themselves. BeforeRemove decides where the member's files go.
func (s *Service) RemoveMember(ctx context.Context, userID, groupID, memberID uuid.UUID) error {
	return s.change(ctx, groupID, func(tx *gorm.DB) error {
		group, err := Get(tx, userID, groupID)
		switch {
		case err != nil:
			return err
		case userID != memberID && userID != group.OwnerID:
			return ErrNotOwner
		case memberID == group.OwnerID:
			return ErrOwnerCannotLeave
		}
		if err := tx.Take(&Member{}, "group_id = ? AND user_id = ?", groupID, memberID).Error; err != nil {
			return database.MapNotFound(err, "member")
		}
		if err := s.BeforeRemove(tx, group, memberID); err != nil {
			return err
		}
		err = tx.Delete(&Member{}, "group_id = ? AND user_id = ?", groupID, memberID).Error
		if err != nil || userID == memberID {
			return err
		}
		// The removed member may know the link, and could otherwise join again.
		return resetInviteCode(tx, &group)
	})
}

// addMember also deletes the user's invitation. It changes nothing for a user who is a member.
func (s *Service) addMember(tx *gorm.DB, group Group, userID uuid.UUID) error {
	inserted := tx.Exec("INSERT INTO group_members (group_id, user_id, created_at) VALUES (?, ?, ?) ON CONFLICT DO NOTHING",
		group.ID, userID, s.Clock.Now())
	if inserted.Error != nil || inserted.RowsAffected == 0 {
		return inserted.Error
	}
	if group.MemberCount >= maxMemberCount {
		return ErrGroupFull
	}
	var groupCount int64
	if err := tx.Model(&Member{}).Where("user_id = ?", userID).Count(&groupCount).Error; err != nil {
		return err
	}
	if groupCount > maxGroupCount {
		return ErrTooManyGroups
	}
	return whereInvitee(tx, userID).Delete(&Invitation{}, "group_id = ?", group.ID).Error
}

// join adds the user to the group that findGroup returns. It calls findGroup again under the group's
// lock, so that an invitation or link that was withdrawn in between admits nobody.
func (s *Service) join(ctx context.Context, userID uuid.UUID, findGroup func(*gorm.DB) (Group, error)) (Group, error) {
	db := s.DB.WithContext(ctx)
	group, err := findGroup(db)
	if err != nil {
		return Group{}, err
	}
	err = s.change(ctx, group.ID, func(tx *gorm.DB) error {
		group, err := findGroup(tx)
		if err != nil {
			return err
		}
		return s.addMember(tx, group, userID)
	})
	if err != nil {
		return Group{}, err
	}
	return Get(db, userID, group.ID)
}
