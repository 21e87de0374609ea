// Package encryption encrypts values at rest with AES-256-GCM under versioned keys.
package encryption

import (
	"crypto/aes"
	"crypto/cipher"
	"encoding/base64"
	"errors"
	"fmt"
	"strconv"
	"strings"
)

const (
	keySize = 32
	// A ciphertext is: marker, key version, 12-byte nonce, encrypted value, 16-byte tag. The marker
	// lets the SQL domain "ciphertext" refuse plaintext, since text never starts with a zero byte.
	marker     = 0
	headerSize = 2
)

// Keyring encrypts with its current key version and decrypts with any of its versions.
type Keyring struct {
	ciphers        map[byte]cipher.AEAD
	currentVersion byte
}

// UnmarshalText parses comma-separated "version:key" entries, where version is 1 to 255 and key is
// 32 bytes in base64. The highest version becomes the current one.
func (k *Keyring) UnmarshalText(text []byte) error {
	k.ciphers = map[byte]cipher.AEAD{}
	for index, entry := range strings.Split(string(text), ",") {
		if err := k.addKey(strings.TrimSpace(entry)); err != nil {
			return fmt.Errorf("entry %d: %w", index+1, err)
		}
	}
	return nil
}

func (k *Keyring) addKey(entry string) error {
	versionText, keyText, _ := strings.Cut(entry, ":")
	parsedVersion, err := strconv.ParseUint(versionText, 10, 8)
	if err != nil || parsedVersion == 0 {
		return errors.New("expected version:key, with a version from 1 to 255")
	}
	version := byte(parsedVersion)
	if k.ciphers[version] != nil {
		return fmt.Errorf("version %d is repeated", version)
	}
	key, err := base64.StdEncoding.DecodeString(keyText)
	if err != nil || len(key) != keySize {
		return fmt.Errorf("key of version %d must be %d bytes in base64", version, keySize)
	}
	block, err := aes.NewCipher(key)
	if err != nil {
		return err
	}
	k.ciphers[version], err = cipher.NewGCMWithRandomNonce(block)
	k.currentVersion = max(k.currentVersion, version)
	return err
}

// SetCurrentVersion selects the key that Encrypt uses. A version of 0 selects the only key. With several
// keys the choice must be explicit, because a new key may not have reached every instance yet.
func (k *Keyring) SetCurrentVersion(version byte) error {
	switch {
	case version == 0 && len(k.ciphers) > 1:
		return errors.New("a keyring of several keys needs a current version")
	case version == 0:
		return nil
	case k.ciphers[version] == nil:
		return fmt.Errorf("keyring has no key of version %d", version)
	}
	k.currentVersion = version
	return nil
}

// GetCurrentVersion returns the version of the key that Encrypt uses.
func (k *Keyring) GetCurrentVersion() byte {
	return k.currentVersion
}

// ReadKeyVersion returns the version of the key that ciphertext needs.
func ReadKeyVersion(ciphertext []byte) (byte, error) {
	if len(ciphertext) < headerSize || ciphertext[0] != marker {
		return 0, errors.New("value has no ciphertext header")
	}
	return ciphertext[1], nil
}

// Encrypt returns the ciphertext of plaintext under the current key.
func (k *Keyring) Encrypt(plaintext []byte) []byte {
	header := []byte{marker, k.currentVersion}
	return k.ciphers[k.currentVersion].Seal([]byte{marker, k.currentVersion}, nil, plaintext, header)
}

// Decrypt reverses Encrypt. It fails when the key version is unknown or the ciphertext was altered.
func (k *Keyring) Decrypt(ciphertext []byte) ([]byte, error) {
	version, err := ReadKeyVersion(ciphertext)
	if err != nil {
		return nil, err
	}
	aead := k.ciphers[version]
	if aead == nil {
		return nil, fmt.Errorf("keyring has no key of version %d", version)
	}
	plaintext, err := aead.Open(nil, nil, ciphertext[headerSize:], ciphertext[:headerSize])
	if err != nil {
		return nil, fmt.Errorf("decrypt with key version %d: %w", version, err)
	}
	return plaintext, nil
}
