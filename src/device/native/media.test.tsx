import { render, screen } from '@testing-library/react-native'
import { createAudioPlayer } from 'expo-audio'
import { Platform } from 'react-native'

import { nativeMedia } from './media'

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(() => ({ addListener: jest.fn() })),
}))
jest.mock('expo-video', () => ({}))
jest.mock('react-native-pdf-renderer', () => 'PdfRendererView')

afterEach(() => jest.restoreAllMocks())

it.each([
  ['ios', 'file:///cache/%E5%8F%91%E7%A5%A8%20100%25.pdf'],
  ['android', 'file:///cache/发票 100%.pdf'],
] as const)('names a PDF in the form that the renderer reads on %s', (platform, expected) => {
  jest.replaceProperty(Platform, 'OS', platform)

  render(
    <nativeMedia.PdfView onError={jest.fn()} uri="file:///cache/%E5%8F%91%E7%A5%A8%20100%25.pdf" />,
  )

  expect(screen.root).toHaveProp('source', expected)
})

it('creates audio players that leave the session of a recording active', () => {
  const source = { uri: 'file:///cache/meeting.mp3' }

  nativeMedia.createAudioPlayer(source, jest.fn())

  expect(createAudioPlayer).toHaveBeenCalledWith(
    source,
    expect.objectContaining({ keepAudioSessionActive: true }),
  )
})
