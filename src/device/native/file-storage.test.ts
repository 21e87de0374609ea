import { nativeFileStorage } from './file-storage'

jest.mock('react-native-quick-crypto', () => jest.requireActual('node:crypto'))
jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ exists: false, size: 0 })) }))

it('refuses to hash a missing file as an empty one', async () => {
  await expect(nativeFileStorage.computeSha256('file:///photo.jpg')).rejects.toThrow(
    'does not exist',
  )
})
