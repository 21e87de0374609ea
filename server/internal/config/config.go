// Package config reads and validates the server's settings, which docs/configuration.md lists.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net/netip"
	"net/url"
	"reflect"
	"regexp"
	"strings"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/redis/go-redis/v9"

	"dialpost.example/server/internal/ai"
	"dialpost.example/server/internal/auth"
	"dialpost.example/server/internal/blob"
	"dialpost.example/server/internal/encryption"
	"dialpost.example/server/internal/gateway"
	"dialpost.example/server/internal/outgoing"
	"dialpost.example/server/internal/provider"
	"dialpost.example/server/internal/speech"
)

const minSecretLength = 32

var domainPattern = regexp.MustCompile(`^([a-z0-9]([a-z0-9-]*[a-z0-9])?\.)+[a-z0-9-]{2,}$`)

// Config is every setting. A secret has no default.
type Config struct {
	HomeDomain string `env:"HOME_DOMAIN,notEmpty"`
	// PublicURL is the API's address as browsers reach it, without a trailing slash.
	PublicURL string     `env:"PUBLIC_URL,notEmpty"`
	LogLevel  slog.Level `env:"LOG_LEVEL" envDefault:"info"`

	HTTPAddress       string         `env:"HTTP_ADDR" envDefault:":8443"`
	LMTPAddress       string         `env:"LMTP_ADDR" envDefault:"127.0.0.1:2424"`
	ConsoleAddress    string         `env:"CONSOLE_ADDR" envDefault:"127.0.0.1:8090"`
	MetricsAddress    string         `env:"METRICS_ADDR" envDefault:"127.0.0.1:9090"`
	TLSCertFile       string         `env:"TLS_CERT_FILE"`
	TLSKeyFile        string         `env:"TLS_KEY_FILE"`
	TrustedProxies    []netip.Prefix `env:"TRUSTED_PROXIES"`
	RequestsPerMinute int            `env:"REQUESTS_PER_MINUTE" envDefault:"12000"`
	StallTimeout      time.Duration  `env:"STALL_TIMEOUT" envDefault:"60s"`

	DatabaseURL            string             `env:"DATABASE_URL,notEmpty"`
	DatabaseMaxConnections int                `env:"DATABASE_MAX_CONNECTIONS" envDefault:"20"`
	RedisURL               string             `env:"REDIS_URL,notEmpty"`
	Keyring                encryption.Keyring `env:"ENCRYPTION_KEYS,notEmpty"`
	CurrentKeyVersion      uint8              `env:"ENCRYPTION_KEY_VERSION"`

	Auth     auth.Config
	Blob     blob.Config
	Outgoing outgoing.Config
	Speech   speech.Config
	Provider provider.Config
	LLM      ai.Config
	SMS      gateway.Client `envPrefix:"SMS_GATEWAY_"`
	Carrier  gateway.Client `envPrefix:"CARRIER_GATEWAY_"`
}

// Load reads the settings from environment. Its error names each bad variable, one per line.
func Load(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if aggregate, ok := errors.AsType[env.AggregateError](err); ok {
		return config, nameVariables(aggregate.Errors)
	}
	config.HomeDomain = strings.ToLower(config.HomeDomain)
	config.PublicURL = strings.TrimSuffix(config.PublicURL, "/")
	if keyErr := config.Keyring.SetCurrentVersion(config.CurrentKeyVersion); keyErr != nil {
		err = errors.Join(err, fmt.Errorf("ENCRYPTION_KEY_VERSION is invalid: %w", keyErr))
	}
	return config, errors.Join(err, config.validate())
}

func (c *Config) validate() error {
	_, redisErr := redis.ParseURL(c.RedisURL)
	return errors.Join(
		checkRule(domainPattern.MatchString(c.HomeDomain), "HOME_DOMAIN must be a domain name, such as mail.example.com"),
		checkRule(isHTTPURL(c.PublicURL), "PUBLIC_URL must be an http or https URL"),
		checkRule((c.TLSCertFile == "") == (c.TLSKeyFile == ""), "TLS_CERT_FILE and TLS_KEY_FILE must be set together"),
		checkRule(c.TLSCertFile != "" || len(c.TrustedProxies) > 0,
			"set TLS_CERT_FILE and TLS_KEY_FILE, or name the proxy that terminates TLS in TRUSTED_PROXIES"),
		checkRule(c.RequestsPerMinute > 0, "REQUESTS_PER_MINUTE must be positive"),
		checkRule(c.StallTimeout > 0, "STALL_TIMEOUT must be positive"),
		checkRule(c.DatabaseMaxConnections >= 4, "DATABASE_MAX_CONNECTIONS must be at least 4"),
		checkRule(redisErr == nil, "REDIS_URL must be a redis or rediss URL"),
		checkRule(len(c.Auth.SessionSecret) >= minSecretLength, "SESSION_SECRET must have at least 32 characters"),
		checkRule(c.Auth.StorageQuotaBytes > 0, "STORAGE_QUOTA_BYTES must be positive"),
		checkRule(c.Auth.HourlyLimitPerIP > 0, "SIGN_IN_HOURLY_LIMIT_PER_IP must be positive"),
		checkRule(c.Auth.DailyCodeLimit > 0, "SIGN_IN_DAILY_CODE_LIMIT must be positive"),
		checkRule(isHTTPURL(c.Blob.Endpoint), "S3_ENDPOINT must be an http or https URL"),
		checkRule(c.Outgoing.Relay.Port >= 1 && c.Outgoing.Relay.Port <= 65535, "RELAY_PORT must be between 1 and 65535"),
		checkRule(c.Outgoing.DailyRecipientLimit > 0, "SEND_DAILY_RECIPIENT_LIMIT must be positive"),
		c.Speech.Validate(),
		checkRule(isHTTPURL(c.SMS.URL), "SMS_GATEWAY_URL must be an http or https URL"),
		checkRule(c.LLM.URL == "" || isHTTPURL(c.LLM.URL), "LLM_URL must be an http or https URL"),
		checkRule(c.LLM.URL == "" || c.LLM.Model != "", "LLM_MODEL must be set with LLM_URL"),
		checkRule(c.LLM.MaxInputCharacters >= 2000, "LLM_MAX_INPUT_CHARACTERS must be at least 2000"),
		checkRule(c.Carrier.URL == "" || isHTTPURL(c.Carrier.URL), "CARRIER_GATEWAY_URL must be an http or https URL"),
	)
}

func checkRule(isMet bool, message string) error {
	if isMet {
		return nil
	}
	return errors.New(message)
}

func isHTTPURL(text string) bool {
	parsed, err := url.Parse(text)
	return err == nil && parsed.Host != "" && (parsed.Scheme == "http" || parsed.Scheme == "https")
}

// nameVariables rewrites the library's parse errors, which name the Go field instead of the variable.
func nameVariables(errs []error) error {
	for index, err := range errs {
		if parseError, ok := errors.AsType[env.ParseError](err); ok {
			errs[index] = fmt.Errorf("%s is invalid: %w", findVariable(reflect.TypeFor[Config](), parseError), parseError.Err)
		}
	}
	return errors.Join(errs...)
}

func findVariable(structType reflect.Type, parseError env.ParseError) string {
	for field := range structType.Fields() {
		variable, _, _ := strings.Cut(field.Tag.Get("env"), ",")
		if field.Name == parseError.Name && field.Type == parseError.Type {
			return variable
		}
		if variable == "" && field.Type.Kind() == reflect.Struct {
			if nested := findVariable(field.Type, parseError); nested != "" {
				return field.Tag.Get("envPrefix") + nested
			}
		}
	}
	return ""
}
