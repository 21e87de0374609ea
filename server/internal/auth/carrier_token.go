package auth

import (
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"log/slog"
	"net/netip"
	"time"

	"dialpost.example/server/internal/apperror"
	"dialpost.example/server/internal/carrier"
	"dialpost.example/server/internal/phone"
	"dialpost.example/server/internal/ratelimit"
)

var (
	errCarrierTokenRejected  = apperror.New(apperror.Invalid, "carrierTokenRejected", "token is unknown, expired or already used")
	errCarrierNumberMismatch = apperror.New(apperror.Invalid, "carrierNumberMismatch", "the SIM's number differs from phone")

	// tokenUseRule makes a token single-use even if the carrier would accept it again.
	tokenUseRule = ratelimit.Rule{Name: "carrier token uses", Limit: 1, Window: day}
)

// CarrierTokenRequest is an attempt to sign in with a number-verification token.
type CarrierTokenRequest struct {
	Token string
	// TypedPhone, if not empty, must be the SIM's number. It never selects the account.
	TypedPhone string
	DeviceName string
	ClientIP   netip.Addr
}

// VerifyCarrierToken starts a session for the number that the carrier names. Anyone may call it.
func (s *Service) VerifyCarrierToken(ctx context.Context, request CarrierTokenRequest) (SignIn, error) {
	perIP := ratelimit.Rule{Name: "carrier tokens per IP address", Limit: s.Config.HourlyLimitPerIP, Window: time.Hour, Code: "tooManyRequests"}
	if err := s.Limiter.Take(ctx, perIP, ratelimit.GetNetwork(request.ClientIP)); err != nil {
		return SignIn{}, err
	}
	number, err := s.redeemCarrierToken(ctx, request.Token)
	if err != nil {
		return SignIn{}, err
	}
	if request.TypedPhone != "" {
		typedNumber, err := phone.Parse(request.TypedPhone)
		if err != nil {
			return SignIn{}, err
		}
		if typedNumber != number {
			return SignIn{}, errCarrierNumberMismatch
		}
	}
	return s.signIn(ctx, number, request.DeviceName)
}

func (s *Service) redeemCarrierToken(ctx context.Context, token string) (string, error) {
	err := s.Limiter.Take(ctx, tokenUseRule, fmt.Sprintf("%x", sha256.Sum256([]byte(token))))
	if apperror.HasKind(err, apperror.RateLimited) {
		return "", errCarrierTokenRejected
	}
	if err != nil {
		return "", err
	}
	number, err := s.Carrier.VerifyToken(ctx, token)
	if errors.Is(err, carrier.ErrTokenRejected) {
		return "", errCarrierTokenRejected
	}
	if err != nil {
		slog.ErrorContext(ctx, "verify carrier token", "error", err)
		return "", carrier.ErrUnavailable
	}
	return phone.Parse(number)
}
