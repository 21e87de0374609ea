package localservice

import (
	"context"
	"errors"
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"strings"
	"syscall"

	"github.com/jackc/pgx/v5"
)

// PostgreSQL is a private server, for a test that has to restart it.
type PostgreSQL struct {
	*Process
	URL string
}

// StartPostgreSQL creates a cluster in a temporary directory and runs it. Call Close afterwards.
func StartPostgreSQL(ctx context.Context) (*PostgreSQL, error) {
	binaryDirectory, err := exec.CommandContext(ctx, "pg_config", "--bindir").Output()
	if err != nil {
		return nil, fmt.Errorf("run pg_config, which comes with PostgreSQL: %w", err)
	}
	owner, err := findServiceUser()
	if err != nil {
		return nil, err
	}
	credential, credentialErr := getCredential(owner)
	directory, directoryErr := os.MkdirTemp("", "postgresql-")
	ports, portsErr := FindFreePorts(ctx, 1)
	if err := errors.Join(credentialErr, directoryErr, portsErr, changeOwner(directory, owner)); err != nil {
		return nil, err
	}
	getProgram := func(name string) string { return filepath.Join(strings.TrimSpace(string(binaryDirectory)), name) }

	initialise := exec.CommandContext(ctx, getProgram("initdb"), "--auth=trust", "--username=dialpost", "--encoding=UTF8", "--no-locale", "--no-sync", "data")
	initialise.Dir, initialise.SysProcAttr = directory, &syscall.SysProcAttr{Credential: credential}
	if output, err := initialise.CombinedOutput(); err != nil {
		return nil, fmt.Errorf("run initdb: %w\n%s", err, output)
	}
	server := &PostgreSQL{URL: "postgres://dialpost@127.0.0.1:" + ports[0] + "/postgres"}
	server.Process = &Process{
		Program:    getProgram("postgres"),
		Arguments:  []string{"-D", "data", "-h", "127.0.0.1", "-p", ports[0], "-k", ""},
		Directory:  directory,
		Credential: credential,
		LogPath:    filepath.Join(directory, "postgresql.log"),
		CheckReady: server.checkConnection,
	}
	return server, server.Start(ctx)
}

func (p *PostgreSQL) checkConnection(ctx context.Context) error {
	connection, err := pgx.Connect(ctx, p.URL)
	if err != nil {
		return err
	}
	return connection.Close(ctx)
}

// Crash stops the server without a checkpoint, so that the next start has to recover from the log.
func (p *PostgreSQL) Crash() {
	p.Stop(syscall.SIGQUIT)
}

// Close stops the server and deletes its data.
func (p *PostgreSQL) Close() error {
	p.Crash()
	return os.RemoveAll(p.Directory)
}
