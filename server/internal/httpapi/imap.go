package httpapi

import (
	"context"
	"errors"

	"github.com/google/uuid"

	"dialpost.example/server/internal/httpapi/generated"
	"dialpost.example/server/internal/imapsync"
	"dialpost.example/server/internal/provider"
)

func (s *Server) AddAccount(ctx context.Context, request generated.AddAccountRequestObject) (generated.AddAccountResponseObject, error) {
	account := imapsync.NewAccount{ID: request.Body.ID, Address: request.Body.Address, Settings: toProviderSettings(request.Body.Connection)}
	result, err := s.buildConnectionResult(ctx, account.ID, s.IMAP.AddAccount(ctx, getUserID(ctx), account))
	return generated.AddAccount200JSONResponse(result), err
}

func (s *Server) UpdateAccountConnection(ctx context.Context, request generated.UpdateAccountConnectionRequestObject) (generated.UpdateAccountConnectionResponseObject, error) {
	err := s.IMAP.UpdateConnection(ctx, getUserID(ctx), request.ID, toProviderSettings(*request.Body))
	result, err := s.buildConnectionResult(ctx, request.ID, err)
	return generated.UpdateAccountConnection200JSONResponse(result), err
}

func (s *Server) GetAccountServers(ctx context.Context, request generated.GetAccountServersRequestObject) (generated.GetAccountServersResponseObject, error) {
	imapServer, smtpServer, err := s.IMAP.GetServers(ctx, getUserID(ctx), request.ID)
	return generated.GetAccountServers200JSONResponse{Imap: toMailServer(imapServer), SMTP: toMailServer(smtpServer)}, err
}

func (s *Server) RemoveAccount(ctx context.Context, request generated.RemoveAccountRequestObject) (generated.RemoveAccountResponseObject, error) {
	return generated.RemoveAccount204Response{}, s.IMAP.RemoveAccount(ctx, getUserID(ctx), request.ID)
}

func (s *Server) SyncAccount(ctx context.Context, request generated.SyncAccountRequestObject) (generated.SyncAccountResponseObject, error) {
	return generated.SyncAccount202Response{}, s.IMAP.RequestSync(ctx, getUserID(ctx), request.ID)
}

// buildConnectionResult reports a failed connection test as a result, and passes any other saveErr on.
func (s *Server) buildConnectionResult(ctx context.Context, accountID uuid.UUID, saveErr error) (generated.ConnectionResult, error) {
	if connectError, isConnectError := errors.AsType[*provider.ConnectError](saveErr); isConnectError {
		result := generated.ConnectionResult{Status: generated.AccountStatusUnreachable, Failure: &generated.ConnectionFailure{
			Side: generated.ConnectionSide(connectError.Side), Reason: generated.ConnectionFailureReason(connectError.Reason),
		}}
		if provider.IsLoginRefused(connectError) {
			result.Status = generated.AccountStatusAuthFailed
		}
		return result, nil
	}
	if saveErr != nil {
		return generated.ConnectionResult{}, saveErr
	}
	account, err := s.Mails.GetAccountSummary(ctx, getUserID(ctx), accountID)
	return generated.ConnectionResult{Status: generated.AccountStatusOk, Account: new(toAccount(account))}, err
}

func toProviderSettings(connection generated.AccountConnection) provider.Settings {
	toServer := func(server generated.MailServer) provider.Server {
		return provider.Server{Host: server.Host, Port: server.Port, Security: provider.Security(server.Security), Username: server.Username}
	}
	return provider.Settings{IMAP: toServer(connection.Servers.Imap), SMTP: toServer(connection.Servers.SMTP), Password: connection.Password}
}

func toMailServer(server provider.Server) generated.MailServer {
	return generated.MailServer{Host: server.Host, Port: server.Port, Security: generated.TransportSecurity(server.Security), Username: server.Username}
}
