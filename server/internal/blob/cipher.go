package blob

import (
	"bytes"
	"fmt"
	"io"
	"slices"

	"filippo.io/age"
	"github.com/google/uuid"

	"dialpost.example/server/internal/encryption"
)

const (
	stanzaType = "dialpost-keyring"

	// The payload's chunk and tag sizes, from https://age-encryption.org/v1.
	ageChunkSizeBytes = 64 << 10
	ageTagSizeBytes   = 16
)

// objectKey is the age recipient and identity of one object. It wraps age's random file key with
// the keyring, whose output names the key version. The object ID is wrapped too, so an object that
// was copied over another one does not decrypt.
type objectKey struct {
	keyring  *encryption.Keyring
	objectID uuid.UUID
}

// Wrap implements age.Recipient.
func (k objectKey) Wrap(fileKey []byte) ([]*age.Stanza, error) {
	return []*age.Stanza{{Type: stanzaType, Body: k.keyring.Encrypt(slices.Concat(k.objectID[:], fileKey))}}, nil
}

// Unwrap implements age.Identity.
func (k objectKey) Unwrap(stanzas []*age.Stanza) ([]byte, error) {
	if len(stanzas) != 1 || stanzas[0].Type != stanzaType {
		return nil, age.ErrIncorrectIdentity
	}
	plaintext, err := k.keyring.Decrypt(stanzas[0].Body)
	if err != nil {
		return nil, fmt.Errorf("unwrap file key: %w", err)
	}
	fileKey, found := bytes.CutPrefix(plaintext, k.objectID[:])
	if !found {
		return nil, fmt.Errorf("file key was not wrapped for object %s", k.objectID)
	}
	return fileKey, nil
}

func encrypt(destination io.Writer, content io.Reader, key objectKey) error {
	writer, err := age.Encrypt(destination, key)
	if err == nil {
		_, err = io.Copy(writer, content)
	}
	if err == nil {
		err = writer.Close()
	}
	if err != nil {
		return fmt.Errorf("encrypt object %s: %w", key.objectID, err)
	}
	return nil
}

// getCiphertextSize returns the encrypted size of sizeBytes of content, which S3 needs in advance.
func getCiphertextSize(sizeBytes int64, key objectKey) (int64, error) {
	// An empty payload measures the header, the nonce and the first chunk's tag.
	var empty bytes.Buffer
	if err := encrypt(&empty, bytes.NewReader(nil), key); err != nil {
		return 0, err
	}
	additionalChunkCount := max(sizeBytes-1, 0) / ageChunkSizeBytes
	return int64(empty.Len()) + sizeBytes + additionalChunkCount*ageTagSizeBytes, nil
}
