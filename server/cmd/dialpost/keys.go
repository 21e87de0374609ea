package main

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"dialpost.example/server/internal/app"
	"dialpost.example/server/internal/encryption"
)

func manageKeys(ctx context.Context, instance *app.App, arguments []string) error {
	switch {
	case slices.Equal(arguments, []string{"check"}):
		return checkKeyUse(ctx, instance)
	case slices.Equal(arguments, []string{"reencrypt"}):
		return reencryptData(ctx, instance)
	default:
		return errors.New(usage)
	}
}

// reencryptData does the objects first, because the key check at start-up reads only a column.
func reencryptData(ctx context.Context, instance *app.App) error {
	if err := instance.Blobs.ReencryptObjects(ctx); err != nil {
		return err
	}
	if err := encryption.ReencryptColumns(instance.DB.WithContext(ctx), &instance.Config.Keyring); err != nil {
		return err
	}
	return checkKeyUse(ctx, instance)
}

// checkKeyUse prints what needs a key other than the current one, and fails if anything does.
func checkKeyUse(ctx context.Context, instance *app.App) error {
	keyring := &instance.Config.Keyring
	columnCounts, columnErr := encryption.CountOutdatedValues(instance.DB.WithContext(ctx), keyring)
	objectCounts, objectErr := instance.Blobs.CountOutdatedObjects(ctx)
	if err := errors.Join(columnErr, objectErr); err != nil {
		return err
	}
	counts := slices.Concat(columnCounts, objectCounts)
	for _, count := range counts {
		fmt.Printf("%s: %d under key %d\n", count.Location, count.ValueCount, count.KeyVersion)
	}
	if len(counts) > 0 {
		return fmt.Errorf("some data is not under the current key %d: keep the keys listed above", keyring.GetCurrentVersion())
	}
	fmt.Printf("All data is under key %d.\n", keyring.GetCurrentVersion())
	return nil
}
