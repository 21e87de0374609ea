// Package provider connects to the IMAP and SMTP servers that users name. Every connection is
// checked against the address policy, and a password travels only over verified TLS.
package provider

import (
	"net"
	"net/netip"
	"strconv"
	"strings"
	"unicode"

	"golang.org/x/net/idna"
	"golang.org/x/text/unicode/norm"

	"dialpost.example/server/internal/apperror"
)

// ErrInvalidHost reports a host that is neither a domain name nor an IP address.
var ErrInvalidHost = apperror.New(apperror.Invalid, "invalidHost", "host must be a domain name or an IP address")

// Security is how a connection becomes encrypted.
type Security string

// The kinds of Security.
const (
	SecurityTLS      Security = "tls"
	SecurityStartTLS Security = "starttls"
)

// Server is one of a provider's servers, with the user's login on it.
type Server struct {
	Host     string   `json:"host"`
	Port     int      `json:"port"`
	Security Security `json:"security"`
	Username string   `json:"username"`
}

// Settings is everything that an account needs to connect.
type Settings struct {
	IMAP     Server `json:"imap"`
	SMTP     Server `json:"smtp"`
	Password string `json:"password"`
}

// Normalize returns the settings as they were meant, whatever typing or pasting added. Spaces in the
// password are kept. It returns ErrInvalidHost.
func (s Settings) Normalize() (normalized Settings, err error) {
	normalized.Password = strings.Trim(s.Password, "\r\n")
	if normalized.IMAP, err = s.IMAP.normalize(); err != nil {
		return Settings{}, err
	}
	normalized.SMTP, err = s.SMTP.normalize()
	return normalized, err
}

func (s Server) normalize() (Server, error) {
	s.Username = strings.TrimSpace(s.Username)
	host := NormalizeName(s.Host)
	if _, afterScheme, hasScheme := strings.Cut(host, "://"); hasScheme {
		host = afterScheme
	}
	host = strings.TrimRight(host, "/.")
	if hostPart, portPart, err := net.SplitHostPort(host); err == nil {
		port, err := strconv.ParseUint(portPart, 10, 16)
		if err != nil || port == 0 {
			return Server{}, ErrInvalidHost
		}
		host, s.Port = hostPart, int(port)
	}
	if address, err := netip.ParseAddr(strings.Trim(host, "[]")); err == nil {
		s.Host = address.String()
		return s, nil
	}
	var err error
	if s.Host, err = idna.Lookup.ToASCII(host); err != nil || s.Host == "" {
		return Server{}, ErrInvalidHost
	}
	return s, nil
}

// NormalizeName folds a host or a mail address to lower case and half width, without the spaces and
// invisible characters that pasting adds.
func NormalizeName(name string) string {
	return strings.Map(func(character rune) rune {
		switch {
		case unicode.IsSpace(character) || unicode.Is(unicode.Cf, character):
			return -1
		case character == '。':
			return '.'
		default:
			return unicode.ToLower(character)
		}
	}, norm.NFKC.String(name))
}

func (s Server) getAddress() string {
	return net.JoinHostPort(s.Host, strconv.Itoa(s.Port))
}
