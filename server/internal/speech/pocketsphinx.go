package speech

import (
	"bufio"
	"context"
	"io"
	"math"
	"regexp"
	"runtime"
	"strconv"
	"strings"
	"time"

	"golang.org/x/sync/errgroup"

	"dialpost.example/server/internal/subprocess"
)

// The pruning options trade a little accuracy for a speed of about three times real time.
const pocketSphinxArgs = "-infile /dev/stdin -time yes -logfn /dev/null -maxhmmpf 3000 -maxwpf 10 -fwdflat no"

// wordLinePattern matches "word start end confidence". A suffix such as "(2)" numbers a pronunciation.
var wordLinePattern = regexp.MustCompile(`^(\S+?)(?:\(\d+\))? (\d+\.\d+) (\d+\.\d+) \S+$`)

// PocketSphinx recognises English with the pocketsphinx_continuous program. It reports no pending text.
type PocketSphinx struct {
	runner *subprocess.Runner
}

// NewPocketSphinx returns a recogniser that runs at most two streams per CPU.
func NewPocketSphinx() *PocketSphinx {
	const streamTimeout = 5 * time.Hour
	return &PocketSphinx{runner: subprocess.NewRunner(2*runtime.GOMAXPROCS(0), streamTimeout)}
}

// Recognize implements Recognizer.
func (p *PocketSphinx) Recognize(ctx context.Context, pcm io.Reader, handleUpdate func(Update) error) error {
	output, stdout := io.Pipe()
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error {
		command := subprocess.Command{Name: "pocketsphinx_continuous", Args: strings.Fields(pocketSphinxArgs), Stdin: pcm, Stdout: stdout}
		err := p.runner.Run(ctx, command)
		stdout.CloseWithError(err)
		return err
	})
	group.Go(func() error {
		err := readPocketSphinxOutput(output, handleUpdate)
		output.CloseWithError(err)
		return err
	})
	return group.Wait()
}

// readPocketSphinxOutput reports one update per utterance. An utterance is a line of text and then a line
// per word, usually ending with the marker "</s>".
func readPocketSphinxOutput(output io.Reader, handleUpdate func(Update) error) error {
	var words []Fragment
	flushWords := func() error {
		if len(words) == 0 {
			return nil
		}
		update := Update{Fragments: words}
		words = nil
		return handleUpdate(update)
	}

	lines := bufio.NewScanner(output)
	for lines.Scan() {
		match := wordLinePattern.FindStringSubmatch(lines.Text())
		switch {
		case match == nil || match[1] == "</s>":
			if err := flushWords(); err != nil {
				return err
			}
		case !strings.ContainsAny(match[1], "<["): // Silence and noise are written as <sil> and [NOISE].
			words = append(words, Fragment{parseSecondsAsMs(match[2]), parseSecondsAsMs(match[3]), match[1]})
		}
	}
	if err := lines.Err(); err != nil {
		return err
	}
	return flushWords()
}

func parseSecondsAsMs(text string) int {
	seconds, _ := strconv.ParseFloat(text, 64) // wordLinePattern admits only decimal numbers.
	return int(math.Round(seconds * 1000))
}
