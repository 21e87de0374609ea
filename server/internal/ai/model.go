package ai

import (
	"context"
	"errors"
	"fmt"
	"io"
	"time"

	"github.com/sashabaranov/go-openai"
)

const (
	maxOutputTokens   = 2048
	completionTimeout = 3 * time.Minute
)

// Config names the operator's self-hosted, OpenAI-compatible endpoint.
type Config struct {
	// URL includes the version, as in http://llm.internal:8000/v1. Without it, AI is unavailable.
	URL   string `env:"LLM_URL"`
	Token string `env:"LLM_TOKEN"`
	Model string `env:"LLM_MODEL"`
	// MaxInputCharacters bounds one request, since some engines silently drop input past their context.
	MaxInputCharacters int `env:"LLM_MAX_INPUT_CHARACTERS" envDefault:"6000"`
}

// Prompt keeps what the model should do apart from the text that it works on.
type Prompt struct {
	Instructions string
	Data         string
}

// EmitFunc receives each piece of an answer as it arrives. An error stops the answer.
type EmitFunc func(text string) error

// Client calls the endpoint's chat completions.
type Client struct {
	Config Config
}

// Complete streams the answer to prompt, without a leading <think> block. An answer that is empty, or
// that ends without a finish reason, is an error.
func (c *Client) Complete(ctx context.Context, prompt Prompt, emit EmitFunc) (isTruncated bool, err error) {
	if c.Config.URL == "" {
		return false, errors.New("LLM_URL is not configured")
	}
	ctx, cancel := context.WithTimeout(ctx, completionTimeout)
	defer cancel()
	settings := openai.DefaultConfig(c.Config.Token)
	settings.BaseURL = c.Config.URL
	stream, err := openai.NewClientWithConfig(settings).CreateChatCompletionStream(ctx, openai.ChatCompletionRequest{
		Model:     c.Config.Model,
		MaxTokens: maxOutputTokens, //nolint:staticcheck // Ollama does not read max_completion_tokens.
		Messages: []openai.ChatCompletionMessage{
			{Role: openai.ChatMessageRoleSystem, Content: prompt.Instructions},
			{Role: openai.ChatMessageRoleUser, Content: prompt.Data},
		},
	})
	if err != nil {
		return false, fmt.Errorf("start completion: %w", err)
	}
	defer stream.Close()
	return forwardAnswer(stream, emit)
}

func forwardAnswer(stream *openai.ChatCompletionStream, emit EmitFunc) (isTruncated bool, err error) {
	var filter reasoningFilter
	for {
		chunk, err := stream.Recv()
		if errors.Is(err, io.EOF) {
			return false, errors.New("completion ended without a finish_reason")
		}
		if err != nil {
			return false, fmt.Errorf("read completion: %w", err)
		}
		if len(chunk.Choices) == 0 {
			continue
		}
		choice := chunk.Choices[0]
		if text := filter.extractAnswer(choice.Delta.Content); text != "" {
			if err := emit(text); err != nil {
				return false, err
			}
		}
		if choice.FinishReason != "" {
			return choice.FinishReason == openai.FinishReasonLength, checkFinish(choice.FinishReason, filter.hasAnswerStarted)
		}
	}
}

func checkFinish(reason openai.FinishReason, hasText bool) error {
	if reason != openai.FinishReasonStop && reason != openai.FinishReasonLength {
		return fmt.Errorf("completion ended with finish_reason %q", reason)
	}
	if !hasText {
		return errors.New("completion has no text")
	}
	return nil
}
