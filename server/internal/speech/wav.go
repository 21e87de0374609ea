package speech

import (
	"encoding/binary"
)

// WAVHeaderBytes is the size of the header that BuildWAVHeader returns.
const WAVHeaderBytes = 44

// BuildWAVHeader returns the header that makes pcmBytes of PCM a WAV file.
func BuildWAVHeader(pcmBytes uint32) []byte {
	const formatBytes, formatPCM, channelCount, bytesPerSample = 16, 1, 1, 2
	order := binary.LittleEndian
	header := order.AppendUint32([]byte("RIFF"), WAVHeaderBytes-8+pcmBytes)
	header = order.AppendUint32(append(header, "WAVEfmt "...), formatBytes)
	header = order.AppendUint16(order.AppendUint16(header, formatPCM), channelCount)
	header = order.AppendUint32(order.AppendUint32(header, SampleRate), SampleRate*bytesPerSample)
	header = order.AppendUint16(order.AppendUint16(header, bytesPerSample), 8*bytesPerSample)
	return order.AppendUint32(append(header, "data"...), pcmBytes)
}
