package localservice

import (
	"context"
	"errors"
	"os"
	"path/filepath"
	"strconv"
	"strings"

	"github.com/aws/aws-sdk-go-v2/service/s3"
	"golang.org/x/sync/errgroup"

	"dialpost.example/server/internal/blob"
)

const seaweedIdentities = `{"identities": [{"name": "dev", "actions": ["Admin", "Read", "Write", "List"],
	"credentials": [{"accessKey": "dev", "secretKey": "dev"}]}]}`

var seaweedPortFlags = []string{
	"s3.port", "s3.port.grpc", "master.port", "master.port.grpc", "volume.port", "volume.port.grpc", "filer.port", "filer.port.grpc",
}

// SeaweedFS is a real S3 store with one bucket.
type SeaweedFS struct {
	*Process
	// Config points a blob.Store at the bucket.
	Config blob.Config
}

// StartSeaweedFS runs "weed server" with its data and its log in directory.
func StartSeaweedFS(ctx context.Context, directory string) (*SeaweedFS, error) {
	dataDirectory := filepath.Join(directory, "seaweedfs")
	identitiesPath := filepath.Join(directory, "seaweedfs.json")
	ports, err := FindFreePorts(ctx, len(seaweedPortFlags))
	err = errors.Join(err, os.MkdirAll(dataDirectory, 0o700), os.WriteFile(identitiesPath, []byte(seaweedIdentities), 0o600))
	if err != nil {
		return nil, err
	}
	arguments := []string{
		"server", "-dir=" + dataDirectory, "-ip=127.0.0.1", "-ip.bind=127.0.0.1",
		"-master.peers=none", "-master.telemetry=false", "-master.volumeSizeLimitMB=1024",
		"-volume.preStopSeconds=0", "-volume.max=100", "-filer",
		"-s3", "-s3.config=" + identitiesPath, "-s3.port.iceberg=0", "-s3.iam=false",
	}
	for index, flag := range seaweedPortFlags {
		arguments = append(arguments, "-"+flag+"="+ports[index])
	}

	store := &SeaweedFS{Config: blob.Config{
		Endpoint: "http://127.0.0.1:" + ports[0], Region: "us-east-1", Bucket: "dialpost",
		AccessKeyID: "dev", SecretAccessKey: "dev", BufferCount: 32,
	}}
	store.Process = &Process{
		Program:    "weed",
		Arguments:  arguments,
		Directory:  dataDirectory,
		LogPath:    filepath.Join(directory, "seaweedfs.log"),
		CheckReady: store.checkWritable,
	}
	return store, store.Start(ctx)
}

// checkWritable creates the bucket and stores several objects at once. The S3 port opens before the volumes do.
// SeaweedFS 4.18 also accepts its very first write, and then refuses writes until 15 s after its start.
func (s *SeaweedFS) checkWritable(ctx context.Context) error {
	const concurrentWriteCount = 24
	if err := NewPortCheck(strings.TrimPrefix(s.Config.Endpoint, "http://"))(ctx); err != nil {
		return err
	}
	client := blob.NewClient(s.Config)
	bucket := &s.Config.Bucket
	_, createErr := client.CreateBucket(ctx, &s3.CreateBucketInput{Bucket: bucket})
	var group errgroup.Group
	for index := range concurrentWriteCount {
		group.Go(func() error {
			key := new("readiness-" + strconv.Itoa(index))
			content := strings.NewReader(strings.Repeat("x", 1<<10))
			if _, err := client.PutObject(ctx, &s3.PutObjectInput{Bucket: bucket, Key: key, Body: content}); err != nil {
				return errors.Join(createErr, err)
			}
			_, err := client.DeleteObject(ctx, &s3.DeleteObjectInput{Bucket: bucket, Key: key})
			return err
		})
	}
	return group.Wait()
}
