// Package operator holds the support console's logins, their sessions and the log of what they did.
package operator

import (
	"context"
	"crypto/rand"
	"fmt"
	"regexp"

	"github.com/jonboulle/clockwork"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"dialpost.example/server/internal/database"
	"dialpost.example/server/internal/ratelimit"
)

var namePattern = regexp.MustCompile(`^[a-z0-9._-]{1,40}$`)

type operator struct {
	Name         string `gorm:"primaryKey"`
	PasswordHash []byte
}

// Service manages operators. There is no default login.
type Service struct {
	DB      *gorm.DB
	Clock   clockwork.Clock
	Limiter *ratelimit.Limiter
}

// GeneratePassword returns a password with 128 random bits.
func GeneratePassword() string {
	return rand.Text()
}

// AddOperator creates a login.
func (s *Service) AddOperator(ctx context.Context, name, password string) error {
	if !namePattern.MatchString(name) {
		return fmt.Errorf("name %q must be 1 to 40 lowercase letters, digits, dots, hyphens or underscores", name)
	}
	hash, err := bcrypt.GenerateFromPassword([]byte(password), bcrypt.DefaultCost)
	if err != nil {
		return err
	}
	err = s.DB.WithContext(ctx).Create(&operator{Name: name, PasswordHash: hash}).Error
	if database.IsUniqueViolation(err) {
		return fmt.Errorf("operator %q already exists", name)
	}
	return err
}

// RemoveOperator deletes a login and ends its sessions.
func (s *Service) RemoveOperator(ctx context.Context, name string) error {
	return database.RequireRow(s.DB.WithContext(ctx).Delete(&operator{}, "name = ?", name), "operator")
}
