// Package ai writes, summarises and replies with the operator's language model, for beta members.
package ai

import (
	"context"
	"fmt"
	"log/slog"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dialpost.example/server/internal/apperror"
	"dialpost.example/server/internal/event"
	"dialpost.example/server/internal/mail"
	"dialpost.example/server/internal/ratelimit"
	"dialpost.example/server/internal/user"
)

const (
	maxMailCharacters       = 60_000
	maxTranscriptCharacters = 400_000
)

var (
	errBetaRequired = apperror.New(apperror.Forbidden, "aiBetaRequired", "aiBeta must be active")
	errInputEmpty   = apperror.New(apperror.Invalid, "aiInputEmpty", "the input has no text")
	errUnavailable  = apperror.New(apperror.Unavailable, "aiUnavailable", "the language model did not give an answer")

	requestRule = ratelimit.Rule{Name: "AI requests", Limit: 60, Window: time.Hour, Code: "aiRateLimited"}
)

// Model is a language model.
type Model interface {
	Complete(ctx context.Context, prompt Prompt, emit EmitFunc) (isTruncated bool, err error)
}

// Service checks membership and limits, and builds the prompts.
type Service struct {
	DB      *gorm.DB
	Events  *event.Bus
	Limiter *ratelimit.Limiter
	Mails   *mail.Service
	Model   Model
	// MaxInputCharacters is the most data that one request to Model carries.
	MaxInputCharacters int
}

// WriteMail streams a mail body that says what request asks for.
func (s *Service) WriteMail(ctx context.Context, userID uuid.UUID, request string, tone Tone, emit EmitFunc) (isTruncated bool, err error) {
	return s.generate(ctx, userID, Prompt{Instructions: writeInstructions + toneInstructions[tone], Data: request}, s.MaxInputCharacters, emit)
}

// SummariseMail streams a summary of one of the user's mails.
func (s *Service) SummariseMail(ctx context.Context, userID, mailID uuid.UUID, emit EmitFunc) (isTruncated bool, err error) {
	return s.generateFromMail(ctx, userID, mailID, summaryInstructions, emit)
}

// DraftReply streams a reply to one of the user's mails.
func (s *Service) DraftReply(ctx context.Context, userID, mailID uuid.UUID, emit EmitFunc) (isTruncated bool, err error) {
	return s.generateFromMail(ctx, userID, mailID, replyInstructions, emit)
}

// GenerateMinutes returns the summary, decisions and action items of a transcript.
func (s *Service) GenerateMinutes(ctx context.Context, userID uuid.UUID, transcript string) (string, error) {
	var minutes strings.Builder
	isTruncated, err := s.generate(ctx, userID, Prompt{Instructions: minutesInstructions, Data: transcript}, maxTranscriptCharacters, appendTo(&minutes))
	if isTruncated {
		minutes.WriteString("…")
	}
	return minutes.String(), err
}

func (s *Service) generateFromMail(ctx context.Context, userID, mailID uuid.UUID, instructions string, emit EmitFunc) (bool, error) {
	if err := s.requireMembership(ctx, userID); err != nil {
		return false, err
	}
	detail, err := s.Mails.GetMail(ctx, userID, mailID)
	if err != nil {
		return false, err
	}
	if strings.TrimSpace(detail.Subject+detail.Body.Text) == "" {
		return false, errInputEmpty
	}
	data := fmt.Sprintf("From: %s\nSubject: %s\n\n%s", detail.From.Name, detail.Subject, detail.Body.Text)
	return s.generate(ctx, userID, Prompt{Instructions: instructions, Data: data}, maxMailCharacters, emit)
}

// generate is the only path to the model. Any failure of the model becomes aiUnavailable.
func (s *Service) generate(ctx context.Context, userID uuid.UUID, prompt Prompt, maxCharacters int, emit EmitFunc) (isTruncated bool, err error) {
	if err := s.requireMembership(ctx, userID); err != nil {
		return false, err
	}
	if strings.TrimSpace(prompt.Data) == "" {
		return false, errInputEmpty
	}
	if utf8.RuneCountInString(prompt.Data) > maxCharacters {
		return false, apperror.New(apperror.TooLarge, "aiInputTooLong", fmt.Sprintf("the input exceeds %d characters", maxCharacters))
	}
	if err := s.Limiter.Take(ctx, requestRule, userID.String()); err != nil {
		return false, err
	}

	if prompt.Data, err = s.condense(ctx, prompt.Data); err == nil {
		isTruncated, err = s.Model.Complete(ctx, prompt, emit)
	}
	if err != nil {
		slog.WarnContext(ctx, "generate text", "error", err)
		return false, errUnavailable
	}
	return isTruncated, nil
}

func (s *Service) requireMembership(ctx context.Context, userID uuid.UUID) error {
	account, err := user.Get(ctx, s.DB, userID)
	if err == nil && account.AIBeta != user.BetaActive {
		return errBetaRequired
	}
	return err
}
