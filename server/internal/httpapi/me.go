package httpapi

import (
	"context"

	"dialpost.example/server/internal/httpapi/generated"
	"dialpost.example/server/internal/phone"
	"dialpost.example/server/internal/user"
)

func (s *Server) GetMe(ctx context.Context, _ generated.GetMeRequestObject) (generated.GetMeResponseObject, error) {
	me, err := s.Users.Get(ctx, getUserID(ctx))
	return generated.GetMe200JSONResponse(s.toUser(me)), err
}

func (s *Server) UpdateMe(ctx context.Context, request generated.UpdateMeRequestObject) (generated.UpdateMeResponseObject, error) {
	me, err := s.Users.UpdateSettings(ctx, getUserID(ctx), user.Settings{SMSAlert: request.Body.SmsAlert, PushAlert: request.Body.PushAlert})
	return generated.UpdateMe200JSONResponse(s.toUser(me)), err
}

func (s *Server) DeleteMe(ctx context.Context, request generated.DeleteMeRequestObject) (generated.DeleteMeResponseObject, error) {
	return generated.DeleteMe204Response{}, s.Users.Delete(ctx, getUserID(ctx), request.Body.Phone)
}

func (s *Server) toUser(account user.User) generated.User {
	return generated.User{
		ID:                account.ID,
		Phone:             account.Phone,
		HomeAddress:       phone.FormatHomeAddress(account.Phone, s.HomeDomain),
		IsCarrierCustomer: account.IsCarrierCustomer,
		AiBeta:            generated.AiBetaStatus(account.AIBeta),
		StorageUsedBytes:  account.StorageUsedBytes,
		StorageQuotaBytes: account.StorageQuotaBytes,
		SmsAlert:          account.SMSAlert,
		PushAlert:         account.PushAlert,
		CreatedAt:         account.CreatedAt,
	}
}
