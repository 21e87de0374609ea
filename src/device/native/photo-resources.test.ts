import { exportApplePhoto } from './photo-resources'

const mockExportResource = jest.fn()

jest.mock('./file-storage', () => ({ nativeFileStorage: { getUri: (path: string) => path } }))
jest.mock('expo', () => ({
  requireNativeModule: () => ({
    exportResource: mockExportResource,
    describeAsset: async () => ({
      isBurst: false,
      resources: [
        { type: 1, name: 'IMG_1.HEIC' },
        { type: 9, name: 'IMG_1.MOV' },
      ],
    }),
  }),
}))

it('does not download the video of a Live Photo after an abort during the still', async () => {
  const controller = new AbortController()
  mockExportResource.mockImplementation(async () => controller.abort())
  const asset = { id: 'ph://1', name: 'IMG_1.HEIC', capturedAtMs: 0, modifiedAtMs: 0 }
  const options = { exportDirectory: 'cache/1', allowsDownload: true, signal: controller.signal }

  await expect(exportApplePhoto(asset, options)).rejects.toThrow('aborted')

  expect(mockExportResource).toHaveBeenCalledTimes(1)
})
