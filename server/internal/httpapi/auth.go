package httpapi

import (
	"context"

	"dialpost.example/server/internal/auth"
	"dialpost.example/server/internal/httpapi/generated"
)

func (s *Server) SendCode(ctx context.Context, request generated.SendCodeRequestObject) (generated.SendCodeResponseObject, error) {
	err := s.Auth.SendCode(ctx, request.Body.Phone, getClientIP(ctx))
	return generated.SendCode200JSONResponse{
		ExpiresInSeconds:   int(auth.CodeLifetime.Seconds()),
		ResendAfterSeconds: int(auth.ResendDelay.Seconds()),
	}, err
}

func (s *Server) VerifyCode(ctx context.Context, request generated.VerifyCodeRequestObject) (generated.VerifyCodeResponseObject, error) {
	signIn, err := s.Auth.VerifyCode(ctx, request.Body.Phone, request.Body.Code, getValue(request.Body.DeviceName))
	return generated.VerifyCode200JSONResponse(s.toSignIn(signIn)), err
}

func (s *Server) VerifyCarrierToken(ctx context.Context, request generated.VerifyCarrierTokenRequestObject) (generated.VerifyCarrierTokenResponseObject, error) {
	signIn, err := s.Auth.VerifyCarrierToken(ctx, auth.CarrierTokenRequest{
		Token:      request.Body.Token,
		TypedPhone: getValue(request.Body.Phone),
		DeviceName: getValue(request.Body.DeviceName),
		ClientIP:   getClientIP(ctx),
	})
	return generated.VerifyCarrierToken200JSONResponse(s.toSignIn(signIn)), err
}

func (s *Server) SignOut(ctx context.Context, _ generated.SignOutRequestObject) (generated.SignOutResponseObject, error) {
	return generated.SignOut204Response{}, s.Auth.RevokeSession(ctx, getUserID(ctx), getSession(ctx).ID)
}

func (s *Server) ListSessions(ctx context.Context, _ generated.ListSessionsRequestObject) (generated.ListSessionsResponseObject, error) {
	sessions, err := s.Auth.ListSessions(ctx, getUserID(ctx))
	items := convertAll(sessions, func(session auth.Session) generated.Session {
		return generated.Session{
			ID:         session.ID,
			DeviceName: session.DeviceName,
			CreatedAt:  session.CreatedAt,
			LastUsedAt: session.LastUsedAt,
			IsCurrent:  session.ID == getSession(ctx).ID,
		}
	})
	return generated.ListSessions200JSONResponse{Items: items}, err
}

func (s *Server) RevokeSession(ctx context.Context, request generated.RevokeSessionRequestObject) (generated.RevokeSessionResponseObject, error) {
	return generated.RevokeSession204Response{}, s.Auth.RevokeSession(ctx, getUserID(ctx), request.ID)
}

func (s *Server) toSignIn(signIn auth.SignIn) generated.SignIn {
	return generated.SignIn{Token: signIn.Token, User: s.toUser(signIn.User), PreviousAccountDetached: signIn.PreviousAccountDetached}
}
