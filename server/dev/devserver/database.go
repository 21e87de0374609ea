package devserver

import (
	"context"
	"errors"
	"fmt"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const missingDatabaseCode = "3D000"

// EnsureDatabase creates the database that databaseURL names, if it is missing, and returns its name.
func EnsureDatabase(ctx context.Context, databaseURL string) (string, error) {
	settings, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return "", fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	err = runStatement(ctx, settings, "SELECT 1")
	if postgresError, ok := errors.AsType[*pgconn.PgError](err); ok && postgresError.Code == missingDatabaseCode {
		maintenanceSettings := settings.Copy()
		maintenanceSettings.Database = "postgres"
		err = runStatement(ctx, maintenanceSettings, "CREATE DATABASE "+pgx.Identifier{settings.Database}.Sanitize())
	}
	if err != nil {
		cause := strings.Join(strings.Fields(err.Error()), " ")
		return "", fmt.Errorf("cannot use PostgreSQL: start it, or set DATABASE_URL to a server where you may create databases (%s)", cause)
	}
	return settings.Database, nil
}

func runStatement(ctx context.Context, settings *pgx.ConnConfig, statement string) error {
	connection, err := pgx.ConnectConfig(ctx, settings)
	if err != nil {
		return err
	}
	_, err = connection.Exec(ctx, statement)
	return errors.Join(err, connection.Close(ctx))
}
