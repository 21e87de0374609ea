package localservice

import (
	"context"
	"errors"
	"math/rand/v2"
	"net"
	"strconv"
	"sync/atomic"
)

// The range lies below the ports that the kernel assigns, so no other socket takes a port between
// its choice and the start of its program, or while that program restarts.
const (
	firstPort      = 12000
	portRangeCount = 20000
)

// Each process counts up from a random offset, so parallel tests never choose the same port.
var (
	portOffset     = rand.Int64N(portRangeCount)
	triedPortCount atomic.Int64
)

// FindFreePorts returns portCount loopback ports that are free, and that no earlier call returned.
func FindFreePorts(ctx context.Context, portCount int) ([]string, error) {
	var ports []string
	for len(ports) < portCount {
		index := triedPortCount.Add(1)
		if index > portRangeCount {
			return nil, errors.New("no free loopback port is left")
		}
		port := strconv.FormatInt(firstPort+(portOffset+index)%portRangeCount, 10)
		if listener, err := new(net.ListenConfig).Listen(ctx, "tcp", "127.0.0.1:"+port); err == nil {
			ports = append(ports, port)
			listener.Close()
		}
	}
	return ports, nil
}

// NewPortCheck returns a CheckReady function that passes once address accepts connections.
func NewPortCheck(address string) func(context.Context) error {
	return func(ctx context.Context) error {
		connection, err := new(net.Dialer).DialContext(ctx, "tcp", address)
		if err != nil {
			return err
		}
		return connection.Close()
	}
}
