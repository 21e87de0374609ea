package auth

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"log/slog"
	"math/big"
	"net/netip"
	"regexp"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dialpost.example/server/internal/apperror"
	"dialpost.example/server/internal/phone"
	"dialpost.example/server/internal/ratelimit"
)

// The life cycle of a sign-in code.
const (
	CodeLifetime = 5 * time.Minute
	ResendDelay  = time.Minute

	maxFailuresPerCode = 5
	maxFailuresPerDay  = 15
	maxCodesPerDay     = 10
	day                = 24 * time.Hour
)

var (
	errResendTooSoon  = apperror.New(apperror.RateLimited, "resendTooSoon", "a code was sent less than 60 seconds ago")
	errSignInLocked   = apperror.New(apperror.RateLimited, "signInLocked", "phone has had 15 wrong codes in one day")
	errCodeLocked     = apperror.New(apperror.RateLimited, "codeLocked", "code has had 5 wrong attempts; send a new one")
	errInvalidCode    = apperror.New(apperror.Invalid, "invalidCode", "code must be 6 digits")
	errWrongCode      = apperror.New(apperror.Invalid, "wrongCode", "code does not match")
	errCodeExpired    = apperror.New(apperror.Invalid, "codeExpired", "phone has no current code; send a new one")
	errSMSUnavailable = apperror.New(apperror.Unavailable, "smsUnavailable", "the SMS gateway did not accept the message")

	codePattern = regexp.MustCompile(`^[0-9]{6}$`)
)

// signInCode is a number's current code and its failure counts. It changes only under a row lock.
type signInCode struct {
	Phone             string `gorm:"primaryKey"`
	CodeHash          []byte
	SentAt            time.Time
	ResendAt          time.Time
	FailureCount      int
	DailyFailureCount int
	DailyWindowEndsAt time.Time
}

// SendCode texts a new code to phoneText, which replaces the previous one. Anyone may call it.
func (s *Service) SendCode(ctx context.Context, phoneText string, clientIP netip.Addr) error {
	number, err := phone.Parse(phoneText)
	if err != nil {
		return err
	}
	value, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return err
	}
	code := fmt.Sprintf("%06d", value)

	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := s.replaceCode(tx, number, code); err != nil {
			return err
		}
		return s.countCode(ctx, tx, number, clientIP)
	})
	if err != nil {
		return err
	}

	text := fmt.Sprintf("【Dialpost】验证码 %s，5 分钟内有效，请勿告诉他人。Your sign-in code. Do not share it.", code)
	if err := s.SMS.Send(ctx, number, text); err != nil {
		slog.ErrorContext(ctx, "send sign-in code", "error", err)
		return errSMSUnavailable.WithRetryAfter(ResendDelay)
	}
	return nil
}

func (s *Service) replaceCode(tx *gorm.DB, number, code string) error {
	if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&signInCode{Phone: number}).Error; err != nil {
		return err
	}
	row, err := lockCode(tx, number)
	if err != nil {
		return err
	}
	now := s.Clock.Now()
	if err := row.checkDailyFailures(now); err != nil {
		return err
	}
	if now.Before(row.ResendAt) {
		return errResendTooSoon.WithRetryAfter(row.ResendAt.Sub(now))
	}
	if !now.Before(row.DailyWindowEndsAt) {
		row.DailyFailureCount, row.DailyWindowEndsAt = 0, now.Add(day)
	}
	row.CodeHash, row.FailureCount = s.hashCode(number, code), 0
	row.SentAt, row.ResendAt = now, now.Add(ResendDelay)
	return tx.Save(&row).Error
}

// countCode applies the caps on sends. They count in tx, so a send that one refuses counts for none.
func (s *Service) countCode(ctx context.Context, tx *gorm.DB, number string, clientIP netip.Addr) error {
	limiter := ratelimit.Limiter{DB: tx, Clock: s.Clock}
	perNumber := ratelimit.Rule{Name: "codes per number", Limit: maxCodesPerDay, Window: day, Code: "tooManyCodes"}
	if err := limiter.Take(ctx, perNumber, number); err != nil {
		return err
	}
	perIP := ratelimit.Rule{Name: "codes per IP address", Limit: s.Config.HourlyLimitPerIP, Window: time.Hour, Code: "tooManyCodes"}
	if err := limiter.Take(ctx, perIP, ratelimit.GetNetwork(clientIP)); err != nil {
		return err
	}
	return limiter.Take(ctx, ratelimit.Rule{Name: "codes in total", Limit: s.Config.DailyCodeLimit, Window: day, Code: "tooManyCodes"}, "")
}

// VerifyCode consumes the code of phoneText and starts a session. Anyone may call it.
func (s *Service) VerifyCode(ctx context.Context, phoneText, codeText, deviceName string) (SignIn, error) {
	number, err := phone.Parse(phoneText)
	if err != nil {
		return SignIn{}, err
	}
	code := phone.RemoveSeparators(codeText)
	if !codePattern.MatchString(code) {
		return SignIn{}, errInvalidCode
	}

	// A refusal is returned after the commit, because a wrong guess must stay counted.
	var refusal error
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		row, err := lockCode(tx, number)
		if errors.Is(err, gorm.ErrRecordNotFound) {
			return errCodeExpired
		}
		if err != nil {
			return err
		}
		refusal = row.applyGuess(s.hashCode(number, code), s.Clock.Now())
		return tx.Save(&row).Error
	})
	if err := errors.Join(err, refusal); err != nil {
		return SignIn{}, err
	}
	return s.signIn(ctx, number, deviceName)
}

// applyGuess consumes the code when guessHash matches it. Otherwise it returns the refusal.
func (c *signInCode) applyGuess(guessHash []byte, now time.Time) error {
	if err := c.checkLocks(now); err != nil {
		return err
	}
	if c.CodeHash == nil || !now.Before(c.SentAt.Add(CodeLifetime)) {
		return errCodeExpired
	}
	if hmac.Equal(guessHash, c.CodeHash) {
		c.CodeHash = nil
		return nil
	}
	c.FailureCount++
	c.DailyFailureCount++
	if c.FailureCount == maxFailuresPerCode {
		c.ResendAt = now.Add(ResendDelay)
	}
	if err := c.checkLocks(now); err != nil {
		return err
	}
	return errWrongCode.WithAttemptsLeft(maxFailuresPerCode - c.FailureCount)
}

func (c *signInCode) checkLocks(now time.Time) error {
	if err := c.checkDailyFailures(now); err != nil {
		return err
	}
	if c.FailureCount >= maxFailuresPerCode {
		return errCodeLocked.WithRetryAfter(max(c.ResendAt.Sub(now), 0))
	}
	return nil
}

func (c *signInCode) checkDailyFailures(now time.Time) error {
	if c.DailyFailureCount >= maxFailuresPerDay && now.Before(c.DailyWindowEndsAt) {
		return errSignInLocked.WithRetryAfter(c.DailyWindowEndsAt.Sub(now))
	}
	return nil
}

func lockCode(tx *gorm.DB, number string) (signInCode, error) {
	var row signInCode
	err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).Take(&row, "phone = ?", number).Error
	return row, err
}

// hashCode is keyed, because a million codes are quick to try against a plain hash.
func (s *Service) hashCode(number, code string) []byte {
	mac := hmac.New(sha256.New, []byte(s.Config.SessionSecret))
	mac.Write([]byte("sign-in code:" + number + ":" + code))
	return mac.Sum(nil)
}
