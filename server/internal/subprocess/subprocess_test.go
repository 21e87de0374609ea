package subprocess_test

import (
	"context"
	"io"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"dialpost.example/server/internal/subprocess"
)

func TestCaptureOutputConnectsStandardStreams(t *testing.T) {
	runner := subprocess.NewRunner(1, time.Minute)

	actual, err := runner.CaptureOutput(t.Context(), subprocess.Command{Name: "cat", Stdin: strings.NewReader("hello")})

	require.NoError(t, err)
	require.Equal(t, "hello", string(actual))
}

func TestRunReportsMissingProgram(t *testing.T) {
	err := subprocess.NewRunner(1, time.Minute).Run(t.Context(), subprocess.Command{Name: "dialpost-missing-program"})

	require.ErrorIs(t, err, subprocess.ErrNotInstalled)
}

func TestRunKillsProcessAtTimeout(t *testing.T) {
	runner := subprocess.NewRunner(1, 20*time.Millisecond)

	err := runner.Run(t.Context(), subprocess.Command{Name: "sleep", Args: []string{"60"}})

	require.ErrorIs(t, err, context.DeadlineExceeded)
}

func TestRunReportsStandardErrorOfFailedProcess(t *testing.T) {
	command := subprocess.Command{Name: "sh", Args: []string{"-c", "echo invalid input >&2; exit 3"}}

	err := subprocess.NewRunner(1, time.Minute).Run(t.Context(), command)

	require.True(t, subprocess.IsExitError(err))
	require.EqualError(t, err, "run sh: exit status 3: invalid input")
}

func TestRunHidesServerEnvironment(t *testing.T) {
	t.Setenv("JWT_SECRET", "secret")

	actual, err := subprocess.NewRunner(1, time.Minute).CaptureOutput(t.Context(), subprocess.Command{Name: "env"})

	require.NoError(t, err)
	require.NotContains(t, string(actual), "JWT_SECRET")
}

func TestRunWaitsWhileAllSlotsAreTaken(t *testing.T) {
	runner := subprocess.NewRunner(1, time.Minute)
	stdin, stdinWriter := io.Pipe()
	defer stdinWriter.Close()
	go runner.Run(t.Context(), subprocess.Command{Name: "cat", Stdin: stdin}) //nolint:errcheck // It only holds the slot.
	_, err := stdinWriter.Write([]byte("started"))
	require.NoError(t, err)
	ctx, cancel := context.WithTimeout(t.Context(), 20*time.Millisecond)
	defer cancel()

	err = runner.Run(ctx, subprocess.Command{Name: "true"})

	require.EqualError(t, err, "wait to run true: context deadline exceeded")
}
