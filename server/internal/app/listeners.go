package app

import (
	"context"
	"crypto/tls"
	"fmt"
	"net"

	"dialpost.example/server/internal/config"
)

// Listeners are an instance's open ports. Opening them first tells an entry point the actual
// addresses, and reports a port that is in use before any work starts.
type Listeners struct {
	HTTP    net.Listener
	LMTP    net.Listener
	Console net.Listener
	Metrics net.Listener
}

// Listen opens the configured addresses. With a certificate, the API and the console use TLS.
func Listen(ctx context.Context, settings config.Config) (listeners Listeners, err error) {
	for _, port := range []struct {
		variable, address string
		listener          *net.Listener
	}{
		{"HTTP_ADDR", settings.HTTPAddress, &listeners.HTTP},
		{"LMTP_ADDR", settings.LMTPAddress, &listeners.LMTP},
		{"CONSOLE_ADDR", settings.ConsoleAddress, &listeners.Console},
		{"METRICS_ADDR", settings.MetricsAddress, &listeners.Metrics},
	} {
		if *port.listener, err = new(net.ListenConfig).Listen(ctx, "tcp", port.address); err != nil {
			return listeners, fmt.Errorf("listen on %s: %w", port.variable, err)
		}
	}
	if settings.TLSCertFile == "" {
		return listeners, nil
	}
	certificate, err := tls.LoadX509KeyPair(settings.TLSCertFile, settings.TLSKeyFile)
	if err != nil {
		return listeners, fmt.Errorf("load TLS_CERT_FILE and TLS_KEY_FILE: %w", err)
	}
	tlsConfig := &tls.Config{Certificates: []tls.Certificate{certificate}}
	listeners.HTTP = tls.NewListener(listeners.HTTP, tlsConfig)
	listeners.Console = tls.NewListener(listeners.Console, tlsConfig)
	return listeners, nil
}
