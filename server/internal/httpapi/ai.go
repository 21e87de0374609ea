package httpapi

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/gin-gonic/gin"

	"dialpost.example/server/internal/ai"
	"dialpost.example/server/internal/httpapi/generated"
)

func (s *Server) JoinAiBeta(ctx context.Context, _ generated.JoinAiBetaRequestObject) (generated.JoinAiBetaResponseObject, error) {
	me, err := s.AI.JoinBeta(ctx, getUserID(ctx))
	return generated.JoinAiBeta200JSONResponse(s.toUser(me)), err
}

func (s *Server) WriteMailWithAi(ctx context.Context, request generated.WriteMailWithAiRequestObject) (generated.WriteMailWithAiResponseObject, error) {
	return nil, streamAnswer(ctx, func(emit ai.EmitFunc) (bool, error) {
		return s.AI.WriteMail(ctx, getUserID(ctx), request.Body.Prompt, ai.Tone(request.Body.Tone), emit)
	})
}

func (s *Server) SummariseMailWithAi(ctx context.Context, request generated.SummariseMailWithAiRequestObject) (generated.SummariseMailWithAiResponseObject, error) {
	return nil, streamAnswer(ctx, func(emit ai.EmitFunc) (bool, error) {
		return s.AI.SummariseMail(ctx, getUserID(ctx), request.Body.MailID, emit)
	})
}

func (s *Server) ReplyToMailWithAi(ctx context.Context, request generated.ReplyToMailWithAiRequestObject) (generated.ReplyToMailWithAiResponseObject, error) {
	return nil, streamAnswer(ctx, func(emit ai.EmitFunc) (bool, error) {
		return s.AI.DraftReply(ctx, getUserID(ctx), request.Body.MailID, emit)
	})
}

// streamAnswer writes what generate emits as the whole response. A failure before the first piece
// is returned, to become a problem; a later one becomes an error chunk.
func streamAnswer(ctx context.Context, generate func(emit ai.EmitFunc) (isTruncated bool, err error)) error {
	c := getGinContext(ctx)
	isTruncated, err := generate(func(text string) error {
		return writeChunk(c, generated.AiChunk{Type: generated.AiChunkTypeText, Text: &text})
	})
	switch {
	case err == nil:
		return writeChunk(c, generated.AiChunk{Type: generated.AiChunkTypeDone, IsTruncated: &isTruncated})
	case c.Writer.Written():
		return writeChunk(c, generated.AiChunk{Type: generated.AiChunkTypeError})
	default:
		return err
	}
}

func writeChunk(c *gin.Context, chunk generated.AiChunk) error {
	data, err := json.Marshal(chunk)
	if err != nil {
		return err
	}
	c.Header("Content-Type", "text/event-stream")
	c.Header("X-Accel-Buffering", "no") // Tells a proxy not to buffer the stream.
	if _, err := fmt.Fprintf(c.Writer, "data: %s\n\n", data); err != nil {
		return err
	}
	c.Writer.Flush()
	return nil
}
