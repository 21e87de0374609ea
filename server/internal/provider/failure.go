package provider

import (
	"context"
	"crypto/tls"
	"errors"
	"fmt"
	"net"
	"os"
)

// Side names the server that failed.
type Side string

// The sides.
const (
	SideIMAP Side = "imap"
	SideSMTP Side = "smtp"
)

// Reason is why a connection failed, in the terms that tell a user what to correct.
type Reason string

// The reasons.
const (
	ReasonLoginRefused       Reason = "loginRefused"
	ReasonHostNotFound       Reason = "hostNotFound"
	ReasonAddressNotAllowed  Reason = "addressNotAllowed"
	ReasonCertificateInvalid Reason = "certificateInvalid"
	ReasonTLSFailed          Reason = "tlsFailed"
	ReasonTimedOut           Reason = "timedOut"
	ReasonMailboxRefused     Reason = "mailboxRefused"
	ReasonConnectionFailed   Reason = "connectionFailed"
)

// ConnectError is a failure to connect or to log in. It omits the server's reply, which can repeat
// the login or the password.
type ConnectError struct {
	Side   Side
	Reason Reason
}

func (e *ConnectError) Error() string {
	return fmt.Sprintf("connect to the provider's %s server: %s", e.Side, e.Reason)
}

// IsLoginRefused reports whether err is a refusal of the login or password, which no retry can fix.
func IsLoginRefused(err error) bool {
	connectError, isConnectError := errors.AsType[*ConnectError](err)
	return isConnectError && connectError.Reason == ReasonLoginRefused
}

var (
	errLoginRefused   = errors.New("login refused")
	errMailboxRefused = errors.New("SELECT INBOX refused")
	errStartTLSFailed = errors.New("STARTTLS failed")
)

// classifyError explains err, which ended a connection attempt that ran under ctx.
func classifyError(ctx context.Context, side Side, err error) *ConnectError {
	reason := ReasonConnectionFailed
	dnsError, isDNSError := errors.AsType[*net.DNSError](err)
	_, isCertificateError := errors.AsType[*tls.CertificateVerificationError](err)
	_, isRecordError := errors.AsType[tls.RecordHeaderError](err)
	switch {
	case errors.Is(err, errLoginRefused):
		reason = ReasonLoginRefused
	case errors.Is(err, errMailboxRefused):
		reason = ReasonMailboxRefused
	case errors.Is(err, ErrAddressNotAllowed):
		reason = ReasonAddressNotAllowed
	case isDNSError && dnsError.IsNotFound:
		reason = ReasonHostNotFound
	case isCertificateError:
		reason = ReasonCertificateInvalid
	case ctx.Err() != nil || errors.Is(err, os.ErrDeadlineExceeded):
		reason = ReasonTimedOut
	case isRecordError || errors.Is(err, errStartTLSFailed):
		reason = ReasonTLSFailed
	}
	return &ConnectError{Side: side, Reason: reason}
}
