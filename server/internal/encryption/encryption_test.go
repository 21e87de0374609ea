package encryption_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dialpost.example/server/internal/encryption"
	"dialpost.example/server/internal/testenv"
	"dialpost.example/server/internal/user"
)

const (
	firstKey  = "1:AAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAA="
	secondKey = "2:AQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQE="
)

func parseKeyring(t *testing.T, text string) *encryption.Keyring {
	t.Helper()
	keyring := &encryption.Keyring{}
	require.NoError(t, keyring.UnmarshalText([]byte(text)))
	return keyring
}

func TestValueUnderAnOldKeyOpensAfterRotation(t *testing.T) {
	ciphertext := parseKeyring(t, firstKey).Encrypt([]byte("预算"))

	actual, err := parseKeyring(t, firstKey+", "+secondKey).Decrypt(ciphertext)

	require.NoError(t, err)
	assert.Equal(t, "预算", string(actual))
}

func TestEncryptUsesTheHighestVersion(t *testing.T) {
	ciphertext := parseKeyring(t, secondKey+","+firstKey).Encrypt(nil)

	_, err := parseKeyring(t, firstKey).Decrypt(ciphertext)

	assert.EqualError(t, err, "keyring has no key of version 2")
}

func TestDecryptRefusesAnAlteredValue(t *testing.T) {
	keyring := parseKeyring(t, firstKey)
	ciphertext := keyring.Encrypt([]byte("subject"))
	ciphertext[len(ciphertext)-1] ^= 1

	_, err := keyring.Decrypt(ciphertext)

	assert.ErrorContains(t, err, "authentication failed")
}

func TestColumnRefusesPlaintextThatBypassedTheSerializer(t *testing.T) {
	environment := testenv.New(t)
	account := environment.CreateUser(t)

	err := environment.DB.Model(&user.User{ID: account.ID}).Update("search_key", []byte("plaintext that is longer than thirty bytes")).Error

	assert.ErrorContains(t, err, "ciphertext")
}
