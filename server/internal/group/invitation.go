package group

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dialpost.example/server/internal/database"
	"dialpost.example/server/internal/phone"
	"dialpost.example/server/internal/ratelimit"
)

// invitationLifetime is shorter than the time after which carriers reassign a number.
const invitationLifetime = 30 * 24 * time.Hour

// invitationText leaves out the group's name, so that nobody can send their own text by SMS.
const invitationText = "【Dialpost】%[1]s 邀请你加入共享群组，用本号码登录即可接受。%[1]s invited you to a shared group. Sign in with this number to accept."

var invitationRule = ratelimit.Rule{Name: "group invitations", Limit: 200, Window: 24 * time.Hour, Code: "tooManyInvitations"}

// Invitation offers membership to whoever signs in with Phone.
type Invitation struct {
	ID        uuid.UUID
	GroupID   uuid.UUID
	Phone     string
	CreatedAt time.Time

	// Group is loaded only by ListInvitations.
	Group Group
}

// TableName implements GORM's Tabler.
func (Invitation) TableName() string { return "group_invitations" }

// Invite invites a number, with or without an account, and tells it by SMS. A repeat returns the
// open invitation and sends nothing. Only the owner may call it.
func (s *Service) Invite(ctx context.Context, userID, groupID uuid.UUID, phoneText string) (Invitation, error) {
	number, err := phone.Parse(phoneText)
	if err != nil {
		return Invitation{}, err
	}
	invitation := Invitation{ID: uuid.New(), GroupID: groupID, Phone: number}
	var existing []Invitation
	group, err := s.changeAsOwner(ctx, userID, groupID, func(tx *gorm.DB, group *Group) error {
		if err := tx.Find(&existing, "group_id = ? AND phone = ?", groupID, number).Error; err != nil || len(existing) > 0 {
			return err
		}
		if err := checkInvitee(tx, *group, number); err != nil {
			return err
		}
		limiter := ratelimit.Limiter{DB: tx, Clock: s.Clock}
		if err := limiter.Take(ctx, invitationRule, userID.String()); err != nil {
			return err
		}
		return tx.Omit("Group").Create(&invitation).Error
	})
	if err != nil {
		return Invitation{}, err
	}
	if len(existing) > 0 {
		return existing[0], nil
	}
	// The invitation shows in the app either way, so a failed SMS does not fail the call.
	if err := s.SMS.Send(ctx, number, fmt.Sprintf(invitationText, phone.FormatNational(group.OwnerPhone))); err != nil {
		slog.WarnContext(ctx, "send group invitation SMS", "error", err)
	}
	return invitation, nil
}

// ListInvitations returns the invitations to the user's number, newest first.
func (s *Service) ListInvitations(ctx context.Context, userID uuid.UUID) ([]Invitation, error) {
	var invitations []Invitation
	err := whereInvitee(s.DB.WithContext(ctx), userID).Preload("Group", selectGroups).
		Order("created_at DESC, id").Find(&invitations).Error
	return invitations, err
}

// AcceptInvitation makes the invited user a member.
func (s *Service) AcceptInvitation(ctx context.Context, userID, invitationID uuid.UUID) (Group, error) {
	return s.join(ctx, userID, func(db *gorm.DB) (Group, error) {
		var invitation Invitation
		err := whereInvitee(db, userID).Preload("Group", selectGroups).Take(&invitation, "id = ?", invitationID).Error
		return invitation.Group, database.MapNotFound(err, "invitation")
	})
}

// DeleteInvitation lets the invitee decline, and the group's owner withdraw.
func (s *Service) DeleteInvitation(ctx context.Context, userID, invitationID uuid.UUID) error {
	var invitation Invitation
	isParty := whereInvitee(s.DB, userID).Or("group_id IN (SELECT id FROM groups WHERE owner_id = ?)", userID)
	if err := s.DB.WithContext(ctx).Where(isParty).Take(&invitation, "id = ?", invitationID).Error; err != nil {
		return database.MapNotFound(err, "invitation")
	}
	return s.change(ctx, invitation.GroupID, func(tx *gorm.DB) error { return tx.Delete(&invitation).Error })
}

// DeleteExpiredInvitations removes the invitations that nobody answered in time.
func (s *Service) DeleteExpiredInvitations(ctx context.Context) error {
	return s.DB.WithContext(ctx).Delete(&Invitation{}, "created_at <= ?", s.Clock.Now().Add(-invitationLifetime)).Error
}

func checkInvitee(tx *gorm.DB, group Group, number string) error {
	var status struct {
		IsMember        bool
		InvitationCount int
	}
	err := tx.Raw(`
		SELECT EXISTS (SELECT FROM group_members JOIN users ON users.id = user_id WHERE group_id = ? AND phone = ?) AS is_member,
			(SELECT count(*) FROM group_invitations WHERE group_id = ?) AS invitation_count`,
		group.ID, number, group.ID).Scan(&status).Error
	switch {
	case err != nil:
		return err
	case status.IsMember:
		return ErrAlreadyMember
	case group.MemberCount+status.InvitationCount >= maxMemberCount:
		return ErrGroupFull
	}
	return nil
}

func whereInvitee(db *gorm.DB, userID uuid.UUID) *gorm.DB {
	return db.Where("phone = (SELECT phone FROM users WHERE id = ?)", userID)
}
