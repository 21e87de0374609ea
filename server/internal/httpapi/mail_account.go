package httpapi

import (
	"context"

	"dialpost.example/server/internal/httpapi/generated"
	"dialpost.example/server/internal/mail"
)

func (s *Server) ListAccounts(ctx context.Context, _ generated.ListAccountsRequestObject) (generated.ListAccountsResponseObject, error) {
	accounts, err := s.Mails.ListAccounts(ctx, getUserID(ctx))
	return generated.ListAccounts200JSONResponse{Items: convertAll(accounts, toAccount)}, err
}

func (s *Server) UpdateAccountIdentity(ctx context.Context, request generated.UpdateAccountIdentityRequestObject) (generated.UpdateAccountIdentityResponseObject, error) {
	account, err := s.Mails.UpdateIdentity(ctx, getUserID(ctx), request.ID, request.Body.DisplayName, request.Body.Signature)
	return generated.UpdateAccountIdentity200JSONResponse(toAccount(account)), err
}

func (s *Server) ListFolders(ctx context.Context, request generated.ListFoldersRequestObject) (generated.ListFoldersResponseObject, error) {
	folders, err := s.Mails.ListFolders(ctx, getUserID(ctx), request.ID)
	return generated.ListFolders200JSONResponse{Items: convertAll(folders, toMailFolder)}, err
}

func (s *Server) SuggestCorrespondents(ctx context.Context, request generated.SuggestCorrespondentsRequestObject) (generated.SuggestCorrespondentsResponseObject, error) {
	contacts, err := s.Mails.SuggestCorrespondents(ctx, getUserID(ctx), getValue(request.Params.Q))
	return generated.SuggestCorrespondents200JSONResponse{Items: convertAll(contacts, toMailAddress)}, err
}

func toAccount(account mail.AccountSummary) generated.Account {
	converted := generated.Account{
		ID:          account.ID,
		Kind:        generated.AccountKind(account.Kind),
		Address:     account.Address,
		DisplayName: account.DisplayName,
		Signature:   account.Signature,
		Status:      generated.AccountStatus(account.Status),
		UnreadCount: account.UnreadCount,
		LastSyncAt:  account.LastSyncAt,
	}
	if account.ImportTotal != nil {
		converted.ImportProgress = &generated.ImportProgress{ImportedCount: account.ImportedCount, TotalCount: *account.ImportTotal}
	}
	return converted
}

func toMailFolder(folder mail.FolderSummary) generated.Folder {
	return generated.Folder{
		ID:          folder.ID,
		AccountID:   folder.AccountID,
		Role:        generated.FolderRole(folder.Role),
		Name:        folder.Name,
		UnreadCount: folder.UnreadCount,
	}
}
