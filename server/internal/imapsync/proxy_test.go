package imapsync_test

import (
	"bufio"
	"context"
	"crypto/tls"
	"errors"
	"io"
	"net"
	"regexp"
	"slices"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"dialpost.example/server/dev/standin"
)

// backend is an IMAP server on loopback.
type backend struct {
	dial     func() (net.Conn, error)
	password string
}

// script describes how a proxy departs from its backend.
type script struct {
	isDown bool
	// hiddenCapabilities is a regular expression for the names to remove, such as "MOVE|UIDPLUS".
	hiddenCapabilities string
	addedCapability    string
	// answerCommand returns a response to send instead of forwarding command, or "". "TAG" in it
	// stands for the command's tag.
	answerCommand func(command string) string
	// rewriteResponse returns the line to forward. An error cuts the connection.
	rewriteResponse func(line string) (string, error)
}

// proxy stands between the sync and a backend, and gives it a provider's quirks.
type proxy struct {
	backend  backend
	listener net.Listener

	mutex       sync.Mutex
	script      script
	commands    []string
	connections []net.Conn
}

func startProxy(t *testing.T, upstream backend, certificate standin.Certificate) *proxy {
	t.Helper()
	keyPair, err := tls.X509KeyPair(certificate.PEM, certificate.KeyPEM)
	require.NoError(t, err)
	listener, err := tls.Listen("tcp", "127.0.0.1:0", &tls.Config{Certificates: []tls.Certificate{keyPair}})
	require.NoError(t, err)
	p := &proxy{backend: upstream, listener: listener}
	t.Cleanup(func() { _ = listener.Close() })
	go func() {
		for connection, err := listener.Accept(); err == nil; connection, err = listener.Accept() {
			go p.serve(connection)
		}
	}()
	return p
}

func (p *proxy) dial(ctx context.Context) (net.Conn, error) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if p.script.isDown {
		return nil, errors.New("proxy is down")
	}
	connection, err := new(net.Dialer).DialContext(ctx, "tcp", p.listener.Addr().String())
	p.connections = append(p.connections, connection)
	return connection, err
}

func (p *proxy) setScript(next script) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.script = next
}

func (p *proxy) cutConnections() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	for _, connection := range p.connections {
		_ = connection.Close()
	}
}

// listCommands returns the commands so far that match pattern, without their tags.
func (p *proxy) listCommands(pattern string) []string {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	expression := regexp.MustCompile(pattern)
	return slices.DeleteFunc(slices.Clone(p.commands), func(command string) bool { return !expression.MatchString(command) })
}

func (p *proxy) serve(client net.Conn) {
	server, err := p.backend.dial()
	if err != nil {
		_ = client.Close()
		return
	}
	go forwardLines(server, client, p.filterResponse)
	forwardLines(client, server, func(line string) (string, error) {
		response := p.answerCommand(line)
		if response == "" {
			return line, nil
		}
		_, err := io.WriteString(client, response)
		return "", err
	})
}

func (p *proxy) answerCommand(line string) string {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	tag, command, _ := strings.Cut(strings.TrimSpace(line), " ")
	p.commands = append(p.commands, command)
	if p.script.answerCommand == nil {
		return ""
	}
	return strings.ReplaceAll(p.script.answerCommand(command), "TAG", tag)
}

func (p *proxy) filterResponse(line string) (string, error) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if p.script.hiddenCapabilities != "" && strings.Contains(line, "CAPABILITY") {
		line = regexp.MustCompile(` (`+p.script.hiddenCapabilities+`)\b`).ReplaceAllString(line, "")
	}
	if p.script.addedCapability != "" {
		line = strings.Replace(line, " IMAP4rev1", " IMAP4rev1 "+p.script.addedCapability, 1)
	}
	if p.script.rewriteResponse != nil {
		return p.script.rewriteResponse(line)
	}
	return line, nil
}

// forwardLines copies filtered lines until either side or filter fails, and then closes both sides.
func forwardLines(source, destination net.Conn, filter func(string) (string, error)) {
	defer source.Close()
	defer destination.Close()
	reader := bufio.NewReader(source)
	for {
		line, err := reader.ReadString('\n')
		if err == nil {
			line, err = filter(line)
		}
		if err == nil {
			_, err = io.WriteString(destination, line)
		}
		if err != nil {
			return
		}
	}
}

// answerMatching returns an answerCommand that gives response to the commands that match pattern.
func answerMatching(pattern, response string) func(string) string {
	expression := regexp.MustCompile(pattern)
	return func(command string) string {
		if expression.MatchString(command) {
			return response + "\r\n"
		}
		return ""
	}
}
