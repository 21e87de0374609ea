package vault_test

import (
	"encoding/base64"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dialpost.example/server/internal/encryption"
	"dialpost.example/server/internal/testenv"
	"dialpost.example/server/internal/vault"
)

func parseKeyring(t *testing.T, versions ...string) *encryption.Keyring {
	entries := make([]string, len(versions))
	for index, version := range versions {
		entries[index] = version + ":" + base64.StdEncoding.EncodeToString([]byte(strings.Repeat(version, 32)))
	}
	var keyring encryption.Keyring
	require.NoError(t, keyring.UnmarshalText([]byte(strings.Join(entries, ","))))
	return &keyring
}

func TestPINSurvivesKeyRotation(t *testing.T) {
	environment := testenv.New(t)
	userID := environment.CreateUser(t).ID
	// GORM caches the serializer with the model's schema, so the test replaces the keyring's content.
	keyring := parseKeyring(t, "1")
	encryption.RegisterSerializer(keyring)
	service := &vault.Service{DB: environment.DB, Clock: environment.Clock, Events: environment.Events}
	_, err := service.Create(t.Context(), userID, vault.Credentials{AuthenticationKey: "right", Secret: "secret"})
	require.NoError(t, err)

	*keyring = *parseKeyring(t, "1", "2")
	unlocked, err := service.Unlock(t.Context(), userID, "right")

	require.NoError(t, err)
	assert.Equal(t, "secret", unlocked.Secret)
}
