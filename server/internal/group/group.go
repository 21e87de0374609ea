// Package group manages shared groups, their members and their invitations. A group's files are in
// package drive. To anyone but a member, a group does not exist.
package group

import (
	"context"
	"crypto/rand"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"dialpost.example/server/internal/apperror"
	"dialpost.example/server/internal/database"
	"dialpost.example/server/internal/encryption"
	"dialpost.example/server/internal/event"
)

const (
	maxMemberCount = 200
	maxGroupCount  = 200
)

// Errors of the group operations.
var (
	ErrNotOwner         = apperror.New(apperror.Forbidden, "notGroupOwner", "only the group's owner may do this")
	ErrOwnerCannotLeave = apperror.New(apperror.Conflict, "ownerCannotLeave", "the owner deletes the group instead of leaving it")
	ErrAlreadyMember    = apperror.New(apperror.Conflict, "alreadyMember", "phone belongs to a member")
	ErrGroupFull        = apperror.New(apperror.Conflict, "groupFull", "a group has at most 200 members")
	ErrTooManyGroups    = apperror.New(apperror.Conflict, "tooManyGroups", "a user is in at most 200 groups")
	ErrInvalidName      = apperror.New(apperror.Invalid, "invalidName", "name is blank")
)

// Group is a set of users who share files.
type Group struct {
	ID             uuid.UUID
	Name           string
	OwnerID        uuid.UUID
	InviteCode     string `gorm:"serializer:encrypted"`
	InviteCodeHash []byte
	CreatedAt      time.Time

	OwnerPhone  string `gorm:"->"`
	MemberCount int    `gorm:"->"`
}

// SMSSender delivers a text message to an E.164 number.
type SMSSender interface {
	Send(ctx context.Context, phone, text string) error
}

// Service holds the group operations. Each takes the ID of the calling user.
type Service struct {
	DB     *gorm.DB
	Clock  clockwork.Clock
	Events *event.Bus
	SMS    SMSSender
	// PublicURL is the origin of the invitation web page.
	PublicURL string
	// BeforeRemove runs under the group's lock, in the transaction in which a member leaves or is removed.
	BeforeRemove func(tx *gorm.DB, group Group, memberID uuid.UUID) error
}

// Get returns a group of which the user is a member, or a not-found error. db may be a transaction.
func Get(db *gorm.DB, userID, groupID uuid.UUID) (Group, error) {
	var found Group
	err := selectJoinedGroups(db, userID).Take(&found, "id = ?", groupID).Error
	return found, database.MapNotFound(err, "group")
}

// List returns the user's groups, newest first.
func (s *Service) List(ctx context.Context, userID uuid.UUID) ([]Group, error) {
	var groups []Group
	err := selectJoinedGroups(s.DB.WithContext(ctx), userID).Order("created_at DESC, id").Find(&groups).Error
	return groups, err
}

// Create makes the user the owner of a new group. A repeat with the same groupID returns that group.
func (s *Service) Create(ctx context.Context, userID, groupID uuid.UUID, name string) (Group, error) {
	name, err := normalizeName(name)
	if err != nil {
		return Group{}, err
	}
	created := Group{ID: groupID, Name: name, OwnerID: userID}
	created.generateInviteCode()
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := ReserveContainerID(tx, groupID); err != nil {
			return err
		}
		if err := tx.Create(&created).Error; err != nil {
			return err
		}
		return s.addMember(tx, created, userID)
	})
	// An ID in use may be a repeat, which Get finds only for a member.
	if err != nil && !apperror.HasKind(err, apperror.NotFound) {
		return Group{}, err
	}
	s.publishChange(ctx, groupID, userID)
	return Get(s.DB.WithContext(ctx), userID, groupID)
}

// Rename changes the group's name. Only the owner may call it.
func (s *Service) Rename(ctx context.Context, userID, groupID uuid.UUID, name string) (Group, error) {
	name, err := normalizeName(name)
	if err != nil {
		return Group{}, err
	}
	return s.changeAsOwner(ctx, userID, groupID, func(tx *gorm.DB, group *Group) error {
		group.Name = name
		return tx.Select("Name").Updates(group).Error
	})
}

// Delete removes the group with its files, and releases each uploader's quota. Only the owner may call it.
func (s *Service) Delete(ctx context.Context, userID, groupID uuid.UUID) error {
	_, err := s.changeAsOwner(ctx, userID, groupID, func(tx *gorm.DB, group *Group) error {
		return tx.Delete(group).Error
	})
	return err
}

func (s *Service) changeAsOwner(ctx context.Context, userID, groupID uuid.UUID, apply func(*gorm.DB, *Group) error) (Group, error) {
	var group Group
	err := s.change(ctx, groupID, func(tx *gorm.DB) (err error) {
		if group, err = Get(tx, userID, groupID); err != nil {
			return err
		}
		if group.OwnerID != userID {
			return ErrNotOwner
		}
		return apply(tx, &group)
	})
	return group, err
}

// change runs apply under the group's lock, which the drive's changes to the group's files also
// take. It then tells everyone who was a member or an invitee before or after.
func (s *Service) change(ctx context.Context, groupID uuid.UUID, apply func(*gorm.DB) error) error {
	var previousIDs, currentIDs []uuid.UUID
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if err := database.LockID(tx, groupID); err != nil {
			return err
		}
		if previousIDs, err = listParticipantIDs(tx, groupID); err != nil {
			return err
		}
		if err := apply(tx); err != nil {
			return err
		}
		currentIDs, err = listParticipantIDs(tx, groupID)
		return err
	})
	if err == nil {
		s.publishChange(ctx, groupID, append(previousIDs, currentIDs...)...)
	}
	return err
}

func (s *Service) publishChange(ctx context.Context, groupID uuid.UUID, userIDs ...uuid.UUID) {
	notified := map[uuid.UUID]bool{}
	for _, userID := range userIDs {
		if !notified[userID] {
			notified[userID] = true
			s.Events.Publish(ctx, userID,
				event.Event{Topic: event.TopicGroups, ID: groupID}, event.Event{Topic: event.TopicFiles}, event.Event{Topic: event.TopicMe})
		}
	}
}

func listParticipantIDs(db *gorm.DB, groupID uuid.UUID) ([]uuid.UUID, error) {
	var userIDs []uuid.UUID
	err := db.Raw(`
		SELECT user_id FROM group_members WHERE group_id = ?
		UNION SELECT users.id FROM group_invitations JOIN users USING (phone) WHERE group_id = ?`,
		groupID, groupID).Scan(&userIDs).Error
	return userIDs, err
}

func selectGroups(db *gorm.DB) *gorm.DB {
	return db.Model(&Group{}).Select(`groups.*,
		(SELECT phone FROM users WHERE users.id = owner_id) AS owner_phone,
		(SELECT count(*) FROM group_members WHERE group_id = groups.id) AS member_count`)
}

func selectJoinedGroups(db *gorm.DB, userID uuid.UUID) *gorm.DB {
	return selectGroups(db).Where("id IN (SELECT group_id FROM group_members WHERE user_id = ?)", userID)
}

func (g *Group) generateInviteCode() {
	g.InviteCode = rand.Text()
	g.InviteCodeHash = hashInviteCode(g.InviteCode)
}

func hashInviteCode(code string) []byte {
	return encryption.HashToken(strings.ToUpper(code))
}

func normalizeName(name string) (string, error) {
	// PostgreSQL's text cannot hold NUL.
	name = strings.Join(strings.Fields(strings.ReplaceAll(name, "\x00", "")), " ")
	if name == "" {
		return "", ErrInvalidName
	}
	return name, nil
}
