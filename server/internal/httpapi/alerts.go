package httpapi

import (
	"context"

	"dialpost.example/server/internal/httpapi/generated"
)

func (s *Server) RegisterPushToken(ctx context.Context, request generated.RegisterPushTokenRequestObject) (generated.RegisterPushTokenResponseObject, error) {
	return generated.RegisterPushToken204Response{}, s.Alerts.RegisterToken(ctx, getSession(ctx).ID, request.Body.Token)
}

func (s *Server) UnregisterPushToken(ctx context.Context, _ generated.UnregisterPushTokenRequestObject) (generated.UnregisterPushTokenResponseObject, error) {
	return generated.UnregisterPushToken204Response{}, s.Alerts.UnregisterToken(ctx, getSession(ctx).ID)
}
