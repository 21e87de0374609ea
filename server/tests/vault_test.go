package tests

import (
	"errors"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dialpost.example/server/dev/apiclient"
	"dialpost.example/server/dev/apitest"
	"dialpost.example/server/internal/httpapi/generated"
)

var (
	vaultCredentials = buildVaultCredentials("a", "b", "c")
	otherCredentials = buildVaultCredentials("d", "e", "f")
	rightVaultKey    = generated.VaultUnlock{AuthenticationKey: vaultCredentials.AuthenticationKey}
	otherVaultKey    = generated.VaultUnlock{AuthenticationKey: otherCredentials.AuthenticationKey}
)

func buildVaultCredentials(saltDigit, keyDigit, secretDigit string) generated.VaultCredentials {
	return generated.VaultCredentials{
		Salt: strings.Repeat(saltDigit, 64), AuthenticationKey: strings.Repeat(keyDigit, 64),
		Secret: strings.Repeat(secretDigit, 64), WrappedKey: "01" + keyDigit + secretDigit,
	}
}

func startVault(t *testing.T) driveUser {
	user := startDrive(t)
	user.send("POST /vault", vaultCredentials)
	return user
}

func (u driveUser) failVaultUnlock(attemptCount int) (lastProblem generated.Problem) {
	for range attemptCount {
		lastProblem = apitest.RequireProblem(u.t, u.Client, "POST /vault/unlock", otherVaultKey)
	}
	return lastProblem
}

func (u driveUser) getVault() *generated.Vault {
	return apitest.RequireJSON[generated.VaultStatus](u.t, u.Client, "GET /vault", nil).Vault
}

func TestVaultReleasesItsSecretForTheRightKey(t *testing.T) {
	user := startVault(t)

	actual := apitest.RequireJSON[generated.VaultSecrets](t, user.Client, "POST /vault/unlock", rightVaultKey)

	assert.Equal(t, generated.VaultSecrets{VaultID: user.getVault().ID, Secret: vaultCredentials.Secret, WrappedKey: "01bc"}, actual)
}

func TestVaultCannotBeSetUpTwice(t *testing.T) {
	assert.Equal(t, "409 vaultExists", startVault(t).getRefusal("POST /vault", otherCredentials))
}

func TestVaultKeyOpensNoOtherUsersVault(t *testing.T) {
	assert.Equal(t, "404 notFound", startVault(t).signInOther().getRefusal("POST /vault/unlock", rightVaultKey))
}

func TestWrongVaultPINIsForbiddenWithTheAttemptsLeft(t *testing.T) {
	problem := startVault(t).failVaultUnlock(2)

	assert.Equal(t, 403, problem.Status)
	assert.Equal(t, new(3), problem.AttemptsLeft)
}

func TestFifthWrongPINReportsALockoutOfFifteenMinutes(t *testing.T) {
	assert.Equal(t, new(900), startVault(t).failVaultUnlock(5).RetryAfterSeconds)
}

func TestRightPINIsRefusedDuringTheLockout(t *testing.T) {
	user := startVault(t)
	user.failVaultUnlock(5)

	user.server.StandIns.Clock.Advance(14 * time.Minute)

	assert.Equal(t, "429 vaultLocked", user.getRefusal("POST /vault/unlock", rightVaultKey))
}

func TestRightPINUnlocksAfterTheLockout(t *testing.T) {
	user := startVault(t)
	user.failVaultUnlock(5)

	user.server.StandIns.Clock.Advance(15 * time.Minute)

	assert.Equal(t, vaultCredentials.Secret, apitest.RequireJSON[generated.VaultSecrets](t, user.Client, "POST /vault/unlock", rightVaultKey).Secret)
}

func TestVaultLockoutHoldsOnAnotherDevice(t *testing.T) {
	user := startVault(t)
	user.failVaultUnlock(5)

	secondDevice := signIn(t, user.server, user.User.Phone)

	assert.Equal(t, "vaultLocked", apitest.RequireProblem(t, secondDevice, "POST /vault/unlock", rightVaultKey).Code)
}

func TestRightVaultPINClearsTheFailureCount(t *testing.T) {
	user := startVault(t)
	user.failVaultUnlock(4)

	user.send("POST /vault/unlock", rightVaultKey)

	assert.Equal(t, new(4), user.failVaultUnlock(1).AttemptsLeft)
}

func TestConcurrentWrongPINsAreEachCounted(t *testing.T) {
	user := startVault(t)
	codes := make([]string, 20)

	var requests sync.WaitGroup
	for index := range codes {
		requests.Go(func() {
			_, err := apiclient.Call[any](t.Context(), user.Client, "POST /vault/unlock", otherVaultKey)
			if problem, ok := errors.AsType[*apiclient.Problem](err); ok {
				codes[index] = problem.Code
			}
		})
	}
	requests.Wait()

	countsByCode := map[string]int{}
	for _, code := range codes {
		countsByCode[code]++
	}
	assert.Equal(t, map[string]int{"wrongPin": 4, "vaultLocked": 16}, countsByCode)
}

func TestChangedVaultPINReplacesTheOldOne(t *testing.T) {
	user := startVault(t)

	user.send("PUT /vault/pin", generated.VaultPinChange{AuthenticationKey: rightVaultKey.AuthenticationKey, Credentials: otherCredentials})

	assert.Equal(t, "403 wrongPin", user.getRefusal("POST /vault/unlock", rightVaultKey))
	assert.Equal(t, "01ef", apitest.RequireJSON[generated.VaultSecrets](t, user.Client, "POST /vault/unlock", otherVaultKey).WrappedKey)
}

func TestVaultPINChangeCountsTowardsTheLockout(t *testing.T) {
	user := startVault(t)
	user.failVaultUnlock(4)

	change := generated.VaultPinChange{AuthenticationKey: otherVaultKey.AuthenticationKey, Credentials: otherCredentials}

	assert.Equal(t, "429 vaultLocked", user.getRefusal("PUT /vault/pin", change))
	assert.Equal(t, vaultCredentials.Salt, user.getVault().Salt)
}

func TestVaultResetDeletesOnlyTheVaultAndItsFiles(t *testing.T) {
	user := startVault(t)
	user.upload("a", "ciphertext", inArea(generated.FileAreaVault))
	user.upload("kept.txt", "content")

	user.send("DELETE /vault", nil)

	assert.Nil(t, user.getVault())
	assert.Empty(t, user.listNames("/files?area=vault"))
	assert.Equal(t, []string{"kept.txt"}, user.listNames("/files"))
}

func TestVaultRowHoldsNeitherTheKeyNorTheSecret(t *testing.T) {
	user := startVault(t)

	var row string
	err := user.server.App.DB.Raw("SELECT concat(vaults, encode(secret, 'escape'), encode(pin_hash, 'escape')) FROM vaults").Scan(&row).Error

	require.NoError(t, err)
	assert.Contains(t, row, vaultCredentials.Salt)
	assert.NotContains(t, row, vaultCredentials.AuthenticationKey)
	assert.NotContains(t, row, vaultCredentials.Secret)
}
