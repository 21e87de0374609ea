package devserver

import (
	"fmt"
	"strconv"

	"github.com/alicebob/miniredis/v2"

	"dialpost.example/server/dev/standin"
	"dialpost.example/server/internal/app"
	"dialpost.example/server/internal/config"
)

// StandIns are the outside systems of one dev server.
type StandIns struct {
	Clock    *standin.Clock
	Redis    *miniredis.Miniredis
	S3       *standin.S3
	SMS      *standin.SMS
	Carrier  *standin.Carrier
	Provider *standin.Provider
	Relay    *standin.Relay
	LLM      *standin.LLM
	FunASR   *standin.FunASR
	Push     *standin.Push
}

// StartStandIns starts every stand-in on a free loopback port. Objects are kept in dataDirectory.
func StartStandIns(dataDirectory string) (*StandIns, error) {
	s := &StandIns{
		Clock:   standin.NewClock(),
		SMS:     standin.StartSMS(),
		Carrier: standin.StartCarrier(),
		LLM:     standin.StartLLM(),
		FunASR:  standin.StartFunASR(),
		Push:    standin.NewPush(),
	}
	var err error
	if s.Redis, err = miniredis.Run(); err != nil {
		return nil, fmt.Errorf("start Redis stand-in: %w", err)
	}
	if s.S3, err = standin.StartS3(dataDirectory); err != nil {
		return nil, fmt.Errorf("start S3 stand-in: %w", err)
	}
	if s.Relay, err = standin.StartRelay(); err != nil {
		return nil, err
	}
	s.Provider, err = standin.StartProvider()
	return s, err
}

// Close stops every stand-in.
func (s *StandIns) Close() {
	s.Redis.Close()
	s.S3.Close()
	s.SMS.Close()
	s.Carrier.Close()
	s.LLM.Close()
	s.FunASR.Close()
	s.Provider.Close()
	s.Relay.Close()
}

// GetSettings returns the settings that point a server at the stand-ins, with secrets for development.
func (s *StandIns) GetSettings() map[string]string {
	return map[string]string{
		"HOME_DOMAIN":                 HomeDomain,
		"PUBLIC_URL":                  "http://" + HomeDomain,
		"TRUSTED_PROXIES":             "127.0.0.1/32",
		"HTTP_ADDR":                   freeLoopbackAddress,
		"LMTP_ADDR":                   freeLoopbackAddress,
		"CONSOLE_ADDR":                freeLoopbackAddress,
		"METRICS_ADDR":                freeLoopbackAddress,
		"SESSION_SECRET":              "development-only-session-secret-0123456789",
		"ENCRYPTION_KEYS":             "1:dGVzdC1rZXktdGVzdC1rZXktdGVzdC1rZXktdGVzdCE=",
		"SIGN_IN_HOURLY_LIMIT_PER_IP": "1000000",
		"REQUESTS_PER_MINUTE":         "100000000",
		"REDIS_URL":                   "redis://" + s.Redis.Addr(),
		"S3_ENDPOINT":                 s.S3.Config.Endpoint,
		"S3_BUCKET":                   s.S3.Config.Bucket,
		"S3_ACCESS_KEY_ID":            s.S3.Config.AccessKeyID,
		"S3_SECRET_ACCESS_KEY":        s.S3.Config.SecretAccessKey,
		"SMS_GATEWAY_URL":             s.SMS.URL,
		"FUNASR_URL":                  s.FunASR.GetWebSocketURL(),
		"LLM_URL":                     s.LLM.URL + "/v1",
		"LLM_MODEL":                   "stand-in",
		"CARRIER_GATEWAY_URL":         s.Carrier.URL,
		"RELAY_HOST":                  "127.0.0.1",
		"RELAY_PORT":                  strconv.Itoa(s.Relay.Port),
		"RELAY_TLS":                   "none",
	}
}

// getOptions returns the stand-ins that have no protocol, and so are handed in as values.
func (s *StandIns) getOptions(settings config.Config) (app.Options, error) {
	connector, err := s.Provider.NewConnector(settings.Provider)
	return app.Options{Clock: s.Clock, Push: s.Push, Connector: connector}, err
}
