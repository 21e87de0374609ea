package diarization

import (
	"encoding/binary"
	"math"
	"slices"

	"gonum.org/v1/gonum/dsp/fourier"
	"gonum.org/v1/gonum/dsp/window"
	"gonum.org/v1/gonum/floats"
)

const (
	sampleRate     = 16000
	frameMs        = 10
	frameStep      = sampleRate * frameMs / 1000
	frameLength    = 400 // 25 ms
	fftSize        = 512
	melFilterCount = 40
	minFrequency   = 60.0
	maxFrequency   = 7600.0
	preEmphasis    = 0.97
	// featureCount is the number of cepstral coefficients, c1 to c19. c0 is left out: it measures
	// loudness, which does not identify a speaker.
	featureCount = 19
)

type featureVector = [featureCount]float64

// frame describes 25 ms of audio. Consecutive frames start frameMs apart.
type frame struct {
	// index counts from the start of the recording.
	index    int
	energyDB float64
	cepstrum featureVector
}

// melFilter is a triangular filter over the FFT bins from firstBin on.
type melFilter struct {
	firstBin int
	weights  []float64
}

var (
	hammingWindow = window.NewValues(window.Hamming, frameLength)
	melFilters    = buildMelFilters()
	cosineBasis   = buildCosineBasis()
)

// featureExtractor converts a PCM stream into mel-frequency cepstral coefficients (MFCC).
type featureExtractor struct {
	fft       *fourier.FFT
	spectrum  []complex128
	pending   []byte
	nextIndex int
}

func newFeatureExtractor(firstIndex int) *featureExtractor {
	return &featureExtractor{fft: fourier.NewFFT(fftSize), spectrum: make([]complex128, fftSize/2+1), nextIndex: firstIndex}
}

// appendFrames appends the frames that pcm completes, and keeps the unused bytes for the next call.
func (e *featureExtractor) appendFrames(frames []frame, pcm []byte) []frame {
	e.pending = append(e.pending, pcm...)
	offset := 0
	for ; offset+2*frameLength <= len(e.pending); offset += 2 * frameStep {
		frames = append(frames, e.computeFrame(e.pending[offset:offset+2*frameLength]))
		e.nextIndex++
	}
	e.pending = slices.Delete(e.pending, 0, offset)
	return frames
}

func (e *featureExtractor) computeFrame(pcm []byte) frame {
	var samples [fftSize]float64
	previous := readSample(pcm, 0)
	for index := range frameLength {
		sample := readSample(pcm, index)
		samples[index] = (sample - preEmphasis*previous) * hammingWindow[index]
		previous = sample
	}

	var power [fftSize/2 + 1]float64
	for bin, value := range e.fft.Coefficients(e.spectrum, samples[:]) {
		power[bin] = real(value)*real(value) + imag(value)*imag(value)
	}

	var logMel [melFilterCount]float64
	for index, filter := range melFilters {
		// The added 1 keeps the logarithm finite on digital silence.
		logMel[index] = math.Log(1 + floats.Dot(filter.weights, power[filter.firstBin:][:len(filter.weights)]))
	}

	// The mean of the band levels, unlike the total power, is not dominated by rumble or hum.
	result := frame{index: e.nextIndex, energyDB: 10 / math.Ln10 * floats.Sum(logMel[:]) / melFilterCount}
	for index := range result.cepstrum {
		result.cepstrum[index] = floats.Dot(cosineBasis[index][:], logMel[:])
	}
	return result
}

func readSample(pcm []byte, index int) float64 {
	return float64(int16(binary.LittleEndian.Uint16(pcm[2*index:])))
}

func buildMelFilters() []melFilter {
	convertToMel := func(hertz float64) float64 { return 1127 * math.Log1p(hertz/700) }
	edges := floats.Span(make([]float64, melFilterCount+2), convertToMel(minFrequency), convertToMel(maxFrequency))
	for index, mel := range edges {
		edges[index] = 700 * math.Expm1(mel/1127) * fftSize / sampleRate
	}

	filters := make([]melFilter, melFilterCount)
	for index := range filters {
		low, center, high := edges[index], edges[index+1], edges[index+2]
		filters[index].firstBin = int(math.Ceil(low))
		for bin := math.Ceil(low); bin < high; bin++ {
			weight := min((bin-low)/(center-low), (high-bin)/(high-center))
			filters[index].weights = append(filters[index].weights, weight)
		}
	}
	return filters
}

// buildCosineBasis returns rows 1 to featureCount of the orthonormal DCT-II matrix.
func buildCosineBasis() (basis [featureCount][melFilterCount]float64) {
	for row := range basis {
		for column := range basis[row] {
			angle := math.Pi * float64(row+1) * (float64(column) + 0.5) / melFilterCount
			basis[row][column] = math.Sqrt(2.0/melFilterCount) * math.Cos(angle)
		}
	}
	return basis
}
