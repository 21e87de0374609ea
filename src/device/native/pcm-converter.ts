import { PCM_SAMPLE_RATE } from '../microphone'

const MAX_SAMPLE_VALUE = 32_767

/** Interleaved 32-bit float samples. */
interface FloatBuffer {
  data: ArrayBuffer
  sampleRate: number
  channels: number
}

function mixToMono({ data, channels }: FloatBuffer): Float32Array {
  const samples = new Float32Array(data)
  if (channels === 1) return samples
  return Float32Array.from({ length: samples.length / channels }, (_, frameIndex) => {
    const frame = samples.subarray(frameIndex * channels, (frameIndex + 1) * channels)
    return frame.reduce((sum, sample) => sum + sample, 0) / channels
  })
}

/**
 * Returns a function that converts the consecutive buffers of one stream to the PCM format of
 * `Microphone`. Each output sample is the mean of the input during its period, which also damps the
 * frequencies that would alias. A period that spans two buffers is carried over.
 */
export function createPcmConverter(): (buffer: FloatBuffer) => Uint8Array {
  // In ticks, an input sample lasts PCM_SAMPLE_RATE and an output sample lasts the input's rate.
  let filledTicks = 0
  let weightedSum = 0
  return (buffer) => {
    const outputSamples: number[] = []
    for (const sample of mixToMono(buffer)) {
      let remainingTicks = PCM_SAMPLE_RATE
      while (filledTicks + remainingTicks >= buffer.sampleRate) {
        const usedTicks = buffer.sampleRate - filledTicks
        const mean = (weightedSum + sample * usedTicks) / buffer.sampleRate
        outputSamples.push(Math.round(Math.max(-1, Math.min(1, mean)) * MAX_SAMPLE_VALUE))
        remainingTicks -= usedTicks
        filledTicks = 0
        weightedSum = 0
      }
      filledTicks += remainingTicks
      weightedSum += sample * remainingTicks
    }
    return new Uint8Array(Int16Array.from(outputSamples).buffer)
  }
}
