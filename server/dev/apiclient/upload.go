package apiclient

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"fmt"

	"golang.org/x/sync/errgroup"

	"dialpost.example/server/internal/httpapi/generated"
)

// ConcurrentPartCount is the number of parts that UploadFile sends at once.
const ConcurrentPartCount = 4

// DescribeUpload returns the request that announces content under name.
func DescribeUpload(name string, content []byte) generated.NewUpload {
	digest := sha256.Sum256(content)
	return generated.NewUpload{Name: name, SizeBytes: int64(len(content)), Sha256: hex.EncodeToString(digest[:])}
}

// UploadFile creates the upload that request describes, sends the parts of content, and completes it.
func (c *Client) UploadFile(ctx context.Context, request generated.NewUpload, content []byte) (generated.DriveFile, error) {
	upload, err := Call[generated.Upload](ctx, c, "POST /files", request)
	if err != nil {
		return generated.DriveFile{}, err
	}
	group, groupCtx := errgroup.WithContext(ctx)
	group.SetLimit(ConcurrentPartCount)
	for index := range upload.PartCount {
		part := content[index*upload.PartSizeBytes : min((index+1)*upload.PartSizeBytes, len(content))]
		group.Go(func() error {
			_, err := Call[any](groupCtx, c, fmt.Sprintf("PUT /files/%s/parts/%d", upload.ID, index+1), part)
			return err
		})
	}
	if err := group.Wait(); err != nil {
		return generated.DriveFile{}, err
	}
	return Call[generated.DriveFile](ctx, c, fmt.Sprintf("POST /files/%s/complete", upload.ID), nil)
}
