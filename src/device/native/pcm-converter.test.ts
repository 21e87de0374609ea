import { createPcmConverter } from './pcm-converter'

function createBuffer(samples: ArrayLike<number>, sampleRate: number, channels = 1) {
  return { data: Float32Array.from(samples).buffer, sampleRate, channels }
}

function listSamples(pcm: Uint8Array) {
  return [...new Int16Array(pcm.buffer)]
}

it('scales and clips audio that already has the target rate', () => {
  const actual = createPcmConverter()(createBuffer([0, 0.5, -1, 1.5], 16_000))

  expect(listSamples(actual)).toEqual([0, 16_384, -32_767, 32_767])
})

it('mixes stereo to mono', () => {
  const actual = createPcmConverter()(createBuffer([1, 0, -0.5, 0.5], 16_000, 2))

  expect(listSamples(actual)).toEqual([16_384, 0])
})

it.each([8000, 22_050, 44_100, 48_000])('turns a second at %i Hz into 16,000 samples', (rate) => {
  const actual = createPcmConverter()(createBuffer(new Float32Array(rate).fill(0.25), rate))

  expect(listSamples(actual)).toEqual(Array(16_000).fill(8192))
})

it('gives the same samples wherever the buffers are split', () => {
  const tone = Array.from({ length: 4410 }, (_, index) => Math.sin(index / 10))
  const expected = listSamples(createPcmConverter()(createBuffer(tone, 44_100)))
  const convertBuffer = createPcmConverter()

  const actual = [tone.slice(0, 1001), tone.slice(1001)].flatMap((part) =>
    listSamples(convertBuffer(createBuffer(part, 44_100))),
  )

  expect(actual).toEqual(expected)
})
