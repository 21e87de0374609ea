package httpapi

import (
	"context"

	"dialpost.example/server/internal/httpapi/generated"
	"dialpost.example/server/internal/vault"
)

func (s *Server) GetVaultStatus(ctx context.Context, _ generated.GetVaultStatusRequestObject) (generated.GetVaultStatusResponseObject, error) {
	status, err := s.Vaults.FindStatus(ctx, getUserID(ctx))
	if status == nil {
		return generated.GetVaultStatus200JSONResponse{}, err
	}
	return generated.GetVaultStatus200JSONResponse{Vault: new(toVault(*status))}, nil
}

func (s *Server) CreateVault(ctx context.Context, request generated.CreateVaultRequestObject) (generated.CreateVaultResponseObject, error) {
	status, err := s.Vaults.Create(ctx, getUserID(ctx), toVaultCredentials(*request.Body))
	return generated.CreateVault201JSONResponse(toVault(status)), err
}

func (s *Server) ResetVault(ctx context.Context, _ generated.ResetVaultRequestObject) (generated.ResetVaultResponseObject, error) {
	return generated.ResetVault204Response{}, s.Vaults.Reset(ctx, getUserID(ctx))
}

func (s *Server) UnlockVault(ctx context.Context, request generated.UnlockVaultRequestObject) (generated.UnlockVaultResponseObject, error) {
	unlocked, err := s.Vaults.Unlock(ctx, getUserID(ctx), request.Body.AuthenticationKey)
	return generated.UnlockVault200JSONResponse{VaultID: unlocked.ID, Secret: unlocked.Secret, WrappedKey: unlocked.WrappedKey}, err
}

func (s *Server) ChangeVaultPin(ctx context.Context, request generated.ChangeVaultPinRequestObject) (generated.ChangeVaultPinResponseObject, error) {
	err := s.Vaults.ChangePIN(ctx, getUserID(ctx), request.Body.AuthenticationKey, toVaultCredentials(request.Body.Credentials))
	return generated.ChangeVaultPin204Response{}, err
}

func toVault(status vault.Status) generated.Vault {
	return generated.Vault{ID: status.ID, Salt: status.Salt, RetryAfterSeconds: toSeconds(status.RetryAfter)}
}

func toVaultCredentials(credentials generated.VaultCredentials) vault.Credentials {
	return vault.Credentials{
		Salt: credentials.Salt, AuthenticationKey: credentials.AuthenticationKey,
		Secret: credentials.Secret, WrappedKey: credentials.WrappedKey,
	}
}
