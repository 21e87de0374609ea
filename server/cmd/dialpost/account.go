package main

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"dialpost.example/server/internal/app"
)

func manageAccount(ctx context.Context, instance *app.App, arguments []string) error {
	switch {
	case len(arguments) == 2 && arguments[0] == "list-detached":
		return printDetachedAccounts(ctx, instance, arguments[1])
	case len(arguments) == 3 && arguments[0] == "restore":
		return restoreAccount(ctx, instance, arguments[1], arguments[2])
	default:
		return errors.New(usage)
	}
}

func printDetachedAccounts(ctx context.Context, instance *app.App, phoneText string) error {
	accounts, err := instance.Auth.ListDetachedUsers(ctx, phoneText)
	if err == nil && len(accounts) == 0 {
		return errors.New("no detached account had that number")
	}
	for _, account := range accounts {
		fmt.Printf("%s  created %s  detached %s  %d bytes\n",
			account.ID, account.CreatedAt.Format(time.DateOnly), account.DetachedAt.Format(time.DateOnly), account.StorageUsedBytes)
	}
	return err
}

func restoreAccount(ctx context.Context, instance *app.App, idText, phoneText string) error {
	userID, err := uuid.Parse(idText)
	if err != nil {
		return fmt.Errorf("parse ID %q: %w", idText, err)
	}
	if err := instance.Auth.RestoreUser(ctx, userID, phoneText); err != nil {
		return err
	}
	return instance.Operators.RecordAction(ctx, "(command line)", "Restored an account", userID.String())
}
