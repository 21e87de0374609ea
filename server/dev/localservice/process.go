// Package localservice runs private copies of real programs on loopback, for the integration tests
// and the benchmarks.
package localservice

import (
	"context"
	"errors"
	"fmt"
	"os"
	"os/exec"
	"syscall"
	"time"
)

const (
	startTimeout = 90 * time.Second
	pollInterval = 50 * time.Millisecond
	logTailBytes = 2000
)

// Process is a program that can be stopped and started again with the same arguments.
type Process struct {
	Program   string
	Arguments []string
	// Environment holds NAME=value entries that are added to this process's own.
	Environment []string
	Directory   string
	// Credential, if not nil, is the user that runs the program.
	Credential *syscall.Credential
	// LogPath receives the program's standard output and standard error.
	LogPath string
	// CheckReady returns nil once the program serves requests.
	CheckReady func(ctx context.Context) error

	command *exec.Cmd
	exited  chan struct{}
}

// Start runs the program and waits until it is ready. A missing program is named in the error.
func (p *Process) Start(ctx context.Context) error {
	logFile, err := os.OpenFile(p.LogPath, os.O_CREATE|os.O_WRONLY|os.O_APPEND, 0o600)
	if err != nil {
		return err
	}
	defer logFile.Close()
	command := exec.CommandContext(context.WithoutCancel(ctx), p.Program, p.Arguments...)
	command.Env = append(os.Environ(), p.Environment...)
	command.Dir = p.Directory
	command.Stdout, command.Stderr = logFile, logFile
	command.SysProcAttr = &syscall.SysProcAttr{Credential: p.Credential}
	if err := command.Start(); err != nil {
		return fmt.Errorf("start %s, which must be installed: %w", p.Program, err)
	}
	exited := make(chan struct{})
	p.command, p.exited = command, exited
	go func() {
		_ = command.Wait() // ProcessState keeps the exit status.
		close(exited)
	}()

	if err := p.waitUntilReady(ctx); err != nil {
		p.Kill()
		log, _ := os.ReadFile(p.LogPath)
		return fmt.Errorf("start %s: %w\n%s", p.Program, err, log[max(len(log)-logTailBytes, 0):])
	}
	return nil
}

func (p *Process) waitUntilReady(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, startTimeout)
	defer cancel()
	for {
		err := p.CheckReady(ctx)
		if err == nil {
			return nil
		}
		select {
		case <-ctx.Done():
			return errors.Join(ctx.Err(), err)
		case <-p.exited:
			return errors.New(p.command.ProcessState.String())
		case <-time.After(pollInterval):
		}
	}
}

// Stop sends signal, waits for the program to exit, and returns its exit code.
func (p *Process) Stop(signal os.Signal) int {
	_ = p.command.Process.Signal(signal) // This fails only when the program has already exited.
	<-p.exited
	return p.command.ProcessState.ExitCode()
}

// Kill stops the program with SIGKILL.
func (p *Process) Kill() {
	p.Stop(syscall.SIGKILL)
}

// GetPID returns the process ID of the current run.
func (p *Process) GetPID() int {
	return p.command.Process.Pid
}
