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
		err = runOnDatabaseName(ctx, settings, "CREATE DATABASE %s")
	}
	if err != nil {
		cause := strings.Join(strings.Fields(err.Error()), " ")
		return "", fmt.Errorf("cannot use PostgreSQL: start it, or set DATABASE_URL to a server where you may create databases (%s)", cause)
	}
	return settings.Database, nil
}

// DropDatabase deletes the database that databaseURL names.
func DropDatabase(ctx context.Context, databaseURL string) error {
	settings, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return err
	}
	return runOnDatabaseName(ctx, settings, "DROP DATABASE %s WITH (FORCE)")
}

// runOnDatabaseName runs statementFormat, with the database's name in it, from the "postgres" database.
func runOnDatabaseName(ctx context.Context, settings *pgx.ConnConfig, statementFormat string) error {
	maintenanceSettings := settings.Copy()
	maintenanceSettings.Database = "postgres"
	return runStatement(ctx, maintenanceSettings, fmt.Sprintf(statementFormat, pgx.Identifier{settings.Database}.Sanitize()))
}

func runStatement(ctx context.Context, settings *pgx.ConnConfig, statement string) error {
	connection, err := pgx.ConnectConfig(ctx, settings)
	if err != nil {
		return err
	}
	_, err = connection.Exec(ctx, statement)
	return errors.Join(err, connection.Close(ctx))
}
