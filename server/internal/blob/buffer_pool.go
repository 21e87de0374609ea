package blob

import (
	"bytes"
	"sync"
)

// bufferPool bounds the memory of transfers. Buffers only add speed: a transfer that gets none
// streams without one, so nothing waits for the pool.
type bufferPool struct {
	slots   chan struct{}
	buffers sync.Pool
}

func newBufferPool(bufferCount uint) *bufferPool {
	return &bufferPool{
		slots:   make(chan struct{}, bufferCount),
		buffers: sync.Pool{New: func() any { return bytes.NewBuffer(make([]byte, 0, PartSizeBytes+bytes.MinRead)) }},
	}
}

// tryAcquire returns an empty buffer that fits one part, or nil when all are in use.
func (p *bufferPool) tryAcquire() *bytes.Buffer {
	select {
	case p.slots <- struct{}{}:
		return p.buffers.Get().(*bytes.Buffer)
	default:
		return nil
	}
}

func (p *bufferPool) release(buffer *bytes.Buffer) {
	buffer.Reset()
	p.buffers.Put(buffer)
	<-p.slots
}
