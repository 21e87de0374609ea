package config_test

import (
	"maps"
	"testing"

	"github.com/stretchr/testify/assert"

	"dialpost.example/server/internal/config"
)

func loadWith(overrides map[string]string) (config.Config, error) {
	environment := map[string]string{
		"HOME_DOMAIN":          "Mail.Example.com",
		"PUBLIC_URL":           "https://api.example.com/",
		"TRUSTED_PROXIES":      "127.0.0.1/32",
		"DATABASE_URL":         "postgres:///dialpost",
		"REDIS_URL":            "redis://127.0.0.1",
		"ENCRYPTION_KEYS":      "1:AAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAA=",
		"SESSION_SECRET":       "0123456789abcdef0123456789abcdef",
		"S3_ENDPOINT":          "http://127.0.0.1:8333",
		"S3_BUCKET":            "dialpost",
		"S3_ACCESS_KEY_ID":     "id",
		"S3_SECRET_ACCESS_KEY": "secret",
		"SMS_GATEWAY_URL":      "https://sms.example.com",
	}
	maps.Copy(environment, overrides)
	return config.Load(environment)
}

func TestLoadNormalisesTheDomainAndTheURL(t *testing.T) {
	settings, err := loadWith(nil)

	assert.NoError(t, err)
	assert.Equal(t, []string{"mail.example.com", "https://api.example.com"}, []string{settings.HomeDomain, settings.PublicURL})
}

func TestLoadNamesTheBadVariable(t *testing.T) {
	for variable, value := range map[string]string{
		"HOME_DOMAIN":                 "not a domain",
		"PUBLIC_URL":                  "api.example.com",
		"TRUSTED_PROXIES":             "",
		"DATABASE_URL":                "",
		"REDIS_URL":                   "127.0.0.1:6379",
		"ENCRYPTION_KEYS":             "1:short",
		"ENCRYPTION_KEY_VERSION":      "2",
		"SESSION_SECRET":              "short",
		"STORAGE_QUOTA_BYTES":         "20 GB",
		"SMS_GATEWAY_URL":             "",
		"SIGN_IN_HOURLY_LIMIT_PER_IP": "0",
		"SIGN_IN_DAILY_CODE_LIMIT":    "0",
		"LOG_LEVEL":                   "loud",
	} {
		_, err := loadWith(map[string]string{variable: value})

		assert.ErrorContains(t, err, variable)
	}
}

const twoKeys = "1:AAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAA=,2:AQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQE="

func TestSeveralKeysNeedACurrentVersion(t *testing.T) {
	_, err := loadWith(map[string]string{"ENCRYPTION_KEYS": twoKeys})

	assert.ErrorContains(t, err, "ENCRYPTION_KEY_VERSION")
}

func TestAddedKeyIsNotUsedUntilItIsCurrent(t *testing.T) {
	settings, err := loadWith(map[string]string{"ENCRYPTION_KEYS": twoKeys, "ENCRYPTION_KEY_VERSION": "1"})

	assert.NoError(t, err)
	assert.EqualValues(t, 1, settings.Keyring.GetCurrentVersion())
}
