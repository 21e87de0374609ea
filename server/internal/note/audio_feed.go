package note

import (
	"context"
	"io"
	"sync"
	"time"
)

const (
	audioPollInterval = 100 * time.Millisecond
	// idleTimeout is how long a worker waits for audio before it treats the recording as paused.
	idleTimeout = 10 * time.Second
)

// audioFeed tells a transcription's readers how much audio is stored. All of them end at the same offset.
type audioFeed struct {
	mutex          sync.Mutex
	changed        *sync.Cond
	availableBytes int64
	// err is io.EOF once the recording is stopped or paused.
	err error
}

func newAudioFeed() *audioFeed {
	feed := &audioFeed{}
	feed.changed = sync.NewCond(&feed.mutex)
	return feed
}

// followAudio updates feed until the recording stops or pauses, and returns the recording's last state.
func (w *worker) followAudio(ctx context.Context, feed *audioFeed) (Recording, error) {
	var previousBytes int64
	idleDeadline := time.Now().Add(idleTimeout)
	for {
		var recording Recording
		if err := w.selectLeased(ctx).Select("status", "received_bytes").Take(&recording).Error; err != nil {
			feed.update(previousBytes, err)
			return Recording{}, err
		}
		if recording.ReceivedBytes > previousBytes {
			previousBytes, idleDeadline = recording.ReceivedBytes, time.Now().Add(idleTimeout)
		}
		if recording.Status != StatusRecording || time.Now().After(idleDeadline) {
			feed.update(recording.ReceivedBytes, io.EOF)
			return recording, nil
		}
		feed.update(recording.ReceivedBytes, nil)
		_ = waitForInterval(ctx, audioPollInterval) // The next query reports a cancellation.
	}
}

func (f *audioFeed) update(availableBytes int64, err error) {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	f.availableBytes, f.err = availableBytes, err
	f.changed.Broadcast()
}

// getState returns the bytes stored so far, and whether no more will follow.
func (f *audioFeed) getState() (availableBytes int64, hasEnded bool) {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	return f.availableBytes, f.err != nil
}

func (f *audioFeed) waitForAudio(offset int64) error {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	for offset >= f.availableBytes {
		if f.err != nil {
			return f.err
		}
		f.changed.Wait()
	}
	return nil
}
