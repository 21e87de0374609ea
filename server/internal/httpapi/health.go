package httpapi

import (
	"context"
	"log/slog"

	"dialpost.example/server/internal/apperror"
	"dialpost.example/server/internal/httpapi/generated"
)

func (s *Server) GetLiveness(context.Context, generated.GetLivenessRequestObject) (generated.GetLivenessResponseObject, error) {
	return generated.GetLiveness204Response{}, nil
}

func (s *Server) GetReadiness(ctx context.Context, _ generated.GetReadinessRequestObject) (generated.GetReadinessResponseObject, error) {
	if err := s.CheckReadiness(ctx); err != nil {
		slog.WarnContext(ctx, "check readiness", "error", err)
		return nil, apperror.New(apperror.Unavailable, "notReady", "a dependency does not answer; the log names it")
	}
	return generated.GetReadiness204Response{}, nil
}

func (s *Server) GetServiceInfo(context.Context, generated.GetServiceInfoRequestObject) (generated.GetServiceInfoResponseObject, error) {
	return generated.GetServiceInfo200JSONResponse{HomeDomain: s.HomeDomain}, nil
}
