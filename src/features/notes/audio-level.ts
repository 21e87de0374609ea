const FULL_SCALE = 32_768
const SILENCE_DECIBELS = -55

/** How many recent levels the meter shows. */
export const LEVEL_COUNT = 56

/** Returns the loudness of 16-bit `pcm` on a decibel scale, from 0 (silence) to 1 (full scale). */
export function getAudioLevel(pcm: Uint8Array): number {
  const view = new DataView(pcm.buffer, pcm.byteOffset, pcm.byteLength)
  const sampleCount = Math.floor(pcm.byteLength / 2)
  let sumOfSquares = 0
  for (let index = 0; index < sampleCount; index += 1) {
    sumOfSquares += (view.getInt16(index * 2, true) / FULL_SCALE) ** 2
  }
  const decibels = 10 * Math.log10(sumOfSquares / Math.max(sampleCount, 1))
  return Math.max(0, 1 - decibels / SILENCE_DECIBELS)
}
