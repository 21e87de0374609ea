package localservice

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"maps"
	"net/url"
	"os"
	"os/exec"
	"path/filepath"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"golang.org/x/sync/errgroup"

	"dialpost.example/server/dev/devserver"
)

// Deployment is the production binary with a new database, real Redis and SeaweedFS. The operator's
// gateways are stand-ins in this process.
type Deployment struct {
	// Directory is temporary, and outside the checkout.
	Directory string
	Redis     *Redis
	SeaweedFS *SeaweedFS
	StandIns  *devserver.StandIns
	// Settings are the environment variables of the instances that start next.
	Settings map[string]string

	cleanups []func() error
}

// Instance is one "dialpost serve" process.
type Instance struct {
	*Process
	devserver.Addresses
}

// StartDeployment builds the binary and starts what it depends on. TEST_DATABASE_URL names the
// PostgreSQL server; the default is the local socket. Call Close afterwards.
func StartDeployment(ctx context.Context) (*Deployment, error) {
	directory, err := os.MkdirTemp("", "dialpost-")
	if err != nil {
		return nil, err
	}
	d := &Deployment{Directory: directory}
	d.cleanups = append(d.cleanups, func() error { return os.RemoveAll(directory) })
	// The linker works while the object store waits for its own parts to connect.
	var group errgroup.Group
	group.Go(func() error { return d.buildBinary(ctx) })
	group.Go(func() error { return d.startDependencies(ctx) })
	if err := group.Wait(); err != nil {
		return nil, errors.Join(err, d.Close())
	}
	return d, nil
}

func (d *Deployment) startDependencies(ctx context.Context) error {
	if err := d.startStandIns(); err != nil {
		return err
	}
	if err := d.startStores(ctx); err != nil {
		return err
	}
	return d.CreateDatabase(ctx)
}

// Close stops every process, and deletes the databases and the directory.
func (d *Deployment) Close() error {
	var errs []error
	for _, cleanup := range slices.Backward(d.cleanups) {
		errs = append(errs, cleanup())
	}
	return errors.Join(errs...)
}

func (d *Deployment) killOnClose(process *Process) {
	d.cleanups = append(d.cleanups, func() error {
		process.Kill()
		return nil
	})
}

// GetBinaryPath returns the path of the production binary.
func (d *Deployment) GetBinaryPath() string {
	return filepath.Join(d.Directory, "dialpost")
}

func (d *Deployment) buildBinary(ctx context.Context) error {
	output, err := exec.CommandContext(ctx, "go", "build", "-o", d.GetBinaryPath(), "dialpost.example/server/cmd/dialpost").CombinedOutput()
	if err != nil {
		return fmt.Errorf("build server: %w\n%s", err, output)
	}
	return nil
}

func (d *Deployment) startStandIns() (err error) {
	if d.StandIns, err = devserver.StartStandIns(filepath.Join(d.Directory, "stand-ins")); err != nil {
		return err
	}
	d.cleanups = append(d.cleanups, func() error {
		d.StandIns.Close()
		return nil
	})
	d.Settings = d.StandIns.GetSettings()
	return nil
}

func (d *Deployment) startStores(ctx context.Context) (err error) {
	if d.Redis, err = StartRedis(ctx, d.Directory); err != nil {
		return err
	}
	d.killOnClose(d.Redis.Process)
	if d.SeaweedFS, err = StartSeaweedFS(ctx, d.Directory); err != nil {
		return err
	}
	d.killOnClose(d.SeaweedFS.Process)
	maps.Copy(d.Settings, map[string]string{
		"REDIS_URL":            "redis://" + d.Redis.Address,
		"S3_ENDPOINT":          d.SeaweedFS.Config.Endpoint,
		"S3_BUCKET":            d.SeaweedFS.Config.Bucket,
		"S3_ACCESS_KEY_ID":     d.SeaweedFS.Config.AccessKeyID,
		"S3_SECRET_ACCESS_KEY": d.SeaweedFS.Config.SecretAccessKey,
	})
	return nil
}

// CreateDatabase creates an empty database and points Settings at it.
func (d *Deployment) CreateDatabase(ctx context.Context) error {
	databaseURL, err := url.Parse(cmp.Or(os.Getenv("TEST_DATABASE_URL"), "postgres:///postgres"))
	if err != nil {
		return fmt.Errorf("parse TEST_DATABASE_URL: %w", err)
	}
	databaseURL.Path = "/dialpost_" + strings.ReplaceAll(uuid.NewString(), "-", "")
	if _, err := devserver.EnsureDatabase(ctx, databaseURL.String()); err != nil {
		return err
	}
	d.Settings["DATABASE_URL"] = databaseURL.String()
	d.cleanups = append(d.cleanups, func() error { return devserver.DropDatabase(context.WithoutCancel(ctx), databaseURL.String()) })
	return nil
}

// GetEnvironment returns Settings as NAME=value entries.
func (d *Deployment) GetEnvironment() []string {
	var environment []string
	for name, value := range d.Settings {
		environment = append(environment, name+"="+value)
	}
	return environment
}

// StartInstance runs the binary with the current Settings, on free ports.
func (d *Deployment) StartInstance(ctx context.Context) (*Instance, error) {
	ports, err := FindFreePorts(ctx, 4)
	if err != nil {
		return nil, err
	}
	const host = "127.0.0.1:"
	api, lmtp, console, metrics := host+ports[0], host+ports[1], host+ports[2], host+ports[3]
	scheme := "http://"
	if d.Settings["TLS_CERT_FILE"] != "" {
		scheme = "https://"
	}
	instance := &Instance{
		Addresses: devserver.Addresses{URL: scheme + api, LMTPAddress: lmtp, ConsoleURL: scheme + console, MetricsURL: "http://" + metrics},
		Process: &Process{
			Program:   d.GetBinaryPath(),
			Arguments: []string{"serve"},
			Environment: append(d.GetEnvironment(),
				"HTTP_ADDR="+api, "LMTP_ADDR="+lmtp, "CONSOLE_ADDR="+console, "METRICS_ADDR="+metrics, "PUBLIC_URL="+scheme+api),
			Directory:  d.Directory,
			LogPath:    filepath.Join(d.Directory, "instance-"+ports[0]+".log"),
			CheckReady: NewPortCheck(metrics),
		},
	}
	if err := instance.Start(ctx); err != nil {
		return nil, err
	}
	d.killOnClose(instance.Process)
	return instance, nil
}

// ExecuteSQL runs a statement on the deployment's database, for set-up that the API does not offer.
func (d *Deployment) ExecuteSQL(ctx context.Context, statement string, arguments ...any) error {
	connection, err := pgx.Connect(ctx, d.Settings["DATABASE_URL"])
	if err != nil {
		return err
	}
	_, err = connection.Exec(ctx, statement, arguments...)
	return errors.Join(err, connection.Close(ctx))
}
