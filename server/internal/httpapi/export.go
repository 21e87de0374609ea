package httpapi

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"

	"dialpost.example/server/internal/export"
	"dialpost.example/server/internal/httpapi/generated"
)

func (s *Server) ExportData(ctx context.Context, request generated.ExportDataRequestObject) (generated.ExportDataResponseObject, error) {
	c := getGinContext(ctx)
	c.Header("Content-Type", "application/zip")
	c.Header("Content-Disposition", fmt.Sprintf(`attachment; filename="dialpost-%s.zip"`, request.Kind))
	err := s.Exports.WriteArchive(ctx, getUserID(ctx), export.Kind(request.Kind), c.Writer)
	if err != nil && c.Writer.Written() {
		slog.WarnContext(ctx, "export data", "error", err)
		panic(http.ErrAbortHandler) // Breaks the connection, so that the client sees a failed download.
	}
	return nil, err
}
