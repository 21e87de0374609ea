package blob

import (
	"context"
	"errors"
	"fmt"

	"filippo.io/age"
	"github.com/aws/aws-sdk-go-v2/aws"
	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/aws/aws-sdk-go-v2/service/s3/types"
	"github.com/google/uuid"

	"dialpost.example/server/internal/encryption"
)

// headerRange covers an object's age header, which has one stanza.
const headerRange = "bytes=0-511"

// keyVersionProbe is an age identity that unwraps nothing, and records the key version that a header names.
type keyVersionProbe struct {
	version byte
}

// Unwrap implements age.Identity.
func (p *keyVersionProbe) Unwrap(stanzas []*age.Stanza) (fileKey []byte, err error) {
	if len(stanzas) == 1 {
		if p.version, err = encryption.ReadKeyVersion(stanzas[0].Body); err != nil {
			return nil, err
		}
	}
	return nil, age.ErrIncorrectIdentity
}

// missingObjectVersion is the version of no key. A row precedes its object, and outlives a write that failed.
const missingObjectVersion = 0

// readKeyVersion returns the version of the key that an object needs, or missingObjectVersion.
func (b *bucket) readKeyVersion(ctx context.Context, id uuid.UUID) (byte, error) {
	output, err := b.client.GetObject(ctx, &s3.GetObjectInput{Bucket: b.name, Key: aws.String(id.String()), Range: aws.String(headerRange)})
	if _, isMissing := errors.AsType[*types.NoSuchKey](err); isMissing {
		return missingObjectVersion, nil
	} else if err != nil {
		return 0, fmt.Errorf("get header of object %s: %w", id, err)
	}
	defer output.Body.Close()
	var probe keyVersionProbe
	if _, err := age.Decrypt(output.Body, &probe); probe.version == 0 {
		return 0, fmt.Errorf("read header of object %s: %w", id, err)
	}
	return probe.version, nil
}
