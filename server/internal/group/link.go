package group

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dialpost.example/server/internal/database"
)

// GetInviteURL returns the address of the group's invitation web page.
func (s *Service) GetInviteURL(group Group) string {
	return s.PublicURL + "/join/" + group.InviteCode
}

// ResetLink replaces the invitation link. Only the owner may call it.
func (s *Service) ResetLink(ctx context.Context, userID, groupID uuid.UUID) (Group, error) {
	return s.changeAsOwner(ctx, userID, groupID, resetInviteCode)
}

// GetByLink returns the group of an invitation code to anyone who has the code.
func (s *Service) GetByLink(ctx context.Context, code string) (Group, error) {
	return findByCode(s.DB.WithContext(ctx), code)
}

// PreviewLink returns the group of an invitation code, and whether the user is already a member.
func (s *Service) PreviewLink(ctx context.Context, userID uuid.UUID, code string) (group Group, isMember bool, err error) {
	if group, err = s.GetByLink(ctx, code); err != nil {
		return Group{}, false, err
	}
	memberIDs, err := ListMemberIDs(s.DB.WithContext(ctx), group.ID)
	return group, slices.Contains(memberIDs, userID), err
}

// JoinByLink adds the user to the group of an invitation code. A repeat is harmless.
func (s *Service) JoinByLink(ctx context.Context, userID uuid.UUID, code string) (Group, error) {
	return s.join(ctx, userID, func(db *gorm.DB) (Group, error) { return findByCode(db, code) })
}

// findByCode ignores the group of a detached account, whose links have ended.
func findByCode(db *gorm.DB, code string) (Group, error) {
	var group Group
	err := selectGroups(db).Where("EXISTS (SELECT FROM users WHERE users.id = owner_id AND detached_at IS NULL)").
		Take(&group, "invite_code_hash = ?", hashInviteCode(code)).Error
	return group, database.MapNotFound(err, "invitation link")
}

func resetInviteCode(tx *gorm.DB, group *Group) error {
	group.generateInviteCode()
	return tx.Select("InviteCode", "InviteCodeHash").Updates(group).Error
}
