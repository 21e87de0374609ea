package httpapi

import (
	"context"

	"dialpost.example/server/internal/httpapi/generated"
	"dialpost.example/server/internal/support"
)

func (s *Server) ListSupportMessages(ctx context.Context, request generated.ListSupportMessagesRequestObject) (generated.ListSupportMessagesResponseObject, error) {
	page, err := s.Support.ListMessages(ctx, getUserID(ctx), toPageRequest(request.Params.Cursor, request.Params.Limit))
	return generated.ListSupportMessages200JSONResponse{Items: convertAll(page.Items, toSupportMessage), NextCursor: page.NextCursor}, err
}

func (s *Server) SendSupportMessage(ctx context.Context, request generated.SendSupportMessageRequestObject) (generated.SendSupportMessageResponseObject, error) {
	return generated.SendSupportMessage204Response{}, s.Support.SendMessage(ctx, getUserID(ctx), request.Body.ID, request.Body.Text)
}

func (s *Server) GetSupportUnreadCount(ctx context.Context, _ generated.GetSupportUnreadCountRequestObject) (generated.GetSupportUnreadCountResponseObject, error) {
	unreadCount, err := s.Support.GetUnreadCount(ctx, getUserID(ctx))
	return generated.GetSupportUnreadCount200JSONResponse{UnreadCount: unreadCount}, err
}

func (s *Server) MarkSupportMessagesRead(ctx context.Context, _ generated.MarkSupportMessagesReadRequestObject) (generated.MarkSupportMessagesReadResponseObject, error) {
	return generated.MarkSupportMessagesRead204Response{}, s.Support.MarkRead(ctx, getUserID(ctx))
}

func (s *Server) SendFeedback(ctx context.Context, request generated.SendFeedbackRequestObject) (generated.SendFeedbackResponseObject, error) {
	err := s.Support.SendFeedback(ctx, getUserID(ctx), request.Body.ID, request.Body.Text, request.Body.ScreenshotFileID)
	return generated.SendFeedback204Response{}, err
}

func toSupportMessage(message support.Message) generated.SupportMessage {
	return generated.SupportMessage{ID: message.ID, Sender: generated.SupportSender(message.Sender), Text: message.Text, CreatedAt: message.CreatedAt}
}
