import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
} from 'expo-sharing'
import { Platform } from 'react-native'

import { nativeIncomingShares } from './incoming-shares'

jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ name: 'Lease.pdf' })) }))
jest.mock('expo-sharing', () => ({
  clearSharedPayloads: jest.fn(),
  getResolvedSharedPayloadsAsync: jest.fn(),
  getSharedPayloads: jest.fn(),
}))

const readPayloads = getSharedPayloads as jest.Mock
const resolvePayloads = getResolvedSharedPayloadsAsync as jest.Mock
const copyFiles = jest.fn()

beforeEach(() => jest.clearAllMocks())

it('receives the file of an iOS share that also has a link, while offline', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios')
  readPayloads.mockReturnValue([
    { shareType: 'url', value: 'https://chat.example/1', mimeType: 'text/html' },
    { shareType: 'file', value: 'file:///group/Lease.pdf', mimeType: 'application/pdf' },
  ])
  resolvePayloads.mockRejectedValue(new Error('offline'))

  await nativeIncomingShares.receiveShare(copyFiles)

  expect(copyFiles).toHaveBeenCalledWith([
    { path: 'file:///group/Lease.pdf', name: 'Lease.pdf', mime: 'application/pdf' },
  ])
})

it('receives a CSV file on Android, where its share type is text', async () => {
  jest.replaceProperty(Platform, 'OS', 'android')
  readPayloads.mockReturnValue([{ shareType: 'text', value: 'content://chat/1' }])
  resolvePayloads.mockResolvedValue([
    { contentUri: 'file:/cache/Costs.csv', originalName: 'Costs.csv', contentMimeType: 'text/csv' },
  ])

  await nativeIncomingShares.receiveShare(copyFiles)

  expect(copyFiles).toHaveBeenCalledWith([
    { path: 'file:/cache/Costs.csv', name: 'Costs.csv', mime: 'text/csv' },
  ])
})

it('discards an unreadable share, so that its failure is reported once', async () => {
  jest.replaceProperty(Platform, 'OS', 'android')
  readPayloads.mockReturnValue([{ shareType: 'file', value: 'content://chat/1' }])
  resolvePayloads.mockRejectedValue(new Error('permission revoked'))

  await expect(nativeIncomingShares.receiveShare(copyFiles)).rejects.toThrow('permission revoked')

  expect(clearSharedPayloads).toHaveBeenCalledTimes(1)
})
