package testenv

import (
	"cmp"
	"context"
	"database/sql"
	"net/url"
	"os"
	"strconv"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"

	"dialpost.example/server/internal/database"
	"dialpost.example/server/migrations"
)

// CreateDatabase returns the URL of a new, migrated database, which is dropped when the test passes.
// TEST_DATABASE_URL names the PostgreSQL server; the default is the local socket.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	serverURL := cmp.Or(os.Getenv("TEST_DATABASE_URL"), "postgres:///postgres")
	connection, err := pgx.Connect(t.Context(), serverURL)
	require.NoError(t, err, "PostgreSQL is unreachable: start it, or set TEST_DATABASE_URL")
	server := connection.Config()
	require.NoError(t, connection.Close(t.Context()))

	// The host goes in the query, where a socket directory is also valid.
	return pgtestdb.Custom(t, pgtestdb.Config{
		DriverName:                "pgx",
		Host:                      "localhost",
		Port:                      strconv.Itoa(int(server.Port)),
		User:                      server.User,
		Password:                  server.Password,
		Database:                  server.Database,
		Options:                   url.Values{"host": {server.Host}}.Encode(),
		TestRole:                  &pgtestdb.Role{Username: server.User, Password: server.Password},
		ForceTerminateConnections: true,
	}, migrator{}).URL()
}

type migrator struct{}

func (migrator) Hash() (string, error) {
	return common.HashDirs(migrations.Files, "*.sql", ".")
}

func (migrator) Migrate(ctx context.Context, pool *sql.DB, _ pgtestdb.Config) error {
	return database.Migrate(ctx, pool)
}
