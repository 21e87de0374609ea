// Package subprocess runs external programs with a timeout and bounded concurrency.
package subprocess

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"os/exec"
	"time"
)

// ErrNotInstalled is wrapped by the error of a command whose program is not in PATH.
var ErrNotInstalled = errors.New("program is not installed")

const (
	maxStderrBytes = 1024
	// pipeCloseDelay bounds the wait for a pipe that stays open after the process has exited.
	pipeCloseDelay = 2 * time.Second
)

// Command describes one run of a program. No shell is involved, so Args are passed verbatim.
type Command struct {
	Name string
	Args []string
	// Env is the whole environment besides PATH and HOME: a program never sees the server's secrets.
	Env    []string
	Stdin  io.Reader
	Stdout io.Writer
}

// Runner runs a bounded number of processes at a time.
type Runner struct {
	semaphore chan struct{}
	timeout   time.Duration
}

// NewRunner returns a Runner that runs at most maxConcurrency processes, each for at most timeout.
func NewRunner(maxConcurrency int, timeout time.Duration) *Runner {
	return &Runner{semaphore: make(chan struct{}, maxConcurrency), timeout: timeout}
}

// Run waits for a free slot and runs command to completion. The error wraps ErrNotInstalled for a
// missing program, context.DeadlineExceeded for a timeout, and *exec.ExitError for a non-zero status.
func (r *Runner) Run(ctx context.Context, command Command) error {
	select {
	case r.semaphore <- struct{}{}:
		defer func() { <-r.semaphore }()
	case <-ctx.Done():
		return fmt.Errorf("wait to run %s: %w", command.Name, ctx.Err())
	}
	ctx, cancel := context.WithTimeout(ctx, r.timeout)
	defer cancel()

	var stderr prefixWriter
	process := exec.CommandContext(ctx, command.Name, command.Args...)
	process.Env = append([]string{"PATH=" + os.Getenv("PATH"), "HOME=" + os.Getenv("HOME")}, command.Env...)
	process.Stdin, process.Stdout, process.Stderr = command.Stdin, command.Stdout, &stderr
	process.WaitDelay = pipeCloseDelay

	switch err := process.Run(); {
	case err == nil:
		return nil
	case errors.Is(err, exec.ErrNotFound):
		return fmt.Errorf("run %s: %w", command.Name, ErrNotInstalled)
	case ctx.Err() != nil:
		return fmt.Errorf("run %s: %w", command.Name, ctx.Err())
	default:
		return fmt.Errorf("run %s: %w: %s", command.Name, err, bytes.TrimSpace(stderr.prefix))
	}
}

// CaptureOutput runs command like Run and returns its standard output.
func (r *Runner) CaptureOutput(ctx context.Context, command Command) ([]byte, error) {
	var stdout bytes.Buffer
	command.Stdout = &stdout
	if err := r.Run(ctx, command); err != nil {
		return nil, err
	}
	return stdout.Bytes(), nil
}

// IsExitError reports whether err is from a program that ran and failed, which usually means that it
// rejected its input.
func IsExitError(err error) bool {
	var exitError *exec.ExitError
	return errors.As(err, &exitError)
}

// prefixWriter keeps the first maxStderrBytes written to it and discards the rest.
type prefixWriter struct {
	prefix []byte
}

func (w *prefixWriter) Write(data []byte) (int, error) {
	w.prefix = append(w.prefix, data[:min(len(data), maxStderrBytes-len(w.prefix))]...)
	return len(data), nil
}
