// Package seed fills a new development database with the test logins and their sample data.
// Every person in it is fictional.
package seed

import (
	"context"
	"fmt"
	"net/netip"

	"dialpost.example/server/dev/standin"
	"dialpost.example/server/internal/app"
	"dialpost.example/server/internal/auth"
	"dialpost.example/server/internal/user"
)

// The test logins.
const (
	// OwnerPhone has the sample data, and is a carrier customer and an AI beta member.
	OwnerPhone = "+8613800138000"
	// FriendPhone is neither, and shares a group with the owner.
	FriendPhone = "+8613900139000"
)

type seeder struct {
	app    *app.App
	owner  user.User
	friend user.User
}

// Run seeds the database unless it already has a user.
func Run(ctx context.Context, instance *app.App) error {
	var userCount int64
	if err := instance.DB.WithContext(ctx).Model(&user.User{}).Count(&userCount).Error; err != nil || userCount > 0 {
		return err
	}
	s := &seeder{app: instance}
	for _, step := range []func(context.Context) error{
		s.addUsers,
		s.addMail,
		s.addDrive,
		s.addGroups,
		s.addIMAPAccount,
		s.addSupport,
		s.addPerks,
		s.addNotes,
	} {
		if err := step(ctx); err != nil {
			return fmt.Errorf("seed: %w", err)
		}
	}
	return nil
}

func (s *seeder) addUsers(ctx context.Context) (err error) {
	if s.owner, err = s.addUser(ctx, OwnerPhone); err != nil {
		return err
	}
	if s.friend, err = s.addUser(ctx, FriendPhone); err != nil {
		return err
	}
	return s.app.DB.WithContext(ctx).Model(&s.owner).Update("ai_beta", user.BetaActive).Error
}

func (s *seeder) addUser(ctx context.Context, phone string) (user.User, error) {
	signIn, err := s.app.Auth.VerifyCarrierToken(ctx, auth.CarrierTokenRequest{
		Token: standin.NewSIMToken(phone), DeviceName: "Tablet", ClientIP: netip.IPv6Loopback(),
	})
	return signIn.User, err
}
